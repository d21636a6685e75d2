import { MessageChannel, type MessagePort } from 'node:worker_threads';

import type { Plan } from '@daymark/core/plan/day';
import type { Stage } from '@daymark/core/trips/trip';
import type { Brief, PlannedTrip } from '@daymark/planner/brief';
import { Piscina } from 'piscina';

import { WORKER_OPTIONS } from '../../workerOptions';
import type { TerminalSearch } from './terminalSearches';

const TIME_LIMIT_MS = 30_000;

export type PlanTask = { brief: Brief; previous?: Plan; terminalSearches?: TerminalSearch[] };
export type WorkerTask = PlanTask & { stages: MessagePort };
export type WorkerSetup = { atlasDir: string; additionsDirectory: string };

export type Planner = {
  /** How many plans it can work on at once. */
  threads: number;
  plan(task: PlanTask, onStage: (stage: Stage) => void): Promise<PlannedTrip>;
  close(): Promise<void>;
};

type PoolOptions = WorkerSetup & {
  workerFile: string;
  threads: number;
  timeLimitMs?: number;
};

/** Plans in worker threads, so that requests are answered meanwhile. A thread that overruns is replaced. */
export function startPlannerPool(options: PoolOptions): Planner {
  const {
    workerFile,
    atlasDir,
    additionsDirectory,
    threads,
    timeLimitMs = TIME_LIMIT_MS,
  } = options;
  const pool = new Piscina<WorkerTask, PlannedTrip>({
    filename: workerFile,
    workerData: { atlasDir, additionsDirectory } satisfies WorkerSetup,
    minThreads: threads,
    maxThreads: threads,
    ...WORKER_OPTIONS,
  });
  // A fault during a plan fails only that plan. This is one in loading, after which none could be made.
  pool.on('error', (error) => {
    throw new Error(`A planner thread could not load ${workerFile}. ${String(error)}`);
  });

  return {
    threads,
    async plan(task, onStage) {
      const { port1: listener, port2: stages } = new MessageChannel();
      listener.on('message', onStage);
      try {
        const signal = AbortSignal.timeout(timeLimitMs);
        return await pool.run({ ...task, stages }, { transferList: [stages], signal });
      } finally {
        listener.close();
      }
    },
    close: () => pool.destroy(),
  };
}
