import { addDays } from '@daymark/core/time/dates';

import type { Mention, Role } from '../entities/entity';
import { getRole } from '../entities/roles';
import { phrases } from '../text/phrases';
import { TEMPORAL_SYMBOLS } from './distractors';
import type { Clause } from './findClauses';
import type { Message } from './message';
import type { Range } from './segments';
import { hasEditVerb } from './stance';

const MOST_MENTIONS = 24;
const MOST_SEGMENTS_RANKED = 8;
const MIN_KEEP_CHANCE = 0.9;
const CONCLUSION_BONUS = 0.5;
const SECOND_THOUGHTS = phrases('no, actually, sorry, mean, meant, wait, oops, scratch');
const AROUND_SECOND_THOUGHTS = [
  ',',
  ...phrases('., -, i, or, rather, make, it, that, to, on, at, the, oh, um'),
];

/** A clause's mentions in the order spoken, each with its role and its segment's rank. */
export function readMentions(message: Message, clause: Clause): Mention[] {
  const [from, to] = clause.range;
  const ranked = rankSegments(message, clause);
  const ignored = listIgnoredIndexes(message, clause);
  const mentions: Mention[] = [];
  let afterPrevious = from;
  message.terms.slice(from, to).forEach(({ entity, words }, i) => {
    if (!entity) return;
    const at = from + i;
    const rank = Math.max(
      ranked.findIndex((segment) => segment[0] <= at && at < segment[1]),
      0,
    );
    const mention: Mention = {
      ...entity,
      words: words.join(' '),
      role: getClauseRole(message, clause, at, ignored),
      rank,
    };
    append(
      mentions,
      settleOffset(mention, mentions),
      message.symbols([afterPrevious, at]),
      message.terms[at + 1]?.symbol,
    );
    afterPrevious = at + 1;
  });
  // Distractors are kept until here because "the next day" may count from one.
  return mentions.filter(({ role }) => role !== 'distractor').slice(0, MOST_MENTIONS);
}

/** The indexes of a clause's distractors. An edit needs a day and a move needs a destination, so the last of those is kept. */
function listIgnoredIndexes(message: Message, { range, guesses: [best] }: Clause): number[] {
  // With no name, the day of "Monday's first sight" is all that identifies the item.
  const identifiesItem = (index: number): boolean =>
    best?.intent === 'move' &&
    !message.symbols(range).includes('@item') &&
    /@(nth|meal|kind) (on|of) @day|@day (s )?@(nth|meal|kind)/.test(
      message.symbols([Math.max(index - 2, 0), index + 3]).join(' '),
    );
  const indexes = (best ? message.findDistractors(range, best.intent) : []).filter(
    (index) => !identifiesItem(index),
  );
  const temporalCount = message
    .symbols(range)
    .filter((symbol) => TEMPORAL_SYMBOLS.includes(symbol)).length;
  if (best?.intent === 'move' && indexes.length === temporalCount) return [];
  const isDay = (index: number): boolean => message.terms[index]?.symbol === '@day';
  const dayCount = message.symbols(range).filter((symbol) => symbol === '@day').length;
  return indexes.filter(isDay).length < dayCount
    ? indexes
    : indexes.filter((index) => !isDay(index));
}

function getClauseRole(
  message: Message,
  clause: Clause,
  index: number,
  ignoredIndexes: number[],
): Role {
  const [from, to] = clause.range;
  const role = getRole(message.symbols([from, index]), message.symbols([index, to]));
  if (role === 'except') return usesKeepAsPut(message, clause) ? 'main' : role;
  if (isProtectedDay(message, clause, index)) return 'except';
  return ignoredIndexes.includes(index) ? 'distractor' : role;
}

/** In "keep Friday's dinner at 9", "keep" is the verb of the edit and protects nothing. */
function usesKeepAsPut(message: Message, { range, guesses: [best] }: Clause): boolean {
  const symbols = message.symbols(range);
  const segments = message
    .segmentsIn(range)
    .filter((segment) => message.terms.slice(...segment).some(({ entity }) => entity));
  return (
    (best?.intent === 'move' || best?.intent === 'add') &&
    segments.length === 1 &&
    symbols.includes('keep') &&
    !hasEditVerb(symbols)
  );
}

