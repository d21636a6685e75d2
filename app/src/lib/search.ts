import type { Sight } from '@daymark/core/places/venue';
import { foldText } from '@daymark/core/text';

import { venueWords } from '@/words/venue';

/** Whether each typed word begins a word of the names, whatever the case and accents. */
export function matchesSearch(query: string, names: string[]): boolean {
  const text = ` ${foldText(names.join(' '))}`;
  return foldText(query)
    .split(' ')
    .every((word) => text.includes(` ${word}`));
}

export function matchesSight(query: string, { name, aliases, areaName, category }: Sight): boolean {
  return matchesSearch(query, [name, ...aliases, areaName, venueWords.categories[category]]);
}
