import type { RegisterLink, RegisterProblem } from '@portal/contract';
import { audit } from '../../core/audit';
import { todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { ApiError } from '../../core/errors';
import type { Tx } from '../../core/transaction';
import type { Row } from '../../db/schema';
import { companiesToCheck } from './checks';

const PROBLEMS: Record<RegisterProblem, string> = {
  key_refused: 'Companies House refused the firm’s API key. An admin can replace it under Firm.',
  rate_limited: 'Companies House has been asked too often. Try again in five minutes.',
  down: 'Companies House is not answering. Try again later.',
};

export function registerUnavailable(problem: RegisterProblem): ApiError {
  return new ApiError('register_unavailable', PROBLEMS[problem]);
}

export function findKey({ db }: Pick<Tx, 'db'>, firmId: string): Promise<Row<'registerKeys'> | undefined> {
  return db.selectFrom('registerKeys').selectAll().where('firmId', '=', firmId).executeTakeFirst();
}

export async function describeLink(deps: Dependencies, firmId: string): Promise<RegisterLink> {
  const key = await findKey(deps, firmId);
  const today = todayAt(deps.clock.now());
  const counts = await companiesToCheck(deps.db, firmId)
    .select(({ fn }) => [
      fn.countAll<number>().as('companyCount'),
      fn.countAll<number>().filterWhere('checkedOn', '=', today).as('checkedCount'),
    ])
    .executeTakeFirstOrThrow();
  return { savedAt: key?.savedAt ?? null, problem: key?.problem ?? null, ...counts };
}

export async function saveKey(tx: Tx, firmId: string, apiKey: string): Promise<void> {
  const savedAt = tx.now.toISOString();
  const sealedKey = tx.keys.seal('credentials', firmId, apiKey);
  const columns = { sealedKey, savedAt, problem: null, nextBatchAt: savedAt };
  await tx.db
    .insertInto('registerKeys')
    .values({ firmId, ...columns })
    .onConflict((conflict) => conflict.column('firmId').doUpdateSet(columns))
    .execute();
  await audit(tx, { action: 'register.connected', firmId, subjectId: firmId });
  tx.notices.push({ event: { topic: 'register' }, staffOf: firmId });
}

export async function removeKey(tx: Tx, firmId: string): Promise<void> {
  if (!(await findKey(tx, firmId))) return;
  await tx.db.deleteFrom('registerKeys').where('firmId', '=', firmId).execute();
  await audit(tx, { action: 'register.disconnected', firmId, subjectId: firmId });
  tx.notices.push({ event: { topic: 'register' }, staffOf: firmId });
}
