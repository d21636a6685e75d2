import type { User } from '@daymark/core/accounts/user';
import { atom } from 'jotai';

/** Null until something needs the server, which starts a guest session. */
export const userAtom = atom<User | null>(null);
