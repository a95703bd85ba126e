import { randomUUID } from 'node:crypto';
import type { notificationRoutes } from '@portal/contract';
import { logLetter, recordOutcome } from '../../../core/sent-log';
import { transact } from '../../../core/transaction';
import {
  ANY_STAFF,
  type CasesFor,
  nothing,
  OWN_STAFF,
  SIGNED_IN,
  type World,
} from '../../../testing/access-world';

/** Gives a person of the admin's firm a message that failed, and resolves to their id. */
async function addFailure({ portal, actors, linked }: World, admin: 'admin' | 'otherAdmin'): Promise<string> {
  const reader = admin === 'admin' ? linked : await portal.as(String(actors[admin].email)).call('getMe');
  const id = await transact(portal.deps, null, (tx) => logLetter(tx, reader, 'Hello'));
  await recordOutcome(portal.deps, id, { state: 'failed', problem: 'mail_rejected' });
  return reader.id;
}

export const notificationCases: CasesFor<typeof notificationRoutes> = {
  getNotificationToggles: { rightful: SIGNED_IN, input: nothing },
  setNotificationToggle: {
    rightful: SIGNED_IN,
    input: () => ({ body: { kind: 'bookings', channel: 'push', isOn: false } }),
  },
  registerPushToken: {
    rightful: SIGNED_IN,
    input: () => ({ body: { token: 'ExponentPushToken[made-up]' } }),
  },
  getReminderTiming: { rightful: ANY_STAFF, input: nothing },
  saveReminderTiming: {
    rightful: ['admin', 'otherAdmin'],
    input: () => ({ body: { hour: 10, leadDays: [7] } }),
  },
  listSentMessages: {
    rightful: OWN_STAFF,
    input: async (world) => ({ params: { userId: await addFailure(world, 'admin') }, query: {} }),
  },
  listFailedMessages: {
    rightful: ANY_STAFF,
    async input(world) {
      for (const admin of ['admin', 'otherAdmin'] as const) await addFailure(world, admin);
      return {};
    },
  },
  dismissFailedMessages: { rightful: ANY_STAFF, input: () => ({ body: { ids: [randomUUID()] } }) },
};
