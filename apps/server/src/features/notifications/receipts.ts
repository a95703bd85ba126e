import { DAY_MS, MINUTE_MS, timestampAfter } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import type { MessageRow } from '../../core/sent-log';
import { type Pusher, RECEIPTS_AT_ONCE } from '../../ports/push';
import { afterRefusal } from './channels';
import { settle } from './queue';

/** Expo has a receipt ready within about 15 minutes, and keeps it for a day. */
const READY_MS = 15 * MINUTE_MS;
const KEPT_MS = DAY_MS;

async function readReceipts(deps: Dependencies, pusher: Pusher, messages: MessageRow[]): Promise<void> {
  const receipts = await pusher.receipts(messages.flatMap(({ ticketId }) => ticketId ?? []));
  const goneBefore = timestampAfter(deps.clock.now(), -KEPT_MS);
  const closed: string[] = [];
  for (const message of messages) {
    const receipt = receipts.get(message.ticketId ?? '');
    if (receipt && receipt.status !== 'ok')
      await settle(deps, message, await afterRefusal(deps, message, receipt));
    else if (receipt || (message.triedAt ?? '') < goneBefore) closed.push(message.id);
  }
  if (closed.length === 0) return;
  await deps.db.updateTable('messages').set({ ticketId: null }).where('id', 'in', closed).execute();
}

export async function checkReceipts(deps: Dependencies, pusher: Pusher): Promise<void> {
  const messages = await deps.db
    .selectFrom('messages')
    .selectAll()
    .where('ticketId', 'is not', null)
    .where('triedAt', '<=', timestampAfter(deps.clock.now(), -READY_MS))
    .execute();
  while (messages.length > 0) await readReceipts(deps, pusher, messages.splice(0, RECEIPTS_AT_ONCE));
}
