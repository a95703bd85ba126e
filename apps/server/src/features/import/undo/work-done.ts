import { SqliteAdapter, sql } from 'kysely';
import type { Database, Engine } from '../../../db/schema';

type Target = 'entities' | 'obligations' | 'users';

interface ForeignKey {
  table: string;
  column: string;
  target: string;
}

/** Rows that come and go with an entity or a person, and so are no sign that anyone has worked on it. */
const BOOKKEEPING = [
  'obligations.entityId',
  'entityClients.entityId',
  'entityClients.userId',
  'entities.ownerId',
  'registerChecks.entityId',
];

const FOREIGN_KEYS: Record<Engine, string> = {
  sqlite: `select t.name as "table", k."from" as "column", k."table" as target
    from sqlite_master t, pragma_foreign_key_list(t.name) k where t.type = 'table'`,
  postgres: `select t.relname as "table", c.attname as "column", target.relname as target
    from pg_constraint k
    join pg_class t on t.oid = k.conrelid
    join pg_class target on target.oid = k.confrelid
    join pg_attribute c on c.attrelid = k.conrelid and c.attnum = k.conkey[1]
    where k.contype = 'f' and pg_table_is_visible(t.oid)`,
};

/** Finds work by the schema's own foreign keys, so that a new kind of record is never overlooked. */
export class WorkFinder {
  private constructor(
    private readonly db: Database,
    private readonly keys: readonly ForeignKey[],
  ) {}

  static async open(db: Database): Promise<WorkFinder> {
    const engine = db.getExecutor().adapter instanceof SqliteAdapter ? 'sqlite' : 'postgres';
    const { rows } = await sql.raw<ForeignKey>(FOREIGN_KEYS[engine]).execute(db);
    return new WorkFinder(
      db,
      rows.filter(({ table, column }) => !BOOKKEEPING.includes(`${table}.${column}`)),
    );
  }

  /** An id for each record, anywhere, that names one of these. */
  async mentions(target: Target, ids: readonly string[]): Promise<string[]> {
    if (ids.length === 0) return [];
    const queries = this.keys
      .filter((key) => key.target === target)
      .map(
        ({ table, column }) =>
          sql`select ${sql.id(column)} as id from ${sql.id(table)} where ${sql.id(column)} in (select id from wanted)`,
      );
    const wanted = sql.join(ids.map((id) => sql`(${id})`));
    const { rows } = await sql<{
      id: string;
    }>`with wanted (id) as (values ${wanted}) ${sql.join(queries, sql` union all `)}`.execute(this.db);
    return rows.map(({ id }) => id);
  }

  /** An entity's id for each record that names it or a deadline of it, and each deadline that someone has touched. */
  async onEntities(entityIds: readonly string[]): Promise<string[]> {
    if (entityIds.length === 0) return [];
    const deadlines = await this.db
      .selectFrom('obligations')
      .selectAll()
      .where('entityId', 'in', entityIds)
      .execute();
    const mentioned = new Set(
      await this.mentions(
        'obligations',
        deadlines.map(({ id }) => id),
      ),
    );
    const touched = deadlines.flatMap(
      ({ id, entityId, rule, doneOn, deletedAt, note, hasOwnLabel, dateSource, stage }) =>
        [
          mentioned.has(id),
          !rule,
          doneOn,
          deletedAt,
          note,
          hasOwnLabel,
          dateSource === 'staff',
          stage !== 'not_started',
        ]
          .filter(Boolean)
          .map(() => entityId),
    );
    return [...touched, ...(await this.mentions('entities', entityIds))];
  }
}
