import { once } from 'node:events';
import { PUSH_CHANNEL_ID } from '@portal/contract';
import type { Expo, ExpoPushErrorReceipt } from 'expo-server-sdk';
import { messageOf } from '../core/errors';
import type { Pusher, PushRefusal } from './push';

const TIMEOUT_MS = 20_000;

/** Expo's own message quotes the token, so only its code is kept. */
function refusalOf({ details }: ExpoPushErrorReceipt): PushRefusal {
  const reason = details?.error ?? 'an unnamed error';
  if (reason === 'DeviceNotRegistered') return { status: 'gone', reason };
  return { status: reason === 'MessageRateExceeded' ? 'busy' : 'refused', reason };
}

/** The SDK takes no signal, and would wait five minutes for an answer. */
async function timeOut(): Promise<never> {
  await once(AbortSignal.timeout(TIMEOUT_MS), 'abort');
  throw new Error('Expo’s push service did not answer');
}

/** A network error says only “fetch failed”, and keeps the reason in its cause. */
function nameCause(error: unknown): never {
  if (!(error instanceof TypeError && error.cause)) throw error;
  throw new Error(`Expo’s push service could not be reached: ${messageOf(error.cause)}`);
}

/** Loads the SDK on first use. */
export function expoPusher(accessToken: string | null): Pusher {
  let client: Promise<Expo> | undefined;

  function ask<Reply>(request: (expo: Expo) => Promise<Reply>): Promise<Reply> {
    client ??= import('expo-server-sdk').then(
      (sdk) => new sdk.Expo({ accessToken: accessToken ?? undefined }),
    );
    return Promise.race([client.then(request).catch(nameCause), timeOut()]);
  }

  return {
    async send({ token, title, body, path }) {
      const [ticket] = await ask((expo) =>
        expo.sendPushNotificationsAsync([
          {
            to: token,
            title,
            body,
            data: { path },
            channelId: PUSH_CHANNEL_ID,
            sound: 'default',
            priority: 'high',
          },
        ]),
      );
      if (!ticket) throw new Error('Expo’s push service gave no ticket');
      return ticket.status === 'ok' ? { status: 'ok', ticketId: ticket.id } : refusalOf(ticket);
    },

    async receipts(ticketIds) {
      const receipts = await ask((expo) => expo.getPushNotificationReceiptsAsync(ticketIds));
      return new Map(
        Object.entries(receipts).map(([id, receipt]) => [
          id,
          receipt.status === 'ok' ? { status: 'ok' } : refusalOf(receipt),
        ]),
      );
    },
  };
}
