import type { User } from '@daymark/core/accounts/user';
import type { Endpoint } from '@daymark/core/api/endpoint';

import { ApiError } from './apiError';

/** A session stands for one device. */
export type Caller = { user: User; sessionId: string };

export type Authenticate = (accessToken: string) => Promise<Caller | undefined>;

/** A guest who asks for Premium is sent to the paywall, which signs them in on the way. */
export function requireAccess({ tier }: User, access: Endpoint['access']): void {
  if (access === 'member' && tier === 'guest') {
    throw new ApiError('sign_in_required', 'Sign in to do this');
  }
  if (access === 'premium' && tier !== 'premium') {
    throw new ApiError('premium_required', 'This is part of Premium');
  }
}
