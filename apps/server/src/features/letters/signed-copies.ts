import { randomUUID } from 'node:crypto';
import { signedCopyName } from '@portal/domain';
import { DAY_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/errors';
import type { FilePlace } from '../../core/files';
import { enqueue, type JobKind } from '../../core/jobs';
import { type Tx, transact } from '../../core/transaction';
import type { Database, Row } from '../../db/schema';
import type { Download } from '../../http/download';
import type { ZipEntry } from '../documents';
import { readOriginal } from './original';
import { type LetterRecord, recordChange } from './rows';
import { certificateFacts } from './sealing/certificate-facts';
import type { Sealer } from './sealing/sealer';

type CopyRow = Row<'signedCopies'>;

const SEAL_JOB = { kind: 'sealSignedCopy' };
const KEEP_TRYING_MS = 365 * DAY_MS;

function placeOf({ id, storageKey }: CopyRow): FilePlace {
  return { storageKey, recordId: id };
}

function requireCopy(db: Database, id: string): Promise<CopyRow> {
  return db.selectFrom('signedCopies').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/** Commits with the last signature, so a crash before the sealing loses nothing. */
export async function orderSignedCopy(tx: Tx, firmId: string, letter: LetterRecord): Promise<void> {
  const id = randomUUID();
  const added = await tx.db
    .insertInto('signedCopies')
    .values({
      id,
      letterId: letter.id,
      signatureCount: letter.signers.length,
      storageKey: [firmId, letter.entityId, 'signed', id].join('/'),
      sizeBytes: 0,
    })
    // A signer who was added and then taken off again leaves the earlier copy right.
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (added) await enqueue(tx, SEAL_JOB as JobKind<string>, id, KEEP_TRYING_MS);
}

/** A copy is sealed once: by its job, or sooner for someone who asks for it. */
export class SignedCopies {
  readonly #inHand = new Map<string, Promise<CopyRow>>();

  readonly job: JobKind<string> = {
    ...SEAL_JOB,
    run: async (_deps, id) => {
      await this.#sealed(id);
    },
  };

  constructor(
    private readonly deps: Dependencies,
    private readonly sealer: Sealer,
  ) {}

  async download(letter: LetterRecord): Promise<Download> {
    const { id } = await this.deps.db
      .selectFrom('signedCopies')
      .select('id')
      .where('letterId', '=', letter.id)
      .orderBy('signatureCount', 'desc')
      .executeTakeFirstOrThrow(() => new ApiError('not_found', 'There is no signed copy of this.'));
    const copy = await this.#sealed(id);
    return {
      mime: 'application/pdf',
      fileName: signedCopyName(letter),
      sizeBytes: copy.sizeBytes,
      bytes: await this.deps.files.open(placeOf(copy), copy.checksum),
    };
  }

  /** The latest copy of each letter that was ever fully signed. */
  async allOf(entityId: string): Promise<ZipEntry[]> {
    const { db, files } = this.deps;
    const rows = await db
      .selectFrom('signedCopies')
      .innerJoin('letters', 'letters.id', 'signedCopies.letterId')
      .select(['signedCopies.id', 'letterId', 'kind', 'title', 'sentAt'])
      .where('entityId', '=', entityId)
      .orderBy('sequence')
      .orderBy('signatureCount')
      .execute();
    const entries: ZipEntry[] = [];
    for (const row of new Map(rows.map((each) => [each.letterId, each])).values()) {
      const copy = await this.#sealed(row.id);
      entries.push({
        path: signedCopyName(row),
        sizeBytes: copy.sizeBytes,
        mtime: new Date(row.sentAt),
        open: () => files.open(placeOf(copy), copy.checksum),
      });
    }
    return entries;
  }

  #sealed(id: string): Promise<CopyRow> {
    const work = this.#inHand.get(id) ?? this.#sealIfNeeded(id).finally(() => this.#inHand.delete(id));
    this.#inHand.set(id, work);
    return work;
  }

  async #sealIfNeeded(id: string): Promise<CopyRow> {
    const { deps } = this;
    const copy = await requireCopy(deps.db, id);
    if (copy.checksum) return copy;

    const facts = await certificateFacts(deps, copy);
    const { letter, firmId } = facts;
    const bytes = await this.sealer.seal(facts, await readOriginal(deps, letter));
    const file = await deps.files.stage(placeOf(copy), [bytes]);
    const columns = { checksum: file.checksum, sizeBytes: bytes.length };
    return transact(deps, null, async (tx) => {
      // Another server may have sealed it meanwhile, and someone may be reading that file.
      const latest = await requireCopy(tx.db, id);
      if (latest.checksum) return latest;
      await file.publish();
      await tx.db.updateTable('signedCopies').set(columns).where('id', '=', id).execute();
      await recordChange(tx, firmId, letter, 'letter.sealed', id);
      return { ...copy, ...columns };
    }).finally(file.discard);
  }
}
