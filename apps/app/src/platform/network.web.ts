export function onNetworkChange(listener: () => void): () => void {
  const watching = new AbortController();
  for (const type of ['online', 'offline']) addEventListener(type, () => listener(), watching);
  return () => watching.abort();
}
