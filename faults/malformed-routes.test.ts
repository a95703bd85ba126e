import { routes } from '@portal/contract';
import { expect, test } from 'vitest';
import { GUARDED_CASES, PUBLIC_CASES } from '../apps/server/src/testing/access-cases';
import { ENGINES, figure } from './harness';
import { attemptsOn } from './malformed/attempts';
import { DEPTH, SEED, shuffled } from './malformed/seed';
import { faultIn, requestOf, sendRaw } from './malformed/send';
import { openStage } from './malformed/stage';

const ONLY = new RegExp(process.env.PORTAL_FAULT_ROUTES ?? '');
const NAMES = Object.keys(routes).filter((name) => ONLY.test(name));

/** After one of these, an earlier success may be what is in the way: a password changed, a slot taken. */
const WORN_STATUSES = DEPTH > 1 ? [401, 403, 409, 429] : [401, 429];

function idsIn({ entity, obligation, document, linked, accountant, invited, actors }) {
  return {
    entityId: entity.id,
    obligationId: obligation.id,
    documentId: document.id,
    userId: linked.id,
    accountantId: accountant.id,
    invitedId: invited.id,
    personalEntityId: linked.personalEntityId,
    otherFirmsId: actors.admin.foreignIds.at(-1),
  };
}

/** Takes routes one after another. It keeps its portal for as long as their valid inputs still work there. */
function tester(engine, tally) {
  let stage: Awaited<ReturnType<typeof openStage>> | undefined;
  let name = '';
  let actor = 'nobody';
  const report = (faults) => tally.faults.push(...faults.filter(Boolean).map((fault) => `${name}: ${fault}`));
  const needsEmpty = () => PUBLIC_CASES[name]?.needsEmptyPortal;

  async function close() {
    if (stage) report(await stage.close());
    stage = undefined;
  }

  async function renew() {
    await close();
    stage = await openStage(engine, { empty: needsEmpty() });
    tally.portals += 1;
  }

  async function inputHere() {
    await stage.headersOf(actor);
    return PUBLIC_CASES[name]?.input(stage.portal) ?? GUARDED_CASES[name].input(stage.world, actor);
  }
  const validInput = () => inputHere().catch(() => renew().then(inputHere));

  async function send(request) {
    const sent = { ...request, headers: { ...(await stage.headersOf(actor)), ...request.headers } };
    const reply = await sendRaw(stage.portal.url, sent);
    report([faultIn(sent, reply)]);
    return reply;
  }

  /** Whatever a write stored must not break the reads that show it. */
  async function readBack(route, params) {
    for (const read of Object.values(routes)) {
      const shows = read.shows?.some((topic) => route.changes.includes(topic));
      const isKnown = Object.keys(read.params?.shape ?? {}).every((key) => params[key]);
      if (shows && isKnown && (DEPTH > 1 || !read.gives)) await send(requestOf(read, { params }));
    }
  }

  async function tryRoute(routeName) {
    name = routeName;
    [actor] = shuffled(name, GUARDED_CASES[name]?.rightful ?? ['nobody']);
    const route = routes[name];
    const isWrite = route.method !== 'GET';
    if (!stage?.world || needsEmpty()) await renew();

    let valid = await validInput();
    if ((await send(requestOf(route, valid))).status >= 300) {
      await renew();
      valid = await validInput();
      const { status, text } = await send(requestOf(route, valid));
      expect(status, `${name} must take its valid input: ${text.slice(0, 200)}`).toBeLessThan(300);
    }

    const ids = stage.world ? idsIn(stage.world) : {};
    let [isUsed, renewalsLeft, stored] = [isWrite, 1, undefined];
    for (const attempt of attemptsOn(name, route, valid, Object.values(ids))) {
      if (isUsed) valid = await validInput();
      let reply = await send(attempt(valid));
      if (isUsed && route.roles !== 'public' && WORN_STATUSES.includes(reply.status) && renewalsLeft > 0) {
        renewalsLeft -= 1;
        await renew();
        valid = await validInput();
        reply = await send(attempt(valid));
      }
      tally.statuses[reply.status] = (tally.statuses[reply.status] ?? 0) + 1;
      isUsed = isWrite && reply.status < 300;
      if (isUsed) stored = valid.params ?? {};
    }
    if (stored && stage.world) await readBack(route, { ...idsIn(stage.world), ...stored });
    report(await stage.errors());
  }

  return { tryRoute, close, report };
}

test.each(ENGINES)('%s: spoiled input to every route gives no 500, logged error or hang', async (engine) => {
  const tally = { faults: [], statuses: {}, portals: 0 };
  const waiting = [...NAMES];
  async function work() {
    const { tryRoute, close, report } = tester(engine, tally);
    while (waiting.length > 0) await tryRoute(waiting.shift()).catch((error) => report([error.stack]));
    await close();
  }
  await Promise.all([work(), work()]);

  const total = Object.values(tally.statuses).reduce((sum, count) => sum + count);
  figure(
    `Malformed input, ${engine}, seed ${SEED}`,
    `${total} requests to ${NAMES.length} routes on ${tally.portals} portals; statuses ${JSON.stringify(tally.statuses)}`,
  );
  expect([...new Set(tally.faults)].join('\n')).toBe('');
  expect(tally.statuses[400], 'most requests must get past validation').toBeLessThan(total / 2);
});
