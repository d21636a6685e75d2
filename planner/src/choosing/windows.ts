import type { Spot } from '@daymark/core/geo/point';
import { type Hours, isAllDay, openSpansOn } from '@daymark/core/places/hours';
import type { Sight, SightCategory } from '@daymark/core/places/venue';
import { usableLight } from '@daymark/core/plan/conflicts';
import { roundDownToFive, roundUpToFive, type Span } from '@daymark/core/time/clock';

import type { Stretch } from '../frames/frame';
import type { Setting } from '../setting/setting';
import { sunsetOf } from '../setting/sun';
import { ALL_DAY, COST, DAY, HEAT, MEALS, SUNSET } from '../tuning';
import type { Window } from './candidate';

/** What decides when something can be done, and when it is best. */
export type Activity = Pick<
  Sight,
  'hours' | 'minutes' | 'bestTime' | 'setting' | 'needsDaylight' | 'category'
>;

/** A traveller's own sight has no `hours`. */
type SplittableActivity = { minutes: number; hours?: Hours };

const USUAL_BEST_TIMES: Partial<Record<SightCategory, Activity['bestTime']>> = {
  hike: 'morning',
  beach: 'afternoon',
};

export type Wanted = { activity: Activity; spot?: Spot; worth: number; isPicked: boolean };

/** An activity of which only the length and a sensible time of day are known. */
export function plainActivity(minutes: number, open: Span): Activity {
  return {
    hours: [{ spans: [open] }],
    minutes,
    setting: 'mixed',
    needsDaylight: false,
    category: 'activity',
  };
}

/** The part of a visit that is planned in one piece. */
export function sittingMinutes(activity: Activity): number {
  const { minutes, bestTime = 'morning' } = activity;
  const breaksForLunch = minutes > ALL_DAY.minutes && bestTime === 'morning';
  return breaksForLunch ? getMinutesBeforeLunch(activity) : minutes;
}

/** True when `minutes` is only the part of `activity` that precedes lunch. */
export function isSplitVisit(activity: SplittableActivity, minutes: number): boolean {
  return activity.minutes >= ALL_DAY.minSplitMinutes && minutes === getMinutesBeforeLunch(activity);
}

export function getMinutesBeforeLunch({ minutes, hours }: SplittableActivity): number {
  if (!hours) return ALL_DAY.beforeLunch;
  const opensAt = Math.min(...hours.flatMap(({ spans }) => spans.map(([start]) => start)));
  const minMinutes = roundUpToFive(minutes * ALL_DAY.minBeforeLunchRatio);
  return Math.min(ALL_DAY.beforeLunch, Math.max(minMinutes, ALL_DAY.breaksAt - opensAt));
}

/** When a visit may start in a stretch. Its worth is less at a poor time of day. */
export function visitWindows(
  setting: Setting,
  stretch: Stretch,
  wanted: Wanted,
  minutes: number,
): Window[] {
  const { activity } = wanted;
  // A visit that is split by lunch must still start early enough for its full duration.
  const starts = openStarts(
    activity.hours,
    stretch,
    isSplitVisit(activity, minutes) ? activity.minutes : minutes,
  );
  const usualHours = outAndAbout(setting, stretch, wanted);
  const needsEarlyStart =
    starts.every(([, latest]) => latest < usualHours[0]) && canStartEarly(setting, stretch, wanted);
  const worth = wanted.worth - (needsEarlyStart ? COST.earlyStart : 0);

  const earliestStart = needsEarlyStart
    ? DAY.smallHoursEnd
    : advanceStartForLunch(stretch, usualHours[0], minutes);
  const bounds: Span[] = [[earliestStart, usualHours[1]], partOfDay(setting, stretch, wanted)];
  if (activity.needsDaylight) bounds.push(usableLight(stretch), usableLight(stretch.day));
  if (minutes < activity.minutes && !wanted.isPicked)
    bounds.push([0, ALL_DAY.startsBy + ALL_DAY.beforeLunch]);
  const allowed = bounds.reduce(
    (windows, [from, to]) => within(windows, [[from, to - minutes]]),
    within([{ earliest: 0, latest: DAY.endsAt, worth }], starts),
  );
  return preferencesOf(stretch, activity, minutes).reduce(favour, allowed);
}

/** The spans in which a visit can start and still end before closing. */
export function openStarts(hours: Hours, { day }: Stretch, minutes: number): Span[] {
  return openSpansOn(hours, day.date).map((open) =>
    isAllDay(open) ? [0, DAY.endsAt] : [open[0], open[1] - minutes],
  );
}

/** The parts of the windows that lie in any of the spans, on five-minute marks. */
export function within(windows: Window[], starts: Span[]): Window[] {
  const parts: Window[] = [];
  for (const window of windows) {
    for (const [from, to] of starts) {
      const earliest = roundUpToFive(Math.max(window.earliest, from));
      const latest = roundDownToFive(Math.min(window.latest, to));
      if (earliest <= latest) parts.push({ earliest, latest, worth: window.worth });
    }
  }
  return parts;
}

export function isHot({ day }: Stretch): boolean {
  return (day.climate?.highC ?? 0) >= HEAT.highC;
}

