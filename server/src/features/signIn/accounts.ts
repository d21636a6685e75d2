import type { Provider } from '@daymark/core/accounts/signIn';
import type { User } from '@daymark/core/accounts/user';
import { and, eq, sql } from 'drizzle-orm';

import { onlyRow, type Transaction } from '../../db/database';
import { toUser } from '../users/store';
import { users } from '../users/tables';
import { identities, type Identity } from './tables';

/** The account of an address that has been proved, made if need be. With no address, a new one. */
export async function accountForEmail(
  tx: Transaction,
  email: string | null,
  homeTimeZone: string,
): Promise<User> {
  const rows = await tx
    .insert(users)
    .values({ isGuest: false, email, homeTimeZone })
    .onConflictDoUpdate({ target: users.email, set: { isGuest: false } })
    .returning();
  return toUser(onlyRow(rows));
}

/** Someone who has been here before is known by their subject, whatever their address is now. */
export async function accountForIdentity(
  tx: Transaction,
  provider: Provider,
  { subject, email, refreshToken }: Identity,
  homeTimeZone: string,
): Promise<User> {
  // There is no row to lock until the first of two simultaneous sign-ins has ended.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`);
  const isIdentity = and(eq(identities.provider, provider), eq(identities.subject, subject));
  const [known] = await tx
    .select({ user: users })
    .from(identities)
    .innerJoin(users, eq(users.id, identities.userId))
    .where(isIdentity);
  if (known) {
    if (refreshToken) await tx.update(identities).set({ refreshToken }).where(isIdentity);
    return toUser(known.user);
  }
  const user = await accountForEmail(tx, email, homeTimeZone);
  await tx.insert(identities).values({ provider, subject, refreshToken, userId: user.id });
  return user;
}
