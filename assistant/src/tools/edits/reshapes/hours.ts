import type { Day } from '@daymark/core/plan/day';
import { endOf, type PlanItem, startOf } from '@daymark/core/plan/item';
import { type ClockTime, type Span, toMinutes } from '@daymark/core/time/clock';
import { isFrameItem } from '@daymark/planner/repair/itemKinds';
import { DAY } from '@daymark/planner/tuning';

import { sentences } from '../../../wording/sentences';
import { spanOfPart } from '../../answers/context/partsOfDay';
import { dayOf, type Draft, type Outcome, withClearing, withHold } from '../draft/draft';
import { hasBegun, isAppointment, isPause, isTheirs, visitsIn } from '../draft/items';
import type { Reshaping } from '../editCall';
import { fitFirmly } from '../fitting/fitDay';
import { startsOn } from '../fitting/placeItem';
import { settle } from '../fitting/settle';
import { clip } from '../fitting/windows';
import { agree, sayClock, sayDates, sayItems } from '../wording/say';
import { eachDay } from './eachDay';

/** What each wish means when it comes with no time. */
const USUAL = {
  lateStart: toMinutes('11:00'),
  earlyStart: toMinutes('08:00'),
  earlyFinish: toMinutes('16:30'),
  earlyNight: toMinutes('21:30'),
};

type Wish = Extract<
  Reshaping,
  { time?: ClockTime; is: `${string}-${'start' | 'finish' | 'night'}` } | { is: 'free' }
>;

/** The part of a day that a wish keeps clear, and what the plan then has. */
type Aim = { spanOn: (day: Day) => Span; allowsMeals: boolean; words: string };

/** A late start, an early finish, an early night, or time off. */
export function clearTime(start: Draft, days: Day[], wish: Wish): Outcome {
  const { spanOn, allowsMeals, words } = aimOf(start, wish);
  const inTheWay = (draft: Draft, day: Day): PlanItem[] => {
    const [from, to] = spanOn(day);
    return day.items.filter(
      (item) =>
        startOf(item) < to &&
        endOf(item) > from &&
        !isPause(item) &&
        !isFrameItem(item) &&
        !hasBegun(draft, item) &&
        !(allowsMeals && item.kind === 'meal'),
    );
  };
  const { draft, changed } = eachDay(start, days, (sofar, day) => {
    const clearing = { dayId: day.id, span: spanOn(day), allowsMeals };
    const movable = inTheWay(sofar, day).filter((item) => !isAppointment(item));
    if (movable.length === 0) return withClearing(sofar, clearing);
    const sparedIds = movable.filter((item) => isTheirs(sofar, item)).map(({ id }) => id);
    const cleared = settle(fitFirmly(withClearing(sofar, clearing), day.id));
    const maySpare = sparedIds.length > 0 && sparedIds.length < movable.length;
    return (
      cleared ??
      (maySpare
        ? settle(fitFirmly(withClearing(sofar, { ...clearing, sparedIds }), day.id))
        : undefined)
    );
  });

  const left = days.flatMap((day) =>
    inTheWay(draft, { ...day, items: dayOf(draft, { dayId: day.id }).items }),
  );
  const obstacles = left.filter((item) => isTheirs(draft, item) || !item.dayTrip);
  const outings = days.filter(({ id }) =>
    left.some((item) => item.dayId === id && !obstacles.includes(item)),
  );
  const dates = sayDates(draft, days);
  if (changed.length === 0 && left.length === 0)
    return { draft, text: `Your plan already has ${words} on ${dates}` };
  return {
    draft,
    text: sentences(
      changed.length > 0
        ? `Here's ${dates} with ${words}`
        : `I can't give you ${words} on ${dates}`,
      obstacles.length > 0 &&
        `${sayItems(obstacles)} ${agree(obstacles, 'stays', 'stay')} put unless you tell me otherwise`,
      outings.length > 0 && `The day trip on ${sayDates(draft, outings)} needs that time`,
    ),
  };
}

/** The first thing that opens early enough is brought forward, and the rest of the day follows where it gains by it. */
export function startEarly(start: Draft, days: Day[], time: ClockTime | undefined): Outcome {
  const wanted = time ? toMinutes(time) : USUAL.earlyStart;
  const firstOn = ({ items }: Day): PlanItem | undefined =>
    items.find(({ kind, role }) => kind === 'sight' || role === 'outing');
  const { draft, changed } = eachDay(start, days, (sofar, day) => {
    const first = firstOn(day);
    if (!first || hasBegun(sofar, first)) return undefined;
    const openers = (first.role === 'outing' ? [first] : visitsIn(day))
      .filter(
        (item) =>
          !isAppointment(item) &&
          !sofar.holds.get(item.id)?.starts &&
          startOf(item) < DAY.eveningStarts,
      )
      .map((item) => ({
        item,
        at: clip(startsOn(sofar, day, item), [wanted, startOf(first) - 1])[0]?.[0] ?? Infinity,
      }))
      .filter(({ at }) => at < Infinity)
      .sort((one, other) => one.at - other.at);
    for (const { item, at } of openers.slice(0, 2)) {
      const fit = fitFirmly(withHold(sofar, item.id, { starts: [at, at] }), day.id);
      if (fit?.displaced.length === 0) return settle(fit);
    }
    return undefined;
  });

  const [opener] = changed.flatMap(({ id }) => firstOn(dayOf(draft, { dayId: id })) ?? []);
  if (!opener)
    return {
      draft,
      text: `On ${sayDates(draft, days)} you already start by ${sayClock(draft, wanted)}, or as soon as the doors open`,
    };
  const detail =
    changed.length === 1
      ? `with ${sayItems([opener])} at ${sayClock(draft, opener.startTime)}`
      : `from ${sayClock(draft, wanted)} or as soon as the doors open`;
  return { draft, text: `Here's an earlier start on ${sayDates(draft, changed)}, ${detail}` };
}

function aimOf(draft: Draft, wish: Wish): Aim {
  // An evening out is no part of the day's sightseeing, so the time kept clear ends with dinner.
  const untilDinner = (from: number, { items }: Day): Span => {
    const dinner = items.find(({ meal }) => meal === 'dinner');
    return [from, dinner && startOf(dinner) > from ? endOf(dinner) : DAY.endsAt];
  };
  if (wish.is === 'free') {
    const part = wish.partOfDay;
    const spanOn = (day: Day): Span => {
      const span: Span = part ? spanOfPart(part, day) : [0, DAY.endsAt];
      if (part === 'afternoon') return untilDinner(span[0], day);
      return part === 'evening' ? [span[0], DAY.endsAt] : span;
    };
    return {
      spanOn,
      allowsMeals: true,
      words: part ? `the ${part} free` : 'nothing planned but meals',
    };
  }

  const timeOr = (usual: number): number =>
    wish.time ? toMinutes(wish.time) || DAY.bedtime.adult : usual;
  if (wish.is === 'early-finish') {
    const time = timeOr(USUAL.earlyFinish);
    return {
      spanOn: (day) => untilDinner(time, day),
      allowsMeals: true,
      words: `the sightseeing done by ${sayClock(draft, time)}`,
    };
  }
  if (wish.is === 'early-night') {
    const time = timeOr(USUAL.earlyNight);
    return {
      spanOn: () => [time, DAY.endsAt],
      allowsMeals: time < DAY.usualDinner,
      words: `everything over by ${sayClock(draft, time)}`,
    };
  }
  const time = timeOr(USUAL.lateStart);
  return {
    spanOn: () => [0, time],
    allowsMeals: time > DAY.morningEnds,
    words: `nothing to get up for before ${sayClock(draft, time)}`,
  };
}
