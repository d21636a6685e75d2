import { dot } from '../understanding/model/algebra';
import { DIMENSIONS, type Vocabulary } from '../understanding/model/vocabulary';
import { phrases } from '../understanding/text/phrases';
import { THEMES } from './themes/themes';

/** A word is compared with a theme by the mean cosine of this many of the theme's nearest words. */
const NEIGHBOUR_COUNT = 2;
const MIN_SIMILARITY = 0.56;

export type ThemeMatcher = (word: string) => string | undefined;

/** Returns a function that finds the id of the theme nearest in meaning to a word, if any is near. */
export function createThemeMatcher(vocabulary: Vocabulary): ThemeMatcher {
  const themeVectors = [...THEMES].map(([themeId, { terms = '', cues = '' }]) => ({
    themeId,
    vectors: phrases(`${terms}, ${cues}`)
      .filter((phrase) => Number.isFinite(vocabulary.rankOf(phrase)))
      .map((phrase) => vocabulary.vectorOf([phrase])),
  }));

  return (word) => {
    const wordVector = vocabulary.vectorOf([word]);
    const [nearest] = themeVectors
      .map(({ themeId, vectors }) => ({ themeId, similarity: getSimilarity(wordVector, vectors) }))
      .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
      .sort((left, right) => right.similarity - left.similarity);
    return nearest?.themeId;
  };
}

function getSimilarity(wordVector: Float32Array, vectors: Float32Array[]): number {
  return vectors
    .map((vector) => dot(wordVector, 0, vector, 0, DIMENSIONS))
    .sort((left, right) => right - left)
    .slice(0, NEIGHBOUR_COUNT)
    .reduce((mean, cosine) => mean + cosine / NEIGHBOUR_COUNT, 0);
}
