import { APP_SCHEME, type Provider, RETURN_PATH } from '@daymark/core/accounts/signIn';
import type { Session } from '@daymark/core/accounts/user';
import type { ApiClient } from '@daymark/core/api/endpoints';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

import { phoneTimeZone } from '@/lib/settings';
import { ApiError } from '@/services/api/problem';

const LATE_LINK_MS = 500;

// In a browser, the provider's window ends by loading the app, which answers its opener here.
maybeCompleteAuthSession();

/** Nothing if the traveller turns back. */
export async function visitProvider(
  api: ApiClient,
  provider: Provider,
): Promise<Session | undefined> {
  const returnUrl =
    Platform.OS === 'web'
      ? `${window.location.origin}/${RETURN_PATH}`
      : `${APP_SCHEME}://${RETURN_PATH}`;
  const { ticket, url } = await api.visitProvider({ body: { provider, returnUrl } });
  const answer = await browse(url, returnUrl);
  const query = new URLSearchParams(answer?.split(/[?#]/)[1]);
  if (!answer || query.get('error') === 'cancelled') return undefined;
  const code = query.get('code');
  if (!code) throw new ApiError({ kind: 'unexpected' });
  const exchange = provider === 'apple' ? api.signInWithApple : api.signInWithGoogle;
  return exchange({ body: { ticket, code, homeTimeZone: phoneTimeZone() } });
}

/** Android may report that the browser has closed just before it delivers the link. */
async function browse(url: string, returnUrl: string): Promise<string | undefined> {
  let link: string | undefined;
  const listener = Linking.addEventListener('url', (event) => {
    if (event.url.startsWith(returnUrl)) link = event.url;
  });
  try {
    const result = await openAuthSessionAsync(url, returnUrl);
    if (result.type === 'success') return result.url;
    if (Platform.OS === 'android')
      await new Promise((resolve) => setTimeout(resolve, LATE_LINK_MS));
    return link;
  } finally {
    listener.remove();
  }
}
