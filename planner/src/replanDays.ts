import type { Atlas } from '@daymark/atlas/atlas';
import { type Day, everyDay, everyItem } from '@daymark/core/plan/day';
import { diffItems, type PlanEdit } from '@daymark/core/plan/edits';
import type { PlanItem } from '@daymark/core/plan/item';
import type { TripDetail } from '@daymark/core/trips/trip';

import { assembleDay, withItems } from './assembleDay';
import type { Replan } from './brief';
import { fillDays } from './fillDays';
import type { Frame } from './frames/frame';
import { frameDays } from './frames/frameDays';
import { outingsForPicks } from './outings/chooseOutings';
import { standingOutings } from './outings/outingDays';
import { isSubstance } from './repair/itemKinds';
import { keepIdentities, reframe } from './repair/reframe';
import { type OpenDay, repairSupply } from './repair/repairSupply';
import type { ReplanRequest } from './repair/request';
import { createSetting, type Setting } from './setting/setting';
import { titleOf } from './wording/titles';
import { listUnplaced } from './wording/unplaced';

/**
 * Plans the named days again around the trip's bookings, stays and picks, and changes as little as
 * it can. What the traveller added keeps its time unless travel takes that time, and is never dropped.
 */
export function replanDays(atlas: Atlas, trip: TripDetail, request: ReplanRequest): Replan {
  const setting = createSetting(atlas, trip);
  const standing = everyDay(trip);
  const frames = frameDays(setting, standing);
  const openDays = reframe(setting, frames).flatMap((each): OpenDay | [] => {
    const asked = request.days.find(({ dayId }) => dayId === each.day.id);
    return asked ? { ...each, ...asked, fits: each.fits && !asked.isRewritten } : [];
  });

  const repaired = needsSolving(openDays, request)
    ? solveDays(setting, standing, openDays, request)
    : openDays.map(({ day }) => day);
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

function needsSolving(
  openDays: OpenDay[],
  { mustSee = [], leaveOut = [] }: ReplanRequest,
): boolean {
  return (
    mustSee.length + leaveOut.length > 0 ||
    openDays.some(
      ({ fits, hasNewTravel, takesNewSights }) => !fits || hasNewTravel || takesNewSights,
    )
  );
}

function solveDays(
  setting: Setting,
  standing: Day[],
  openDays: OpenDay[],
  request: ReplanRequest,
): Day[] {
  const frames = openDays.map(({ frame, leeway }): Frame => ({
    ...frame,
    stretches: frame.stretches.map((stretch) => ({ ...stretch, leeway })),
  }));
  const kept = standingOutings(frames);
  const outings = outingsForPicks(setting, frames, request.mustSee ?? [], kept);
  const filled = fillDays(
    setting,
    frames,
    outings,
    repairSupply(setting, standing, openDays, outings, request),
  );

  return openDays.map(({ frame, day, fits, hasNewTravel }) => {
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
