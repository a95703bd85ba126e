import { sql } from 'kysely';
import { firstTables } from './migrations/0001-first-tables';
import { documents } from './migrations/0002-documents';
import { idChecks } from './migrations/0003-id-checks';
import { letters } from './migrations/0004-letters';
import { firmDetails } from './migrations/0005-firm-details';
import { invoices } from './migrations/0006-invoices';
import { payments } from './migrations/0007-payments';
import { bookings } from './migrations/0008-bookings';
import { accountSecurity } from './migrations/0009-account-security';
import { notifications } from './migrations/0010-notifications';
import { leavers } from './migrations/0011-leavers';
import { feedsAndAccent } from './migrations/0012-feeds-and-accent';
import { services } from './migrations/0013-services';
import { workStages } from './migrations/0014-work-stages';
import { taxPayments } from './migrations/0015-tax-payments';
import { imports } from './migrations/0016-imports';
import { companyRegister } from './migrations/0017-company-register';
import { requests } from './migrations/0018-requests';
import { messages } from './migrations/0019-messages';
import { processes } from './migrations/0020-processes';
import { backups } from './migrations/0021-backups';
import { entityChanges } from './migrations/0022-entity-changes';
import { longWork } from './migrations/0023-long-work';
import { noDateIndex } from './migrations/0024-no-date-index';
import { lateApprovals } from './migrations/0025-late-approvals';
import type { Database, Engine } from './schema';
import { fixStatistics } from './sqlite-statistics';

export type Migrations = Record<string, (engine: Engine) => string[]>;

/** In order. One that has landed is never edited. */
export const MIGRATIONS: Migrations = {
  '0001-first-tables': firstTables,
  '0002-documents': documents,
  '0003-id-checks': idChecks,
  '0004-letters': letters,
  '0005-firm-details': firmDetails,
  '0006-invoices': invoices,
  '0007-payments': payments,
  '0008-bookings': bookings,
  '0009-account-security': accountSecurity,
  '0010-notifications': notifications,
  '0011-leavers': leavers,
  '0012-feeds-and-accent': feedsAndAccent,
  '0013-services': services,
  '0014-work-stages': workStages,
  '0015-tax-payments': taxPayments,
  '0016-imports': imports,
  '0017-company-register': companyRegister,
  '0018-requests': requests,
  '0019-messages': messages,
  '0020-processes': processes,
  '0021-backups': backups,
  '0022-entity-changes': entityChanges,
  '0023-long-work': longWork,
  '0024-no-date-index': noDateIndex,
  '0025-late-approvals': lateApprovals,
};

export class NewerDataError extends Error {}

/** Applies what is missing, each in its own transaction. Two processes may do this at once. */
export async function migrate(db: Database, engine: Engine, migrations = MIGRATIONS): Promise<void> {
  const applied = await db.transaction().execute(async (tx) => {
    await sql`create table if not exists migrations (name text primary key)`.execute(tx);
    return tx.selectFrom('migrations').select('name').execute();
  });
  if (applied.some(({ name }) => !(name in migrations))) throw new NewerDataError();

  for (const [name, statementsFor] of Object.entries(migrations)) {
    await db.transaction().execute(async (tx) => {
      const isDue = await tx
        .insertInto('migrations')
        .values({ name })
        .onConflict((conflict) => conflict.doNothing())
        .returning('name')
        .executeTakeFirst();
      if (!isDue) return;
      for (const statement of statementsFor(engine)) await sql.raw(statement).execute(tx);
    });
  }
  if (engine === 'sqlite') await fixStatistics(db);
}
