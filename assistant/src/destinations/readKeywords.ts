import { getRoot, stemWord } from '@daymark/atlas/search/stems';

import type { Vocabulary } from '../understanding/model/vocabulary';
import { isWord } from '../understanding/text/tokens';
import type { Meaning } from './lexicon';
import type { Keyword } from './mood';
import { isAmbiguousCue } from './phraseTables';
import { getRarity } from './rarity';
import type { ScopedPhrase } from './tagScopes';

const MAX_KEYWORDS = 30;
const MIN_KEYWORD_LENGTH = 3;
/** Uncommon words that any request for a trip may contain. */
const GENERIC_WORD =
  /^(somewhere|anywhere|everywhere|vacation|holiday|getaway|destination|travell?(ing|er)|suggest(ion)?|recommend(ation)?|amazing|awesome|lovely|gorgeous|stunning|incredible|decent|proper(ly)?|obsessed|honestly|basically|literally|preferably|absolutely|definitely|whatever|hello|hey|thank|etc|mum|mom|dad|girlfriend|boyfriend|birthday|surprise|nice|fun|stuff|bored|boring|ourselve|myself|vibe)$/;

/** The distinct content words that describe what is wanted, including those that name a theme. */
export function readKeywords(phrases: ScopedPhrase[], vocabulary: Vocabulary): Keyword[] {
  const keywords = phrases
    .filter(({ scope }) => scope !== 'negated' && scope !== 'background')
    .filter(({ meanings }) => meanings.every(isThemeRequest))
    .flatMap(({ text, meanings }) => {
      const namesTheme = meanings.length > 0 && !isAmbiguousCue(text);
      const words = text.split(' ');
      // The words of a phrase share its rarity, since each may have other senses alone.
      return words.map((word) => ({
        word,
        rarity: getRarity(word, vocabulary) / words.length,
        namesTheme,
      }));
    })
    .filter(
      ({ word, rarity }) =>
        rarity > 0 &&
        word.length >= MIN_KEYWORD_LENGTH &&
        isWord(word) &&
        !GENERIC_WORD.test(stemWord(word)),
    );
  const keywordsByRoot = new Map(keywords.map((keyword) => [getRoot(keyword.word), keyword]));
  return [...keywordsByRoot.values()].slice(0, MAX_KEYWORDS);
}

function isThemeRequest(meaning: Meaning): boolean {
  return meaning.type === 'theme' && (meaning.role === 'terms' || meaning.role === 'cues');
}
