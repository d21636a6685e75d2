import type { Place } from '@daymark/core/places/place';
import { z } from 'zod';

import { getRankScore, type GuideProfile } from '../search/guideIndex';
import { nameListSchema, readDataFile } from './readDataFile';

const DEFAULT_COST_LEVEL = 3;

const listsByLevelSchema = z.record(z.string().regex(/^[1-5]$/), nameListSchema);
const costsSchema = z.strictObject({ countries: listsByLevelSchema, guides: listsByLevelSchema });

export type GuideRatings = Pick<GuideProfile, 'costLevel' | 'popularity' | 'reputations'>;

/** Reads costs.yaml, popularity.yaml and reputations.yaml. A guide need not be listed in any. */
export function readGuideRatings(): (place: Place) => GuideRatings {
  const costs = readDataFile('costs.yaml', costsSchema);
  const popularIds = readDataFile('popularity.yaml', nameListSchema);
  const idsByTheme = readDataFile('reputations.yaml', z.record(z.string(), nameListSchema));

  return ({ id, country }) => ({
    costLevel:
      findLevel(costs.guides, id) ?? findLevel(costs.countries, country) ?? DEFAULT_COST_LEVEL,
    popularity: getRankScore(popularIds, id),
    reputations: new Map(
      Object.entries(idsByTheme)
        .filter(([, ids]) => ids.includes(id))
        .map(([themeId, ids]) => [themeId, getRankScore(ids, id)]),
    ),
  });
}

function findLevel(listsByLevel: Record<string, string[]>, key: string): number | undefined {
  const [level] = Object.entries(listsByLevel).find(([, keys]) => keys.includes(key)) ?? [];
  return level === undefined ? undefined : Number(level);
}
