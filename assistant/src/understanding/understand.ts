import type { Situation } from '../situation';
import { type Clause, findClauses } from './clauses/findClauses';
import { readMentions } from './clauses/mentions';
import { Message } from './clauses/message';
import { calendarOf } from './entities/calendar';
import type { Finder } from './entities/cursor';
import type { Mention } from './entities/entity';
import { allFinders, findTerms, type Term } from './entities/findTerms';
import { gazetteerOf } from './entities/gazetteer';
import { findDish, findName } from './entities/names';
import { createNearbyTownFinder, townFinder } from './entities/towns';
import type { Guess, Model } from './model/model';
import type { Vocabulary } from './model/vocabulary';
import type { Request } from './request';
import { repairSpelling } from './text/spelling';
import { tokenise } from './text/tokens';

/** What was said in one clause, and what it may be asking for, the likeliest first. */
export type Reading = Omit<Request, 'intent'> & { guesses: Guess[] };

/** Of a longer message only the two ends are read, which is where people put the request. */
const MOST_TOKENS_AN_END = 80;
/** The rank of a mention that another clause lends. */
const LENT = 99;
/** The probability above which a message is split into two requests. */
const DEFAULT_SPLIT_THRESHOLD = 0.5;

export function understand(
  model: Model,
  situation: Situation,
  text: string,
  splitThreshold = DEFAULT_SPLIT_THRESHOLD,
): Reading[] {
  const message = new Message(text, readTerms(model.vocabulary, situation, text), model);
  const clauses = findClauses(message, splitThreshold);
  const readings: Reading[] = [];
  for (const clause of clauses) {
    const own = readMentions(message, clause);
    const phrase = message.phrase(clause.range);
    const lenders = clause.isGapped ? (readings.at(-1)?.mentions ?? []) : [];
    readings.push({
      guesses: clause.guesses,
      text: clauses.length > 1 ? message.typed(clause.range) : text,
      gist: message.symbols(clause.range).join(' '),
      mentions: [
        ...own,
        ...borrow(own, [
          ...lenders,
          ...(clauses.length > 1 && !message.symbols(clause.range).includes('it')
            ? nearestDay(message, clause, clauses)
            : []),
        ]),
      ],
      phrase: phrase && message.typed(phrase),
    });
  }
  return readings;
}

/** A message as words and linked entities. */
export function readTerms(vocabulary: Vocabulary, situation: Situation, text: string): Term[] {
  const gazetteer = gazetteerOf(situation);
  const tokens = tokenise(text).filter(
    (_, at, all) => at < MOST_TOKENS_AN_END || at >= all.length - MOST_TOKENS_AN_END,
  );
  const finders: Finder[] = [
    ...allFinders(calendarOf(situation), [
      (cursor) => findName(cursor, gazetteer, vocabulary),
      (cursor) => findDish(cursor, gazetteer),
    ]),
    townFinder(situation.atlas, vocabulary),
    createNearbyTownFinder(situation, vocabulary),
  ];
  return findTerms(repairSpelling(tokens, vocabulary, gazetteer.words), finders)
    .map(resolveMealEllipsis)
    .map(repairDiner);
}

/** In "Tuesday's dinner at 7 and the Thursday one at 9", "one" stands for the dinner. */
function resolveMealEllipsis(term: Term, index: number, terms: Term[]): Term {
  if (term.symbol !== 'one' || terms[index - 1]?.symbol !== '@day') return term;
  const meal = terms.slice(0, index).findLast(({ symbol }) => symbol === '@meal');
  return meal ? { ...meal, start: term.start, end: term.end } : term;
}

/** Next to a day or a time, "diner" is a misspelt dinner. */
function repairDiner(term: Term, index: number, terms: Term[]): Term {
  const isDinner =
    term.words.join() === 'diner' &&
    !terms
      .slice(Math.max(index - 2, 0), index)
      .some(({ symbol }) => symbol === 'a' || symbol === 'an') &&
    terms.some(({ symbol }) => symbol === '@day' || symbol === '@time');
  return isDinner
    ? {
        ...term,
        symbol: '@meal',
        words: ['dinner'],
        entity: { type: 'meal', meal: 'dinner', isEvery: false },
      }
    : term;
}

/** The day last named before a clause, or else first named after it. A day that is to be kept is not lent. */
function nearestDay(message: Message, { range: [from, to] }: Clause, clauses: Clause[]): Mention[] {
  const listDays = (range: Clause['range']): Mention[] =>
    readMentions(message, { range, guesses: [] }).filter(({ type }) => type === 'day');
  const keptDays = clauses
    .filter(({ guesses }) => guesses[0]?.intent === 'keep')
    .flatMap(({ range }) => listDays(range));
  const day = [...listDays([0, from]).reverse(), ...listDays([to, message.terms.length])].find(
    ({ role, words }) => role !== 'except' && keptDays.every((kept) => kept.words !== words),
  );
  return day ? [{ ...day, role: 'main' }] : [];
}

/** What a clause leaves unsaid because its neighbour said it. A named item has its own day. */
function borrow(own: Mention[], lenders: Mention[]): Mention[] {
  const has = (...types: Mention['type'][]): boolean =>
    own.some(({ type }) => types.includes(type));
  const hasSubject = has('item', 'venue', 'meal', 'nth', 'kind', 'food');
  return lenders
    .filter(
      ({ type }, at) => !has(type) && lenders.findIndex((lender) => lender.type === type) === at,
    )
    .filter(({ type }) =>
      type === 'day' ? !has('item') : type === 'minutes' || (type === 'meal' && !hasSubject),
    )
    .map((mention) => ({ ...mention, rank: LENT }));
}
