import { addScaled, softmax } from '../understanding/model/algebra';
import { type Features, type LinearModel, rowOf, scoreLinear } from '../understanding/model/linear';
import { toBytes } from './readVectors';

export type LearningLinear = LinearModel & { sparse: Float32Array };

type OutputError = { output: number; error: number };

/** An output that is wrong by less than this is not worth a correction. */
const SMALL_ERROR = 0.008;
/** The vector is one feature among dozens, and the only one that speaks for unseen words. */
const VECTOR_RATE = 12;

export function blankLinear(
  outputs: number,
  buckets: number,
  vectorLength: number,
): LearningLinear {
  return {
    outputs,
    sparse: new Float32Array(buckets * outputs),
    sparseScale: 1,
    dense: new Float32Array(outputs * vectorLength),
  };
}

/** How far each output's chance is above or below what it should be, leaving out those that are near enough. */
export function errorsOf(scores: Float32Array, answer: number): OutputError[] {
  const chances = softmax(scores);
  const errors: OutputError[] = [];
  for (let output = 0; output < chances.length; output++) {
    const error = (chances[output] ?? 0) - (output === answer ? 1 : 0);
    if (Math.abs(error) > SMALL_ERROR) errors.push({ output, error });
  }
  return errors;
}

/** One step of gradient descent on the cross-entropy. */
export function learnLinear(
  model: LearningLinear,
  features: Features,
  answer: number,
  rate: number,
): void {
  const { vector, hashes } = features;
  const errors = errorsOf(scoreLinear(model, features), answer);
  const rows = errors.length > 0 ? hashes.map((hash) => rowOf(model, hash)) : [];
  for (const { output, error } of errors) {
    for (const row of rows)
      model.sparse[row + output] = (model.sparse[row + output] ?? 0) - rate * error;
    addScaled(
      model.dense,
      output * vector.length,
      vector,
      0,
      vector.length,
      -rate * VECTOR_RATE * error,
    );
  }
}

export function quantise(model: LearningLinear): LinearModel {
  const sparseScale =
    model.sparse.reduce((most, weight) => Math.max(most, Math.abs(weight)), 0) / 127;
  return { ...model, sparse: toBytes(model.sparse, sparseScale), sparseScale };
}
