import { Random } from '@daymark/planner/solver/random';

import { type Intent, INTENTS } from '../understanding/intents';
import { clauseFeatures, termFeatures, toInputs, trimmed } from '../understanding/model/features';
import type { ModelFile } from '../understanding/model/model';
import { DIMENSIONS, type Vocabulary } from '../understanding/model/vocabulary';
import type { Corpus } from './examples';
import { LinearTrainer } from './linearTrainer';
import { Sampler } from './sampler';

const SEED = 1;
const EPOCH_COUNT = 7;
/** The tagger's task is easier, so it trains only in the last epochs. */
const FIRST_TAGGER_EPOCH = 4;
const FEATURE_DROPOUT = 0.5;
/** Most terms are outside any phrase, so each of those counts for less. */
const OUTSIDE_PHRASE_WEIGHT = 0.4;
const CLASSIFIER = {
  outputCount: INTENTS.length,
  bucketCount: 131_071,
  vectorLength: DIMENSIONS,
  sparseRate: 0.45,
  denseRate: 1,
};
const TAGGER = {
  outputCount: 2,
  bucketCount: 65_521,
  vectorLength: 3 * DIMENSIONS,
  sparseRate: 0.4,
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
  const sampler = new Sampler(corpus, random);
  const classifier = new LinearTrainer(CLASSIFIER);
  const tagger = new LinearTrainer(TAGGER);

  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    const samples = shuffle(sampler.drawEpoch(), random);
    samples.forEach(({ intent, terms }, step) => {
      // Constant for the first half of training, then a linear decay to zero.
      const rateScale = Math.min(1, 2 * (1 - (epoch + step / samples.length) / EPOCH_COUNT));
      const inputs = toInputs(terms, vocabulary);
      const { hashes, vector } = clauseFeatures(trimmed(inputs));
      const keptHashes = hashes.filter(() => !random.chance(FEATURE_DROPOUT));
      classifier.learn({ hashes: keptHashes, vector }, INTENTS.indexOf(intent), rateScale);

      if (epoch < FIRST_TAGGER_EPOCH || !TAGGED.includes(intent)) return;
      terms.forEach(({ isInPhrase }, index) =>
        tagger.learn(
          termFeatures(inputs, index),
          Number(isInPhrase),
          rateScale * (isInPhrase ? 1 : OUTSIDE_PHRASE_WEIGHT),
        ),
      );
    });
  }
  return { classifier: classifier.toModel(), tagger: tagger.toModel() };
}

function shuffle<Item>(items: Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, key: random.next() }))
    .sort((a, b) => a.key - b.key)
    .map(({ item }) => item);
}
