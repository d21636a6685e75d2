import type { TransportType } from '@daymark/core/bookings/transport';

import type { Meaning } from '../words/language';
import type { Carrier, Entry } from '../words/lexicon';

export type WrittenDate = {
  /** For a date all in figures, the first two as they stand, whichever is really the day. */
  day: number;
  month: number;
  year?: number;
  /** 1 for Monday. */
  weekday?: number;
  /** Whether the day and month may be the other way round. */
  isOrderOpen?: boolean;
};

export type WrittenTime = {
  minutes: number;
  /** The two times of one leg are nearly always written alike. */
  style: 'meridiem' | ':' | '.' | 'h' | 'compact';
  /** False for "7:30", which a person may mean as evening. */
  isHalfKnown: boolean;
  /** From "+1" or "next day". */
  daysLater?: number;
};

export type Service = {
  number: string;
  type?: TransportType;
  carrier?: Carrier;
  /** False for something that only has the shape of a flight number. */
  isSure: boolean;
};

/** A higher rank is likelier to be the carrier's own reference. */
export type Reference = { code: string; rank: number; carrier?: Carrier };

/** `unlikely` is an aside whose label was on another line, and so may not have been meant for it. */
export type Role = 'depart' | 'arrive' | 'aside' | 'unlikely';

/** A stretch of the text, and what the stages have found it to be. */
export type Token = Entry & {
  start: number;
  end: number;
  text: string;
  /** The text in lower case, without accents or punctuation. */
  key: string;
  /** What stands between the token before and this one. */
  lead: string;
  line: number;
  /** Rises at each full stop and each line end. */
  sentence: number;
  /** Which of the line's tab-separated cells it is in. */
  cell: number;
  /** How far into the text it is, in words, with a line break counting as a few. */
  at: number;
  /** What the heading of its column means. */
  heading: Meaning[];
  role?: Role;
  /** In a sentence of running text, as opposed to a field or a table. */
  isInProse?: boolean;
  date?: WrittenDate;
  time?: WrittenTime;
  service?: Service;
  reference?: Reference;
  isDuration?: boolean;
  /** Of no further use: a price, a seat, the second half of a flight number. */
  isSpent?: boolean;
};

export type Find = Pick<Token, 'start' | 'end' | 'date' | 'time' | 'isDuration' | 'isSpent'>;
export type DateToken = Token & { date: WrittenDate };
export type TimeToken = Token & { time: WrittenTime };

export function isDate(token: Token): token is DateToken {
  return token.date !== undefined;
}

export function isTime(token: Token): token is TimeToken {
  return token.time !== undefined;
}

export function means(token: Token | undefined, ...meanings: Meaning[]): boolean {
  return token?.meanings.some((meaning) => meanings.includes(meaning)) ?? false;
}

/** Not a known word, and not yet read as anything. */
export function isFree(token: Token): boolean {
  const { meanings, carrier, brand, date, time, service, reference, isSpent } = token;
  return (
    meanings.length === 0 && !(carrier ?? brand ?? date ?? time ?? service ?? reference ?? isSpent)
  );
}

export function gapBetween(one: { at: number }, other: { at: number }): number {
  return Math.abs(one.at - other.at);
}

export function splitBy(unit: 'line' | 'sentence', tokens: Token[]): Token[][] {
  const runs: Token[][] = [];
  for (const token of tokens) {
    const last = runs.at(-1);
    if (last?.[0]?.[unit] === token[unit]) last.push(token);
    else runs.push([token]);
  }
  return runs;
}

/** Such as "Outbound" and "Coming back". */
export function sectionHeadings(tokens: Token[]): Token[] {
  const opensCell = (token: Token | undefined): boolean => /[\n\t]/.test(token?.lead ?? '');
  return tokens.filter(
    (token, index) =>
      means(token, 'return', 'outward') && (opensCell(token) || opensCell(tokens[index - 1])),
  );
}
