import type { RecordsRequest } from '@portal/contract';
import type { TestPortalOptions } from '../../../testing';
import { openPortal } from '../../../testing/vitest';
import { addRequest, uploadToItem } from './asking';

/** A company with one director, whose return is due on 16 Mar 2027, and who was sent CHECKLIST for it on 15 Jan. */
export async function openDesk(options: TestPortalOptions = {}) {
  const portal = await openPortal(options);
  const person = await portal.addClient({ name: 'Dee Rector' });
  const entity = await portal.addEntity({ name: 'Example Widgets Ltd', clientIds: [person.id] });
  const obligation = await portal.addObligation({ entityId: entity.id, dueDate: '2027-03-16' as never });
  const request = await addRequest(portal, obligation.id);
  await portal.catchUp();
  const { admin } = portal;
  const client = portal.as(person.email);
  const params = { requestId: request.id };
  const idOf = (index: number) => request.items[index]?.id ?? '';
  const read = (): Promise<RecordsRequest> => admin.call('getRequest', { params });
  const versionOf = async (index: number) => (await read()).items[index]?.version ?? 0;
  const mail = () => portal.mailbox.unread.splice(0);

  return {
    portal,
    admin,
    person,
    client,
    entity,
    obligation,
    request,
    params,
    read,
    mail,
    firstMail: mail(),
    states: async () => (await read()).items.map(({ state }) => state),
    upload: (api = client, title?: string) => uploadToItem(api, entity.id, idOf(0), title),
    answer: (
      index: number,
      body: { type: 'text' | 'yes' | 'no' | 'not_applicable'; text?: string },
      api = client,
    ) => api.call('answerRequestItem', { params: { itemId: idOf(index) }, query: {}, body }),
    async accept(...indexes: number[]) {
      const items = (await read()).items.filter((_, index) => indexes.includes(index));
      return admin.call('acceptRequestItems', {
        params,
        body: { items: items.map(({ id, version }) => ({ id, version })) },
      });
    },
    async sendBack(index: number, reason: string) {
      const body = { reason, version: await versionOf(index) };
      return admin.call('returnRequestItem', { params: { itemId: idOf(index) }, body });
    },
    async stage() {
      const rows = portal.deps.db.selectFrom('obligations').select('stage').where('id', '=', obligation.id);
      return (await rows.executeTakeFirstOrThrow()).stage;
    },
    async markDone() {
      const of = { params: { obligationId: obligation.id } };
      const { version } = await admin.call('getObligation', of);
      await admin.call('updateObligation', { ...of, body: { status: 'done', version } });
    },
    /** Moves the clock there, and gives the mail that has gone meanwhile. */
    async mailAt(instant: string) {
      portal.clock.set(new Date(instant));
      await portal.catchUp();
      return mail();
    },
    history: async () =>
      (await admin.call('getChasingHistory', { params: { obligationId: obligation.id } })).items,
  };
}
