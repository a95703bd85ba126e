import type { IdApproval } from '@portal/contract';
import type { CalendarDate } from '@portal/domain';
import { requirePerson } from '../../core/access';
import { ApiError, fieldError, notFound } from '../../core/errors';
import { clearFromInbox } from '../../core/inbox';
import { notify } from '../../core/notify';
import type { Tx } from '../../core/transaction';
import type { Person } from '../documents';
import { changeRiskRecord } from './risk-record';
import { type Client, latestRound, type RoundRow, recordRound, saveNextRound } from './rounds';

/** A round is decided once. Whoever comes second is told who was first, and changes nothing. */
async function decide(
  tx: Tx,
  staff: Person,
  roundId: string,
  decision: Pick<RoundRow, 'sealedReason'> & { status: 'approved' | 'rejected' },
): Promise<RoundRow> {
  const round = await tx.db
    .selectFrom('idRounds')
    .selectAll()
    .where('id', '=', roundId)
    .where('firmId', '=', staff.firmId)
    .executeTakeFirstOrThrow(notFound);
  if (round.reviewedBy) {
    const { name } = await requirePerson(tx.db, staff.firmId, round.reviewedBy);
    throw new ApiError('stale', `${name} has already ${round.status} this, so your decision was not saved.`);
  }
  if (round.status !== 'submitted')
    throw new ApiError('stale', 'Nothing has been submitted for this check yet.');

  await tx.db
    .updateTable('idRounds')
    .set({ ...decision, reviewedBy: staff.userId, checkedOn: tx.today })
    .where('id', '=', roundId)
    .execute();
  await recordRound(tx, round, `id_check.${decision.status}`);
  await clearFromInbox(tx, [roundId]);
  await notify(tx, [round.userId], { type: 'idDecided', roundId });
  return round;
}

async function recordApproval(
  tx: Tx,
  client: Client,
  approval: IdApproval,
  checkedOn: CalendarDate,
): Promise<void> {
  const { idExpiresOn = null } = approval;
  if (idExpiresOn && idExpiresOn < checkedOn) {
    throw fieldError(
      'idExpiresOn',
      'This ID had expired by the day of the check. Check the date, or ask for one that is in date.',
    );
  }
  await changeRiskRecord(tx, client, { ...approval, idExpiresOn });
}

export async function approveRound(
  tx: Tx,
  staff: Person,
  roundId: string,
  approval: IdApproval,
): Promise<void> {
  const round = await decide(tx, staff, roundId, { status: 'approved', sealedReason: null });
  await recordApproval(tx, round, approval, tx.today);
}

export async function rejectRound(tx: Tx, staff: Person, roundId: string, reason: string): Promise<void> {
  await decide(tx, staff, roundId, {
    status: 'rejected',
    sealedReason: tx.keys.seal('idChecks', roundId, reason),
  });
}

export async function recordCheckedElsewhere(
  tx: Tx,
  staff: Person,
  client: Client,
  { checkedOn, ...approval }: IdApproval & { checkedOn: CalendarDate },
): Promise<void> {
  if (checkedOn > tx.today) throw fieldError('checkedOn', 'Choose today or an earlier date.');
  const latest = await latestRound(tx.db, client.userId);
  if (latest?.status === 'approved') throw new ApiError('conflict', 'Their ID is already approved.');
  if (latest?.status === 'submitted') {
    throw new ApiError('conflict', 'They have submitted their documents. Approve or reject those first.');
  }
  const round = await saveNextRound(tx, client, latest, {
    status: 'approved',
    reviewedBy: staff.userId,
    checkedOn,
  });
  await recordRound(tx, round, 'id_check.checked_elsewhere');
  await recordApproval(tx, client, approval, checkedOn);
}
