import type { PlaceTable } from '../places/placeTable';
import type { KeyList } from './keyList';

/**
 * A place's prominence is roughly the digits of its population, plus more for fame: a hamlet has 3,
 * a market town 5, and Paris 12. Every score in a search is on this scale.
 */
export const PROMINENCE = { town: 5, notable: 6, famous: 8.5 };

/** Scores are stored as whole numbers of these steps. */
export const STEPS_A_POINT = 1000;

export type SearchIndex = {
  /** Every name of every place. A country or region is filed as a name of each of its best places. */
  names: KeyList;
  rows: Uint32Array;
  isAreaName: Uint8Array;
  /** For each name, its score when it is typed in full, and when it is only begun or mistyped. */
  wholeScores: Uint16Array;
  partScores: Uint16Array;
  /** The names and codes of countries and regions, and the country code or region id of each. */
  qualifiers: KeyList;
  qualifierIds: string[];
  /** The place that each airport code serves. */
  codes: Map<string, Match>;
};

/** `isAreaName` is true if the text names the place's country or region, and not the place. */
export type Match = { row: number; score: number; isAreaName?: boolean };

export type Searchable = { index: SearchIndex; table: PlaceTable };
