import type { taxPaymentRoutes } from '@portal/contract';
import { type CasesFor, ENTITY_VIEWERS, nothing, OWN_STAFF, type World } from '../../../testing/access-world';

async function newPayment({ portal, entity }: World) {
  const { id } = await portal.addObligation({ entityId: entity.id, type: 'vat', action: 'pay' });
  return { params: { obligationId: id } };
}

export const taxPaymentCases: CasesFor<typeof taxPaymentRoutes> = {
  listMyTasks: { rightful: ['linkedClient', 'unlinkedClient'], input: nothing },
  getTaxPayment: { rightful: ENTITY_VIEWERS, input: newPayment },
  setTaxAmount: {
    rightful: OWN_STAFF,
    input: async (world) => ({
      ...(await newPayment(world)),
      body: { amountPence: 100, reference: null, version: 0 },
    }),
  },
  sayTaxPaid: {
    rightful: ['linkedClient'],
    input: async (world) => ({ ...(await newPayment(world)), body: { amountPence: null } }),
  },
  unsayTaxPaid: { rightful: ENTITY_VIEWERS, input: newPayment },
};
