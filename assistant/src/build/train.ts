import { Random } from '@daymark/planner/solver/random';

import { type Intent, INTENTS } from '../understanding/intents';
import { cueOf } from '../understanding/model/cues';
import { clauseFeatures, termFeatures, toInputs, trimmed } from '../understanding/model/features';
import { type Classifier, type ModelFile, scoreBoth, vote } from '../understanding/model/model';
import type { Network } from '../understanding/model/network';
import { DIMENSIONS, type Vocabulary } from '../understanding/model/vocabulary';
import type { Corpus, Example } from './examples';
import { blankLinear, type LearningLinear, learnLinear, quantise } from './learnLinear';
import { blankNetwork, learnNetwork } from './learnNetwork';
import { drawSamples, type Sample } from './sampler';

const SEED = 1;
const EPOCHS = 8;
/** After these the confidence is calibrated, and the examples held out for that join the rest. */
const EPOCHS_BEFORE_CALIBRATION = 6;
const HELD_OUT_ONE_IN = 12;
const RATES = { linear: 0.12, network: 0.03, inPhrase: 0.2, outOfPhrase: 0.08 };
const BUCKETS = { classifier: 131_071, tagger: 65_521 };
const FEATURE_DROPOUT = 0.45;
/** A rarer word keeps its own vector, so that it stays beside the unseen words that are like it. */
const FEWEST_USES_TO_CORRECT = 8;
const SHARES = Array.from({ length: 12 }, (_, step) => 0.2 + step / 10);
const TAGGED: Intent[] = [
  'add',
  'swap',
  'note',
  'closed',
  'day-trip',
  'move',
  'amend',
  'find-food',
  'find-errand',
];

type Learners = { linear: LearningLinear; network: Network; tagger: LearningLinear };

export type Trained = Pick<ModelFile, 'classifier' | 'tagger'> & { heldOutAccuracy: number };

export function train({ examples, slots }: Corpus, vocabulary: Vocabulary): Trained {
  const random = new Random(SEED);
  const draw = (some: Example[]): Sample[] =>
    some.flatMap((example) => drawSamples(example, slots, random));
  const learners: Learners = {
    linear: blankLinear(INTENTS.length, BUCKETS.classifier, DIMENSIONS),
    network: blankNetwork(commonSymbols(draw(examples)), random),
    tagger: blankLinear(2, BUCKETS.tagger, 3 * DIMENSIONS),
  };
  const runEpochs = (some: Example[], from: number, to: number): void => {
    for (let epoch = from; epoch < to; epoch++) {
      shuffled(draw(some), random).forEach((sample, step, all) =>
        learn(learners, sample, vocabulary, 1 - (epoch + step / all.length) / EPOCHS, random),
      );
    }
  };

  const heldOut = examples.filter((_, index) => index % HELD_OUT_ONE_IN === 0);
  runEpochs(
    examples.filter((_, index) => index % HELD_OUT_ONE_IN !== 0),
    0,
    EPOCHS_BEFORE_CALIBRATION,
  );
  const { shares, accuracy } = calibrate(learners, draw(heldOut), vocabulary);
  runEpochs([...examples, ...heldOut, ...heldOut], EPOCHS_BEFORE_CALIBRATION, EPOCHS);
  return {
    classifier: { linear: quantise(learners.linear), network: learners.network, shares },
    tagger: quantise(learners.tagger),
    heldOutAccuracy: accuracy,
  };
}

function learn(
  { linear, network, tagger }: Learners,
  sample: Sample,
  vocabulary: Vocabulary,
  pace: number,
  random: Random,
): void {
  const inputs = toInputs(sample.terms, vocabulary);
  const clause = trimmed(inputs);
  const answer = INTENTS.indexOf(sample.intent);
  const { hashes, vector } = clauseFeatures(clause);
  learnLinear(
    linear,
    { hashes: hashes.filter(() => !random.chance(FEATURE_DROPOUT)), vector },
    answer,
    RATES.linear * pace,
  );
  learnNetwork(network, clause, answer, RATES.network * pace, random);
  if (!TAGGED.includes(sample.intent)) return;
  sample.isInPhrase.forEach((isIn, at) =>
    learnLinear(
      tagger,
      termFeatures(inputs, at),
      Number(isIn),
      (isIn ? RATES.inPhrase : RATES.outOfPhrase) * pace,
    ),
  );
}

/** Finds the shares of the vote under which the right answers are likeliest. */
function calibrate(
  learners: Learners,
  samples: Sample[],
  vocabulary: Vocabulary,
): { shares: Classifier['shares']; accuracy: number } {
  const scored = samples.map(({ terms, intent }) => ({
    scores: scoreBoth(learners, toInputs(terms, vocabulary)),
    answer: INTENTS.indexOf(intent),
  }));
  const { shares } = SHARES.flatMap((linear) =>
    SHARES.map((network): Classifier['shares'] => [linear, network]),
  )
    .map((pair) => ({
      shares: pair,
      loss: scored.reduce(
        (sum, { scores, answer }) => sum - Math.log(vote(scores, pair)[answer] ?? 0),
        0,
      ),
    }))
    .reduce((best, each) => (each.loss < best.loss ? each : best));
  const right = scored.filter(({ scores, answer }) => {
    const chances = vote(scores, shares);
    return chances[answer] === Math.max(...chances);
  });
  return { shares, accuracy: right.length / scored.length };
}

function commonSymbols(samples: Sample[]): string[] {
  return [
    ...tally(
      samples.flatMap(({ terms }) =>
        terms.flatMap(({ symbol }) => [symbol, cueOf(symbol) ?? []].flat()),
      ),
    ),
  ]
    .filter(([, uses]) => uses >= FEWEST_USES_TO_CORRECT)
    .map(([symbol]) => symbol);
}

export function tally(words: string[]): Map<string, number> {
  const uses = new Map<string, number>();
  for (const word of words) uses.set(word, (uses.get(word) ?? 0) + 1);
  return uses;
}

function shuffled<Item>(items: Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, key: random.next() }))
    .sort((a, b) => a.key - b.key)
    .map(({ item }) => item);
}
