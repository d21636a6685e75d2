import { addDays, type CalendarDate, weekdayOf } from '@daymark/core/time/dates';

import { phrases, phraseTable } from '../text/phrases';
import type { Calendar } from './calendar';
import type { Cursor } from './cursor';
import { WEEKDAYS } from './dates';
import type { Entity } from './entity';
import { takeIndex, takeNumber } from './numbers';

const SATURDAY = 6;
const DAYS_A_WEEK = 7;
const HIGHEST_DAY_NUMBER = 99;

/** In "the first evening" and "every morning", these are left to be read as mentions of their own. */
const PARTS = phrases('morning, afternoon, evening, night');
const PARTS_AND_MEALS = [...PARTS, 'lunch', 'dinner', 'supper'];

const FROM_TODAY = new Map(
  Object.entries({
    today: 0,
    todays: 0,
    tomorrow: 1,
    tomorrows: 1,
    'day after tomorrow': 2,
    yesterday: -1,
  }),
);
const ARRIVAL = phrases(
  'arrival day, day we arrive, day we land, day i arrive, day of arrival, day we get there, day we get in, opening day',
);
const DEPARTURE =
  phrases(`departure day, day we leave, day i leave, day of departure, day we fly home,
  day we go home, day we fly out, day we check out, check out day, leaving day`);
/** Maps a phrase to an index into the numbered days. */
const DAY_INDEXES = phraseTable({
  '0': 'start of the trip, start of the week, beginning of the trip, beginning of the week',
  '1': 'day after we arrive, day after we land, day after arrival',
  '-1': 'end of the trip, end of the week, end of our stay, day before we leave, day before i leave, day before we fly home, day before we go home, day before departure',
});
const MIDDLE = phrases('midweek, mid week, middle of the week, middle of the trip, middle day');
const EVERY_DAY =
  phrases(`every day, each day, every single day, all days, all the days, all our days, daily,
  whole trip, entire trip, whole week, entire week, all week, all trip, whole stay, whole holiday, across the board`);
const DEMONSTRATIVES = phrases('this, that same, that, same, next, following, previous');
const NEXT_DAY = phrases('day after that, day after, day that follows, day which follows');
const ANY_DAY = phrases('any day, whichever day, whatever day');

/** "Day 3", "days 2 and 4", "days 2-4". */
export function findNumberedDay(cursor: Cursor, { all, today }: Calendar): Entity | undefined {
  const isRate = ['a', 'per', 'lazy', 'each', 'every', 'that'].includes(cursor.peek(-1));
  const hasArticle = cursor.peek(-1) === 'the';
  const noun = cursor.take(['day number', 'days', 'day', 'd']);
  const first = noun && !isRate ? takeDayNumber(cursor, noun === 'd') : undefined;
  if (first === undefined) return undefined;
  // Speakers of many languages say "the day 13" for the 13th.
  const dayOfMonth = all.find((date) => Number(date.slice(-2)) === first);
  if (hasArticle && first > all.length && dayOfMonth) return day([dayOfMonth]);
  const numbers = [first];
  const joiners = noun === 'days' ? [',', 'and', '-', 'to', 'through'] : ['and'];
  for (;;) {
    const isRange = !cursor.sees([',', 'and']);
    const next = cursor.attempt(() => (cursor.take(joiners) ? takeDayNumber(cursor) : undefined));
    if (next === undefined) break;
    for (let day = isRange ? Math.max(...numbers) + 1 : next; day <= next; day++) numbers.push(day);
  }
  return { type: 'day', dates: numbers.map((day) => addDays(all[0] ?? today, day - 1)) };
}

/** "Our last full day", "the first two days", "the second Tuesday", "the day we arrive". */
export function findCountedDay(cursor: Cursor, { numbered, all }: Calendar): Entity | undefined {
  const hasArticle = Boolean(cursor.take(['the', 'our', 'my']));
  const fixedIndex = cursor.lookUp(DAY_INDEXES, 5);
  if (fixedIndex !== undefined) return day([numbered.at(Number(fixedIndex))]);
  if (cursor.take(MIDDLE)) return day([numbered[Math.floor(numbered.length / 2)]]);
  if (cursor.take(ARRIVAL)) return day(all.slice(0, 1));
  if (cursor.take(DEPARTURE)) return day(all.slice(-1));
  if (!hasArticle && cursor.sees(['last night']) && cursor.peek(-1) !== 'on') return undefined;
  cursor.take(['very']);
  const index = takeIndex(cursor);
  if (index === undefined) return undefined;

  const count = cursor.take(['week']) ? DAYS_A_WEEK : cursor.attempt(takeCountOfDays);
  if (count)
    return day(
      index < 0 ? numbered.slice(-count) : numbered.slice(index * count, (index + 1) * count),
    );
  const onWeekday = all.filter((date) => weekdayOf(date) === WEEKDAYS.get(cursor.peek()));
  if (hasArticle && onWeekday.length > 1 && cursor.lookUp(WEEKDAYS))
    return day([onWeekday.at(index)]);

  cursor.take(['full', 'whole', 'proper', 'real']);
  if (index === -1 && cursor.sees(['morning'])) return day(all.slice(-1));
  // On a short trip, "the 12th evening" is a date.
  const isDay =
    cursor.take(['day']) ??
    (index < all.length && cursor.sees(hasArticle ? PARTS_AND_MEALS : PARTS));
  return isDay ? day([(index < 0 ? numbered : all).at(index)]) : undefined;
}

