import type { Atlas } from '@daymark/atlas/atlas';
import { everyDay, everyItem } from '@daymark/core/plan/day';
import type { Picks } from '@daymark/core/trips/picks';
import type { TripDetail } from '@daymark/core/trips/trip';

import type { Replan } from './brief';
import { pickIdsOf } from './choosing/picks';
import { replanDays } from './replanDays';

/**
 * Makes room for new picks, and takes out those that were given up. One that the traveller has
 * written a note on, or added to the plan by hand, stays.
 */
export function planAroundPicks(atlas: Atlas, trip: TripDetail, picks: Picks): Replan {
  const items = everyItem(trip);
  const wanted = pickIdsOf(picks);
  const mustSee = wanted.filter((id) => !items.some(({ sightId }) => sightId === id));
  const leaveOut = pickIdsOf(trip).filter(
    (id) =>
      !wanted.includes(id) &&
      items.some(({ sightId, origin, notes }) => sightId === id && origin === 'planner' && !notes),
  );
  const days = everyDay(trip).map((day) => ({
    dayId: day.id,
    takesNewSights: day.items.some(({ sightId }) => leaveOut.includes(sightId ?? '')),
  }));
  return replanDays(atlas, { ...trip, ...picks }, { days, mustSee, leaveOut });
}
