/** The dot product of two stretches, whose length is a multiple of four. */
export function dot(
  a: Float32Array,
  aFrom: number,
  b: Float32Array,
  bFrom: number,
  length: number,
): number {
  let first = 0;
  let second = 0;
  for (let i = aFrom, j = bFrom; i < aFrom + length; i += 4, j += 4) {
    first += (a[i] ?? 0) * (b[j] ?? 0) + (a[i + 1] ?? 0) * (b[j + 1] ?? 0);
    second += (a[i + 2] ?? 0) * (b[j + 2] ?? 0) + (a[i + 3] ?? 0) * (b[j + 3] ?? 0);
  }
  return first + second;
}

export function getNorm(vector: Float32Array): number {
  return Math.sqrt(dot(vector, 0, vector, 0, vector.length));
}

/** Adds a multiple of one stretch to another. */
export function addScaled(
  target: Float32Array,
  targetFrom: number,
  source: Float32Array,
  sourceFrom: number,
  length: number,
  factor: number,
): void {
  for (let i = 0; i < length; i++) {
    target[targetFrom + i] = (target[targetFrom + i] ?? 0) + factor * (source[sourceFrom + i] ?? 0);
  }
}

export function softmax(scores: Float32Array): Float32Array {
  let highest = -Infinity;
  for (const score of scores) highest = Math.max(highest, score);
  const result = new Float32Array(scores.length);
  let total = 0;
  for (let i = 0; i < scores.length; i++) {
    const power = Math.exp((scores[i] ?? 0) - highest);
    result[i] = power;
    total += power;
  }
  for (let i = 0; i < result.length; i++) result[i] = (result[i] ?? 0) / total;
  return result;
}
