/** In Chromium, NetInfo follows the connection's quality and not these two events. */
export function watchNetwork(listener: (connected: boolean) => void): void {
  listener(navigator.onLine);
  window.addEventListener('online', () => listener(true));
  window.addEventListener('offline', () => listener(false));
}
