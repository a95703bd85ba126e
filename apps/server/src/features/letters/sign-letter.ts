import type { LetterSigning, PaperSigning } from '@portal/contract';
import { isIdentityCategory, maySignLetter, SIGNING_STATEMENTS } from '@portal/domain';
import { requirePerson } from '../../core/access';
import { ApiError, fieldError } from '../../core/errors';
import { addToInbox } from '../../core/inbox';
import { notify } from '../../core/notify';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';
import { type DocumentRow, holdDocument, type Person } from '../documents';
import {
  type Device,
  type Evidence,
  type LetterRecord,
  recordChange,
  type SignerRow,
  signerRecordId,
  statusRefusal,
  updateSigner,
} from './rows';
import { requireShared } from './send-letter';
import { requirePast } from './signed-elsewhere';
import { settleLetter, signerOf } from './signers';

const MAX_REASONS_LENGTH = 10_000;

function requireOwnPlace(letter: LetterRecord, client: Person): SignerRow {
  const signer = signerOf(letter, client.userId);
  if (signer) return signer;
  throw new ApiError('forbidden', 'You are not one of the people who were asked to sign this.');
}

function requireLatest({ newerDocumentId }: LetterRecord): void {
  if (!newerDocumentId) return;
  throw new ApiError(
    'conflict',
    'A newer version of this report is published, so this one cannot be approved.',
  );
}

/** The client's place on the letter if they may sign now, or null if they have signed already. */
export function placeToSign(letter: LetterRecord, client: Person): SignerRow | null {
  const signer = requireOwnPlace(letter, client);
  if (letter.closedAt) throw statusRefusal(letter);
  if (signer.state === 'signed') return null;
  requireLatest(letter);
  if (maySignLetter(letter, client.userId)) return signer;
  throw new ApiError('conflict', 'You declined this letter. To sign it after all, ask your accountant.');
}

async function keepSignature(
  tx: Tx,
  signer: SignerRow,
  evidence: Evidence,
  columns: Pick<SignerRow, 'signedName' | 'signedOn' | 'scanDocumentId'>,
): Promise<void> {
  await updateSigner(tx, signer, {
    ...columns,
    state: 'signed',
    method: evidence.method,
    signedAt: tx.now.toISOString(),
    sealedEvidence: tx.keys.seal('signing', signerRecordId(signer), JSON.stringify(evidence)),
  });
}

/** The caller has checked that the stored file is unchanged. */
export async function signLetter(
  tx: Tx,
  client: Person,
  letter: LetterRecord,
  { docHash, signerName, signature, device }: LetterSigning & { device: Device },
): Promise<void> {
  const signer = placeToSign(letter, client);
  if (!signer) return;
  if (docHash !== letter.docHash) {
    throw new ApiError('file_changed', 'The file that you read is not the one that was sent. Open it again.');
  }
  const { name: accountName, email } = await requirePerson(tx.db, client.firmId, client.userId);
  const statement = SIGNING_STATEMENTS[letter.kind];
  const evidence = { accountName, email, docHash, statement, device, strokes: [], ...signature };
  await keepSignature(tx, signer, evidence, {
    signedName: signerName,
    signedOn: tx.today,
    scanDocumentId: null,
  });
  await recordChange(tx, client.firmId, letter, 'letter.signed', client.userId);
  await addToInbox(tx, {
    kind: 'signed',
    entityId: letter.entityId,
    subjectId: letter.id,
    fromId: client.userId,
  });
  await notify(
    tx,
    { staffFor: letter.entityId },
    { type: 'signed', letterId: letter.id, signerId: client.userId },
  );
  await settleLetter(tx, client, letter.id);
}

/** A further query on a report is added to those before it. */
export async function declineLetter(
  tx: Tx,
  client: Person,
  letter: LetterRecord,
  reason: string,
): Promise<void> {
  const signer = requireOwnPlace(letter, client);
  const recordId = signerRecordId(signer);
  const earlier = signer.sealedReason && tx.keys.unseal(recordId, signer.sealedReason);
  if (signer.state === 'declined' && `\n\n${earlier}`.endsWith(`\n\n${reason}`)) return;
  if (!placeToSign(letter, client)) throw new ApiError('conflict', 'You have already signed this.');

  const reasons = earlier ? `${earlier}\n\n${reason}` : reason;
  if (reasons.length > MAX_REASONS_LENGTH) {
    throw fieldError('reason', 'There is no room for more queries here. Please speak to your accountant.');
  }
  await updateSigner(tx, signer, {
    state: 'declined',
    declinedAt: tx.now.toISOString(),
    sealedReason: tx.keys.seal('signing', recordId, reasons),
  });
  await recordChange(tx, client.firmId, letter, 'letter.declined', client.userId);
  await addToInbox(tx, {
    kind: 'declined',
    entityId: letter.entityId,
    subjectId: letter.id,
    fromId: client.userId,
  });
  await notify(
    tx,
    { staffFor: letter.entityId },
    { type: 'declined', letterId: letter.id, signerId: client.userId },
  );
}

async function requireScan(
  db: Database,
  staff: Person,
  letter: LetterRecord,
  id: string,
): Promise<DocumentRow> {
  const scan = await requireShared(db, staff, id, 'scanDocumentId');
  if (scan.entityId === letter.entityId && !isIdentityCategory(scan.category)) return scan;
  throw fieldError('scanDocumentId', 'Choose a scan of the signed page, filed under the same business.');
}

/** The caller has checked that the stored file is unchanged. */
export async function recordPaperSignature(
  tx: Tx,
  staff: Person,
  letter: LetterRecord,
  { userId, signedOn, scanDocumentId }: PaperSigning & { userId: string },
): Promise<void> {
  const signer = signerOf(letter, userId);
  if (letter.closedAt || !letter.docHash) throw statusRefusal(letter);
  if (!signer) throw new ApiError('conflict', 'They are not one of the signers. Add them first.');
  if (signer.state === 'signed') {
    const isSameScan = signer.scanDocumentId === (scanDocumentId ?? null);
    if (signer.method === 'paper' && signer.signedOn === signedOn && isSameScan) return;
    throw new ApiError('conflict', `${signer.signedName} has already signed.`);
  }
  requireLatest(letter);
  requirePast(signedOn, tx.today);
  const scan = scanDocumentId ? await requireScan(tx.db, staff, letter, scanDocumentId) : null;
  if (scan) await holdDocument(tx, staff.firmId, scan, letter.id);

  const { name, email } = await requirePerson(tx.db, staff.firmId, userId);
  const evidence: Evidence = {
    method: 'paper',
    accountName: name,
    email,
    docHash: letter.docHash,
    recordedByName: (await requirePerson(tx.db, staff.firmId, staff.userId)).name,
    scanHash: scan?.sha256 ?? null,
  };
  await keepSignature(tx, signer, evidence, { signedName: name, signedOn, scanDocumentId: scan?.id ?? null });
  await recordChange(tx, staff.firmId, letter, 'letter.signed_on_paper', userId);
  await settleLetter(tx, staff, letter.id);
}
