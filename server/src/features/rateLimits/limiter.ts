import { MS_PER_HOUR, MS_PER_MINUTE } from '@daymark/core/time/units';
import { lte, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';

import { type Database, onlyRow } from '../../db/database';
import { RateLimitError } from '../../http/apiError';
import { hashToken } from '../sessions/tokens';
import { rateWindows } from './tables';

const SWEEP_EVERY_MS = 10 * MS_PER_MINUTE;

/** Those counted by network leave room for a hotel or a phone network that shares one address. */
export const RATES = {
  'new-guest': { most: 60, inMs: MS_PER_HOUR },
  'sign-in': { most: 60, inMs: 15 * MS_PER_MINUTE },
  'mail-burst': { most: 5, inMs: 15 * MS_PER_MINUTE },
  'mail-day': { most: 15, inMs: 24 * MS_PER_HOUR },
  costly: { most: 60, inMs: MS_PER_MINUTE },
  checkout: { most: 15, inMs: MS_PER_HOUR },
  photo: { most: 1200, inMs: MS_PER_MINUTE },
  export: { most: 10, inMs: MS_PER_HOUR },
  webhook: { most: 600, inMs: MS_PER_MINUTE },
};

/** Counts one use, and refuses if it is one too many. */
export type Limiter = (rate: keyof typeof RATES, who: string) => Promise<void>;

/** The counts are in the database, so every server shares them. */
export function createLimiter(db: Database, scale: number): Limiter {
  const countQuery = prepareCountQuery(db);
  let sweptAtMs = 0;

  async function sweep(now: Date): Promise<void> {
    if (now.getTime() - sweptAtMs < SWEEP_EVERY_MS) return;
    sweptAtMs = now.getTime();
    await db.delete(rateWindows).where(lte(rateWindows.expiresAt, now));
  }

  return async (rate, who) => {
    const { most, inMs } = RATES[rate];
    const now = new Date();
    await sweep(now);
    const { count, expiresAt } = onlyRow(
      await countQuery.execute({
        key: hashToken(`${rate} ${who}`),
        now: now.toISOString(),
        expiresAt: new Date(now.getTime() + inMs).toISOString(),
      }),
    );
    if (count <= most * scale) return;
    const wait = DateTime.fromJSDate(expiresAt).toRelative({ locale: 'en', rounding: 'expand' });
    throw new RateLimitError(`That is too many tries. Try again ${wait}`, expiresAt);
  };
}

type CountParameters = { key: string; now: string; expiresAt: string };
type CountQuery = {
  execute(parameters: CountParameters): Promise<(typeof rateWindows.$inferSelect)[]>;
};

function prepareCountQuery(db: Database): CountQuery {
  const hasExpired = lte(rateWindows.expiresAt, sql.placeholder('now'));
  return db
    .insert(rateWindows)
    .values({
      key: sql.placeholder('key'),
      count: 1,
      expiresAt: sql`${sql.placeholder('expiresAt')}`,
    })
    .onConflictDoUpdate({
      target: rateWindows.key,
      set: {
        count: sql`case when ${hasExpired} then 1 else ${rateWindows.count} + 1 end`,
        expiresAt: sql`case when ${hasExpired} then excluded.expires_at else ${rateWindows.expiresAt} end`,
      },
    })
    .returning()
    .prepare('count_request');
}
