import type { OutputOf, TaxPayment } from '@portal/contract';
import { payingDays, statusOn, type TaxReferences, usualPaymentReference } from '@portal/domain';
import { type Caller, visibleTo } from '../../core/access';
import { BANK_HOLIDAYS } from '../../core/bank-holidays';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { notFound } from '../../core/errors';
import type { Database, Row } from '../../db/schema';
import { type EntityRow, factsOf } from '../entities';
import { openObligations, requireObligation } from '../obligations';
import { findTaxDetails, openTaxDetails, type TaxDetails } from './details';

export interface Payable {
  obligation: Row<'obligations'>;
  entity: EntityRow;
}

export async function requirePayable(db: Database, caller: Caller, obligationId: string): Promise<Payable> {
  const { row: obligation, entity } = await requireObligation(db, caller, obligationId);
  if (obligation.action !== 'pay') throw notFound();
  return { obligation, entity };
}

function toPayment(
  obligation: Row<'obligations'>,
  { details, version }: { details: TaxDetails; version: number },
  references: TaxReferences,
): TaxPayment {
  return {
    ...details,
    reference: details.reference ?? usualPaymentReference(obligation, references),
    isUsualReference: details.reference === null,
    days: payingDays(obligation, BANK_HOLIDAYS),
    version,
  };
}

export async function getTaxPayment(
  deps: Dependencies,
  { obligation, entity }: Payable,
): Promise<TaxPayment> {
  const entered = await findTaxDetails(deps, obligation.id);
  return toPayment(obligation, entered, factsOf(deps.keys, entity));
}

export async function listMyTasks(
  { db, keys, clock }: Dependencies,
  client: Caller,
): Promise<OutputOf<'listMyTasks'>> {
  const today = todayAt(clock.now());
  const entities = db.selectFrom('entities').where(visibleTo(client));
  const facts = new Map((await entities.selectAll().execute()).map((row) => [row.id, factsOf(keys, row)]));
  const rows = await openObligations(db)
    .leftJoin('taxPayments', 'obligationId', 'id')
    .selectAll('obligations')
    .select(['sealedDetails', 'taxPayments.version as enteredVersion'])
    .where('entityId', 'in', entities.select('entities.id'))
    .orderBy('dueDate')
    .orderBy('id')
    .execute();

  const tasks = rows.flatMap((row) => {
    const { id, entityId, rule, type, action, periodLabel, dueDate } = row;
    const references = facts.get(entityId);
    if (!references) return [];
    const entered = {
      details: openTaxDetails(keys, id, row.sealedDetails),
      version: row.enteredVersion ?? 0,
    };
    const payment = action === 'pay' ? toPayment(row, entered, references) : null;
    return { id, entityId, rule, type, action, periodLabel, dueDate, status: statusOn(today, row), payment };
  });
  return { tasks, today };
}
