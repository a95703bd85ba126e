import { expect, test } from 'vitest';
import { HOUR_MS } from '../../core/clock';
import { signing } from './testing/add-letter';
import { readByPoppler } from './testing/poppler';
import { of, ofSigner, signingDesk, statesOf } from './testing/signing-desk';

test('a signer can be changed without losing a signature, but not one who has signed', async () => {
  const { portal, staff, ann, bob, cy, sent } = await signingDesk();
  const letter = await ann.sign(await sent([ann, bob]));
  const swap = (person, { id }) => ({ ...ofSigner(letter, person), body: { insteadOfId: id } });

  expect(await staff.refusal('addLetterSigner', swap(cy, ann))).toMatchObject({ code: 'conflict' });
  expect(await staff.refusal('removeLetterSigner', ofSigner(letter, ann))).toMatchObject({
    code: 'conflict',
  });
  expect(await staff.refusal('addLetterSigner', swap(await portal.addClient(), bob))).toMatchObject({
    status: 400,
  });
  const changed = await staff.call('addLetterSigner', swap(cy, bob));

  expect(statesOf(changed)).toEqual(['Ann: signed', 'Cy: waiting']);
  expect(changed.signers[0]).toEqual(letter.signers[0]);
  expect(await staff.call('addLetterSigner', swap(cy, bob))).toEqual(changed);
  expect(await bob.api.refusal('signLetter', signing(letter))).toMatchObject({ code: 'forbidden' });
  expect(await cy.sign(letter)).toMatchObject({ status: 'signed', signerName: 'Ann Example, Cy Example' });
});

test('taking off the last who has not signed finishes the letter, but the only signer stays', async () => {
  const { portal, staff, ann, bob, sent } = await signingDesk();
  const letter = await ann.sign(await sent([ann, bob]));
  portal.clock.advance(HOUR_MS);

  const finished = await staff.call('removeLetterSigner', ofSigner(letter, bob));

  expect(finished).toMatchObject({ status: 'signed', signedAt: letter.signers[0].signedAt });
  expect(await staff.call('removeLetterSigner', ofSigner(letter, bob))).toEqual(finished);
  expect((await staff.send('getSignedCopy', of(letter))).status).toBe(200);
  expect((await staff.refusal('removeLetterSigner', ofSigner(await sent([bob]), bob))).message).toContain(
    'only signer',
  );
});

test('adding a signer to a signed letter opens it again, and its copy lasts until there is a fuller one', async () => {
  const { staff, ann, bob, cy, sent } = await signingDesk();
  const letter = await ann.sign(await sent([ann]));
  const add = (person) => staff.call('addLetterSigner', { ...ofSigner(letter, person), body: {} });
  const certificate = async () =>
    (await readByPoppler(await staff.call('getSignedCopy', of(letter)))).text(2);

  expect(await add(cy)).toMatchObject({ status: 'sent', signedAt: null, signatureKey: letter.signatureKey });
  expect(await staff.call('removeLetterSigner', ofSigner(letter, cy))).toEqual(letter);
  await add(bob);
  expect(await certificate()).toContain('Ann Example');
  expect(await certificate()).not.toContain('Bob');

  await bob.sign(letter);
  expect(await certificate()).toMatch(/Ann Example.*Bob Example/);
});

test('unlinking keeps a signature, and hands an unsigned place to staff instead of finishing the letter', async () => {
  const { staff, entity, ann, bob, sent } = await signingDesk();
  const letter = await ann.sign(await sent([ann, bob]));
  const waitingForStaff = async () => (await staff.call('listWaitingLetters')).items;
  const unlink = ({ id }) => staff.call('unlinkClient', { params: { entityId: entity.id, userId: id } });

  await unlink(ann);
  expect(await waitingForStaff()).toEqual([]);
  await unlink(bob);

  expect(await bob.api.refusal('signLetter', signing(letter))).toMatchObject({ status: 404 });
  expect((await bob.api.call('listWaitingLetters')).items).toEqual([]);
  expect(await waitingForStaff()).toMatchObject([
    {
      status: 'sent',
      signers: [
        { state: 'signed', isLinked: false },
        { state: 'waiting', isLinked: false },
      ],
    },
  ]);
  const onPaper = { ...ofSigner(letter, bob), body: { signedOn: '2027-01-14' } };
  expect(await staff.call('recordPaperSignature', onPaper)).toMatchObject({
    status: 'signed',
    signedOn: '2027-01-15',
  });
});

test('a paper signature has a date that is past, keeps its scan, and never overwrites a signature', async () => {
  const { portal, staff, entity, ann, bob, cy, sent } = await signingDesk();
  const letter = await ann.sign(await sent([ann, bob]));
  const scan = await portal.addDocument({ entityId: entity.id });
  const foreign = await portal.addDocument({ entityId: bob.personalEntityId });
  const paper = (person, changes) => ({
    ...ofSigner(letter, person),
    body: { signedOn: '2027-01-12', scanDocumentId: scan.id, ...changes },
  });

  for (const fault of [{ signedOn: '2027-01-16' }, { scanDocumentId: foreign.id }]) {
    expect(Object.keys((await staff.refusal('recordPaperSignature', paper(bob, fault))).fields)).toEqual(
      Object.keys(fault),
    );
  }
  for (const person of [ann, cy]) {
    expect(await staff.refusal('recordPaperSignature', paper(person))).toMatchObject({ code: 'conflict' });
  }
  const signed = await staff.call('recordPaperSignature', paper(bob));

  expect(signed.status).toBe('signed');
  expect(signed.signers[1]).toMatchObject({
    method: 'paper',
    signedName: 'Bob',
    signedOn: '2027-01-12',
    scanDocumentId: scan.id,
  });
  expect(await staff.call('recordPaperSignature', paper(bob))).toEqual(signed);
  expect(await staff.refusal('removeDocument', { params: { documentId: scan.id } })).toMatchObject({
    code: 'conflict',
  });
});
