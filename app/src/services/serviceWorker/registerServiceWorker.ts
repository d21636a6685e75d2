export function registerServiceWorker(): void {
  // A native app has its code and assets on the device already.
}
