import type { Session } from '@daymark/core/accounts/user';
import { eq, sql } from 'drizzle-orm';

import type { Database } from '../../db/database';
import type { Authenticate } from '../../http/access';
import { ApiError } from '../../http/apiError';
import { insertUser, type NewUser, toUser } from '../users/store';
import { users } from '../users/tables';
import { endSession, openSession } from './store';
import { sessions, tokenPairs } from './tables';
import { hashToken, issueTokens, retireTokensBefore } from './tokens';

export type SessionService = {
  startForNewUser(user: NewUser): Promise<Session>;
  refresh(refreshToken: string): Promise<Session>;
  end(refreshToken: string): Promise<void>;
  authenticate: Authenticate;
};

export function createSessionService(db: Database): SessionService {
  const findByAccessHash = db
    .select({ user: users, sessionId: sessions.id, expiresAt: tokenPairs.accessExpiresAt })
    .from(tokenPairs)
    .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(tokenPairs.accessHash, sql.placeholder('hash')))
    .prepare('find_caller');

  return {
    startForNewUser: (newUser) =>
      db.transaction(async (tx) => openSession(tx, await insertUser(tx, newUser))),

    end: (refreshToken) => endSession(db, refreshToken),

    refresh: (refreshToken) =>
      db.transaction(async (tx) => {
        const [held] = await tx
          .select({ user: users, sessionId: sessions.id, rotation: tokenPairs.rotation })
          .from(tokenPairs)
          .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
          .innerJoin(users, eq(users.id, sessions.userId))
          .where(eq(tokenPairs.refreshHash, hashToken(refreshToken)))
          .for('update', { of: sessions });
        if (!held) throw new ApiError('unauthorized', 'Your session has ended. Sign in again');
        await retireTokensBefore(tx, held);
        const next = { sessionId: held.sessionId, rotation: held.rotation + 1 };
        return { ...(await issueTokens(tx, next)), user: toUser(held.user) };
      }),

    async authenticate(accessToken) {
      const [held] = await findByAccessHash.execute({ hash: hashToken(accessToken) });
      if (!held || held.expiresAt <= new Date()) return undefined;
      return { user: toUser(held.user), sessionId: held.sessionId };
    },
  };
}
