import type { Atlas } from '@daymark/atlas/atlas';
import type { Tier } from '@daymark/core/accounts/user';
import type { TripDetail } from '@daymark/core/trips/trip';

export type Traveller = {
  tier: Tier;
  homeTimeZone: string;
  /** The country of their passport, once they have said it. */
  passport: string | null;
  clock: '12h' | '24h';
  units: 'metric' | 'imperial';
};

/** All that the Assistant knows when a message arrives, the conversation aside. */
export type Situation = { atlas: Atlas; trip: TripDetail; traveller: Traveller; now: Date };
