import { APP_SCHEME } from '@daymark/core/accounts/signIn';
import { maybeCompleteAuthSession, openAuthSessionAsync } from 'expo-web-browser';
import { Linking, Platform } from 'react-native';

/** Android can report that the browser has closed just before it delivers the link. */
const ANDROID_LINK_DELAY_MS = 500;

// On the web, the popup ends by loading the app, which notifies its opener here.
maybeCompleteAuthSession();

export function getReturnUrl(path: string): string {
  return Platform.OS === 'web' ? `${window.location.origin}/${path}` : `${APP_SCHEME}://${path}`;
}

/** Opens `url` in the system browser. Resolves to the URL it returned to, or undefined if it was closed. */
export async function openAuthBrowser(url: string, returnUrl: string): Promise<string | undefined> {
  let link: string | undefined;
  const listener = Linking.addEventListener('url', (event) => {
    if (event.url.startsWith(returnUrl)) link = event.url;
  });
  try {
    const result = await openAuthSessionAsync(url, returnUrl);
    if (result.type === 'success') return result.url;
    if (Platform.OS === 'android')
      await new Promise((resolve) => setTimeout(resolve, ANDROID_LINK_DELAY_MS));
    return link;
  } finally {
    listener.remove();
  }
}
