import { foldText } from '@daymark/core/text';

import type { Language } from '../words/language';
import type { Entry } from '../words/lexicon';
import { findDates } from './findDates';
import { findTimes } from './findTimes';
import { createSheet } from './sheet';
import { type Find, isFree, type Token } from './token';

const WORDS_A_LINE_BREAK = 2;
const LONGEST_CUE_WORDS = 4;

const CURRENCY = String.raw`(?:[€£$¥₹]|\b(?:eur|euros?|usd|gbp|chf|cad|aud|nzd|jpy|inr|sek|nok|dkk|pln|czk|mxn|rs)\b)`;
const AMOUNT = String.raw`\d{1,7}(?:[.,]\d{2,3}){0,3}`;

/** Things with figures or names in them that must not be read as times, services or places. */
const CLUTTER = [
  /\b(?:https?:\/\/|www\.)\S+/g,
  /(?<![\w.+-])[\w.+-]{1,64}@[\w.-]{1,100}/g,
  new RegExp(String.raw`${CURRENCY} ?${AMOUNT}(?![\d:/]|\.\d)`, 'g'),
  new RegExp(String.raw`(?<![\w:./])${AMOUNT} ?(?:${CURRENCY}|(?:kgs?|cm|km|lbs?|pcs?)\b|%)`, 'g'),
  // The number of a law, as in "EC 261/2004".
  /(?:\be[cu]\)? ?|(?<![\d/]))\d{3,4}\/(?:19|20)\d\d\b/g,
  /\b(?:gmt|utc) ?[+-]\d\d?(?::?\d\d)?/g,
];
const DURATIONS = [
  /(?<![\w:.])\d\d? ?(?:h|hrs?|hours?|std|stunden?|heures?|horas?|or[ae])\.?,? ?\d\d? ?(?:m|mn|mins?|minut[a-z]{1,2})\b/g,
  /(?<![\w:.])\d{1,3} ?(?:mins?|minut[a-z]{1,2})\b/g,
];
const WORD = /[\p{L}\p{N}]+(?:'\p{L}+)?/gu;
const ASCII_WORD = /^[a-z\d]+$/i;
const PHRASE_SEPARATORS = new Set([' ', '&', '-', '. ', ' & ', ' - ']);

/** Splits plain text into dates, times and words, with the words of a known phrase as one token. */
export function tokenise(
  text: string,
  languages: Language[],
  lookUp: (phrase: string) => Entry | undefined,
  thisYear: number,
): Token[] {
  const sheet = createSheet(text);
  for (const pattern of CLUTTER) sheet.take(pattern, () => ({ isSpent: true }));
  for (const pattern of DURATIONS) sheet.take(pattern, () => ({ isSpent: true, isDuration: true }));
  findDates(sheet, languages, thisYear);
  findTimes(sheet, languages);
  sheet.take(WORD, () => ({}));
  const finds = sheet.finds.sort((one, other) => one.start - other.start);
  return joinKnownPhrases(text, layOut(text, finds), lookUp);
}

function layOut(text: string, finds: Find[]): Token[] {
  let [line, sentence, cell, at] = [0, 0, 0, 0];
  return finds.map(({ start, end, date, time, isDuration, isSpent }, index) => {
    const previous = finds[index - 1];
    const lead = text.slice(previous?.end ?? 0, start);
    if (lead.includes('\n')) [line, cell, at] = [line + 1, 0, at + WORDS_A_LINE_BREAK];
    else if (lead.includes('\t')) cell += 1;
    if (previous && endsSentence(text.slice(previous.start, previous.end), lead)) sentence += 1;
    at += 1;
    const written = text.slice(start, end);
    // Every property is initialised here, since tokens of different shapes slow all the later stages.
    return {
      text: written,
      key: ASCII_WORD.test(written) ? written.toLowerCase() : foldText(written),
      lead,
      start,
      end,
      line,
      sentence,
      cell,
      at,
      date,
      time,
      isDuration,
      isSpent,
      meanings: [],
      heading: [],
      carrier: undefined,
      brand: undefined,
      role: undefined,
      isInProse: undefined,
      service: undefined,
      reference: undefined,
    };
  });
}

function endsSentence(word: string, after: string): boolean {
  if (after === ' ') return false;
  const isAbbreviation = /^\p{L}{1,4}$/u.test(word);
  return /[\n!?;]/.test(after) || (/^\)?\. $/.test(after) && !isAbbreviation);
}

/** Extends, in place, the first word of each longest known phrase, and drops its other words. */
function joinKnownPhrases(
  text: string,
  words: Token[],
  lookUp: (phrase: string) => Entry | undefined,
): Token[] {
  const tokens: Token[] = [];
  words.forEach((first, index) => {
    if (first.start < (tokens.at(-1)?.end ?? 0)) return;
    let key = '';
    for (const word of words.slice(index, index + LONGEST_CUE_WORDS)) {
      if (!isFree(word) || (word !== first && !PHRASE_SEPARATORS.has(word.lead))) break;
      key = key ? `${key} ${word.key}` : word.key;
      const entry = lookUp(key);
      if (entry)
        Object.assign(first, entry, {
          key,
          end: word.end,
          text: text.slice(first.start, word.end),
        });
    }
    tokens.push(first);
  });
  return tokens;
}
