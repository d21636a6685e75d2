import type { Point } from '@daymark/core/geo/point';
import type { Place } from '@daymark/core/places/place';

import type { Locale } from '../places/placeTable';

/** A place while the atlas is being built. Each step of the build adds to what is known of it. */
export type Entry = Point & {
  geonameId?: number;
  landmarkId?: string;
  name: string;
  /** The search keys of the names that it mainly goes by. */
  mainKeys: string[];
  /** Those of its names in other languages and times, which are less sure. */
  otherKeys: string[];
  locale: Locale;
  population: number;
  /** False for districts, suburbs, ruins and whatever is not a settlement. */
  isTown: boolean;
  /** What GeoNames alone suggests, on the scale of `PROMINENCE`. */
  size: number;
  /** Its size, raised by its fame among travellers. */
  prominence: number;
  /** Its position in its country's list of well-known towns or landmarks. */
  listing?: number;
  guide?: Place;
};

export function mostProminent(entries: Entry[]): Entry | undefined {
  return entries.toSorted((one, other) => other.prominence - one.prominence)[0];
}

export function sharesKey(keys: string[], others: string[]): boolean {
  return keys.some((key) => others.includes(key));
}
