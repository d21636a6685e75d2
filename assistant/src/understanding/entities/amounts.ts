import { MINUTES_A_DAY } from '@daymark/core/time/clock';

import { phrases } from '../text/phrases';
import { isWord } from '../text/tokens';
import type { Cursor } from './cursor';
import type { Entity } from './entity';
import { takeIndex, takeNumber } from './numbers';

const SET_LENGTHS = new Map(
  Object.entries({
    hour: 60,
    'an hour': 60,
    'half an hour': 30,
    'half hour': 30,
    'a half hour': 30,
    'quarter of an hour': 15,
    'three quarters of an hour': 45,
    'an hour and a half': 90,
    'hour and a half': 90,
    'an hour and a quarter': 75,
    'couple of hours': 120,
    'couple hours': 120,
    'few hours': 180,
    'half a day': 240,
  }),
);
/** "2h30" is a length, and "14h30" a time. */
const MOST_HOURS_IN_FIGURES = 5;

const SIGHT_NOUNS = phrases(
  'sightseeing point, sightseeing spot, sightseeing place, sightseeing stop, sightseeing, tourist spot, point, sight, site, stop, visit, thing, activity, attraction, item, place, spot, monument',
);
const SIGHT_PLURALS = phrases(
  'sights, sites, stops, visits, things, activities, attractions, items, places',
);
const CHOICE_NOUNS = phrases(
  'one, option, suggestion, choice, result, restaurant, idea, card, pick, recommendation, listing',
);
const WORDS_AFTER_CHOICE = phrases(
  'for, please, on, to, sounds, looks, seems, will, would, is, it, works, then, as, in, at, of those, of them, of these, you',
);
/** These stay words, so that the classifier can learn them. */
const EMERGENCY_NUMBERS = phrases('911, 999, 112');
const CURRENCY_SIGNS = phrases('€, $, £, ¥');

export const CURRENCIES =
  phrases(`euro, euros, eur, dollar, dollars, usd, bucks, pound, pounds, gbp, quid, sterling, yen, jpy,
  peso, pesos, rupee, rupees, inr, franc, francs, yuan, rmb, baht, lira, rand, ruble, rubles, roubles, krona, krone, kroner,
  dirham, dirhams, dinar, dinars, rupiah, ringgit, zloty, forint, koruna, shekel, shekels, cad, aud, chf`);

/** "45 minutes", "an hour and a half", "2h30". */
export function findLength(cursor: Cursor): Entity | undefined {
  // In "this hour" and "what hour", the word means a time of day.
  if (
    cursor.peek() === 'hour' &&
    ['this', 'that', 'what', 'which', 'the', 'ungodly', 'rush', 'happy', 'quiet'].includes(
      cursor.peek(-1),
    )
  )
    return undefined;
  const amount =
    cursor.lookUp(SET_LENGTHS, 5) ?? cursor.attempt(takeFigureLength) ?? takeCountedLength(cursor);
  if (amount === undefined) return undefined;
  // "48 hours" is two days.
  return amount > 0 && amount % MINUTES_A_DAY === 0
    ? { type: 'days', amount: amount / MINUTES_A_DAY }
    : { type: 'minutes', amount: Math.round(amount) };
}

/** A number, with what it counts if that matters. */
export function findAmount(cursor: Cursor): Entity | undefined {
  if (
    cursor.sees(['a day']) &&
    (cursor.peek(-1) === 'by' || isDirection(cursor.peek(-1)) || isDirection(cursor.peek(2)))
  ) {
    cursor.take(['a day']);
    return { type: 'days', amount: 1 };
  }
  if (cursor.sees(EMERGENCY_NUMBERS)) return undefined;
  const isPronoun = cursor.peek() === 'one';
  const hasSign = cursor.take(CURRENCY_SIGNS);
  const amount = takeNumber(cursor);
  if (amount === undefined) return undefined;
  if (
    hasSign ||
    cursor.take([...CURRENCIES, ...CURRENCY_SIGNS]) ||
    cursor.sees(['a night', 'per night'])
  )
    return { type: 'money', amount };
  if (cursor.take(['star', 'stars'])) return { type: 'stars', amount };
  if (!cursor.sees(['day trip']) && cursor.take(['day', 'days', 'night', 'nights']))
    return { type: 'days', amount };
  if (cursor.take(amount === 1 ? SIGHT_NOUNS : SIGHT_PLURALS)) return { type: 'sights', amount };
  return isPronoun ? undefined : { type: 'number', amount };
}

/** "The second sight", "stop number 2", "the last one", "option 3". */
export function findPosition(cursor: Cursor): Entity | undefined {
  const isDefinite = ['the', 'our', 's', 'that', 'my'].includes(cursor.peek(-1));
  if (cursor.sees(['first thing', 'last thing']) && !isDefinite) return undefined;
  if (cursor.take(['top one', 'top option', 'top result', 'top suggestion', 'top pick']))
    return { type: 'choice', index: 0 };
  if (cursor.take(['middle one'])) return { type: 'choice', index: 1 };
  if (cursor.take(['bottom one'])) return { type: 'choice', index: -1 };
  const index = takeIndex(cursor);
  if (index === undefined) return findNumberedPosition(cursor);
  if (cursor.take(SIGHT_NOUNS)) return { type: 'nth', index };
  const standsAlone =
    (isDefinite || cursor.tokens.length === 1) &&
    (!isWord(cursor.peek()) || cursor.sees(WORDS_AFTER_CHOICE));
  return cursor.take(CHOICE_NOUNS) || standsAlone ? { type: 'choice', index } : undefined;
}

function findNumberedPosition(cursor: Cursor): Entity | undefined {
  const noun = cursor.take(['sight', 'stop', 'item', 'activity', 'attraction', 'option']);
  const hasSign = cursor.take(noun ? ['number', 'no', 'nr'] : ['number']);
  const position = noun || hasSign ? takeNumber(cursor) : undefined;
  if (!position || !Number.isInteger(position) || position > 9) return undefined;
  return { type: noun && noun !== 'option' ? 'nth' : 'choice', index: position - 1 };
}

function takeFigureLength(cursor: Cursor): number | undefined {
  if (cursor.peek(-1) === 'at') return undefined;
  const [hours, minutes] = (cursor.match(/^(\d)h(\d\d)$/) ?? []).map(Number);
  return hours && hours <= MOST_HOURS_IN_FIGURES ? hours * 60 + (minutes ?? 0) : undefined;
}

function takeCountedLength(cursor: Cursor): number | undefined {
  const count = takeNumber(cursor);
  if (count === undefined) return undefined;
  const halfBefore = cursor.take(['and a half']);
  cursor.take(['more', 'extra', 'full', 'whole', 'fewer']);
  if (cursor.take(['minutes', 'minute'])) return count;
  if (!cursor.take(['hours', 'hour', ...(count <= MOST_HOURS_IN_FIGURES ? ['h'] : [])]))
    return undefined;
  const minutes =
    halfBefore || cursor.take(['and a half']) ? 30 : cursor.attempt(takeCountedLength);
  return count * 60 + (minutes ?? 0);
}

function isDirection(word: string): boolean {
  return ['earlier', 'later', 'sooner', 'back', 'forward', 'up', 'early'].includes(word);
}
