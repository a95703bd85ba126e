import { randomUUID } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { findAuditBreak } from '../../core/audit-chain';
import { TEST_PASSWORD } from '../../testing';
import { dumpTables } from '../../testing/dump';
import { openPortal } from '../../testing/vitest';
import { addBooking } from '../bookings/testing/add-booking';
import { submitId } from '../id-checks/testing/rounds';
import { addInvoice, BILLING_ADDRESS, USUAL_LINES } from '../invoices/testing/add-invoice';
import { addLetter, signing } from '../letters/testing/add-letter';
import { endLongAgo } from './testing/end-long-ago';

async function goTo(portal, day) {
  portal.clock.set(`${day}T10:00:00Z`);
  await portal.catchUp();
}

async function filesOf(portal, entityId) {
  await portal.catchUp();
  const entries = await readdir(portal.dataDir, { recursive: true, withFileTypes: true });
  return entries.filter((entry) => entry.isFile() && entry.parentPath.includes(entityId));
}

async function erase(portal, entityId) {
  await endLongAgo(portal, entityId);
  await portal.admin.call('eraseRecords', { params: { entityId } });
}

const roundsOf = async (portal, { id }) =>
  (await portal.admin.call('getIdHistory', { params: { userId: id } })).rounds;

test('five years on the admin is asked, and confirming removes rows and files but not the invoices', async () => {
  const portal = await openPortal();
  const { admin } = portal;
  const [client, accountant] = [await portal.addClient(), await portal.addStaff()];
  const { id: entityId } = await portal.addEntity({
    name: 'Alder Ltd',
    companyNumber: '01234567',
    clientIds: [client.id],
  });
  const params = { entityId };
  const neighbour = await portal.addDocument({ entityId: (await portal.addEntity()).id });
  const task = await portal.addObligation({ entityId });
  await portal.addDocument({ entityId, obligationId: task.id });
  const replaced = await addLetter(portal, { entityId, signerIds: [client.id] });
  const letter = await addLetter(portal, { entityId, signerIds: [client.id], replacesId: replaced.id });
  await portal.as(client.email).call('signLetter', signing(letter));
  await addBooking(portal, { entityId, clientId: client.id, accountantId: accountant.id, startsInMin: -600 });
  await addInvoice(portal, { entityId, status: 'paid' });
  await admin.call('createRepeatingInvoice', {
    params: { repeatingInvoiceId: randomUUID() },
    body: {
      entityId,
      billingAddress: BILLING_ADDRESS,
      lines: USUAL_LINES,
      interval: 'monthly',
      nextOn: '2027-01-15',
    },
  });
  const [{ id: invoiceId }] = (await admin.call('listInvoices', { params, query: { tab: 'unpaid' } })).items;
  const creditNoteId = randomUUID();
  await admin.call('issueCreditNote', {
    params: { invoiceId, creditNoteId },
    body: { reason: 'Alder left' },
  });
  expect((await admin.refusal('eraseRecords', { params })).message).toMatch(/has not ended/);
  await admin.call('endEngagement', { params });

  await goTo(portal, '2032-01-14');
  expect((await admin.call('getLeaverReviews')).dueForDeletion).toEqual([]);
  expect((await admin.refusal('eraseRecords', { params })).message).toContain('until 15 Jan 2032');
  await goTo(portal, '2032-01-15');
  expect((await admin.call('getLeaverReviews')).dueForDeletion).toMatchObject([{ id: entityId }]);
  expect((await filesOf(portal, entityId)).length).toBeGreaterThan(3);

  await admin.call('eraseRecords', { params });
  expect(await filesOf(portal, entityId)).toEqual([]);
  const dump = await dumpTables(portal.deps.db);
  const naming = Object.keys(dump).filter((table) => dump[table].join().includes(entityId));
  expect(naming.sort()).toEqual(['auditLog', 'entities', 'entityChanges', 'invoices', 'unfinishedErasures']);
  expect([dump.letterSigners, dump.signedCopies, dump.documentHolds]).toEqual([[], [], []]);
  expect(dump.entities.join()).not.toContain('01234567');
  await admin.call('getContent', { params: { documentId: neighbour.id } });
  expect((await admin.call('getLeaverReviews')).dueForDeletion).toEqual([]);
  expect((await portal.as(client.email).refusal('getEntity', { params })).status).toBe(404);
  await admin.refusal('resumeEngagement', { params });
  await expect(portal.addDocument({ entityId })).rejects.toThrow(/have been deleted/);

  const invoice = () => admin.call('getInvoice', { params: { invoiceId } });
  await goTo(portal, '2033-01-14');
  expect((await invoice()).customer).toEqual({ name: 'Alder Ltd', address: BILLING_ADDRESS });
  await goTo(portal, '2033-01-15');
  expect(await invoice()).toMatchObject({ number: 'INV-0002', totalPence: 15_000 });
  expect(JSON.stringify(await invoice())).not.toMatch(/Alder|Bookkeeping|2 Sample Road/);
  await admin.call('getCreditNotePdf', { params: { invoiceId, creditNoteId } });
  expect(JSON.stringify(await dumpTables(portal.deps.db))).not.toMatch(/alder/i);
  expect(await findAuditBreak(portal.deps.db, portal.deps.keys)).toBeNull();
});

