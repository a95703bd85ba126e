import { openPortal } from '../../../testing/vitest';
import { publishHours } from './publish-hours';

/** An accountant with hours, and two directors of one company. The clock reads Friday 15 Jan 2027, 10:00. */
export async function diaryWorld(availability: Parameters<typeof publishHours>[2] = {}, options = {}) {
  const portal = await openPortal(options);
  const accountant = await portal.addStaff({ name: 'Asha Example' });
  const company = await portal.addEntity({ name: 'Alder Ltd' });
  const jo = await portal.addClient({ name: 'Jo Example', entityIds: [company.id] });
  const sam = await portal.addClient({ name: 'Sam Example', entityIds: [company.id] });
  await publishHours(portal, accountant, availability);

  const slotsOn = async (from: string, to = from) =>
    (await portal.as(jo.email).call('listSlots', { query: { from, to, accountantId: accountant.id } })).items;
  const request = (slot: { id: string }, topic = 'VAT') => ({
    body: { slotId: slot.id, entityId: company.id, topic },
  });
  const book = (slot: { id: string }, client = jo, topic?: string) =>
    portal.as(client.email).call('createBooking', request(slot, topic));
  const staff = portal.as(accountant.email);
  return {
    portal,
    accountant,
    company,
    jo,
    sam,
    staff,
    asJo: portal.as(jo.email),
    asSam: portal.as(sam.email),
    slotsOn,
    request,
    book,
  };
}

export const about = ({ id }: { id: string }) => ({ params: { bookingId: id } });
