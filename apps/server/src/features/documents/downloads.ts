import { buffer } from 'node:stream/consumers';
import type { DocumentFilters } from '@portal/contract';
import { fileNameFor, isIdentityCategory, isStaff } from '@portal/domain';
import { requireEntity } from '../../core/access';
import type { Dependencies } from '../../core/dependencies';
import { unlessDiskFull } from '../../core/disk-full';
import { ApiError, notFound } from '../../core/errors';
import { clearFromInbox } from '../../core/inbox';
import { type Tx, transact } from '../../core/transaction';
import type { Download } from '../../http/download';
import { matchingDocuments } from './list-documents';
import {
  announce,
  auditDocument,
  contentPlace,
  type DocumentRow,
  type Person,
  requireDocument,
  thumbnailPlace,
  updateRow,
} from './rows';
import type { Thumbnails } from './thumbnails';
import type { ZipEntry } from './zip';

async function auditIdentityViews(tx: Tx, person: Person, rows: readonly DocumentRow[]): Promise<void> {
  for (const row of rows.filter(({ category }) => isIdentityCategory(category))) {
    await auditDocument(tx, person.firmId, row, 'document.viewed');
  }
}

async function recordOpening(tx: Tx, person: Person, id: string): Promise<void> {
  const row = await requireDocument(tx.db, person, id);
  await auditIdentityViews(tx, person, [row]);
  await clearFromInbox(tx, [id]);
  if (!row.isOpenedByStaff) announce(tx, person.firmId, await updateRow(tx, row, { isOpenedByStaff: 1 }));
}

export async function downloadContent(deps: Dependencies, person: Person, id: string): Promise<Download> {
  const row = await requireDocument(deps.db, person, id);
  if (!row.mime) throw notFound();
  if (isStaff(person.role) && (!row.isOpenedByStaff || isIdentityCategory(row.category))) {
    const recorded = transact(deps, person.userId, (tx) => recordOpening(tx, person, id));
    // ID is never shown without its audit row. Anything else only stays marked as new.
    await (isIdentityCategory(row.category) ? recorded : recorded.catch(unlessDiskFull));
  }
  return {
    mime: row.mime,
    fileName: fileNameFor(row.title, row.mime),
    sizeBytes: row.sizeBytes,
    bytes: await deps.files.open(contentPlace(row), row.contentChecksum),
  };
}

export async function downloadThumbnail(
  deps: Dependencies,
  thumbnails: Thumbnails,
  person: Person,
  id: string,
): Promise<Download> {
  const row = await thumbnails.requireTried(person, id);
  if (row.thumbnail !== 'ready') throw new ApiError('not_found', 'This document has no thumbnail.');
  if (isStaff(person.role) && isIdentityCategory(row.category)) {
    await transact(deps, person.userId, (tx) => auditIdentityViews(tx, person, [row]));
  }
  const bytes = await buffer(await deps.files.open(thumbnailPlace(row), row.thumbnailChecksum));
  return { mime: 'image/jpeg', fileName: 'Thumbnail.jpg', bytes };
}

export async function downloadZip(
  deps: Dependencies,
  person: Person,
  entityId: string,
  filters: DocumentFilters,
): Promise<Download> {
  const { entity, rows } = await transact(deps, person.userId, async (tx) => {
    const entity = await requireEntity(tx.db, person, entityId);
    const matching = matchingDocuments(tx.db, person, entityId, filters);
    const rows = await matching.selectAll().orderBy('sequence').execute();
    await auditIdentityViews(tx, person, rows);
    const unopenedIds = matching.select('id').where('isOpenedByStaff', '=', 0);
    await clearFromInbox(tx, unopenedIds);
    await tx.db.updateTable('documents').set({ isOpenedByStaff: 1 }).where('id', 'in', unopenedIds).execute();
    for (const row of rows) if (!row.isOpenedByStaff) announce(tx, person.firmId, row);
    return { entity, rows };
  });
  const { zipOf } = await import('./zip');
  return zipOf(deps.files, [entity.name, filters.taxYear].filter(Boolean).join(' '), rows);
}

/** What may leave the firm: nothing firm-only, and nobody's ID. The caller has checked access to the entity. */
export async function zipForClient(
  { db, files }: Dependencies,
  entityId: string,
  name: string,
  extras: readonly ZipEntry[],
): Promise<Download> {
  const shared = matchingDocuments(db, { role: 'client' }, entityId, {});
  const rows = await shared.selectAll().orderBy('sequence').execute();
  const { zipOf } = await import('./zip');
  const withoutId = rows.filter(({ category }) => !isIdentityCategory(category));
  return zipOf(files, name, withoutId, extras);
}
