import { randomUUID } from 'node:crypto';
import type { CalendarDate } from '@portal/domain';
import type { Row } from '../db/schema';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS, timestampAfter, todayAt } from './clock';
import type { Expiring, SharedMap } from './cluster';
import type { Dependencies } from './dependencies';
import { messageOf } from './errors';
import { giveWay } from './slices';
import type { Tx } from './transaction';

/** A job whose process died is taken up again after this long. One that is only slow still holds its lane. */
const LEASE_MS = 15 * SECOND_MS;

export interface JobKind<Payload> {
  kind: string;
  /** May run more than once. Throwing has it tried again later. */
  run(deps: Dependencies, payload: Payload): Promise<void>;
  /** While this is true, the job is put off, which counts as no failure. */
  mustWait?(deps: Dependencies): Promise<boolean>;
  onGiveUp?(deps: Dependencies, payload: Payload): Promise<void>;
}

/** Runs at start and when the date in London changes, so it must be harmless to repeat. */
export type NightlyTask = (deps: Dependencies) => Promise<void>;

export async function enqueue<Payload>(
  tx: Tx,
  { kind }: JobKind<Payload>,
  payload: Payload,
  giveUpAfterMs: number,
): Promise<void> {
  const id = randomUUID();
  await tx.db
    .insertInto('jobs')
    .values({
      id,
      sequence: tx.db
        .selectFrom('jobs')
        .select((eb) => eb(eb.fn.coalesce(eb.fn.max('sequence'), eb.lit(0)), '+', 1).as('next')),
      kind,
      sealedPayload: tx.keys.seal('jobs', id, JSON.stringify(payload)),
      attempts: 0,
      runAt: tx.now.toISOString(),
      giveUpAt: timestampAfter(tx.now, giveUpAfterMs),
    })
    .execute();
  tx.hasJobs = true;
}

export function backOffMs(failures: number): number {
  return Math.min(5 * SECOND_MS * 2 ** (failures - 1), HOUR_MS);
}

export class JobRunner {
  /** The date for which some server last finished the nightly tasks. */
  readonly #nights: SharedMap<Expiring & { date: CalendarDate }>;
  readonly #tasksDoneOn = new Map<NightlyTask, CalendarDate>();
  #nightlyDoneOn: CalendarDate | null = null;
  #isStopped = false;

  constructor(
    private readonly deps: Dependencies,
    private readonly kinds: readonly JobKind<never>[],
    private readonly nightlyTasks: readonly NightlyTask[],
  ) {
    this.#nights = deps.cluster.map('nights');
  }

  /** A task that fails holds up no other, and is tried again by itself. */
  async runNightlyTasks(): Promise<void> {
    const now = this.deps.clock.now();
    const today = todayAt(now);
    if (today === this.#nightlyDoneOn) return;
    const leavesItToOthers = this.#nightlyDoneOn !== null || this.deps.cluster.hadOthers;
    if (!leavesItToOthers || (await this.#nights.get('last'))?.date !== today) {
      const failures: unknown[] = [];
      for (const task of this.nightlyTasks.filter((each) => this.#tasksDoneOn.get(each) !== today)) {
        await task(this.deps).then(
          () => this.#tasksDoneOn.set(task, today),
          (error: unknown) => failures.push(error),
        );
        await giveWay();
      }
      if (failures.length > 0) throw failures[0];
      await this.#nights.change('last', () => ({ date: today, expiresAtMs: now.getTime() + 2 * DAY_MS }));
    }
    this.#nightlyDoneOn = today;
  }

  /** With a lane, it takes only the jobs that are, or are not, of one kind. */
  async runDueJobs(lane?: { kind: string; is: '=' | '!=' }): Promise<void> {
    while (!this.#isStopped) {
      const job = await this.deps.db
        .selectFrom('jobs')
        .selectAll()
        .where('runAt', '<=', this.deps.clock.now().toISOString())
        .where((eb) => eb.and(lane ? [eb('kind', lane.is, lane.kind)] : []))
        .orderBy('attempts')
        .orderBy('sequence')
        .limit(1)
        .executeTakeFirst();
      if (!job) return;
      if (await this.#claim(job)) await this.#attempt(job);
      await giveWay();
    }
  }

  /** Lets the job in hand finish, and takes no more. */
  stop(): void {
    this.#isStopped = true;
  }

  async #claim(job: Row<'jobs'>): Promise<boolean> {
    const { numUpdatedRows } = await this.deps.db
      .updateTable('jobs')
      .set({ attempts: job.attempts + 1, runAt: timestampAfter(this.deps.clock.now(), LEASE_MS) })
      .where('id', '=', job.id)
      .where('attempts', '=', job.attempts)
      .executeTakeFirstOrThrow();
    return numUpdatedRows > 0;
  }

  async #attempt(job: Row<'jobs'>): Promise<void> {
    const { db, keys, clock, log } = this.deps;
    try {
      const kind = this.kinds.find((known) => known.kind === job.kind);
      if (!kind) throw new Error('nothing runs this kind of job');
      if (await kind.mustWait?.(this.deps)) {
        const later = { attempts: job.attempts, runAt: timestampAfter(clock.now(), MINUTE_MS) };
        await db.updateTable('jobs').set(later).where('id', '=', job.id).execute();
        return;
      }
      const payload = JSON.parse(keys.unseal(job.id, job.sealedPayload)) as never;
      if (job.giveUpAt <= clock.now().toISOString()) {
        log.warn(`Gave up on ${job.kind} job ${job.id} after ${job.attempts} attempts.`);
        await kind.onGiveUp?.(this.deps, payload);
      } else {
        await kind.run(this.deps, payload);
      }
    } catch (error) {
      log.warn(`The ${job.kind} job ${job.id} failed and will be tried again: ${messageOf(error)}`);
      const runAt = timestampAfter(clock.now(), backOffMs(job.attempts + 1));
      await db.updateTable('jobs').set({ runAt }).where('id', '=', job.id).execute();
      return;
    }
    await db.deleteFrom('jobs').where('id', '=', job.id).execute();
  }
}
