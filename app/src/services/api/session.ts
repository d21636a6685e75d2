import { type Session, sessionSchema, type User } from '@daymark/core/accounts/user';
import { type ApiClient, endpoints } from '@daymark/core/api/endpoints';

import { parseJson } from '@/lib/parseJson';
import type { Secrets } from '@/services/secrets/types';

import { callByName, clientFrom, type Connect } from './client';
import { ApiError, problemOf } from './problem';

const SECRET_NAME = 'daymark.session';

type SessionOptions = {
  connect: Connect;
  secrets: Secrets;
  homeTimeZone: string;
  onUser: (user: User) => void;
};

export type SessionKeeper = {
  /** Starts a guest session on first need, and renews an expired token without the caller noticing. */
  api: ApiClient;
  currentUser: () => User | undefined;
};

export function createSessionKeeper({
  connect,
  secrets,
  homeTimeZone,
  onUser,
}: SessionOptions): SessionKeeper {
  const readStored = (): Session | undefined => parseJson(secrets.read(SECRET_NAME), sessionSchema);
  let session = readStored();
  let replacement: Promise<Session> | undefined;

  function adopt(next: Session): Session {
    secrets.write(SECRET_NAME, JSON.stringify(next));
    session = next;
    onUser(next.user);
    return next;
  }

  async function obtain(stale: Session | undefined): Promise<Session> {
    // Another browser tab may have done this already.
    const stored = readStored();
    if (stored && stored.refreshToken !== stale?.refreshToken) return stored;
    try {
      if (stale)
        return await connect().refreshSession({ body: { refreshToken: stale.refreshToken } });
    } catch (error) {
      // A guest has nothing to sign in with, and so can only start afresh.
      if (problemOf(error).kind !== 'signed-out' || stale?.user.tier !== 'guest') throw error;
    }
    return connect().startGuestSession({ body: { homeTimeZone } });
  }

  /** However many calls find the same session wanting, they share one request. */
  async function replace(stale?: Session): Promise<Session> {
    if (session && session !== stale) return session;
    replacement ??= obtain(stale)
      .then(adopt)
      .finally(() => (replacement = undefined));
    return replacement;
  }

  const api = clientFrom(async (name, request) => {
    if (endpoints[name].access === 'public') return callByName(connect(), name, request);
    const used = session ?? (await replace());
    try {
      return await callByName(connect(used.accessToken), name, request);
    } catch (error) {
      if (problemOf(error).kind !== 'signed-out') throw error;
      const renewed = await replace(used);
      // One user's request is never sent as another's.
      if (renewed.user.id !== used.user.id) throw new ApiError({ kind: 'unexpected' });
      return callByName(connect(renewed.accessToken), name, request);
    }
  });

  return { api, currentUser: () => session?.user };
}
