import { distanceKm, isLocated } from '@daymark/core/geo/point';
import { openSpansOn } from '@daymark/core/places/hours';
import { type Day, findDay } from '@daymark/core/plan/day';
import { applyEdits, MAX_ITEMS_A_DAY } from '@daymark/core/plan/edits';
import { durationOf, endOf, isTravel, type PlanItem } from '@daymark/core/plan/item';
import { addItemWhereItFits } from '@daymark/core/plan/moves';
import { venueOf } from '@daymark/core/plan/surroundings';
import type { TripDetail } from '@daymark/core/trips/trip';

import { sumOf } from '../collections';
import { findNewlyInfeasibleIds } from '../repair/availability';

const IN_TOWN_KM = 25;
const LATEST_END = 22 * 60;

export type Room = { day: Day; trip: TripDetail };

/** The lightest of some days that can take one more item and still be done, and the trip with it there. */
export function findRoom(trip: TripDetail, item: PlanItem, days: Day[]): Room | undefined {
  const candidates = days
    .filter((day) => isDayInTown(day) && isNear(trip, day, item))
    .sort((one, other) => countSightMinutes(one) - countSightMinutes(other));
  for (const day of candidates) {
    const changedTrip = insertItem(trip, item, day);
    if (changedTrip) return { day, trip: changedTrip };
  }
  return undefined;
}

/** Returns `trip` with `item` on `day`, or undefined if that makes the day infeasible. */
export function insertItem(trip: TripDetail, item: PlanItem, day: Day): TripDetail | undefined {
  const venue = venueOf(item, trip);
  if (venue && openSpansOn(venue.hours, day.date).length === 0) return undefined;

  const oneDayTrip: TripDetail = { ...trip, days: [day], departure: undefined };
  const edits = addItemWhereItFits(oneDayTrip, { ...item, dayId: day.id });
  const { plan } = applyEdits(oneDayTrip, edits);
  const endsInTime =
    lastEndOf(findDay(plan, day.id) ?? day) <= Math.max(LATEST_END, lastEndOf(day));
  return endsInTime && findNewlyInfeasibleIds(oneDayTrip, plan).size === 0
    ? applyEdits(trip, edits).plan
    : undefined;
}

/** A day with no meal is one on which the travellers are away. */
function isDayInTown({ items }: Day): boolean {
  return items.length < MAX_ITEMS_A_DAY && items.some(({ meal }) => meal) && !items.some(isTravel);
}

function isNear({ stops }: TripDetail, day: Day, item: PlanItem): boolean {
  const place = stops.find((stop) => stop.place.id === day.placeId)?.place;
  if (!place || item.dayTrip) return false;
  if (isLocated(item)) return distanceKm(item, place) <= IN_TOWN_KM;
  return item.origin === 'traveller' || item.placeName === place.name;
}

export function countSightMinutes({ items }: Day): number {
  return sumOf(items, (item) => (item.kind === 'sight' ? durationOf(item) : 0));
}

function lastEndOf({ items }: Day): number {
  return Math.max(...items.map(endOf));
}
