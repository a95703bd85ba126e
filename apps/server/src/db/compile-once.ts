import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './schema';

/**
 * For queries that run on every request: builds the SQL once for each database, and afterwards only
 * swaps the values in. `build` must use its arguments as query values and nothing else.
 */
export function compileOnce<Values extends string[], Result>(
  build: (db: Database, ...values: Values) => Compilable<Result>,
): (db: Database, ...values: Values) => Promise<Result[]> {
  const compiled = new WeakMap<Database, { query: CompiledQuery<Result>; slots: number[] }>();

  return async (db, ...values) => {
    let entry = compiled.get(db);
    if (!entry) {
      const markers = values.map((_, index) => `\0${index}`) as Values;
      const query = build(db, ...markers).compile();
      entry = { query, slots: query.parameters.map((value) => markers.indexOf(value as string)) };
      compiled.set(db, entry);
    }
    const { query, slots } = entry;
    const parameters = slots.map((slot, index) => (slot < 0 ? query.parameters[index] : values[slot]));
    return (await db.executeQuery<Result>({ ...query, parameters })).rows;
  };
}
