import type { GuideProfile } from '@daymark/atlas/search/guideIndex';
import type { Place } from '@daymark/core/places/place';

export type Weather = 'hot' | 'warm' | 'mild' | 'not hot' | 'cool' | 'cold' | 'dry' | 'not humid';
export type Season = 'spring' | 'summer' | 'autumn' | 'winter';
export type Budget = 'low' | 'high';

/** Anything that a place name can stand for, from one destination to a hemisphere. */
export type Area = {
  name: string;
  kind: 'destination' | 'country' | 'region';
  contains: (profile: GuideProfile) => boolean;
};

/** A content word, to look for in the associations and the text of the guides. */
export type Keyword = {
  word: string;
  /** From 0 for the commonest words of English to 1. */
  rarity: number;
  /** True if it is part of a phrase that plainly names a theme. */
  namesTheme: boolean;
};

/** What a traveller's description asks for. */
export type Mood = {
  /** By theme id, with a confidence that is at least 1 if the text names the theme. */
  likedThemes: Map<string, number>;
  dislikedThemeIds: string[];
  keywords: Keyword[];
  includedAreas: Area[];
  excludedAreas: Area[];
  /** Areas that the suggestions should resemble, as in "somewhere like Lisbon". */
  exampleAreas: Area[];
  /** From 1 to 12. Empty if no time was given. */
  months: number[];
  weather: Weather[];
  budget?: Budget;
  /** Where the trip starts, if the text names it or makes it matter. */
  origin?: Place;
  flightLimit?: { origin: Place; maxHours: number };
};
