import type { Nullable, SelectQueryBuilder } from 'kysely';
import type { Tx } from '../../core/transaction';
import type { Database, Row, Schema } from '../../db/schema';

type Joined = Omit<Schema, 'registerChecks'> & { registerChecks: Nullable<Schema['registerChecks']> };

/** The firm's current companies, each with the last check of the number that it has now. */
export function companiesToCheck(
  db: Database,
  firmId: string,
): SelectQueryBuilder<Joined, 'entities' | 'registerChecks', object> {
  return db
    .selectFrom('entities')
    .leftJoin('registerChecks', (join) =>
      join
        .onRef('entityId', '=', 'entities.id')
        .onRef('registerChecks.companyNumber', '=', 'entities.companyNumber'),
    )
    .where('firmId', '=', firmId)
    .where('entities.companyNumber', 'is not', null)
    .where('endedOn', 'is', null);
}

export const NO_NEWS = { newsId: null, news: null, reading: null, isIgnored: 0 } as const;

export async function saveCheck(tx: Tx, check: Row<'registerChecks'>): Promise<void> {
  await tx.db
    .insertInto('registerChecks')
    .values(check)
    .onConflict((conflict) => conflict.column('entityId').doUpdateSet(check))
    .execute();
}

export async function eraseRegisterChecks(tx: Tx, entityId: string): Promise<void> {
  await tx.db.deleteFrom('registerChecks').where('entityId', '=', entityId).execute();
}
