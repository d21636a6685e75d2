import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import type { Brief } from '@daymark/planner/brief';
import { afterAll, expect, test } from 'vitest';

import { startPlannerPool } from '../src/features/generation/plannerPool';
import { scratchFolder } from './support/storage';

const workerFile = join(await scratchFolder(), 'worker.mjs');
await writeFile(
  workerFile,
  `export default ({ brief, stages }) => {
    stages.postMessage('choosing');
    if (brief.id === 'throws') throw new Error('No plan fits');
    if (brief.id === 'dies') process.exit(1);
    while (brief.id === 'spins');
    return { days: [], unplaced: [] };
  };`,
);
const pool = startPlannerPool({
  workerFile,
  atlasDir: '',
  additionsDirectory: '',
  threads: 1,
  timeLimitMs: 3000,
});
afterAll(() => pool.close());

test.each(['throws', 'dies', 'spins'])('a plan that %s fails alone', async (id) => {
  const stages: string[] = [];
  const failing = pool.plan({ brief: { id } as Brief }, (stage) => stages.push(stage));
  await expect(failing).rejects.toThrow();
  if (id === 'spins') expect(stages).toEqual(['choosing']);
  const next = await pool.plan({ brief: { id: 'works' } as Brief }, () => {});
  expect(next).toEqual({ days: [], unplaced: [] });
});
