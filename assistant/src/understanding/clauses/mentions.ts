import { addDays } from '@daymark/core/time/dates';

import type { Mention } from '../entities/entity';
import { getRole } from '../entities/roles';
import { phrases } from '../text/phrases';
import type { Clause } from './findClauses';
import type { Message } from './message';
import type { Range } from './segments';

const MOST_MENTIONS = 24;
const MOST_SEGMENTS_RANKED = 8;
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
      role: ignored.includes(at)
        ? 'distractor'
        : getRole(message.symbols([from, at]), message.symbols([at, to])),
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

/** The indexes of a clause's distractors. Its only day is never one, because the edit needs a day. */
function listIgnoredIndexes(message: Message, { range, guesses: [best] }: Clause): number[] {
  const indexes = best ? message.findDistractors(range, best.intent) : [];
  const isDay = (index: number): boolean => message.terms[index]?.symbol === '@day';
  const dayCount = message.symbols(range).filter((symbol) => symbol === '@day').length;
  return indexes.filter(isDay).length < dayCount
    ? indexes
    : indexes.filter((index) => !isDay(index));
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
