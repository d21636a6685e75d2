import type { Atlas } from '@daymark/atlas/atlas';
import { type Day, everyDay, everyItem, findDay } from '@daymark/core/plan/day';
import { applyEdits, diffItems } from '@daymark/core/plan/edits';
import type { PlanItem } from '@daymark/core/plan/item';
import type { TripDetail } from '@daymark/core/trips/trip';

import { pickIdsOf } from '../choosing/picks';
import { findNewlyInfeasibleIds } from '../repair/availability';
import { isFrameItem } from '../repair/itemKinds';
import { replanDays } from '../replanDays';
import type { Setting } from '../setting/setting';
import { REPAIR } from '../tuning';
import { countSightMinutes, findRoom, insertItem } from './findRoom';
import { updateHolidayHints } from './holidayHints';
import { isPersonal } from './leftOut';
import { swapClosedDays } from './swapDays';

/** Repairs `trip`, whose days were carried to new dates from those of `before`. */
export function settleDates(setting: Setting, before: TripDetail, trip: TripDetail): TripDetail {
  const { atlas } = setting;
  const swapped = swapClosedDays(setting, before, trip);
  const repaired = moveInfeasibleItems(atlas, before, swapped);
  const extended = planNewDays(atlas, before, repaired);
  const refilled = refillDepletedDays(atlas, swapped, extended);
  return updateHolidayHints(retryUnplacedPicks(atlas, refilled));
}

/** An item that no day can take is omitted from the result, and `changeTrip` reports it. */
function moveInfeasibleItems(atlas: Atlas, before: TripDetail, trip: TripDetail): TripDetail {
  const infeasibleIds = findNewlyInfeasibleIds(before, trip);
  if (infeasibleIds.size === 0) return trip;
  const days = everyDay(trip).map(({ id, items }) => ({
    dayId: id,
    isRewritten: items.some((item) => infeasibleIds.has(item.id)),
    leeway: REPAIR.leeway,
  }));
  const { edits, dropped } = replanDays(atlas, trip, { days, searchEffort: REPAIR.searchEffort });
  return dropped.reduce(reinsertItem, applyEdits(trip, edits).plan);
}

/** Tries every day in town and then the item's own day, ignoring the pace that limits the solver. */
function reinsertItem(trip: TripDetail, item: PlanItem): TripDetail {
  const room = item.meal ? undefined : findRoom(trip, item, trip.days);
  if (room) return room.trip;
  const ownDay = findDay(trip, item.dayId);
  if (!ownDay || item.dayTrip) return trip;
  return insertItem(trip, item, ownDay) ?? trip;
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

/** Adds sights to the days of `trip` that have lost most of the sight minutes that they had in `before`. */
function refillDepletedDays(atlas: Atlas, before: TripDetail, trip: TripDetail): TripDetail {
  const depletedDays = trip.days.filter((day) => {
    const previousMinutes = countSightMinutes(findDay(before, day.id) ?? day);
    return countSightMinutes(day) < previousMinutes * REPAIR.depletedRatio;
  });
  if (depletedDays.length === 0) return trip;

  // `fillSparseDays` falls back to outline ideas only on a day with no items.
  const removals = depletedDays
    .filter(hasOnlyMealsAndBreaks)
    .flatMap(({ items }) => diffItems(items, []));
  const clearedTrip = applyEdits(trip, removals).plan;
  const days = depletedDays.map((day) => ({
    dayId: day.id,
    keepsItsSights: true,
    takesNewSights: true,
    isRewritten: hasOnlyMealsAndBreaks(day),
  }));
  return applyEdits(clearedTrip, replanDays(atlas, clearedTrip, { days }).edits).plan;
}

function hasOnlyMealsAndBreaks({ items }: Day): boolean {
  return !items.some((item) => item.kind === 'sight' || isFrameItem(item) || isPersonal(item));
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
