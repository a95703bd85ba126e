/** Until the returned function is called, the browser asks before a reload, and Back calls `onBack` instead. */
export function askBeforeLeaving(onBack: () => void): () => void {
  const watching = new AbortController();
  addEventListener('beforeunload', (event) => event.preventDefault(), watching);
  // Browsers from before 2026 may lack this, and none lets a page refuse Back twice running.
  window.navigation?.addEventListener(
    'navigate',
    (event) => {
      if (event.navigationType !== 'traverse' || !event.cancelable) return;
      event.preventDefault();
      onBack();
    },
    watching,
  );
  return () => watching.abort();
}
