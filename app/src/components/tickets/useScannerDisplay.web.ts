export function useScannerDisplay(): void {
  // A browser has no API for the screen's brightness.
}
