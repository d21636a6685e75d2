import type { Meaning } from '../words/language';
import { isFree, means, type Token } from './token';

const LONGEST_NAME_WORDS = 9;
const LABEL_REACH_WORDS = 4;
const LONGEST_ABBREVIATION = 3;
const NEVER_FIRST = /^(?:of|am|im|bei|di|du|des|do|sur|della|an der)$/;
const FARE_LABEL = /^(?:fare|class|cabin|tariff?a?)$/;
const ARROW = /→|>/;

export type Side = 'from' | 'to';

/** A run of words that may name a place. */
export type Phrase = {
  words: Token[];
  text: string;
  at: number;
  line: number;
  /** Which end its label, heading or arrow makes it. */
  side?: Side;
  previous?: Token;
  next?: Token;
  isPriced: boolean;
};

/** Whatever no other stage has claimed, in runs. In text with capitals and small letters, a name has a capital. */
export function findPhrases(tokens: Token[], isCased: boolean): Phrase[] {
  const isNameWord = (token: Token): boolean =>
    isFree(token) && !/\d/.test(token.key) && !(isCased && /^\p{Ll}[^']*$/u.test(token.text));
  // "FOR" and "SAT" are words, but not in "Fortaleza (FOR)".
  const isBracketed = (token: Token, index: number): boolean =>
    /^[a-z]{3}$/.test(token.key) &&
    token.lead.endsWith('(') &&
    !tokens[index - 1]?.time &&
    !tokens[index - 1]?.date &&
    !means(token, 'locator') &&
    (tokens[index + 1]?.lead ?? ')').startsWith(')');

  const phrases: Phrase[] = [];
  let start = 0;
  const close = (end: number): void => {
    const phrase = toPhrase(tokens, start, end);
    if (phrase) phrases.push(phrase);
    start = end;
  };
  tokens.forEach((token, index) => {
    if (isBracketed(token, index) && !token.isSpent) token.meanings = [];
    if (!isJoined(tokens[index - 1], token) || (isCased && isRegionCode(tokens[index - 1])))
      close(index);
    const isStationsBrand = token.brand === 'TGV' && index > start && !tokens[index + 1]?.service;
    const isInitial =
      token.key.length === 1 && token.lead === '.' && index > start && !/\d/.test(token.key);
    // "Puerta" labels a gate, but not in "Madrid Puerta de Atocha".
    const isDetailInName =
      index > start &&
      means(token, 'detail') &&
      tokens[index + 1]?.key === 'de' &&
      tokens.slice(index + 2, index + 3).some(isNameWord);
    if (isDetailInName) return;
    if (isNameWord(token) || isInitial || means(token, 'stop', 'joiner') || isStationsBrand) return;
    close(index);
    start = index + 1;
  });
  close(tokens.length);
  return phrases;
}

export function textOf(words: Token[]): string {
  return words.map(({ lead, text }, index) => (index === 0 ? text : lead + text)).join('');
}

function isJoined(previous: Token | undefined, { lead }: Token): boolean {
  const isAbbreviation = previous !== undefined && previous.key.length <= LONGEST_ABBREVIATION;
  return /^[ /-]$/.test(lead) || (isAbbreviation && /^\. ?$/.test(lead));
}

/** "PR" ends a name in "San Juan, PR Boston, MA". */
export function isRegionCode(token: Token | undefined): boolean {
  return token?.lead === ', ' && /^[A-Z]{2}$/.test(token.text) && !means(token, 'joiner');
}

function toPhrase(tokens: Token[], from: number, to: number): Phrase | undefined {
  let [start, end] = [from, to];
  // "Da Nang" and "La Spezia" open with a joiner, and DEL and LAS are airports.
  const isLabel = (token: Token | undefined): boolean =>
    means(token, 'joiner') && (means(token, 'from', 'plain') || NEVER_FIRST.test(token?.key ?? ''));
  while (start < end && isLabel(tokens[start])) start += 1;
  while (
    end > start &&
    means(tokens[end - 1], 'joiner') &&
    !/^(?:del|las|los)$/.test(tokens[end - 1]?.key ?? '')
  )
    end -= 1;
  const words = tokens.slice(start, end);
  const [first] = words;
  if (!first || words.length > LONGEST_NAME_WORDS || textOf(words).length < 2) return undefined;

  const previous = tokens[start - 1];
  const isFareName = FARE_LABEL.test(previous?.key ?? '') && first.lead === ': ';
  const isTimeZoneName = tokens[end]?.key === 'time' && tokens[end]?.lead === ' ' && previous?.time;
  const isFieldLabel = /^[,;]$/.test(first.lead) && tokens[end]?.lead === ':';
  if (isFareName || isTimeZoneName || isFieldLabel) return undefined;
  const isLabelled =
    previous?.line === first.line
      ? !first.lead.includes(',')
      : previous?.lead.includes('\n') && first.heading.length === 0;
  if (
    (means(previous, 'name') && isLabelled) ||
    (previous?.isSpent &&
      !/\d/.test(previous.key) &&
      previous.key.length > 1 &&
      first.lead === ' (')
  ) {
    for (const word of words) word.isSpent = true;
    return undefined;
  }
  const before = tokens.slice(Math.max(0, start - LABEL_REACH_WORDS), start).reverse();
  return {
    words,
    text: textOf(words),
    at: first.at,
    line: first.line,
    side: sideOf(first, before),
    previous,
    next: tokens[end],
    isPriced: means(tokens[end], 'from') && Boolean(tokens[end + 1]?.isSpent),
  };
}

/** `before` runs backwards from the phrase. */
function sideOf(first: Token, before: Token[]): Side | undefined {
  if (ARROW.test(first.lead) && !first.lead.includes('\n')) return 'to';
  for (const token of before) {
    const isLoneLabel =
      token.line === first.line - 1 && token.lead.includes('\n') && token === before[0];
    if (token.line !== first.line && (!isLoneLabel || first.heading.length > 0)) break;
    const side = sideMeant(token.meanings);
    // In "from 10:30 Paris" or "à 9h38 Lyon", the little word belongs to the time.
    if (side)
      return token === before[0] || means(token, 'depart', 'arrive') || before[0]?.key === 'the'
        ? side
        : undefined;
    if (isFree(token)) break;
  }
  return sideMeant(first.heading);
}

function sideMeant(meanings: Meaning[]): Side | undefined {
  if (meanings.includes('from') || meanings.includes('depart')) return 'from';
  return meanings.includes('to') || meanings.includes('arrive') ? 'to' : undefined;
}
