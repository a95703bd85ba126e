import { insertAll } from '../db/insert-all';
import type { Database, Row } from '../db/schema';
import type { Keys } from './keys';

type Fields = Omit<Row<'auditLog'>, 'hash'>;
type ChainEnd = Pick<Row<'auditLog'>, 'sequence' | 'hash'>;

/** Begins the hash of a row that needs a seal while it is the last. Rows from before seals have no mark. */
const SEALED = 's.';
const START: ChainEnd = { sequence: 0, hash: '' };

/** By transaction. */
const chainEnds = new WeakMap<Database, ChainEnd>();

function chainHash(keys: Keys, previousHash: string, row: Fields, mark: string): string {
  const { sequence, at, firmId, actorId, action, subjectId, relatedId } = row;
  const text = JSON.stringify([previousHash, sequence, at, firmId, actorId, action, subjectId, relatedId]);
  return mark + keys.hash('audit', mark + text);
}

/** A chain alone cannot show that its newest rows were cut off. The seal says which row is last. */
function sealOf(keys: Keys, { hash }: ChainEnd): string {
  return keys.hash('audit', `end ${hash}`);
}

async function readEnd(db: Database, keys: Keys): Promise<ChainEnd & { isWhole: boolean }> {
  // One statement, so that a commit cannot fall between the row and its seal.
  const { auditSeal, sequence, hash } = await db
    .selectFrom('installation')
    .leftJoin('auditLog', (join) =>
      join.on(
        'sequence',
        '=',
        db.selectFrom('auditLog').select((eb) => eb.fn.max('sequence').as('last')),
      ),
    )
    .select(['auditSeal', 'sequence', 'hash'])
    .executeTakeFirstOrThrow();
  const end = sequence === null || hash === null ? START : { sequence, hash };
  return {
    ...end,
    isWhole: auditSeal === null ? !end.hash.startsWith(SEALED) : auditSeal === sealOf(keys, end),
  };
}

/** After a cut it leaves a gap, so that carrying on never hides one. */
async function placeToContinue(db: Database, keys: Keys): Promise<ChainEnd> {
  const end = await readEnd(db, keys);
  return end.isWhole ? end : { sequence: end.sequence + 1, hash: 'cut' };
}

export async function appendToChain(
  tx: Database,
  keys: Keys,
  entries: readonly Omit<Fields, 'sequence'>[],
): Promise<void> {
  if (entries.length === 0) return;
  let end = chainEnds.get(tx) ?? (await placeToContinue(tx, keys));
  const rows = entries.map((entry) => {
    const fields = { sequence: end.sequence + 1, ...entry };
    const row = { hash: chainHash(keys, end.hash, fields, SEALED), ...fields };
    end = row;
    return row;
  });
  await insertAll(tx, 'auditLog', rows);
  chainEnds.set(tx, end);
}

/** The last step of a transaction. */
export async function sealChain(tx: Database, keys: Keys): Promise<void> {
  const end = chainEnds.get(tx);
  if (end)
    await tx
      .updateTable('installation')
      .set({ auditSeal: sealOf(keys, end) })
      .execute();
}

/** The sequence number of the first row that was altered or put in, follows a gap or was cut off, or null if the chain holds. */
export async function findAuditBreak(db: Database, keys: Keys): Promise<number | null> {
  const end = await readEnd(db, keys);
  const beforeStart = await db
    .selectFrom('auditLog')
    .select('sequence')
    .where('sequence', '<=', START.sequence)
    .limit(1)
    .executeTakeFirst();
  if (beforeStart) return beforeStart.sequence;

  let previous = START;
  while (previous.sequence < end.sequence) {
    const rows = await db
      .selectFrom('auditLog')
      .selectAll()
      .where('sequence', '>', previous.sequence)
      .orderBy('sequence')
      .limit(5000)
      .execute();
    if (rows.length === 0) return previous.sequence + 1;
    for (const row of rows) {
      const mark = row.hash.startsWith(SEALED) ? SEALED : '';
      if (row.hash !== chainHash(keys, previous.hash, row, mark)) return row.sequence;
      previous = row;
    }
  }
  return end.isWhole ? null : end.sequence + 1;
}
