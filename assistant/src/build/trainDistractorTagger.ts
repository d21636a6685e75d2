import type { Random } from '@daymark/planner/solver/random';

import { DISTRACTOR_INTENTS, listDistractorCandidates } from '../understanding/clauses/distractors';
import type { LinearModel } from '../understanding/model/linear';
import type { Corpus } from './examples';
import { LinearTrainer } from './linearTrainer';
import type { Sampler } from './sampler';
import { shuffle } from './templates';

const EPOCH_COUNT = 6;
const DRAWS_PER_MARKED_TEMPLATE = 20;
const TAGGER = {
  outputCount: 2,
  bucketCount: 131_071,
  vectorLength: 0,
  sparseRate: 0.2,
  denseRate: 0,
};

/** Trains on the days and times that the examples mark with `~`. */
export function trainDistractorTagger(
  { examples }: Corpus,
  sampler: Sampler,
  random: Random,
): LinearModel {
  const filled = examples
    .filter(({ intent }) => DISTRACTOR_INTENTS.includes(intent))
    .flatMap(({ intent, template }) =>
      Array.from({ length: template.includes('~') ? DRAWS_PER_MARKED_TEMPLATE : 1 }, () => ({
        intent,
        terms: sampler.parse(template),
      })),
    );
  const samples = [...filled, ...sampler.messages]
    .filter(({ intent }) => DISTRACTOR_INTENTS.includes(intent))
    .flatMap(({ intent, terms }) =>
      listDistractorCandidates(terms, intent).map(({ index, features }) => ({
        features,
        label: Number(terms[index]?.isDistractor),
      })),
    );

  const trainer = new LinearTrainer(TAGGER);
  for (let epoch = 0; epoch < EPOCH_COUNT; epoch++) {
    for (const { features, label } of shuffle(samples, random))
      trainer.learn(features, label, 1 - epoch / EPOCH_COUNT);
  }
  return trainer.toModel();
}
