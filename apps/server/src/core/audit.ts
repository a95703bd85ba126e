import type { Database, Row } from '../db/schema';
import type { Keys } from './keys';
import type { Tx } from './transaction';

/** Ids and a code only, never personal text, so that erasing a person leaves the log whole. */
export interface AuditEntry {
  action: `${string}.${string}`;
  firmId: string | null;
  subjectId?: string;
  relatedId?: string;
  /** For when the transaction itself proves who is acting, as signing in does. */
  actorId?: string;
}

function chainHash(keys: Keys, previousHash: string, row: Omit<Row<'auditLog'>, 'hash'>): string {
  const { sequence, at, firmId, actorId, action, subjectId, relatedId } = row;
  return keys.hash(
    'audit',
    JSON.stringify([previousHash, sequence, at, firmId, actorId, action, subjectId, relatedId]),
  );
}

type ChainEnd = Pick<Row<'auditLog'>, 'sequence' | 'hash'>;

const START: ChainEnd = { sequence: 0, hash: '' };
const chainEnds = new WeakMap<Database, ChainEnd>();

async function readChainEnd(db: Database): Promise<ChainEnd> {
  const last = db.selectFrom('auditLog').select(['sequence', 'hash']).orderBy('sequence', 'desc').limit(1);
  return (await last.executeTakeFirst()) ?? START;
}

export async function audit(tx: Tx, entry: AuditEntry): Promise<void> {
  const previous = chainEnds.get(tx.db) ?? (await readChainEnd(tx.db));
  const fields = {
    sequence: previous.sequence + 1,
    at: tx.now.toISOString(),
    firmId: entry.firmId,
    actorId: entry.actorId ?? tx.actorId,
    action: entry.action,
    subjectId: entry.subjectId ?? null,
    relatedId: entry.relatedId ?? null,
  };
  const row = { ...fields, hash: chainHash(tx.keys, previous.hash, fields) };
  await tx.db.insertInto('auditLog').values(row).execute();
  chainEnds.set(tx.db, row);
}

/** The sequence number of the first row that was altered or follows a gap, or null if the chain holds. */
export async function findAuditBreak(db: Database, keys: Keys): Promise<number | null> {
  let previous = START;
  for (;;) {
    const rows = await db
      .selectFrom('auditLog')
      .selectAll()
      .where('sequence', '>', previous.sequence)
      .orderBy('sequence')
      .limit(5000)
      .execute();
    if (rows.length === 0) return null;
    for (const row of rows) {
      if (row.hash !== chainHash(keys, previous.hash, row)) return row.sequence;
      previous = row;
    }
  }
}
