import { setTimeout as sleep } from 'node:timers/promises';

import type { Atlas } from '@daymark/atlas/atlas';
import { BONUS_PLANS_A_STAY } from '@daymark/core/accounts/quota';
import type { User } from '@daymark/core/accounts/user';
import type { Database } from '@daymark/server/db/database';
import { createHyperswitchClient } from '@daymark/server/features/checkout/hyperswitchClient';
import { purgeOwnerlessCheckouts } from '@daymark/server/features/checkout/store';
import { checkoutMails, checkouts } from '@daymark/server/features/checkout/tables';
import { CHECKOUT_TIMING } from '@daymark/server/features/checkout/timing';
import type { HotelParts } from '@daymark/server/features/hotels/parts';
import { createSupplierClient } from '@daymark/server/features/hotels/supplierClient';
import { readQuota } from '@daymark/server/features/quota/store';
import { createSessionService } from '@daymark/server/features/sessions/service';
import { stays } from '@daymark/server/features/stays/tables';
import { users } from '@daymark/server/features/users/tables';
import { createLog } from '@daymark/server/log';
import type { Mail, Mailer } from '@daymark/server/mailer';
import { eq, inArray, isNotNull } from 'drizzle-orm';

import { type HotelSandbox, startHotelSandbox } from '../../hotels/sandbox';
import { createRandom } from '../../hotels/seededRandom';
import { type PaymentSandbox, startPaymentSandbox } from '../sandbox';
import { TEST_CARDS } from '../testCards';
import { auditLedgers } from './auditLedgers';
import { type CrashingServer, startCrashingServer } from './crashingServer';
import { createFaultSchedule, type FaultSchedule } from './faultSchedule';
import { createRetryingClient } from './retryingClient';
import { type CheckoutResult, simulateCheckout } from './simulateCheckout';

const CONCURRENCY = 8;
const UPSTREAM_TIMEOUT_MS = 1000;
/** Longer than the timeout, so that a stalled request runs after its client has given up. */
const STALL_MS = 1200;
const DRAIN_TIMEOUT_MS = 30_000;

export type FaultInjectionOptions = {
  atlas: Atlas;
  /** One connection for each server, all to the same database, which must hold no other checkouts. */
  databases: [Database, Database];
  checkoutCount: number;
  seed: string;
};

export type FaultInjectionReport = Pick<FaultSchedule, 'networkFaults' | 'crashes'> & {
  outcomes: string[];
  violations: string[];
};

type UserResult = CheckoutResult & { user: User };

/** Runs checkouts on two servers under injected faults, waits until all have settled, and audits the result. */
export async function runFaultInjection(
  options: FaultInjectionOptions,
): Promise<FaultInjectionReport> {
  const { atlas, databases, seed } = options;
  const [db] = databases;
  if ((await db.$count(checkouts)) > 0)
    throw new Error('Fault injection needs a database with no checkouts');

  const { pickFault, shouldCrash, networkFaults, crashes } = createFaultSchedule(seed);
  const hotelSandbox = await startHotelSandbox({ atlas, pickFault, stallMs: STALL_MS });
  const paymentSandbox = await startPaymentSandbox({ pickFault, stallMs: STALL_MS });
  const mails: Mail[] = [];
  const mailer: Mailer = { send: async (mail) => void mails.push(mail) };
  const logLines: string[] = [];
  const log = createLog('warn', { write: (line) => logLines.push(line) });
  const parts = createShortTimeoutParts(hotelSandbox, paymentSandbox);
  const servers = databases.map((serverDb) =>
    startCrashingServer({ db: serverDb, atlas, log, mailer, parts, shouldCrash }),
  );

  try {
    const results = await runCheckouts(options, servers);
    await waitUntilSettled(db);
    const violations = [
      ...auditLedgers({
        payments: paymentSandbox.payments.list(),
        reservations: hotelSandbox.reservations.list(),
        results,
        mails,
      }),
      ...(await auditBonuses(db, results)),
      ...(await findCardLeaks(db, logLines)),
    ];
    await deleteUsers(db, results);
    return { outcomes: results.map(({ outcome }) => outcome), networkFaults, crashes, violations };
  } finally {
    await Promise.all(servers.map((server) => server.stop()));
    await Promise.all([hotelSandbox.close(), paymentSandbox.close()]);
  }
}

