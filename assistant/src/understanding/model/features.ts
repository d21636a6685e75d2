import type { Term } from '../entities/findTerms';
import { phrases } from '../text/phrases';
import { addScaled, getNorm } from './algebra';
import { cueOf } from './cues';
import { hashPair, hashText } from './hash';
import type { Features } from './linear';
import { DIMENSIONS, type Vocabulary } from './vocabulary';

/** A term as the models see it. */
export type Input = {
  symbol: string;
  cue?: string;
  /** The hash of the cue, or else of the symbol. */
  hash: number;
  words: string[];
  vector: Float32Array;
  weight: number;
};

export const PAUSE = ',';
const PAUSE_HASH = hashText(PAUSE);
const PAUSES = new Set([PAUSE, '.', '?', ';', '(', ')']);
const NEGATORS = new Set(phrases('not, no, never, nothing, without, neither, nor'));
/** Mentions whose own words matter as well as their type. */
const WORDY = new Set(phrases('@kind, @food, @errand, @part, @meal, @diet, @currency, @stay'));
const NO_VECTOR = new Float32Array(0);
const STEM_LENGTH = 5;
/** A word of this rank counts half in the mean vector, and commoner words count less. */
const HALF_WEIGHT_RANK = 300;
const MOST_SKIPPED = 2;
/** Seeds that keep different features of the same word in different hash buckets. */
const NAMESPACE = { types: 1, stem: 2, skipGram: 3, negated: 4, word: 5, cue: 6, signature: 7 };
/** Each word is also paired with the subset of these types that its clause has. */
const KEY_TYPES = phrases('@item, @venue, @day, @time');
/** Offsets from a term. The symbols at each list of offsets make one feature. */
const TAGGER_WINDOWS = [
  [],
  [0],
  [-1],
  [1],
  [-2],
  [2],
  [-3],
  [-1, 0],
  [0, 1],
  [-2, -1],
  [1, 2],
  [-1, 1],
  [-1, 0, 1],
];

export function toInputs(terms: readonly Term[], vocabulary: Vocabulary): Input[] {
  return terms.map((term) => {
    const words = !term.entity || WORDY.has(term.symbol) ? term.words : [];
    const rank = vocabulary.rankOf(words.at(-1) ?? '');
    const symbol = PAUSES.has(term.symbol) ? PAUSE : term.symbol;
    const cue = cueOf(symbol);
    return {
      symbol,
      cue,
      hash: hashText(cue ?? symbol),
      words,
      vector: vocabulary.vectorOf(words),
      weight: rank === Infinity ? 0 : rank / (rank + HALF_WEIGHT_RANK),
    };
  });
}

/** Without the punctuation at either end, which people leave off as often as not. */
export function trimmed(inputs: readonly Input[]): Input[] {
  const last = inputs.findLastIndex(({ symbol }) => symbol !== PAUSE);
  return inputs.filter(
    ({ symbol }, i) =>
      i <= last && (symbol !== PAUSE || (inputs[i - 1]?.symbol ?? PAUSE) !== PAUSE),
  );
}

/** N-grams, skip-grams, negated words and the mean word vector. */
export function clauseFeatures(inputs: readonly Input[]): Features {
  const symbols = ['^', ...inputs.map(({ symbol, cue }) => cue ?? symbol), '$'];
  const unigrams = symbols.map(hashText);
  const types = [...new Set(symbols.filter((symbol) => symbol.startsWith('@')))]
    .sort()
    .map(hashText);
  const hashes = new Set([types.reduce(hashPair, NAMESPACE.types)]);
  const signature = hashText(KEY_TYPES.filter((type) => symbols.includes(type)).join());
  let isNegated = false;
  symbols.forEach((symbol, i) => {
    const unigram = unigrams[i] ?? 0;
    const bigram = hashPair(unigram, unigrams[i + 1] ?? 0);
    hashes
      .add(unigram)
      .add(bigram)
      .add(hashPair(bigram, unigrams[i + 2] ?? 0));
    hashes.add(hashPair(NAMESPACE.stem, hashText(symbol.slice(0, STEM_LENGTH))));
    for (const later of unigrams.slice(i + 1, i + 2 + MOST_SKIPPED))
      hashes.add(hashPair(NAMESPACE.skipGram, hashPair(unigram, later)));
    hashes.add(hashPair(NAMESPACE.signature, hashPair(signature, unigram)));
    if (isNegated) hashes.add(hashPair(NAMESPACE.negated, unigram));
    isNegated = NEGATORS.has(symbol) || (isNegated && symbol !== PAUSE && symbol !== 'but');
  });

  const vector = new Float32Array(DIMENSIONS);
  inputs.forEach((input, i) => {
    for (const word of input.words) hashes.add(hashPair(NAMESPACE.word, hashText(word)));
    if (input.cue) {
      const [symbol, cue] = [hashText(input.symbol), hashPair(NAMESPACE.cue, hashText(input.cue))];
      hashes
        .add(hashPair(unigrams[i] ?? 0, symbol))
        .add(hashPair(symbol, unigrams[i + 2] ?? 0))
        .add(cue);
      for (const type of types) hashes.add(hashPair(cue, type));
    }
    addScaled(vector, 0, input.vector, 0, DIMENSIONS, input.weight);
  });
  const norm = Math.max(getNorm(vector), 1);
  for (let i = 0; i < DIMENSIONS; i++) vector[i] = (vector[i] ?? 0) / norm;
  return { hashes: [...hashes], vector };
}

/** Features with no vector. The same text in different groups is a different feature. */
export function toSparseFeatures(groups: string[][]): Features {
  const hashes = groups.flatMap((group, index) =>
    group.map((text) => hashPair(index, hashText(text))),
  );
  return { hashes, vector: NO_VECTOR };
}

/** One term among its neighbours. */
export function termFeatures(inputs: readonly Input[], at: number): Features {
  const vector = new Float32Array(3 * DIMENSIONS);
  [-1, 0, 1].forEach((offset, slot) =>
    vector.set(inputs[at + offset]?.vector ?? [], slot * DIMENSIONS),
  );
  const hashes = TAGGER_WINDOWS.map((offsets, windowIndex) =>
    offsets.reduce((hash, offset) => {
      const input = at + offset < 0 ? undefined : inputs[at + offset];
      return hashPair(hash, input?.hash ?? PAUSE_HASH);
    }, windowIndex),
  );
  return { hashes, vector };
}
