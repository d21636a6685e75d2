/** The dot product of two stretches, whose length is a multiple of four. Training spends most of its time here. */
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
  const highest = scores.reduce((most, score) => Math.max(most, score), -Infinity);
  const powers = scores.map((score) => Math.exp(score - highest));
  const total = powers.reduce((sum, power) => sum + power, 0);
  return powers.map((power) => power / total);
}
