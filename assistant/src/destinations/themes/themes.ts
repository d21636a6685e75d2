import { ATMOSPHERE_THEMES } from './atmosphere';
import { CULTURE_THEMES } from './culture';
import { OUTDOOR_THEMES } from './outdoors';
import type { Theme } from './theme';

/** By id. atlas/data/reputations.yaml lists the guides that are known for each. */
export const THEMES: ReadonlyMap<string, Theme> = new Map(
  Object.entries({ ...OUTDOOR_THEMES, ...CULTURE_THEMES, ...ATMOSPHERE_THEMES }),
);

type NegationEffect = { label: string; likes: string; dislikes?: string };

/** What negating a theme means, beyond avoiding it: "no crowds" asks for hidden gems. */
export const NEGATION_EFFECTS: Partial<Record<string, NegationEffect>> = {
  crowds: { label: 'fewer crowds', likes: 'hiddenGems' },
  cityBreaks: { label: 'no big cities', likes: 'nature', dislikes: 'bigCities' },
  bigCities: { label: 'no big cities', likes: 'relaxation' },
};
