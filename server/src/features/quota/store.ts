import { BONUS_PLANS_A_STAY, PLAN_LIMITS, type Quota } from '@daymark/core/accounts/quota';
import type { User } from '@daymark/core/accounts/user';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { DateTime } from 'luxon';

import type { Database, Transaction } from '../../db/database';
import { ApiError } from '../../http/apiError';
import { planQuotas } from './tables';

const GUEST_PERIOD = 'guest';

const COUNT_ONE_MORE = {
  target: [planQuotas.userId, planQuotas.period],
  set: { used: sql`${planQuotas.used} + 1` },
};

/** Where a plan was taken from, so that it goes back there even after the month has turned. */
export type Reservation = { userId: string; period: string };

export async function readQuota(db: Database, user: User): Promise<Quota> {
  const { monthKey, period, nextMonth } = calendarOf(user);
  const [row] = await db
    .select()
    .from(planQuotas)
    .where(isRowOf({ userId: user.id, period }));
  return {
    userId: user.id,
    monthKey,
    used: row?.used ?? 0,
    limit: PLAN_LIMITS[user.tier],
    bonus: row?.bonus ?? 0,
    resetsOn: period === GUEST_PERIOD ? null : nextMonth.toISODate(),
  };
}

/** One statement tests and counts under the row's lock, so simultaneous requests cannot overspend. */
export async function reservePlan(tx: Transaction, user: User): Promise<Reservation> {
  const { period, nextMonth } = calendarOf(user);
  const [reservation] = await tx
    .insert(planQuotas)
    .values({ userId: user.id, period, used: 1 })
    .onConflictDoUpdate({
      ...COUNT_ONE_MORE,
      setWhere: sql`${planQuotas.used} < ${PLAN_LIMITS[user.tier]} + ${planQuotas.bonus}`,
    })
    .returning({ userId: planQuotas.userId, period: planQuotas.period });
  if (reservation) return reservation;
  if (user.tier === 'guest') throw new ApiError('sign_in_required', 'Sign in to make another plan');
  throw new ApiError(
    'quota_exceeded',
    `You have used this month's plans. They come back on ${nextMonth.toFormat('d MMMM')}`,
  );
}

export async function releasePlan(tx: Transaction, reservation: Reservation): Promise<void> {
  await tx
    .update(planQuotas)
    .set({ used: sql`${planQuotas.used} - 1` })
    .where(isRowOf(reservation));
}

/** The first guest trip that an account takes over fills its own guest period. Later ones cost a plan. */
export async function countGuestPlan(tx: Transaction, account: User): Promise<Reservation> {
  const asGuest = { userId: account.id, period: GUEST_PERIOD };
  const [earlier] = await tx.select().from(planQuotas).where(isRowOf(asGuest));
  const reservation = earlier?.used ? { ...asGuest, period: periodOf(account) } : asGuest;
  await tx
    .insert(planQuotas)
    .values({ ...reservation, used: 1 })
    .onConflictDoUpdate(COUNT_ONE_MORE);
  return reservation;
}

/** Adds a confirmed stay's bonus to the user's current period, and returns that period. */
export async function grantStayBonus(tx: Transaction, user: User): Promise<string> {
  const period = periodOf(user);
  await tx
    .insert(planQuotas)
    .values({ userId: user.id, period, bonus: BONUS_PLANS_A_STAY })
    .onConflictDoUpdate({
      target: [planQuotas.userId, planQuotas.period],
      set: { bonus: sql`${planQuotas.bonus} + ${BONUS_PLANS_A_STAY}` },
    });
  return period;
}

export async function revokeStayBonus(tx: Transaction, grant: Reservation): Promise<void> {
  await tx
    .update(planQuotas)
    .set({ bonus: sql`${planQuotas.bonus} - ${BONUS_PLANS_A_STAY}` })
    .where(isRowOf(grant));
}

export function periodOf(user: User): string {
  return calendarOf(user).period;
}

function isRowOf({ userId, period }: Reservation): SQL | undefined {
  return and(eq(planQuotas.userId, userId), eq(planQuotas.period, period));
}

function calendarOf(user: User): { monthKey: string; period: string; nextMonth: DateTime } {
  const now = DateTime.local({ zone: user.homeTimeZone, locale: 'en' });
  const monthKey = now.toFormat('yyyy-MM');
  return {
    monthKey,
    period: user.tier === 'guest' ? GUEST_PERIOD : monthKey,
    nextMonth: now.plus({ months: 1 }).startOf('month'),
  };
}
