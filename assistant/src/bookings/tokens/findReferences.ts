import type { Meaning } from '../words/language';
import { isFree, means, type Token } from './token';

export const UNLABELLED_RANK = 0;
const RANKS: [Meaning, number][] = [
  ['locator', 6],
  ['order', 4],
  ['ticket', 1],
];
const LABEL_REACH_WORDS = 6;
const CARRIER_REACH_WORDS = 5;
/** Airlines and many railways use six characters. Agencies' own numbers are longer. */
const LOCATOR = /^(?=.*[a-z])[a-z\d]{6}$/;
const LOCATOR_POINTS = 3;
/** Letters and figures mixed as in no flight number, seat or aircraft. */
const SCRAMBLED = /^(?!.?.\d+[a-z]?$|\d+[a-z]+$)(?=.*\d)(?=.*[a-z])[a-z\d]{6}$/;
const UNPRONOUNCEABLE = /[^aeiouy]{4}|q[^u]|^[^aeiouys]{3}|[jvxz][^aeiouy]|[^aeiouynrl][jx]/;

/** Marks the codes that may be a booking's reference. */
export function findReferences(tokens: Token[], isCased: boolean): void {
  const linesWithReferenceColumn = new Set(
    tokens.filter(({ heading }) => rankOf(heading)).map(({ line }) => line),
  );
  tokens.forEach((token, index) => {
    if (!isFree(token)) return;
    const parts = partsOfCode(tokens, index);
    const code = parts
      .map(({ lead, text }) => (text === token.text ? text : lead.trim() + text))
      .join('');
    if (!isCodeLike(code, isCased)) return;

    // The last heading of a table does not label the first value of the next row.
    const before = tokens
      .slice(Math.max(0, index - LABEL_REACH_WORDS), index)
      .filter(({ line }) => line === token.line || !linesWithReferenceColumn.has(token.line))
      .reverse();
    const labelRank = rankOfLabel(token, before) ?? rankOf(token.heading);
    if (labelRank === undefined && !(SCRAMBLED.test(token.key) && parts.length === 1)) return;
    const carrier = [
      ...before.slice(0, CARRIER_REACH_WORDS),
      ...tokens.slice(index + 1, index + 2),
    ].find((it) => it.carrier && it.line === token.line)?.carrier;
    const rank = labelRank
      ? labelRank + (LOCATOR.test(code.toLowerCase()) ? LOCATOR_POINTS : 0)
      : UNLABELLED_RANK;
    token.reference = { code: code.toUpperCase(), rank, carrier };
    for (const part of parts.slice(1)) part.isSpent = true;
  });
}

/** `before` runs backwards from the code. */
function rankOfLabel(code: Token, before: Token[]): number | undefined {
  const isUnmistakable =
    SCRAMBLED.test(code.key) ||
    (LOCATOR.test(code.key) && UNPRONOUNCEABLE.test(code.key) && !/\d/.test(code.key));
  // "Booking confirmation" as a title does not label the flight number under it.
  const isFlightLike = /^[a-z]{2}\d{1,4}$/.test(code.key);
  const isTitled = /^(confirmation|booking|itinerary|ticket|e ticket)$/.test(before[0]?.key ?? '');
  if (isFlightLike && isTitled && !/[:#]/.test(code.lead)) return undefined;

  for (const token of before) {
    const rank = rankOf(token.meanings);
    if (rank) return code.line - token.line <= 1 ? rank : undefined;
    // One label may head a list with a code for each carrier: "SAS R3BQ7W; LOT M9CZ2H".
    if (token.reference?.carrier && before[0]?.carrier && isUnmistakable)
      return rankOf(['locator']);
    const isPrefix = token === before[0] && code.lead === '/';
    if (
      token.reference ||
      !(
        means(token, 'number') ||
        (token.carrier && !/^\d{1,5}$/.test(code.key) && !isFlightLike) ||
        isPrefix ||
        isUnmistakable
      )
    )
      return undefined;
  }
  return undefined;
}

function rankOf(meanings: Meaning[]): number | undefined {
  return RANKS.find(([meaning]) => meanings.includes(meaning))?.[1];
}

/** A code may be printed in groups: "AB-20931", "318 442 0957". */
function partsOfCode(tokens: Token[], index: number): Token[] {
  const parts: Token[] = [];
  for (const token of tokens.slice(index, index + 4)) {
    const previous = parts.at(-1);
    const isGroup =
      token.lead === ' ' && [previous?.key ?? '', token.key].every((key) => /^\d{3,4}$/.test(key));
    if (previous && !(isFree(token) && (token.lead === '-' || isGroup))) break;
    parts.push(token);
  }
  return parts;
}

function isCodeLike(code: string, isCased: boolean): boolean {
  if (!/^[a-z\d-]{4,24}$/i.test(code)) return false;
  if (/\d/.test(code)) return true;
  if (!/^[a-z]{5,8}$/i.test(code)) return false;
  const isOdd = UNPRONOUNCEABLE.test(code.toLowerCase());
  return isCased ? code === code.toUpperCase() && (isOdd || code.length === 6) : isOdd;
}