function createShortTimeoutParts(
  { settings: supplier }: HotelSandbox,
  { settings: hyperswitch }: PaymentSandbox,
): Required<HotelParts> {
  return {
    supplier: createSupplierClient(supplier.HOTEL_SUPPLIER_URL, supplier.HOTEL_SUPPLIER_KEY, {
      readMs: UPSTREAM_TIMEOUT_MS,
      writeMs: UPSTREAM_TIMEOUT_MS,
    }),
    payments: createHyperswitchClient({
      baseUrl: hyperswitch.HYPERSWITCH_URL,
      apiKey: hyperswitch.HYPERSWITCH_API_KEY,
      publishableKey: hyperswitch.HYPERSWITCH_PUBLISHABLE_KEY,
      timeoutMs: UPSTREAM_TIMEOUT_MS,
    }),
    timing: {
      ...CHECKOUT_TIMING,
      reservationResendMs: UPSTREAM_TIMEOUT_MS,
      retryDelayMs: 50,
      maxRetryDelayMs: 200,
      pollIntervalMs: 100,
    },
  };
}

async function runCheckouts(
  { databases: [db], checkoutCount, seed }: FaultInjectionOptions,
  servers: CrashingServer[],
): Promise<UserResult[]> {
  const sessions = createSessionService(db);
  const pendingEmails = Array.from(
    { length: checkoutCount },
    (_, index) => `traveller-${index}@daymark.test`,
  );
  const results: UserResult[] = [];

  async function runWorker(): Promise<void> {
    for (let email = pendingEmails.pop(); email; email = pendingEmails.pop()) {
      const { user, accessToken } = await sessions.startForNewUser({
        isGuest: false,
        homeTimeZone: 'UTC',
      });
      const api = createRetryingClient(
        servers,
        accessToken,
        createRandom(`${seed} ${email} routing`),
      );
      results.push({
        ...(await simulateCheckout(api, email, createRandom(`${seed} ${email}`))),
        user,
      });
    }
  }

  await Promise.all(Array.from({ length: CONCURRENCY }, runWorker));
  return results;
}

/** Expires the abandoned payments by backdating them, and waits until the runners have nothing to do. */
async function waitUntilSettled(db: Database): Promise<void> {
  const expiredTime = new Date(Date.now() - CHECKOUT_TIMING.paymentTimeoutMs);
  await db
    .update(checkouts)
    .set({ createdAt: expiredTime, dueAt: expiredTime })
    .where(eq(checkouts.state, 'awaiting_payment'));

  const deadlineMs = Date.now() + DRAIN_TIMEOUT_MS;
  while (
    (await db.$count(checkouts, isNotNull(checkouts.dueAt))) + (await db.$count(checkoutMails)) >
    0
  ) {
    if (Date.now() > deadlineMs)
      throw new Error(`Checkouts did not settle in ${DRAIN_TIMEOUT_MS} ms`);
    await sleep(100);
  }
  // Requests that are still stalled in a sandbox must run before the audit.
  await sleep(STALL_MS);
}

async function auditBonuses(db: Database, results: UserResult[]): Promise<string[]> {
  const violations: string[] = [];
  for (const { user, email, outcome } of results) {
    const { bonus } = await readQuota(db, user);
    const expectedBonus = outcome === 'confirmed' ? BONUS_PLANS_A_STAY : 0;
    if (bonus !== expectedBonus)
      violations.push(`${email}: bonus ${bonus} for outcome "${outcome}"`);
  }
  return violations;
}

async function deleteUsers(db: Database, results: UserResult[]): Promise<void> {
  const userIds = results.map(({ user }) => user.id);
  await db.delete(users).where(inArray(users.id, userIds));
  await purgeOwnerlessCheckouts(db);
}

async function findCardLeaks(db: Database, logLines: string[]): Promise<string[]> {
  const storedText = JSON.stringify([
    logLines,
    await db.select().from(checkouts),
    await db.select().from(stays),
  ]);
  return Object.values(TEST_CARDS)
    .filter((cardNumber) => storedText.includes(cardNumber))
    .map((cardNumber) => `Card ${cardNumber} is in a log or a table`);
}
