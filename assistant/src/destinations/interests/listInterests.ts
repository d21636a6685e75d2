import type { GuideIndex } from '@daymark/atlas/search/guideIndex';

import type { Mood } from '../mood';
import { getTheme } from '../themes/themes';
import { createExampleInterest } from './exampleInterest';
import type { Interest, Interests } from './interest';
import { createKeywordInterest } from './keywordInterest';
import { createThemeInterest } from './themeInterest';

const CONFLICT_WEIGHT = 0.5;
const MIN_CONFLICT_CONFIDENCE = 0.7;
const MAX_HINT_CONFIDENCE = 0.5;
/** A hint is more likely noise than a wish if it weighs less than this share of the heaviest interest. */
const MIN_HINT_WEIGHT_RATIO = 0.15;

export type InterestLister = (mood: Mood) => Interests;

export function createInterestLister(index: GuideIndex): InterestLister {
  // Finding a theme's evidence is the slowest part of a request, and there are only a few hundred themes.
  const themeInterests = new Map<string, Interest>();

  function getThemeInterest(themeId: string): Interest {
    const interest = themeInterests.get(themeId) ?? createThemeInterest(index, themeId);
    themeInterests.set(themeId, interest);
    return interest;
  }

  function toLike([themeId, confidence]: [string, number]): Interest {
    const interest = getThemeInterest(themeId);
    return {
      ...interest,
      weight: confidence * interest.weight,
      isHint: confidence < MAX_HINT_CONFIDENCE,
    };
  }

  return (mood) => {
    const likes = [
      ...mood.exampleAreas.map((area) => createExampleInterest(index, area)),
      createKeywordInterest(index, mood.keywords),
      ...[...mood.likedThemes].map(toLike),
    ].filter((like) => like !== undefined);
    return {
      likes: dropWeakHints(likes),
      dislikes: [...getDislikeWeights(mood)].map(([themeId, weight]) => ({
        ...getThemeInterest(themeId),
        weight,
      })),
    };
  };
}

function dropWeakHints(likes: Interest[]): Interest[] {
  const minHintWeight = MIN_HINT_WEIGHT_RATIO * Math.max(...likes.map(({ weight }) => weight));
  return likes.filter(({ isHint, weight }) => !isHint || weight >= minHintWeight);
}

/** By theme id, for the themes that are ruled out and those that conflict with a liked one. */
function getDislikeWeights({ likedThemes, dislikedThemeIds }: Mood): Map<string, number> {
  const conflictIds = [...likedThemes]
    .filter(([, confidence]) => confidence >= MIN_CONFLICT_CONFIDENCE)
    .flatMap(([themeId]) => getTheme(themeId).conflicts ?? [])
    .filter((themeId) => !likedThemes.has(themeId));
  return new Map([
    ...conflictIds.map((themeId) => [themeId, CONFLICT_WEIGHT] as const),
    ...dislikedThemeIds.map((themeId) => [themeId, 1] as const),
  ]);
}
