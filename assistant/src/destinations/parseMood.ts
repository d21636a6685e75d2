import type { Atlas } from '@daymark/atlas/atlas';
import { getRoot, stemWord } from '@daymark/atlas/search/stems';

import { findHomeCity } from '../info/home';
import type { Vocabulary } from '../understanding/model/vocabulary';
import { repairSpelling } from '../understanding/text/spelling';
import { type Token, tokenise } from '../understanding/text/tokens';
import { EMOJI_WORDS } from './emojiWords';
import { findPhrases } from './findPhrases';
import { inferWishes } from './inferWishes';
import { buildLexicon } from './lexicon';
import { filterMentions, type Mention } from './mentions';
import type { Mood } from './mood';
import type { MoodModel } from './moodModel';
import { WEATHER_COMPLAINTS } from './phraseTables';
import { locateArea } from './readAreas';
import { readClimate } from './readClimate';
import { readKeywords } from './readKeywords';
import { readLocation } from './readLocation';
import { readQuantities } from './readQuantities';
import { readThemes } from './readThemes';
import { type ScopedPhrase, tagScopes } from './tagScopes';

const MIN_REPAIRED_LENGTH = 4;
const MAX_TOKENS = 120;

export type MoodContext = { currentMonth: number; homeTimeZone: string };

export type MoodParser = (text: string, context: MoodContext) => Mood;

export type ParserModels = { vocabulary: Vocabulary; moodModel: MoodModel };

export function createMoodParser(
  atlas: Atlas,
  { vocabulary, moodModel }: ParserModels,
): MoodParser {
  const { profiles, postings, associationsByRoot } = atlas.getGuideIndex();
  const lexicon = buildLexicon(profiles);
  const lexiconWords = new Set([...lexicon.keys()].flatMap((phrase) => phrase.split(' ')));

  function repairToken(token: Token): Token[] {
    const stem = stemWord(token.word);
    const isKnown =
      Number.isFinite(vocabulary.rankOf(token.word)) ||
      moodModel.knownWords.has(token.word) ||
      lexiconWords.has(stem) ||
      postings.has(stem) ||
      associationsByRoot.has(getRoot(token.word));
    if (isKnown || token.word.length < MIN_REPAIRED_LENGTH) return [token];
    return repairSpelling([token], vocabulary, lexiconWords);
  }

  return (text, { currentMonth, homeTimeZone }) => {
    const tokens = tokenise(normaliseText(text)).slice(0, MAX_TOKENS).flatMap(repairToken);
    const phrases = tagScopes(findPhrases(tokens, lexicon), moodModel.scopeTagger, vocabulary);
    // Quantities come last, so that "4 hours" overrides the flight time that "weekend" implies.
    const mentions = [
      ...inferWishes(phrases, moodModel, vocabulary),
      ...phrases.flatMap(listMentions),
      ...readQuantities(tokens.map(({ word }) => word)),
    ];

    const location = readLocation(atlas, phrases, mentions, homeTimeZone);
    const hasSeason = filterMentions(mentions, 'season').length > 0;
    const seasonPlace =
      locateArea(atlas, location.includedAreas[0]) ??
      location.origin ??
      (hasSeason ? findHomeCity(atlas, homeTimeZone) : undefined);
    return {
      ...location,
      ...readThemes(mentions),
      ...readClimate(mentions, { currentMonth, latitude: seasonPlace?.lat ?? 0 }),
      keywords: readKeywords(phrases, vocabulary),
      budget: readBudget(mentions),
    };
  };
}

function normaliseText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\bw\/o(ut)?\b/gi, 'without')
    .replace(/\p{Extended_Pictographic}/gu, (emoji) => ` ${EMOJI_WORDS.get(emoji) ?? ''} `);
}

function listMentions({ text, meanings, scope }: ScopedPhrase): Mention[] {
  return meanings.map((meaning) => ({
    ...meaning,
    scope: WEATHER_COMPLAINTS.has(text) ? 'affirmed' : scope,
    text,
  }));
}

/** Any mention of a low budget asks for one, since "without going bankrupt" is negated too. */
function readBudget(mentions: Mention[]): Mood['budget'] {
  const budgets = filterMentions(mentions, 'budget');
  if (budgets.length === 0) return undefined;
  const isHigh = budgets.some(({ budget, scope }) => budget === 'high' && scope !== 'negated');
  const isLow = budgets.some(({ budget, text }) => budget === 'low' && text !== 'budget');
  return isHigh && !isLow ? 'high' : 'low';
}
