import { hashPair, hashText } from '../understanding/model/hash';
import type { Features } from '../understanding/model/linear';
import { DIMENSIONS, type Vocabulary } from '../understanding/model/vocabulary';
import { getOperator, isClauseEnd, type Phrase } from './findPhrases';

/** The mean word vectors of the left and the right context. */
export const SCOPE_VECTOR_LENGTH = 2 * DIMENSIONS;

const MAX_CONTEXT_TERMS = 14;
const MAX_VECTOR_TERMS = 4;
const MAX_OPERATOR_DISTANCE = 4;
const MIN_RARE_WORD_RANK = 6000;

const PLACE_SYMBOLS = ['#destination', '#country', '#region', '#nationality'];
const CLIMATE_SYMBOLS = ['#weather', '#rain', '#season', '#month'];
/** What may separate the items of a list. */
const LIST_WORD = /^(,|and|or|the|a|an)$/;

type Term = {
  text: string;
  /** The kind of a mention or a rare word, such as "#country". Otherwise it is the text. */
  symbol: string;
  operator?: string;
};

/** Returns a function that gives the scope tagger's features for the phrase at an index. */
export function createScopeFeatureExtractor(
  phrases: Phrase[],
  vocabulary: Vocabulary,
): (index: number) => Features {
  const terms = phrases.map((phrase) => toTerm(phrase, vocabulary));

  return (index) => {
    const left = terms.slice(Math.max(0, index - MAX_CONTEXT_TERMS), index).reverse();
    const right = terms.slice(index + 1, index + 1 + MAX_CONTEXT_TERMS);
    const contextHashes = [
      hashText('bias'),
      hashText(`between ${left[0]?.symbol} ${right[0]?.symbol}`),
      ...listContextFeatures(left).map((feature) => hashPair(1, hashText(feature))),
      ...listContextFeatures(right).map((feature) => hashPair(2, hashText(feature))),
    ];
    const symbol = terms[index]?.symbol ?? '';
    const kindHashes = ['any', getGroup(symbol), symbol.startsWith('#') ? symbol : '#rare'].map(
      hashText,
    );

    const vector = new Float32Array(SCOPE_VECTOR_LENGTH);
    vector.set(embedContext(left, vocabulary));
    vector.set(embedContext(right, vocabulary), DIMENSIONS);
    const hashes: number[] = [];
    for (const kindHash of kindHashes)
      for (const contextHash of contextHashes) hashes.push(hashPair(kindHash, contextHash));
    return { hashes, vector };
  };
}

function toTerm(phrase: Phrase, vocabulary: Vocabulary): Term {
  const { text, meanings } = phrase;
  const operator = getOperator(phrase);
  const [meaning] = meanings;
  if (operator) return { text, symbol: text, operator };
  if (meaning?.type === 'area')
    return { text, symbol: meaning.isAdjective ? '#nationality' : `#${meaning.area.kind}` };
  if (meaning) return { text, symbol: `#${meaning.type}` };
  if (/^\d/.test(text)) return { text: '0', symbol: '0' };
  const isRare = !isClauseEnd({ text }) && vocabulary.rankOf(text) >= MIN_RARE_WORD_RANK;
  return { text, symbol: isRare ? '#rare' : text };
}

function getGroup(symbol: string): string {
  if (PLACE_SYMBOLS.includes(symbol)) return 'place';
  return CLIMATE_SYMBOLS.includes(symbol) ? 'climate' : 'thing';
}

/** `context` is the terms on one side of a phrase, the nearest first. */
function listContextFeatures(context: Term[]): string[] {
  const clause = takeUntil(context, isClauseEnd);
  const adjacentClause = takeUntil(context.slice(clause.length + 1), isClauseEnd);
  // In "not Paris, Rome or Venice", every name has the context of the whole list.
  const list = takeUntil(
    context,
    ({ symbol }) => !symbol.startsWith('#') && !LIST_WORD.test(symbol),
  );
  const listKind = getListKind(list);
  const afterList = context.slice(list.length);
  const beforeOperator = takeUntil(
    afterList,
    (term) => Boolean(term.operator) || isClauseEnd(term),
  );
  const operatorTerm = afterList[beforeOperator.length];
  const operatorDistance = Math.min(beforeOperator.length, MAX_OPERATOR_DISTANCE);
  const outerOperator = afterList
    .slice(beforeOperator.length + 1, clause.length)
    .find((term) => term.operator);

  return [
    ...[1, 2, 3].flatMap((length) => [
      `symbols ${joinSymbols(context.slice(0, length))}`,
      `after ${listKind} ${joinSymbols(afterList.slice(0, length))}`,
    ]),
    `text ${context[0]?.text}`,
    `operator ${listKind} ${operatorTerm?.operator}`,
    `operator ${listKind} ${operatorTerm?.operator} ${operatorDistance}`,
    `operator ${listKind} ${operatorTerm?.text}`,
    `operators ${operatorTerm?.operator} ${outerOperator?.operator}`,
    ...context.flatMap(({ operator }) => (operator ? `anywhere ${operator}` : [])),
    ...clause.map(({ text }) => `clause ${text}`),
    ...adjacentClause.map(({ symbol, operator }) => `adjacent ${operator ?? symbol}`),
  ];
}

function getListKind(list: Term[]): string {
  if (!list.some(({ text }) => text === ',')) return 'clause';
  const groups = list
    .filter(({ symbol }) => symbol.startsWith('#'))
    .map(({ symbol }) => getGroup(symbol));
  return `commas ${groups.at(-1)} ${list.some(({ text }) => text === 'or')}`;
}

function embedContext(context: Term[], vocabulary: Vocabulary): Float32Array {
  const words = takeUntil(context, isClauseEnd)
    .filter(({ text, symbol }) => symbol === text || symbol === '#rare')
    .slice(0, MAX_VECTOR_TERMS)
    .flatMap(({ text }) => text.split(' '));
  return vocabulary.vectorOf(words);
}

function joinSymbols(terms: Term[]): string {
  return terms.map(({ symbol }) => symbol).join(' ');
}

function takeUntil(terms: Term[], isEnd: (term: Term) => boolean): Term[] {
  const endIndex = terms.findIndex(isEnd);
  return endIndex < 0 ? terms : terms.slice(0, endIndex);
}
