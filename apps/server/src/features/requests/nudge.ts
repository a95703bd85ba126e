import type { OutputOf, WorkOutcome } from '@portal/contract';
import { isChasingPaused } from '@portal/domain';
import type { Caller } from '../../core/access';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/errors';
import { inSlices } from '../../core/slices';
import { type Tx, transact } from '../../core/transaction';
import type { IdsFor } from '../notifications/daily-reminder';
import { remindNow } from '../notifications/reminders';
import { applyToEach, refusalOf } from '../work-list';
import { type ChaseableClient, chaseableClients, type Mailing } from './audience';
import {
  chasingDatesOf,
  type Person,
  type RequestRow,
  recordDeed,
  requestRows,
  requireLive,
  stillLive,
} from './rows';

/** Refuses, or records the nudge and adds its request to what each of its clients is to hear of. */
async function noteNudge(
  tx: Tx,
  staff: Person,
  request: RequestRow,
  mailing: Mailing,
  idsFor: IdsFor,
): Promise<ChaseableClient[]> {
  requireLive(request);
  if (request.missingCount === 0)
    throw new ApiError('conflict', 'Nothing is missing, so there is nothing to chase.');
  if (isChasingPaused(tx.today, chasingDatesOf(request))) {
    throw new ApiError('conflict', 'Chasing is paused. Resume it first.');
  }
  const clients = await chaseableClients(tx, [request.entityId], mailing);
  if (clients.length === 0) {
    const why = mailing.hasMail
      ? 'They need a new invitation, or have turned these messages off.'
      : 'The portal has no mail server set.';
    throw new ApiError('conflict', `Nobody at ${request.entityName} can be written to. ${why}`);
  }
  await recordDeed(tx, staff, request, { type: 'nudged', details: [] });
  for (const { userId } of clients) idsFor.set(userId, [...(idsFor.get(userId) ?? []), request.id]);
  return clients;
}

export async function nudge(
  tx: Tx,
  staff: Person,
  request: RequestRow,
  mailing: Mailing,
): Promise<OutputOf<'nudgeRequest'>> {
  const idsFor: IdsFor = new Map();
  const clients = await noteNudge(tx, staff, request, mailing, idsFor);
  const goesOn = await remindNow(tx, request.firmId, idsFor);
  return { people: clients.map(({ userId, name }) => ({ name, goesOn: goesOn(userId) })) };
}

/** The reminders are queued last, or a person's first request would use up their one message of the day. */
export async function nudgeWork(
  deps: Dependencies,
  staff: Caller,
  obligationIds: readonly string[],
  mailing: Mailing,
): Promise<WorkOutcome> {
  const idsFor: IdsFor = new Map();
  const outcome = await applyToEach(deps, staff, obligationIds, async (tx, _entity, { id }) => {
    const request = await stillLive(requestRows(tx.db)).where('obligationId', '=', id).executeTakeFirst();
    if (!request) return 'It has no open request for records.';
    return refusalOf(noteNudge(tx, staff, request, mailing, idsFor));
  });
  for await (const batch of inSlices([...idsFor])) {
    await transact(deps, staff.userId, (tx) => remindNow(tx, staff.firmId, new Map(batch)));
  }
  return outcome;
}
