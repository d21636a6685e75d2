import type { Trip } from '@daymark/core/trips/trip';
import { and, eq, isNull, lt, or, type SQL, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../../db/database';
import { trips } from '../trips/tables';
import { generationJobs as jobs } from './tables';

/** A job whose server has died is taken up again after this long. */
export const LEASE_MS = 5000;

const leaseEnd = sql`now() + ${`${LEASE_MS} milliseconds`}::interval`;

export type Job = typeof jobs.$inferSelect;
export type Generation = Pick<Trip, 'id' | 'status'>;

export async function queueJob(tx: Transaction, job: typeof jobs.$inferInsert): Promise<void> {
  await tx.insert(jobs).values(job);
}

export async function findByRequestKey(
  tx: Transaction,
  userId: string,
  requestKey: string,
): Promise<Generation | undefined> {
  const [generation] = await tx
    .select({ id: trips.id, status: trips.status })
    .from(jobs)
    .innerJoin(trips, eq(trips.id, jobs.tripId))
    .where(and(eq(jobs.userId, userId), eq(jobs.requestKey, requestKey)));
  return generation;
}

/** Takes the oldest job that no server holds. */
export async function claimJob(db: Database): Promise<Job | undefined> {
  const oldest = db
    .select({ id: jobs.id })
    .from(jobs)
    .where(
      and(isNull(jobs.endedAt), or(isNull(jobs.leasedUntil), lt(jobs.leasedUntil, sql`now()`))),
    )
    .orderBy(jobs.createdAt)
    .limit(1)
    .for('update', { skipLocked: true });
  const [job] = await db
    .update(jobs)
    .set({ tries: sql`${jobs.tries} + 1`, leasedUntil: leaseEnd })
    .where(eq(jobs.id, oldest))
    .returning();
  return job;
}

/** False if the job has ended, passed to another server, or gone with its trip. */
export async function renewLease(db: Database, job: Job): Promise<boolean> {
  const held = await db
    .update(jobs)
    .set({ leasedUntil: leaseEnd })
    .where(isHeld(job))
    .returning({ id: jobs.id });
  return held.length > 0;
}

/** Writes with the job's trip locked, and only if the job is still this server's. */
export async function writeForJob(
  db: Database,
  job: Job,
  write: (tx: Transaction) => Promise<void>,
): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.select({ id: trips.id }).from(trips).where(eq(trips.id, job.tripId)).for('update');
    if (await renewLease(tx, job)) await write(tx);
  });
}

export async function endJob(tx: Transaction, job: Job): Promise<void> {
  await tx
    .update(jobs)
    .set({ endedAt: sql`now()` })
    .where(isHeld(job));
}

function isHeld({ id, tries }: Job): SQL | undefined {
  return and(eq(jobs.id, id), eq(jobs.tries, tries), isNull(jobs.endedAt));
}
