import { Random } from '@daymark/planner/solver/random';

import { type Intent, INTENTS } from '../understanding/intents';
import { clauseFeatures, termFeatures, trimmed } from '../understanding/model/features';
import type { LinearModels } from '../understanding/model/model';
import { DIMENSIONS, type Vocabulary } from '../understanding/model/vocabulary';
import type { Corpus } from './examples';
import { LinearTrainer } from './linearTrainer';
import { type Sample, Sampler } from './sampler';
import { shuffle } from './templates';
import { trainDistractorTagger } from './trainDistractorTagger';
import { trainSplitter } from './trainSplitter';

const SEED = 1;
const EPOCH_COUNT = 4;
const FEATURE_DROPOUT = 0.3;
/** Most terms are outside any phrase, so each of those counts for less. */
const OUTSIDE_PHRASE_WEIGHT = 0.6;
/** The fraction of the samples with no phrase on which the tagger trains. */
const NO_PHRASE_SAMPLE_RATE = 0.15;
const CLASSIFIER = {
  outputCount: INTENTS.length,
  bucketCount: 131_071,
  vectorLength: DIMENSIONS,
  sparseRate: 0.3,
  denseRate: 0.7,
  margin: 4,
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

export function train(corpus: Corpus, vocabulary: Vocabulary): LinearModels {
  const random = new Random(SEED);
  const sampler = new Sampler(corpus, vocabulary, random);
  const classifier = new LinearTrainer(CLASSIFIER);
  const tagger = new LinearTrainer(TAGGER);

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const samples = shuffle(sampler.drawEpoch(), random);
    for (const [step, sample] of samples.entries()) {
      // Constant for the first half of training, then a linear decay to zero.
      const rateScale = Math.min(1, 2 * (1 - (epoch + step / samples.length) / EPOCH_COUNT));
      learnIntent(classifier, sample, rateScale, random);
      const trainsTagger =
        TAGGED.includes(sample.intent) &&
        (sample.terms.some(({ isInPhrase }) => isInPhrase) || random.chance(NO_PHRASE_SAMPLE_RATE));
      if (trainsTagger) learnPhrase(tagger, sample, rateScale);
    }
  }
  const intentModel = classifier.toModel();
  return {
    classifier: intentModel,
    tagger: tagger.toModel(),
    splitter: trainSplitter(corpus, sampler, intentModel, random),
    distractorTagger: trainDistractorTagger(corpus, sampler, random),
  };
}

function learnIntent(
  classifier: LinearTrainer,
  { intent, terms }: Sample,
  rateScale: number,
  random: Random,
): void {
  const { hashes, vector } = clauseFeatures(trimmed(terms));
  const keptHashes = hashes.filter(() => !random.chance(FEATURE_DROPOUT));
  classifier.learn({ hashes: keptHashes, vector }, INTENTS.indexOf(intent), rateScale);
}

function learnPhrase(tagger: LinearTrainer, { terms }: Sample, rateScale: number): void {
  terms.forEach(({ isInPhrase }, index) =>
    tagger.learn(
      termFeatures(terms, index),
      Number(isInPhrase),
      rateScale * (isInPhrase ? 1 : OUTSIDE_PHRASE_WEIGHT),
    ),
  );
}
