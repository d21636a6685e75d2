import { isEdit, isQuestion } from '../intents';
import { softmax } from '../model/algebra';
import { type Input, toSparseFeatures } from '../model/features';
import { type Features, type LinearModel, scoreCandidates } from '../model/linear';
import { classify, type LinearModels } from '../model/model';
import { phrases } from '../text/phrases';
import { findSeparators, type Range } from './segments';
import { hasEditVerb } from './stance';

/** A separator that may end one request and start another. */
export type SplitCandidate = { separator: Range; features: Features };

/** What the features use of the text on one side of a separator. */
type Side = { words: string[]; types: string; intent: string; family: string };

const MIN_CONFIDENT_CHANCE = 0.6;
/** A message with more separators is a story or a paste, and is read as one request. */
const MAX_SEPARATORS = 16;
const RUN_ON_WORDS = phrases(
  'an, oh, um, next, second, secondly, lastly, make, no, we, i, can, longer, shorter, more, less, extend, shorten, @choice, @meal',
);
const KEY_TYPES = phrases('@item, @venue, @outing, @meal, @nth, @kind, @day, @time, @minutes');

/** The range of each request, found by splitting at the likeliest boundary while a split has a probability above `threshold`. */
export function splitRequests(
  models: LinearModels,
  inputs: Input[],
  [from, to]: Range,
  threshold: number,
): Range[] {
  const candidates = listSplitCandidates(models.classifier, inputs.slice(from, to));
  const scores = scoreCandidates(
    models.splitter,
    candidates.map(({ features }) => features),
  );
  const probabilities = [...softmax(scores)];
  const splitProbability = 1 - (probabilities.pop() ?? 1);
  const best = candidates[probabilities.indexOf(Math.max(...probabilities))];
  if (!best || splitProbability < threshold) return [[from, to]];
  return [
    ...splitRequests(models, inputs, [from, from + best.separator[0]], threshold),
    ...splitRequests(models, inputs, [from + best.separator[1], to], threshold),
  ];
}

export function listSplitCandidates(classifier: LinearModel, inputs: Input[]): SplitCandidate[] {
  const separators = findSplitPoints(inputs.map(({ symbol }) => symbol));
  if (separators.length > MAX_SEPARATORS || listTypes(inputs) === '') return [];
  return separators.map((separator, index) => {
    const [from, to] = separator;
    const left = describeSide(classifier, inputs.slice(0, from));
    const right = describeSide(classifier, inputs.slice(to));
    const joiner = inputs
      .slice(from, to)
      .flatMap(({ words }) => words)
      .join(' ');
    const previousTypes = listTypes(inputs.slice(separators[index - 1]?.[1] ?? 0, from));
    const nextTypes = listTypes(inputs.slice(to, separators[index + 1]?.[0]));
    const groups = [
      [''],
      [joiner],
      [`${joiner} ${right.words[0]}`],
      [`${left.words.at(-1)} ${joiner} ${right.words.slice(0, 2)}`],
      [`${left.words.slice(-2)}`],
      [`${right.words.slice(0, 2)}`, `${right.words.slice(0, 3)}`],
      [`${left.types} ${right.types}`],
      [`${previousTypes} ${joiner}`],
      [`${joiner} ${nextTypes}`],
      [`${left.intent} ${right.intent}`, `${left.intent} ${right.intent} ${right.types}`],
      [`${left.family} ${right.family}`, `${left.family} ${joiner} ${right.family}`],
      ...[left, right].flatMap(({ words, types, intent, family }) => [
        [types, intent, family, `${intent} ${types}`, `${family} ${types}`],
        [...new Set(words)],
      ]),
    ];
    return { separator, features: toSparseFeatures(groups) };
  });
}

/** The separators, and the points where dictation may run from one request into the next. */
function findSplitPoints(symbols: string[]): Range[] {
  const separators = findSeparators(symbols);
  const runOns = symbols.flatMap((symbol, index): Range[] => {
    const isRunOn =
      symbols[index - 1]?.startsWith('@') &&
      index < symbols.length - 1 &&
      (RUN_ON_WORDS.includes(symbol) || hasEditVerb([symbol])) &&
      !separators.some(([from]) => from === index);
    return isRunOn ? [[index, index]] : [];
  });
  return [...separators, ...runOns].sort((a, b) => a[0] - b[0]);
}

function describeSide(classifier: LinearModel, inputs: Input[]): Side {
  const words = inputs.map(({ symbol, cue }) => cue ?? symbol);
  const types = listTypes(inputs);
  // With no entity or pronoun, a side is rarely a request, and skipping it saves much of the training time.
  const [best] =
    types !== '' || words.includes('it') || words.includes('what')
      ? classify(classifier, inputs)
      : [];
  if (!best) return { words, types, intent: 'none', family: 'none' };
  const family = isEdit(best.intent) ? 'edit' : isQuestion(best.intent) ? 'question' : 'talk';
  return {
    words,
    types,
    intent: best.intent,
    family: `${family} ${best.chance > MIN_CONFIDENT_CHANCE}`,
  };
}

function listTypes(inputs: Input[]): string {
  return KEY_TYPES.filter((type) => inputs.some(({ symbol }) => symbol === type)).join();
}
