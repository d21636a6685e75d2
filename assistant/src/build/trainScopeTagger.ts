import { createScopeFeatureExtractor, SCOPE_VECTOR_LENGTH } from '../destinations/scopeFeatures';
import { isTaggable, SCOPES } from '../destinations/tagScopes';
import type { LinearModel } from '../understanding/model/linear';
import type { MoodCorpus } from './examples';
import { LinearTrainer } from './linearTrainer';
import type { MoodTrainingOptions } from './moodTraining';
import { createScopeSampler } from './scopeSampler';

const SAMPLE_COUNT = 10_000;
const FEATURE_DROPOUT = 0.5;
const TAGGER = {
  outputCount: SCOPES.length,
  bucketCount: 262_139,
  vectorLength: SCOPE_VECTOR_LENGTH,
  sparseRate: 0.15,
  denseRate: 0.1,
  margin: 4,
};

export function trainScopeTagger(
  corpus: MoodCorpus,
  { vocabulary, noiseWords, random }: MoodTrainingOptions,
): LinearModel {
  const drawSample = createScopeSampler(corpus, noiseWords, random);
  const trainer = new LinearTrainer(TAGGER);
  for (let step = 0; step < SAMPLE_COUNT; step++) {
    const { phrases, scopes } = drawSample();
    const getFeatures = createScopeFeatureExtractor(phrases, vocabulary);
    for (const [index, phrase] of phrases.entries()) {
      const scope = scopes[index];
      if (!scope || !isTaggable(phrase, vocabulary)) continue;
      const { hashes, vector } = getFeatures(index);
      trainer.learn(
        { hashes: hashes.filter(() => !random.chance(FEATURE_DROPOUT)), vector },
        SCOPES.indexOf(scope),
        1 - step / SAMPLE_COUNT,
      );
    }
  }
  return trainer.toModel();
}
