import type { Session, User } from '@daymark/core/accounts/user';
import { eq, inArray, type SQL } from 'drizzle-orm';

import { type Database, onlyRow, type Transaction } from '../../db/database';
import { sessions, tokenPairs } from './tables';
import { hashToken, issueTokens } from './tokens';

export async function openSession(tx: Transaction, user: User): Promise<Session> {
  const session = onlyRow(await tx.insert(sessions).values({ userId: user.id }).returning());
  return { ...(await issueTokens(tx, { sessionId: session.id, rotation: 0 })), user };
}

export async function findHolderId(
  db: Database,
  refreshToken: string,
): Promise<string | undefined> {
  const [session] = await db.select().from(sessions).where(isSessionOf(db, refreshToken));
  return session?.userId;
}

export async function endSession(db: Database, refreshToken: string): Promise<void> {
  await db.delete(sessions).where(isSessionOf(db, refreshToken));
}

function isSessionOf(db: Database, refreshToken: string): SQL {
  return inArray(
    sessions.id,
    db
      .select({ id: tokenPairs.sessionId })
      .from(tokenPairs)
      .where(eq(tokenPairs.refreshHash, hashToken(refreshToken))),
  );
}
