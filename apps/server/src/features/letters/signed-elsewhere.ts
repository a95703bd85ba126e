import { randomUUID } from 'node:crypto';
import { type CalendarDate, LETTER_KIND_NAMES } from '@portal/domain';
import { requireEntity, requireNotErased } from '../../core/access';
import { fieldError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import type { Person } from '../documents';
import { insertLetter, requireReplaceable } from './insert-letter';
import { findLetter, recordChange } from './rows';

export function requirePast(signedOn: CalendarDate, today: CalendarDate): void {
  if (signedOn > today) throw fieldError('signedOn', 'Choose today or an earlier date.');
}

/** Returns the id of the record, which is the same one when this is repeated. */
export async function markSignedElsewhere(
  tx: Tx,
  staff: Person,
  entityId: string,
  { signedOn, replacesId }: { signedOn: CalendarDate; replacesId?: string },
): Promise<string> {
  requireNotErased(await requireEntity(tx.db, staff, entityId));
  requirePast(signedOn, tx.today);
  const facts = { entityId, kind: 'engagement', status: 'signed', signedOn } as const;
  const same = await tx.db
    .selectFrom('letters')
    .select('id')
    .where((eb) => eb.and({ ...facts, documentId: null }))
    .executeTakeFirst();
  const isRepeat =
    same &&
    (!replacesId ||
      replacesId === same.id ||
      (await findLetter(tx.db, replacesId))?.replacedById === same.id);
  if (isRepeat) return same.id;

  const earlier = replacesId ? await requireReplaceable(tx.db, facts, replacesId) : undefined;
  const title = earlier?.title ?? LETTER_KIND_NAMES.engagement;
  const details = { ...facts, id: randomUUID(), title, signedAt: tx.now.toISOString() };
  const letter = await insertLetter(tx, staff, details, earlier);
  await recordChange(tx, staff.firmId, letter, 'letter.signed_elsewhere');
  return letter.id;
}
