import { randomUUID } from 'node:crypto';
import type { RegisterProblem } from '@portal/contract';
import { HOUR_MS, MINUTE_MS, timestampAfter, todayAt } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { giveWay } from '../../core/slices';
import { type Tx, transact } from '../../core/transaction';
import type { Row } from '../../db/schema';
import type { CompanyRegister, RegisterAnswer } from '../../ports/company-register';
import { companiesToCheck, NO_NEWS, saveCheck } from './checks';
import { newsIn, takeEntry } from './compare';

/** Companies House allows 600 requests in five minutes. A batch a minute leaves a third of them for look-ups. */
const BATCH_SIZE = 80;
const REST_MS: Record<RegisterProblem, number> = {
  rate_limited: 5 * MINUTE_MS,
  down: 5 * MINUTE_MS,
  key_refused: HOUR_MS,
};
/** Fewer in a row are taken for faults in those companies' own records. */
const FAILURES_IN_AN_OUTAGE = 3;

interface Company {
  entityId: string;
  companyNumber: string;
}

/** Takes what needs no one's say, and keeps the rest for staff. */
export async function recordAnswer(tx: Tx, company: Company, { entry }: RegisterAnswer): Promise<void> {
  const { entityId, companyNumber } = company;
  const entity = await tx.db.selectFrom('entities').selectAll().where('id', '=', entityId).executeTakeFirst();
  if (entity?.companyNumber !== companyNumber || entity.endedOn) return;
  const last = await tx.db
    .selectFrom('registerChecks')
    .selectAll()
    .where((eb) => eb.and({ entityId, companyNumber }))
    .executeTakeFirst();
  const check = { ...NO_NEWS, checkedOn: null, ...last, ...company, triedAt: tx.now.toISOString() };
  if (entry === undefined) return saveCheck(tx, check);

  const sentences = entry ? await newsIn(tx, entity, entry) : ['No company has this number.'];
  const news = sentences.length > 0 ? JSON.stringify(sentences) : null;
  if (entry && !news) await takeEntry(tx, entity, entry);
  const standing = news === check.news ? check : { ...NO_NEWS, news, newsId: news && randomUUID() };
  const reading = news && entry && JSON.stringify(entry);
  await saveCheck(tx, { ...check, ...standing, reading, checkedOn: tx.today });
  if (news !== check.news) tx.notices.push({ event: { topic: 'register' }, staffOf: entity.firmId });
}

function nextBatch({ db, clock }: Dependencies, firmId: string): Promise<Company[]> {
  const now = clock.now();
  return companiesToCheck(db, firmId)
    .select(['entities.id as entityId', 'entities.companyNumber'])
    .$narrowType<{ companyNumber: string }>()
    .where((eb) => eb(eb.fn.coalesce('checkedOn', eb.val('')), '!=', todayAt(now)))
    .where((eb) => eb(eb.fn.coalesce('triedAt', eb.val('')), '<=', timestampAfter(now, -HOUR_MS)))
    .orderBy('triedAt', (order) => order.asc().nullsFirst())
    .limit(BATCH_SIZE)
    .execute();
}

/** Checks every company once a day, from midnight in London, and a new one within the minute. */
export class DailyCheck {
  #isStopped = false;

  constructor(
    private readonly deps: Dependencies,
    private readonly register: CompanyRegister,
  ) {}

  async run(): Promise<void> {
    const now = this.deps.clock.now().toISOString();
    const keys = this.deps.db.selectFrom('registerKeys').selectAll().where('nextBatchAt', '<=', now);
    for (const key of await keys.execute()) await this.#runBatch(key);
  }

  stop(): void {
    this.#isStopped = true;
  }

  async #runBatch(key: Row<'registerKeys'>): Promise<void> {
    const { firmId, sealedKey } = key;
    const { deps } = this;
    const companies = await nextBatch(deps, firmId);
    if (companies.length === 0) return;
    const endAt = timestampAfter(deps.clock.now(), MINUTE_MS);
    await deps.db
      .updateTable('registerKeys')
      .set({ nextBatchAt: endAt })
      .where('firmId', '=', firmId)
      .execute();

    const problem = await this.#check(deps.keys.unseal(firmId, sealedKey), companies, endAt);
    await transact(deps, null, async (tx) => {
      await tx.db
        .updateTable('registerKeys')
        .set({ problem, ...(problem && { nextBatchAt: timestampAfter(tx.now, REST_MS[problem]) }) })
        .where((eb) => eb.and({ firmId, sealedKey }))
        .execute();
      tx.notices.push({ event: { topic: 'register' }, staffOf: firmId });
    });
  }

  /** Resolves to what stopped it early. */
  async #check(
    apiKey: string,
    companies: readonly Company[],
    endAt: string,
  ): Promise<RegisterProblem | null> {
    let failures = 0;
    for (const company of companies) {
      if (this.#isStopped || this.deps.clock.now().toISOString() >= endAt) break;
      const answer = await this.register(apiKey, company.companyNumber);
      if (answer.problem && answer.problem !== 'down') return answer.problem;
      await transact(this.deps, null, (tx) => recordAnswer(tx, company, answer));
      await giveWay();
      failures = answer.problem ? failures + 1 : 0;
      if (failures === FAILURES_IN_AN_OUTAGE) break;
    }
    return failures > 0 ? 'down' : null;
  }
}
