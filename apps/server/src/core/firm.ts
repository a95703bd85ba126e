import type { Database, Row } from '../db/schema';

/** The firm that this installation serves, or undefined before set-up. */
export function findFirm(db: Database): Promise<Row<'firms'> | undefined> {
  return db.selectFrom('firms').selectAll().orderBy('createdAt').limit(1).executeTakeFirst();
}
