import { expect, test } from 'vitest';
import { samplePdf } from '../../testing';
import { signing } from './testing/add-letter';
import { of, signingDesk } from './testing/signing-desk';

async function accountsSent() {
  const desk = await signingDesk();
  const { portal, staff, entity, ann, bob, sent } = desk;
  const deadline = await portal.addObligation({ entityId: entity.id });
  const letter = await sent([ann, bob], { kind: 'approval', obligationId: deadline.id });
  return {
    ...desk,
    deadline,
    letter,
    publish: (changes = {}) =>
      portal.addDocument({ entityId: entity.id, category: 'report', title: 'annual Accounts', ...changes }),
    newerId: async () => (await staff.call('getLetter', of(letter))).newerDocumentId,
    waitingFor: async (api) =>
      (await api.call('listWaitingLetters', { query: {} })).items.map(({ id }) => id),
  };
}

test('a report that is published again cannot be approved, and waits for staff instead', async () => {
  const { staff, ann, bob, letter, publish, newerId, waitingFor } = await accountsSent();
  await ann.sign(letter);
  const newer = await publish();

  expect((await bob.api.refusal('signLetter', signing(letter))).message).toContain('newer version');
  const paper = { params: { letterId: letter.id, userId: bob.id }, body: { signedOn: '2027-01-15' } };
  expect((await staff.refusal('recordPaperSignature', paper)).message).toContain('newer version');
  expect(await newerId()).toBe(newer.id);
  expect([await waitingFor(bob.api), await waitingFor(staff)]).toEqual([[], [letter.id]]);

  await staff.call('removeDocument', { params: { documentId: newer.id } });
  expect([await waitingFor(bob.api), await waitingFor(staff)]).toEqual([[letter.id], []]);
  expect(await bob.sign(letter)).toMatchObject({ status: 'signed', newerDocumentId: null });
});

test('an approval stops counting when its report is published again, until the deadline is done', async () => {
  const { portal, staff, ann, bob, deadline, letter, publish, newerId, waitingFor } = await accountsSent();
  await ann.sign(letter);
  await bob.sign(letter);
  const newer = await publish({ obligationId: deadline.id });
  expect([await newerId(), await waitingFor(staff)]).toEqual([newer.id, [letter.id]]);

  await portal.deps.db.updateTable('obligations').set({ doneOn: '2027-01-15', status: 'done' }).execute();
  expect([await newerId(), await waitingFor(staff)]).toEqual([null, []]);
});

test('a draft, a copy or another period’s report is not a newer version', async () => {
  const { portal, entity, ann, sent, publish, newerId } = await accountsSent();
  const other = await portal.addObligation({ entityId: entity.id });
  await publish({ isFirmOnly: true });
  await publish({ title: 'Tax computation' });
  await publish({ taxYear: '2024-25' });
  await publish({ obligationId: other.id });
  await publish({ bytes: samplePdf('A made-up letter', { pageCount: 1 }) });
  await sent([ann], { kind: 'approval', bytes: samplePdf('Sent to stand alone') });
  expect(await newerId()).toBeNull();
});

test('a title in other capitals, for the same deadline, is still a new version', async () => {
  const { staff, ann, deadline, letter, sent } = await accountsSent();
  await sent([ann], { kind: 'approval', obligationId: deadline.id, title: 'Annual Accounts' });
  expect(await staff.call('getLetter', of(letter))).toMatchObject({ status: 'replaced' });
});
