import type { NewRepeatingInvoice, ParsedInput, Routes } from '@portal/contract';
import { type CalendarDate, formatDate, repeatDayOf } from '@portal/domain';
import { ApiError, fieldError, requireVersion } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import { readFirmDetails } from '../firm';
import { type Customer, requireIssuable } from './issue-invoice';
import { issueDueOf } from './issue-repeats';
import { contentOf, type RepeatContent, type RepeatRow, recordRepeatChange } from './repeating-rows';
import { alreadyDone, hashRequest, sealJson } from './rows';

function requireStillToCome(tx: Tx, nextOn: CalendarDate, lastOn: CalendarDate | null): void {
  if (nextOn < tx.today) throw fieldError('nextOn', 'Choose today or a later date.');
  if (lastOn && nextOn <= lastOn) {
    throw fieldError('nextOn', `The invoice for ${formatDate(lastOn)} has been issued. Choose a later date.`);
  }
}

function requireEndInOrder(nextOn: CalendarDate, endsOn: CalendarDate | null): void {
  if (endsOn && endsOn < nextOn) throw fieldError('endsOn', 'The end cannot be before the next invoice.');
}

export async function createRepeatingInvoice(
  tx: Tx,
  entity: Customer,
  id: string,
  draft: Omit<NewRepeatingInvoice, 'entityId'>,
): Promise<void> {
  const requestHash = hashRequest(tx, [entity.id, draft]);
  const earlier = await tx.db
    .selectFrom('repeatingInvoices')
    .select('requestHash')
    .where('id', '=', id)
    .executeTakeFirst();
  if (earlier?.requestHash === requestHash) return;
  if (earlier) throw alreadyDone('This repeating invoice has already been set up');

  const { billingAddress, lines, note, interval, nextOn, endsOn } = draft;
  const firm = await readFirmDetails(tx, entity.firmId);
  requireIssuable(firm, lines);
  requireStillToCome(tx, nextOn, null);
  requireEndInOrder(nextOn, endsOn);
  const content: RepeatContent = { billingAddress, lines, note };
  const values = {
    id,
    firmId: entity.firmId,
    entityId: entity.id,
    interval,
    repeatDay: repeatDayOf(nextOn),
    nextOn,
    endsOn,
    lastOn: null,
    paymentTermsDays: draft.paymentTermsDays ?? firm.paymentTermsDays,
    sealedContent: sealJson(tx.keys, id, content),
    requestHash,
    version: 1,
    createdAt: tx.now.toISOString(),
  };
  await tx.db.insertInto('repeatingInvoices').values(values).execute();
  const row = { ...values, entityName: entity.name };
  await recordRepeatChange(tx, row, 'repeating_invoice.created');
  await issueDueOf(tx, row);
}

export async function updateRepeatingInvoice(
  tx: Tx,
  row: RepeatRow,
  { version, ...changes }: ParsedInput<Routes['updateRepeatingInvoice']>['body'],
): Promise<void> {
  if (!row.nextOn) throw new ApiError('conflict', 'This repeating invoice has stopped. Set up a new one.');
  requireVersion(row, version);
  const { nextOn = row.nextOn, endsOn = row.endsOn, interval = row.interval } = changes;
  const { billingAddress, lines, note } = { ...contentOf(tx.keys, row), ...changes };
  const isMoved = nextOn !== row.nextOn;
  requireIssuable(await readFirmDetails(tx, row.firmId), lines);
  if (isMoved) requireStillToCome(tx, nextOn, row.lastOn);
  requireEndInOrder(nextOn, endsOn);

  const content: RepeatContent = { billingAddress, lines, note };
  const values = {
    interval,
    repeatDay: isMoved ? repeatDayOf(nextOn) : row.repeatDay,
    nextOn,
    endsOn,
    paymentTermsDays: changes.paymentTermsDays ?? row.paymentTermsDays,
    sealedContent: sealJson(tx.keys, row.id, content),
    version: row.version + 1,
  };
  await tx.db.updateTable('repeatingInvoices').set(values).where('id', '=', row.id).execute();
  await recordRepeatChange(tx, row, 'repeating_invoice.changed');
  await issueDueOf(tx, { ...row, ...values });
}

export async function stopRepeatingInvoice(tx: Tx, row: RepeatRow): Promise<void> {
  if (!row.nextOn) return;
  await tx.db
    .updateTable('repeatingInvoices')
    .set({ nextOn: null, version: row.version + 1 })
    .where('id', '=', row.id)
    .execute();
  await recordRepeatChange(tx, row, 'repeating_invoice.stopped');
}
