import { eq, inArray, lte, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../../db/database';
import type { Log } from '../../log';
import type { Mail, Mailer } from '../../mailer';
import { checkoutMails } from './tables';

const BATCH_SIZE = 20;
const RETRY_DELAY_MS = 10 * 60_000;
/** 24 hours of retries. */
const MAX_ATTEMPTS = 144;

export async function enqueueMail(tx: Transaction, mail: Mail): Promise<void> {
  await tx.insert(checkoutMails).values({ mail, dueAt: new Date() });
}

/** Delivery is at least once. With no `mailer`, due e-mails are discarded. */
export async function sendDueMails(
  db: Database,
  mailer: Mailer | undefined,
  log: Log,
): Promise<void> {
  const dueIds = db
    .select({ id: checkoutMails.id })
    .from(checkoutMails)
    .where(lte(checkoutMails.dueAt, new Date()))
    .orderBy(checkoutMails.dueAt)
    .limit(BATCH_SIZE)
    .for('update', { skipLocked: true });
  const claimedRows = await db
    .update(checkoutMails)
    .set({
      dueAt: new Date(Date.now() + RETRY_DELAY_MS),
      attemptCount: sql`${checkoutMails.attemptCount} + 1`,
    })
    .where(inArray(checkoutMails.id, dueIds))
    .returning();

  for (const { id, mail, attemptCount } of claimedRows) {
    try {
      await mailer?.send(mail);
    } catch (err) {
      log.warn({ err, attemptCount }, 'A checkout e-mail was not sent');
      if (attemptCount < MAX_ATTEMPTS) continue;
    }
    await db.delete(checkoutMails).where(eq(checkoutMails.id, id));
  }
}
