import { setTimeout as delay } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { seededRandom } from '../apps/server/src/demo/random';
import { clientWork } from './client-work';
import { figure, practiceSite } from './harness';
import { payingSite } from './paying-site';

const SEED = process.env.PORTAL_FAULT_SEED ?? 'kill';
/** More of each kind than a round can finish, so that all four are under way at the kill. */
const READY_COUNT = 8;
const AT_ONCE = 2;
const SOUND = { exitCode: 0, stderr: '' };

/** Sends every kind of work, and kills the server at, or just after, the first acknowledgement of `trigger`. */
async function workUntilKilled(server, lanes, trigger, random) {
  const delayMs = random.chance(0.5) ? 0 : random.between(1, 100);
  let isKilled = false;
  let pullTrigger: () => void;
  const triggered = new Promise<void>((resolve) => (pullTrigger = resolve));

  async function work(lane) {
    while (!isKilled && lane.ready.length > 0) {
      const deed = lane.ready.shift();
      try {
        await deed.send();
        lane.fresh.push(deed);
        if (lane === trigger) pullTrigger();
      } catch (error) {
        // Only a broken connection is the kill's doing. A refusal is a fault.
        if (!isKilled || !(error instanceof TypeError && error.cause)) throw error;
        lane.cut.push(deed);
      }
    }
  }
  const working = Promise.all(lanes.flatMap((lane) => Array.from({ length: AT_ONCE }, () => work(lane))));
  await Promise.race([triggered, working]);
  if (delayMs > 0) await delay(delayMs);
  isKilled = true;
  const { exitCode, stderr } = await server.kill();
  await working;
  expect(exitCode).toBeNull();
  expect(stderr).not.toContain('"level":"error"');
}

async function auditCounts({ db }, lanes) {
  const rows = await db
    .selectFrom('auditLog')
    .select(({ fn }) => ['action', fn.countAll().as('count')])
    // Filing a letter adds a document too, but not as a client.
    .where((eb) =>
      eb.or([
        eb('action', '!=', 'document.added'),
        eb('subjectId', 'in', db.selectFrom('documents').select('id').where('category', '=', 'receipts')),
      ]),
    )
    .groupBy('action')
    .execute();
  return lanes.map(({ auditAction }) => rows.find(({ action }) => action === auditAction)?.count ?? 0);
}

async function topUp(lanes, records) {
  for (const { ready, prepare } of lanes)
    while (ready.length < READY_COUNT) ready.push(await prepare(records));
}

/** `landedCount` is how many of its kind the portal held before anything was sent again. */
function closeRound({ fresh, cut, done, tally }, landedCount) {
  tally.acknowledged += fresh.length;
  tally.cut += cut.length;
  tally.roundsCut += Math.sign(cut.length);
  tally.hadLanded += landedCount - done.length - fresh.length;
  done.push(...fresh.splice(0), ...cut.splice(0));
}

test.each([
  [50, 'sqlite'],
  [10, 'postgres'],
])(
  '%i kills on %s lose nothing that was acknowledged, and double nothing',
  async (roundCount, engine) => {
    const random = seededRandom(`${SEED} ${engine}`);
    const practice = await payingSite(await practiceSite(engine));
    const { site, gateway } = practice;
    const { client, works, signedIds } = await clientWork(practice, seededRandom(`${SEED} sizes`));
    const lanes = works.map((work) => ({
      ...work,
      ready: [],
      /** Acknowledged by the server that was just killed. */
      fresh: [],
      cut: [],
      done: [],
      tally: { acknowledged: 0, cut: 0, roundsCut: 0, hadLanded: 0 },
    }));

    await site.open((make, deps) => topUp(lanes, { ...make, deps }));
    for (let round = 1; round <= roundCount; round++) {
      await workUntilKilled(practice.server, lanes, lanes[round % lanes.length], random);

      // Otherwise the new server would fetch a lost payment from the gateway before it was missed.
      gateway.faults.isDown = true;
      // They race to open what the kill left, except that now and then `verify` has it to itself.
      const verified = site.run(['verify']);
      if (round % 10 === 0) await verified;
      practice.server = await site.serve();
      await Promise.all(lanes.flatMap(({ fresh }) => fresh.map((deed) => deed.check())));

      await site.open(async (make, deps) => {
        const landedCounts = await auditCounts(deps, lanes);
        gateway.faults.isDown = false;
        await Promise.all(lanes.flatMap(({ cut }) => cut.map((deed) => deed.send().then(deed.check))));
        for (const [index, lane] of lanes.entries()) closeRound(lane, landedCounts[index]);
        const doneCounts = lanes.map(({ done }) => done.length);
        expect(await auditCounts(deps, lanes), `after kill ${round}`).toEqual(doneCounts);
        await topUp(lanes, { ...make, deps });
      });
      expect(await verified, `verify after kill ${round}`).toMatchObject(SOUND);
    }

    for (const { done } of lanes) for (const deed of done) await deed.check();
    for (const letterId of signedIds) {
      const copy = await practice.as(client).call('getSignedCopy', { params: { letterId } });
      expect(copy.includes('/ByteRange')).toBe(true);
    }
    expect(await site.run(['verify'])).toMatchObject(SOUND);

    for (const { name, tally } of lanes) {
      figure(
        `${roundCount} kills on ${engine}`,
        `${name}: ${tally.acknowledged} acknowledged before a kill; ${tally.cut} cut short in ${tally.roundsCut} rounds, of which ${tally.hadLanded} had landed`,
      );
    }
    for (const { name, tally } of lanes) {
      expect(tally.acknowledged, `${name} acknowledged`).toBeGreaterThanOrEqual(roundCount / 5);
      expect(tally.roundsCut, `rounds with ${name} in flight`).toBeGreaterThanOrEqual(roundCount / 5);
    }
  },
  30 * 60_000,
);
