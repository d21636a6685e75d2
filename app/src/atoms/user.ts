import type { Tier, User } from '@daymark/core/accounts/user';
import { atom } from 'jotai';

/** Null until something needs the server, which starts a guest session. */
export const userAtom = atom<User | null>(null);

/** The server no longer knows this member's session. Their trips stay until they sign in again. */
export const hasSessionEndedAtom = atom(false);

/** What the traveller may do just now. */
export const tierAtom = atom((get): Tier =>
  get(hasSessionEndedAtom) ? 'guest' : (get(userAtom)?.tier ?? 'guest'),
);
