import { durationOf, type Meal, type PlanItem, spanOf, startOf } from '@daymark/core/plan/item';
import { venueOf } from '@daymark/core/plan/surroundings';
import type { Span } from '@daymark/core/time/clock';

import type { Candidate, Step, Window } from '../choosing/candidate';
import { getIdeaHours } from '../choosing/ideas';
import { mealStep } from '../choosing/meals';
import { pickIdsOf } from '../choosing/picks';
import {
  type Activity,
  openStarts,
  plainActivity,
  visitWindows,
  within,
} from '../choosing/windows';
import { worthOf } from '../choosing/worth';
import { spotOf } from '../draft';
import type { Stretch } from '../frames/frame';
import { findSight, type Setting } from '../setting/setting';
import { DAY, MEALS, REPAIR, WORTH } from '../tuning';
import { findIdeaOfItem, isAvailableOn } from './availability';
import type { DayRequest } from './request';

/** An item of the plan as a candidate that would rather stay where it is. */
export function standingCandidate(
  setting: Setting,
  item: PlanItem,
  stretches: Stretch[],
  { keepsItsSights, takesNewSights }: Partial<DayRequest> = {},
): Candidate {
  const [sight, spot, minutes] = [findSight(setting, item.sightId), spotOf(item), durationOf(item)];
  const isTheirs = item.origin === 'traveller';
  const isPicked = pickIdsOf(setting.brief).includes(item.sightId ?? '');
  const ground = stretches[0]?.ground;
  const isPinned = isTheirs && stretches.some((stretch) => canStayPut(setting, stretch, item));
  // Any other sight can be dropped for a more valuable one that has lost its own day.
  const isProtected = isTheirs || (keepsItsSights && (takesNewSights || item.notes !== ''));
  const worth =
    REPAIR.inPlan +
    (sight && ground ? worthOf(setting, ground, sight) : 0) +
    (item.notes ? REPAIR.withNotes : 0) +
    (isProtected ? REPAIR.held : 0);

  const windowsIn = (stretch: Stretch): Window[] => {
    const isOwnDay = stretch.day.id === item.dayId;
    if (!isOwnDay && (keepsItsSights || isPinned || item.meal)) return [];
    const mayRunLate = isPicked || isTheirs || (isOwnDay && startOf(item) >= DAY.latestSightseeing);
    const wanted = {
      activity: sight ?? inferActivity(item, stretch),
      spot,
      worth: worth + (isOwnDay ? REPAIR.sameDay : 0),
      isPicked: mayRunLate,
    };
    return [
      ...(canKeepTime(setting, stretch, item) ? [sameTime(item, wanted.worth)] : []),
      ...(isPinned ? [] : visitWindows(setting, stretch, wanted, minutes)),
    ];
  };
  const need = isTheirs ? 'required' : isPicked ? 'picked' : 'optional';
  const leadMinutes = spot || isTheirs ? 0 : DAY.nearbyMinutes;
  return { entry: item, spot, sight, minutes, leadMinutes, isSeated: true, need, windowsIn };
}

/** A day's lunch or dinner, which keeps its time and table if it can. The traveller's own needs none. */
export function standingMeal(setting: Setting, stretch: Stretch, meal: Meal): Step | undefined {
  const { items } = stretch.day;
  if (items.some((item) => item.origin === 'traveller' && servesAs(item, meal))) return undefined;
  const step = mealStep(setting, stretch, meal);
  const item = items.find((each) => each.meal === meal);
  if (!step || !item) return step;

  const minutes = Math.min(step.minutes, durationOf(item));
  const windows = canStayPut(setting, stretch, item)
    ? [sameTime(item, WORTH.meal), ...step.windows]
    : step.windows;
  const loose = { entry: item, minutes, leadMinutes: 0, windows };
  // A note may be a reservation, so a meal that has one keeps its place.
  const venue = venueOf(item, setting.surroundings);
  const eatery = stretch.ground.eateries.find((each) => each === venue);
  const open = eatery ? within(windows, openStarts(eatery.hours, stretch, minutes)) : [];
  return item.notes && open.length > 0
    ? { ...loose, spot: eatery, windows: open, isSeated: true }
    : loose;
}

export function canKeepTime(setting: Setting, stretch: Stretch, item: PlanItem): boolean {
  return (
    canStayPut(setting, stretch, item) &&
    (item.origin === 'traveller' || isAvailableOn(stretch.day, item, setting.surroundings))
  );
}

/** The constraints of an item that has no guide entry. */
function inferActivity(item: PlanItem, stretch: Stretch): Activity {
  const idea = findIdeaOfItem(item);
  const { bestTime, needsDaylight = false } = idea ?? {};
  const [from, to] = idea ? getIdeaHours(idea, stretch.day) : likelyHours(item);
  // A sunset idea follows the sun to any part of the day.
  const [earliest, latest] = bestTime ? [from, to] : likelyHours(item);
  const hours: Span = [Math.max(from, earliest), Math.min(to, latest)];
  return { ...plainActivity(durationOf(item), hours), bestTime, needsDaylight };
}

/** With its hours unknown, an item keeps to the part of the day that it had. */
function likelyHours(item: PlanItem): Span {
  const [start, end] = spanOf(item);
  return start < DAY.eveningStarts
    ? [0, Math.max(end, DAY.latestSightseeing)]
    : [start - REPAIR.eveningShift, end + REPAIR.eveningShift];
}

function servesAs(item: PlanItem, meal: Meal): boolean {
  const { earliest, latest } = MEALS.stretched[meal];
  const isInHours = earliest <= startOf(item) && startOf(item) <= latest;
  return item.meal === meal || (item.kind === 'meal' && !item.meal && isInHours);
}

function sameTime(item: PlanItem, worth: number): Window {
  return { earliest: startOf(item), latest: startOf(item), worth: worth + REPAIR.sameTime };
}

function canStayPut({ travelMinutes }: Setting, stretch: Stretch, item: PlanItem): boolean {
  const { day, span, hours, from, to } = stretch;
  const [start, end] = spanOf(item);
  const spot = spotOf(item);
  // After an arrival in the night, the planner's own items wait until the travellers have slept.
  const freeAt = span[0] > 0 && item.origin === 'planner' ? hours[0] : span[0];
  return (
    day.id === item.dayId &&
    start >= freeAt + travelMinutes(from, spot ?? from) &&
    end <= span[1] - travelMinutes(spot ?? to, to)
  );
}
