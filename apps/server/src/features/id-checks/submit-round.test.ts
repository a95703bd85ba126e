import { randomUUID } from 'node:crypto';
import { PDF } from '@libpdf/core';
import { expect, test } from 'vitest';
import { samplePdf } from '../../testing';
import { checking } from './testing/checking';

test('a slot shows the newest upload of its kind, and the checklist is done only once both are submitted', async () => {
  const { portal, person, client, mine, fill } = await checking();
  const entityId = person.personalEntityId;
  expect(await mine()).toMatchObject({ status: 'not_started', entityId, slots: { id: null, address: null } });
  expect(await client.call('getOnboarding')).toEqual({
    letter: { state: 'waiting', letterId: null },
    id: 'to_do',
    address: 'to_do',
    idStatus: 'not_started',
  });

  await portal.addDocument({ entityId, category: 'id' });
  await portal.addDocument({ entityId, category: 'address', isFirmOnly: true });
  expect(await client.call('getOnboarding')).toMatchObject({ id: 'added', address: 'to_do' });
  const body = await fill();
  expect(await mine()).toMatchObject({ status: 'not_started', ...body });

  expect(await client.call('submitIdCheck', { body })).toMatchObject({ status: 'submitted', ...body });
  expect(await client.call('getOnboarding')).toMatchObject({ id: 'done', address: 'done' });
});

test('submitting needs two different, finished documents of the right kinds', async () => {
  const { portal, person, client, fill, history } = await checking();
  const entityId = person.personalEntityId;
  const { idDocId, addressDocId } = await fill();
  const copy = async (category) =>
    (await portal.addDocument({ entityId, category, bytes: samplePdf('One paper') })).id;
  const unfinished = await client.call('createDocument', {
    params: { documentId: randomUUID() },
    body: { entityId, title: 'Bill', category: 'address', taxYear: '2026-27' },
  });
  const refused = async (body) => JSON.stringify(await client.refusal('submitIdCheck', { body }));

  expect(await refused({ idDocId })).toContain('Add your proof of address.');
  expect(await refused({ idDocId, addressDocId: idDocId })).toContain('two different documents');
  expect(await refused({ idDocId: await copy('id'), addressDocId: await copy('address') })).toContain(
    'two different documents',
  );
  expect(await refused({ idDocId: addressDocId, addressDocId: idDocId })).toContain('filed as “Photo ID”');
  expect(await refused({ idDocId, addressDocId: unfinished.id })).toContain('has not finished uploading');
  expect(await history()).toEqual([]);
});

test('a PDF that needs a password is refused, even before its thumbnail has been tried', async () => {
  const { portal, person, client, fill, history } = await checking();
  const pdf = await PDF.load(samplePdf('A bank statement'));
  pdf.setProtection({ userPassword: 'secret' });
  const filing = { entityId: person.personalEntityId, category: 'address', bytes: await pdf.save() };
  const body = { ...(await fill()), addressDocId: (await portal.addDocument(filing)).id };

  expect((await client.refusal('submitIdCheck', { body })).message).toContain(
    'proof of address needs a password',
  );
  expect(await history()).toEqual([]);
});

test('two taps submit once, and what was submitted can be neither swapped nor removed', async () => {
  const { client, staff, fill, history, mine } = await checking();
  const body = await fill();
  await Promise.all([client.call('submitIdCheck', { body }), client.call('submitIdCheck', { body })]);
  expect(await history()).toHaveLength(1);

  expect(await client.refusal('submitIdCheck', { body: await fill() })).toMatchObject({ code: 'conflict' });
  for (const api of [client, staff]) {
    const params = { documentId: body.idDocId };
    expect(await api.refusal('removeDocument', { params })).toMatchObject({ code: 'conflict' });
  }
  expect(await mine()).toMatchObject({ ...body, slots: { id: { isHeld: true }, address: { isHeld: true } } });
});

test('check 12: a rejection gives its reason and reopens both slots, and each round stays in the history', async () => {
  const { client, staff, accountant, submit, fill, mine, history } = await checking();
  const { params, ...first } = await submit();
  expect(await staff.refusal('rejectIdRound', { params, body: { reason: '  ' } })).toMatchObject({
    fields: { reason: 'Tell them what to put right.' },
  });
  await staff.call('rejectIdRound', { params, body: { reason: 'The bill is from 2019.' } });

  expect(await mine()).toMatchObject({
    status: 'rejected',
    reason: 'The bill is from 2019.',
    reviewedBy: accountant.id,
    slots: { id: null, address: null },
    rejected: { id: { id: first.idDocId }, address: { id: first.addressDocId } },
  });
  expect(await client.call('getOnboarding')).toMatchObject({ id: 'to_do', address: 'to_do' });
  expect((await client.refusal('submitIdCheck', { body: first })).message).toContain('Replace at least one');

  const second = { ...(await fill()), idDocId: first.idDocId };
  await client.call('submitIdCheck', { body: second });
  expect(await history()).toMatchObject([
    { status: 'submitted', reason: null, ...second },
    { status: 'rejected', reason: 'The bill is from 2019.', reviewerName: 'Sam Sample', ...first },
  ]);
});

test('an approved check is read-only', async () => {
  const { client, staff, submit, fill, mine } = await checking();
  const { params, ...sent } = await submit();
  await staff.call('approveIdRound', { params, body: {} });

  expect((await client.refusal('submitIdCheck', { body: await fill() })).message).toContain(
    'already approved',
  );
  expect(await mine()).toMatchObject({ status: 'approved', checkedOn: '2027-01-15', ...sent });
});
