import type { SignatureStroke } from '@portal/domain';
import { requireEntity } from '../../core/access';
import { type AuditEntry, audit } from '../../core/audit';
import { ApiError, notFound } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';
import type { Person } from '../documents';
import { followApprovals } from '../work-list';
import { newerReports } from './newer-reports';

export type LetterRow = Row<'letters'>;
export type SignerRow = Row<'letterSigners'>;

/** A letter with those who are its signers now, in the order that they were named. */
export interface LetterRecord extends LetterRow {
  signers: SignerRow[];
  newerDocumentId: string | null;
}

/** What is kept with a signature, as it was at that moment. */
export type Evidence = { accountName: string; email: string; docHash: string } & (
  | { method: 'drawn' | 'typed'; strokes: SignatureStroke[]; statement: string; device: Device }
  | { method: 'paper'; recordedByName: string; scanHash: string | null }
);

export interface Device {
  ipAddress: string;
  userAgent: string;
}

/** What a signer's sealed columns are tied to. */
export function signerRecordId({ letterId, position, userId }: SignerRow): string {
  return `${letterId} ${position} ${userId}`;
}

export async function withSigners<Letter extends LetterRow>(
  db: Database,
  rows: readonly Letter[],
): Promise<(Letter & LetterRecord)[]> {
  if (rows.length === 0) return [];
  const ids = rows.map((row) => row.id);
  const signers = await db
    .selectFrom('letterSigners')
    .selectAll()
    .where('letterId', 'in', ids)
    .where('removedAt', 'is', null)
    .orderBy('position')
    .execute();
  const newer = rows.some(({ kind }) => kind === 'approval')
    ? await newerReports(db)
        .select(['asked.id', 'newer.id as documentId'])
        .where('asked.id', 'in', ids)
        .orderBy('newer.sequence', 'desc')
        .execute()
    : [];
  return rows.map((row) => ({
    ...row,
    signers: signers.filter(({ letterId }) => letterId === row.id),
    newerDocumentId: newer.find(({ id }) => id === row.id)?.documentId ?? null,
  }));
}

export async function findLetter(db: Database, id: string): Promise<LetterRecord | undefined> {
  const rows = await db.selectFrom('letters').selectAll().where('id', '=', id).execute();
  return (await withSigners(db, rows))[0];
}

export async function requireLetter(db: Database, person: Person, id: string): Promise<LetterRecord> {
  const letter = await findLetter(db, id);
  if (!letter) throw notFound();
  await requireEntity(db, person, letter.entityId);
  return letter;
}

/** For an act that the letter's status rules out. */
export function statusRefusal({ status, documentId }: LetterRow): ApiError {
  const messages = {
    sent: 'This is still waiting to be signed.',
    signed: documentId ? 'Everyone has already signed this.' : 'This was signed outside the portal.',
    withdrawn: 'This has been withdrawn.',
    replaced: 'This has been replaced by a new version.',
  };
  return new ApiError('conflict', messages[status]);
}

export async function updateLetter(tx: Tx, { id }: LetterRow, columns: Partial<LetterRow>): Promise<void> {
  await tx.db.updateTable('letters').set(columns).where('id', '=', id).execute();
}

export async function updateSigner(tx: Tx, signer: SignerRow, columns: Partial<SignerRow>): Promise<void> {
  await tx.db
    .updateTable('letterSigners')
    .set(columns)
    .where('letterId', '=', signer.letterId)
    .where('position', '=', signer.position)
    .execute();
}

/** What can change whether a deadline waits for approval. */
const MOVES_STAGE = /^letter\.(sent|completed|reopened|withdrawn|replaced)$/;

export async function recordChange(
  tx: Tx,
  firmId: string,
  { id, entityId, obligationId }: LetterRow,
  action: AuditEntry['action'],
  relatedId = entityId,
): Promise<void> {
  await audit(tx, { action, firmId, subjectId: id, relatedId });
  tx.notices.push({ event: { topic: 'letters', entityId }, staffOf: firmId });
  if (MOVES_STAGE.test(action)) await followApprovals(tx, firmId, { obligationId, entityId });
}
