// Loaded before the server each time that `npm run dev` restarts it.
import { isMainThread } from 'node:worker_threads';

import { atlasStep } from './build/atlasStep';
import { serverStep } from './build/serverStep';
import { runStep } from './build/step';

if (isMainThread) for (const step of [atlasStep, serverStep]) await runStep(step);
