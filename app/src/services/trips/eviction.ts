import { groupTrips } from '@daymark/core/trips/timeline';
import type { Trip } from '@daymark/core/trips/trip';

/**
 * Returns the trips whose stored plan may be evicted to make room for `tripId`, least needed first:
 * past trips, then the upcoming trips that start after it.
 */
export function listEvictionCandidates(trips: Trip[], tripId: string, now: Date): Trip[] {
  const { upcoming, past } = groupTrips(trips, now);
  const byPriority = [...upcoming, ...past];
  return byPriority.slice(byPriority.findIndex(({ id }) => id === tripId) + 1).reverse();
}
