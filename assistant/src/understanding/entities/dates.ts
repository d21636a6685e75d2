import {
  type CalendarDate,
  calendarDateSchema,
  daysBetween,
  listDates,
  weekdayOf,
} from '@daymark/core/time/dates';

import { phrases } from '../text/phrases';
import { isWord } from '../text/tokens';
import type { Calendar } from './calendar';
import type { Cursor } from './cursor';
import type { Entity } from './entity';
import { takeNumber, takeOrdinal } from './numbers';

const numbered = (list: string): Map<string, number> =>
  new Map(
    phrases(list).flatMap((spellings, index) =>
      spellings.split(' ').map((word) => [word, index + 1] as const),
    ),
  );

export const WEEKDAYS = numbered(`monday mondays mon, tuesday tuesdays tue tues,
  wednesday wednesdays wed weds, thursday thursdays thu thur thurs, friday fridays fri,
  saturday saturdays sat, sunday sundays sun`);
export const MONTHS = numbered(`january jan, february feb, march mar, april apr, may, june jun,
  july jul, august aug, september sep sept, october oct, november nov, december dec`);

/** After these, "sun" and "sat" are not weekdays. */
const NOT_BEFORE_WEEKDAY = phrases('the, some, of, much, no, we, i, have, just, midday, hot');
/** Before these, an ordinal is not a date. */
const COUNTED_NOUNS =
  phrases(`one, option, time, anniversary, birthday, floor, century, class, avenue, street,
  sight, stop, visit, thing, activity, attraction, item, place, arrondissement, district, half, museum, church, park, temple, wedding`);

/** A weekday, a date, or both: "Tuesday", "the 11th", "Tue 11 May", "10-15 May". */
export function findDate(cursor: Cursor, calendar: Calendar): Entity | undefined {
  const isEverydayWord =
    cursor.sees(['sun', 'sat']) && NOT_BEFORE_WEEKDAY.includes(cursor.peek(-1));
  const weekday = isEverydayWord ? undefined : cursor.attempt(takeWeekday);
  const dates = cursor.attempt(() => takeDates(cursor, calendar, weekday));
  if (dates) return { type: 'day', dates };
  if (!weekday) return undefined;
  const candidates = datesOnWeekday(weekday, calendar);
  return { type: 'day', dates: candidates, ...(candidates.length > 1 && { isOneOf: true }) };
}

export function findMonth(cursor: Cursor): Entity | undefined {
  const isOtherWord =
    cursor.sees(['may', 'march', 'mar', 'apr', 'jan']) &&
    !['in', 'of', 'during', 'mid', 'for'].includes(cursor.peek(-1));
  return !isOtherWord && cursor.lookUp(MONTHS) ? { type: 'month' } : undefined;
}

function takeWeekday(cursor: Cursor): number | undefined {
  cursor.take(['this coming', 'this', 'next']);
  return cursor.lookUp(WEEKDAYS);
}

/** During the trip a weekday means the next such day. Before it, any of them. */
function datesOnWeekday(weekday: number, { numbered: days, all, today }: Calendar): CalendarDate[] {
  const matches = all.filter((date) => weekdayOf(date) === weekday);
  const coming = all.includes(today) ? matches.find((date) => date >= today) : undefined;
  if (coming) return [coming];
  return matches.length > 1 ? matches.filter((date) => days.includes(date)) : matches;
}

function takeDates(
  cursor: Cursor,
  calendar: Calendar,
  weekday?: number,
): CalendarDate[] | undefined {
  const single =
    cursor.attempt(() => takeNumericDate(cursor, calendar)) ??
    cursor.attempt(() => takeDottedDate(cursor, calendar, weekday)) ??
    cursor.attempt(() => takeMonthFirst(cursor, calendar));
  if (single) return [single];
  const dates = cursor.attempt(() => takeDayFirst(cursor, calendar));
  if (dates) return dates;
  const date = takeDayAlone(cursor, calendar, weekday);
  return date ? [date] : undefined;
}

function takeNumericDate(cursor: Cursor, calendar: Calendar): CalendarDate | undefined {
  const [iso] = cursor.match(/^(\d{4}-\d\d-\d\d)$/) ?? [];
  if (iso) return calendarDateSchema.safeParse(iso).data;
  const [first, second] = (cursor.match(/^(\d+)\/(\d+)/) ?? []).map(Number);
  if (!first || !second) return undefined;
  return nearestToTrip(
    [dateOf(calendar, second, first), dateOf(calendar, first, second)],
    calendar,
  );
}

