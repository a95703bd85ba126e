/** The last moment at which a tab that is closing or reloading can send anything. */
export function onPageClose(listener: () => void): () => void {
  addEventListener('pagehide', listener);
  return () => removeEventListener('pagehide', listener);
}
