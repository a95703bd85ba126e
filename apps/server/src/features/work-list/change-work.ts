import type { WorkChange, WorkOutcome } from '@portal/contract';
import { formatDate, taskName } from '@portal/domain';
import type { Caller } from '../../core/access';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, notFound } from '../../core/errors';
import { inSlices } from '../../core/slices';
import { type Tx, transact } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';
import { assignAccountant } from '../entities';
import { changeObligation, findRow } from '../obligations';
import { setStage } from './set-stage';

const WITHDRAWN = 'It has been deleted, or is no longer due.';
const ALREADY_DONE = 'It is already done. Reopen it first.';

type Obligation = Row<'obligations'>;
type Entity = Row<'entities'>;

/** Makes the change, or gives the reason why this one cannot take it. */
type Step = (tx: Tx, entity: Entity, row: Obligation) => Promise<string | undefined>;

/** Earliest first, since finishing one of a series bears on those after it. */
async function findTargets(db: Database, firmId: string, ids: readonly string[]) {
  const rows = await db
    .selectFrom('obligations')
    .innerJoin('entities', 'entities.id', 'obligations.entityId')
    .select(['obligations.id', 'entityId', 'firmId', 'name', 'type', 'action', 'rule', 'periodLabel'])
    .where('obligations.id', 'in', ids)
    .orderBy('dueDate')
    .execute();
  const targets = rows.filter((row) => row.firmId === firmId);
  if (targets.length === 0) throw notFound();
  return targets;
}

export async function applyToEach(
  deps: Dependencies,
  caller: Caller,
  obligationIds: readonly string[],
  step: Step,
): Promise<WorkOutcome> {
  const ids = new Set(obligationIds);
  const targets = await findTargets(deps.db, caller.firmId, [...ids]);
  const skipped: WorkOutcome['skipped'] = [];
  const found = new Set(targets.map(({ id }) => id));
  for (const id of ids) if (!found.has(id)) skipped.push({ id, name: 'A deadline', reason: WITHDRAWN });

  for await (const batch of inSlices(targets)) {
    await transact(deps, caller.userId, async (tx) => {
      for (const target of batch) {
        const row = await findRow(tx.db, target.id);
        const entity = await tx.db
          .selectFrom('entities')
          .selectAll()
          .where('id', '=', target.entityId)
          .executeTakeFirst();
        const reason = row && entity ? await step(tx, entity, row) : WITHDRAWN;
        if (reason) skipped.push({ id: target.id, name: `${target.name}: ${taskName(target)}`, reason });
      }
    });
  }
  return { doneCount: ids.size - skipped.length, skipped };
}

/** For a change that refuses before it writes, so that the rest of the batch can go on. */
export async function refusalOf(change: Promise<unknown>): Promise<string | undefined> {
  try {
    await change;
    return undefined;
  } catch (error) {
    if (error instanceof ApiError) return error.message;
    throw error;
  }
}

const markDone: Step = async (tx, entity, row) => {
  if (!row.doneOn && row.rule === 'confirmation_statement' && row.periodEnd && row.periodEnd > tx.today) {
    return `Its review period runs to ${formatDate(row.periodEnd)}. Open it, and give the date of the statement.`;
  }
  return refusalOf(changeObligation(tx, entity, row, { status: 'done' }));
};

function stepFor(change: WorkChange): Step {
  switch (change.kind) {
    case 'done':
      return markDone;
    case 'reopen':
      return (tx, entity, row) => refusalOf(changeObligation(tx, entity, row, { status: 'pending' }));
    case 'move':
      return async (tx, entity, row) =>
        row.doneOn ? ALREADY_DONE : refusalOf(changeObligation(tx, entity, row, { dueDate: change.dueDate }));
    case 'stage':
      return async (tx, entity, row) => {
        if (row.doneOn) return ALREADY_DONE;
        await setStage(tx, entity.firmId, [row.id], change.stage);
        return undefined;
      };
  }
}

export function changeWork(
  deps: Dependencies,
  caller: Caller,
  obligationIds: readonly string[],
  change: WorkChange,
): Promise<WorkOutcome> {
  return applyToEach(deps, caller, obligationIds, stepFor(change));
}

export function assignWork(
  deps: Dependencies,
  caller: Caller,
  obligationIds: readonly string[],
  accountantId: string | null,
): Promise<WorkOutcome> {
  return applyToEach(deps, caller, obligationIds, async (tx, entity) => {
    if (entity.accountantId !== accountantId) await assignAccountant(tx, entity, accountantId);
    return undefined;
  });
}
