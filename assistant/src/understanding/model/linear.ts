import { dot } from './algebra';

const FNV_OFFSET = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Named features, which are hashed, and a vector. */
export type Features = { names: string[]; vector: Float32Array };

export type LinearModel = {
  outputs: number;
  /** A row of outputs for each hash bucket: floats in training, and bytes afterwards. */
  sparse: Float32Array | Int8Array;
  sparseScale: number;
  /** A row as long as the vector for each output. */
  dense: Float32Array;
};

export function scoreLinear(model: LinearModel, { names, vector }: Features): Float32Array {
  const { outputs, sparse, sparseScale, dense } = model;
  const scores = new Float32Array(outputs);
  for (const name of names) {
    const row = rowOf(model, name);
    for (let i = 0; i < outputs; i++) scores[i] = (scores[i] ?? 0) + (sparse[row + i] ?? 0);
  }
  return scores.map(
    (score, i) => score * sparseScale + dot(dense, i * vector.length, vector, 0, vector.length),
  );
}

export function rowOf({ outputs, sparse }: LinearModel, name: string): number {
  let hash = FNV_OFFSET;
  for (let i = 0; i < name.length; i++) hash = Math.imul(hash ^ name.charCodeAt(i), FNV_PRIME);
  return ((hash >>> 0) % (sparse.length / outputs)) * outputs;
}
