import type { IncomingHttpHeaders } from 'node:http';
import type { FastifyInstance } from 'fastify';
import { ApiError } from '../../core/errors';
import { transact } from '../../core/transaction';
import { BadSignatureError, type GatewayEvent, UnreadableEventError } from '../../ports/payments';
import { receiveEvent } from './apply-event';
import { findProvider, gatewayIds, type PaymentDependencies } from './gateways';

export const WEBHOOK_PATHS = { stripe: '/api/webhooks/stripe', local: '/api/webhooks/local' } as const;

const MAX_WEBHOOK_BYTES = 1024 * 1024;

/** Shows the admin that the address and signing secret are right. */
function noteWebhook({ deps }: PaymentDependencies, gatewayId: string): Promise<void> {
  return transact(deps, null, async (tx) => {
    const account = await tx.db
      .updateTable('stripeAccounts')
      .set({ lastWebhookAt: tx.now.toISOString() })
      .where('id', '=', gatewayId)
      .returning('firmId')
      .executeTakeFirst();
    if (account) tx.notices.push({ event: { topic: 'firm' }, staffOf: account.firmId });
  });
}

/** Its signature says which gateway it is from. */
async function receiveWebhook(
  payments: PaymentDependencies,
  body: Buffer,
  headers: IncomingHttpHeaders,
): Promise<void> {
  let isSigned = false;
  for (const gatewayId of await gatewayIds(payments)) {
    const provider = await findProvider(payments, gatewayId);
    if (!provider) continue;
    let event: GatewayEvent | null;
    try {
      event = provider.readWebhook(body, headers);
    } catch (error) {
      if (error instanceof BadSignatureError) continue;
      if (error instanceof UnreadableEventError) {
        throw new ApiError('invalid_input', 'This event has a missing or malformed field.');
      }
      throw error;
    }
    isSigned = true;
    if (event) await receiveEvent(payments, gatewayId, event);
    await noteWebhook(payments, gatewayId);
  }
  if (!isSigned) throw new ApiError('invalid_input', 'The signature is wrong or too old.');
}

/** Answers 204 only after the commit, so the gateway sends again whatever fails. */
export function registerWebhook(app: FastifyInstance, payments: PaymentDependencies): void {
  // The signature is over the very bytes that were sent.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  for (const path of payments.local ? Object.values(WEBHOOK_PATHS) : [WEBHOOK_PATHS.stripe]) {
    app.post<{ Body: Buffer | undefined }>(
      path,
      { bodyLimit: MAX_WEBHOOK_BYTES },
      async ({ body, headers }, reply) => {
        await receiveWebhook(payments, body ?? Buffer.alloc(0), headers);
        return reply.code(204).send();
      },
    );
  }
}
