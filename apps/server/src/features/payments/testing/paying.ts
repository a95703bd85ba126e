import { randomUUID } from 'node:crypto';
import { openPortal } from '../../../testing/vitest';
import { addInvoice } from '../../invoices/testing/add-invoice';
import { connectStandIn } from './connect';
import type { GatewayKind } from './gateway';

export const GATEWAY_KINDS: GatewayKind[] = ['local', 'stripe'];

/** A portal that takes cards, with a client who owes £150.00. */
export async function openPayingPortal(kind: GatewayKind, { mail = false } = {}) {
  const portal = await openPortal({ gateway: kind, mail });
  const { gateway, admin } = portal;
  if (kind === 'stripe') await connectStandIn(portal);
  const person = await portal.addClient();
  const entity = await portal.addEntity({ name: 'Alder Ltd', clientIds: [person.id] });
  const issued = await addInvoice(portal, { entityId: entity.id });
  const client = portal.as(person.email);
  const params = { invoiceId: issued.id };

  return {
    portal,
    gateway,
    admin,
    person,
    client,
    entity,
    issued,
    params,
    start: async (body = {}) => (await client.call('startCheckout', { params, body })).url,
    refusedStart: () => client.refusal('startCheckout', { params, body: {} }),
    cancel: () => client.call('cancelCheckout', { params }),
    invoice: () => admin.call('getInvoice', { params }),
    stage: async () => (await client.call('getCheckout', { params })).stage,
    reviews: async () => (await admin.call('listMoneyReviews')).items,
    voiding: { params, body: { reason: 'Sent in error' } },
    transfer: (amountPence: number) => ({
      params: { ...params, paymentId: randomUUID() },
      body: { amountPence },
    }),

    /** Has the gateway say something of a session, whatever its true state. */
    async claim(url: string, kind: 'paid' | 'pending' | 'failed' | 'expired', changes = {}) {
      const { id: sessionId, request } = gateway.sessionAt(url);
      const { attemptId, amountPence } = request;
      const money = { paymentRef: `pi_${sessionId}`, amountPence, currency: 'GBP', ...changes };
      gateway.ledger.record({ kind, attemptId, sessionId, ...money });
      await gateway.delivered();
      return money;
    },

    async passMinutes(minutes: number) {
      portal.clock.advance(minutes * 60_000);
      await portal.catchUp();
      await gateway.delivered();
    },
  };
}
