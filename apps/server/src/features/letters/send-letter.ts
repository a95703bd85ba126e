import type { NewLetter } from '@portal/contract';
import { CATEGORY_NAMES, isSameReport, LETTER_CATEGORIES } from '@portal/domain';
import type { Dependencies } from '../../core/dependencies';
import { ApiError, fieldError } from '../../core/errors';
import { type Tx, transact } from '../../core/transaction';
import type { Database } from '../../db/schema';
import { type DocumentRow, holdDocument, type Person, requireDocument } from '../documents';
import { insertLetter, requireReplaceable } from './insert-letter';
import { readOriginal } from './original';
import { findLetter, type LetterRecord, recordChange, requireLetter } from './rows';
import type { Sealer } from './sealing/sealer';
import { insertSigner, requireLinked } from './signers';

/** A finished document that the entity's clients can open. */
export async function requireShared(
  db: Database,
  staff: Person,
  id: string,
  field: string,
): Promise<DocumentRow> {
  const document = await requireDocument(db, staff, id);
  if (document.state !== 'done') throw fieldError(field, 'This file has not finished uploading.', 'conflict');
  if (document.isFirmOnly)
    throw fieldError(field, 'This document is firm-only. Let the client see it first.');
  return document;
}

async function requireSendable(db: Database, staff: Person, request: NewLetter): Promise<DocumentRow> {
  const document = await requireShared(db, staff, request.documentId, 'documentId');
  if (document.mime !== 'application/pdf') {
    throw fieldError('documentId', 'Only a PDF can be signed, and this is a picture.', 'unsupported_file');
  }
  const category = LETTER_CATEGORIES[request.kind];
  if (document.category !== category) {
    throw fieldError('documentId', `File this document as “${CATEGORY_NAMES[category]}” first.`);
  }
  const current = await db
    .selectFrom('letters')
    .select('id')
    .where('documentId', '=', document.id)
    .where('closedAt', 'is', null)
    .executeTakeFirst();
  if (current) {
    const message = 'This document has already been sent. Add a signer to it, or upload a new version.';
    throw fieldError('documentId', message, 'conflict');
  }
  return document;
}

async function requireObligation(
  db: Database,
  entityId: string,
  { kind, obligationId }: NewLetter,
): Promise<void> {
  if (!obligationId) return;
  if (kind !== 'approval')
    throw fieldError('obligationId', 'Only a report for approval can belong to a deadline.');
  await db
    .selectFrom('obligations')
    .select('id')
    .where((eb) => eb.and({ id: obligationId, entityId, deletedAt: null }))
    .executeTakeFirstOrThrow(() => fieldError('obligationId', 'Choose a deadline of the same business.'));
}

async function findEarlier(
  db: Database,
  entityId: string,
  { kind, obligationId, replacesId, title }: NewLetter & { title: string },
): Promise<LetterRecord | undefined> {
  if (replacesId) return requireReplaceable(db, { entityId, kind }, replacesId);
  if (!obligationId) return undefined;
  const current = await db
    .selectFrom('letters')
    .select(['id', 'title', 'obligationId'])
    .where((eb) => eb.and({ entityId, obligationId, closedAt: null }))
    .execute();
  const same = current.find((letter) => isSameReport(letter, { title, obligationId }));
  return same && findLetter(db, same.id);
}

async function checkRequest(db: Database, staff: Person, request: NewLetter) {
  const document = await requireSendable(db, staff, request);
  const title = request.title ?? document.title;
  await requireLinked(db, document.entityId, request.signerIds, 'signerIds');
  await requireObligation(db, document.entityId, request);
  return { document, title, earlier: await findEarlier(db, document.entityId, { ...request, title }) };
}

/** Records a letter whose PDF is known to be fit for sealing. */
export async function keepLetter(
  tx: Tx,
  staff: Person,
  id: string,
  request: NewLetter & { pageCount: number },
): Promise<void> {
  const { document, title, earlier } = await checkRequest(tx.db, staff, request);
  const letter = await insertLetter(
    tx,
    staff,
    {
      id,
      title,
      entityId: document.entityId,
      kind: request.kind,
      status: 'sent',
      documentId: document.id,
      docHash: document.sha256,
      pageCount: request.pageCount,
      obligationId: request.obligationId ?? earlier?.obligationId,
    },
    earlier,
  );
  for (const userId of new Set(request.signerIds)) await insertSigner(tx, letter, userId);
  await holdDocument(tx, staff.firmId, document, id);
  await recordChange(tx, staff.firmId, letter, 'letter.sent', document.id);
}

async function isRepeat(
  db: Database,
  staff: Person,
  id: string,
  { documentId }: NewLetter,
): Promise<boolean> {
  if (!(await findLetter(db, id))) return false;
  if ((await requireLetter(db, staff, id)).documentId === documentId) return true;
  throw new ApiError('conflict', 'A different document has already been sent under this id.');
}

export async function sendLetter(
  deps: Dependencies,
  sealer: Sealer,
  staff: Person,
  id: string,
  request: NewLetter,
): Promise<void> {
  // In a transaction, so that a repeat cannot slip between the two questions.
  const checked = await transact(deps, staff.userId, async ({ db }) =>
    (await isRepeat(db, staff, id, request)) ? null : checkRequest(db, staff, request),
  );
  if (!checked) return;
  const { document, title } = checked;
  const original = await readOriginal(deps, { documentId: document.id, docHash: document.sha256 });
  const pageCount = await sealer.tryOut(staff.firmId, title, original);
  await transact(deps, staff.userId, async (tx) => {
    if (!(await isRepeat(tx.db, staff, id, request)))
      await keepLetter(tx, staff, id, { ...request, pageCount });
  });
}
