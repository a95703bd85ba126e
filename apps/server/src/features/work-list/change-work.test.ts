import { expect, test } from 'vitest';
import { workDesk } from './testing/desk';

const change = (api, deadlines, change) =>
  api.call('changeWork', { body: { obligationIds: deadlines.map(({ id }) => id), change } });

test('a stage is set on many, across batches, and makes nobody’s edit stale', async () => {
  const { portal, staff, alder, list, late } = await workDesk();
  for (let count = 0; count < 30; count++) await portal.addObligation({ entityId: alder.id });
  const outcome = await change(staff, [...(await list()), late], {
    kind: 'stage',
    stage: 'waiting_for_client',
  });
  expect(outcome).toEqual({ doneCount: 35, skipped: [] });
  expect(await list({ stage: 'waiting_for_client' })).toHaveLength(35);
  expect((await staff.call('getObligation', { params: { obligationId: late.id } })).version).toBe(
    late.version,
  );
});

test('done means filed, and reopening finds the stage as it was', async () => {
  const { staff, list, labels, late, payment } = await workDesk();
  const params = { obligationId: late.id };
  await change(staff, [late], { kind: 'stage', stage: 'in_progress' });
  await change(staff, [late, payment], { kind: 'done' });
  expect(await change(staff, [late, payment], { kind: 'done' })).toEqual({ doneCount: 2, skipped: [] });
  expect(await labels({ stage: 'filed' })).toEqual(['late', 'payment']);

  await staff.call('setWorkStage', { params, body: { stage: 'not_started' } });
  expect(await staff.call('getWorkStage', { params })).toEqual({ stage: 'filed' });
  await change(staff, [late], { kind: 'reopen' });
  expect((await list())[0]).toMatchObject({ id: late.id, stage: 'in_progress', status: 'overdue' });
});

test('what a colleague has filed or deleted meanwhile is skipped with its reason, and the rest move', async () => {
  const { staff, list, late, payment, distant } = await workDesk();
  await change(staff, [late], { kind: 'done' });
  await staff.call('deleteObligation', { params: { obligationId: payment.id } });

  const outcome = await change(staff, [late, payment, distant], { kind: 'move', dueDate: '2027-01-02' });
  expect(outcome).toMatchObject({
    doneCount: 1,
    skipped: [
      { id: late.id, name: 'Birch Ltd: Submit VAT return', reason: expect.stringContaining('already done') },
      { id: payment.id, reason: expect.stringContaining('deleted') },
    ],
  });
  expect((await list())[0]).toMatchObject({ id: distant.id, dueDate: '2027-01-02', status: 'overdue' });
  expect((await list({ stage: 'filed' }))[0].dueDate).toBe('2027-01-07');
});

test('filing in bulk rolls a series on, and never guesses at a period that has not ended', async () => {
  const { portal, staff, list } = await workDesk();
  await portal.addEntity({ name: 'Due Ltd', lastConfirmationOn: '2026-01-05' });
  await portal.addEntity({
    name: 'Early Ltd',
    lastConfirmationOn: '2026-03-10',
    yearEnd: '2026-06-30',
    lastAccountsTo: '2026-06-30',
  });
  const work = [...(await list({ search: 'due' })), ...(await list({ search: 'early' }))];

  const { doneCount, skipped } = await change(staff, work, { kind: 'done' });
  expect(doneCount).toBe(1);
  expect(skipped.map(({ reason }) => reason)).toEqual([
    expect.stringContaining('runs to 10 Mar 2027'),
    expect.stringContaining('does not end until 30 Jun 2027'),
  ]);
  expect(await list({ search: 'due' })).toMatchObject([{ dueDate: '2028-01-19', stage: 'not_started' }]);
});

test('another firm’s deadline among one’s own is neither changed nor named', async () => {
  const { portal, staff, late } = await workDesk();
  const { id: firmId } = await portal.addFirm('Another Firm');
  const theirs = await portal.addObligation({
    entityId: (await portal.addEntity({ firmId, name: 'Secret Ltd' })).id,
  });

  const outcome = await change(staff, [late, theirs], { kind: 'done' });
  expect(outcome).toMatchObject({ doneCount: 1, skipped: [{ id: theirs.id, name: 'A deadline' }] });
  const other = portal.as((await portal.addStaff({ firmId })).email);
  expect((await other.call('listWork', { query: {} })).items).toMatchObject([
    { id: theirs.id, status: 'pending' },
  ]);
});

test('assigning moves each client whole, and only to a member of staff', async () => {
  const { portal, admin, ada, labels, late } = await workDesk();
  const body = { obligationIds: [late.id], accountantId: (await portal.addClient()).id };
  expect((await admin.refusal('assignWork', { body })).fields).toHaveProperty('accountantId');
  expect(await labels({ accountant: 'none' })).toEqual(['late', 'birchReturn']);
  await admin.call('assignWork', { body: { ...body, accountantId: ada.id } });
  expect(await labels({ accountant: ada.id })).toHaveLength(5);
});

test('too many at once, or none, is refused', async () => {
  const { staff } = await workDesk();
  const refusal = async (count) => {
    const obligationIds = Array.from({ length: count }, () => crypto.randomUUID());
    return (await staff.refusal('changeWork', { body: { obligationIds, change: { kind: 'done' } } })).fields;
  };
  expect((await refusal(501)).obligationIds).toContain('500');
  expect((await refusal(0)).obligationIds).toContain('at least one');
});
