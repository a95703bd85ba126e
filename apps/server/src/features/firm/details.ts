import type { FirmDetails, ParsedInput, Routes } from '@portal/contract';
import { audit } from '../../core/audit';
import { requireVersion } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import { compileOnce } from '../../db/compile-once';
import type { Row } from '../../db/schema';

type SealedDetails = Omit<FirmDetails, 'isComplete' | 'logoId' | 'version'>;

const USUAL_TERMS_DAYS = 14;

const selectDetails = compileOnce((db, firmId: string) =>
  db
    .selectFrom('firms')
    .leftJoin('firmDetails', 'firmDetails.firmId', 'firms.id')
    .select(['firms.name', 'sealedDetails', 'logoId', 'version'])
    .where('firms.id', '=', firmId),
);

/** Until an admin has saved them, they are blank but for the name given at set-up. */
export async function readFirmDetails(
  { db, keys }: Pick<Tx, 'db' | 'keys'>,
  firmId: string,
): Promise<FirmDetails> {
  const [row] = await selectDetails(db, firmId);
  const details: SealedDetails = row?.sealedDetails
    ? JSON.parse(keys.unseal(firmId, row.sealedDetails))
    : {
        legalName: row?.name ?? '',
        address: '',
        vatNumber: null,
        bankAccount: null,
        paymentTermsDays: USUAL_TERMS_DAYS,
        invoiceFooter: '',
      };
  return {
    isComplete: Boolean(row?.sealedDetails),
    ...details,
    logoId: row?.logoId ?? null,
    version: row?.version ?? 0,
  };
}

export async function changeFirmRow(
  tx: Tx,
  firmId: string,
  action: `firm.${string}`,
  changes: Partial<Omit<Row<'firmDetails'>, 'firmId'>>,
): Promise<FirmDetails> {
  await tx.db
    .insertInto('firmDetails')
    .values({ firmId, version: 0, ...changes })
    .onConflict((conflict) => conflict.column('firmId').doUpdateSet(changes))
    .execute();
  await audit(tx, { action, firmId, subjectId: firmId });
  tx.notices.push({ event: { topic: 'firm' }, staffOf: firmId });
  return readFirmDetails(tx, firmId);
}

export async function saveFirmDetails(
  tx: Tx,
  firmId: string,
  form: ParsedInput<Routes['saveFirmDetails']>['body'],
): Promise<FirmDetails> {
  const before = await readFirmDetails(tx, firmId);
  requireVersion(before, form.version);
  const { legalName, address, accountName, sortCode, accountNumber, paymentTermsDays, invoiceFooter } = form;
  const details: SealedDetails = {
    legalName,
    address,
    vatNumber: form.isVatRegistered ? form.vatNumber : null,
    bankAccount: sortCode && accountNumber ? { accountName, sortCode, accountNumber } : null,
    paymentTermsDays,
    invoiceFooter,
  };
  // Where clients' money goes gets an audit row of its own, and their open screens show it at once.
  if (JSON.stringify(details.bankAccount) !== JSON.stringify(before.bankAccount)) {
    await audit(tx, { action: 'firm.bank_account_changed', firmId, subjectId: firmId });
    const clients = await tx.db
      .selectFrom('users')
      .select('id')
      .where('firmId', '=', firmId)
      .where('role', '=', 'client')
      .execute();
    tx.notices.push({ event: { topic: 'firm' }, userIds: clients.map(({ id }) => id) });
  }
  return changeFirmRow(tx, firmId, 'firm.details_changed', {
    sealedDetails: tx.keys.seal('invoices', firmId, JSON.stringify(details)),
    version: before.version + 1,
  });
}
