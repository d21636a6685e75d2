import { crashReports } from '@/services/crashReports/crashReports';

export function registerServiceWorker(): void {
  // Expo's development server has no service worker, and browsers allow none on plain HTTP.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  navigator.serviceWorker.addEventListener('controllerchange', cacheLoadedImages);
  window.addEventListener('load', () => {
    navigator.serviceWorker.register('/service-worker.js').catch(crashReports.record);
  });
}

/** Passes the images that loaded before the worker took control to Workbox's router. */
function cacheLoadedImages(): void {
  const urlsToCache = [...document.images].map(({ src }) => src);
  navigator.serviceWorker.controller?.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } });
}
