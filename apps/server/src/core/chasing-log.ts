import { compileOnce } from '../db/compile-once';
import { orderedId } from '../db/ordered-id';
import type { Row } from '../db/schema';
import type { Tx } from './transaction';

type EventRow = Row<'chasingEvents'>;

export type ChasingEntry = Pick<EventRow, 'obligationId' | 'type' | 'personId'> &
  Partial<Pick<EventRow, 'documentId' | 'messageId' | 'channel' | 'problem'>> & { details: string[] };

/** Starts the line of details that holds an e-mail's address. */
export const ADDRESS_LINE = 'To: ';

const selectLastSequence = compileOnce((db) =>
  db.selectFrom('chasingEvents').select((eb) => eb.fn.max('sequence').as('last')),
);

/** Adds to the record from which an obligation's proof of chasing is drawn. */
export async function logChasing(tx: Tx, entries: readonly ChasingEntry[]): Promise<void> {
  if (entries.length === 0) return;
  // An obligation can be erased while a message about it is on its way.
  const obligations = await tx.db
    .selectFrom('obligations')
    .select('id')
    .where(
      'id',
      'in',
      entries.map(({ obligationId }) => obligationId),
    )
    .execute();
  const kept = entries.filter(({ obligationId }) => obligations.some(({ id }) => id === obligationId));
  if (kept.length === 0) return;
  const last = (await selectLastSequence(tx.db))[0]?.last ?? 0;
  const rows = kept.map(({ details, ...entry }, index) => {
    const id = orderedId();
    const sealedDetails = tx.keys.seal('checklists', id, JSON.stringify(details));
    return { ...entry, id, sequence: last + 1 + index, at: tx.now.toISOString(), sealedDetails };
  });
  await tx.db.insertInto('chasingEvents').values(rows).execute();
}

/** For a person who is made anonymous. That they were written to stays, and where does not. */
export async function forgetChasedAddress({ db, keys }: Tx, personId: string): Promise<void> {
  const mails = await db
    .selectFrom('chasingEvents')
    .select(['id', 'sealedDetails'])
    .where((eb) => eb.and({ personId, channel: 'email' }))
    .execute();
  for (const { id, sealedDetails } of mails) {
    const lines: string[] = JSON.parse(keys.unseal(id, sealedDetails));
    const kept = JSON.stringify(lines.filter((line) => !line.startsWith(ADDRESS_LINE)));
    await db
      .updateTable('chasingEvents')
      .set({ sealedDetails: keys.seal('checklists', id, kept) })
      .where('id', '=', id)
      .execute();
  }
}
