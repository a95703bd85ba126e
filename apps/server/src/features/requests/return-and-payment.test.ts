import { expect, test } from 'vitest';
import { openPortal } from '../../testing/vitest';
import { addRequest, CHECKLIST } from './testing/asking';

async function openQuarter() {
  const portal = await openPortal();
  const { admin } = portal;
  await portal.addEntity({ name: 'Quince Ltd', services: ['vat'], vatPeriod: 'stagger_1' });
  const { items } = await admin.call('listWork', { query: { type: 'vat', to: '2027-02-07' } });
  const idOf = (action) => items.find((item) => item.action === action).id;
  const send = (obligationIds, changes = {}) =>
    admin.call('sendRequests', { body: { ...CHECKLIST, obligationIds, ...changes } });
  const finish = (id) =>
    admin.call('changeWork', { body: { obligationIds: [id], change: { kind: 'done' } } });
  return { portal, send, finish, filing: idOf('file'), payment: idOf('pay') };
}

test.each([0, 49])(
  'behind %i others, a return chosen with its payment alone gets the list',
  async (count) => {
    const { portal, send, filing, payment } = await openQuarter();
    const { id: entityId } = await portal.addEntity({ name: 'Alder Ltd' });
    const others = [];
    while (others.length < count) {
      others.push((await portal.addObligation({ entityId, periodLabel: `Job ${others.length}` })).id);
    }

    const { sent, skipped } = await send([payment, filing, ...others]);
    expect(sent.slice(count)).toMatchObject([{ obligationId: filing }]);
    expect(skipped).toEqual([{ obligationId: payment, entityName: 'Quince Ltd', reason: 'already_asked' }]);
  },
);

test('a payment is asked only for what its return was not, even once that is filed', async () => {
  const { portal, send, finish, filing, payment } = await openQuarter();
  await send([filing]);
  await finish(filing);

  const proof = { kind: 'document', label: 'Proof of payment' };
  const request = await addRequest(portal, payment, { items: [...CHECKLIST.items, proof] });
  expect(request.items).toMatchObject([proof]);
});

test('a return is not asked for what its payment is, until that is done and no longer chased', async () => {
  const { send, finish, filing, payment } = await openQuarter();
  await send([payment]);
  expect((await send([filing, payment])).sent).toEqual([]);
  await finish(payment);
  expect((await send([filing])).sent).toHaveLength(1);
});

test('a payment on account due with the return is left out, but not one for another tax or period', async () => {
  const { portal, send } = await openQuarter();
  const { id: entityId } = await portal.addEntity({ kind: 'sole_trader' });
  const add = async (type, action, periodLabel, dueDate) =>
    (await portal.addObligation({ entityId, type, action, periodLabel, dueDate })).id;
  const onAccount = await add('self_assessment', 'pay', '2026-27', '2027-01-31');

  const { skipped } = await send([
    onAccount,
    await add('self_assessment', 'file', '2025-26', '2027-01-31'),
    await add('self_assessment', 'pay', '2024-25', '2026-01-31'),
    await add('vat', 'pay', '2025-26', '2027-01-31'),
  ]);
  expect(skipped).toMatchObject([{ obligationId: onAccount }]);
});
