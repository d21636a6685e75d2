import type { Log } from '../../log';
import type { Mailer } from '../../mailer';
import { sendDueMails } from './mailOutbox';
import { isActive } from './states';
import { type StepDependencies, STEPS } from './steps';
import { claimDueCheckouts, findCheckout, purgeOwnerlessCheckouts } from './store';
import { applyTransition, type TransitionDependencies } from './transitions';

const CLAIM_BATCH_SIZE = 20;
const SHUTDOWN_TIMEOUT_MS = 3000;

export type RunnerDependencies = StepDependencies &
  TransitionDependencies & { mailer?: Mailer; log: Log };

export type CheckoutRunner = {
  /** Runs a checkout's steps. Resolves when they stop or after `replyTimeoutMs`, whichever is first. Never rejects. */
  advanceCheckout(checkoutId: string): Promise<void>;
  stop(): Promise<void>;
};

/** Runs steps on request, and polls for checkouts whose step failed or was interrupted on any server. */
export function startCheckoutRunner(dependencies: RunnerDependencies): CheckoutRunner {
  const { db, mailer, log, timing } = dependencies;
  const tasksByKey = new Map<string, Promise<void>>();

  /** Joins the running task with this key, if there is one. */
  function runTask(key: string, operation: () => Promise<void>): Promise<void> {
    const task =
      tasksByKey.get(key) ??
      operation()
        .catch((err: unknown) =>
          log.warn({ err, task: key }, 'A checkout task failed and will be retried'),
        )
        .finally(() => tasksByKey.delete(key));
    tasksByKey.set(key, task);
    return task;
  }

  function flushMails(): void {
    void runTask('mail', () => sendDueMails(db, mailer, log));
  }

  async function runSteps(checkoutId: string): Promise<void> {
    let checkout = await findCheckout(db, checkoutId);
    while (checkout && isActive(checkout.state)) {
      const transition = await STEPS[checkout.state](checkout, dependencies);
      if (!transition) return;
      checkout = await applyTransition(dependencies, checkout, transition);
      if (checkout?.state === 'refund_failed') {
        log.error(
          { reference: checkout.reference },
          'A refund failed and must be issued manually in Hyperswitch',
        );
      }
    }
    flushMails();
  }

  async function poll(): Promise<void> {
    for (const { id } of await claimDueCheckouts(db, timing, CLAIM_BATCH_SIZE)) {
      void runTask(id, () => runSteps(id));
    }
    await purgeOwnerlessCheckouts(db);
  }

  const pollTimer = setInterval(() => {
    void runTask('poll', poll);
    flushMails();
  }, timing.pollIntervalMs);

  return {
    advanceCheckout: (id) =>
      waitAtMost(
        runTask(id, () => runSteps(id)),
        timing.replyTimeoutMs,
      ),
    async stop() {
      clearInterval(pollTimer);
      await waitAtMost(Promise.all(tasksByKey.values()), SHUTDOWN_TIMEOUT_MS);
    },
  };
}

async function waitAtMost(task: Promise<unknown>, timeoutMs: number): Promise<void> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
  });
  await Promise.race([task, timeout]);
  clearTimeout(timer);
}
