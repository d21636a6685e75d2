import { typoCost } from '@daymark/atlas/search/typoCost';
import { toClockTime } from '@daymark/core/time/clock';
import { addDays, type CalendarDate, listDates, weekdayOf } from '@daymark/core/time/dates';
import { DAYS_PER_WEEK } from '@daymark/core/time/units';

import type { Calendar } from '../../understanding/entities/calendar';
import { Cursor } from '../../understanding/entities/cursor';
import { findDate, WEEKDAYS } from '../../understanding/entities/dates';
import {
  findCountedDay,
  findNumberedDay,
  findRelativeDay,
} from '../../understanding/entities/days';
import { findTime } from '../../understanding/entities/times';
import { tokenise } from '../../understanding/text/tokens';
import { entriesOf } from '../words/language';
import { isKnownWord } from '../words/lexicon';

const SMALL_SLIP = 0.7;
/** The words on which the reading of a message turns. */
const KEY_WORDS =
  entriesOf(`flight, flying, train, ferry, cruise, from, booked, tickets, leaves, leaving, departs,
  departing, arrives, arriving, landing, eurostar, shinkansen, morning, afternoon, evening, tomorrow, monday,
  tuesday, wednesday, thursday, friday, saturday, sunday, reference, confirmation`);

const VERB_BEFORE_HOUR =
  /\b((?:leav(?:es?|ing)|depart(?:s|ing)|arriv(?:es?|ing)|land(?:s|ing)|gets (?:in|there)))(?: at)? (\d\d?)(?=$|,| (?:and|on|gets|arr|lands))/gim;

export type Rewritten = {
  text: string;
  /** For a date in the text that stands for a bare weekday, every date that it may mean. */
  weekdays: Map<CalendarDate, CalendarDate[]>;
};

/** Puts a chat message as a ticket would: "day 3" as a date, "quarter past nine" as 9:15, "fligth" mended. */
export function rewriteMessage(typed: string, calendar: Calendar): Rewritten {
  const message = typed
    .replace(/\b[a-z]{4,12}\b/gi, mended)
    .replace(VERB_BEFORE_HOUR, '$1 at $2:00');
  const tokens = tokenise(message);
  const weekdays: Rewritten['weekdays'] = new Map();
  let [text, done] = ['', 0];

  tokens.forEach(({ start }, index) => {
    if (start < done) return;
    const cursor = new Cursor(tokens, index);
    const figures =
      cursor.attempt(() => readDay(cursor, calendar, weekdays)) ?? cursor.attempt(readTime);
    const end = tokens[cursor.at - 1]?.end ?? start;
    const isPartOfCode = /\w/.test(message.charAt(start - 1) + message.charAt(end));
    if (!figures || isPartOfCode) return;
    text += message.slice(done, start) + figures;
    done = end;
  });
  return { text: text + message.slice(done), weekdays };
}

function mended(typed: string): string {
  const word = typed.toLowerCase();
  if (isKnownWord(word)) return typed;
  const limit = word.length > 'flight'.length ? 1 : SMALL_SLIP;
  return (
    KEY_WORDS.find((key) => key[0] === word[0] && typoCost(word, key, limit) <= limit) ?? typed
  );
}

function readDay(
  cursor: Cursor,
  calendar: Calendar,
  weekdays: Rewritten['weekdays'],
): string | undefined {
  if (cursor.take(['tonight'])) return `${calendar.today} night`;
  // To the plan it is the last full day, but for travel it is the day of leaving.
  if (
    cursor.take([
      'the last day',
      'our last day',
      'my last day',
      'last day',
      'the final day',
      'our final day',
    ])
  )
    return calendar.all.at(-1);

  const [start, weekday] = [cursor.at, WEEKDAYS.get(cursor.peek())];
  for (const find of [findNumberedDay, findCountedDay, findRelativeDay, findDate]) {
    const entity = cursor.attempt(() => find(cursor, calendar));
    if (entity?.type !== 'day') continue;
    const isBareWeekday = weekday !== undefined && cursor.at === start + 1;
    const dates = isBareWeekday ? datesOn(weekday, calendar) : entity.dates;
    const [date] = dates;
    if (date && isBareWeekday) weekdays.set(date, dates);
    if (date) cursor.take([date.slice(0, 4), `, ${date.slice(0, 4)}`]);
    return date;
  }
  return undefined;
}

/** Those of the trip that are still to come, or else the nearest on each side of it. */
function datesOn(weekday: number, { all, today }: Calendar): CalendarDate[] {
  const [first = today, last = today] = [all[0], all.at(-1)];
  const dates = listDates(addDays(first, 1 - DAYS_PER_WEEK), addDays(last, DAYS_PER_WEEK)).filter(
    (date) => weekdayOf(date) === weekday && (date >= today || today > last),
  );
  const within = dates.filter((date) => all.includes(date));
  return within.length > 0 ? within : dates;
}

function readTime(cursor: Cursor): string | undefined {
  // Four figures may be a train's number, and "for 2" is a party.
  if (
    (/^\d{4}$/.test(cursor.peek()) && cursor.peek(-1) !== 'the') ||
    (cursor.peek(-1) === 'for' && /^[1-6]$/.test(cursor.peek()) && !/^[ap]m$/.test(cursor.peek(1)))
  )
    return undefined;
  const entity = findTime(cursor);
  if (entity?.type !== 'time' || entity.minutes === null) return undefined;
  const time = toClockTime(entity.minutes);
  return entity.isExact
    ? `${time}${time < '12:00' ? 'am' : 'pm'}`
    : time.replace(/^00/, '12').replace(/^0/, '');
}
