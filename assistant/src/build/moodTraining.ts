import type { Random } from '@daymark/planner/solver/random';

import type { Vocabulary } from '../understanding/model/vocabulary';

export type MoodTrainingOptions = {
  vocabulary: Vocabulary;
  /** Words that stand for arbitrary content, the commonest first. */
  noiseWords: string[];
  random: Random;
};
