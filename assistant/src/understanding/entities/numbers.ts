import { phrases } from '../text/phrases';
import type { Cursor } from './cursor';

const counted = (list: string, step = 1, first = 1): [string, number][] =>
  phrases(list).map((word, position) => [word, first + position * step]);

const UNITS = new Map(
  counted(`one, two, three, four, five, six, seven, eight, nine, ten, eleven, twelve, thirteen,
    fourteen, fifteen, sixteen, seventeen, eighteen, nineteen`),
);
const TENS = new Map(
  counted('twenty, thirty, forty, fifty, sixty, seventy, eighty, ninety', 10, 20),
);
const ORDINALS = new Map([
  ...counted(`first, second, third, fourth, fifth, sixth, seventh, eighth, ninth, tenth, eleventh,
    twelfth, thirteenth, fourteenth, fifteenth, sixteenth, seventeenth, eighteenth, nineteenth,
    twentieth`),
  ['thirtieth', 30],
]);

export const NUMBER_WORDS = [...UNITS.keys(), ...TENS.keys(), ...ORDINALS.keys()];

/** "45", "1.5", "forty five" or "two hundred and fifty". */
export function takeNumber(cursor: Cursor): number | undefined {
  const [digits] = cursor.match(/^(\d{1,9}(?:\.\d+)?)$/) ?? [];
  if (digits) return Number(digits);
  const small = takeWordsToNinetyNine(cursor);
  if (!cursor.take(['hundred', 'a hundred'])) return small;
  const rest = cursor.attempt(() => {
    cursor.take(['and']);
    return takeWordsToNinetyNine(cursor);
  });
  return (small ?? 1) * 100 + (rest ?? 0);
}

/** "11th", "eleventh" or "twenty first". */
export function takeOrdinal(cursor: Cursor): number | undefined {
  const [digits] = cursor.match(/^(\d{1,3})(?:st|nd|rd|th)$/) ?? [];
  if (digits) return Number(digits);
  return cursor.attempt(() => {
    const tens = cursor.lookUp(TENS) ?? 0;
    const ordinal = cursor.lookUp(ORDINALS);
    return ordinal && tens + ordinal;
  });
}

const LAST_BUT_ONE = phrases(
  'second to last, second last, 2nd to last, 2nd last, next to last, penultimate',
);

/** A place in a list, as `Array.at` counts: 0 for the first and -1 for the last. */
export function takeIndex(cursor: Cursor): number | undefined {
  if (cursor.take(LAST_BUT_ONE)) return -2;
  if (cursor.take(['last', 'final'])) return -1;
  const isOfSight = ['sight', 'stop', 'attraction', 'activity', 'visit', 'item'].includes(
    cursor.peek(1),
  );
  if (isOfSight && cursor.take(['opening', 'earliest', 'initial'])) return 0;
  if (isOfSight && cursor.take(['closing'])) return -1;
  const ordinal = takeOrdinal(cursor);
  return ordinal ? ordinal - 1 : undefined;
}

function takeWordsToNinetyNine(cursor: Cursor): number | undefined {
  const tens = cursor.lookUp(TENS);
  const units = cursor.lookUp(UNITS);
  return tens === undefined ? units : tens + (units ?? 0);
}
