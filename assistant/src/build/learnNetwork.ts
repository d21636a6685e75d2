import type { Random } from '@daymark/planner/solver/random';

import { INTENTS } from '../understanding/intents';
import { addScaled } from '../understanding/model/algebra';
import type { Input } from '../understanding/model/features';
import {
  activate,
  EDGE,
  FILTERS,
  type Network,
  scorePeaks,
  WINDOW,
} from '../understanding/model/network';
import { DIMENSIONS } from '../understanding/model/vocabulary';
import { errorsOf } from './learnLinear';

const DROPOUT = 0.25;
const INITIAL_SPREAD = { filter: 0.08, output: 0.1, entity: 0.5 };

export function blankNetwork(symbols: string[], random: Random): Network {
  const noise = (length: number, spread: number): Float32Array =>
    Float32Array.from({ length }, () => random.between(-spread, spread));
  const rows = new Map([EDGE, ...symbols].map((symbol, row) => [symbol, row]));
  const corrections = new Float32Array(rows.size * DIMENSIONS);
  // Entities, cues and punctuation have no word vector, so they start from a random one.
  for (const [symbol, row] of rows)
    if (!/^[a-z]/.test(symbol))
      corrections.set(noise(DIMENSIONS, INITIAL_SPREAD.entity), row * DIMENSIONS);
  return {
    rows,
    corrections,
    filters: noise(FILTERS * WINDOW, INITIAL_SPREAD.filter),
    filterBiases: new Float32Array(FILTERS),
    output: noise(INTENTS.length * FILTERS, INITIAL_SPREAD.output),
  };
}

/** One step of gradient descent. Only the place where a filter peaked has a gradient. */
export function learnNetwork(
  network: Network,
  inputs: Input[],
  answer: number,
  rate: number,
  random: Random,
): void {
  const { sequence, rows, places, peaks } = activate(network, inputs);
  const kept = peaks.map((peak) => (random.chance(DROPOUT) ? 0 : peak / (1 - DROPOUT)));

  const blame = new Float32Array(FILTERS);
  for (const [output, error] of errorsOf(scorePeaks(network, kept), answer)) {
    addScaled(blame, 0, network.output, output * FILTERS, FILTERS, error);
    addScaled(network.output, output * FILTERS, kept, 0, FILTERS, -rate * error);
  }

  const inputBlame = new Float32Array(sequence.length);
  blame.forEach((error, filter) => {
    if (!kept[filter] || error === 0) return;
    const from = (places[filter] ?? 0) * DIMENSIONS;
    addScaled(inputBlame, from, network.filters, filter * WINDOW, WINDOW, error);
    addScaled(network.filters, filter * WINDOW, sequence, from, WINDOW, -rate * error);
    network.filterBiases[filter] = (network.filterBiases[filter] ?? 0) - rate * error;
  });
  rows.forEach((some, place) => {
    for (const row of some)
      addScaled(
        network.corrections,
        row * DIMENSIONS,
        inputBlame,
        place * DIMENSIONS,
        DIMENSIONS,
        -rate,
      );
  });
}
