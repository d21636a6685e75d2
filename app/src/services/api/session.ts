import { type Session, userSchema } from '@daymark/core/accounts/user';
import { type ApiClient, type EndpointName, endpoints } from '@daymark/core/api/endpoints';
import type { AnyRequest } from '@daymark/core/api/requestPath';

import type { Secrets } from '@/services/secrets/types';

import { callByName, clientFrom } from './client';
import { type HeldSession, holdSession } from './heldSession';
import { isRefusal, problemOf } from './problem';
import { createRenewal, type RenewalOptions } from './renewal';

type SessionOptions = RenewalOptions & {
  secrets: Secrets;
  onChange: (session: HeldSession | undefined) => void;
};

export type SessionKeeper = {
  /** Starts a guest session on first need, and renews an expired token without the caller noticing. */
  api: ApiClient;
  current: () => HeldSession | undefined;
  signIn: (session: Session) => void;
  /** Works offline too. */
  signOut: () => void;
  /** Follows a sign-in or sign-out in another browser tab. Gives the function that stops it. */
  watch: () => () => void;
};

export function createSessionKeeper({
  secrets,
  onChange,
  ...options
}: SessionOptions): SessionKeeper {
  const { connect } = options;
  const holder = holdSession(secrets, onChange);
  const renew = createRenewal(holder, options);
  let migration: Promise<unknown> | undefined;

  async function callAs(
    session: HeldSession,
    name: EndpointName,
    request: AnyRequest,
  ): Promise<unknown> {
    try {
      return await callByName(connect(session.accessToken), name, request);
    } catch (error) {
      if (problemOf(error).kind !== 'signed-out') throw error;
      return callByName(connect((await renew(session)).accessToken), name, request);
    }
  }

  /** Until this is done, the server would say that the guest's trip is not the member's. */
  async function bringGuestOver(session: HeldSession, guestRefreshToken: string): Promise<void> {
    migration ??= callAs(session, 'migrateGuest', { body: { guestRefreshToken } }).finally(
      () => (migration = undefined),
    );
    await migration;
    holder.amend(session.user.id, { guest: undefined });
  }

  async function call(name: EndpointName, request: AnyRequest): Promise<unknown> {
    const { access, method, reply: replySchema } = endpoints[name];
    if (access === 'public') return callByName(connect(), name, request);
    const session = holder.get() ?? (await renew());
    if (session.guest) await bringGuestOver(session, session.guest.refreshToken);
    const reply = await callAs(session, name, request);
    // A reading that a purchase has overtaken must not undo it.
    const isOvertaken = method === 'GET' && holder.get()?.user.tier !== session.user.tier;
    if (replySchema === userSchema && !isOvertaken)
      holder.amend(session.user.id, { user: userSchema.parse(reply) });
    return reply;
  }

  /** Such a refusal may be the first sign that a trial has ended. */
  async function checkTierAfter(error: unknown): Promise<never> {
    if (isRefusal(error, 'premium_required') || isRefusal(error, 'quota_exceeded'))
      await call('getUser', {}).catch(() => undefined);
    throw error;
  }

  function replaceWith(next?: Session): void {
    holder.reload();
    const previous = holder.get();
    if (next && previous?.user.tier === 'guest') {
      return holder.set({
        ...next,
        guest: { id: previous.user.id, refreshToken: previous.refreshToken },
      });
    }
    holder.set(next && next.user.id === previous?.user.id ? { ...previous, ...next } : next);
    if (previous)
      connect()
        .signOut({ body: { refreshToken: previous.refreshToken } })
        .catch(() => undefined);
  }

  return {
    api: clientFrom((name, request) => call(name, request).catch(checkTierAfter)),
    current: holder.get,
    signIn: replaceWith,
    signOut: () => replaceWith(),
    watch: () => secrets.watch(holder.reload),
  };
}
