import { addDays, type CalendarDate, daysBetween } from '@daymark/core/time/dates';

import type { Calendar, Dated } from '../calendar';
import { firstInstantAfter, instantOf } from '../draft';
import { between, cheapest } from '../nearness';
import {
  gapBetween,
  isDate,
  type Role,
  sectionHeadings,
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
  untimely: 30,
  notParallel: 6,
  arrivalsOwn: 22,
};
const SIDE_BY_SIDE_WORDS = 4;
const BESIDE_WORDS = 12;
const DATES_TRIED = 4;
const LONGEST_LEG_DAYS = 3;
const FURTHEST_BOOKING_DAYS = 1000;

/** `isUntimely` is a date that has gone by or is years off, in a text with others that are not. */
type Day = Dated & Pick<Token, 'at' | 'line' | 'role'> & { isUntimely: boolean };

/** `wordsAway` is how far the date stands from the time, and is missing when it came from the leg before. */
export type GroupDates = Partial<Dated> & { arriveDate?: CalendarDate; wordsAway?: number };

/** Finds each leg's days. A date may head several legs, stand beside each time, or follow them. */
export function dateGroups(
  groups: Group[],
  tokens: Token[],
  calendar: Calendar,
  today: CalendarDate,
): GroupDates[] {
  const days = listDays(tokens, calendar, today);
  const sections = sectionHeadings(tokens);
  const results: GroupDates[] = [];
  let usedUpTo = 0;
  let mayFollow = true;

  groups.forEach((group, index) => {
    const { depart, arrive = depart, end } = group;
    const [previous, next, earlier] = [groups[index - 1], groups[index + 1], results.at(-1)];
    const limit = next
      ? (between(sections, arrive.at, next.depart.at)[0] ?? next.depart).at
      : Infinity;
    const near = [
      ...between(days, usedUpTo, depart.at).slice(-DATES_TRIED),
      // Once dates are seen to head their legs, one on a later line is the next leg's.
      ...between(days, depart.at, limit)
        .filter((day, rank) => rank < DATES_TRIED || gapBetween(day, arrive) <= BESIDE_WORDS)
        .filter(({ at, line }) => mayFollow || at < end || line === arrive.line),
    ];
    const day = chooseDay(group, near, earlier?.date !== undefined);
    const arriveDay = chooseArrivalDay(group, near, day);
    const dated = day
      ? ownDates(day, depart)
      : previous && earlier && inherit(group, previous, earlier);
    results.push({ ...dated, arriveDate: arriveDay?.date ?? markedArrival(group, dated?.date) });
    if (day) mayFollow = day.at > depart.at;
    usedUpTo = Math.max(arrive.at, day?.at ?? 0, arriveDay?.at ?? 0);
  });
  return results;
}

function listDays(tokens: Token[], calendar: Calendar, today: CalendarDate): Day[] {
  const days = tokens.filter(isDate).flatMap((token) => {
    const dated = token.role === 'aside' ? undefined : calendar(token);
    return dated ? { ...dated, at: token.at, line: token.line, role: token.role } : [];
  });
  const isTimely = ({ date }: Dated): boolean =>
    date > today && daysBetween(today, date) < FURTHEST_BOOKING_DAYS;
  const hasTimely = days.some(isTimely);
  return days.map((day) => ({ ...day, isUntimely: hasTimely && !isTimely(day) }));
}

function chooseDay({ depart, arrive }: Group, days: Day[], canInherit: boolean): Day | undefined {
  const day = cheapest(days, (each) => {
    const twin = days[days.indexOf(each) + 1];
    const cost = costOf(each, depart, 'depart');
    if (!arrive) return cost;
    const isParallel =
      twin &&
      twin.line - arrive.line === each.line - depart.line &&
      twin.at < arrive.at === each.at < depart.at;
    const isArrivalsOwn =
      each.at > depart.at &&
      (each.at < arrive.at || (each.line === arrive.line && gapBetween(each, arrive) === 1)) &&
      each.line !== depart.line &&
      gapBetween(each, arrive) < gapBetween(each, depart);
    if (isParallel) return cost;
    return (
      cost + COST.notParallel + (isArrivalsOwn ? (canInherit ? Infinity : COST.arrivalsOwn) : 0)
    );
  });
  // Of two dates side by side above two times, the first is the departure's.
  const left = day && days[days.indexOf(day) - 1];
  if (
    !left ||
    left.isUntimely ||
    left.role === 'unlikely' ||
    day.at > depart.at ||
    gapBetween(left, day) > SIDE_BY_SIDE_WORDS
  )
    return day;
  return isWithinLeg(left, day) && (day.line !== depart.line || left.line === day.line)
    ? left
    : day;
}

