import type { Push, Pusher } from '../../../ports/push';
import type { TestPortal } from '../../../testing';

export function tokenOf(name: string): string {
  return `ExponentPushToken[${name}]`;
}

export function addPhone(portal: TestPortal, { email }: { email: string }): Promise<unknown> {
  return portal.as(email).call('registerPushToken', { body: { token: tokenOf(email) } });
}

/** For tests of who is told what. push.test.ts goes through Expo's SDK instead. */
export function recordingPusher(): Pusher & { pushed: Push[] } {
  const pushed: Push[] = [];
  return {
    pushed,
    send: async (push) => ({ status: 'ok', ticketId: `ticket ${pushed.push(push)}` }),
    receipts: async (ids) => new Map(ids.map((id) => [id, { status: 'ok' }])),
  };
}

export async function after(portal: TestPortal, ms: number): Promise<void> {
  portal.clock.advance(ms);
  await portal.catchUp();
}
