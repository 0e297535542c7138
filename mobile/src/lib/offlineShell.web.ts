/** Lets the first screen load before the rest of the app is fetched. */
const HEAD_START_MS = 1000;

/** Has the browser keep the app's files, so that it opens offline. Browsers allow it over HTTPS and on localhost. */
export function cacheAppFiles(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  // Without the worker the app still works online, and the next launch tries again.
  setTimeout(() => navigator.serviceWorker.register('/service-worker.js').catch(() => undefined), HEAD_START_MS);
}
