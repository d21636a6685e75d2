import { durationOf, endOf, isTravel, type PlanItem, startOf } from '@daymark/core/plan/item';
import { roundUpToFive } from '@daymark/core/time/clock';
import { spotOf } from '@daymark/planner/draft';
import { isFrameItem } from '@daymark/planner/repair/itemKinds';
import { DAY } from '@daymark/planner/tuning';

import { sentences } from '../../wording/sentences';
import { sayDuration } from '../../wording/times';
import {
  dayAt,
  dayOf,
  type Draft,
  itemById,
  type Outcome,
  withClearing,
  withHold,
} from './draft/draft';
import { isAppointment, isOver, isPause, lasting, withItem, without } from './draft/items';
import type { Asked } from './editCall';
import { fitFirmly } from './fitting/fitDay';
import { settle } from './fitting/settle';
import { sayClock, sayItem } from './wording/say';

export function runLate(draft: Draft, { minutes }: Asked<'runLate'>): Outcome {
  const { present } = draft;
  const day = dayAt(draft, present?.date);
  if (!present || !day)
    return {
      draft,
      text: "Your trip isn't under way, so there is nothing to catch up on. Tell me which day should start later",
    };

  const isSet = (item: PlanItem): boolean => isFrameItem(item) || isAppointment(item);
  const timed = day.items.filter((item) => !isPause(item) && durationOf(item) > 0);
  const left = timed.filter((item) => !isOver(draft, item));
  const next = left.find((item) => !isSet(item) && startOf(item) + minutes >= present.minute);
  const fixture = left.find((item) => isSet(item) && startOf(item) >= present.minute);
  const warning =
    fixture && `Mind that ${fixture.title} is still at ${sayClock(draft, fixture.startTime)}`;
  const previous = next && timed[timed.indexOf(next) - 1];
  const readyAt = next ? roundUpToFive(dueAt(draft, previous, next, present.minute) + minutes) : 0;
  if (!next || readyAt <= startOf(next))
    return {
      draft,
      text: sentences(
        `The rest of today already has room for a delay of ${sayDuration(minutes)}`,
        warning,
      ),
    };

  // They have not reached the next thing yet, even if the plan says that they have.
  const behind = {
    ...draft,
    present: { ...present, minute: Math.min(present.minute, startOf(next)) },
  };
  const delayed = withClearing(behind, { dayId: day.id, span: [0, readyAt], allowsMeals: false });
  const overrunning =
    previous &&
    left.includes(previous) &&
    !isSet(previous) &&
    withHold(withItem(delayed, lasting(previous, durationOf(previous) + minutes)), previous.id);
  const caughtUp =
    (overrunning && settle(fitFirmly(overrunning, day.id))) || settle(fitFirmly(delayed, day.id));
  if (!caughtUp)
    return {
      draft,
      text: sentences("I can't fit the rest of today in that late. Tell me what to skip", warning),
      choices: [`Remove ${sayItem(next)} today`],
    };

  const first = dayAt(caughtUp, day.date)?.items.find(
    (item) => !isPause(item) && startOf(item) >= readyAt,
  );
  // The time lost to the delay is not free time, so it gets no break.
  const breaksInDelay = dayOf(caughtUp, next).items.filter(
    (item) => isPause(item) && startOf(item) < readyAt && !isOver(behind, item),
  );
  const result = without(caughtUp, breaksInDelay);
  return {
    draft: {
      ...(first && itemById(draft, first.id) ? withHold(result, first.id) : result),
      present,
    },
    text: sentences(
      `No problem: I've allowed for a delay of ${sayDuration(minutes)}`,
      first && `You pick up with ${sayItem(first)} at ${sayClock(draft, first.startTime)}`,
      warning,
    ),
  };
}

/** When they would have got to the next thing, had they gone straight on. */
function dueAt(
  { setting }: Draft,
  previous: PlanItem | undefined,
  next: PlanItem,
  now: number,
): number {
  if (!previous) return startOf(next);
  const [from, to] = [spotOf(previous), spotOf(next)];
  const way = from && to ? setting.travelMinutes(from, to) : DAY.nearbyMinutes;
  return Math.min(startOf(next), Math.max(now, endOf(previous)) + (isTravel(next) ? 0 : way));
}
