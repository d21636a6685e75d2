import type { Atlas } from '@daymark/atlas/atlas';
import { type Day, everyDay, everyItem } from '@daymark/core/plan/day';
import { diffItems, type PlanEdit } from '@daymark/core/plan/edits';
import type { PlanItem } from '@daymark/core/plan/item';
import type { TripDetail } from '@daymark/core/trips/trip';

import { assembleDay, withItems } from './assembleDay';
import type { Replan } from './brief';
import { fillDays } from './fillDays';
import { frameDays } from './frames/frameDays';
import { outingsForPicks } from './outings/chooseOutings';
import { standingOutings } from './outings/outingDays';
import { isSubstance } from './repair/itemKinds';
import { keepIdentities, reframe, type Reframed } from './repair/reframe';
import { type OpenDay, repairSupply } from './repair/repairSupply';
import type { DayRequest, ReplanRequest } from './repair/request';
import { selectDaysToSolve } from './repair/selectDays';
import { createSetting, type Setting } from './setting/setting';
import { titleOf } from './wording/titles';
import { listUnplaced } from './wording/unplaced';

/**
 * Plans the named days again around the trip's bookings, stays and picks, and changes as little as
 * it can. What the traveller added keeps its time unless travel takes that time, and is never dropped.
 */
export function replanDays(atlas: Atlas, trip: TripDetail, request: ReplanRequest): Replan {
  const setting = createSetting(atlas, trip);
  return replanReframedDays(
    setting,
    trip,
    reframe(setting, frameDays(setting, everyDay(trip))),
    request,
  );
}

/** As `replanDays`, for a caller that has already reframed every day of `trip`. */
export function replanReframedDays(
  setting: Setting,
  trip: TripDetail,
  reframedDays: Reframed[],
  request: ReplanRequest,
): Replan {
  const standing = everyDay(trip);
  const frames = reframedDays.map(({ frame }) => frame);
  const openDays = reframedDays.flatMap((reframed) => {
    const dayRequest = request.days.find(({ dayId }) => dayId === reframed.day.id);
    return dayRequest ? toOpenDay(reframed, dayRequest) : [];
  });

  // Solved days come first, so that the lookup below prefers them.
  const repaired = [
    ...solveDays(setting, standing, openDays, request),
    ...openDays.map(({ day }) => day),
  ];
  const days = withTravellersItems(
    standing,
    standing.map((old) => repaired.find(({ id }) => id === old.id) ?? old),
  );

  const [before, after] = [everyItem(trip), followMovedBookings(standing, days)];
  const kept = new Set(after.map(({ id }) => id));
  const dropped = before.filter(
    (item) => !kept.has(item.id) && (isSubstance(item) || item.notes !== ''),
  );
  // A pick that the traveller took out by hand is not one that there was no room for.
  const awaited = [
    ...(request.mustSee ?? []),
    ...[...trip.unplaced, ...dropped].map(({ sightId }) => sightId),
  ];
  return {
    edits: [...diffItems(before, after), ...retitle(setting, standing, days)],
    dropped: dropped.filter(({ sightId }) => !request.leaveOut?.includes(sightId ?? '')),
    unplaced: listUnplaced(setting, frames, days).filter(({ sightId }) =>
      awaited.includes(sightId),
    ),
  };
}

function toOpenDay({ frame, fits, ...reframed }: Reframed, dayRequest: DayRequest): OpenDay {
  const { leeway, isRewritten } = dayRequest;
  return {
    ...reframed,
    ...dayRequest,
    frame: { ...frame, stretches: frame.stretches.map((stretch) => ({ ...stretch, leeway })) },
    fits: fits && !isRewritten,
  };
}

function solveDays(
  setting: Setting,
  standing: Day[],
  openDays: OpenDay[],
  request: ReplanRequest,
): Day[] {
  const selectedDays = selectDaysToSolve(setting, openDays, request);
  if (selectedDays.length === 0) return [];

  const frames = selectedDays.map(({ frame }) => frame);
  const allFrames = openDays.map(({ frame }) => frame);
  const kept = standingOutings(allFrames);
  const outings = outingsForPicks(setting, frames, request.mustSee ?? [], kept);
  const filled = fillDays(setting, frames, outings, {
    ...repairSupply(setting, standing, selectedDays, outings, request),
    otherStretches: allFrames
      .filter((frame) => !frames.includes(frame) && !outings.has(frame.day.id))
      .flatMap(({ stretches }) => stretches),
  });

  return selectedDays.map(({ frame, day, fits, hasNewTravel }) => {
    const solved = keepIdentities(day, assembleDay(setting, frame, filled.get(day.id) ?? []));
    // A meal that the traveller deleted comes back only if travel has changed its day.
    const matters = (item: PlanItem): boolean =>
      isSubstance(item) && (item.kind === 'sight' || hasNewTravel);
    const contents = ({ items }: Day): string =>
      items
        .filter(matters)
        .map(({ id }) => id)
        .sort()
        .join();
    return fits && contents(solved) === contents(day) ? day : solved;
  });
}

/** What the traveller added and nothing has room for stays where it was, and shows as a conflict. */
function withTravellersItems(standing: Day[], days: Day[]): Day[] {
  const placed = new Set(everyItem({ days }).map(({ id }) => id));
  return days.map((day, index) => {
    const lost =
      standing[index]?.items.filter(
        ({ id, origin }) => origin === 'traveller' && !placed.has(id),
      ) ?? [];
    const theirs = lost.filter(isSubstance);
    return theirs.length > 0 ? withItems(day, [...day.items, ...theirs]) : day;
  });
}

/** A booking that has moved to another date takes its item, and so its notes, along. */
function followMovedBookings(standing: Day[], days: Day[]): PlanItem[] {
  const [before, after] = [everyItem({ days: standing }), everyItem({ days })];
  const isAmong = (items: PlanItem[], { id }: PlanItem): boolean =>
    items.some((item) => item.id === id);
  const left = new Set(before.filter((item) => item.bookingId && !isAmong(after, item)));
  return after.map((item) => {
    const old = [...left].find(({ bookingId }) => bookingId === item.bookingId);
    if (!old || isAmong(before, item)) return item;
    left.delete(old);
    return { ...item, id: old.id, notes: old.notes };
  });
}

/** A day that the traveller has named keeps its name. */
export function retitle(setting: Setting, standing: Day[], days: Day[]): PlanEdit[] {
  return days.flatMap((day, index): PlanEdit | [] => {
    const old = standing[index];
    if (!old || old === day || old.summary !== titleOf(setting, old)) return [];
    const summary = titleOf(setting, day);
    return summary === old.summary ? [] : { op: 'retitle', dayId: day.id, summary };
  });
}
