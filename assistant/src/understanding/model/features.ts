import type { Term } from '../entities/findTerms';
import { phrases } from '../text/phrases';
import { addScaled } from './algebra';
import { cueOf } from './cues';
import type { Features } from './linear';
import { DIMENSIONS, type Vocabulary } from './vocabulary';

/** A term as the models see it. */
export type Input = {
  symbol: string;
  cue?: string;
  words: string[];
  vector: Float32Array;
  weight: number;
};

export const PAUSE = ',';
const PAUSES = new Set([PAUSE, '.', '?', ';', '(', ')']);
const NEGATORS = new Set(phrases('not, no, never, nothing, without, neither, nor'));
/** Mentions whose own words matter as well as their type. */
const WORDY = new Set(phrases('@kind, @food, @errand, @part, @meal, @diet, @currency, @stay'));
const STEM_LENGTH = 5;
/** A word of this rank counts half in the mean vector, and commoner words count less. */
const HALF_WEIGHT_RANK = 300;
const MOST_SKIPPED = 3;

export function toInputs(terms: readonly Term[], vocabulary: Vocabulary): Input[] {
  return terms.map((term) => {
    const words = !term.entity || WORDY.has(term.symbol) ? term.words : [];
    const rank = vocabulary.rankOf(words.at(-1) ?? '');
    return {
      symbol: PAUSES.has(term.symbol) ? PAUSE : term.symbol,
      cue: cueOf(term.symbol),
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

/** N-grams, near pairs, negated words and the mean word vector. */
export function clauseFeatures(inputs: readonly Input[]): Features {
  const symbols = ['^', ...inputs.map(({ symbol, cue }) => cue ?? symbol), '$'];
  const types = [...new Set(symbols.filter((symbol) => symbol.startsWith('@')))].sort();
  const names = new Set([`types ${types.join(' ')}`]);
  let isNegated = false;
  symbols.forEach((symbol, i) => {
    names.add(symbol).add(`stem ${symbol.slice(0, STEM_LENGTH)}`);
    names.add(symbols.slice(i, i + 2).join(' ')).add(symbols.slice(i, i + 3).join(' '));
    for (const later of symbols.slice(i + 1, i + 2 + MOST_SKIPPED))
      names.add(`${symbol} … ${later}`);
    if (isNegated) names.add(`not: ${symbol}`);
    isNegated = NEGATORS.has(symbol) || (isNegated && symbol !== PAUSE && symbol !== 'but');
  });

  const vector = new Float32Array(DIMENSIONS);
  for (const [i, input] of inputs.entries()) {
    for (const word of input.words) names.add(`word ${word}`);
    if (input.cue) {
      names
        .add(`${symbols[i]} ${input.symbol}`)
        .add(`${input.symbol} ${symbols[i + 2]}`)
        .add(`cue ${input.cue}`);
      for (const type of types) names.add(`${input.cue} with ${type}`);
    }
    addScaled(vector, 0, input.vector, 0, DIMENSIONS, input.weight);
  }
  const length = Math.max(Math.hypot(...vector), 1);
  return { names: [...names], vector: vector.map((value) => value / length) };
}

/** One term among its neighbours. */
export function termFeatures(inputs: readonly Input[], at: number): Features {
  const near = (offset: number): string =>
    inputs[at + offset]?.cue ?? inputs[at + offset]?.symbol ?? PAUSE;
  const windows = [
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
  const vector = new Float32Array(3 * DIMENSIONS);
  [-1, 0, 1].forEach((offset, slot) =>
    vector.set(inputs[at + offset]?.vector ?? [], slot * DIMENSIONS),
  );
  return {
    names: windows.map((offsets) => `${offsets.join()} ${offsets.map(near).join(' ')}`),
    vector,
  };
}