/** "11.05" is a date if it is a day of the trip and nothing marks it as a time. */
function takeDottedDate(
  cursor: Cursor,
  { all }: Calendar,
  weekday?: number,
): CalendarDate | undefined {
  if (['at', 'until', 'by', 'departure', 'departs', 'leaves', 'dep'].includes(cursor.peek(-1)))
    return undefined;
  const expectedWeekday = weekday ?? WEEKDAYS.get(cursor.peek(-1));
  const [day, month] = cursor.match(/^(\d{1,2})\.(\d{1,2})$/)?.map(Number) ?? [];
  if (
    !day ||
    !month ||
    cursor.sees([
      'am',
      'pm',
      'h',
      'hours',
      'oclock',
      'in the morning',
      'train',
      'bus',
      'flight',
      'ferry',
    ])
  )
    return undefined;
  const date = all.find((each) => each.endsWith(`-${twoDigits(month)}-${twoDigits(day)}`));
  if (!date || (expectedWeekday && expectedWeekday !== weekdayOf(date))) return undefined;
  cursor.take([`. ${date.slice(0, 4)}`]);
  return date;
}

function takeMonthFirst(cursor: Cursor, calendar: Calendar): CalendarDate | undefined {
  const month = cursor.lookUp(MONTHS);
  const day = month && takeDayOfMonth(cursor);
  return month && day ? dateOf(calendar, month, day) : undefined;
}

function takeDayFirst(cursor: Cursor, calendar: Calendar): CalendarDate[] | undefined {
  const firstDay = takeDayOfMonth(cursor);
  if (!firstDay) return undefined;
  const lastDay = cursor.take(['-', 'through']) ? takeDayOfMonth(cursor) : firstDay;
  cursor.take(['of']);
  const month = cursor.lookUp(MONTHS);
  if (!month || !lastDay || lastDay < firstDay) return undefined;
  const [first, last] = [dateOf(calendar, month, firstDay), dateOf(calendar, month, lastDay)];
  return first && last ? listDates(first, last) : undefined;
}

/** "The 13th", "on the thirteenth" or the 13 of "Thursday 13". */
function takeDayAlone(
  cursor: Cursor,
  calendar: Calendar,
  weekday?: number,
): CalendarDate | undefined {
  const followsOn = cursor.peek(-1) === 'on';
  const hasArticle = Boolean(cursor.take(['the']));
  const isInFigures = /^\d/.test(cursor.peek());
  const ordinal = takeOrdinal(cursor);
  const day = ordinal ?? (weekday || (hasArticle && isInFigures) ? takeNumber(cursor) : undefined);
  if (!day || cursor.sees(COUNTED_NOUNS)) return undefined;

  const inTrip = calendar.all.find((date) => Number(date.slice(8)) === day);
  // "The 12" is a date only when no noun follows, as in "the 12 bus".
  if (!ordinal && !weekday)
    return !isWord(cursor.peek()) ||
      cursor.sees(['please', 'at', 'in', 'and', 'is', 'we', 'not', 'instead'])
      ? inTrip
      : undefined;
  if (!ordinal)
    return inTrip &&
      weekdayOf(inTrip) === weekday &&
      !cursor.sees(['am', 'pm', 'oclock', '-', 'to'])
      ? inTrip
      : undefined;
  // "The second" is more often a choice than a date.
  if (!isInFigures) return hasArticle && (followsOn || weekday || day > 5) ? inTrip : undefined;
  if (inTrip || !hasArticle) return inTrip;
  return nearestToTrip(
    calendar.all.map((date) => `${date.slice(0, 8)}${twoDigits(day)}`),
    calendar,
  );
}

function takeDayOfMonth(cursor: Cursor): number | undefined {
  cursor.take(['the']);
  return takeOrdinal(cursor) ?? takeNumber(cursor);
}

function dateOf(calendar: Calendar, month: number, day: number): CalendarDate | undefined {
  const year = Number((calendar.all[0] ?? calendar.today).slice(0, 4));
  return nearestToTrip(
    [year, year + 1, year - 1].map((each) => `${each}-${twoDigits(month)}-${twoDigits(day)}`),
    calendar,
  );
}

function nearestToTrip(
  candidates: (string | undefined)[],
  { all, today }: Calendar,
): CalendarDate | undefined {
  const distance = (date: CalendarDate): number =>
    all.includes(date) ? 0 : Math.abs(daysBetween(all[0] ?? today, date));
  return [...new Set(candidates)]
    .flatMap((date) => calendarDateSchema.safeParse(date).data ?? [])
    .sort((a, b) => distance(a) - distance(b))[0];
}

function twoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
