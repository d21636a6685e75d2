import { filterMentions, type Mention } from './mentions';
import type { Mood } from './mood';
import { isAmbiguousCue } from './phraseTables';
import { SPECIALITY_THEMES } from './themes/specialities/specialities';
import { getTheme, NEGATION_EFFECTS } from './themes/themes';

/** The confidence in a theme that only an ambiguous cue suggests. */
const AMBIGUOUS_CONFIDENCE = 0.35;
/** The confidence in a theme that follows from negating another. */
const IMPLIED_CONFIDENCE = 0.6;
/** Added for each further phrase that names the same theme. */
const REPETITION_BONUS = 0.5;
/** An inferred theme needs a higher probability the more the text says outright. */
const MIN_PROBABILITIES = { besideMainTheme: 0.6, besideOtherMention: 0.35, alone: 0 };
/** This fraction of the minimum is subtracted, so that a theme that barely passes counts for little. */
const THRESHOLD_DISCOUNT = 0.7;
const MAX_THEME_MENTIONS = 20;

type Themes = Pick<Mood, 'likedThemes' | 'dislikedThemeIds'>;

export function readThemes(mentions: Mention[]): Themes {
  const themes: Themes = { likedThemes: new Map(), dislikedThemeIds: [] };
  const { likedThemes } = themes;

  for (const { themeId, role, scope, text } of listNamedThemes(mentions)) {
    const confidence = likedThemes.get(themeId) ?? 0;
    if (role === 'antonyms') {
      if (scope === 'negated') likedThemes.set(themeId, 1);
    } else if (scope === 'negated' || role === 'aversions') {
      addDislike(themes, themeId);
    } else if (isAmbiguousCue(text)) {
      likedThemes.set(themeId, confidence + AMBIGUOUS_CONFIDENCE);
    } else {
      likedThemes.set(themeId, Math.max(1, confidence + REPETITION_BONUS));
    }
  }

  // "Beaches but no sunbathing" is still about beaches.
  const dislikedThemeIds = themes.dislikedThemeIds.filter((id) => (likedThemes.get(id) ?? 0) < 1);
  addInferredThemes(likedThemes, mentions);
  for (const themeId of dislikedThemeIds) likedThemes.delete(themeId);
  return { likedThemes, dislikedThemeIds: [...new Set(dislikedThemeIds)] };
}

/** A phrase that names a speciality, as "gorillas" does, does not also ask for safaris in general. */
function listNamedThemes(mentions: Mention[]): Extract<Mention, { type: 'theme' }>[] {
  const themeMentions = filterMentions(mentions, 'theme')
    .filter(({ scope, probability }) => scope !== 'background' && probability === undefined)
    .slice(0, MAX_THEME_MENTIONS);
  const specialityTexts = themeMentions
    .filter(({ themeId, scope }) => themeId in SPECIALITY_THEMES && scope !== 'negated')
    .map(({ text }) => text);
  return themeMentions.filter(
    ({ themeId, text }) => themeId in SPECIALITY_THEMES || !specialityTexts.includes(text),
  );
}

function addInferredThemes(likedThemes: Themes['likedThemes'], mentions: Mention[]): void {
  const minProbability = getMinProbability(likedThemes, mentions);
  for (const { themeId, probability = 0 } of filterMentions(mentions, 'theme')) {
    const confidence = likedThemes.get(themeId) ?? 0;
    if (probability > minProbability && confidence < 1)
      likedThemes.set(
        themeId,
        Math.min(1, confidence + probability - THRESHOLD_DISCOUNT * minProbability),
      );
  }
}

function getMinProbability(likedThemes: Themes['likedThemes'], mentions: Mention[]): number {
  const hasMainTheme = [...likedThemes].some(
    ([themeId, confidence]) => confidence >= 1 && (getTheme(themeId).weight ?? 1) >= 1,
  );
  if (hasMainTheme) return MIN_PROBABILITIES.besideMainTheme;
  const hasOtherMention = mentions.some(
    ({ type, probability }) => type !== 'operator' && probability === undefined,
  );
  return hasOtherMention ? MIN_PROBABILITIES.besideOtherMention : MIN_PROBABILITIES.alone;
}

function addDislike({ likedThemes, dislikedThemeIds }: Themes, themeId: string): void {
  const effect = NEGATION_EFFECTS[themeId];
  dislikedThemeIds.push(themeId);
  if (effect?.dislikes) dislikedThemeIds.push(effect.dislikes);
  if (effect && !likedThemes.has(effect.likes)) likedThemes.set(effect.likes, IMPLIED_CONFIDENCE);
}
