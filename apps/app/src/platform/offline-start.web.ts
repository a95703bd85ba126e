/** Has the browser keep a copy of the app itself. The service worker never sees or stores the API's replies. */
export function prepareToStartOffline(): void {
  // Without it the app still works, but needs a connection to open.
  navigator.serviceWorker?.register('/sw.js').catch(() => undefined);
}
