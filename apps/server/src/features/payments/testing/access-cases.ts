import type { paymentRoutes } from '@portal/contract';
import { ADMIN_EMAIL, STRIPE_KEYS } from '../../../testing';
import {
  ANY_STAFF,
  type CasesFor,
  ENTITY_VIEWERS,
  nothing,
  OWN_STAFF,
  SIGNED_IN,
  type World,
} from '../../../testing/access-world';
import { addInvoice } from '../../invoices/testing/add-invoice';
import { connectStandIn } from './connect';

const ADMINS = ['admin', 'otherAdmin'] as const;

async function connected({ portal }: World) {
  await connectStandIn(portal);
  return {};
}

async function ofInvoice(world: World) {
  await connected(world);
  const { id } = await addInvoice(world.portal, { entityId: world.entity.id });
  return { params: { invoiceId: id }, body: {} };
}

async function ofCheckout(world: World) {
  const input = await ofInvoice(world);
  await world.portal.as(world.linked.email).call('startCheckout', input);
  return { params: input.params };
}

/** Each firm has a Stripe account of its own, and a refund to look at. */
async function refundInBothFirms({ portal, actors }: World) {
  const { gateway } = portal;
  for (const actor of ADMINS) {
    const admin = portal.as(actors[actor].email ?? '');
    const secretKey = `sk_live_${actor}`;
    gateway.stripe.accounts.set(secretKey, `acct_${actor}`);
    await admin.call('connectStripe', { body: { ...STRIPE_KEYS, secretKey } });
    const { firmId } = await admin.call('createEntity', { body: { name: 'Any', kind: 'llp' } });
    const client = await portal.addClient({ firmId });
    const { id } = await addInvoice(portal, { entityId: client.personalEntityId });
    const { url } = await portal
      .as(client.email)
      .call('startCheckout', { params: { invoiceId: id }, body: {} });
    gateway.ledger.record({ kind: 'refunded', ...(await gateway.pay(url)) });
    await gateway.delivered();
    actors[actor === 'admin' ? 'otherAdmin' : 'admin'].foreignIds.push(id);
  }
  return { query: {} };
}

export const paymentCases: CasesFor<typeof paymentRoutes> = {
  getPaymentOptions: { rightful: SIGNED_IN, input: nothing },
  startCheckout: { rightful: ['linkedClient'], input: ofInvoice },
  getCheckout: { rightful: ENTITY_VIEWERS, input: ofCheckout },
  cancelCheckout: { rightful: ENTITY_VIEWERS, input: ofCheckout },
  getGateway: { rightful: ADMINS, input: connected },
  connectStripe: { rightful: ADMINS, input: () => ({ body: STRIPE_KEYS }) },
  disconnectStripe: { rightful: ADMINS, input: connected },
  listMoneyReviews: { rightful: ANY_STAFF, input: refundInBothFirms },
  resolveMoneyReview: {
    rightful: OWN_STAFF,
    async input(world) {
      await refundInBothFirms(world);
      const [review] = (await world.portal.as(ADMIN_EMAIL).call('listMoneyReviews')).items;
      return { params: { reviewId: review?.id ?? '' }, body: { version: 1 } };
    },
  },
};
