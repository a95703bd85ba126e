import type { LetterKind } from '@portal/domain';
import { fieldError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';
import type { Person } from '../documents';
import { findRow } from '../obligations';
import { closeLetter } from './close-letter';
import { findLetter, type LetterRecord, type LetterRow } from './rows';

/** The letter that a new one of this entity and kind is to replace. */
export async function requireReplaceable(
  db: Database,
  { entityId, kind }: { entityId: string; kind: LetterKind },
  id: string,
): Promise<LetterRecord> {
  const earlier = await findLetter(db, id);
  if (earlier?.entityId !== entityId || earlier.kind !== kind) {
    const noun = kind === 'approval' ? 'report' : 'letter';
    throw fieldError('replacesId', `Choose an earlier ${noun} of the same business.`);
  }
  if (earlier.status !== 'replaced') return earlier;
  throw fieldError(
    'replacesId',
    'Someone has already sent a new version of this. Check that first.',
    'conflict',
  );
}

type Details = Pick<LetterRow, 'id' | 'entityId' | 'kind' | 'title' | 'status'> & Partial<LetterRow>;

export async function insertLetter(
  tx: Tx,
  staff: Person,
  details: Details,
  earlier: LetterRecord | undefined,
): Promise<LetterRow> {
  const deadline = details.obligationId ? await findRow(tx.db, details.obligationId) : undefined;
  const row = await tx.db
    .insertInto('letters')
    .values({
      ...details,
      sequence: tx.db
        .selectFrom('letters')
        .select((eb) => eb(eb.fn.coalesce(eb.fn.max('sequence'), eb.lit(0)), '+', 1).as('next')),
      version: (earlier?.version ?? 0) + 1,
      sentById: staff.userId,
      sentAt: tx.now.toISOString(),
      wasSentAfterDone: deadline?.doneOn ? 1 : 0,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  if (earlier) await closeLetter(tx, staff, earlier, row.id);
  return row;
}
