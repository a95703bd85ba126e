import type { notificationRoutes } from '@portal/contract';
import { requirePerson } from '../../core/access';
import { MINUTE_MS, SECOND_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { transact } from '../../core/transaction';
import type { Feature } from '../../http/feature';
import type { Pusher } from '../../ports/push';
import { byEmail, byPush } from './channels';
import { deliverDue } from './deliver';
import { deleteOldMessages, dismissFailed, listFailed, listSent } from './log';
import { readToggles, registerDevice, setToggle } from './preferences';
import { checkReceipts } from './receipts';
import { queueReminders } from './reminders';
import { readTiming, saveTiming } from './schedule';

/** Its queue is apart from the job table, so a morning's reminders never hold up a sign-in link. */
export function notificationFeature(deps: Dependencies, pusher?: Pusher): Feature<typeof notificationRoutes> {
  const { db } = deps;
  return {
    nightly: [deleteOldMessages],
    sweeps: [
      { name: 'Queuing reminders', everyMs: 20 * SECOND_MS, run: () => queueReminders(deps) },
      { name: 'Sending e-mail', everyMs: SECOND_MS, run: () => deliverDue(deps, 'email', byEmail(deps)) },
      { name: 'Sending push', everyMs: SECOND_MS, run: () => deliverDue(deps, 'push', byPush(deps, pusher)) },
      {
        name: 'Reading push receipts',
        everyMs: 5 * MINUTE_MS,
        run: async () => pusher && checkReceipts(deps, pusher),
      },
    ],
    handlers: {
      getNotificationToggles: ({ caller }) => readToggles(db, caller),

      setNotificationToggle: ({ caller, body, tx }) => setToggle(tx, caller, body),

      registerPushToken: ({ caller, body }) =>
        transact(deps, caller.userId, (tx) => registerDevice(tx, caller, body.token)),

      getReminderTiming: ({ caller }) => readTiming(db, caller.firmId),

      saveReminderTiming: ({ tx, caller, body }) => saveTiming(tx, caller.firmId, body),

      async listSentMessages({ caller, params: { userId }, query }) {
        await requirePerson(db, caller.firmId, userId);
        return listSent(deps, userId, query);
      },

      listFailedMessages: ({ caller }) => listFailed(deps, caller.firmId),

      dismissFailedMessages: ({ caller, body }) =>
        transact(deps, caller.userId, (tx) => dismissFailed(tx, caller.firmId, body.ids)),
    },
  };
}
