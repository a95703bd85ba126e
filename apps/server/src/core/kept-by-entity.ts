import { isDeepStrictEqual } from 'node:util';
import { compileOnce } from '../db/compile-once';
import type { Dependencies } from './dependencies';
import { giveWay } from './slices';
import { type Order, replaceSorted } from './sorted';

const ENTITIES_A_QUERY = 500;

export interface Kept<Item> {
  /** The same list until an item changes, so what is worked out from it can be kept beside it. */
  sorted: readonly Item[];
  byEntity: ReadonlyMap<string, readonly Item[]>;
}

const selectChanges = compileOnce((db, after: string) =>
  db
    .selectFrom('entityChanges')
    .selectAll()
    .where((eb) => eb('sequence', '>', eb.cast<number>(eb.val(after), 'bigint')))
    .orderBy('sequence'),
);

/**
 * Items drawn from each of a firm's entities, held in memory in order. Every read first asks the database which
 * entities have changed since the last, and reloads those, so it is never stale, whichever process writes.
 */
export class KeptByEntity<Item extends { entityId: string }> {
  private sorted: readonly Item[] = [];
  private readonly byEntity = new Map<string, Item[]>();
  private seen: { sequence: number; returnCount: number } | undefined;
  private turn: Promise<unknown> = Promise.resolve();

  /** `load` is also given entities that are gone or another firm's, and must leave those out. */
  constructor(
    private readonly deps: Pick<Dependencies, 'db' | 'cluster'>,
    private readonly firmId: string,
    private readonly load: (entityIds: string[]) => Promise<Item[]>,
    private readonly order: Order<Item>,
  ) {}

  read(): Promise<Kept<Item>> {
    const reading = this.turn.then(() => this.refresh());
    this.turn = reading.catch(() => {});
    return reading;
  }

  /** With no sequence, all of them. The new one is read before the entities, so no change can fall between. */
  private async findChanged(
    sequence: number | undefined,
  ): Promise<{ sequence: number; entityIds: string[] }> {
    const { db } = this.deps;
    if (sequence !== undefined) {
      const changes = await selectChanges(db, String(sequence));
      return {
        sequence: changes.at(-1)?.sequence ?? sequence,
        entityIds: changes.map(({ entityId }) => entityId),
      };
    }
    const { last } = await db
      .selectFrom('entityChanges')
      .select((eb) => eb.fn.max('sequence').as('last'))
      .executeTakeFirstOrThrow();
    const entities = await db.selectFrom('entities').select('id').where('firmId', '=', this.firmId).execute();
    const ids = new Set([...entities.map(({ id }) => id), ...this.byEntity.keys()]);
    // In order of id, each batch reads its own stretch of every index.
    return { sequence: last ?? 0, entityIds: [...ids].sort() };
  }

  private async refresh(): Promise<Kept<Item>> {
    // A database that has come back may lack its latest commits, and will give their sequences out again.
    const { returnCount } = this.deps.cluster;
    const since = this.seen?.returnCount === returnCount ? this.seen.sequence : undefined;
    const { sequence, entityIds } = await this.findChanged(since);
    const added: Item[] = [];
    for (let start = 0; start < entityIds.length; start += ENTITIES_A_QUERY) {
      if (start > 0) await giveWay();
      for (const item of await this.load(entityIds.slice(start, start + ENTITIES_A_QUERY))) added.push(item);
    }
    if (entityIds.length > 0) this.replace(entityIds, added);
    this.seen = { sequence, returnCount };
    return { sorted: this.sorted, byEntity: this.byEntity };
  }

  private replace(entityIds: readonly string[], added: readonly Item[]): void {
    const { byEntity } = this;
    const removed = entityIds.flatMap((id) => byEntity.get(id) ?? []);
    if (isDeepStrictEqual(removed, added)) return;
    this.sorted = replaceSorted(this.sorted, removed, added, this.order);
    for (const id of entityIds) byEntity.delete(id);
    for (const item of added) byEntity.set(item.entityId, (byEntity.get(item.entityId) ?? []).concat(item));
  }
}
