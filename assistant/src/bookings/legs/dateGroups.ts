import { addDays, type CalendarDate, daysBetween } from '@daymark/core/time/dates';

import type { Calendar, Dated } from '../calendar';
import { between, cheapest } from '../nearness';
import {
  type DateToken,
  gapBetween,
  means,
  type Role,
  type TimeToken,
  type Token,
} from '../tokens/token';
import type { Group } from './scoreGroup';

/** In words of distance. */
const COST = {
  following: 5,
  otherLine: 6,
  wrongLabel: 40,
  rightLabel: -8,
  unlikely: 25,
  past: 30,
  notParallel: 6,
  inherited: 22,
};
const SIDE_BY_SIDE_WORDS = 4;
const SAME_LINE_WORDS = 12;
const DATES_TRIED = 4;
const LONGEST_LEG_DAYS = 3;

type Day = Dated & Pick<Token, 'at' | 'line' | 'role'>;

export type GroupDates = Partial<Dated> & { arriveDate?: CalendarDate; isInherited?: boolean };

/** Finds each leg's days. A date may head several legs, stand beside each time, or follow them. */
export function dateGroups(
  groups: Group[],
  tokens: Token[],
  dates: DateToken[],
  calendar: Calendar,
  today: CalendarDate,
): GroupDates[] {
  const all = dates.flatMap((token): Day[] => {
    const dated = calendar(token);
    return dated ? [{ ...dated, at: token.at, line: token.line, role: token.role }] : [];
  });
  const days = all.filter(({ role }) => role !== 'aside');
  const sections = tokens.filter(
    (token) => means(token, 'return', 'outward') && /[\n\t]/.test(token.lead),
  );
  const earliest = days.some(({ date }) => date > today) ? addDays(today, 1) : '';

  const results: GroupDates[] = [];
  let usedUpTo = 0;
  let doDatesFollow = false;
  groups.forEach((group, index) => {
    const { depart, arrive } = group;
    const [next, previous, earlier] = [groups[index + 1], groups[index - 1], results.at(-1)];
    const limit =
      between(sections, (arrive ?? depart).at, next?.depart.at ?? group.end)[0]?.at ??
      next?.depart.at ??
      Infinity;
    const before = between(days, usedUpTo, depart.at).slice(-DATES_TRIED);
    // Once dates are seen to head their legs, one on a later line is the next leg's.
    const after = between(days, depart.at, limit).filter(
      (day) =>
        !earlier?.date ||
        doDatesFollow ||
        day.at < group.end ||
        day.line === (arrive ?? depart).line,
    );
    const day = chooseDay(
      group,
      before,
      after,
      earliest,
      earlier?.date ? COST.inherited : Infinity,
    );
    const arriveDay =
      arrive &&
      cheapest(
        [...before, ...after].filter(({ at }) => at > (day?.at ?? 0)),
        (each) => costOf(each, arrive, 'arrive', earliest),
      );
    const isArrivals =
      arriveDay &&
      (arriveDay.at < arrive.at || arriveDay.line === arrive.line || (day && day.at > depart.at)) &&
      daysBetween(day?.date ?? arriveDay.date, arriveDay.date) <=
        (group.type === 'cruise' ? Infinity : LONGEST_LEG_DAYS) &&
      (arriveDay.at < arrive.at || gapBetween(arriveDay, arrive) <= SAME_LINE_WORDS) &&
      arriveDay.role !== 'depart';

    const dated = day
      ? withDaysLater(day, depart)
      : previous && earlier && inherit(group, previous, earlier);
    results.push({
      ...dated,
      arriveDate: isArrivals ? arriveDay.date : markedArrival(group, dated?.date),
    });
    if (day) doDatesFollow = day.at > depart.at;
    usedUpTo = Math.max((arrive ?? depart).at, day?.at ?? 0, isArrivals ? arriveDay.at : 0);
  });
  return results;
}

