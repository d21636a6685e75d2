import type { Connect } from './client';
import type { HeldSession, SessionHolder } from './heldSession';
import { ApiError, problemOf } from './problem';

export type RenewalOptions = {
  connect: Connect;
  homeTimeZone: string;
  /** The server has refused to renew a member's session. */
  onEnded: () => void;
};

/** Gives a session in place of one that has expired, or of none. */
export type Renew = (stale?: HeldSession) => Promise<HeldSession>;

/** However many calls find the same session wanting, they share one request. */
export function createRenewal(
  holder: SessionHolder,
  { connect, homeTimeZone, onEnded }: RenewalOptions,
): Renew {
  let renewal: Promise<void> | undefined;

  const isHeld = (session?: HeldSession): boolean => {
    holder.reload();
    return holder.get()?.accessToken === session?.accessToken;
  };

  async function startAsGuest(stale?: HeldSession): Promise<void> {
    const session = await connect().startGuestSession({ body: { homeTimeZone } });
    if (isHeld(stale)) holder.set(session);
  }

  async function refresh(stale: HeldSession): Promise<void> {
    try {
      const { refreshToken, user } = stale;
      holder.amend(user.id, await connect().refreshSession({ body: { refreshToken } }));
    } catch (error) {
      if (problemOf(error).kind !== 'signed-out' || !isHeld(stale)) throw error;
      // A guest has nothing to sign in with, and so can only start afresh.
      if (stale.user.tier === 'guest') return startAsGuest(stale);
      onEnded();
      throw error;
    }
  }

  return async (stale) => {
    if (isHeld(stale)) {
      renewal ??= (stale ? refresh(stale) : startAsGuest()).finally(() => (renewal = undefined));
      await renewal;
    }
    const session = holder.get();
    // One user's request is never sent as another's.
    if (!session || (stale && session.user.id !== stale.user.id))
      throw new ApiError({ kind: 'unexpected' });
    return session;
  };
}
