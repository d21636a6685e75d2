import { addScaled, dot } from './algebra';
import type { Input } from './features';
import { DIMENSIONS } from './vocabulary';

export const FILTERS = 96;
/** Each filter reads three terms at a time. */
export const WINDOW = 3 * DIMENSIONS;
export const EDGE = '|';
const VECTOR_GAIN = 3;

/** A one-layer convolutional network over word vectors, which carries what it learns over to similar words. */
export type Network = {
  /** Where each common symbol's or cue's learnt correction to its word vector lies in `corrections`. */
  rows: Map<string, number>;
  corrections: Float32Array;
  filters: Float32Array;
  filterBiases: Float32Array;
  /** A row of filters for each intent. */
  output: Float32Array;
};

/** How strongly each filter fired, and where. */
export type Activation = {
  sequence: Float32Array;
  rows: number[][];
  peaks: Float32Array;
  peakIndexes: Int32Array;
};

export function activate(network: Network, inputs: readonly Input[]): Activation {
  const keys = [
    [EDGE],
    ...inputs.map(({ symbol, cue }) => (cue ? [symbol, cue] : [symbol])),
    [EDGE],
  ];
  const rows = keys.map((some) =>
    some.map((key) => network.rows.get(key)).filter((row) => row !== undefined),
  );
  // One row of padding, because `convolve` reads terms in pairs.
  const sequence = new Float32Array((rows.length + 1) * DIMENSIONS);
  inputs.forEach(({ vector }, i) =>
    addScaled(sequence, (i + 1) * DIMENSIONS, vector, 0, DIMENSIONS, VECTOR_GAIN),
  );
  rows.forEach((some, i) => {
    for (const row of some)
      addScaled(sequence, i * DIMENSIONS, network.corrections, row * DIMENSIONS, DIMENSIONS, 1);
  });

  const responses = convolve(network.filters, sequence, inputs.length);
  const peaks = new Float32Array(FILTERS);
  const peakIndexes = new Int32Array(FILTERS);
  for (let index = 0; index < inputs.length; index++) {
    for (let filter = 0; filter < FILTERS; filter++) {
      const response =
        (responses[index * FILTERS + filter] ?? 0) + (network.filterBiases[filter] ?? 0);
      if (response <= (peaks[filter] ?? 0)) continue;
      peaks[filter] = response;
      peakIndexes[filter] = index;
    }
  }
  return { sequence, rows, peaks, peakIndexes };
}

export function scorePeaks({ output }: Network, peaks: Float32Array): Float32Array {
  const scores = new Float32Array(output.length / FILTERS);
  for (let i = 0; i < scores.length; i++) scores[i] = dot(output, i * FILTERS, peaks, 0, FILTERS);
  return scores;
}

/**
 * The response of every filter at every term, as one row of FILTERS per term. Training spends most
 * of its time here, so each pass computes 4 filters at 2 terms: 6 array reads for 8 products.
 */
function convolve(filters: Float32Array, sequence: Float32Array, termCount: number): number[] {
  // V8 reads an exported constant from memory on every use, and a local one from a register.
  const [width, stride] = [WINDOW, DIMENSIONS];
  const responses: number[] = [];
  for (let term = 0; term < termCount; term += 2) {
    const nextRow: number[] = [];
    for (let start = 0; start < filters.length; start += 4 * width) {
      let sum0 = 0,
        sum1 = 0,
        sum2 = 0,
        sum3 = 0;
      let nextSum0 = 0,
        nextSum1 = 0,
        nextSum2 = 0,
        nextSum3 = 0;
      for (let i = start, j = term * stride; i < start + width; i++, j++) {
        const value = sequence[j] ?? 0;
        const nextValue = sequence[j + stride] ?? 0;
        const weight0 = filters[i] ?? 0;
        const weight1 = filters[i + width] ?? 0;
        const weight2 = filters[i + 2 * width] ?? 0;
        const weight3 = filters[i + 3 * width] ?? 0;
        sum0 += weight0 * value;
        sum1 += weight1 * value;
        sum2 += weight2 * value;
        sum3 += weight3 * value;
        nextSum0 += weight0 * nextValue;
        nextSum1 += weight1 * nextValue;
        nextSum2 += weight2 * nextValue;
        nextSum3 += weight3 * nextValue;
      }
      responses.push(sum0, sum1, sum2, sum3);
      nextRow.push(nextSum0, nextSum1, nextSum2, nextSum3);
    }
    responses.push(...nextRow);
  }
  return responses;
}
