import type { Token } from '../text/tokens';
import { findAmount, findLength, findPosition } from './amounts';
import type { Calendar } from './calendar';
import { findCountry } from './countries';
import { Cursor, type Finder } from './cursor';
import { findDate, findMonth } from './dates';
import {
  findCountedDay,
  findManyDays,
  findNumberedDay,
  findRelativeDay,
  findWeekdayRange,
} from './days';
import type { Entity } from './entity';
import { findEverydayWord } from './lexicon';
import { findStay } from './names';
import { findTime } from './times';

/** A word, or a run of words that mentions an entity, with its stretch of the message. */
export type Term = {
  /** The word itself, or the entity's type, as in `@day`. The models read these, so they learn no names. */
  symbol: string;
  words: string[];
  start: number;
  end: number;
  entity?: Entity;
};

/** Every finder, in order of precedence. `nameFinders` know the names of one trip. */
export function allFinders(calendar: Calendar, nameFinders: Finder[]): Finder[] {
  const dayFinders = [
    findNumberedDay,
    findCountedDay,
    findRelativeDay,
    findManyDays,
    findWeekdayRange,
    findDate,
  ];
  return [
    findPosition,
    ...dayFinders.map(
      (find): Finder =>
        (cursor) =>
          find(cursor, calendar),
    ),
    findLength,
    findTime,
    findAmount,
    findMonth,
    findStay,
    findEverydayWord,
    ...nameFinders,
    findCountry,
    findCode,
  ];
}

/** A flight or train number. */
function findCode(cursor: Cursor): Entity | undefined {
  return cursor.match(/^[a-z]+\d+$/) && { type: 'code' };
}

/** Reads from left to right. At each word the longest find wins, and of equals the earliest finder's. */
export function findTerms(tokens: Token[], finders: Finder[]): Term[] {
  const terms: Term[] = [];
  for (let at = 0; at < tokens.length;) {
    const { entity, end } = longestFind(tokens, at, finders);
    const words = tokens.slice(at, end).map(({ word }) => word);
    terms.push({
      symbol: entity ? `@${entity.type}` : words.join(''),
      words,
      start: tokens[at]?.start ?? 0,
      end: tokens[end - 1]?.end ?? 0,
      entity,
    });
    at = end;
  }
  return terms;
}

function longestFind(
  tokens: Token[],
  at: number,
  finders: Finder[],
): { entity?: Entity; end: number } {
  let best: { entity: Entity; end: number } | undefined;
  for (const find of finders) {
    const cursor = new Cursor(tokens, at);
    const entity = find(cursor);
    if (entity && cursor.at > (best?.end ?? at)) best = { entity, end: cursor.at };
  }
  return best ?? { end: at + 1 };
}
