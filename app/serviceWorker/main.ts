// Lets the web app start with no network. A request that matches no route here, such as an API
// call or a /shared page, goes to the network as if there were no service worker.
import { clientsClaim, type WorkboxPlugin } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { addRoute, precache, type PrecacheEntry, PrecacheFallbackPlugin } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkOnly } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;
/** Defined by scripts/build/serviceWorker.ts. */
declare const PRECACHE_MANIFEST: PrecacheEntry[];

const APP_PAGE = /^\/(app(\/.*)?)?(\?.*)?$/;
const POSTER_PATH = /^\/assets\/.*\/posters\//;
const PAGE_TIMEOUT_SECONDS = 3;
const MAX_POSTER_COUNT = 200;

const rejectServerErrors: WorkboxPlugin = {
  fetchDidSucceed: async ({ response }) => {
    if (response.status >= 500)
      throw new Error(`The page request failed with status ${response.status}`);
    return response;
  },
};

precache(PRECACHE_MANIFEST);

// The page comes from the network when possible, so a new release appears on the next load. The
// fallback is the precached page, whose scripts are certain to be in the same precache.
const pageStrategy = new NetworkOnly({
  networkTimeoutSeconds: PAGE_TIMEOUT_SECONDS,
  plugins: [rejectServerErrors, new PrecacheFallbackPlugin({ fallbackURL: '/index.html' })],
});
registerRoute(new NavigationRoute(pageStrategy, { allowlist: [APP_PAGE] }));

// Registered after the page route, because it would serve "/" from the cache.
addRoute();

registerRoute(
  ({ url, sameOrigin }) => sameOrigin && POSTER_PATH.test(url.pathname),
  new CacheFirst({
    cacheName: 'posters',
    plugins: [new ExpirationPlugin({ maxEntries: MAX_POSTER_COUNT, purgeOnQuotaError: true })],
  }),
);

self.addEventListener('notificationclick', (event) => {
  event.notification.close();
  event.waitUntil(self.clients.openWindow(event.notification.data.url));
});

void self.skipWaiting();
clientsClaim();
