import type { Hours, HoursRule } from '@daymark/core/places/hours';
import { endTimeSchema, MINUTES_A_DAY, type Span, toMinutes } from '@daymark/core/time/clock';

const MONTHS = ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'];
const WEEKDAYS = ['Mo', 'Tu', 'We', 'Th', 'Fr', 'Sa', 'Su'];

const DATE = `(?:${MONTHS.join('|')})(?: (?:0?[1-9]|[12]\\d|3[01])(?![\\d:]))?`;
const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
const RULE = new RegExp(
  `^(?:(?<dates>${DATE}(?:[-,]${DATE})*) )?(?:(?<weekdays>${WEEKDAY}(?:[-,]${WEEKDAY})*) )?(?<times>off|24/7|[\\d:,-]+)$`,
  'i',
);

/**
 * Reads the part of OpenStreetMap's `opening_hours` notation that guides use, into rules that a
 * phone can evaluate offline: `Tu-Su 10:00-18:00; Nov-Mar Tu-Su 10:00-17:00; Dec 25,Jan 1 off`.
 */
export function parseHours(text: string): Hours {
  const rules = text
    .replace(/\s+/g, ' ')
    .replace(/ ?[-–] ?/g, '-')
    .replace(/ ?, ?/g, ',')
    .split(';')
    .map((rule) => rule.trim())
    .filter(Boolean);
  if (rules.length === 0) throw new SyntaxError('no hours are given');
  return rules.map(parseRule);
}

function parseRule(text: string): HoursRule {
  const { dates, weekdays, times } = RULE.exec(text)?.groups ?? {};
  if (!times)
    throw new SyntaxError(`"${text}" is not like "Apr-Oct Tu-Su 09:00-18:00" or "Dec 25 off"`);
  return {
    ...(dates && { dates: dates.split(',').map(parseDateRange) }),
    ...(weekdays && { weekdays: weekdays.split(',').flatMap(parseWeekdayRange) }),
    spans: parseSpans(times.toLowerCase()),
  };
}

function parseDateRange(text: string): [string, string] {
  const [from, to] = splitRange(text);
  const toMonthDay = (date: string, defaultDay: string): string => {
    const [month = '', day = defaultDay] = date.split(' ');
    return [String(positionIn(MONTHS, month) + 1), day]
      .map((part) => part.padStart(2, '0'))
      .join('-');
  };
  return [toMonthDay(from, '1'), toMonthDay(to, '31')];
}

function parseWeekdayRange(text: string): number[] {
  const [from, to] = splitRange(text);
  const first = positionIn(WEEKDAYS, from);
  const length = ((positionIn(WEEKDAYS, to) - first + 7) % 7) + 1;
  return Array.from({ length }, (_, offset) => ((first + offset) % 7) + 1);
}

function parseSpans(text: string): Span[] {
  if (text === 'off') return [];
  if (text === '24/7') return [[0, MINUTES_A_DAY]];
  let lastClosing = -1;
  return text.split(',').map((range) => {
    const [from, to] = splitRange(range);
    const [opens, closes] = [parseTime(from), parseTime(to)];
    if (opens === closes) throw new SyntaxError(`"${range}" needs an opening and a closing time`);
    if (opens <= lastClosing)
      throw new SyntaxError(`the times of "${text}" overlap or are out of order`);
    lastClosing = closes < opens ? closes + MINUTES_A_DAY : closes;
    return [opens, lastClosing];
  });
}

function parseTime(text: string): number {
  const time = text.padStart(5, '0');
  if (!endTimeSchema.safeParse(time).success) throw new SyntaxError(`"${text}" is not a time`);
  return toMinutes(time);
}

function splitRange(text: string): [string, string] {
  const [from = '', to = from, extra] = text.split('-');
  if (extra !== undefined) throw new SyntaxError(`"${text}" has more than two ends`);
  return [from, to];
}

function positionIn(names: string[], name: string): number {
  return names.findIndex((known) => known.toLowerCase() === name.toLowerCase());
}
