import { addScaled, softmax } from '../understanding/model/algebra';
import {
  type Features,
  type LinearModel,
  rowOf,
  scoreCandidates,
  scoreLinear,
} from '../understanding/model/linear';
import { toBytes } from './readVectors';

type OutputError = { output: number; error: number };

export type TrainerOptions = {
  outputCount: number;
  bucketCount: number;
  vectorLength: number;
  sparseRate: number;
  denseRate: number;
  /** Subtracted from the label's score, so that training continues until the label wins by this much. */
  margin?: number;
};

/** Smaller errors are skipped: they cost as much as large ones and barely change the weights. */
const MIN_ERROR = 0.012;

/** Softmax regression. The sparse weights use AdaGrad, so a rare word is learnt from a few samples. */
export class LinearTrainer {
  private readonly model: LinearModel & { sparse: Float32Array };
  private readonly squaredGradients: Float32Array;

  constructor(private readonly options: TrainerOptions) {
    const { outputCount, bucketCount, vectorLength } = options;
    this.squaredGradients = new Float32Array(bucketCount).fill(1);
    this.model = {
      outputs: outputCount,
      sparse: new Float32Array(bucketCount * outputCount),
      sparseScale: 1,
      dense: new Float32Array(outputCount * vectorLength),
    };
  }

  /** One step of gradient descent on the cross-entropy. `rateScale` multiplies both learning rates. */
  learn(features: Features, label: number, rateScale: number): void {
    const scores = scoreLinear(this.model, features);
    scores[label] = (scores[label] ?? 0) - (this.options.margin ?? 0);
    this.update(features, getErrors(scores, label), rateScale);
  }

  /** One step for a single-output model that picks one of `candidates`. The label `candidates.length` picks none. */
  learnChoice(candidates: Features[], label: number, rateScale: number): void {
    for (const { output, error } of getErrors(scoreCandidates(this.model, candidates), label)) {
      const features = candidates[output];
      if (features) this.update(features, [{ output: 0, error }], rateScale);
    }
  }

  private update(features: Features, errors: OutputError[], rateScale: number): void {
    const { model, options, squaredGradients } = this;
    if (errors.length === 0) return;

    const squaredError = errors.reduce((sum, { error }) => sum + error * error, 0);
    for (const hash of features.hashes) {
      const row = rowOf(model, hash);
      const bucket = row / model.outputs;
      const total = (squaredGradients[bucket] ?? 0) + squaredError;
      squaredGradients[bucket] = total;
      const rate = (rateScale * options.sparseRate) / Math.sqrt(total);
      for (const { output, error } of errors)
        model.sparse[row + output] = (model.sparse[row + output] ?? 0) - rate * error;
    }
    const { vector } = features;
    for (const { output, error } of errors)
      addScaled(
        model.dense,
        output * vector.length,
        vector,
        0,
        vector.length,
        -rateScale * options.denseRate * error,
      );
  }

  /** The trained model, with its sparse weights quantised to bytes. */
  toModel(): LinearModel {
    const { sparse } = this.model;
    let maxWeight = 0;
    for (let i = 0; i < sparse.length; i++)
      maxWeight = Math.max(maxWeight, Math.abs(sparse[i] ?? 0));
    const sparseScale = maxWeight / 127;
    return { ...this.model, sparse: toBytes(sparse, sparseScale), sparseScale };
  }
}

/** Each output's probability minus its target, where the difference exceeds MIN_ERROR. */
function getErrors(scores: Float32Array, label: number): OutputError[] {
  const probabilities = softmax(scores);
  const errors: OutputError[] = [];
  for (let output = 0; output < probabilities.length; output++) {
    const error = (probabilities[output] ?? 0) - (output === label ? 1 : 0);
    if (Math.abs(error) > MIN_ERROR) errors.push({ output, error });
  }
  return errors;
}
