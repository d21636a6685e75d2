import { stemWord } from '@daymark/atlas/search/stems';

import { filterMentions, type Mention } from './mentions';
import type { Mood } from './mood';
import { AMBIGUOUS_CUES } from './phraseTables';
import type { ScopedPhrase } from './resolveScopes';
import { SPECIALITY_THEMES } from './themes/specialities';
import { getTheme, NEGATION_EFFECTS } from './themes/themes';
import type { ThemeMatcher } from './themeVectors';

/** The confidence in a theme that only word vectors or an ambiguous cue suggest. */
const INFERRED_CONFIDENCE = 0.35;
/** The confidence in a theme that follows from negating another. */
const IMPLIED_CONFIDENCE = 0.6;
/** Added for each further phrase that names the same theme. */
const REPETITION_BONUS = 0.5;
const MAX_THEME_MENTIONS = 20;

type Themes = Pick<Mood, 'likedThemes' | 'dislikedThemeIds' | 'keywords'>;

/** `rareWords` are the uncommon words of the text that are neither in the lexicon nor negated. */
export function readThemes(
  mentions: Mention[],
  rareWords: ScopedPhrase[],
  matchTheme: ThemeMatcher,
): Themes {
  const themes: Themes = { likedThemes: new Map(), dislikedThemeIds: [], keywords: [] };

  const themeMentions = listThemeMentions(mentions);
  const hasPlainCue = themeMentions.some(
    ({ text, scope, role }) => scope !== 'negated' && role !== 'antonyms' && !isAmbiguous(text),
  );

  for (const { themeId, role, scope, text } of themeMentions) {
    const isNegated = scope === 'negated';
    if (role === 'antonyms') {
      if (isNegated) themes.likedThemes.set(themeId, 1);
    } else if (isNegated || role === 'aversions') {
      addDislike(themes, themeId);
    } else if (hasPlainCue && isAmbiguous(text)) {
      if (!themes.likedThemes.has(themeId)) themes.likedThemes.set(themeId, INFERRED_CONFIDENCE);
    } else {
      const earlierConfidence = themes.likedThemes.get(themeId) ?? 0;
      themes.likedThemes.set(themeId, Math.max(1, earlierConfidence + REPETITION_BONUS));
      if (role === 'terms' && !themes.keywords.some(({ phrase }) => phrase === text))
        themes.keywords.push({ phrase: text, themeId });
    }
  }

  // Beside a main theme, unknown words are more often noise than a further wish.
  const hasMainTheme = [...themes.likedThemes].some(
    ([themeId, confidence]) => confidence * (getTheme(themeId).weight ?? 1) >= 1,
  );
  for (const { text } of hasMainTheme ? [] : rareWords) {
    themes.keywords.push({ phrase: text });
    const themeId = matchTheme(text);
    if (themeId && !themes.likedThemes.has(themeId))
      themes.likedThemes.set(themeId, INFERRED_CONFIDENCE);
  }

  // "Beaches but no sunbathing" is still about beaches.
  const dislikedThemeIds = themes.dislikedThemeIds.filter(
    (id) => (themes.likedThemes.get(id) ?? 0) < 1,
  );
  for (const themeId of dislikedThemeIds) themes.likedThemes.delete(themeId);
  return { ...themes, dislikedThemeIds: [...new Set(dislikedThemeIds)] };
}

/** A phrase that names a speciality, as "gorillas" does, does not also ask for safaris in general. */
function listThemeMentions(mentions: Mention[]): Extract<Mention, { type: 'theme' }>[] {
  const themeMentions = filterMentions(mentions, 'theme').slice(0, MAX_THEME_MENTIONS);
  const specialityTexts = themeMentions
    .filter(({ themeId, scope }) => themeId in SPECIALITY_THEMES && scope !== 'negated')
    .map(({ text }) => text);
  return themeMentions.filter(
    ({ themeId, text }) => themeId in SPECIALITY_THEMES || !specialityTexts.includes(text),
  );
}

function isAmbiguous(cue: string): boolean {
  return AMBIGUOUS_CUES.has(cue) || AMBIGUOUS_CUES.has(stemWord(cue));
}

function addDislike({ likedThemes, dislikedThemeIds }: Themes, themeId: string): void {
  const effect = NEGATION_EFFECTS[themeId];
  dislikedThemeIds.push(themeId);
  if (effect?.dislikes) dislikedThemeIds.push(effect.dislikes);
  if (effect && !likedThemes.has(effect.likes)) likedThemes.set(effect.likes, IMPLIED_CONFIDENCE);
}
