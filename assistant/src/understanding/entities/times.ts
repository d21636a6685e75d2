import { phrases } from '../text/phrases';
import { isWord } from '../text/tokens';
import type { Cursor } from './cursor';
import { WEEKDAYS } from './dates';
import type { Entity } from './entity';
import { takeNumber } from './numbers';

type Reading = { hour: number; minute: number; isSurelyTime: boolean; isExact?: boolean };

const NOON = 12;
const NAMED = new Map(Object.entries({ noon: 720, midday: 720, '12 noon': 720, midnight: 0 }));
export const FRACTIONS = new Map(
  Object.entries({
    'half past': 30,
    half: 30,
    'quarter past': 15,
    'quarter after': 15,
    'quarter to': -15,
    'a quarter past': 15,
    'a quarter to': -15,
    'five past': 5,
    'ten past': 10,
    'twenty past': 20,
    'twenty five past': 25,
    '5 past': 5,
    '10 past': 10,
    '20 past': 20,
    'five to': -5,
    'ten to': -10,
    'twenty to': -20,
    '20 to': -20,
    'twenty five to': -25,
  }),
);

/** A bare number is a time when one of these leads to it and no noun follows. */
const LEADS =
  phrases(`at, to, by, until, before, pre, after, post, from, around, about, than, past, between, say, for, it, that, be,
  is, actually, maybe, not, like, lunch, dinner, dinners, start, ->, -`);
const TRAILS =
  phrases(`on, in, at, and, or, but, so, please, instead, then, sharp, this, that, the, every, each, any,
  tomorrow, today, for, to, until, if, not, though, thanks, latest, earliest, rather, because, we, i, is, would, works, day, with, all, now, as`);
const TAKES_A_PARTY = phrases(
  'table, room, rooms, reservation, hotel, booking, tickets, taxi, cab, ride, uber',
);

/** "8:30", "20h45", "7pm", "quarter to two", "nine fifteen", "at 4". */
export function findTime(cursor: Cursor): Entity | undefined {
  // "Friday PM" and "D2 AM" name a part of the day.
  const followsDay = WEEKDAYS.has(cursor.peek(-1)) || ['d', 'day'].includes(cursor.peek(-2));
  const halfOfDay =
    followsDay && cursor.peek(-1) !== 'i' && cursor.peek(1) !== 'i' && cursor.take(['am', 'pm']);
  if (halfOfDay) return { type: 'part', partOfDay: halfOfDay === 'am' ? 'morning' : 'afternoon' };

  const named = cursor.lookUp(NAMED, 2);
  if (named !== undefined) return { type: 'time', minutes: named, isExact: true };

  // The pronoun of "the Thursday one".
  if (cursor.peek() === 'one' && cursor.peek(-2) === 'the' && WEEKDAYS.has(cursor.peek(-1)))
    return undefined;
  const isLedTo = isLedToTime(cursor);
  const reading = cursor.attempt(takeFigures) ?? cursor.attempt(takeFraction) ?? takeSpoken(cursor);
  if (!reading) return undefined;
  const suffix = cursor.take(['oclock', 'o clock', 'ish', ...(reading.hour > 5 ? ['h'] : [])]);
  const half = cursor.take(['am', 'pm']);
  cursor.take(['ish']);

  const standsAlone =
    !isWord(cursor.peek()) || TRAILS.includes(cursor.peek()) || WEEKDAYS.has(cursor.peek());
  const isBareTime =
    reading.hour <= 24 && ((isLedTo && standsAlone) || cursor.foresees(opensRangeOrPart));
  return reading.isSurelyTime || suffix || half || isBareTime ? toEntity(reading, half) : undefined;
}

function isLedToTime(cursor: Cursor): boolean {
  const [lead, earlier] = [cursor.peek(-1), cursor.peek(-2)];
  if (lead === 'for' && (TAKES_A_PARTY.includes(earlier) || cursor.sees(['one', 'two'])))
    return false;
  if (cursor.peek() === 'one' && !['at', 'to', 'until', 'by'].includes(lead)) return false;
  return (
    LEADS.includes(lead) ||
    (WEEKDAYS.has(lead) && /^\d{3}[05]$/.test(cursor.peek())) ||
    (lead === 'and' && (cursor.peek(-3) === 'between' || cursor.peek(1) === 'on'))
  );
}

/** What makes a time of the 4 in "4-5pm" and "4 in the afternoon". */
function opensRangeOrPart(cursor: Cursor): boolean {
  if (cursor.take(['-', 'to', 'until'])) return findTime(cursor) !== undefined;
  return Boolean(
    cursor.sees([
      'in the morning',
      'in the afternoon',
      'in the evening',
      'at night',
      'of the morning',
      'of the afternoon',
      'of the evening',
      'of the night',
      'or later',
      'or earlier',
      'at the earliest',
      'at the latest',
      'earliest',
      'latest',
      'onwards',
      'sharp',
      'on the dot',
    ]),
  );
}

function takeFigures(cursor: Cursor): Reading | undefined {
  const isSeparated = /\D/.test(cursor.peek());
  const followsAt = cursor.peek(-1) === 'at';
  const [hour, minute] = cursor.match(/^(\d{1,2})[:.h]?(\d\d)$/) ?? [];
  if (!hour || !minute) return undefined;
  const isPadded = hour.startsWith('0');
  const isCount = !isSeparated && hour.length === 1 && !followsAt && !cursor.sees(['am', 'pm']);
  if (isCount) return undefined;
  return {
    hour: Number(hour),
    minute: Number(minute),
    isSurelyTime: isSeparated || isPadded,
    isExact: isPadded,
  };
}

function takeFraction(cursor: Cursor): Reading | undefined {
  const opensRange = cursor.peek(-1) === 'from' && cursor.peek(1) === 'to';
  const minutes = opensRange ? undefined : cursor.lookUp(FRACTIONS, 3);
  const hour = minutes && (cursor.take(['noon']) ? NOON : takeNumber(cursor));
  return minutes && hour ? { hour, minute: minutes, isSurelyTime: true } : undefined;
}

function takeSpoken(cursor: Cursor): Reading | undefined {
  const hour = takeNumber(cursor);
  if (hour === undefined || !Number.isInteger(hour)) return undefined;
  const minute = cursor.attempt(() => {
    const least = cursor.take(['oh', 'o']) ? 1 : 10;
    const value = takeNumber(cursor) ?? 0;
    return Number.isInteger(value) &&
      value >= least &&
      value < 60 &&
      !cursor.sees(['minutes', 'minute'])
      ? value
      : undefined;
  });
  return { hour, minute: minute ?? 0, isSurelyTime: minute !== undefined && hour < 24 };
}

function toEntity({ hour, minute, isExact = false }: Reading, half?: string): Entity {
  const isPossible =
    Number.isInteger(hour) && minute < 60 && hour < 24 && !(half === 'am' && hour > NOON);
  if (!isPossible) return { type: 'time', minutes: null, isExact: true };
  const hourOfDay = half ? (hour % NOON) + (half === 'pm' ? NOON : 0) : hour;
  return {
    type: 'time',
    minutes: hourOfDay * 60 + minute,
    isExact: isExact || half !== undefined || hour > NOON,
  };
}
