import { expect, test } from 'vitest';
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
