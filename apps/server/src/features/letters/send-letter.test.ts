import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { samplePdf } from '../../testing';
import { listenAs } from '../../testing/live-client';
import { sha256 } from '../documents/testing/filing';
import { letterStepFor } from '.';
import { signing } from './testing/add-letter';
import { of, signingDesk, statesOf } from './testing/signing-desk';

const list = async (api, { id }, query = {}) =>
  (await api.call('listLetters', { params: { entityId: id }, query })).items;

test('sending stores the hash and the signers, tells only those concerned, and is harmless to repeat', async () => {
  const { portal, staff, entity, ann, bob, sending } = await signingDesk();
  const bytes = samplePdf('Terms', { pageCount: 2 });
  const input = await sending(bytes, { signerIds: [bob.id, ann.id, bob.id] }, { title: 'Our terms' });
  const [signer, stranger] = [
    await listenAs(portal, ann.api),
    await listenAs(portal, portal.as((await portal.addClient()).email)),
  ];

  const [letter, atOnce] = await Promise.all([
    staff.call('sendLetter', input),
    staff.call('sendLetter', input),
  ]);

  expect(letter).toMatchObject({
    status: 'sent',
    title: 'Our terms',
    version: 1,
    docHash: sha256(bytes),
    pageCount: 2,
    signedAt: null,
    signatureKey: null,
  });
  expect(statesOf(letter)).toEqual(['Bob: waiting', 'Ann: waiting']);
  expect([atOnce, await staff.call('sendLetter', input)]).toEqual([letter, letter]);
  expect(await list(ann.api, entity)).toEqual([letter]);
  expect(await signer.events()).toContainEqual({ topic: 'letters', entityId: entity.id });
  expect(await stranger.events()).toEqual([]);
  expect(await staff.refusal('sendLetter', { ...input, ...of({ id: randomUUID() }) })).toMatchObject({
    code: 'conflict',
  });
  expect(await staff.refusal('sendLetter', { ...(await sending()), ...of(letter) })).toMatchObject({
    code: 'conflict',
  });
});

test('a request that does not fit its document is refused at the field at fault', async () => {
  const { portal, staff, entity, sending, sent, ann } = await signingDesk();
  const outsider = await portal.addClient();
  const elsewhere = await portal.addObligation({ entityId: outsider.personalEntityId });
  const own = await portal.addObligation({ entityId: entity.id });
  const cases = [
    ['signerIds', { signerIds: [] }],
    ['signerIds', { signerIds: [ann.id, outsider.id] }],
    ['documentId', {}, { isFirmOnly: true }],
    ['documentId', {}, { category: 'bank' }],
    ['obligationId', { kind: 'approval', obligationId: elsewhere.id }],
    ['obligationId', { obligationId: own.id }],
    ['replacesId', { kind: 'approval', replacesId: (await sent([ann])).id }],
    ['replacesId', { replacesId: (await sent([outsider], { entityId: outsider.personalEntityId })).id }],
  ];
  for (const [field, changes, filing] of cases) {
    const { fields } = await staff.refusal('sendLetter', await sending(undefined, changes, filing));
    expect(Object.keys(fields), JSON.stringify([changes, filing])).toEqual([field]);
  }
  expect(await list(staff, entity)).toHaveLength(1);
});

test('a sent document cannot be removed, unless it is withdrawn before anyone signs', async () => {
  const { staff, ann, bob, sent } = await signingDesk();
  const [mistake, halfSigned] = [await sent([ann]), await ann.sign(await sent([ann, bob]))];
  const removal = async ({ documentId }) =>
    (await staff.send('removeDocument', { params: { documentId } })).status;
  expect(await removal(mistake)).toBe(409);

  for (const letter of [mistake, halfSigned, halfSigned]) await staff.call('withdrawLetter', of(letter));

  expect([await removal(mistake), await removal(halfSigned)]).toEqual([204, 409]);
  expect(statesOf(await bob.api.call('getLetter', of(halfSigned)))).toEqual(['Ann: signed', 'Bob: waiting']);
  expect(await bob.api.refusal('signLetter', signing(halfSigned))).toMatchObject({
    code: 'conflict',
    message: 'This has been withdrawn.',
  });
  expect(await staff.refusal('withdrawLetter', of(await ann.sign(await sent([ann]))))).toMatchObject({
    code: 'conflict',
  });
});

test('a new version of a report cancels its approvals, and keeps them as history', async () => {
  const { portal, staff, entity, ann, sent } = await signingDesk();
  const { id: obligationId } = await portal.addObligation({ entityId: entity.id });
  const first = await ann.sign(await sent([ann], { kind: 'approval', obligationId }));
  const beside = await sent([ann], { kind: 'approval', obligationId, title: 'Tax return' });
  const second = await sent([ann], { kind: 'approval', title: 'Amended', replacesId: first.id });
  const third = await sent([ann], { kind: 'approval', title: 'Amended', obligationId });

  expect(await list(ann.api, entity, { obligationId })).toMatchObject([
    { id: third.id, version: 3, status: 'sent', signers: [{ state: 'waiting' }] },
    { id: second.id, version: 2, status: 'replaced', replacedById: third.id },
    { id: beside.id, version: 1, status: 'sent' },
    { id: first.id, status: 'replaced', replacedById: second.id, signers: [{ state: 'signed' }] },
  ]);
  expect(await list(ann.api, entity, { documentId: second.documentId })).toMatchObject([{ id: second.id }]);
  expect(await list(ann.api, entity, { kind: 'engagement' })).toEqual([]);
  expect((await staff.send('getSignedCopy', of(first))).status).toBe(200);
  expect((await ann.api.refusal('signLetter', signing(second))).message).toContain('new version');
  await expect(sent([ann], { kind: 'approval', replacesId: first.id })).rejects.toThrow(
    'already sent a new version',
  );

  const params = { entityId: entity.id };
  const { nextCursor } = await staff.call('listLetters', { params, query: { limit: 3 } });
  expect(await list(staff, entity, { cursor: nextCursor })).toMatchObject([{ id: first.id }]);
});

test('a letter can be marked as signed elsewhere, with no PDF, and unmarked', async () => {
  const { portal, staff, entity, ann, sent } = await signingDesk();
  const step = async () => letterStepFor(portal.deps.db, { ...ann, userId: ann.id });
  const marking = (body) => ({ params: { entityId: entity.id }, body: { signedOn: '2024-05-01', ...body } });
  expect(await step()).toEqual({ state: 'waiting', letterId: null });
  const open = await sent([ann]);
  expect(await step()).toEqual({ state: 'to_sign', letterId: open.id });
  expect(
    (await staff.refusal('markSignedElsewhere', marking({ signedOn: '2027-01-16' }))).fields,
  ).toHaveProperty('signedOn');

  const marked = await staff.call('markSignedElsewhere', marking({ replacesId: open.id }));

  expect(marked).toMatchObject({
    status: 'signed',
    signedOn: '2024-05-01',
    documentId: null,
    signers: [],
    signatureKey: null,
  });
  expect(await staff.call('markSignedElsewhere', marking({ replacesId: open.id }))).toEqual(marked);
  expect(await staff.call('markSignedElsewhere', marking())).toEqual(marked);
  expect(await step()).toEqual({ state: 'done', letterId: marked.id });
  expect(await staff.refusal('getSignedCopy', of(marked))).toMatchObject({ status: 404 });
  await staff.call('withdrawLetter', of(marked));
  expect(await step()).toEqual({ state: 'waiting', letterId: null });
});
