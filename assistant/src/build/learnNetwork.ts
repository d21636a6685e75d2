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
/** Smaller gradients are skipped: they cost as much as large ones and barely change the weights. */
const MIN_FILTER_GRADIENT = 0.01;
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

/** One step of gradient descent. Only the term at which a filter peaked has a gradient. */
export function learnNetwork(
  network: Network,
  inputs: Input[],
  answer: number,
  rate: number,
  random: Random,
): void {
  const { sequence, rows, peakIndexes, peaks } = activate(network, inputs);
  for (let filter = 0; filter < FILTERS; filter++)
    peaks[filter] = random.chance(DROPOUT) ? 0 : (peaks[filter] ?? 0) / (1 - DROPOUT);
  const errors = errorsOf(scorePeaks(network, peaks), answer);
  if (errors.length === 0) return;

  const peakGradient = new Float32Array(FILTERS);
  for (const { output, error } of errors) {
    addScaled(peakGradient, 0, network.output, output * FILTERS, FILTERS, error);
    addScaled(network.output, output * FILTERS, peaks, 0, FILTERS, -rate * error);
  }

  const inputGradient = new Float32Array(sequence.length);
  peakGradient.forEach((error, filter) => {
    if (!peaks[filter] || Math.abs(error) < MIN_FILTER_GRADIENT) return;
    const from = (peakIndexes[filter] ?? 0) * DIMENSIONS;
    addScaled(inputGradient, from, network.filters, filter * WINDOW, WINDOW, error);
    addScaled(network.filters, filter * WINDOW, sequence, from, WINDOW, -rate * error);
    network.filterBiases[filter] = (network.filterBiases[filter] ?? 0) - rate * error;
  });
  rows.forEach((termRows, index) => {
    for (const row of termRows)
      addScaled(
        network.corrections,
        row * DIMENSIONS,
        inputGradient,
        index * DIMENSIONS,
        DIMENSIONS,
        -rate,
      );
  });
}
