/** Drops the browser's kept copy of the app, and loads the server's. Kept data and unsent work stay. */
export async function updateApp(): Promise<void> {
  await (await navigator.serviceWorker?.getRegistration())?.unregister();
  location.reload();
}
