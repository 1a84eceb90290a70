/** Web only. Registers the worker that workbox-config.js generates, so the app starts offline. */
export async function registerServiceWorker(): Promise<void> {
  // Metro serves no sw.js, and an insecure origin has no navigator.serviceWorker.
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  try {
    await navigator.serviceWorker.register('/sw.js');
  } catch (error) {
    console.warn('Service worker registration failed, so the app cannot start offline', error);
  }
}
