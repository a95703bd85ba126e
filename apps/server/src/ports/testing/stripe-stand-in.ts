import { createHmac } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { type Clock, HOUR_MS, MINUTE_MS } from '../../core/clock';
import type { Ledger, LocalSession } from '../local-gateway/ledger';
import type { SignedWebhook } from '../local-gateway/provider';
import { stripeEvent, stripeSession } from './stripe-objects';

export const STRIPE_KEYS = { secretKey: 'sk_live_madeUp', webhookSecret: 'whsec_madeUp' };

/** What a test makes go wrong at a gateway. */
export interface Faults {
  isDown: boolean;
  /** So many sessions are made without the portal hearing back. */
  repliesToLose: number;
  /** Runs once a session exists, before the portal is told of it. */
  beforeReply?(session: LocalSession): Promise<unknown>;
}

type Answer = [status: number, body: object];

function refusal(status: number, message: string, more: object = {}): Answer {
  return [status, { error: { type: 'invalid_request_error', message, ...more } }];
}

/** Stripe's API on loopback, as far as the portal uses it, written from the SDK's types and documented errors. */
export async function startStripeStandIn(ledger: Ledger, clock: Clock, faults: Faults) {
  /** Account ids, by secret key. */
  const accounts = new Map([[STRIPE_KEYS.secretKey, 'acct_first']]);
  const owners = new Map<string, string>();
  const formsByKey = new Map<string, string>();
  /** Every request to make a session. */
  const forms: Record<string, string>[] = [];

  async function createSession(accountId: string, body: string, key: string): Promise<Answer | null> {
    const form = Object.fromEntries(new URLSearchParams(body));
    forms.push(form);
    if ((formsByKey.get(key) ?? body) !== body) {
      return refusal(400, 'This key was used with other parameters.', { type: 'idempotency_error' });
    }
    formsByKey.set(key, body);
    const amountPence = Number(form['line_items[0][price_data][unit_amount]']);
    const expiresAt = new Date(Number(form.expires_at) * 1000);
    const lifeMs = expiresAt.getTime() - clock.now().getTime();
    if ('payment_method_types[0]' in form) return refusal(400, 'Unknown parameter: payment_method_types');
    if (!(lifeMs >= 30 * MINUTE_MS && lifeMs <= 24 * HOUR_MS)) return refusal(400, 'Invalid expires_at');
    if (!(amountPence >= 30 && amountPence <= 99_999_999)) return refusal(400, 'Invalid amount');

    const session = ledger.open({
      attemptId: form.client_reference_id ?? key,
      invoiceId: form['metadata[invoiceId]'] ?? '',
      invoiceNumber: '',
      payerName: '',
      payeeName: '',
      amountPence,
      expiresAt: expiresAt.toISOString(),
      successUrl: form.success_url ?? '',
      cancelUrl: form.cancel_url ?? '',
    });
    owners.set(session.id, accountId);
    await faults.beforeReply?.(session);
    if (faults.repliesToLose === 0) return [200, stripeSession(session, origin)];
    faults.repliesToLose -= 1;
    return null;
  }

  function listEvents(query: URLSearchParams, isLive: boolean): Answer {
    const types = [...query].filter(([name]) => name.startsWith('types[')).map(([, type]) => type);
    const newestFirst = ledger.contents.events
      .map((event) => stripeEvent(event, isLive))
      .filter(({ type, created }) => types.includes(type) && created >= Number(query.get('created[gte]')))
      .reverse();
    const rest = newestFirst.slice(newestFirst.findIndex(({ id }) => id === query.get('starting_after')) + 1);
    const limit = Number(query.get('limit') ?? 10);
    return [
      200,
      { object: 'list', url: '/v1/events', data: rest.slice(0, limit), has_more: rest.length > limit },
    ];
  }

  async function answer(request: IncomingMessage): Promise<Answer | null> {
    // A portal that is killed leaves its request unfinished.
    const body = await text(request).catch(() => null);
    if (body === null) return null;
    if (faults.isDown) return refusal(503, 'Try again later.', { type: 'api_error' });
    const secretKey = String(request.headers.authorization).replace('Bearer ', '');
    const accountId = accounts.get(secretKey);
    if (!accountId) return refusal(401, 'Invalid API Key provided');

    const { pathname, searchParams } = new URL(request.url ?? '', origin);
    const call = `${request.method} ${pathname}`;
    if (call === 'GET /v1/account')
      return [200, { id: accountId, business_profile: { name: 'Example & Co' } }];
    if (call === 'GET /v1/events') return listEvents(searchParams, secretKey.includes('_live_'));
    if (call === 'POST /v1/checkout/sessions') {
      return createSession(accountId, body, String(request.headers['idempotency-key']));
    }
    const sessionId = pathname.split('/')[4] ?? '';
    const session = owners.get(sessionId) === accountId && ledger.find(sessionId);
    if (!session) return refusal(404, 'No such checkout.session', { code: 'resource_missing' });
    if (call === `POST /v1/checkout/sessions/${sessionId}/expire` && !ledger.expire(session)) {
      return refusal(400, 'Only Checkout Sessions with a status of open can be expired.');
    }
    return [200, stripeSession(session, origin)];
  }

  const server = createServer(async (request, response) => {
    const answered = await answer(request);
    if (!answered) return void response.destroy();
    const headers = {
      'content-type': 'application/json',
      'stripe-should-retry': 'false',
      connection: 'close',
    };
    response.writeHead(answered[0], headers).end(JSON.stringify(answered[1]));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  const origin = `http://127.0.0.1:${port}`;

  return {
    url: origin,
    accounts,
    forms,
    sign(event: object, secret = STRIPE_KEYS.webhookSecret): SignedWebhook {
      const [seconds, body] = [Math.floor(clock.now().getTime() / 1000), JSON.stringify(event, null, 2)];
      const signature = createHmac('sha256', secret).update(`${seconds}.${body}`).digest('hex');
      return { body, headers: { 'stripe-signature': `t=${seconds},v1=${signature}` } };
    },
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
