import {
  type CalendarDate,
  DEADLINE_RULES,
  type DeadlineRule,
  ENTITY_KIND_NAMES,
  formatDate,
  formatYearEnd,
  IMPORT_FIELD_NAMES,
  type ImportField,
  SERVICE_NAMES,
  VAT_PERIOD_NAMES,
} from '@portal/domain';
import type { Caller } from '../../../core/access';
import { audit } from '../../../core/audit';
import type { Dependencies } from '../../../core/dependencies';
import { giveWay } from '../../../core/slices';
import { transact } from '../../../core/transaction';
import { type Batches, csvDownload, textCell } from '../../../http/csv';
import type { Download } from '../../../http/download';
import { type EntityFacts, type EntityRow, factsOf } from '../../entities';
import { withLastFilings } from '../../obligations';
import { TEMPLATE_FIELDS } from './template';

const FIELDS: readonly ImportField[] = [
  ...TEMPLATE_FIELDS,
  'accountsDue',
  'confirmationDue',
  'status',
  'portalId',
];
const PAGE_SIZE = 100;

type Cells = Partial<Record<ImportField, string | number | null>>;

function cellsFor(facts: EntityFacts): Cells {
  // With the month in words, no program can read a date the wrong way round.
  const written = (date: CalendarDate | null): string | null => date && formatDate(date);
  return {
    name: facts.name,
    kind:
      facts.isPublic && facts.kind === 'limited_company'
        ? 'Public limited company'
        : ENTITY_KIND_NAMES[facts.kind],
    companyNumber: facts.companyNumber,
    utr: facts.utr,
    vatNumber: facts.vatNumber,
    accountsOfficeReference: facts.accountsOfficeReference,
    yearEnd: facts.yearEnd && formatYearEnd(facts.yearEnd),
    services: facts.services.map((service) => SERVICE_NAMES[service]).join('; '),
    vatPeriod: facts.vatPeriod && VAT_PERIOD_NAMES[facts.vatPeriod],
    vatYearEnd: facts.vatYearEnd && formatYearEnd(facts.vatYearEnd),
    payday: facts.payday,
    payeFrequency: facts.payeFrequency === 'monthly' ? null : facts.payeFrequency,
    pensionDutiesOn: written(facts.pensionDutiesOn),
    lastReenrolmentOn: written(facts.lastReenrolmentOn),
    tradingSince: written(facts.tradingSince),
    incorporatedOn: written(facts.incorporatedOn),
    lastAccountsTo: written(facts.lastAccountsTo),
    lastConfirmationOn: written(facts.lastConfirmationOn),
    status: facts.registerStatus,
  };
}

/** A row for each contact of each entity. */
async function rowsFor({ db, keys }: Dependencies, entities: EntityRow[]): Promise<string[][]> {
  const ids = entities.map(({ id }) => id);
  const contacts = await db
    .selectFrom('entityClients')
    .innerJoin('users', 'users.id', 'entityClients.userId')
    .select(['entityId', 'name', 'email'])
    .where('entityId', 'in', ids)
    .where('leftAt', 'is', null)
    .orderBy('email')
    .execute();
  const staff = await db
    .selectFrom('users')
    .select(['id', 'name', 'email'])
    .where(
      'id',
      'in',
      entities.map(({ accountantId }) => accountantId ?? ''),
    )
    .execute();
  const filings = await db
    .selectFrom('obligations')
    .selectAll()
    .where('entityId', 'in', ids)
    .where('rule', 'in', DEADLINE_RULES)
    .orderBy('periodEnd')
    .execute();

  return entities.flatMap((entity) => {
    const own = filings
      .filter(({ entityId }) => entityId === entity.id)
      .map((row) => ({ ...row, isHeld: false, hasAmount: false }));
    const registerDate = (rule: DeadlineRule): string | null => {
      const open = own.find((row) => row.rule === rule && !row.doneOn && !row.deletedAt);
      return open?.dateSource === 'register' ? formatDate(open.dueDate) : null;
    };
    const accountant = staff.find(({ id }) => id === entity.accountantId);
    const shared: Cells = {
      ...cellsFor(withLastFilings(factsOf(keys, entity), own)),
      accountsDue: registerDate('annual_accounts'),
      confirmationDue: registerDate('confirmation_statement'),
      accountant: accountant?.name,
      accountantEmail: accountant?.email,
      portalId: entity.id,
    };
    const people = contacts.filter(({ entityId }) => entityId === entity.id);
    const rows = people.map(({ name, email }): Cells => ({ ...shared, contactName: name, email }));
    // A Personal entity whose owner has gone is nobody's.
    return (rows.length > 0 || entity.ownerId ? rows : [shared]).map((cells) =>
      FIELDS.map((field) => textCell(String(cells[field] ?? ''))),
    );
  });
}

async function* pages(deps: Dependencies, firmId: string): Batches {
  const current = deps.db
    .selectFrom('entities')
    .selectAll()
    .where('firmId', '=', firmId)
    .where('endedOn', 'is', null)
    .orderBy('sortName')
    .orderBy('id')
    .limit(PAGE_SIZE);
  let entities = await current.execute();
  for (let last = entities.at(-1); last; last = entities.at(-1)) {
    const { sortName, id } = last;
    yield await rowsFor(deps, entities);
    await giveWay();
    entities = await current
      .where(({ eb, refTuple, tuple }) => eb(refTuple('sortName', 'id'), '>', tuple(sortName, id)))
      .execute();
  }
}

export async function exportClients(deps: Dependencies, { userId, firmId }: Caller): Promise<Download> {
  await transact(deps, userId, (tx) => audit(tx, { action: 'client_list.exported', firmId }));
  return csvDownload(
    'Clients.csv',
    FIELDS.map((field) => IMPORT_FIELD_NAMES[field]),
    pages(deps, firmId),
  );
}
