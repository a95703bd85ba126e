import type { TaxPayment } from '@portal/contract';
import { leftToPayPence } from '@portal/domain';
import type { Keys } from '../../core/keys';
import type { Tx } from '../../core/transaction';

/** `reference` is only one that staff typed. */
export type TaxDetails = Pick<TaxPayment, 'amountPence' | 'reference' | 'saidPaid'>;

const NOTHING_ENTERED: TaxDetails = { amountPence: null, reference: null, saidPaid: null };

export function openTaxDetails(keys: Keys, obligationId: string, sealedDetails: string | null): TaxDetails {
  return sealedDetails ? JSON.parse(keys.unseal(obligationId, sealedDetails)) : NOTHING_ENTERED;
}

export async function findTaxDetails(
  { db, keys }: Pick<Tx, 'db' | 'keys'>,
  obligationId: string,
): Promise<{ details: TaxDetails; version: number }> {
  const row = await db
    .selectFrom('taxPayments')
    .selectAll()
    .where('obligationId', '=', obligationId)
    .executeTakeFirst();
  return {
    details: openTaxDetails(keys, obligationId, row?.sealedDetails ?? null),
    version: row?.version ?? 0,
  };
}

export async function saveTaxDetails(
  tx: Tx,
  obligationId: string,
  details: TaxDetails,
  version: number,
): Promise<void> {
  const columns = {
    sealedDetails: tx.keys.seal('taxAmounts', obligationId, JSON.stringify(details)),
    isSettled: leftToPayPence(details) === 0 ? 1 : 0,
    version,
  } as const;
  await tx.db
    .insertInto('taxPayments')
    .values({ obligationId, ...columns })
    .onConflict((conflict) => conflict.column('obligationId').doUpdateSet(columns))
    .execute();
}