/** `mostFollowing` is the highest cost at which a date after the time is better than none. */
function chooseDay(
  { depart, arrive }: Group,
  before: Day[],
  after: Day[],
  earliest: CalendarDate,
  mostFollowing: number,
): Day | undefined {
  const days = [...before, ...after.slice(0, DATES_TRIED)];
  const cost = (day: Day): number => {
    const twin = days[days.indexOf(day) + 1];
    const isParallel =
      arrive &&
      twin &&
      twin.line - arrive.line === day.line - depart.line &&
      twin.at < arrive.at === day.at < depart.at;
    const isArrivalsOwn =
      arrive &&
      day.at > depart.at &&
      day.line !== depart.line &&
      gapBetween(day, arrive) < gapBetween(day, depart);
    const total =
      costOf(day, depart, 'depart', earliest) +
      (isParallel ? 0 : COST.notParallel + (isArrivalsOwn ? COST.inherited : 0));
    return day.at > depart.at &&
      total > mostFollowing &&
      (!arrive || day.at < arrive.at) &&
      !isParallel
      ? Infinity
      : total;
  };
  const day = cheapest(days, cost);
  const left = day && days[days.indexOf(day) - 1];
  const isSecondOfPair =
    left &&
    day.at < depart.at &&
    gapBetween(left, day) <= SIDE_BY_SIDE_WORDS &&
    left.date >= earliest &&
    [0, 1, 2].includes(daysBetween(left.date, day.date));
  return isSecondOfPair && (day.line !== depart.line || left.line === day.line) ? left : day;
}

function costOf(day: Day, time: TimeToken, wanted: Role, earliest: CalendarDate): number {
  const gap = gapBetween(day, time);
  const label =
    day.role === 'unlikely'
      ? COST.unlikely
      : day.role === wanted
        ? COST.rightLabel
        : COST.wrongLabel;
  const place =
    day.line === time.line && gap <= SAME_LINE_WORDS
      ? 0
      : COST.otherLine + (day.at > time.at ? COST.following : 0);
  // A heading stays in force for a long way.
  return (
    (day.at < time.at ? gap / 2 : gap) +
    place +
    (day.role ? label : 0) +
    (day.date < earliest ? COST.past : 0)
  );
}

/** "09:40 +1" under the heading of the journey's first day. */
function withDaysLater({ date, otherDate, line }: Day, depart: TimeToken): Dated {
  const days = line === depart.line ? 0 : (depart.time.daysLater ?? 0);
  return { date: addDays(date, days), otherDate: otherDate && addDays(otherDate, days) };
}

/** A leg with no date of its own leaves after the one before it has arrived. */
function inherit(
  { depart }: Group,
  previous: Group,
  { date, otherDate, arriveDate }: GroupDates,
): GroupDates {
  if (!date) return {};
  const [left, arrived] = [previous.depart.time, (previous.arrive ?? previous.depart).time];
  const isWestward =
    (previous.route.to.terminal?.lng ?? 0) < (previous.route.from.terminal?.lng ?? 0);
  const isOvernight =
    arrived.minutes < left.minutes - (isWestward && previous.type === 'flight' ? 180 : 0);
  const daysAboard = arriveDate ? daysBetween(date, arriveDate) : Number(isOvernight);
  const days = depart.time.daysLater
    ? depart.time.daysLater - (left.daysLater ?? 0)
    : daysAboard +
      Number(depart.time.minutes < arrived.minutes && depart.time.minutes !== left.minutes);
  const shift = depart.time.minutes === left.minutes ? 0 : days;
  return {
    date: addDays(date, shift),
    otherDate: otherDate && addDays(otherDate, shift),
    isInherited: true,
  };
}

function markedArrival(
  { depart, arrive }: Group,
  date: CalendarDate | undefined,
): CalendarDate | undefined {
  const days = arrive?.time.daysLater;
  return date && days ? addDays(date, days - (depart.time.daysLater ?? 0)) : undefined;
}
