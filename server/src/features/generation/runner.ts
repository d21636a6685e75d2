import { MAX_DRAFTING_JOBS } from './guideDrafter';
import { type JobTools, runJob } from './runJob';
import { claimJob } from './store';

/** New jobs wake the runner at once. The sweep is for those that a dead server left behind. */
const SWEEP_MS = 1000;

export type Runner = {
  wake(): void;
  /** Finishes the jobs in hand and takes no more. */
  stop(): Promise<void>;
};

/** Works through the stored jobs, as many at a time as the planner has threads. */
export function startRunner(tools: JobTools): Runner {
  const lanes = new Set<Promise<void>>();
  const maxConcurrentJobs =
    tools.planner.threads + (tools.draftMissingGuides ? MAX_DRAFTING_JOBS : 0);
  let isStopped = false;
  let owesWake = false;

  async function drain(): Promise<void> {
    while (!isStopped) {
      const job = await claimJob(tools.db);
      if (!job) return;
      await runJob(tools, job);
    }
  }

  function wake(): void {
    // A lane may have just found nothing and be about to end, so a call with none free is remembered.
    owesWake = lanes.size >= maxConcurrentJobs;
    if (owesWake || isStopped) return;
    const lane = drain()
      .catch((err: unknown) => tools.log.error({ err }, 'A generation was cut short'))
      .finally(() => {
        lanes.delete(lane);
        if (owesWake) wake();
      });
    lanes.add(lane);
  }

  const sweep = setInterval(wake, SWEEP_MS).unref();
  wake();
  return {
    wake,
    async stop() {
      isStopped = true;
      clearInterval(sweep);
      await Promise.all(lanes);
    },
  };
}
