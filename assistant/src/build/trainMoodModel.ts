import { Random } from '@daymark/planner/solver/random';

import type { MoodModel } from '../destinations/moodModel';
import { Vocabulary, type VocabularyData } from '../understanding/model/vocabulary';
import { tokenise } from '../understanding/text/tokens';
import type { MoodCorpus } from './examples';
import { trainScopeTagger } from './trainScopeTagger';
import { trainWishClassifier } from './trainWishClassifier';

const SEED = 1;
/** The vocabulary ranks of the words that stand for arbitrary content. */
const NOISE_WORD_RANKS = { min: 200, max: 30_000 };

export function trainMoodModel(corpus: MoodCorpus, vocabularyData: VocabularyData): MoodModel {
  const random = new Random(SEED);
  const vocabulary = new Vocabulary(vocabularyData);
  const noiseWords = vocabularyData.words.slice(NOISE_WORD_RANKS.min, NOISE_WORD_RANKS.max);
  const texts = [
    corpus.scopeTemplates,
    corpus.sentences,
    ...corpus.clausesByWishLabel.values(),
    ...corpus.wordLinesByWishLabel.values(),
  ].flat();
  return {
    scopeTagger: trainScopeTagger(corpus, { vocabulary, noiseWords, random }),
    wishClassifier: trainWishClassifier(corpus, { vocabulary, noiseWords, random }),
    wishLabels: [...corpus.clausesByWishLabel.keys()],
    knownWords: new Set(texts.flatMap(tokenise).map(({ word }) => word)),
  };
}
