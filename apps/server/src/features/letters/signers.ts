import { hasEveryoneSigned, isCurrentLetter, MAX_LETTER_SIGNERS, mayAddLetterSigner } from '@portal/domain';
import { ApiError, fieldError } from '../../core/errors';
import { notify } from '../../core/notify';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';
import type { Person } from '../documents';
import {
  type LetterRecord,
  type LetterRow,
  recordChange,
  requireLetter,
  type SignerRow,
  statusRefusal,
  updateLetter,
  updateSigner,
} from './rows';
import { orderSignedCopy } from './signed-copies';

export async function requireLinked(
  db: Database,
  entityId: string,
  userIds: readonly string[],
  field: string,
): Promise<void> {
  const links = await db
    .selectFrom('entityClients')
    .select('userId')
    .where('entityId', '=', entityId)
    .execute();
  if (userIds.every((id) => links.some(({ userId }) => userId === id))) return;
  throw fieldError(field, 'Only a client who is linked to this business can sign for it.');
}

export async function insertSigner(tx: Tx, letter: LetterRow, userId: string): Promise<void> {
  const position = tx.db
    .selectFrom('letterSigners')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('letterId', '=', letter.id);
  await tx.db
    .insertInto('letterSigners')
    .values({ letterId: letter.id, position, userId, state: 'waiting' })
    .execute();
  await notify(tx, [userId], { type: 'letter', letterId: letter.id });
}

export function signerOf({ signers }: LetterRecord, userId: string | undefined): SignerRow | undefined {
  return signers.find((signer) => signer.userId === userId);
}

/** After any change to its signers: makes the letter signed, or opens it again. */
export async function settleLetter(tx: Tx, person: Person, letterId: string): Promise<void> {
  const letter = await requireLetter(tx.db, person, letterId);
  const { signers, status } = letter;
  if (hasEveryoneSigned(signers) === (status === 'signed')) return;
  if (status === 'signed') {
    await updateLetter(tx, letter, { status: 'sent', signedAt: null, signedOn: null });
    await recordChange(tx, person.firmId, letter, 'letter.reopened');
    return;
  }
  const latest = <Time>(times: Time[]): Time | undefined => times.sort().at(-1);
  await updateLetter(tx, letter, {
    status: 'signed',
    signedAt: latest(signers.map(({ signedAt }) => signedAt)),
    signedOn: latest(signers.map(({ signedOn }) => signedOn)),
  });
  await orderSignedCopy(tx, person.firmId, letter);
  await recordChange(tx, person.firmId, letter, 'letter.completed');
}

async function takeOff(tx: Tx, staff: Person, letter: LetterRow, signer: SignerRow): Promise<void> {
  if (signer.state === 'signed') {
    throw new ApiError('conflict', `${signer.signedName} has already signed, so they cannot be taken off.`);
  }
  await updateSigner(tx, signer, { removedAt: tx.now.toISOString() });
  await recordChange(tx, staff.firmId, letter, 'letter.signer_removed', signer.userId);
}

export async function addSigner(
  tx: Tx,
  staff: Person,
  letter: LetterRecord,
  { userId, insteadOfId }: { userId: string; insteadOfId?: string },
): Promise<void> {
  if (!isCurrentLetter(letter) || !letter.documentId) throw statusRefusal(letter);
  await requireLinked(tx.db, letter.entityId, [userId], 'userId');
  const known = signerOf(letter, userId);
  const leaving = insteadOfId === userId ? undefined : signerOf(letter, insteadOfId);
  if (!known && !leaving && !mayAddLetterSigner(letter)) {
    throw new ApiError('conflict', `There can be no more than ${MAX_LETTER_SIGNERS} signers.`);
  }

  if (leaving) await takeOff(tx, staff, letter, leaving);
  if (known?.state === 'declined') await takeOff(tx, staff, letter, known);
  if (!known || known.state === 'declined') {
    await insertSigner(tx, letter, userId);
    await recordChange(tx, staff.firmId, letter, 'letter.signer_added', userId);
  }
  await settleLetter(tx, staff, letter.id);
}

export async function removeSigner(
  tx: Tx,
  staff: Person,
  letter: LetterRecord,
  userId: string,
): Promise<void> {
  const signer = signerOf(letter, userId);
  if (!signer) return;
  if (!isCurrentLetter(letter)) throw statusRefusal(letter);
  if (letter.signers.length === 1 && signer.state !== 'signed') {
    throw new ApiError(
      'conflict',
      'They are the only signer. Name someone else in their place, or withdraw this.',
    );
  }
  await takeOff(tx, staff, letter, signer);
  await settleLetter(tx, staff, letter.id);
}
