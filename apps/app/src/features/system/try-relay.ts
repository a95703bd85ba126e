import type { CallRelay } from '@portal/contract';
import { createPeerConnection } from '@/platform/calls/peer';

const PATIENCE_MS = 8000;

/** Whether this device is given an address on the relay, as it would be for a call. */
export async function canUseRelay({ iceServers }: CallRelay): Promise<boolean> {
  const connection = createPeerConnection({ iceServers, iceTransportPolicy: 'relay' });
  const answer = new Promise<boolean>((resolve) => {
    connection.onicecandidate = ({ candidate }) => resolve(Boolean(candidate?.candidate));
    setTimeout(resolve, PATIENCE_MS, false);
  });
  try {
    connection.createDataChannel('test');
    await connection.setLocalDescription(await connection.createOffer());
    return await answer;
  } finally {
    connection.close();
  }
}
