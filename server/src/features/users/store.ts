import type { Tier, User } from '@daymark/core/accounts/user';
import { eq } from 'drizzle-orm';

import { onlyRow, type Transaction } from '../../db/database';
import { users } from './tables';

type UserRow = typeof users.$inferSelect;
export type NewUser = typeof users.$inferInsert;

export async function insertUser(tx: Transaction, user: NewUser): Promise<User> {
  return toUser(onlyRow(await tx.insert(users).values(user).returning()));
}

export async function updateUser(
  tx: Transaction,
  userId: string,
  changes: Partial<NewUser>,
): Promise<User> {
  return toUser(
    onlyRow(await tx.update(users).set(changes).where(eq(users.id, userId)).returning()),
  );
}

/** Makes a user's simultaneous requests take turns until the transaction ends. */
export async function lockUser(tx: Transaction, userId: string): Promise<User | undefined> {
  const [row] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  return row && toUser(row);
}

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    email: row.email,
    tier: tierOf(row),
    trialEndsAt: row.trialEndsAt?.toISOString() ?? null,
    homeTimeZone: row.homeTimeZone,
    passport: row.passport,
    createdAt: row.createdAt.toISOString(),
  };
}

function tierOf({ isGuest, premiumUntil }: UserRow): Tier {
  if (isGuest) return 'guest';
  return premiumUntil && premiumUntil > new Date() ? 'premium' : 'free';
}