/** Returns an earlier start if that lets a long visit end in time for lunch, or else `usualStart`. */
function advanceStartForLunch(stretch: Stretch, usualStart: number, minutes: number): number {
  const { span, room, isWeary, locale } = stretch;
  if (minutes < ALL_DAY.beforeLunch || span[0] > 0 || !room || isWeary) return usualStart;
  const requiredStart = locale.mealTimes.lunch[1] - MEALS.detour - minutes;
  return usualStart - requiredStart <= ALL_DAY.maxAdvanceMinutes
    ? Math.min(usualStart, requiredStart)
    : usualStart;
}

/** For sunrise tours and early departures. The day must start from a room, and not on a day of arrival. */
function canStartEarly({ party }: Setting, stretch: Stretch, { isPicked }: Wanted): boolean {
  const hasSleptHere = stretch.dayIndex > 0 && stretch.span[0] === 0;
  return (
    hasSleptHere &&
    (isPicked || (stretch.room !== undefined && !stretch.isWeary && party.youngest !== 'toddler'))
  );
}

/** A far sight cannot be reached the moment that the day begins. */
function outAndAbout({ travelMinutes }: Setting, stretch: Stretch, { spot }: Wanted): Span {
  const { hours, from, to } = stretch;
  const beyondReach = (minutes: number): number => Math.max(0, minutes - DAY.nearbyMinutes);
  if (!spot) return hours;
  return [
    hours[0] + beyondReach(travelMinutes(from, spot)),
    hours[1] - (hours[1] < DAY.bedtime.adult ? beyondReach(travelMinutes(spot, to)) : 0),
  ];
}

function partOfDay({ party }: Setting, stretch: Stretch, { activity, isPicked }: Wanted): Span {
  const usualBedtime = stretch.isWeary ? DAY.wearyBedtime : DAY.bedtime[party.youngest];
  const bedtime = isPicked ? DAY.bedtime.adult : usualBedtime;
  const [firstDinner] = stretch.locale.mealTimes.dinner;
  if (activity.bestTime === 'sunset')
    return [0, isPicked ? bedtime : Math.min(bedtime, DAY.lastView)];
  if (activity.bestTime !== 'evening') {
    if (isPicked) return [0, bedtime];
    const isStreet = activity.category === 'quarter' || activity.category === 'square';
    const sightseeingEnd = party.hasYoungChildren ? DAY.childrenStop : DAY.latestSightseeing;
    const latestEnd = isStreet
      ? Math.max(sightseeingEnd, bedtime - MEALS.minutes.dinner)
      : sightseeingEnd;
    return [0, Math.min(latestEnd, firstDinner + MEALS.ideal.dinner.after)];
  }
  if (!isPicked && !stretch.hasNightOut) return [0, 0];
  const afterDinner = firstDinner + MEALS.minutes.dinner - MEALS.leewayMinutes;
  const afterDark =
    activity.setting === 'indoor' ? 0 : Math.min(stretch.daylight[1], DAY.latestDusk);
  const soonest = Math.max(afterDinner, afterDark);
  const isOnLater = openStarts(activity.hours, stretch, activity.minutes).some(
    ([, latest]) => latest >= soonest,
  );
  return [isOnLater || !isPicked ? soonest : DAY.eveningStarts, bedtime];
}

type Preference = { starts: Span[]; cost: number };

function preferencesOf(stretch: Stretch, activity: Activity, minutes: number): Preference[] {
  const { category, setting, bestTime = USUAL_BEST_TIMES[category] } = activity;
  const preferences: Preference[] = [];
  const prefer = (cost: number, ...starts: Span[]): number => preferences.push({ starts, cost });
  const sunset = sunsetOf(stretch.daylight);
  if (bestTime === 'morning') {
    const cost = category === 'market' ? COST.marketAfterMorning : COST.offBestTime.morning;
    prefer(cost, [0, DAY.lateMorning]);
  }
  if (setting !== 'outdoor' && minutes < DAY.lastEntryMinutes)
    prefer(COST.nearLastEntry, ...openStarts(activity.hours, stretch, DAY.lastEntryMinutes));
  if (bestTime === 'afternoon') prefer(COST.offBestTime.afternoon, [DAY.noon, DAY.endsAt]);
  if (bestTime === 'sunset' && sunset !== undefined) {
    const soonest = sunset + SUNSET.stayAfter - minutes;
    const cost = COST.offBestTime[category === 'quarter' ? 'sunsetQuarter' : 'sunset'];
    prefer(cost, [soonest, Math.max(soonest + 5, sunset - minutes / 2)]);
  }
  if (setting === 'outdoor' && bestTime !== 'evening') {
    prefer(COST.outdoorsInDark, [0, usableLight(stretch)[1] - minutes / 2]);
    if (isHot(stretch) && category !== 'beach')
      prefer(COST.outdoorsInHeat, [0, HEAT.from - minutes], [HEAT.to, DAY.endsAt]);
  }
  return preferences;
}

function favour(windows: Window[], { starts, cost }: Preference): Window[] {
  return windows.flatMap((window) => {
    const best = within([window], starts);
    const isAllBest = best.some(
      ({ earliest, latest }) => earliest === window.earliest && latest === window.latest,
    );
    return isAllBest ? [window] : [...best, { ...window, worth: window.worth - cost }];
  });
}
