import type { Subscription } from '@daymark/core/accounts/subscription';
import type { User } from '@daymark/core/accounts/user';
import { and, desc, eq, lt, lte, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';

import { type Database, onlyRow, type Transaction } from '../../db/database';
import { lockUser, updateUser } from '../users/store';
import type { Statement } from './seller';
import { subscriptions } from './tables';

/** The one that lasts longest comes first. */
export async function listSubscriptions(db: Database, userId: string): Promise<Subscription[]> {
  const rows = await db
    .select()
    .from(subscriptions)
    .where(eq(subscriptions.userId, userId))
    .orderBy(desc(subscriptions.endsAt));
  return rows.map(({ seller, endsAt, isTrial, willRenew }) => ({
    seller,
    endsAt: endsAt.toISOString(),
    isTrial,
    willRenew,
  }));
}

/**
 * Stores what a seller said, unless it has since said more, and gives the account that the purchase
 * serves: the one that already has it, or else its buyer, or else whoever claims it.
 */
export function recordStatement(
  db: Database,
  seller: string,
  statement: Statement,
  claimantId?: string,
): Promise<User | undefined> {
  const { purchaseId, buyerId, endsAt, isTrial, willRenew, statedAt, isReceipt, replaces } =
    statement;
  const isThis = isPurchase(seller, purchaseId);
  const news = { endsAt, isTrial, willRenew, statedAt };

  return db.transaction(async (tx) => {
    const [known] = await tx.select().from(subscriptions).where(isThis);
    const ownerId = await lockFirstAccount(tx, [known?.userId, buyerId, claimantId]);
    await tx
      .insert(subscriptions)
      .values({ ...news, seller, purchaseId })
      .onConflictDoUpdate({
        target: [subscriptions.seller, subscriptions.purchaseId],
        set: news,
        setWhere: isReceipt
          ? and(lt(subscriptions.statedAt, statedAt), lt(subscriptions.endsAt, endsAt))
          : lte(subscriptions.statedAt, statedAt),
      });
    // Of two accounts that claim it at once, the first to get here keeps it.
    const keeper = sql`coalesce(${subscriptions.userId}, ${ownerId})`;
    const { userId } = onlyRow(
      await tx.update(subscriptions).set({ userId: keeper }).where(isThis).returning(),
    );
    if (replaces) await retire(tx, isPurchase(seller, replaces), statedAt);
    return userId ? settleTier(tx, userId) : undefined;
  });
}

function isPurchase(seller: string, purchaseId: string): SQL | undefined {
  return and(eq(subscriptions.seller, seller), eq(subscriptions.purchaseId, purchaseId));
}

async function lockFirstAccount(tx: Transaction, candidates: unknown[]): Promise<string | null> {
  for (const candidate of candidates) {
    const id = z.uuid().safeParse(candidate).data;
    if (id && (await lockUser(tx, id))) return id;
  }
  return null;
}

async function retire(tx: Transaction, isOld: SQL | undefined, at: Date): Promise<void> {
  const [old] = await tx
    .update(subscriptions)
    .set({ endsAt: at, statedAt: at, willRenew: false })
    .where(isOld)
    .returning();
  if (old?.userId) await settleTier(tx, old.userId);
}

async function settleTier(tx: Transaction, userId: string): Promise<User> {
  const held = await listSubscriptions(tx, userId);
  const endOf = (subscription?: Subscription): Date | null =>
    subscription ? new Date(subscription.endsAt) : null;
  return updateUser(tx, userId, {
    premiumUntil: endOf(held[0]),
    trialEndsAt: endOf(held.find(({ isTrial }) => isTrial)),
  });
}
