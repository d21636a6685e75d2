import type { Atlas } from '@daymark/atlas/atlas';
import { stemWord } from '@daymark/atlas/search/stems';
import type { Place } from '@daymark/core/places/place';
import { foldText } from '@daymark/core/text';

import type { Vocabulary } from '../understanding/model/vocabulary';
import { repairSpelling } from '../understanding/text/spelling';
import { isWord, type Token, tokenise } from '../understanding/text/tokens';
import { findPhrases } from './findPhrases';
import { buildLexicon } from './lexicon';
import { filterMentions, type Mention } from './mentions';
import type { Area, Mood } from './mood';
import { readAreas } from './readAreas';
import { readClimate } from './readClimate';
import { readQuantities } from './readQuantities';
import { readThemes } from './readThemes';
import { resolveScopes, type ScopedPhrase } from './resolveScopes';
import { createThemeMatcher } from './themeVectors';

/** Words more common than this say nothing about a destination unless the lexicon has them. */
const MIN_RARE_WORD_RANK = 3000;
const MIN_RARE_WORD_LENGTH = 3;
const MAX_RARE_WORDS = 12;
const MAX_TOKENS = 120;
/** Uncommon words that any request for a trip may contain. */
const GENERIC_WORD =
  /^(somewhere|anywhere|everywhere|someplace|vacation|holiday|getaway|destination|travell?(ing|er)|suggest(ion)?|recommend(ation)?|amazing|awesome|lovely|gorgeous|stunning|incredible|decent|proper(ly)?|obsessed|honestly|basically|literally|preferably|absolutely|definitely|whatever|hello|hey|thank|etc|mum|mom|dad|girlfriend|boyfriend|birthday|lunch|dinner|breakfast|surprise|nice|fun|stuff|ourselve|myself)$/;

export type MoodContext = { currentMonth: number; homeCity?: Place };

export type MoodParser = (text: string, context: MoodContext) => Mood;

export function createMoodParser(atlas: Atlas, vocabulary: Vocabulary): MoodParser {
  const { profiles, postings } = atlas.getGuideIndex();
  const lexicon = buildLexicon(profiles);
  const lexiconWords = new Set([...lexicon.keys()].flatMap((phrase) => phrase.split(' ')));
  const matchTheme = createThemeMatcher(vocabulary);

  function repairToken(token: Token): Token[] {
    const stem = stemWord(token.word);
    const isKnown =
      Number.isFinite(vocabulary.rankOf(token.word)) ||
      lexiconWords.has(stem) ||
      postings.has(stem);
    return isKnown ? [token] : repairSpelling([token], vocabulary, lexiconWords);
  }

  function isRareWord({ text, meanings }: ScopedPhrase): boolean {
    const isContentWord =
      isWord(text) && text.length >= MIN_RARE_WORD_LENGTH && !GENERIC_WORD.test(stemWord(text));
    return meanings.length === 0 && isContentWord && vocabulary.rankOf(text) >= MIN_RARE_WORD_RANK;
  }

  /** The best-known place in an area. */
  function locateArea(area: Area | undefined): Place | undefined {
    return area && (profiles.find(area.contains)?.place ?? atlas.searchPlaces(area.name)[0]);
  }

  /** A town that has no guide, as in "from Leeds". */
  function findOriginTown(rareWords: ScopedPhrase[]): Place | undefined {
    const townName = rareWords.find(({ scope }) => scope === 'origin')?.text;
    if (!townName) return undefined;
    return atlas.searchPlaces(townName).find(({ name }) => foldText(name) === townName);
  }

  return (text, { currentMonth, homeCity }) => {
    const tokens = tokenise(text.normalize('NFKC').replace(/\p{Cf}/gu, ''))
      .slice(0, MAX_TOKENS)
      .flatMap(repairToken);
    const phrases = resolveScopes(findPhrases(tokens, lexicon));
    const mentions = listMentions(phrases, tokens);
    const rareWords = phrases.filter(isRareWord).slice(0, MAX_RARE_WORDS);

    const { originArea, ...areas } = readAreas(mentions);
    const origin = locateArea(originArea) ?? findOriginTown(rareWords) ?? homeCity;
    const latitude = (locateArea(areas.includedAreas[0]) ?? origin)?.lat ?? 0;
    const maxHours = filterMentions(mentions, 'flight-limit').at(-1)?.maxHours;
    return {
      ...areas,
      ...readThemes(
        mentions,
        rareWords.filter(({ scope }) => scope !== 'origin'),
        matchTheme,
      ),
      ...readClimate(mentions, { currentMonth, latitude }),
      budget: readBudget(mentions),
      flightLimit: origin && maxHours ? { origin, maxHours } : undefined,
    };
  };
}

/** Quantities come last, so that "4 hours" overrides the flight time that "weekend" implies. */
function listMentions(phrases: ScopedPhrase[], tokens: Token[]): Mention[] {
  const quantities: ScopedPhrase = {
    text: '',
    meanings: readQuantities(tokens.map(({ word }) => word)),
    scope: 'affirmed',
  };
  return [...phrases, quantities].flatMap(({ text, meanings, scope }, index) =>
    meanings.map((meaning) => ({
      ...meaning,
      scope,
      text,
      previousText: phrases[index - 1]?.text ?? '',
      nextText: phrases[index + 1]?.text ?? '',
    })),
  );
}

/** Any mention of a low budget asks for one, since "without going bankrupt" is negated too. */
function readBudget(mentions: Mention[]): Mood['budget'] {
  const budgets = filterMentions(mentions, 'budget');
  if (budgets.length === 0) return undefined;
  const isHigh = budgets.some(({ budget, scope }) => budget === 'high' && scope !== 'negated');
  const isLow = budgets.some(({ budget, text }) => budget === 'low' && text !== 'budget');
  return isHigh && !isLow ? 'high' : 'low';
}
