import { ATMOSPHERE_THEMES } from './atmosphere';
import { CULTURE_THEMES } from './culture';
import { OUTDOOR_THEMES } from './outdoors';
import { SPECIALITY_THEMES } from './specialities/specialities';
import type { Theme } from './theme';

/** By id. */
export const THEMES: ReadonlyMap<string, Theme> = new Map(
  Object.entries({
    ...OUTDOOR_THEMES,
    ...CULTURE_THEMES,
    ...ATMOSPHERE_THEMES,
    ...SPECIALITY_THEMES,
  }),
);

export function getTheme(themeId: string): Theme {
  const theme = THEMES.get(themeId);
  if (!theme) throw new RangeError(`Unknown themeId "${themeId}"`);
  return theme;
}

type NegationEffect = { label: string; likes: string; dislikes?: string };

/** What negating a theme means, beyond avoiding it: "no crowds" asks for hidden gems. */
export const NEGATION_EFFECTS: Partial<Record<string, NegationEffect>> = {
  crowds: { label: 'fewer crowds', likes: 'hiddenGems' },
  cityBreaks: { label: 'no big cities', likes: 'nature', dislikes: 'bigCities' },
  bigCities: { label: 'no big cities', likes: 'relaxation' },
};
