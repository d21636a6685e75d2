import type { Stage, Trip } from '@daymark/core/trips/trip';
import { and, eq, exists, isNull, lt, or, type SQL, sql } from 'drizzle-orm';

import type { Database, Transaction } from '../../db/database';
import { reviseTrip } from '../trips/store';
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

export async function renewLease(db: Database, job: Job): Promise<void> {
  await db.update(jobs).set({ leasedUntil: leaseEnd }).where(isHeld(job));
}

export function saveStage(db: Database, job: Job, stage: Stage): Promise<void> {
  const isOurs = exists(db.select({ id: jobs.id }).from(jobs).where(isHeld(job)));
  return reviseTrip(db, job.tripId, { stage }, and(eq(trips.status, 'generating'), isOurs));
}

/** Ends a job and writes its outcome together, unless the job is no longer this server's. */
export async function endJob(
  db: Database,
  job: Job,
  write: (tx: Transaction, ended: Job) => Promise<void>,
): Promise<void> {
  await db.transaction(async (tx) => {
    await tx.select({ id: trips.id }).from(trips).where(eq(trips.id, job.tripId)).for('update');
    const [ended] = await tx
      .update(jobs)
      .set({ endedAt: sql`now()` })
      .where(isHeld(job))
      .returning();
    if (ended) await write(tx, ended);
  });
}

/** False once the job has ended or passed to another server. */
function isHeld({ id, tries }: Job): SQL | undefined {
  return and(eq(jobs.id, id), eq(jobs.tries, tries), isNull(jobs.endedAt));
}
