import { createHash, randomBytes } from 'node:crypto';

import type { Session } from '@daymark/core/accounts/user';
import { and, desc, eq, gt, inArray, lt, or } from 'drizzle-orm';

import type { Transaction } from '../../db/database';
import { tokenPairs } from './tables';

export const ACCESS_TOKEN_LIFE_MS = 30 * 60_000;
const TOKEN_BYTES = 32;

/** Repeating one refresh for ever must not fill the table. */
const MAX_UNUSED_PAIRS = 20;

type Lineage = { sessionId: string; rotation: number };

export function randomToken(): string {
  return randomBytes(TOKEN_BYTES).toString('base64url');
}

/** Tokens are random and long, so a fast hash with no key is enough. */
export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export async function issueTokens(
  tx: Transaction,
  lineage: Lineage,
): Promise<Omit<Session, 'user'>> {
  const accessToken = randomToken();
  const refreshToken = randomToken();
  await tx.insert(tokenPairs).values({
    ...lineage,
    accessHash: hashToken(accessToken),
    refreshHash: hashToken(refreshToken),
    accessExpiresAt: new Date(Date.now() + ACCESS_TOKEN_LIFE_MS),
  });
  return { accessToken, refreshToken };
}

/**
 * The use of a refresh token proves that it arrived, and only then do those before it end. So a
 * refresh whose reply was lost can be repeated, however much later.
 */
export async function retireTokensBefore(
  tx: Transaction,
  { sessionId, rotation }: Lineage,
): Promise<void> {
  const inSession = eq(tokenPairs.sessionId, sessionId);
  const surplus = tx
    .select({ accessHash: tokenPairs.accessHash })
    .from(tokenPairs)
    .where(and(inSession, gt(tokenPairs.rotation, rotation)))
    .orderBy(desc(tokenPairs.accessExpiresAt))
    .offset(MAX_UNUSED_PAIRS);
  const isRetired = or(lt(tokenPairs.rotation, rotation), inArray(tokenPairs.accessHash, surplus));
  await tx.delete(tokenPairs).where(and(inSession, isRetired));
}
