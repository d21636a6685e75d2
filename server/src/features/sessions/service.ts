import type { Session } from '@daymark/core/accounts/user';
import { eq, inArray } from 'drizzle-orm';

import { batchLookups } from '../../db/batchLookups';
import type { Database } from '../../db/database';
import { prepareKeyedSelect } from '../../db/prepareKeyedSelect';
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

const selectCallers = prepareKeyedSelect('select_callers', (db, accessHashes) =>
  db
    .select({
      accessHash: tokenPairs.accessHash,
      user: users,
      sessionId: sessions.id,
      expiresAt: tokenPairs.accessExpiresAt,
    })
    .from(tokenPairs)
    .innerJoin(sessions, eq(sessions.id, tokenPairs.sessionId))
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(inArray(tokenPairs.accessHash, accessHashes)),
);

export function createSessionService(db: Database): SessionService {
  const findCaller = batchLookups(
    (accessHashes) => selectCallers(db, accessHashes),
    ({ accessHash }) => accessHash,
  );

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
      const caller = await findCaller(hashToken(accessToken));
      if (!caller || caller.expiresAt <= new Date()) return undefined;
      return { user: toUser(caller.user), sessionId: caller.sessionId };
    },
  };
}
