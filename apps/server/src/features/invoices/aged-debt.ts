import type { Debt, Debtor, OutputOf } from '@portal/contract';
import {
  addDays,
  type CalendarDate,
  DEBT_AGE_DAYS,
  DEBT_AGES,
  type DebtAge,
  type Pence,
} from '@portal/domain';
import { type AliasedRawBuilder, type SqlBool, sql } from 'kysely';
import { invalidCursor } from '../../core/paging';
import type { Database } from '../../db/schema';
import { balanceWhere, IS_OWED } from './list-invoices';

type Sums = Record<DebtAge | 'balancePence', Pence> & { invoiceCount: number };

function sumsAt(today: CalendarDate): AliasedRawBuilder<Pence, keyof Sums>[] {
  const byAge = DEBT_AGES.map((age) => {
    const [first, last] = DEBT_AGE_DAYS[age];
    const earliest = last === null ? '0000' : addDays(today, -last);
    const latest = first === null ? '9999' : addDays(today, -first);
    return balanceWhere(sql<SqlBool>`"dueDate" between ${earliest} and ${latest}`).as(age);
  });
  return [...byAge, balanceWhere(IS_OWED).as('balancePence'), sql<Pence>`count(*)`.as('invoiceCount')];
}

function toDebt({ invoiceCount, balancePence, ...sums }: Sums): Debt {
  const penceByAge = Object.fromEntries(DEBT_AGES.map((age) => [age, sums[age]])) as Debt['penceByAge'];
  return { invoiceCount, balancePence, penceByAge };
}

/** Largest balance first. With no `page`, every one. */
export async function listDebtors(
  db: Database,
  firmId: string,
  today: CalendarDate,
  page?: { cursor?: string; limit: number },
): Promise<Debtor[]> {
  let debts = db
    .selectFrom('invoices')
    .select(['entityId', ...sumsAt(today)])
    .where('firmId', '=', firmId)
    .where(IS_OWED)
    .groupBy('entityId')
    .orderBy('balancePence', 'desc')
    .orderBy('entityId', 'desc');
  if (page?.cursor) {
    const [, balancePence, entityId] = /^(\d{1,15})\.([\w-]{1,64})$/.exec(page.cursor) ?? [];
    if (!entityId) throw invalidCursor();
    debts = debts.having(
      sql<SqlBool>`(sum("balancePence"), "entityId") < (${Number(balancePence)}, ${entityId})`,
    );
  }
  const rows = await db
    .selectFrom((page ? debts.limit(page.limit) : debts).as('debts'))
    .innerJoin('entities', 'entities.id', 'debts.entityId')
    .selectAll('debts')
    .select('entities.name as entityName')
    .orderBy('balancePence', 'desc')
    .orderBy('entityId', 'desc')
    .execute();
  return rows.map((row) => ({ entityId: row.entityId, entityName: row.entityName, ...toDebt(row) }));
}

export async function agedDebt(
  db: Database,
  firmId: string,
  today: CalendarDate,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<OutputOf<'getAgedDebt'>> {
  const debtors = await listDebtors(db, firmId, today, { cursor, limit: limit + 1 });
  const total = await db
    .selectFrom('invoices')
    .select([sql<number>`count(distinct "entityId")`.as('entityCount'), ...sumsAt(today)])
    .where('firmId', '=', firmId)
    .where(IS_OWED)
    .executeTakeFirstOrThrow();
  const last = debtors.length > limit ? debtors[limit - 1] : undefined;
  return {
    items: debtors.slice(0, limit),
    nextCursor: last ? `${last.balancePence}.${last.entityId}` : null,
    total: { ...toDebt(total), entityCount: total.entityCount },
    today,
  };
}
