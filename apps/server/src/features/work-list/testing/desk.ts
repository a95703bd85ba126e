import { openPortal } from '../../../testing/vitest';

/** Two companies with five deadlines between them. Today is Friday 15 January 2027. */
export async function workDesk() {
  const portal = await openPortal();
  const ada = await portal.addStaff({ name: 'Ada Sample' });
  const alder = await portal.addEntity({ name: 'Alder Ltd', accountantId: ada.id });
  const birch = await portal.addEntity({ name: 'Birch Ltd' });
  const add = portal.addObligation;
  const january = { type: 'self_assessment', action: 'file', dueDate: '2027-01-31' } as const;
  const deadlines = {
    late: await add({ entityId: birch.id, periodLabel: 'late', dueDate: '2027-01-07' }),
    birchReturn: await add({ entityId: birch.id, periodLabel: 'birchReturn', ...january }),
    alderReturn: await add({ entityId: alder.id, periodLabel: 'alderReturn', ...january }),
    payment: await add({ entityId: alder.id, periodLabel: 'payment', action: 'pay', dueDate: '2027-01-17' }),
    distant: await add({ entityId: alder.id, periodLabel: 'distant', dueDate: '2027-09-07' }),
  };
  const staff = portal.as(ada.email);
  const list = async (query = {}) => (await staff.call('listWork', { query })).items;
  return {
    ...deadlines,
    portal,
    ada,
    alder,
    birch,
    staff,
    admin: portal.admin,
    list,
    labels: async (query = {}) => (await list(query)).map(({ periodLabel }) => periodLabel),
  };
}
