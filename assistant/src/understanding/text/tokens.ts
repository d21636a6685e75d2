import { foldText } from '@daymark/core/text';

import { phrases } from './phrases';
import { CLITICS, SHORTHAND, SIGNS } from './shorthand';

/** A folded word, number or sign, and the stretch of the message that it came from. */
export type Token = { word: string; typed: string; start: number; end: number };

const PIECE = new RegExp(
  [
    String.raw`\b(?:full stop|(?:question|exclamation) (?:mark|point)|new (?:line|paragraph)|b ?& ?bs?)\b`,
    String.raw`\d{4}-\d\d-\d\d`,
    String.raw`\d{1,2}/\d{1,2}(?:/\d{2,4})?`,
    String.raw`\d+(?:st|nd|rd|th)\b`,
    String.raw`\d+(?:,\d{3})*(?:[:.]\d+|h\d\d)?`,
    String.raw`[ap]\.m\b\.?|u\.[sk]\b\.?`,
    // A flight or train number, which "at9" and "d3" are not.
    String.raw`(?!(?:at|to|by|on|d)\d{1,2}(?!\d))[a-z]{1,2}\d{1,4}\b`,
    String.raw`\p{L}[\p{L}\p{M}]*(?:['’]\p{L}+)*`,
    String.raw`<[-=]?>|-{0,2}>|=>|(?<=\d)\*|(?<=\s)[/|](?=\s)|[🗑👎❌🚫👍✅→➡↔⇄,.?!;:+&%@#€$£¥\n…•–—()-]`,
  ].join('|'),
  'giu',
);

const ABBREVIATIONS = new Set(phrases('st, mt, dr, dep, arr, approx, min, mins, hr, hrs, vs'));

/** A hyphen between two of these is a range, as in "Mon-Fri". */
const WEEKDAY = /^(mon|tues?|wed(nes)?|thu(rs)?|fri|sat(ur)?|sun)(day)?$/i;
/** Directly after a digit, as in "8a", "45m" and "4*". */
const UNIT_SUFFIXES = new Map(Object.entries({ a: 'am', p: 'pm', m: 'minutes', '*': 'star' }));

export function isWord(word: string): boolean {
  return /^\p{L}+$/u.test(word);
}

export function isCapitalised({ typed }: Token): boolean {
  return /^\p{Lu}/u.test(typed);
}

export function tokenise(text: string): Token[] {
  const pieces = [...text.matchAll(PIECE)];
  return pieces.flatMap(({ 0: typed, index: start }, position) => {
    const end = start + typed.length;
    const isHyphen =
      typed === '-' &&
      /^[\p{L}\d]-\p{L}$/u.test(text.slice(start - 1, end + 1)) &&
      ![position - 1, position + 1].every((index) => WEEKDAY.test(pieces[index]?.[0] ?? ''));
    const endsAbbreviation =
      typed === '.' &&
      (ABBREVIATIONS.has(pieces[position - 1]?.[0].toLowerCase() ?? '') ||
        /^[a-z] no\. ?\d\b/i.test(text.slice(start - 4, end + 3)));
    // The sign of "+30 min".
    const sign =
      /^\s[+-]\d+ ?[mh]/i.test(` ${text}`.slice(start, end + 6)) &&
      (typed === '+' ? 'extra' : 'minus');
    const unit = /\d/.test(text.charAt(start - 1)) && UNIT_SUFFIXES.get(typed.toLowerCase());
    return isHyphen || endsAbbreviation
      ? []
      : wordsIn(sign || unit || typed).map((word) => ({ word, typed, start, end }));
  });
}

/** A word, or those that it is short for. */
export function spellOut(word: string): string[] {
  return SHORTHAND.get(word)?.split(' ') ?? [word];
}

function wordsIn(typed: string): string[] {
  if (/^[a-z]+$/i.test(typed)) return spellOut(typed.toLowerCase());
  if (typed === '\n') return ['.'];
  if (/^\d/.test(typed)) return [typed.toLowerCase().replaceAll(',', '')];
  const word = foldText(typed).replaceAll(' ', '');
  if (!word) return (SIGNS.get(typed) ?? typed).split(' ');
  if (SHORTHAND.has(word)) return spellOut(word);
  const [stem = '', ending = ''] = typed.toLowerCase().split(/['’](?=\p{L}+$)/u);
  const clitic = CLITICS.get(ending);
  return clitic ? [...spellOut(foldText(stem)), clitic] : [word];
}
