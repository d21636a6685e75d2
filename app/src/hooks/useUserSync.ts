import type { User } from '@daymark/core/accounts/user';
import type { ApiClient } from '@daymark/core/api/endpoints';
import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';

import { userAtom } from '@/atoms/user';
import { useApi } from '@/providers/ServicesProvider';
import { proveAny } from '@/services/billing/proveAny';
import { billing } from '@/services/billing/store';

/** Keeps the tier current: on becoming active, and whenever the app comes back or reconnects. */
export function useUserSync(isActive = true): void {
  const api = useApi();
  const user = useAtomValue(userAtom);
  useQuery({
    queryKey: ['user', user?.id],
    queryFn: () => syncUser(api),
    enabled: user !== null,
    subscribed: isActive,
  });
}

async function syncUser(api: ApiClient): Promise<User> {
  const user = await api.getUser({});
  // A purchase may have been approved or renewed, or the app closed, before the server heard of it.
  if (user.tier === 'free' && billing) await proveAny(api, (await billing.getStatus()).proofs);
  return user;
}
