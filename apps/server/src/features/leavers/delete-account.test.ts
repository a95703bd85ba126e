import { LIVE_SIGNED_OUT } from '@portal/contract';
import { expect, test } from 'vitest';
import { ADMIN_EMAIL, TEST_PASSWORD } from '../../testing';
import { dumpTables } from '../../testing/dump';
import { listenAs } from '../../testing/live-client';
import { openPortal } from '../../testing/vitest';
import { addSecondFactor, authenticatorCode, newDevice } from '../account/testing/two-factor';
import { addBooking } from '../bookings/testing/add-booking';
import { addInvoice } from '../invoices/testing/add-invoice';
import { addLetter, signing } from '../letters/testing/add-letter';

const proof = { currentPassword: TEST_PASSWORD };

test('check 3: a deleted account is refused at once, and leaves no address or credential in the database', async () => {
  const portal = await openPortal();
  const client = await portal.addClient({ name: 'Jo Example', email: 'jo.leaving@example.test' });
  const [device, other] = [await newDevice(portal, client.email), await newDevice(portal, client.email)];
  await device.call('renewCalendarFeed');
  await device.call('requestEmailChange', { body: { ...proof, email: 'jo.leaving@elsewhere.test' } });
  await portal.anonymous.call('requestSignInLink', { body: { email: client.email } });
  const { key } = await addSecondFactor(portal, client.id);
  const live = await listenAs(portal, other);

  await device.refusal('deleteAccount', { body: proof });
  const secondFactor = authenticatorCode(portal, key);
  await device.refusal('deleteAccount', { body: { currentPassword: 'not-the-password', secondFactor } });
  expect(JSON.stringify(await dumpTables(portal.deps.db))).toContain('jo.leaving');
  await device.call('deleteAccount', { body: { ...proof, secondFactor } });

  for (const api of [device, other]) expect((await api.refusal('getMe')).status).toBe(401);
  await portal.catchUp();
  expect(await live.closeCode).toBe(LIVE_SIGNED_OUT);
  const dump = await dumpTables(portal.deps.db);
  expect(JSON.stringify(dump)).not.toContain('jo.leaving');
  const naming = Object.keys(dump).filter((table) => dump[table].join().includes(client.id));
  expect(naming.sort()).toEqual(['auditLog', 'entities', 'formerClients', 'users']);

  const again = { name: 'Jo Again', email: client.email, role: 'client' } as const;
  expect((await portal.admin.call('invitePerson', { body: again })).person.id).not.toBe(client.id);
});

test('signatures and invoices stay attributed, bookings are cancelled, and the firm is told', async () => {
  const portal = await openPortal();
  const [client, accountant] = [await portal.addClient({ name: 'Jo Example' }), await portal.addStaff()];
  const { id: entityId } = await portal.addEntity({ clientIds: [client.id], accountantId: accountant.id });
  const letter = await addLetter(portal, { entityId, signerIds: [client.id] });
  await portal.as(client.email).call('signLetter', signing(letter, { signerName: 'Jo Example' }));
  const invoice = await addInvoice(portal, { entityId: client.personalEntityId });
  const booking = await addBooking(portal, {
    clientId: client.id,
    accountantId: accountant.id,
    startsInMin: 60,
  });
  await portal.catchUp();
  portal.mailbox.unread.length = 0;

  await portal.as(client.email).call('deleteAccount', { body: proof });
  const { admin } = portal;
  const signed = await admin.call('getLetter', { params: { letterId: letter.id } });
  expect(signed).toMatchObject({ status: 'signed', signers: [{ userId: client.id, name: 'Jo Example' }] });
  expect(await admin.call('getInvoice', { params: { invoiceId: invoice.id } })).toMatchObject({
    customer: { name: 'Jo Example' },
    balancePence: 15_000,
  });
  expect((await admin.call('getBooking', { params: { bookingId: booking.id } })).status).toBe('cancelled');
  const params = { userId: client.id };
  expect(await admin.call('getPerson', { params })).toMatchObject({ email: '', isDeleted: true });
  await admin.refusal('renewInvitation', { params });
  await admin.refusal('updatePerson', { params, body: { email: 'back@example.test' } });
  await admin.refusal('linkClient', { params: { ...params, entityId } });

  await portal.catchUp();
  expect(portal.mailbox.unread.map(({ to, subject }) => `${to} ${subject.split(':')[0]}`).sort()).toEqual([
    `${accountant.email} Consultation cancelled`,
    `${accountant.email} Jo Example has deleted their account`,
    `${ADMIN_EMAIL} Jo Example has deleted their account`,
  ]);
  expect((await admin.call('getLeaverReviews')).deletedAccounts).toEqual([
    { id: client.id, name: 'Jo Example' },
  ]);
  expect(portal.logged).toEqual([]);
});

test('an accountant who deletes their account leaves their clients unassigned, and cannot be reactivated', async () => {
  const portal = await openPortal();
  const accountant = await portal.addStaff();
  const { id: entityId } = await portal.addEntity({ accountantId: accountant.id });
  await portal.as(accountant.email).call('deleteAccount', { body: proof });
  expect((await portal.admin.call('getEntity', { params: { entityId } })).accountant).toBeNull();
  expect((await portal.admin.refusal('reactivateStaff', { params: { userId: accountant.id } })).status).toBe(
    409,
  );
});
