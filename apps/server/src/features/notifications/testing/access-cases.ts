import { randomUUID } from 'node:crypto';
import type { notificationRoutes } from '@portal/contract';
import { ANY_STAFF, type CasesFor, nothing, OWN_STAFF, SIGNED_IN } from '../../../testing/access-world';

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
    input: ({ linked }) => ({ params: { userId: linked.id }, query: {} }),
  },
  listFailedMessages: { rightful: ANY_STAFF, input: nothing },
  dismissFailedMessages: { rightful: ANY_STAFF, input: () => ({ body: { ids: [randomUUID()] } }) },
};
