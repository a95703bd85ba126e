import type { TestPortal } from '../../../testing';

type TestClient = { email: string; personalEntityId: string };

/** Fills both of a client's slots. */
export async function fillSlots(portal: TestPortal, { personalEntityId: entityId }: TestClient) {
  const id = await portal.addDocument({ entityId, category: 'id', title: 'Passport' });
  const address = await portal.addDocument({ entityId, category: 'address', title: 'Gas bill' });
  return { idDocId: id.id, addressDocId: address.id };
}

export async function submitId(portal: TestPortal, client: TestClient) {
  const body = await fillSlots(portal, client);
  const { id } = await portal.as(client.email).call('submitIdCheck', { body });
  return { ...body, params: { roundId: String(id) } };
}
