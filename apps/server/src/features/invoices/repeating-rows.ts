import type { FirmDetails, NewInvoice, Page, RepeatingInvoice } from '@portal/contract';
import { priceLines, pricingProblem } from '@portal/domain';
import type { SelectQueryBuilder } from 'kysely';
import { audit } from '../../core/audit';
import { notFound } from '../../core/errors';
import type { Keys } from '../../core/keys';
import { pageByName } from '../../core/paging';
import type { Tx } from '../../core/transaction';
import type { Database, Row, Schema } from '../../db/schema';
import { readFirmDetails } from '../firm';
import { type Reader, unsealJson } from './rows';

export type RepeatRow = Row<'repeatingInvoices'> & { entityName: string };
export type RepeatContent = Pick<NewInvoice, 'billingAddress' | 'lines' | 'note'>;

export function contentOf(keys: Keys, row: RepeatRow): RepeatContent {
  return unsealJson(keys, row.id, row.sealedContent);
}

export function selectRepeats(
  db: Database,
): SelectQueryBuilder<Schema, 'repeatingInvoices' | 'entities', RepeatRow & { sortName: string }> {
  return db
    .selectFrom('repeatingInvoices')
    .innerJoin('entities', 'entities.id', 'repeatingInvoices.entityId')
    .selectAll('repeatingInvoices')
    .select(['entities.name as entityName', 'entities.sortName']);
}

export function requireRepeat(db: Database, firmId: string, id: string): Promise<RepeatRow> {
  return selectRepeats(db)
    .where('repeatingInvoices.id', '=', id)
    .where('repeatingInvoices.firmId', '=', firmId)
    .executeTakeFirstOrThrow(notFound);
}

/** Priced as its next invoice would be today, so VAT follows the firm's registration. */
function toRepeatingInvoice(keys: Keys, firm: FirmDetails, row: RepeatRow): RepeatingInvoice {
  const { id, entityId, entityName, interval, nextOn, endsOn, lastOn, paymentTermsDays, version } = row;
  const { lines, ...content } = contentOf(keys, row);
  const priced = priceLines(lines, firm.vatNumber !== null);
  const schedule = { interval, nextOn, endsOn, lastOn, paymentTermsDays };
  return {
    id,
    entityId,
    entityName,
    ...schedule,
    ...content,
    ...priced,
    problem: pricingProblem(priced),
    version,
  };
}

export async function readRepeat(reader: Reader, firmId: string, id: string): Promise<RepeatingInvoice> {
  const row = await requireRepeat(reader.db, firmId, id);
  return toRepeatingInvoice(reader.keys, await readFirmDetails(reader, firmId), row);
}

export async function listRepeats(
  reader: Reader,
  firmId: string,
  { entityId, ...position }: { entityId?: string; cursor?: string; limit: number },
): Promise<Page<RepeatingInvoice>> {
  let running = selectRepeats(reader.db)
    .where('entities.firmId', '=', firmId)
    .where('nextOn', 'is not', null);
  if (entityId) running = running.where('entityId', '=', entityId);
  const { items, nextCursor } = await pageByName(
    reader.db.selectFrom(running.as('running')).selectAll(),
    position,
  );
  const firm = await readFirmDetails(reader, firmId);
  return { items: items.map((row) => toRepeatingInvoice(reader.keys, firm, row)), nextCursor };
}

export async function recordRepeatChange(
  tx: Tx,
  { id, firmId, entityId }: RepeatRow,
  action: `repeating_invoice.${string}`,
): Promise<void> {
  await audit(tx, { action, firmId, subjectId: id, relatedId: entityId });
  tx.notices.push({ event: { topic: 'invoices', entityId }, staffOf: firmId, isStaffOnly: true });
}
