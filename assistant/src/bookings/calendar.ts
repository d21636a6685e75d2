import {
  addDays,
  type CalendarDate,
  calendarDateSchema,
  daysBetween,
  weekdayOf,
} from '@daymark/core/time/dates';

import { around } from './nearness';
import type { Scan } from './tokens/scan';
import { type DateToken, isDate, type WrittenDate } from './tokens/token';

/** A year is borrowed from a date nearby that has one, if that puts the two this close. */
const SAME_TRIP_DAYS = 60;
const CLOSE_BY_WORDS = 60;
const DAYS_A_YEAR = 365;
const PROOF = 100;
const POINTS = { notPast: 3, isToday: 3, habit: 1 };

export type Dated = { date: CalendarDate; otherDate?: CalendarDate };

export type Calendar = (token: DateToken) => Dated | undefined;

/** Settles, for a whole text, whether the day or the month comes first, and supplies missing years. */
export function createCalendar(scanned: Scan, today: CalendarDate, isInAmerica: boolean): Calendar {
  const dates = scanned.tokens.filter(isDate);
  const withYears = dates.filter(
    ({ date, role }) => date.year && role !== 'aside' && role !== 'unlikely',
  );
  const lead = monthFirstLead(scanned, dates, today, isInAmerica);
  const inOrder = (date: WrittenDate): WrittenDate =>
    date.isOrderOpen && lead > 0 ? exchanged(date) : date;

  const resolve = (written: WrittenDate, at: number): CalendarDate | undefined => {
    for (const neighbour of written.year ? [] : around(withYears, at, 1)) {
      const anchor = toDate(inOrder(neighbour.date), today);
      // Small print and passengers' details have old dates of their own.
      const mostDaysPast =
        Math.abs(neighbour.at - at) <= CLOSE_BY_WORDS && !neighbour.isInProse ? DAYS_A_YEAR : 0;
      if (
        !anchor ||
        daysBetween(anchor, today) > mostDaysPast ||
        daysBetween(today, anchor) > 2 * DAYS_A_YEAR
      )
        continue;
      const date = toDate(written, anchor);
      if (date && Math.abs(daysBetween(anchor, date)) <= SAME_TRIP_DAYS) return date;
    }
    return toDate(written, today);
  };

  return (token) => {
    const written = inOrder(token.date);
    const date = resolve(written, token.at);
    const other = written.isOrderOpen ? resolve(exchanged(written), token.at) : undefined;
    if (!date) return other ? { date: other } : undefined;
    return { date, otherDate: other !== date && Math.abs(lead) < PROOF / 2 ? other : undefined };
  };
}

/** With no year, its next occurrence from a day, unless its weekday says otherwise. */
export function toDate(
  { day, month, year, weekday }: WrittenDate,
  from: CalendarDate,
): CalendarDate | undefined {
  const thisYear = Number(from.slice(0, 4));
  const dates = (year ? [year] : [thisYear, thisYear + 1, thisYear - 1])
    .map((each) => [each, month, day].map((part) => String(part).padStart(2, '0')).join('-'))
    .filter((date) => calendarDateSchema.safeParse(date).success);
  // It may still be yesterday where the journey starts.
  return (
    dates.find((date) => weekdayOf(date) === weekday) ??
    dates.find((date) => date >= addDays(from, -1)) ??
    dates[0]
  );
}

/** Above zero when the month comes first. Proof outweighs any number of hints. */
function monthFirstLead(
  { text, tokens, isEnglish }: Scan,
  dates: DateToken[],
  today: CalendarDate,
  isInAmerica: boolean,
): number {
  const open = dates.filter(({ date }) => date.isOrderOpen);
  const support = (order: (date: WrittenDate) => WrittenDate): number => {
    const read = open.map(({ date, role }) => ({
      date: toDate(order(date), today),
      weekday: date.weekday,
      role,
    }));
    const isPossible = read.every(
      ({ date, weekday }) => date && (!weekday || weekdayOf(date) === weekday),
    );
    const isTimely = read.every(({ date = '', role }) => role === 'aside' || date >= today);
    const hasToday = read.some(({ date }) => date === today);
    return (
      Number(isPossible) * PROOF +
      Number(isTimely) * POINTS.notPast +
      Number(hasToday) * POINTS.isToday
    );
  };
  const lead = support(exchanged) - support((date) => date);
  if (!isEnglish && lead < PROOF / 2) return -PROOF;

  const isPricedElsewhere = /[€£₹]|\b(?:eur|gbp|aud|nzd|inr|rs)\b/i.test(text);
  const hasAmericanHabits =
    /\$|\busd\b/i.test(text) && tokens.some(({ time }) => time?.style === 'meridiem');
  return (
    lead + ((isInAmerica || hasAmericanHabits) && !isPricedElsewhere ? POINTS.habit : -POINTS.habit)
  );
}

function exchanged(date: WrittenDate): WrittenDate {
  return { ...date, day: date.month, month: date.day };
}
