import { addNetworkStateListener } from 'expo-network';

/** A hint to try the server again. Only its answer says whether it can be reached. */
export function onNetworkChange(listener: () => void): () => void {
  const subscription = addNetworkStateListener(listener);
  return () => subscription.remove();
}
