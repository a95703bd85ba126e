import { randomUUID } from 'node:crypto';
import { addBooking } from '../features/bookings/testing/add-booking';
import { publishHours } from '../features/bookings/testing/publish-hours';
import { submitId } from '../features/id-checks/testing/rounds';
import { addInvoice } from '../features/invoices/testing/add-invoice';
import { addLetter } from '../features/letters/testing/add-letter';
import { startThreadAs } from '../features/messages/testing/threads';
import { addRequest } from '../features/requests/testing/asking';
import { ADMIN_EMAIL, type TestPortal } from '.';

/** Jo Example of Alder Ltd, their accountant, and a record of each kind that has an address in the app. */
export async function addOneOfEverything(portal: TestPortal) {
  const accountant = await portal.addStaff({ name: 'Morgan Example' });
  const accountantId = accountant.id;
  await publishHours(portal, accountant);
  const { id: entityId } = await portal.addEntity({ name: 'Alder Ltd', accountantId });
  const client = await portal.addClient({ name: 'Jo Example', entityIds: [entityId] });
  const { id: obligationId } = await portal.addObligation({ entityId });
  const importId = randomUUID();
  await portal.as(ADMIN_EMAIL).call('startImport', {
    params: { importId },
    query: { fileName: 'Clients.csv' },
    body: Buffer.from('Client name\nBirch Ltd\n'),
  });

  const meeting = { clientId: client.id, accountantId, entityId };
  const ids = {
    entityId,
    obligationId,
    importId,
    userId: client.id,
    requestId: (await addRequest(portal, obligationId)).id,
    documentId: (await portal.addDocument({ entityId, title: 'March statement' })).id,
    reportId: (await portal.addDocument({ entityId, title: 'Annual accounts', category: 'report' })).id,
    letterId: (await addLetter(portal, { entityId, signerIds: [client.id] })).id,
    invoiceId: (await addInvoice(portal, { entityId })).id,
    bookingId: (await addBooking(portal, { ...meeting, startsInMin: 3 * 24 * 60 })).id,
    callId: (await addBooking(portal, { ...meeting, startsInMin: 5 })).id,
    ...(await startThreadAs(portal.as(client.email), { entityId })),
    ...(await submitId(portal, client)).params,
  };
  await portal.catchUp();
  return { ids, emails: { client: client.email, accountant: accountant.email, admin: ADMIN_EMAIL } };
}
