import { MAX_FILE_BYTES } from '@portal/domain';
import pLimit from 'p-limit';
import type { Dependencies } from '../../core/dependencies';
import { isDiskFull } from '../../core/disk-full';
import { messageOf } from '../../core/errors';
import type { SealedFile } from '../../core/files';
import { type Tx, transact } from '../../core/transaction';
import { StorageUnavailableError } from '../../ports/storage';
import type { Drawing, ThumbnailDrawer } from './draw-thumbnail';
import {
  announce,
  contentPlace,
  type DocumentRow,
  findRow,
  type Person,
  requireDocument,
  thumbnailPlace,
  updateRow,
} from './rows';

/** The backlog takes one at a time, which leaves one for a person who is waiting. */
const AT_ONCE = 2;

/** An attempt that ends is final. This stops a file that brings the process down from doing so for ever. */
const MAX_ATTEMPTS = 3;

const LARGE_BYTES = 1024 * 1024;

type Outcome = { file: SealedFile; pageCount: number } | 'locked' | 'none';

export async function keepThumbnail(tx: Tx, id: string, outcome: Outcome): Promise<void> {
  const row = await findRow(tx.db, id);
  if (row?.thumbnail !== 'pending') return;
  if (typeof outcome === 'string') {
    await updateRow(tx, row, { thumbnail: outcome });
  } else {
    const { file, pageCount } = outcome;
    await file.publish();
    await updateRow(tx, row, { thumbnail: 'ready', thumbnailChecksum: file.checksum, pageCount });
  }
  const entity = tx.db.selectFrom('entities').select('firmId').where('id', '=', row.entityId);
  announce(tx, (await entity.executeTakeFirstOrThrow()).firmId, row);
}

/** The documents marked `pending` are the queue, so it survives a restart and never holds up other jobs. */
export class Thumbnails {
  readonly #limit = pLimit(AT_ONCE);
  readonly #inHand = new Map<string, Promise<void>>();
  /** Large files take turns in one buffer, or a run of them would pile up waiting to be collected. */
  readonly #largeInTurn = pLimit(1);
  #largeMemory: SharedArrayBuffer | undefined;
  #drawer: Promise<ThumbnailDrawer> | undefined;
  #isStopped = false;

  constructor(private readonly deps: Dependencies) {}

  async makePending(): Promise<void> {
    while (!this.#isStopped) {
      const next = await this.deps.db
        .selectFrom('documents')
        .select('id')
        .where('thumbnail', '=', 'pending')
        .where('state', '=', 'done')
        .orderBy('sequence', 'desc')
        .limit(1)
        .executeTakeFirst();
      if (!next) return;
      await this.make(next.id);
    }
  }

  /** Resolves once the document's thumbnail is no longer pending. */
  make(id: string): Promise<void> {
    const making =
      this.#inHand.get(id) ?? this.#limit(() => this.#make(id)).finally(() => this.#inHand.delete(id));
    this.#inHand.set(id, making);
    return making;
  }

  /** The document, once its thumbnail has been tried. Only that shows whether it needs a password. */
  async requireTried(person: Person, id: string): Promise<DocumentRow> {
    const row = await requireDocument(this.deps.db, person, id);
    if (row.state !== 'done' || row.thumbnail !== 'pending') return row;
    await this.make(id);
    return requireDocument(this.deps.db, person, id);
  }

  /** Lets those in hand finish, and leaves the rest for the next start. */
  async close(): Promise<void> {
    this.#isStopped = true;
    await Promise.allSettled(this.#inHand.values());
    await (await this.#drawer?.catch(() => undefined))?.close();
  }

  async #make(id: string): Promise<void> {
    const { deps } = this;
    const row = this.#isStopped ? undefined : await findRow(deps.db, id);
    if (row?.thumbnail !== 'pending') return;
    await updateRow(deps, row, { thumbnailAttempts: row.thumbnailAttempts + 1 });

    const outcome = await this.#stage(row).catch(async (error: unknown) => {
      if (error instanceof StorageUnavailableError || isDiskFull(error)) {
        // That is no fault of the file's, so it does not count as an attempt.
        await updateRow(deps, row, { thumbnailAttempts: row.thumbnailAttempts });
        throw error;
      }
      deps.log.warn(`Document ${id} gets no thumbnail: ${messageOf(error)}`);
      return 'none' as const;
    });
    try {
      await transact(deps, null, (tx) => keepThumbnail(tx, id, outcome));
    } finally {
      if (typeof outcome !== 'string') await outcome.file.discard();
    }
  }

  async #stage(row: DocumentRow): Promise<Outcome> {
    if (row.thumbnailAttempts >= MAX_ATTEMPTS) throw new Error('every attempt was cut short');
    const drawing = await this.#draw(row);
    if (drawing === 'locked') return drawing;
    const file = await this.deps.files.stage(thumbnailPlace(row), [drawing.jpeg]);
    return { file, pageCount: drawing.pageCount };
  }

  #draw(row: DocumentRow): Promise<Drawing> {
    if (row.sizeBytes < LARGE_BYTES) return this.#drawIn(new ArrayBuffer(row.sizeBytes), row);
    return this.#largeInTurn(() => {
      this.#largeMemory ??= new SharedArrayBuffer(MAX_FILE_BYTES);
      return this.#drawIn(this.#largeMemory, row);
    });
  }

  async #drawIn(memory: ArrayBufferLike, row: DocumentRow): Promise<Drawing> {
    if (!row.mime) throw new Error('it has no content');
    this.#drawer ??= import('./draw-thumbnail').then(({ ThumbnailDrawer }) => new ThumbnailDrawer());
    const drawer = await this.#drawer;
    const bytes = new Uint8Array(memory, 0, row.sizeBytes);
    let offset = 0;
    for await (const chunk of await this.deps.files.open(contentPlace(row), row.contentChecksum)) {
      bytes.set(chunk, offset);
      offset += chunk.length;
    }
    return drawer.draw(bytes, row.mime);
  }
}
