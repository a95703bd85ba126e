import type { Contact, Entity, EntitySummary } from '@portal/contract';
import type { CalendarDate } from '@portal/domain';
import type { Tx } from '../../core/transaction';
import type { Database } from '../../db/schema';
import { loadSeries, loadWorkloads, withLastFilings } from '../obligations';
import { type EntityRow, factsOf } from './rows';

type Reader = Pick<Tx, 'db' | 'keys'>;
type Basics = Omit<EntitySummary, 'overdueCount' | 'nextTask'>;

async function loadClients(db: Database, rows: readonly EntityRow[]): Promise<Map<string, Contact[]>> {
  const entityIds = rows.map((row) => row.id);
  const links = await db
    .selectFrom('entityClients')
    .innerJoin('users', 'users.id', 'entityClients.userId')
    .select(['entityId', 'id', 'name', 'email'])
    .where('entityId', 'in', entityIds)
    .orderBy('sortName')
    .orderBy('id')
    .execute();
  const clients = new Map(entityIds.map((id): [string, Contact[]] => [id, []]));
  for (const { entityId, ...contact } of links) clients.get(entityId)?.push(contact);
  return clients;
}

async function loadAccountants(db: Database, rows: readonly EntityRow[]): Promise<Contact[]> {
  const ids = [...new Set(rows.flatMap((row) => row.accountantId ?? []))];
  if (ids.length === 0) return [];
  return db.selectFrom('users').select(['id', 'name', 'email']).where('id', 'in', ids).execute();
}

/** Loads the contacts of all the rows together, and returns what describes any one of them. */
async function describer(
  { db, keys }: Reader,
  rows: readonly EntityRow[],
): Promise<(row: EntityRow) => Basics> {
  const clientsByEntity = await loadClients(db, rows);
  const accountants = await loadAccountants(db, rows);
  return (row) => {
    const { kind, name, companyNumber, utr, vatNumber, yearEnd, registerStatus } = factsOf(keys, row);
    const clients = clientsByEntity.get(row.id) ?? [];
    return {
      id: row.id,
      firmId: row.firmId,
      kind,
      name,
      companyNumber,
      utr,
      vatNumber,
      yearEnd,
      registerStatus,
      endedOn: row.endedOn,
      erasedOn: row.erasedOn,
      clientIds: clients.map((client) => client.id),
      clients,
      accountantId: row.accountantId,
      accountant: accountants.find((accountant) => accountant.id === row.accountantId) ?? null,
    };
  };
}

export async function toSummaries(
  reader: Reader,
  rows: readonly EntityRow[],
  today: CalendarDate,
): Promise<EntitySummary[]> {
  if (rows.length === 0) return [];
  const describe = await describer(reader, rows);
  const entityIds = rows.map((row) => row.id);
  const workloads = await loadWorkloads(reader.db, entityIds, today);
  return rows.map((row) => ({ ...describe(row), overdueCount: 0, nextTask: null, ...workloads.get(row.id) }));
}

export async function toEntity(reader: Reader, row: EntityRow): Promise<Entity> {
  const describe = await describer(reader, [row]);
  const facts = withLastFilings(factsOf(reader.keys, row), await loadSeries(reader.db, row.id));
  return { ...describe(row), ...facts, version: row.version };
}
