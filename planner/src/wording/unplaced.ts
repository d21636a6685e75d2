import { openSpansOn } from '@daymark/core/places/hours';
import type { Sight } from '@daymark/core/places/venue';
import type { Day } from '@daymark/core/plan/day';
import { addDays, listDates } from '@daymark/core/time/dates';
import { DAYS_PER_WEEK } from '@daymark/core/time/units';
import type { Unplaced } from '@daymark/core/trips/picks';
import { getMonthName, getWeekdayName } from '@daymark/core/wording/dateNames';

import { findExtendableStopIndex } from '../changes/extendableStop';
import { sittingMinutes, visitWindows } from '../choosing/windows';
import type { Frame, Stretch } from '../frames/frame';
import { findSight, type Setting } from '../setting/setting';
import { midSentence } from './phrases';

const DAYS_A_YEAR = 366;

type Excuse = Pick<Unplaced, 'reason' | 'remedy'> & {
  /** Replaces `remedy` when the pick's stop can gain a night. Absent if a night would not help. */
  extraNightRemedy?: string;
};

const NO_ROOM: Excuse = {
  reason: 'There is no time left for it',
  remedy: 'Give up another pick to make room',
  extraNightRemedy: 'Add a night, or give up another pick',
};

const ELSEWHERE: Excuse = {
  reason: 'It is not at any stop of this trip',
  remedy: 'Add its town as a stop, or remove the pick',
};

/** Every pick that the days do not hold, with why not and what would let it in. */
export function listUnplaced(setting: Setting, frames: Frame[], days: Day[]): Unplaced[] {
  const { pickedSights, ownSights, stops } = setting.brief;
  const placed = new Set(days.flatMap(({ items }) => items.map(({ sightId }) => sightId)));
  const stretches = frames.flatMap((frame) => frame.stretches);
  const guided = [...new Set(pickedSights)]
    .filter((sightId) => !placed.has(sightId))
    .map((sightId): Unplaced => {
      const sight = findSight(setting, sightId);
      const excuse = sight ? excuseFor(setting, sight, stretches, placed) : ELSEWHERE;
      return createUnplaced(setting, sightId, sight?.name ?? 'An unknown sight', excuse);
    });
  const own = ownSights
    .filter(({ id }) => !placed.has(id))
    .map(({ id, name, placeId }): Unplaced => {
      const isOnTrip = stops.some(({ place }) => place.id === placeId);
      return createUnplaced(setting, id, name, isOnTrip ? NO_ROOM : ELSEWHERE);
    });
  return [...guided, ...own];
}

function createUnplaced(
  setting: Setting,
  sightId: string,
  name: string,
  { reason, remedy, extraNightRemedy }: Excuse,
): Unplaced {
  const extendableStopIndex = findExtendableStopIndex(setting, sightId);
  return extraNightRemedy && extendableStopIndex !== undefined
    ? { sightId, name, reason, remedy: extraNightRemedy, extendableStopIndex }
    : { sightId, name, reason, remedy };
}

function excuseFor(
  setting: Setting,
  sight: Sight,
  everyStretch: Stretch[],
  placed: Set<string | null>,
): Excuse {
  const inTown = everyStretch.filter(({ ground }) => ground.sights.includes(sight));
  const outing = setting.stops
    .flatMap(({ locale }) => (inTown.length > 0 ? [] : locale.outings))
    .find(({ sights }) => sights.includes(sight));
  const stretches = outing
    ? everyStretch.filter(({ locale }) => locale.outings.includes(outing))
    : inTown;
  const open = stretches.filter(({ day }) => openSpansOn(sight.hours, day.date).length > 0);
  const lastDate = stretches.at(-1)?.day.date;
  if (lastDate && open.length === 0) return closedExcuse(sight, lastDate);

  const fits = (activity: Sight): boolean =>
    open.some((stretch) => {
      const wanted = { activity, spot: outing ? undefined : sight, worth: 0, isPicked: true };
      return visitWindows(setting, stretch, wanted, sittingMinutes(sight)).length > 0;
    });
  if (!fits(sight)) {
    const reason = fits({ ...sight, needsDaylight: false })
      ? 'It needs daylight, and there is too little while you are free'
      : 'It is not open for long enough while you are free';
    return {
      reason,
      remedy: 'Arrive earlier or leave later',
      extraNightRemedy: 'Add a night, or arrive earlier or leave later',
    };
  }
  if (outing && !outing.sights.some(({ id }) => placed.has(id))) {
    const reason = `It needs a day trip to ${midSentence(outing.name)}, and no free day suits`;
    return { ...NO_ROOM, reason };
  }
  return NO_ROOM;
}

function closedExcuse({ hours }: Sight, lastDate: string): Excuse {
  const later = listDates(addDays(lastDate, 1), addDays(lastDate, DAYS_A_YEAR));
  const wait = later.findIndex((date) => openSpansOn(hours, date).length > 0);
  const reopens = later[wait];
  const reason = 'It is closed on every day that you are there';
  if (!reopens) return { reason, remedy: 'Remove the pick' };
  if (wait >= DAYS_PER_WEEK)
    return { reason, remedy: `Change your dates: it opens again in ${getMonthName(reopens)}` };
  const remedy = `Stay until ${getWeekdayName(reopens)}, when it is open`;
  return { reason, remedy, extraNightRemedy: wait === 0 ? remedy : undefined };
}