/** Whether the term at `index` is the Monday of "find a day for Sintra, but Monday mustn't change". */
function isProtectedDay(
  message: Message,
  { range, guesses: [best] }: Clause,
  index: number,
): boolean {
  const segment = message.segmentsIn(range).find(([, end]) => index < end);
  if (!segment || (best?.intent !== 'day-trip' && best?.intent !== 'add')) return false;
  const hasOnlyDays = message.terms
    .slice(...segment)
    .every(({ entity }) => !entity || entity.type === 'day');
  const asksForOtherDay = /\b(another|other|different) day\b/.test(
    message.symbols([segment[1], range[1]]).join(' '),
  );
  return hasOnlyDays && (asksForOtherDay || message.chance(segment, ['keep']) > MIN_KEEP_CHANCE);
}

/** The segments that say most of what the clause asks come first. */
function rankSegments(message: Message, { range, guesses: [best] }: Clause): Range[] {
  const segments = message
    .segmentsIn(range)
    .filter((segment) => message.terms.slice(...segment).some(({ entity }) => entity));
  if (!best || segments.length < 2 || segments.length > MOST_SEGMENTS_RANKED) return [range];
  // What follows "so" is the request, and what precedes it is only the reason.
  const getScore = (segment: Range): number =>
    message.chance(segment, [best.intent]) +
    (message.terms[segment[0] - 1]?.symbol === 'so' ? CONCLUSION_BONUS : 0);
  return segments.toSorted((a, b) => getScore(b) - getScore(a));
}

/** In "out late on Tuesday, so a lie-in the next day", the next day is Wednesday. */
function settleOffset(mention: Mention, earlier: Mention[]): Mention {
  if (mention.type !== 'day' || mention.offset === undefined) return mention;
  const { offset, ...day } = mention;
  const base = earlier.findLast((each) => each.type === 'day');
  return base?.dates.length
    ? { ...day, dates: base.dates.map((date) => addDays(date, offset)), isOneOf: base.isOneOf }
    : mention;
}

/** "Tuesday, no wait, Friday" is Friday, and "Tuesday and Friday" is one mention of two days. */
function append(
  mentions: Mention[],
  mention: Mention,
  between: string[],
  following: string | undefined,
): void {
  const previous = mentions.at(-1)?.role === 'distractor' ? undefined : mentions.at(-1);
  const joiner = between.join(' ');
  const isListed =
    ['and', 'or', '+', 'and also', 'as well as'].includes(joiner) ||
    (joiner === ',' && [',', 'and', 'or'].includes(following ?? ''));

  if (previous?.type === mention.type && isSelfCorrection(between)) {
    mentions.splice(-1, 1, { ...mention, role: previous.role, rank: previous.rank });
  } else if (
    previous?.type === 'day' &&
    mention.type === 'day' &&
    isListed &&
    previous.role !== 'instead'
  ) {
    const dates = [...new Set([...previous.dates, ...mention.dates])];
    mentions.splice(-1, 1, { ...previous, dates, isOneOf: joiner === 'or' || previous.isOneOf });
  } else if (
    previous?.type === 'day' &&
    previous.offset &&
    mention.type === 'item' &&
    ['', 'the', 'we see', 'we do'].includes(joiner)
  ) {
    // In "the day after the zoo", the zoo only says which day.
    mentions.push({ ...mention, role: 'beside' });
  } else {
    mentions.push(
      previous?.type === mention.type && isListed && mention.role === 'main'
        ? { ...mention, role: previous.role }
        : mention,
    );
  }
}

/** Whether the words between two mentions retract the first, as "no wait" does. */
function isSelfCorrection(between: string[]): boolean {
  const words = between
    .join(' ')
    .replace(/ not that( one)?/, '')
    .split(' ');
  return (
    words.some((word) => SECOND_THOUGHTS.includes(word)) &&
    words.every((word) => SECOND_THOUGHTS.includes(word) || AROUND_SECOND_THOUGHTS.includes(word))
  );
}