function chooseArrivalDay(
  { type, depart, arrive }: Group,
  days: Day[],
  leaving: Day | undefined,
): Day | undefined {
  if (!arrive) return undefined;
  const doDatesFollow = leaving !== undefined && leaving.at > depart.at;
  const possible = days.filter((day) => {
    if (day.role === 'depart' || day.at <= (leaving?.at ?? 0)) return false;
    if (leaving && type !== 'cruise' && !isWithinLeg(leaving, day)) return false;
    return (
      day.at < arrive.at ||
      (gapBetween(day, arrive) <= BESIDE_WORDS &&
        (doDatesFollow ||
          (day.line === arrive.line && gapBetween(day, arrive) <= SIDE_BY_SIDE_WORDS)))
    );
  });
  return cheapest(possible, (day) => costOf(day, arrive, 'arrive'));
}

function isWithinLeg(leaving: Day, arriving: Day): boolean {
  const days = daysBetween(leaving.date, arriving.date);
  return days >= 0 && days <= LONGEST_LEG_DAYS;
}

function costOf(day: Day, time: TimeToken, wanted: Role): number {
  const gap = gapBetween(day, time);
  const label =
    day.role === 'unlikely'
      ? COST.unlikely
      : day.role === wanted
        ? COST.rightLabel
        : COST.wrongLabel;
  const isBeside = day.line === time.line && gap <= BESIDE_WORDS;
  const place = isBeside ? 0 : COST.otherLine + (day.at > time.at ? COST.following : 0);
  // A heading stays in force for a long way.
  return (
    (day.at < time.at ? gap / 2 : gap) +
    place +
    (day.role ? label : 0) +
    (day.isUntimely && !isBeside ? COST.untimely : 0)
  );
}

/** "09:40 +1" may stand under the heading of the journey's first day. */
function ownDates(day: Day, depart: TimeToken): GroupDates {
  return {
    ...shifted(day, day.line === depart.line ? 0 : (depart.time.daysLater ?? 0)),
    wordsAway: gapBetween(day, depart),
  };
}

/** A leg with no date of its own leaves after the one before it has arrived. */
function inherit({ depart: { time } }: Group, previous: Group, dates: GroupDates): GroupDates {
  const [left, arrived] = [previous.depart.time, (previous.arrive ?? previous.depart).time];
  if (!dates.date || time.minutes === left.minutes) return shifted(dates, 0);
  if (time.daysLater) return shifted(dates, time.daysLater - (left.daysLater ?? 0));
  const isOvernight = arrived.minutes < left.minutes;
  const daysAboard = dates.arriveDate
    ? daysBetween(dates.date, dates.arriveDate)
    : (daysByZones(previous, dates.date) ?? Number(isOvernight));
  return shifted(dates, daysAboard + Number(time.minutes < arrived.minutes));
}

function daysByZones(
  { depart, arrive, route: { from, to } }: Group,
  date: CalendarDate,
): number | undefined {
  if (!arrive || !from.terminal || !to.terminal) return undefined;
  const departAt = instantOf(date, depart.time.minutes, from.terminal.timeZone);
  return daysBetween(
    date,
    firstInstantAfter(departAt, arrive.time.minutes, to.terminal.timeZone).slice(0, 10),
  );
}

function shifted({ date, otherDate }: Partial<Dated>, days: number): Partial<Dated> {
  return { date: date && addDays(date, days), otherDate: otherDate && addDays(otherDate, days) };
}

function markedArrival(
  { depart, arrive }: Group,
  date: CalendarDate | undefined,
): CalendarDate | undefined {
  const days = arrive?.time.daysLater;
  return date && days ? addDays(date, days - (depart.time.daysLater ?? 0)) : undefined;
}