test('an invoice that is still owed keeps its customer beyond six years', async () => {
  const portal = await openPortal();
  const { id: entityId } = await portal.addEntity({ name: 'Alder Ltd' });
  const { id: invoiceId } = await addInvoice(portal, { entityId, issueDate: '2019-01-01' });
  await erase(portal, entityId);
  expect((await portal.admin.call('getInvoice', { params: { invoiceId } })).customer.name).toBe('Alder Ltd');
});

test.each([false, true])(
  'ID goes only with a person’s last engagement (account deleted: %s)',
  async (isDeleted) => {
    const portal = await openPortal();
    const client = await portal.addClient({ name: 'Jo Zebedee', email: 'zebedee@example.test' });
    const business = await portal.addEntity({ clientIds: [client.id] });
    const { idDocId } = await submitId(portal, client);
    const receipt = await portal.addDocument({ entityId: client.personalEntityId });
    if (isDeleted)
      await portal.as(client.email).call('deleteAccount', { body: { currentPassword: TEST_PASSWORD } });

    await erase(portal, client.personalEntityId);
    await portal.admin.refusal('getContent', { params: { documentId: receipt.id } });
    await portal.admin.call('getContent', { params: { documentId: idDocId } });
    expect(await roundsOf(portal, client)).toHaveLength(1);

    await erase(portal, business.id);
    expect(await roundsOf(portal, client)).toEqual([]);
    expect(await filesOf(portal, client.personalEntityId)).toEqual([]);
    expect(JSON.stringify(await dumpTables(portal.deps.db))).not.toMatch(/zebedee/i);
  },
);

test('ID is kept for five years after a person was unlinked from a business', async () => {
  const portal = await openPortal();
  const client = await portal.addClient();
  const business = await portal.addEntity({ clientIds: [client.id] });
  await submitId(portal, client);
  await portal.admin.call('unlinkClient', { params: { entityId: business.id, userId: client.id } });
  await erase(portal, client.personalEntityId);
  await goTo(portal, '2032-01-15');
  expect(await roundsOf(portal, client)).toHaveLength(1);
  await goTo(portal, '2032-01-16');
  expect(await roundsOf(portal, client)).toEqual([]);
});

test('a director who deleted their account can still be unlinked, so that their ID is not kept for ever', async () => {
  const portal = await openPortal();
  const client = await portal.addClient();
  const business = await portal.addEntity({ clientIds: [client.id] });
  await submitId(portal, client);
  await portal.as(client.email).call('deleteAccount', { body: { currentPassword: TEST_PASSWORD } });
  await portal.admin.call('unlinkClient', { params: { entityId: business.id, userId: client.id } });
  await erase(portal, client.personalEntityId);
  await goTo(portal, '2032-01-15');
  expect(await roundsOf(portal, client)).toHaveLength(1);
  await goTo(portal, '2032-01-16');
  expect(await roundsOf(portal, client)).toEqual([]);
});
