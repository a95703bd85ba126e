import type { OutputOf, WorkOutcome } from '@portal/contract';
import { isChasingPaused, londonInstant } from '@portal/domain';
import type { Caller } from '../../core/access';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/errors';
import { inSlices } from '../../core/slices';
import { type Tx, transact } from '../../core/transaction';
import { type IdsFor, remindedToday } from '../notifications/daily-reminder';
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

async function requireChaseable(tx: Tx, request: RequestRow, mailing: Mailing): Promise<ChaseableClient[]> {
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
  return clients;
}

export async function nudge(
  tx: Tx,
  staff: Person,
  request: RequestRow,
  mailing: Mailing,
): Promise<OutputOf<'nudgeRequest'>> {
  const clients = await requireChaseable(tx, request, mailing);
  const goesOn = await remindNow(
    tx,
    request.firmId,
    new Map(clients.map(({ userId }) => [userId, [request.id]])),
  );
  await recordDeed(tx, staff, request, { type: 'nudged', details: [] });
  return { people: clients.map(({ userId, name }) => ({ name, goesOn: goesOn(userId) })) };
}

async function wasNudgedToday({ db, today }: Tx, obligationId: string): Promise<boolean> {
  const nudged = await db
    .selectFrom('chasingEvents')
    .select('id')
    .where((eb) => eb.and({ obligationId, type: 'nudged' }))
    .where('at', '>=', londonInstant(today, 0).toISOString())
    .executeTakeFirst();
  return nudged !== undefined;
}

/** A repeated nudge is only for those whom the first has not reached. */
async function withoutRepeats(tx: Tx, idsFor: IdsFor, repeatedIds: ReadonlySet<string>): Promise<IdsFor> {
  const said = await remindedToday(tx, [...idsFor.keys()]);
  const unsaid: IdsFor = new Map();
  for (const [userId, ids] of idsFor) {
    const left = ids.filter((id) => !(repeatedIds.has(id) && said.get(userId)?.includes(id)));
    if (left.length > 0) unsaid.set(userId, left);
  }
  return unsaid;
}

/** The reminders are queued last, or a person's first request would use up their one message of the day. */
export async function nudgeWork(
  deps: Dependencies,
  staff: Caller,
  obligationIds: readonly string[],
  mailing: Mailing,
): Promise<WorkOutcome> {
  const idsFor: IdsFor = new Map();
  const repeatedIds = new Set<string>();
  async function note(tx: Tx, request: RequestRow): Promise<void> {
    for (const { userId } of await requireChaseable(tx, request, mailing))
      idsFor.set(userId, [...(idsFor.get(userId) ?? []), request.id]);
    if (await wasNudgedToday(tx, request.obligationId)) repeatedIds.add(request.id);
    else await recordDeed(tx, staff, request, { type: 'nudged', details: [] });
  }

  const outcome = await applyToEach(deps, staff, obligationIds, async (tx, _entity, { id }) => {
    const request = await stillLive(requestRows(tx.db)).where('obligationId', '=', id).executeTakeFirst();
    return request ? refusalOf(note(tx, request)) : 'It has no open request for records.';
  });
  for await (const batch of inSlices([...idsFor])) {
    await transact(deps, staff.userId, async (tx) => {
      const unsaid = await withoutRepeats(tx, new Map(batch), repeatedIds);
      if (unsaid.size > 0) await remindNow(tx, staff.firmId, unsaid);
    });
  }
  return outcome;
}
