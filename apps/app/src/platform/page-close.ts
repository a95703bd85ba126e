/** A phone gives an app no notice that it is being closed. */
export function onPageClose(_listener: () => void): () => void {
  return () => {};
}
