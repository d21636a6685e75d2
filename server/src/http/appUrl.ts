import { APP_SCHEME } from '@daymark/core/accounts/signIn';

import { isLoopback } from './loopback';

/** Returns whether `url` is exactly `path` in the phone app, or in the web app on an allowed origin. */
export function isAppUrl(
  url: string,
  path: string,
  publicUrl: string,
  corsOrigins: string[],
): boolean {
  const serverUrl = new URL(publicUrl);
  const aliases = isLoopback(serverUrl) ? [`http://localhost:${serverUrl.port}`] : [];
  const webUrls = [serverUrl.origin, ...aliases, ...corsOrigins].map(
    (origin) => `${origin}/${path}`,
  );
  return [`${APP_SCHEME}://${path}`, ...webUrls].includes(url);
}
