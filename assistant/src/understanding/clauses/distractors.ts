import { roleAfter } from '../entities/roles';
import type { Intent } from '../intents';
import { type Input, toSparseFeatures } from '../model/features';
import { type Features, type LinearModel, scoreLinear } from '../model/linear';
import { phrases } from '../text/phrases';
import { splitSegments } from './segments';

// A distractor is a day, time or duration that is not the one requested: the 9 of "we land at 9, so do the zoo on Friday".

/** The intents whose examples mark their distractors. */
export const DISTRACTOR_INTENTS: Intent[] = [
  'move',
  'add',
  'earlier',
  'later',
  'longer',
  'shorter',
  'late-start',
  'early-finish',
  'day-trip',
  'slower',
  'fuller',
  'free',
];

export const TEMPORAL_SYMBOLS = phrases('@day, @time, @part, @minutes');
const SUBJECT_SYMBOLS = phrases('@item, @venue, @outing, @meal, @kind, @nth');

/** The indexes of the distractors among the terms of one request. */
export function findDistractors(model: LinearModel, inputs: Input[], intent: Intent): number[] {
  if (!DISTRACTOR_INTENTS.includes(intent)) return [];
  return listDistractorCandidates(inputs, intent).flatMap(({ index, features }) => {
    const [requested = 0, distractor = 0] = scoreLinear(model, features);
    return distractor > requested ? index : [];
  });
}

/** The temporal terms, except those that a word such as "from" or "instead" already explains. */
export function listDistractorCandidates(
  inputs: Input[],
  intent: Intent,
): { index: number; features: Features }[] {
  const symbols = inputs.map(({ symbol }) => symbol);
  return symbols.flatMap((symbol, index) =>
    TEMPORAL_SYMBOLS.includes(symbol) &&
    !['from', 'instead', 'except'].includes(roleAfter(symbols.slice(0, index)))
      ? { index, features: getFeatures(inputs, index, intent) }
      : [],
  );
}

function getFeatures(inputs: Input[], index: number, intent: Intent): Features {
  const words = inputs.map(({ symbol, cue }) => cue ?? symbol);
  const [from, to] = splitSegments(inputs.map(({ symbol }) => symbol)).find(
    ([, end]) => index < end,
  ) ?? [0, words.length];
  const type = words[index] ?? '';
  const rivals = type === '@time' || type === '@part' ? ['@time', '@part'] : [type];
  const locate = (symbols: string[]): string =>
    [words.slice(0, from), words.slice(from, index), words.slice(index + 1, to), words.slice(to)]
      .map((part) => Number(part.some((word) => symbols.includes(word))))
      .join('');
  const [rival, temporal, subject] = [rivals, TEMPORAL_SYMBOLS, SUBJECT_SYMBOLS].map(locate);
  const getWindow = (start: number, end: number): string =>
    words.slice(Math.max(index + start, 0), index + end).join();
  return toSparseFeatures([
    ['', `${type} ${intent}`, `${type} ${intent} ${rival}`],
    [`${rival}`, `${type} ${rival}`, `${rival} ${subject}`],
    [`${type} ${temporal}`, `${type} ${temporal} ${subject}`],
    [`${words[from - 1]}`, `${words[from - 1]} ${rival}`],
    [`${words[to]} ${temporal}`, `${words[to]} ${words[to + 1]}`],
    [getWindow(-1, 0), getWindow(-2, 0), getWindow(-1, 1), getWindow(-3, -1)],
    [getWindow(1, 2), getWindow(1, 3), getWindow(0, 2)],
    words.slice(from, index),
    words.slice(index + 1, to),
    words.slice(to),
  ]);
}
