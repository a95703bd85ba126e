import { randomUUID } from 'node:crypto';
import { unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { openPortal } from '../../testing/vitest';
import { fillSlots } from '../id-checks/testing/rounds';
import { addInvoice, BILLING_ADDRESS, USUAL_LINES } from '../invoices/testing/add-invoice';
import { addLetter, signing } from '../letters/testing/add-letter';

const FACTS = { name: 'Alder Ltd', yearEnd: '2026-03-31', lastAccountsTo: '2026-03-31' } as const;
const namesOf = ({ items }) => items.map(({ name }) => name);

test('ending stops deadlines and repeating invoices, keeps the debt, and can be undone', async () => {
  const portal = await openPortal();
  const { admin } = portal;
  const client = await portal.addClient({ name: 'Jo Example' });
  const { id: entityId, version } = await portal.addEntity({ ...FACTS, clientIds: [client.id] });
  const params = { entityId };
  await portal.addObligation({ entityId, dueDate: '2027-01-01' });
  const removed = await portal.addObligation({ entityId });
  await admin.call('deleteObligation', { params: { obligationId: removed.id } });
  const invoice = await addInvoice(portal, { entityId });
  const draft = { entityId, billingAddress: BILLING_ADDRESS, lines: USUAL_LINES };
  const repeat = () => ({
    params: { repeatingInvoiceId: randomUUID() },
    body: { ...draft, interval: 'monthly', nextOn: '2027-02-01' } as const,
  });
  await admin.call('createRepeatingInvoice', repeat());
  const deadlines = async () =>
    (await portal.as(client.email).call('getDashboard', { params })).obligations.map(({ id }) => id);
  const before = await deadlines();
  expect(before.length).toBeGreaterThan(1);

  await admin.call('endEngagement', { params });
  await admin.call('updateEntity', { params, body: { version, isPublic: true } });
  expect(await deadlines()).toEqual([]);
  const task = { type: 'vat', periodLabel: 'Q1', dueDate: '2027-05-07' } as const;
  expect((await admin.refusal('createObligation', { params, body: task })).message).toMatch(/has ended/);
  expect((await admin.refusal('createRepeatingInvoice', repeat())).message).toMatch(/has ended/);
  expect(await admin.call('countEntities')).toMatchObject({ all: 1, overdue: 0, ended: 1 });
  expect(namesOf(await admin.call('listEntities'))).toEqual(['Jo Example']);
  expect(namesOf(await admin.call('listEntities', { query: { search: 'alder' } }))).toEqual(['Alder Ltd']);
  expect(namesOf(await portal.as(client.email).call('listEntities'))).toContain('Alder Ltd');

  portal.clock.set('2027-03-02T10:00:00Z');
  await portal.catchUp();
  await admin.call('endEngagement', { params });
  expect((await admin.call('getEntity', { params })).endedOn).toBe('2027-01-15');
  const { items } = await portal.as(client.email).call('listInvoices', { params, query: {} });
  expect(items).toMatchObject([{ id: invoice.id, balancePence: 15_000 }]);

  await admin.call('resumeEngagement', { params });
  expect((await deadlines()).sort()).toEqual(before.sort());
  expect(await admin.call('countEntities')).toMatchObject({ all: 2, overdue: 1, ended: 0 });
});

test('the handover holds documents by tax year, signed letters and invoices, and no firm-only paper or ID', async () => {
  const portal = await openPortal();
  const client = await portal.addClient();
  const entityId = client.personalEntityId;
  await fillSlots(portal, client);
  await portal.addDocument({ entityId, title: 'Statement', category: 'bank', taxYear: '2024-25' });
  await portal.addDocument({ entityId, title: 'Working papers', isFirmOnly: true });
  await portal.addDocument({ entityId: (await portal.addEntity()).id, title: 'Someone else’s' });
  const letter = await addLetter(portal, { entityId, signerIds: [client.id], title: 'Terms' });
  await portal.as(client.email).call('signLetter', signing(letter));
  const { id: invoiceId } = await addInvoice(portal, { entityId });
  const credit = { params: { invoiceId, creditNoteId: randomUUID() }, body: { reason: 'Sent in error' } };
  await portal.admin.call('issueCreditNote', credit);

  const files = unzipSync(await portal.admin.call('getHandoverZip', { params: { entityId } }));
  expect(Object.keys(files)).toEqual([
    expect.stringMatching(/^2024-25\/.+\/Statement\.pdf$/),
    expect.stringMatching(/^2026-27\/.+\/Terms\.pdf$/),
    'Signed letters/Signed - Terms.pdf',
    'Invoices/INV-0001.pdf',
    'Invoices/CN-0001.pdf',
  ]);
  for (const bytes of Object.values(files))
    expect(Buffer.from(bytes).toString('latin1')).toMatch(/^%PDF.*%%EOF/s);
  const copy = await portal.admin.call('getSignedCopy', { params: { letterId: letter.id } });
  expect(copy.equals(files['Signed letters/Signed - Terms.pdf'])).toBe(true);
});
