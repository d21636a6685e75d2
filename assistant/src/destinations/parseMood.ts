import type { Atlas } from '@daymark/atlas/atlas';
import { stemWord } from '@daymark/atlas/search/stems';
import type { Place } from '@daymark/core/places/place';
import { foldText } from '@daymark/core/text';

import { findHomeCity } from '../info/home';
import type { Vocabulary } from '../understanding/model/vocabulary';
import { repairSpelling } from '../understanding/text/spelling';
import { isWord, type Token, tokenise } from '../understanding/text/tokens';
import { findPhrases } from './findPhrases';
import { buildLexicon } from './lexicon';
import { filterMentions, type Mention } from './mentions';
import type { Mood } from './mood';
import { EMOJI_WORDS, WEATHER_COMPLAINTS } from './phraseTables';
import { createPlaceMatcher } from './placeVectors';
import { locateArea, readAreas } from './readAreas';
import { readClimate } from './readClimate';
import { readQuantities } from './readQuantities';
import { readThemes } from './readThemes';
import { resolveScopes, type ScopedPhrase } from './resolveScopes';
import { createThemeMatcher } from './themeVectors';

/** Words more common than this say nothing about a destination unless the lexicon has them. */
const MIN_RARE_WORD_RANK = { withoutTheme: 4500, withTheme: 9000 };
const MIN_RARE_WORD_LENGTH = 3;
const MIN_REPAIRED_LENGTH = 4;
const MAX_RARE_WORDS = 12;
const MAX_TOKENS = 120;
/** Uncommon words that any request for a trip may contain. */
const GENERIC_WORD =
  /^(somewhere|anywhere|everywhere|someplace|vacation|holiday|getaway|destination|travell?(ing|er)|suggest(ion)?|recommend(ation)?|amazing|awesome|lovely|gorgeous|stunning|incredible|decent|proper(ly)?|obsessed|honestly|basically|literally|preferably|absolutely|definitely|whatever|hello|hey|thank|etc|mum|mom|dad|girlfriend|boyfriend|birthday|lunch|dinner|breakfast|surprise|nice|fun|stuff|bored|boring|ourselve|myself)$/;

export type MoodContext = { currentMonth: number; homeTimeZone: string };

export type MoodParser = (text: string, context: MoodContext) => Mood;

export function createMoodParser(atlas: Atlas, vocabulary: Vocabulary): MoodParser {
  const { profiles, postings } = atlas.getGuideIndex();
  const lexicon = buildLexicon(profiles);
  const lexiconWords = new Set([...lexicon.keys()].flatMap((phrase) => phrase.split(' ')));
  const matchTheme = createThemeMatcher(vocabulary);
  const matchPlaces = createPlaceMatcher(profiles, vocabulary);

  function listPlaceAffinities(rareWords: ScopedPhrase[]): Mood['placeAffinities'] {
    return new Map(
      rareWords.flatMap(({ text }) => {
        const affinities = matchPlaces(text);
        return affinities ? [[text, affinities]] : [];
      }),
    );
  }

  function repairToken(token: Token): Token[] {
    const stem = stemWord(token.word);
    const isKnown =
      Number.isFinite(vocabulary.rankOf(token.word)) ||
      lexiconWords.has(stem) ||
      postings.has(stem);
    if (isKnown || token.word.length < MIN_REPAIRED_LENGTH) return [token];
    return repairSpelling([token], vocabulary, lexiconWords);
  }

  function isRareWord({ text, meanings }: ScopedPhrase, minRank: number): boolean {
    const isContentWord =
      isWord(text) && text.length >= MIN_RARE_WORD_LENGTH && !GENERIC_WORD.test(stemWord(text));
    return meanings.length === 0 && isContentWord && vocabulary.rankOf(text) >= minRank;
  }

  /** A town that has no guide, as in "from Leeds". */
  function findOriginTown(phrases: ScopedPhrase[]): Place | undefined {
    const townName = phrases.find(
      (phrase) => phrase.scope === 'origin' && isRareWord(phrase, MIN_RARE_WORD_RANK.withoutTheme),
    )?.text;
    if (!townName) return undefined;
    return atlas.searchPlaces(townName).find(({ name }) => foldText(name) === townName);
  }

  return (text, { currentMonth, homeTimeZone }) => {
    const tokens = tokenise(normaliseText(text)).slice(0, MAX_TOKENS).flatMap(repairToken);
    const phrases = resolveScopes(findPhrases(tokens, lexicon));
    const mentions = listMentions(phrases, tokens);
    const hasTheme = filterMentions(mentions, 'theme').some(({ scope }) => scope !== 'negated');
    const minRank = MIN_RARE_WORD_RANK[hasTheme ? 'withTheme' : 'withoutTheme'];
    const rareWords = phrases
      .filter(
        (phrase) => ['affirmed', 'example'].includes(phrase.scope) && isRareWord(phrase, minRank),
      )
      .slice(0, MAX_RARE_WORDS);

    const { originArea, ...areas } = readAreas(mentions, profiles);
    const maxHours = filterMentions(mentions, 'flight-limit').at(-1)?.maxHours;
    const needsOrigin = maxHours !== undefined || filterMentions(mentions, 'season').length > 0;
    const namedOrigin = locateArea(atlas, originArea);
    const origin =
      namedOrigin ??
      (needsOrigin ? (findOriginTown(phrases) ?? findHomeCity(atlas, homeTimeZone)) : undefined);
    const latitude = (locateArea(atlas, areas.includedAreas[0]) ?? origin)?.lat ?? 0;
    return {
      ...areas,
      ...readThemes(mentions, rareWords, matchTheme),
      placeAffinities: listPlaceAffinities(rareWords),
      ...readClimate(mentions, { currentMonth, latitude }),
      namedOrigin,
      budget: readBudget(mentions),
      flightLimit: origin && maxHours ? { origin, maxHours } : undefined,
    };
  };
}

function normaliseText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Extended_Pictographic}/gu, (emoji) => ` ${EMOJI_WORDS.get(emoji) ?? ''} `);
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
      scope: WEATHER_COMPLAINTS.has(text) ? 'affirmed' : scope,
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
