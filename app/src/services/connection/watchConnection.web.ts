export function watchConnection(onChange: (isOnline: boolean) => void): () => void {
  const watching = new AbortController();
  const report = (): void => onChange(navigator.onLine);
  window.addEventListener('online', report, { signal: watching.signal });
  window.addEventListener('offline', report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
