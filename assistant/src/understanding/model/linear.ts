import { dot } from './algebra';

/** The hashes of the sparse features, and one dense vector. */
export type Features = { hashes: number[]; vector: Float32Array };

export type LinearModel = {
  outputs: number;
  /** A row of outputs for each hash bucket: floats in training, and bytes afterwards. */
  sparse: Float32Array | Int8Array;
  sparseScale: number;
  /** A row as long as the vector for each output. */
  dense: Float32Array;
};

export function scoreLinear(model: LinearModel, { hashes, vector }: Features): Float32Array {
  const { outputs, sparse, sparseScale, dense } = model;
  const scores = new Float32Array(outputs);
  for (const hash of hashes) {
    const row = rowOf(model, hash);
    for (let i = 0; i < outputs; i++) scores[i] = (scores[i] ?? 0) + (sparse[row + i] ?? 0);
  }
  for (let i = 0; i < outputs; i++)
    scores[i] =
      (scores[i] ?? 0) * sparseScale + dot(dense, i * vector.length, vector, 0, vector.length);
  return scores;
}

export function rowOf({ outputs, sparse }: LinearModel, hash: number): number {
  return (hash % (sparse.length / outputs)) * outputs;
}
