import type { WorkerOptions } from 'node:worker_threads';

export const WORKER_OPTIONS = {
  // A worker is a bundle, and needs no loader that this process was started with.
  execArgv: [],
  // Several times what a worker holds. With a lower limit, V8 lets less garbage accumulate.
  resourceLimits: { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 12 },
} satisfies WorkerOptions;
