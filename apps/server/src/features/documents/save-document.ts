import type { NewDocument } from '@portal/contract';
import { categoriesFor, isIdentityCategory, isStaff, mayChangeDocument } from '@portal/domain';
import { requireEntity, requireNotErased, requirePerson } from '../../core/access';
import { ApiError, fieldError, notFound, requireVersion } from '../../core/errors';
import { refileInInbox } from '../../core/inbox';
import { fold } from '../../core/search';
import type { Tx } from '../../core/transaction';
import { attach, dropAttachments, findObligation } from './attachments';
import { requireNotHeld } from './holds';
import {
  announce,
  auditDocument,
  type DocumentRow,
  findRow,
  ownershipOf,
  type Person,
  recordChange,
  requireDocument,
  updateRow,
} from './rows';
import { tellOfReport } from './tell';

type Details = Omit<NewDocument, 'obligationId' | 'requestItemId'>;
type Columns = Pick<DocumentRow, 'entityId' | 'title' | 'searchText' | 'category' | 'taxYear' | 'isFirmOnly'>;

async function checkedColumns(tx: Tx, person: Person, details: Details, ownerId: string): Promise<Columns> {
  const { entityId, title, category, taxYear, isFirmOnly } = details;
  if (!categoriesFor(person.role).includes(category)) {
    throw new ApiError('forbidden', 'Only your accountant can publish a report.');
  }
  if (isFirmOnly && !isStaff(person.role)) {
    throw new ApiError('forbidden', 'Only your accountant can keep a document firm-only.');
  }
  const entity = await requireEntity(tx.db, person, entityId);
  if (!isIdentityCategory(category)) requireNotErased(entity);
  if (isIdentityCategory(category) && entity.kind !== 'personal') {
    throw fieldError(
      'entityId',
      'File ID and proof of address under Personal, where co-directors cannot see them.',
    );
  }
  if (isIdentityCategory(category) && entity.ownerId !== ownerId) {
    const owner = await requirePerson(tx.db, person.firmId, ownerId);
    if (!isStaff(owner.role))
      throw fieldError('entityId', `ID that ${owner.name} sent stays under their own Personal.`);
  }
  return { entityId, title, searchText: fold(title), category, taxYear, isFirmOnly: isFirmOnly ? 1 : 0 };
}

async function applyColumns(
  tx: Tx,
  person: Person,
  row: DocumentRow,
  columns: Columns,
): Promise<DocumentRow> {
  if (Object.entries(columns).every(([name, value]) => row[name as keyof Columns] === value)) return row;
  if (columns.entityId !== row.entityId) await dropAttachments(tx, row);
  await refileInInbox(tx, row.id, columns.entityId);
  const changed = await updateRow(tx, row, { ...columns, version: row.version + 1 });
  await recordChange(tx, person.firmId, changed, 'document.changed');
  // Those who could see it before must hear too.
  announce(tx, person.firmId, row);
  announce(tx, person.firmId, row, 'obligations');
  await tellOfReport(tx, row, changed);
  return changed;
}

async function insertRow(tx: Tx, person: Person, id: string, columns: Columns): Promise<DocumentRow> {
  const last = await tx.db
    .selectFrom('documents')
    .select((eb) => eb.fn.max('sequence').as('sequence'))
    .executeTakeFirst();
  const row: DocumentRow = {
    ...columns,
    id,
    sequence: (last?.sequence ?? 0) + 1,
    ownerId: person.userId,
    state: 'queued',
    storageKey: [person.firmId, columns.entityId, columns.taxYear, id].join('/'),
    mime: null,
    sizeBytes: 0,
    sha256: null,
    contentChecksum: null,
    thumbnail: 'pending',
    thumbnailChecksum: null,
    thumbnailAttempts: 0,
    pageCount: null,
    isOpenedByStaff: isStaff(person.role) ? 1 : 0,
    version: 1,
    createdAt: tx.now.toISOString(),
  };
  await tx.db.insertInto('documents').values(row).execute();
  await auditDocument(tx, person.firmId, row, 'document.started');
  return row;
}

/** Makes a document that waits for its content. Until that arrives, a repeat may correct the details. */
export async function describeDocument(
  tx: Tx,
  person: Person,
  id: string,
  { obligationId, ...details }: Omit<NewDocument, 'requestItemId'>,
): Promise<DocumentRow> {
  const known = await findRow(tx.db, id);
  if (known && (known.ownerId !== person.userId || known.state === 'removed')) throw notFound();
  if (known?.state === 'done') return requireDocument(tx.db, person, id);

  const columns = await checkedColumns(tx, person, details, person.userId);
  const row = known
    ? await applyColumns(tx, person, known, columns)
    : await insertRow(tx, person, id, columns);
  // A deadline that went while the phone was offline must not cost the upload.
  const obligation = obligationId && (await findObligation(tx.db, person, obligationId));
  if (obligation) await attach(tx, person, row, obligation);
  return row;
}

export async function changeDocument(
  tx: Tx,
  person: Person,
  row: DocumentRow,
  { version, ...changes }: Partial<Details> & { version: number },
): Promise<DocumentRow> {
  if (!mayChangeDocument(person, ownershipOf(row))) {
    throw new ApiError('forbidden', 'You can change only the documents that you uploaded.');
  }
  await requireNotHeld(tx.db, row, 'changed');
  const columns = await checkedColumns(
    tx,
    person,
    { ...row, isFirmOnly: row.isFirmOnly === 1, ...changes },
    row.ownerId,
  );
  requireVersion(row, version);
  if (columns.category === 'report' && row.mime && row.mime !== 'application/pdf') {
    throw fieldError('category', 'A report must be a PDF, and this is a picture.');
  }
  return applyColumns(tx, person, row, columns);
}
