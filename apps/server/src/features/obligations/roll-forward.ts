import type { Dependencies } from '../../core/dependencies';
import { untilNoneLeft } from '../../core/slices';
import { type Tx, transact } from '../../core/transaction';
import { carryOut, planFrom } from './series';
import { loadForPlanning, type StoredRow } from './stored-series';

/** Each plan moves `rollsOn` past today, so a run that is cut short or made twice does no harm. */
async function rollBatch(tx: Tx, limit: number): Promise<number> {
  const entities = await tx.db
    .selectFrom('entities')
    .selectAll()
    .where('rollsOn', '<=', tx.today)
    .orderBy('rollsOn')
    .limit(limit)
    .execute();
  const since = entities[0]?.rollsOn;
  if (!since) return 0;

  const rowsByEntity = new Map(entities.map(({ id }): [string, StoredRow[]] => [id, []]));
  for (const row of await loadForPlanning(tx.db, [...rowsByEntity.keys()], since)) {
    rowsByEntity.get(row.entityId)?.push(row);
  }
  const plans = entities.map((entity) =>
    planFrom(entity, rowsByEntity.get(entity.id) ?? [], tx.today, {
      haveFactsChanged: false,
      filingRules: [],
    }),
  );
  await carryOut(tx, plans);
  return entities.length;
}

/** Adds the deadlines that have come into view, and any that fell due while the server was off. */
export async function rollForward(deps: Dependencies): Promise<void> {
  await untilNoneLeft((limit) => transact(deps, null, (tx) => rollBatch(tx, limit)));
}