/** "Tomorrow", "this afternoon", "that day", "the next morning". */
export function findRelativeDay(cursor: Cursor, { today, all }: Calendar): Entity | undefined {
  const hasArticle = Boolean(cursor.take(['the']));
  const fromToday = cursor.lookUp(FROM_TODAY, 3);
  if (fromToday !== undefined) return day([addDays(today, fromToday)]);
  const startsMessage = ['', 'and'].includes(cursor.peek(-1));
  if ((hasArticle || startsMessage) && cursor.take(NEXT_DAY)) return relative(1);
  if ((hasArticle || startsMessage) && cursor.take(['day before that', 'day before']))
    return relative(-1);
  if (hasArticle && cursor.sees(['morning after'])) return relative(1);

  const pointer = cursor.take(DEMONSTRATIVES);
  if (pointer === 'this' && cursor.sees(PARTS))
    return all.includes(today) ? day([today]) : relative(0);
  if (!pointer || !(cursor.take(['day']) ?? cursor.sees(PARTS))) return undefined;
  if (
    pointer === 'same' &&
    [cursor.peek(), cursor.peek(1)].some((word) => ['as', 'we'].includes(word))
  )
    return undefined;
  if (pointer === 'previous') return relative(-1);
  return relative(pointer === 'next' || pointer === 'following' ? 1 : 0);
}

/** "Every day", "any day", "the weekend", "the rest of the trip". */
export function findManyDays(
  cursor: Cursor,
  { numbered, all, today }: Calendar,
): Entity | undefined {
  if (cursor.take(ANY_DAY)) return { type: 'day', dates: numbered, isOneOf: true };
  if (cursor.take(EVERY_DAY) ?? cursor.attempt(takeAllDays)) return day(numbered);
  if (cursor.take(['rest of the trip', 'rest of the week']))
    return day(numbered.filter((date) => date >= today));
  if (cursor.take(['the weekend', 'this weekend']))
    return day(all.filter((date) => weekdayOf(date) >= SATURDAY).slice(0, 2));
  return cursor.take(['every', 'each']) && cursor.sees(PARTS_AND_MEALS) ? day(numbered) : undefined;
}

/** "Monday through Friday", "Mon-Fri". */
export function findWeekdayRange(cursor: Cursor, { all }: Calendar): Entity | undefined {
  const first = cursor.lookUp(WEEKDAYS);
  const last = first && cursor.take(['through', '-']) && cursor.lookUp(WEEKDAYS);
  if (!first || !last) return undefined;
  const getOffset = (weekday: number): number => (weekday - first + DAYS_A_WEEK) % DAYS_A_WEEK;
  return day(all.filter((date) => getOffset(weekdayOf(date)) <= getOffset(last)));
}

function takeDayNumber(cursor: Cursor, isCertain = false): number | undefined {
  const value = takeNumber(cursor);
  const isDay =
    Number.isInteger(value) &&
    (isCertain || !cursor.sees(['am', 'pm', 'hours', 'minutes', 'more']));
  return isDay && value !== undefined && value <= HIGHEST_DAY_NUMBER ? value : undefined;
}

/** "All five days", "each of the 5 nights". */
function takeAllDays(cursor: Cursor): number | undefined {
  if (!cursor.take(['all', 'each', 'every one'])) return undefined;
  cursor.take(['of']);
  cursor.take(['the', 'our']);
  const count = takeNumber(cursor);
  return cursor.take(['days', 'nights', 'evenings', 'mornings']) ? count : undefined;
}

function takeCountOfDays(cursor: Cursor): number | undefined {
  const count = cursor.take(['couple of']) ? 2 : takeNumber(cursor);
  return cursor.take(['days', 'nights']) ? count : undefined;
}

function day(dates: (CalendarDate | undefined)[]): Entity {
  return { type: 'day', dates: dates.flatMap((date) => date ?? []) };
}

function relative(offset: number): Entity {
  return { type: 'day', dates: [], offset };
}
