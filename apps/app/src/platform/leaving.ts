/** A phone's sheet takes the back gesture itself, and the app cannot be reloaded. */
export function askBeforeLeaving(_onBack: () => void): () => void {
  return () => {};
}
