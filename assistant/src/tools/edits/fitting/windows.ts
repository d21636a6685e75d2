import { distanceKm, isLocated } from '@daymark/core/geo/point';
import { usableLight } from '@daymark/core/plan/conflicts';
import { durationOf, type Meal, type PlanItem } from '@daymark/core/plan/item';
import type { Span } from '@daymark/core/time/clock';
import type { Window } from '@daymark/planner/choosing/candidate';
import { mealStep } from '@daymark/planner/choosing/meals';
import { openStarts, plainActivity, visitWindows, within } from '@daymark/planner/choosing/windows';
import type { Stretch } from '@daymark/planner/frames/frame';
import { DAY, LODGING, MEALS, OUTINGS, WORTH } from '@daymark/planner/tuning';

import { usualHoursOf } from '../choosing/ownItem';
import type { Draft } from '../draft/draft';
import { hasVenue } from '../draft/grounds';
import { isTheirs, sightAt, venueAt } from '../draft/items';
import { TOLL } from './costs';

/** Whether the travellers are in the right place for an item during a stretch. */
export function isWithinReach(draft: Draft, { ground, locale }: Stretch, item: PlanItem): boolean {
  if (item.role === 'outing') return ground === locale.town;
  const venue = venueAt(draft, item);
  if (venue) return hasVenue(ground, venue);
  if (isLocated(item)) return distanceKm(item, ground.centre) <= LODGING.withinKm;
  const isOutline = item.kind === 'sight' && item.origin === 'planner' && !item.sightId;
  return !isOutline || item.placeName === ground.name;
}

/** The starts at which an item can be done at all: they are in town, it is open, and there is light. */
export function possibleStarts(draft: Draft, stretch: Stretch, item: PlanItem): Span[] {
  const { travelMinutes } = draft.setting;
  const { span, from, to, day } = stretch;
  const [venue, minutes] = [venueAt(draft, item), durationOf(item)];
  const spot = venue ?? (isLocated(item) && item.role !== 'outing' ? item : undefined);
  const [wayThere, wayBack] = spot ? [travelMinutes(from, spot), travelMinutes(spot, to)] : [0, 0];
  const free: Span = [span[0] + wayThere, span[1] - wayBack - minutes];
  if (!venue) return clip([free], free);
  const open = clip(openStarts(venue.hours, stretch, minutes), free);
  const [dawn, dusk] = usableLight(day);
  return venue.kind === 'sight' && venue.needsDaylight ? clip(open, [dawn, dusk - minutes]) : open;
}

/** The starts that a person would choose. The best are worth 0, and the rest less. */
export function sensibleWindows(draft: Draft, stretch: Stretch, item: PlanItem): Window[] {
  if (item.meal) return mealtimes(draft, stretch, item.meal);
  const { hours, canStayOut } = stretch;
  if (item.role === 'outing')
    return [{ earliest: hours[0] - OUTINGS.leavesEarlier, latest: DAY.lastView, worth: 0 }];

  const [sight, minutes] = [sightAt(draft, item), durationOf(item)];
  const activity = sight ?? plainActivity(minutes, usualHoursOf(item));
  const anyEvening = { ...stretch, hasNightOut: canStayOut };
  const windowsAt = (worth: number, mayRunLate: boolean): Window[] =>
    visitWindows(
      draft.setting,
      anyEvening,
      { activity: { ...activity, minutes }, spot: sight, worth, isPicked: mayRunLate },
      minutes,
    );
  if (!sight) return windowsAt(0, true);
  return [
    ...windowsAt(0, false),
    ...(isTheirs(draft, item) ? windowsAt(-TOLL.lateVisit, true) : []),
  ];
}

/** The same windows, worth less the further that they lie from a time. */
export function leaningTo(windows: Window[], time: number, factor: number): Window[] {
  return TOLL.shifts.flatMap(({ minutes, cost }) =>
    within(windows, [[time - minutes, time + minutes]]).map((window) => ({
      ...window,
      worth: window.worth - cost * factor,
    })),
  );
}

/** Leaves out each window that a better one covers, since timing is slower for every one. */
export function withoutCovered(windows: Window[]): Window[] {
  const kept: Window[] = [];
  for (const window of windows.toSorted((one, other) => other.worth - one.worth)) {
    if (
      !kept.some(({ earliest, latest }) => earliest <= window.earliest && window.latest <= latest)
    )
      kept.push(window);
  }
  return kept;
}

export function clip(spans: Span[], [from, to]: Span): Span[] {
  return spans
    .map(([start, end]): Span => [Math.max(start, from), Math.min(end, to)])
    .filter(([start, end]) => start <= end);
}

export function covers(spans: Span[], time: number): boolean {
  return spans.some(([from, to]) => from <= time && time <= to);
}

function mealtimes({ setting }: Draft, stretch: Stretch, meal: Meal): Window[] {
  const [first, last] = stretch.locale.mealTimes[meal];
  const limits = MEALS.stretched[meal];
  const usual = mealStep(setting, stretch, meal)?.windows ?? [];
  return [
    ...usual.map((window) => ({ ...window, worth: window.worth - WORTH.meal })),
    ...within(
      [{ ...limits, worth: -TOLL.nearlyMealtime }],
      [[first - MEALS.leewayMinutes, last + MEALS.leewayMinutes]],
    ),
    { ...limits, worth: -TOLL.oddMealtime },
  ];
}
