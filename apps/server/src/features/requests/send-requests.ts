import type { NewRequests, RequestsSent } from '@portal/contract';
import { formatDate, taxYearOfDeadline } from '@portal/domain';
import { auditAll } from '../../core/audit';
import { logChasing } from '../../core/chasing-log';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, fieldError } from '../../core/errors';
import { type News, notifyEach } from '../../core/notify';
import { giveWay } from '../../core/slices';
import { type Tx, transact } from '../../core/transaction';
import type { Row } from '../../db/schema';
import { setStage } from '../work-list';
import { chaseableClients, type Mailing } from './audience';
import { type Asking, type Checklist, loadTargets, planRequests } from './plan-requests';
import { type Person, updateRequest } from './rows';

/**
 * With the longest checklist, a batch's items stay within what one SQL statement may hold. Batches sized to a
 * slice would be so small that their commits kept the sender waiting for seconds.
 */
const BATCH = 50;

async function store(
  tx: Tx,
  sender: Person,
  askings: Asking[],
  { title, message }: Checklist,
): Promise<void> {
  const fresh: Row<'requests'>[] = [];
  for (const { target, requestId, wantedBy, items, earlier } of askings) {
    const asked = { askedOn: tx.today, wantedBy, missingCount: (earlier?.missingCount ?? 0) + items.length };
    if (earlier) {
      await updateRequest(tx, earlier, { ...asked, message: message || earlier.message });
      continue;
    }
    fresh.push({
      ...asked,
      id: requestId,
      entityId: target.entityId,
      obligationId: target.id,
      title,
      message,
      taxYear: taxYearOfDeadline(target),
      toReviewCount: 0,
      isPaused: 0,
      resumesOn: null,
      sentById: sender.userId,
      sentAt: tx.now.toISOString(),
      withdrawnAt: null,
    });
  }
  if (fresh.length > 0) await tx.db.insertInto('requests').values(fresh).execute();
  const items = askings.flatMap(({ requestId, items, firstPosition }) =>
    items.map((item, index) => {
      const position = firstPosition + index;
      // Ids that sort together keep a request's items on one page of the index.
      return { ...item, id: `${requestId}-${position}`, requestId, position };
    }),
  );
  await tx.db.insertInto('requestItems').values(items).execute();
}

async function record(tx: Tx, { userId, firmId }: Person, askings: Asking[], title: string): Promise<void> {
  await logChasing(
    tx,
    askings.map(({ target, wantedBy, items }) => ({
      obligationId: target.id,
      type: 'requested',
      personId: userId,
      details: [
        `${title}, wanted by ${formatDate(wantedBy)}`,
        ...items.map(({ label }) => `Asked for: ${label}`),
      ],
    })),
  );
  await auditAll(
    tx,
    askings.map(({ requestId, target, earlier }) => ({
      action: earlier ? 'request.extended' : 'request.sent',
      firmId,
      subjectId: requestId,
      relatedId: target.entityId,
    })),
  );
  const obligationIds = askings.map(({ target }) => target.id);
  await setStage(tx, firmId, obligationIds, 'waiting_for_client', ['not_started', 'in_progress']);
}

/** Gives those of which nobody can be told. */
async function tellClients(tx: Tx, firmId: string, askings: Asking[], mailing: Mailing): Promise<Asking[]> {
  const entityIds = askings.map(({ target }) => target.entityId);
  const clients = await chaseableClients(tx, entityIds, mailing);
  const newsFor = new Map<string, Extract<News, { type: 'requests' }>>();
  for (const { userId, entityId } of clients) {
    const ids = askings
      .filter(({ target }) => target.entityId === entityId)
      .map(({ requestId }) => requestId);
    newsFor.set(userId, { type: 'requests', ids: [...(newsFor.get(userId)?.ids ?? []), ...ids] });
  }
  if (!tx.isQuiet) await notifyEach(tx, newsFor);

  const links = await tx.db
    .selectFrom('entityClients')
    .select('userId')
    .where('entityId', 'in', entityIds)
    .execute();
  tx.notices.push({
    event: { topic: 'requests' },
    staffOf: firmId,
    userIds: links.map(({ userId }) => userId),
  });
  return askings.filter(({ target }) => !clients.some(({ entityId }) => entityId === target.entityId));
}

/** For one batch of obligations at most. */
export async function sendBatch(
  tx: Tx,
  sender: Person,
  { obligationIds, ...checklist }: NewRequests,
  mailing: Mailing,
): Promise<RequestsSent> {
  const targets = await loadTargets(tx.db, sender.firmId, obligationIds);
  const { askings, skipped } = await planRequests(tx, targets, checklist);
  if (askings.length === 0) return { sent: [], skipped, unreachable: [] };
  await store(tx, sender, askings, checklist);
  await record(tx, sender, askings, checklist.title);
  const untold = await tellClients(tx, sender.firmId, askings, mailing);
  return {
    sent: askings.map(({ target, requestId }) => ({ obligationId: target.id, requestId })),
    skipped,
    unreachable: untold.map(({ target }) => ({ obligationId: target.id, entityName: target.entityName })),
  };
}

/** Each batch commits with its mail. If this is cut short, sending again finishes the rest. */
export async function sendRequests(
  deps: Dependencies,
  sender: Person,
  body: NewRequests,
): Promise<RequestsSent> {
  if (body.wantedBy && body.wantedBy < todayAt(deps.clock.now())) {
    throw fieldError('wantedBy', 'Choose today or a later day.');
  }
  const chosen = [...new Set(body.obligationIds)];
  const ids = (await loadTargets(deps.db, sender.firmId, chosen)).map(({ id }) => id);
  if (ids.length < chosen.length) {
    throw new ApiError(
      'not_found',
      'One of these deadlines no longer exists, so nothing was sent. Pick them again.',
    );
  }
  const hasMail = Boolean(deps.mailer);
  const results: RequestsSent[] = [];
  for (let start = 0; start < ids.length; start += BATCH) {
    const obligationIds = ids.slice(start, start + BATCH);
    await giveWay();
    results.push(
      await transact(deps, sender.userId, (tx) =>
        sendBatch(tx, sender, { ...body, obligationIds }, { hasMail }),
      ),
    );
  }
  return {
    sent: results.flatMap(({ sent }) => sent),
    skipped: results.flatMap(({ skipped }) => skipped),
    unreachable: results.flatMap(({ unreachable }) => unreachable),
  };
}
