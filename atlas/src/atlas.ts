import type { TransportType } from '@daymark/core/bookings/transport';
import type { Point } from '@daymark/core/geo/point';
import type { Country } from '@daymark/core/places/country';
import type { Place } from '@daymark/core/places/place';
import type { Terminal } from '@daymark/core/places/terminal';
import type { Span } from '@daymark/core/time/clock';
import type { CalendarDate } from '@daymark/core/time/dates';

import type { Guide } from './guides/guide';
import type { GuideIndex } from './search/guideIndex';
import type { SearchResult } from './search/searchPlaces';

/** The usual earliest and latest times to sit down, in minutes since midnight. */
export type MealTimes = { lunch: Span; dinner: Span };

export type Town = Place & { population: number };

/** What Daymark knows of the world. Every answer is local and immediate. */
export type Atlas = {
  /** Every place with a shipped guide. */
  destinations: Place[];
  listImportedPlaces(): Place[];
  findGuide(placeId: string): Guide | undefined;
  /** Other places with a guide that are within a day trip's reach, nearest first. */
  guidesNear(place: Place): Place[];
  findPlace(placeId: string): Place | undefined;
  searchPlaces(text: string): Place[];
  /** The same places, with how each one matched. */
  listSearchResults(text: string): SearchResult[];
  getGuideIndex(): GuideIndex;
  /** Towns in their own right (not districts) within a distance, largest first. */
  townsNear(point: Point, km: number): Town[];
  /** Airports, stations, ports and towns that match what was typed, those that suit the transport first. */
  searchTerminals(text: string, type: TransportType): Terminal[];
  findAirport(code: string): Terminal | undefined;
  /** Airports with scheduled flights within a distance, the likeliest first. */
  airportsNear(point: Point, km: number): Terminal[];
  findAirlineName(code: string): string | undefined;
  findCountry(code: string): Country | undefined;
  listCountries(): Country[];
  mealTimesIn(country: string): MealTimes;
  /** The English name of a public holiday there on that date. */
  holidayOn(place: Place, date: CalendarDate): string | undefined;
};
