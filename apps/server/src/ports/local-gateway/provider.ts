import { createHmac, randomBytes, timingSafeEqual } from 'node:crypto';
import { type Clock, MINUTE_MS } from '../../core/clock';
import { BadSignatureError, type GatewayEvent, type PaymentProvider } from '../payments';
import type { Ledger } from './ledger';

export const LOCAL_CHECKOUT_PATH = '/demo/checkout';

const SIGNATURE_LIFE_MS = 5 * MINUTE_MS;

export interface SignedWebhook {
  body: string;
  headers: Record<string, string>;
}

export interface LocalProvider extends PaymentProvider {
  signWebhook(event: GatewayEvent): SignedWebhook;
}

export function postWebhook(url: string, { body, headers }: SignedWebhook): Promise<Response> {
  // A connection kept alive would be dead after the portal restarts.
  const usual = { 'content-type': 'application/json', connection: 'close' };
  return fetch(url, { method: 'POST', body, headers: { ...usual, ...headers } });
}

/** The gateway for the demo and the tests. Its checkout page is served beside the portal's own pages. */
export function localProvider(ledger: Ledger, clock: Clock): LocalProvider {
  const secret = randomBytes(32);
  const signatureOf = (sentAtMs: number, body: string | Buffer): Buffer =>
    createHmac('sha256', secret).update(`${sentAtMs}.`).update(body).digest();

  return {
    async createSession(request) {
      const { id } = ledger.open(request);
      return { sessionId: id, url: new URL(`${LOCAL_CHECKOUT_PATH}/${id}`, request.successUrl).href };
    },

    async expireSession(sessionId) {
      const session = ledger.find(sessionId);
      if (!session || !ledger.expire(session)) throw new Error('Only an open session can be expired.');
    },

    // One that the ledger has forgotten has no page to be paid on.
    sessionStatus: async (sessionId) => ledger.find(sessionId)?.status ?? 'expired',

    listEvents: async (since) => ledger.contents.events.filter(({ at }) => at >= since.toISOString()),

    signWebhook(event) {
      const [sentAtMs, body] = [clock.now().getTime(), JSON.stringify(event)];
      const signature = signatureOf(sentAtMs, body).toString('hex');
      return { body, headers: { 'gateway-signature': `${sentAtMs}.${signature}` } };
    },

    readWebhook(body, headers) {
      const [, sentAt, given] = /^(\d+)\.([0-9a-f]{64})$/.exec(String(headers['gateway-signature'])) ?? [];
      const isSigned = given && timingSafeEqual(Buffer.from(given, 'hex'), signatureOf(Number(sentAt), body));
      const isRecent = clock.now().getTime() - Number(sentAt) <= SIGNATURE_LIFE_MS;
      if (!isSigned || !isRecent) throw new BadSignatureError();
      return JSON.parse(body.toString());
    },
  };
}
