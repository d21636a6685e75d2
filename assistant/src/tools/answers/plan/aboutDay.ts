import { isLocated } from '@daymark/core/geo/point';
import type { Day } from '@daymark/core/plan/day';
import { endOf, type PlanItem, spanOf, startOf } from '@daymark/core/plan/item';
import { legBetween } from '@daymark/core/plan/legs';
import { venueOf } from '@daymark/core/plan/surroundings';
import { roundDownToFive, toMinutes } from '@daymark/core/time/clock';
import { addDays } from '@daymark/core/time/dates';

import type { Situation } from '../../../situation';
import { sayDay } from '../../../wording/days';
import { sayLeg } from '../../../wording/measures';
import { bullets, capitalise, lines, sayList, sentences } from '../../../wording/sentences';
import { saySpan, sayTime } from '../../../wording/times';
import type { CallOf } from '../answerCall';
import { locateStay } from '../context/locate';
import { sayPart, spanOfPart } from '../context/partsOfDay';
import { sightsOn } from '../context/visits';
import { dayOn, sayWhen } from '../context/whereabouts';
import { sayCosts } from './costs';
import { sayWalkingOn } from './effort';
import { sayFreeTimeOn } from './freeTime';
import { sayWhyDay } from './reasons';
import { nameOf, sayBookingOf, sayItemAt, titleOf } from './sayItems';

type Call = CallOf<'aboutDay'>;

export function aboutDay(situation: Situation, call: Call): string {
  const { startDate, endDate } = situation.trip;
  const day = dayOn(situation, call.date);
  if (!day)
    return `${sayDay(call.date)} is outside this trip, which runs from ${sayDay(startDate)} to ${sayDay(endDate)}.`;
  const [first] = day.items;
  if (!first) return `Nothing is planned ${sayWhen(situation, day.date)}.`;

  switch (call.asks) {
    case 'schedule':
      return call.time
        ? sayAtTime(situation, day, toMinutes(call.time))
        : saySchedule(situation, day, call);
    case 'start':
      return sayStart(situation, day, itemsIn(day, call)[0] ?? first);
    case 'end':
      return sayEnd(situation, day, itemsIn(day, call).at(-1) ?? day.items.at(-1) ?? first);
    case 'meals':
      return sayMeals(situation, day, call);
    case 'free-time':
      return sayFreeTimeOn(situation, day);
    case 'walking':
      return sayWalkingOn(situation, day);
    case 'why':
      return sayWhyDay(situation, day);
    case 'cost':
      return sayCosts(situation, [day], sayWhen(situation, day.date));
  }
}

function itemsIn(day: Day, { partOfDay }: Call): PlanItem[] {
  if (!partOfDay) return day.items;
  const [from, to] = spanOfPart(partOfDay, day);
  return day.items.filter(
    (item) => startOf(item) < to && (endOf(item) > from || startOf(item) >= from),
  );
}

function saySchedule(situation: Situation, day: Day, call: Call): string {
  const items = itemsIn(day, call);
  const when = [sayWhen(situation, day.date), call.partOfDay && sayPart(call.partOfDay)]
    .filter(Boolean)
    .join(' ');
  if (items.length === 0) return `Nothing is planned ${when}.`;
  return lines(
    `${capitalise(when)}:`,
    bullets(items.map((item) => `${sayTime(startOf(item), situation.traveller)} ${titleOf(item)}`)),
    day.holiday && `It's a public holiday (${day.holiday}), so hours may differ.`,
  );
}

function sayAtTime(situation: Situation, day: Day, minute: number): string {
  const { traveller } = situation;
  const when = `at ${sayTime(minute, traveller)} ${sayWhen(situation, day.date)}`;
  const current = day.items.find((item) => startOf(item) <= minute && minute < endOf(item));
  const next = day.items.find((item) => item !== current && startOf(item) >= minute);
  return sentences(
    current
      ? `${when} you have ${nameOf(current)}, from ${saySpan(spanOf(current), traveller)}`
      : `Nothing is planned ${when}`,
    next && `Next is ${sayItemAt(situation, next)}`,
  );
}

function sayStart(situation: Situation, day: Day, first: PlanItem): string {
  const { trip, traveller } = situation;
  const sight = sightsOn(day).find((item) => startOf(item) >= startOf(first));
  const hotel = locateStay(
    situation,
    day.date === trip.startDate ? day.date : addDays(day.date, -1),
  );
  const leg =
    first === day.items[0] &&
    first === sight &&
    !hotel.caveat &&
    isLocated(first) &&
    legBetween(hotel.spot, first, trip);
  return sentences(
    sayBookingOf(situation, first) ??
      `${sayWhen(situation, day.date)} you start at ${sayTime(startOf(first), traveller)} with ${nameOf(first)}`,
    sight && sight !== first && `The first sight is ${sayItemAt(situation, sight)}`,
    leg &&
      `It's ${sayLeg(leg)} from ${hotel.name}, so leave by ${sayTime(roundDownToFive(startOf(first) - leg.minutes), traveller)}`,
  );
}

function sayEnd(situation: Situation, day: Day, last: PlanItem): string {
  const { traveller } = situation;
  const sight = sightsOn(day).findLast((item) => startOf(item) <= startOf(last));
  return sentences(
    sayBookingOf(situation, last) ??
      `${sayWhen(situation, day.date)} you finish at ${sayTime(endOf(last), traveller)}, with ${nameOf(last)}`,
    sight &&
      sight !== last &&
      `The last sight is ${nameOf(sight)}, until ${sayTime(endOf(sight), traveller)}`,
  );
}

function sayMeals(situation: Situation, day: Day, call: Call): string {
  const { trip, traveller } = situation;
  const when = sayWhen(situation, day.date);
  const isMeal = ({ kind }: PlanItem): boolean => kind === 'meal';
  const asked = itemsIn(day, call).filter(isMeal);
  const meals = asked.length > 0 ? asked : day.items.filter(isMeal);
  if (meals.length === 0) return `No meals are planned ${when}.`;
  const toBook = meals
    .flatMap((item) => venueOf(item, trip) ?? [])
    .filter(({ bookAhead }) => bookAhead !== 'no');
  return sentences(
    call.partOfDay && asked.length === 0 && `No meal is planned ${sayPart(call.partOfDay)}`,
    `${when} you have ${sayList(meals.map((item) => `${nameOf(item)} (${sayTime(startOf(item), traveller)})`))}`,
    toBook.length > 0 && `Reserve a table at ${sayList(toBook.map(({ name }) => name))}`,
  );
}
