import { stemWord } from '@daymark/atlas/search/stems';

import { phrases } from '../understanding/text/phrases';
import { isCapitalised, type Token } from '../understanding/text/tokens';
import type { Lexicon, Meaning } from './lexicon';
import type { Operator } from './operators';

const MAX_PHRASE_TOKENS = 5;
const DERIVATIONAL_SUFFIX = /(?<=\w{4})(able|ish|y|ed|ers?)$/;

/** Names of places that are more often ordinary words. */
const AMBIGUOUS_NAMES = new Set(
  phrases(
    `nice, bath, split, male, hue, cork, us, la, phoenix, victoria, chad, jersey, reunion, savannah,
    salvador, ba, bale, canton, casa, como, dar, genes, grenade, rom`,
  ),
);

/** A run of tokens that is in the lexicon, or a single token that is not and has no meanings. */
export type Phrase = {
  text: string;
  meanings: Meaning[];
  /** The offset of its first character in the mood's text. */
  start: number;
};

/** Splits `tokens` into phrases by longest match. */
export function findPhrases(tokens: Token[], lexicon: Lexicon): Phrase[] {
  const words = tokens.map(({ word }) => word);
  const found: Phrase[] = [];
  let index = 0;
  while (index < words.length) {
    const phrase = matchLongestPhrase(words.slice(index, index + MAX_PHRASE_TOKENS), lexicon);
    const isOrdinaryWord = AMBIGUOUS_NAMES.has(phrase.text) && !isUsedAsName(tokens, index);
    const meanings = isOrdinaryWord ? [] : phrase.meanings;
    found.push({ text: phrase.text, meanings, start: tokens[index]?.start ?? 0 });
    index += phrase.text.split(' ').length;
  }
  return found;
}

export function getOperator({ meanings }: Phrase): Operator | undefined {
  return meanings.find((meaning) => meaning.type === 'operator')?.operator;
}

export function getAreaKind({ meanings }: Phrase): string | undefined {
  return meanings.find((meaning) => meaning.type === 'area')?.area.kind;
}

export function isClauseEnd({ text }: Pick<Phrase, 'text'>): boolean {
  return /^[.;:?(),-]$/.test(text);
}

function matchLongestPhrase(words: string[], lexicon: Lexicon): Omit<Phrase, 'start'> {
  const text = words.join(' ');
  const meanings = listBaseForms(text)
    .map((form) => lexicon.get(form))
    .find(Boolean);
  if (meanings || words.length === 1) return { text, meanings: meanings ?? [] };
  return matchLongestPhrase(words.slice(0, -1), lexicon);
}

/** `text` as typed, in the singular, and without a suffix: "snorkelled" may be "snorkel". */
function listBaseForms(text: string): string[] {
  const root = text.replace(DERIVATIONAL_SUFFIX, '');
  const roots = root === text ? [] : [root, root.replace(/(.)\1$/, '$1')];
  return [text, stemWord(text), text.replace(/(?<=...)s$/, ''), ...roots];
}

function isUsedAsName(tokens: Token[], index: number): boolean {
  const [previous, token] = [tokens[index - 1], tokens[index]];
  if (!token) return false;
  const isAbbreviation = /^\p{Lu}{2}/u.test(token.typed);
  const isSentenceStart = !previous || previous.word === '.';
  const isAllCapitalised = !tokens.some(({ typed }) => /^\p{Ll}/u.test(typed));
  return !isAllCapitalised && (isAbbreviation || (isCapitalised(token) && !isSentenceStart));
}
