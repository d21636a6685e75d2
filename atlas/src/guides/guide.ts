import type { Point } from '@daymark/core/geo/point';
import type { Transport, TravelMode } from '@daymark/core/geo/travel';
import { type Destination, destinationSchema } from '@daymark/core/places/destination';
import type { Place } from '@daymark/core/places/place';
import type { Diet, Eatery, Sight } from '@daymark/core/places/venue';

export type Area = Point & { id: string; name: string; aliases: string[]; about: string };

export type Neighbourhood = Area & { isGoodBase: boolean };

/** The way between the centre of a place and somewhere outside it, door to door. */
export type Journey = { mode: TravelMode; minutes: number; how: string };

export type Hub = Point & {
  kind: 'airport' | 'station' | 'coach' | 'port';
  name: string;
  aliases: string[];
  code?: string;
  journey: Journey;
};

export type Dish = {
  name: string;
  course: 'meal' | 'snack' | 'drink';
  diets: Diet[];
  about: string;
};

export type DayTrip = Area & {
  journey: Journey;
  sights: Sight[];
  eateries: Eatery[];
};

/** Everything that Daymark knows of one destination. Sights and day trips come best first. */
export type Guide = Omit<Destination, keyof Place> & {
  place: Place;
  aliases: string[];
  rhythm: 'city' | 'beach' | 'nature';
  transport: Transport;
  transportAdvice: string;
  areas: Neighbourhood[];
  hubs: Hub[];
  dishes: Dish[];
  sights: Sight[];
  eateries: Eatery[];
  dayTrips: DayTrip[];
};

export function toDestination(guide: Guide): Destination {
  return destinationSchema.parse({ ...guide, ...guide.place });
}

/** A guide's sights and places to eat, those of its day trips included. */
export function venuesOf(guide: Guide): (Sight | Eatery)[] {
  return [guide, ...guide.dayTrips].flatMap(({ sights, eateries }) => [...sights, ...eateries]);
}
