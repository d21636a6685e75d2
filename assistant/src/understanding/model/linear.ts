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
  // Four rows a pass, because this loop dominates training and is bound by its writes.
  let index = 0;
  for (; index + 4 <= hashes.length; index += 4) {
    const a = rowOf(model, hashes[index] ?? 0);
    const b = rowOf(model, hashes[index + 1] ?? 0);
    const c = rowOf(model, hashes[index + 2] ?? 0);
    const d = rowOf(model, hashes[index + 3] ?? 0);
    for (let i = 0; i < outputs; i++)
      scores[i] =
        (scores[i] ?? 0) +
        (sparse[a + i] ?? 0) +
        (sparse[b + i] ?? 0) +
        (sparse[c + i] ?? 0) +
        (sparse[d + i] ?? 0);
  }
  for (const hash of hashes.slice(index)) {
    const row = rowOf(model, hash);
    for (let i = 0; i < outputs; i++) scores[i] = (scores[i] ?? 0) + (sparse[row + i] ?? 0);
  }
  for (let i = 0; i < outputs; i++)
    scores[i] =
      (scores[i] ?? 0) * sparseScale + dot(dense, i * vector.length, vector, 0, vector.length);
  return scores;
}

/** A single-output model's score for each candidate, followed by a score of 0 for picking none. */
export function scoreCandidates(model: LinearModel, candidates: Features[]): Float32Array {
  return Float32Array.from([...candidates.map((each) => scoreLinear(model, each)[0] ?? 0), 0]);
}

export function rowOf({ outputs, sparse }: LinearModel, hash: number): number {
  return (hash % (sparse.length / outputs)) * outputs;
}
