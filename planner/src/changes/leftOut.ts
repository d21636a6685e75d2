import type { LeftOut } from '@daymark/core/bookings/tripChange';
import { everyItem } from '@daymark/core/plan/day';
import type { PlanItem } from '@daymark/core/plan/item';
import type { TripDetail } from '@daymark/core/trips/trip';

import { pickIdsOf } from '../choosing/picks';
import { isSubstance } from '../repair/itemKinds';
import { findRoom } from './findRoom';

/** More than this would crowd the days that are left, however well each one fits. */
const MOST_OFFERS_TRIED = 8;

/** What a traveller would miss: a sight, an item of their own, or anything that they wrote a note on. */
export function findLost(before: TripDetail, after: TripDetail): PlanItem[] {
  const kept = everyItem(after);
  const ids = new Set(kept.map(({ id }) => id));
  const sightIds = new Set(kept.flatMap(({ sightId }) => sightId ?? []));
  return everyItem(before).filter((item) => {
    if (ids.has(item.id)) return false;
    if (isPersonal(item)) return true;
    return item.kind === 'sight' && isSubstance(item) && !sightIds.has(item.sightId ?? '');
  });
}

/** Finds other days for lost items, the traveller's own first. No two offers share a day, so any of them can be taken. */
export function offerOtherDays(trip: TripDetail, lost: PlanItem[]): LeftOut[] {
  const picks = pickIdsOf(trip);
  const rankOf = (item: PlanItem): number =>
    isPersonal(item) || picks.includes(item.sightId ?? '') ? 0 : 1;
  const planned = new Set(everyItem(trip).flatMap(({ sightId }) => sightId ?? []));
  const movable = lost
    .filter((item) => isSubstance(item) && !item.meal && !planned.has(item.sightId ?? ''))
    .sort((one, other) => rankOf(one) - rankOf(other));

  const offers = new Map<PlanItem, string>();
  let freeDays = trip.days;
  for (const item of movable.slice(0, MOST_OFFERS_TRIED)) {
    const room = findRoom(trip, item, freeDays);
    if (!room) continue;
    offers.set(item, room.day.date);
    freeDays = freeDays.filter((day) => day !== room.day);
  }
  return lost.map((item) => ({ item, offer: offers.get(item) ?? null }));
}

export function takeOffers(trip: TripDetail, taken: LeftOut[]): TripDetail {
  return taken.reduce((current, { item, offer }) => {
    const days = current.days.filter(({ date }) => date === offer);
    return findRoom(current, item, days)?.trip ?? current;
  }, trip);
}

export function isPersonal({ origin, notes }: PlanItem): boolean {
  return origin === 'traveller' || notes !== '';
}
