import type { GuideProfile } from '@daymark/atlas/search/guideIndex';
import type { Place } from '@daymark/core/places/place';

import type { PlaceAffinities } from './placeVectors';

export type Weather = 'hot' | 'warm' | 'mild' | 'not hot' | 'cool' | 'cold' | 'dry';
export type Season = 'spring' | 'summer' | 'autumn' | 'winter';
export type Budget = 'low' | 'high';

/** Anything that a place name can stand for, from one destination to a hemisphere. */
export type Area = {
  name: string;
  kind: 'destination' | 'country' | 'region';
  contains: (profile: GuideProfile) => boolean;
};

/** A word or phrase to look for in the text of the guides. */
export type Keyword = {
  phrase: string;
  /** Set if the phrase is one of a theme's terms. */
  themeId?: string;
};

/** What a traveller's description asks for. */
export type Mood = {
  /** By theme id, with a confidence that is at least 1 if the text names the theme. */
  likedThemes: Map<string, number>;
  dislikedThemeIds: string[];
  keywords: Keyword[];
  /** By word, for the words that bring certain places to mind. */
  placeAffinities: Map<string, PlaceAffinities>;
  includedAreas: Area[];
  excludedAreas: Area[];
  /** Areas that the suggestions should resemble, as in "somewhere like Lisbon". */
  exampleAreas: Area[];
  /** From 1 to 12. Empty if no time was given. */
  months: number[];
  weather: Weather[];
  budget?: Budget;
  /** Where the text says that the trip starts. */
  namedOrigin?: Place;
  flightLimit?: { origin: Place; maxHours: number };
};
