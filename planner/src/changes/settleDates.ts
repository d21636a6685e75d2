import type { Atlas } from '@daymark/atlas/atlas';
import { everyDay, everyItem, findDay } from '@daymark/core/plan/day';
import { applyEdits } from '@daymark/core/plan/edits';
import type { PlanItem } from '@daymark/core/plan/item';
import { addItemWhereItFits } from '@daymark/core/plan/moves';
import { conflictsAdded } from '@daymark/core/plan/proposal';
import type { TripDetail } from '@daymark/core/trips/trip';

import { pickIdsOf } from '../choosing/picks';
import { replanDays } from '../replanDays';
import { REPAIR } from '../tuning';
import { findRoom } from './findRoom';

/** Repairs `trip`, whose days were carried to new dates from those of `before`. */
export function settleDates(atlas: Atlas, before: TripDetail, trip: TripDetail): TripDetail {
  const reopened = mendClosures(atlas, before, trip);
  return retryUnplacedPicks(atlas, planNewDays(atlas, before, reopened));
}

/**
 * Moves what new dates have put behind closed doors or after dark. Nothing is lost to this:
 * an item that no day can take stays on its own, where the plan shows what is wrong with it.
 */
function mendClosures(atlas: Atlas, before: TripDetail, trip: TripDetail): TripDetail {
  const spoiled = new Set(conflictsAdded(before, trip).map(({ itemId }) => itemId));
  if (spoiled.size === 0) return trip;
  const days = everyDay(trip).map(({ id, items }) => ({
    dayId: id,
    isRewritten: items.some((item) => spoiled.has(item.id)),
    leeway: REPAIR.leeway,
  }));
  const { edits, dropped } = replanDays(atlas, trip, { days, searchEffort: REPAIR.searchEffort });
  return dropped.reduce(putBack, applyEdits(trip, edits).plan);
}

/** Fills the days that a trip has gained from what its plan does not hold yet. */
function planNewDays(atlas: Atlas, before: TripDetail, trip: TripDetail): TripDetail {
  const days = everyDay(trip)
    .filter(({ id }) => !findDay(before, id))
    .map(({ id }) => ({ dayId: id, takesNewSights: true, isRewritten: true }));
  if (days.length === 0) return trip;
  const { edits } = replanDays(atlas, trip, { days, mustSee: listMissingPickIds(trip) });
  return applyEdits(trip, edits).plan;
}

/** New dates may suit a pick that the old ones did not. It never displaces another pick. */
function retryUnplacedPicks(atlas: Atlas, trip: TripDetail): TripDetail {
  const mustSee = listMissingPickIds(trip);
  if (mustSee.length === 0) return trip;
  const days = everyDay(trip).map(({ id }) => ({ dayId: id }));
  const { edits, dropped } = replanDays(atlas, trip, { days, mustSee });
  const retried = applyEdits(trip, edits).plan;
  const pickIds = pickIdsOf(trip);
  const dropsPick = dropped.some(({ sightId }) => pickIds.includes(sightId ?? ''));
  return !dropsPick && listMissingPickIds(retried).length < mustSee.length ? retried : trip;
}

function listMissingPickIds(trip: TripDetail): string[] {
  const plannedIds = new Set(everyItem(trip).map(({ sightId }) => sightId));
  return trip.unplaced.map(({ sightId }) => sightId).filter((id) => !plannedIds.has(id));
}

function putBack(trip: TripDetail, item: PlanItem): TripDetail {
  const room = item.meal ? undefined : findRoom(trip, item, trip.days);
  return room?.trip ?? applyEdits(trip, addItemWhereItFits(trip, item)).plan;
}
