import { type Provider, RETURN_PATH } from '@daymark/core/accounts/signIn';
import type { Session } from '@daymark/core/accounts/user';
import type { ApiClient } from '@daymark/core/api/endpoints';

import { phoneTimeZone } from '@/lib/settings';
import { ApiError } from '@/services/api/problem';
import { getReturnUrl, openAuthBrowser } from '@/services/authBrowser';

/** Nothing if the traveller turns back. */
export async function visitProvider(
  api: ApiClient,
  provider: Provider,
): Promise<Session | undefined> {
  const returnUrl = getReturnUrl(RETURN_PATH);
  const { ticket, url } = await api.visitProvider({ body: { provider, returnUrl } });
  const answer = await openAuthBrowser(url, returnUrl);
  const query = new URLSearchParams(answer?.split(/[?#]/)[1]);
  if (!answer || query.get('error') === 'cancelled') return undefined;
  const code = query.get('code');
  if (!code) throw new ApiError({ kind: 'unexpected' });
  const exchange = provider === 'apple' ? api.signInWithApple : api.signInWithGoogle;
  return exchange({ body: { ticket, code, homeTimeZone: phoneTimeZone() } });
}
