import { findConflicts } from '@daymark/core/plan/conflicts';
import type { Day } from '@daymark/core/plan/day';
import { endOf, type PlanItem, startOf } from '@daymark/core/plan/item';

import { assembleDay, withItems } from '../assembleDay';
import type { Frame, Stretch } from '../frames/frame';
import { standingOutings } from '../outings/outingDays';
import { findSight, type Setting } from '../setting/setting';
import { isRestElsewhere } from '../wording/pauses';
import { findFrameChanges } from './frameChanges';
import { isFrameItem, toDraft } from './itemKinds';

export type Reframed = {
  /** Its `day` is the day as it stood. */
  frame: Frame;
  /** That day with its travel and lodging brought up to date, and nothing else moved. */
  day: Day;
  /** Whether the rest of the day can stay as it is. */
  fits: boolean;
  hasNewTravel: boolean;
};

/** Lays the days that stand over the frames that the bookings and stays now give. */
export function reframe(setting: Setting, frames: Frame[]): Reframed[] {
  const drafted = frames.map((frame) => {
    if (!hasFrameItems(frame)) return { frame, day: frame.day };
    const rest = frame.day.items.filter((item) => !isFrameItem(item));
    return {
      frame,
      day: keepIdentities(frame.day, assembleDay(setting, frame, rest.map(toDraft))),
    };
  });
  const changes = findFrameChanges(
    frames.map(({ day }) => day),
    drafted.map(({ day }) => day),
  );
  const outings = standingOutings(frames);
  return drafted.map(({ frame, day: fresh }) => {
    const old = frame.day;
    const hasNewTravel = changes.travel.has(old.id);
    // Where nothing has changed, a transfer that the traveller re-timed stays as they left it.
    const day = hasNewTravel || changes.errands.has(old.id) ? fresh : old;
    const losesOuting =
      changes.travel.size > 0 &&
      !outings.has(old.id) &&
      old.items.some(({ role }) => role === 'outing');
    return { frame, day, hasNewTravel, fits: !losesOuting && fitsFrame(setting, frame, day) };
  });
}

/** True if the day has travel or errands, either as it stands or in its new frame. */
function hasFrameItems({ day, fixed, opening, closing }: Frame): boolean {
  return fixed.length + opening.length + closing.length > 0 || day.items.some(isFrameItem);
}

/** Gives each newly written item the id and notes of the one that it replaces. */
export function keepIdentities(old: Day, day: Day): Day {
  const isIn = ({ items }: Day, item: PlanItem): boolean => items.some(({ id }) => id === item.id);
  const unclaimed = new Set(old.items.filter((item) => !isIn(day, item)));
  const items = day.items.map((item) => {
    if (isIn(old, item) || item.sightId || item.meal) return item;
    const match = [...unclaimed].find((other) => isSameErrand(item, other));
    if (!match) return item;
    unclaimed.delete(match);
    return { ...item, id: match.id, notes: match.notes };
  });
  return withItems(day, items);
}

function isSameErrand(item: PlanItem, other: PlanItem): boolean {
  if (item.role !== other.role || item.bookingId !== other.bookingId) return false;
  if (!isFrameItem(item) || !isFrameItem(other)) return item.title === other.title;
  return item.role !== 'transfer' || item.servesId === other.servesId;
}

function fitsFrame(setting: Setting, frame: Frame, day: Day): boolean {
  const rest = day.items.filter((item) => !isFrameItem(item));
  return (
    !addsConflict(setting, frame.day, day) &&
    rest.every((item) => frame.stretches.some((stretch) => belongsIn(setting, stretch, item)))
  );
}

/** Conflicts of bookings do not count, since no repair can move a booking. */
function addsConflict({ surroundings }: Setting, before: Day, after: Day): boolean {
  if (before === after) return false;
  const toleratedIds = new Set([
    ...findConflicts(before, surroundings).map(({ itemId }) => itemId),
    ...after.items.flatMap(({ id, bookingId }) => (bookingId ? id : [])),
  ]);
  return findConflicts(after, surroundings).some(({ itemId }) => !toleratedIds.has(itemId));
}

function belongsIn(
  setting: Setting,
  { span, locale, ground, room }: Stretch,
  item: PlanItem,
): boolean {
  if (startOf(item) < span[0] || endOf(item) > span[1]) return false;
  if (item.origin === 'traveller') return true;
  const grounds = ground === locale.town ? [ground, ...locale.outings] : [ground];
  const sight = findSight(setting, item.sightId);
  if (sight) return grounds.some(({ sights }) => sights.includes(sight));
  const isAtOtherStop = setting.stops.some(
    (stop) => stop.locale !== locale && stop.locale.place.name === item.placeName,
  );
  return !isAtOtherStop && !isRestElsewhere(item, room);
}
