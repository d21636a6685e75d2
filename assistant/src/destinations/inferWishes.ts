import { stemWord } from '@daymark/atlas/search/stems';

import { addScaled, getNorm, softmax } from '../understanding/model/algebra';
import { hashPair, hashText } from '../understanding/model/hash';
import { type Features, scoreLinear } from '../understanding/model/linear';
import { DIMENSIONS, type Vocabulary } from '../understanding/model/vocabulary';
import { isWord } from '../understanding/text/tokens';
import { isClauseEnd } from './findPhrases';
import type { Meaning } from './lexicon';
import type { Mention } from './mentions';
import type { MoodModel } from './moodModel';
import { isAmbiguousCue } from './phraseTables';
import { getRarity } from './rarity';
import type { ScopedPhrase } from './tagScopes';
import { THEMES } from './themes/themes';

export const NO_WISH_LABEL = 'none';

/** Every other label is a theme id. */
const CONSTRAINTS_BY_LABEL = new Map<string, Meaning>([
  ['low-budget', { type: 'budget', budget: 'low' }],
  ['warm', { type: 'weather', weather: 'warm' }],
  ['cool', { type: 'weather', weather: 'cool' }],
  ['short-flight', { type: 'flight-limit', maxHours: 4 }],
]);

const MIN_PROBABILITY = { theme: 0.15, constraint: 0.5 };
const PREFIX_LENGTH = 5;

export function isWishLabel(label: string): boolean {
  return label === NO_WISH_LABEL || CONSTRAINTS_BY_LABEL.has(label) || THEMES.has(label);
}

/** What the words outside the lexicon imply, clause by clause: "utterly depleted" asks for a slow pace. */
export function inferWishes(
  phrases: ScopedPhrase[],
  { wishClassifier, wishLabels }: MoodModel,
  vocabulary: Vocabulary,
): Mention[] {
  return splitClauses(phrases).flatMap((clause) => {
    if (!clause.some(isUnexplained)) return [];
    const words = clause
      .filter((phrase) => isUnexplained(phrase) || phrase.meanings.every(isPartOfIdiom))
      .flatMap(({ text }) => text.split(' '))
      .filter(isWord);
    const probabilities = softmax(scoreLinear(wishClassifier, getWishFeatures(words, vocabulary)));
    const isNegated = clause.some(({ scope }) => scope === 'negated' || scope === 'background');

    return wishLabels.flatMap((label, index): Mention[] => {
      const probability = probabilities[index] ?? 0;
      const meaning = toMeaning(label, probability, isNegated);
      return meaning ? [{ ...meaning, scope: 'affirmed', text: '', probability }] : [];
    });
  });
}

/** Stems, prefixes and stem bigrams, and the word vectors weighted by rarity. */
export function getWishFeatures(words: string[], vocabulary: Vocabulary): Features {
  const stemHashes = words.map((word) => hashText(stemWord(word)));
  const prefixHashes = words
    .filter((word) => word.length >= PREFIX_LENGTH)
    .map((word) => hashText(`${word.slice(0, PREFIX_LENGTH)}-`));
  const bigramHashes = stemHashes
    .slice(1)
    .map((hash, index) => hashPair(stemHashes[index] ?? 0, hash));

  const sum = new Float32Array(DIMENSIONS);
  for (const word of words)
    addScaled(sum, 0, vocabulary.vectorOf([word]), 0, DIMENSIONS, getRarity(word, vocabulary));
  const norm = Math.max(1, getNorm(sum));
  return {
    hashes: [hashText(''), ...stemHashes, ...prefixHashes, ...bigramHashes],
    vector: sum.map((value) => value / norm),
  };
}

function isUnexplained({ text, meanings, scope }: ScopedPhrase): boolean {
  return scope !== 'origin' && (meanings.length === 0 || isAmbiguousCue(text));
}

/** The classifier needs these to recognise an idiom such as "throw my phone away". */
function isPartOfIdiom(meaning: Meaning): boolean {
  return meaning.type === 'operator' || (meaning.type === 'theme' && meaning.role === 'antonyms');
}

function toMeaning(label: string, probability: number, isNegated: boolean): Meaning | undefined {
  const theme = THEMES.get(label);
  if (!theme)
    return probability >= MIN_PROBABILITY.constraint ? CONSTRAINTS_BY_LABEL.get(label) : undefined;
  // "No chardonnay" does not ask for wine, but "no notifications" does ask for a remote place.
  if (probability < MIN_PROBABILITY.theme || (isNegated && !theme.antonyms)) return undefined;
  return { type: 'theme', themeId: label, role: 'cues' };
}

function splitClauses(phrases: ScopedPhrase[]): ScopedPhrase[][] {
  const clauses: ScopedPhrase[][] = [[]];
  for (const phrase of phrases) {
    if (isClauseEnd(phrase) || phrase.text === 'but') clauses.push([]);
    else clauses.at(-1)?.push(phrase);
  }
  return clauses;
}
