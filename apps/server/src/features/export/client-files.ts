import type { Readable } from 'node:stream';
import { CATEGORY_NAMES, type CalendarDate, fileNameFor, londonDate, taxYearOf } from '@portal/domain';
import type { Dependencies } from '../../core/dependencies';
import { contentPlace, type ZipEntry } from '../documents';
import { creditNotePdf, invoicePdf } from '../invoices/papers';
import { contentOf } from '../messages/rows';

export interface ClientFile {
  /** The record that it belongs to, where a sheet lists that. */
  id?: string;
  /** Within the client's folder. Every part of it is a safe name. */
  path: string;
  open(): Promise<Readable | Buffer>;
}

type Source = Pick<Dependencies, 'db' | 'keys' | 'files'>;

/** What not every contact may see is kept apart, so that a folder can be passed on without it. */
const FIRM_ONLY = 'Firm only/';

const yearOf = (instant: string | Date): string => taxYearOf(londonDate(new Date(instant)));

async function* documentsOf({ db, files }: Source, entityId: string): AsyncIterable<ClientFile> {
  const stored = db
    .selectFrom('documents')
    .selectAll()
    .where('entityId', '=', entityId)
    .where('state', '=', 'done');
  for (const row of await stored.orderBy('sequence').execute()) {
    if (!row.mime) continue;
    yield {
      id: row.id,
      path: `${row.isFirmOnly ? FIRM_ONLY : ''}${row.taxYear}/${CATEGORY_NAMES[row.category]}/${fileNameFor(row.title, row.mime)}`,
      open: () => files.open(contentPlace(row), row.contentChecksum),
    };
  }
}

async function* invoicesOf(source: Source, entityId: string): AsyncIterable<ClientFile> {
  const { db } = source;
  const pathOf = (kind: string, { number, issueDate }: { number: string; issueDate: CalendarDate }): string =>
    `${taxYearOf(issueDate)}/Fee invoices/${fileNameFor(`${kind} ${number}`, 'application/pdf')}`;
  for (const invoice of await db
    .selectFrom('invoices')
    .selectAll()
    .where('entityId', '=', entityId)
    .execute()) {
    yield {
      id: invoice.id,
      path: pathOf('Invoice', invoice),
      open: async () => (await invoicePdf(source, invoice)).bytes,
    };
    for (const note of await db
      .selectFrom('creditNotes')
      .selectAll()
      .where('invoiceId', '=', invoice.id)
      .execute()) {
      const open = async (): Promise<Buffer> => (await creditNotePdf(source, invoice, note.id)).bytes;
      yield { id: note.id, path: pathOf('Credit note', note), open };
    }
  }
}

async function* attachmentsOf({ db, keys, files }: Source, entityId: string): AsyncIterable<ClientFile> {
  const posts = await db
    .selectFrom('threadPosts')
    .innerJoin('threads', 'threads.id', 'threadPosts.threadId')
    .selectAll('threadPosts')
    .where('entityId', '=', entityId)
    .where('checksum', 'is not', null)
    .orderBy('sequence')
    .execute();
  for (const post of posts) {
    const { id, storageKey, checksum } = post;
    const file = contentOf(keys, post)?.file;
    if (!file || !storageKey) continue;
    yield {
      id,
      path: `${FIRM_ONLY}${yearOf(post.createdAt)}/Messages/${fileNameFor(file.name, file.mime)}`,
      open: () => files.open({ storageKey, recordId: id }, checksum),
    };
  }
}

/** Every file of one client, by tax year. */
export async function* filesOfClient(
  source: Source,
  entityId: string,
  signedCopies: ZipEntry[],
): AsyncIterable<ClientFile> {
  yield* documentsOf(source, entityId);
  yield* invoicesOf(source, entityId);
  yield* attachmentsOf(source, entityId);
  for (const { path, mtime, open } of signedCopies)
    yield { path: `${yearOf(mtime)}/Signed copies/${path}`, open };
}
