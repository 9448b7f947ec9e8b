/** Lets the browser build open again without a network. */
export async function keepAppForOffline(): Promise<void> {
  // Browsers allow service workers only over HTTPS and on localhost.
  if (__DEV__ || !window.isSecureContext) return;
  await navigator.serviceWorker.register('/service-worker.js');
}
