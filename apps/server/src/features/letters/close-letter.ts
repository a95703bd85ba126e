import { hasAnyoneSigned, mayWithdrawLetter } from '@portal/domain';
import { clearFromInbox } from '../../core/inbox';
import type { Tx } from '../../core/transaction';
import { findDocument, type Person, releaseDocument } from '../documents';
import { type LetterRecord, recordChange, statusRefusal, updateLetter } from './rows';

/** Makes it history. A PDF that nobody signed is evidence of nothing, and may be the wrong one, so it is let go. */
export async function closeLetter(
  tx: Tx,
  { firmId }: Person,
  letter: LetterRecord,
  replacedById: string | null,
): Promise<void> {
  const status = replacedById ? 'replaced' : 'withdrawn';
  await updateLetter(tx, letter, { status, replacedById, closedAt: tx.now.toISOString() });
  await recordChange(tx, firmId, letter, `letter.${status}`, replacedById ?? undefined);
  await clearFromInbox(tx, [letter.id]);
  if (hasAnyoneSigned(letter.signers)) return;
  const document = letter.documentId && (await findDocument(tx.db, letter.documentId));
  if (document) await releaseDocument(tx, firmId, document, letter.id);
}

export async function withdrawLetter(tx: Tx, staff: Person, letter: LetterRecord): Promise<void> {
  if (letter.status === 'withdrawn') return;
  if (!mayWithdrawLetter(letter)) throw statusRefusal(letter);
  await closeLetter(tx, staff, letter, null);
}
