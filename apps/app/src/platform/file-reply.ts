import { Platform } from 'react-native';

/** Rejects if the connection drops midway. On Android, expo/fetch's `arrayBuffer` then gives what it has so far. */
export async function readFileReply(response: Response): Promise<Uint8Array> {
  if (Platform.OS !== 'android') return new Uint8Array(await response.arrayBuffer());
  const { headers } = response;
  const sizeBytes = headers.has('content-encoding') ? null : headers.get('content-length');
  // A clone is read as a stream, which is slower but does report the drop.
  const bytes = new Uint8Array(await (sizeBytes ? response : response.clone()).arrayBuffer());
  if (bytes.length < Number(sizeBytes)) throw new Error('The download was cut.');
  return bytes;
}
