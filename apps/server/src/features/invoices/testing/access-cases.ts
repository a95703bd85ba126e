import { randomUUID } from 'node:crypto';
import type { invoiceRoutes } from '@portal/contract';
import { ADMIN_EMAIL } from '../../../testing';
import {
  type Actor,
  ANY_STAFF,
  type CasesFor,
  ENTITY_VIEWERS,
  nothing,
  OWN_STAFF,
  ofEntity,
  SIGNED_IN,
  type World,
} from '../../../testing/access-world';
import { addInvoice, BILLING_ADDRESS, type InvoiceOptions, USUAL_LINES } from './add-invoice';

async function ofInvoice({ portal, entity }: World, options: Partial<InvoiceOptions> = {}) {
  const { id, payments } = await addInvoice(portal, { entityId: entity.id, ...options });
  return {
    params: { invoiceId: id, paymentId: payments[0]?.id ?? randomUUID(), creditNoteId: randomUUID() },
  };
}

/** Gives every entity of both firms an invoice, so that each list has rows to show and rows to hide. */
async function invoiceEveryone({ portal }: World) {
  const entities = await portal.deps.db.selectFrom('entities').select('id').execute();
  for (const { id } of entities) await addInvoice(portal, { entityId: id });
  return { query: {} };
}

async function newDraft(world: World, entityId = world.entity.id) {
  await addInvoice(world.portal, { entityId });
  return { entityId, billingAddress: BILLING_ADDRESS, lines: USUAL_LINES };
}

async function newRepeat(world: World, entityId?: string) {
  const body = { ...(await newDraft(world, entityId)), interval: 'monthly', nextOn: '2027-06-01' } as const;
  return { params: { repeatingInvoiceId: randomUUID() }, body };
}

async function ofRepeat(world: World) {
  const input = await newRepeat(world);
  await world.portal.as(ADMIN_EMAIL).call('createRepeatingInvoice', input);
  return { params: input.params };
}

async function repeatForOwnFirm(world: World, actor: Actor) {
  const api = world.portal.as(world.actors[actor].email ?? '');
  const { items } = await api.call('listEntities');
  for (const { id } of items) await api.call('createRepeatingInvoice', await newRepeat(world, id));
  return { query: {} };
}

const reason = 'Sent in error';

export const invoiceCases: CasesFor<typeof invoiceRoutes> = {
  listInvoices: {
    rightful: ENTITY_VIEWERS,
    input: async (world) => ({ ...(await invoiceEveryone(world)), ...ofEntity(world) }),
  },
  listAllInvoices: { rightful: SIGNED_IN, input: invoiceEveryone },
  getInvoice: { rightful: ENTITY_VIEWERS, input: (world) => ofInvoice(world, { paidPence: 100 }) },
  getInvoicePdf: { rightful: ENTITY_VIEWERS, input: (world) => ofInvoice(world) },
  getInvoiceDefaults: { rightful: OWN_STAFF, input: ofEntity },
  issueInvoice: {
    rightful: OWN_STAFF,
    input: async (world) => ({ params: { invoiceId: randomUUID() }, body: await newDraft(world) }),
  },
  voidInvoice: {
    rightful: OWN_STAFF,
    input: async (world) => ({ ...(await ofInvoice(world)), body: { reason } }),
  },
  issueCreditNote: {
    rightful: OWN_STAFF,
    input: async (world) => ({ ...(await ofInvoice(world)), body: { reason } }),
  },
  getCreditNotePdf: {
    rightful: ENTITY_VIEWERS,
    async input(world) {
      const input = await ofInvoice(world);
      await world.portal.as(ADMIN_EMAIL).call('issueCreditNote', { ...input, body: { reason } });
      return input;
    },
  },
  recordBankTransfer: {
    rightful: OWN_STAFF,
    input: async (world) => ({ ...(await ofInvoice(world)), body: { amountPence: 100 } }),
  },
  recordRefund: {
    rightful: OWN_STAFF,
    async input(world) {
      const { params } = await ofInvoice(world, { paidPence: 20_000 });
      return { params: { ...params, paymentId: randomUUID() }, body: { amountPence: 100 } };
    },
  },
  reversePayment: { rightful: OWN_STAFF, input: (world) => ofInvoice(world, { paidPence: 100 }) },
  listRepeatingInvoices: { rightful: ANY_STAFF, input: repeatForOwnFirm },
  getRepeatingInvoice: { rightful: OWN_STAFF, input: ofRepeat },
  createRepeatingInvoice: { rightful: OWN_STAFF, input: (world) => newRepeat(world) },
  updateRepeatingInvoice: {
    rightful: OWN_STAFF,
    input: async (world) => ({ ...(await ofRepeat(world)), body: { version: 1, interval: 'yearly' } }),
  },
  stopRepeatingInvoice: { rightful: OWN_STAFF, input: ofRepeat },
  getNextNumbers: { rightful: ANY_STAFF, input: nothing },
  setNextNumbers: { rightful: ['admin', 'otherAdmin'], input: () => ({ body: { invoices: 'A-5000' } }) },
  getAgedDebt: { rightful: ANY_STAFF, input: invoiceEveryone },
  exportAgedDebt: { rightful: ANY_STAFF, input: invoiceEveryone },
  exportInvoices: { rightful: ANY_STAFF, input: invoiceEveryone },
};
