import type { Country } from '@daymark/core/places/country';
import type { PackingItem, StopInfo } from '@daymark/core/trips/info';

import type { PlannedTrip } from '../describeStops';

/** All that decides what goes in the bag. */
export type Needs = {
  trip: PlannedTrip;
  stops: StopInfo[];
  countries: Country[];
  home: Country | undefined;
  passport: string | null;
};

/** An item, or nothing where its condition does not hold. */
export type Suggestion = PackingItem | false | undefined;

export function pack(id: string, label: string, reason: string | null = null): PackingItem {
  return { id, label, reason };
}
