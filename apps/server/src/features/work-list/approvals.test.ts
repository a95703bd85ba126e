import { sql } from 'kysely';
import { expect, inject, test } from 'vitest';
import { of, signingDesk } from '../letters/testing/signing-desk';

async function approvalDesk() {
  const desk = await signingDesk();
  const { id: obligationId } = await desk.portal.addObligation({ entityId: desk.entity.id });
  return {
    ...desk,
    ask: (signers, title) => desk.sent(signers, { kind: 'approval', obligationId, title }),
    row: async () =>
      (await desk.staff.call('listWork', { query: {} })).items.find(({ id }) => id === obligationId),
  };
}

test('work awaits approval until every report has every approval', async () => {
  const { ann, bob, ask, row } = await approvalDesk();
  const accounts = await ask([ann, bob], 'Accounts');
  const taxReturn = await ask([ann], 'Tax return');
  await ann.sign(accounts);
  await bob.sign(accounts);
  expect(await row()).toMatchObject({ stage: 'awaiting_approval', isApproved: false });
  await ann.sign(taxReturn);
  expect(await row()).toMatchObject({ stage: 'in_progress', isApproved: true });

  await ask([ann], 'Accounts');
  expect(await row()).toMatchObject({ stage: 'awaiting_approval', isApproved: false });
});

test('withdrawing the report brings the work back, unapproved', async () => {
  const { staff, ann, ask, row } = await approvalDesk();
  await staff.call('withdrawLetter', of(await ask([ann], 'Accounts')));
  expect(await row()).toMatchObject({ stage: 'in_progress', isApproved: false });
});

test('data from before there were stages gets the ones that its reports show', async () => {
  const { portal, staff, entity, ann, sent } = await signingDesk();
  const reportOn = async (periodLabel) => {
    const { id: obligationId } = await portal.addObligation({ entityId: entity.id, periodLabel });
    return (title = periodLabel) => sent([ann], { kind: 'approval', obligationId, title });
  };
  await reportOn('none');
  await (await reportOn('sent'))();
  await ann.sign(await (await reportOn('approved'))());
  await staff.call('withdrawLetter', of(await (await reportOn('withdrawn'))()));
  const two = await reportOn('one of two');
  await ann.sign(await two('Accounts'));
  await two('Tax return');

  for (const undo of [
    inject('postgresUrl') ? 'drop function raise_own_revision cascade' : 'drop trigger entities_shown',
    'drop index "openObligationsByEntity"',
    'alter table obligations drop column stage',
    "delete from migrations where name = '0014-work-stages'",
  ])
    await sql.raw(undo).execute(portal.deps.db);
  await portal.restart();

  const { items } = await staff.call('listWork', { query: {} });
  expect(Object.fromEntries(items.map(({ periodLabel, stage }) => [periodLabel, stage]))).toMatchObject({
    none: 'not_started',
    sent: 'awaiting_approval',
    approved: 'in_progress',
    withdrawn: 'not_started',
    'one of two': 'awaiting_approval',
  });
});
