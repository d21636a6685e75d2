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
  places: Int32Array;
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
  const sequence = new Float32Array(rows.length * DIMENSIONS);
  inputs.forEach(({ vector }, i) =>
    addScaled(sequence, (i + 1) * DIMENSIONS, vector, 0, DIMENSIONS, VECTOR_GAIN),
  );
  rows.forEach((some, i) => {
    for (const row of some)
      addScaled(sequence, i * DIMENSIONS, network.corrections, row * DIMENSIONS, DIMENSIONS, 1);
  });

  const peaks = new Float32Array(FILTERS);
  const places = new Int32Array(FILTERS);
  for (let filter = 0; filter < FILTERS; filter++) {
    for (let place = 0; place < inputs.length; place++) {
      const strength =
        dot(network.filters, filter * WINDOW, sequence, place * DIMENSIONS, WINDOW) +
        (network.filterBiases[filter] ?? 0);
      if (strength <= (peaks[filter] ?? 0)) continue;
      peaks[filter] = strength;
      places[filter] = place;
    }
  }
  return { sequence, rows, peaks, places };
}

export function scorePeaks({ output }: Network, peaks: Float32Array): Float32Array {
  return new Float32Array(output.length / FILTERS).map((_, i) =>
    dot(output, i * FILTERS, peaks, 0, FILTERS),
  );
}
