import { Random } from '@daymark/planner/solver/random';

import { type Intent, INTENTS } from '../understanding/intents';
import { clauseFeatures, termFeatures, trimmed } from '../understanding/model/features';
import type { ModelFile } from '../understanding/model/model';
import { DIMENSIONS, type Vocabulary } from '../understanding/model/vocabulary';
import type { Corpus } from './examples';
import { LinearTrainer } from './linearTrainer';
import { type Sample, Sampler } from './sampler';
import { shuffle } from './templates';

const SEED = 1;
const EPOCH_COUNT = 5;
/** A sample with a larger squared error is repeated in the next epoch, so that rare phrasings are learnt. */
const REPLAY_ERROR = 0.25;
const FEATURE_DROPOUT = 0.5;
/** Most terms are outside any phrase, so each of those counts for less. */
const OUTSIDE_PHRASE_WEIGHT = 0.6;
/** The fraction of the samples with no phrase on which the tagger trains. */
const NO_PHRASE_SAMPLE_RATE = 0.4;
const CLASSIFIER = {
  outputCount: INTENTS.length,
  bucketCount: 131_071,
  vectorLength: DIMENSIONS,
  sparseRate: 0.5,
  denseRate: 1,
};
const TAGGER = {
  outputCount: 2,
  bucketCount: 65_521,
  vectorLength: 3 * DIMENSIONS,
  sparseRate: 0.7,
  denseRate: 1,
};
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

export function train(
  corpus: Corpus,
  vocabulary: Vocabulary,
): Pick<ModelFile, 'classifier' | 'tagger'> {
  const random = new Random(SEED);
  const sampler = new Sampler(corpus, vocabulary, random);
  const classifier = new LinearTrainer(CLASSIFIER);
  const tagger = new LinearTrainer(TAGGER);

  let hardSamples: Sample[] = [];
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const samples = shuffle([...sampler.drawEpoch(), ...hardSamples], random);
    hardSamples = [];
    for (const [step, sample] of samples.entries()) {
      // Constant for the first half of training, then a linear decay to zero.
      const rateScale = Math.min(1, 2 * (1 - (epoch + step / samples.length) / EPOCH_COUNT));
      const error = learnIntent(classifier, sample, rateScale, random);
      const trainsTagger =
        TAGGED.includes(sample.intent) &&
        (sample.terms.some(({ isInPhrase }) => isInPhrase) || random.chance(NO_PHRASE_SAMPLE_RATE));
      const taggerError = trainsTagger ? learnPhrase(tagger, sample, rateScale) : 0;
      if (Math.max(error, taggerError) > REPLAY_ERROR) hardSamples.push(sample);
    }
  }
  return { classifier: classifier.toModel(), tagger: tagger.toModel() };
}

function learnIntent(
  classifier: LinearTrainer,
  { intent, terms }: Sample,
  rateScale: number,
  random: Random,
): number {
  const { hashes, vector } = clauseFeatures(trimmed(terms));
  const keptHashes = hashes.filter(() => !random.chance(FEATURE_DROPOUT));
  return classifier.learn({ hashes: keptHashes, vector }, INTENTS.indexOf(intent), rateScale);
}

/** Returns the largest squared error among the sample's terms. */
function learnPhrase(tagger: LinearTrainer, { terms }: Sample, rateScale: number): number {
  const errors = terms.map(({ isInPhrase }, index) =>
    tagger.learn(
      termFeatures(terms, index),
      Number(isInPhrase),
      rateScale * (isInPhrase ? 1 : OUTSIDE_PHRASE_WEIGHT),
    ),
  );
  return Math.max(0, ...errors);
}
