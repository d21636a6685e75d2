import type { Atlas } from '@daymark/atlas/atlas';
import type { TransportType } from '@daymark/core/bookings/transport';

import { tidyName } from '../text/tidyName';
import { textOf } from './findPhrases';
import { isAirportCode } from './findServices';
import { isFree, means, type Token } from './token';

const LONGEST_NAME_WORDS = 3;
const EVERYDAY_WORDS = /^(?:re|ave|ice|tap|ana|ado|ter|ir|nj|lot)$/;
/** The last words of companies' names. */
const ENDINGS = new Map<string, TransportType>([
  ['airlines', 'flight'],
  ['airways', 'flight'],
  ['railway', 'train'],
  ['railways', 'train'],
  ['trains', 'train'],
  ['bahn', 'train'],
  ['coaches', 'bus'],
  ['buses', 'bus'],
  ['ferries', 'ferry'],
  ['cruises', 'cruise'],
]);

/** Marks the carriers that are in no list, and unmarks words that only look like listed ones. */
export function findCarriers(atlas: Atlas, tokens: Token[], isCased: boolean): void {
  tokens.forEach((token, index) => {
    // "Re:", "5th Ave" and "Ana" are not trains or airlines.
    const isNumbered = /^\d/.test(tokens[index + 1]?.key ?? '') && tokens[index + 1]?.lead === ' ';
    const isWord = isCased
      ? /\p{Ll}/u.test(token.text)
      : EVERYDAY_WORDS.test(token.key) &&
        !isNumbered &&
        !/^(?:the|with|on)$/.test(tokens[index - 1]?.key ?? '') &&
        !means(tokens[index + 1], 'flight', 'train');
    if (
      token.key.length <= 3 &&
      (isWord || (token.lead === ', ' && token.key.length === 2 && !isNumbered))
    )
      Object.assign(token, { brand: undefined, carrier: undefined });
  });
  unmarkPlaceNames(atlas, tokens);
  findByEnding(tokens);
  findByLabel(tokens);
}

/** Operators' names also occur in those of places: "Northern Ireland", "Newcastle (NCL)". */
function unmarkPlaceNames(atlas: Atlas, tokens: Token[]): void {
  tokens.forEach((token, index) => {
    if (!token.carrier && !token.brand) return;
    const [previous, next] = [tokens[index - 1], tokens[index + 1]];
    const isAdjective =
      /^(?:northern|southern)$/.test(token.key) &&
      next?.lead === ' ' &&
      !means(next, 'service', 'train');
    const isAirport = isAirportCode(atlas, token) && !previous?.carrier && next?.lead !== ' ';
    if (isAdjective || isAirport) Object.assign(token, { brand: undefined, carrier: undefined });
  });
}

function findByLabel(tokens: Token[]): void {
  tokens.forEach((token, index) => {
    const label = tokens[index - 1];
    if (
      !means(label, 'operator') ||
      label?.key === 'company' ||
      label?.line !== token.line ||
      !isWord(token)
    )
      return;
    const next = tokens.slice(index, index + LONGEST_NAME_WORDS + 1);
    const words = next.filter(
      (word) => word.sentence === token.sentence && word.cell === token.cell,
    );
    if (
      words.length > LONGEST_NAME_WORDS ||
      words.some(({ key, carrier }) => carrier ?? /\d/.test(key))
    )
      return;
    for (const word of words.slice(1)) word.isSpent = true;
    token.carrier = { name: tidyName(textOf(words)) };
  });
}

/** Such as "Aran Island Ferries", where the name opens a line or a value. */
function findByEnding(tokens: Token[]): void {
  tokens.forEach((token, index) => {
    const type = ENDINGS.get(token.key);
    if (!type) return;
    let start = index;
    while (
      index - start < LONGEST_NAME_WORDS &&
      tokens[start]?.lead === ' ' &&
      isWord(tokens[start - 1])
    )
      start -= 1;
    const opensValue =
      tokens[start]?.lead !== ' ' ||
      /^(?:with|by|choosing)$/.test(tokens[start - 1]?.key ?? '') ||
      means(tokens[start - 1], 'operator');
    if (start === index || !opensValue) return;
    for (const word of tokens.slice(start, index)) word.isSpent = true;
    token.carrier = { name: tidyName(textOf(tokens.slice(start, index + 1))), type };
  });
}

function isWord(token: Token | undefined): boolean {
  return token !== undefined && isFree(token) && !/\d/.test(token.key);
}
