import { expect, onTestFinished, test, vi } from 'vitest';
import { DAY_MS } from '../core/clock';
import { openDependencies } from '../core/dependencies';
import { transact } from '../core/transaction';
import { of, signingDesk } from '../features/letters/testing/signing-desk';
import { startServer } from '../server';
import { TEST_PASSWORD } from '../testing';
import { apiClient } from '../testing/api-client';
import { openPortal } from '../testing/vitest';

/** Another server on the portal's database, folder and clock. */
async function addServer({ deps: { settings }, clock, logged }) {
  const stderr = { write: (text) => logged.push(text) };
  const deps = await openDependencies({ ...settings, port: 0 }, { kind: 'practice', clock, stderr });
  const server = await startServer(deps);
  onTestFinished(() => server.close().then(() => deps.db.destroy()));
  await server.catchUp();
  return { ...server, deps };
}

test('named work runs on one server at a time', async () => {
  const portal = await openPortal();
  const other = await addServer(portal);
  const ran = [];
  const tryOnOther = (name) => other.deps.cluster.exclusively(name, async () => void ran.push(name));
  await portal.deps.cluster.exclusively('held', async () => {
    await tryOnOther('held');
    await tryOnOther('free');
  });
  await tryOnOther('held');
  expect(ran).toEqual(['free', 'held']);
});

test('the nightly tasks run once a night, whichever server gets there first', async () => {
  const portal = await openPortal();
  const other = await addServer(portal);
  const sweeps = [portal, other].map(({ deps }) => vi.spyOn(deps.files.storage, 'sweep'));
  for (const servers of [
    [portal, other],
    [other, portal],
  ]) {
    portal.clock.advance(DAY_MS);
    for (const server of servers) await server.catchUp();
  }
  await expect.poll(() => sweeps.flatMap(({ mock }) => mock.calls), { timeout: 20_000 }).toHaveLength(2);
});

test('a message told in a transaction is heard only if it commits, and whole', async () => {
  const portal = await openPortal();
  const heard = [];
  (await addServer(portal)).deps.cluster.channel('test').listen((message) => heard.push(message));
  const channel = portal.deps.cluster.channel('test');
  const failing = transact(portal.deps, null, async (tx) => {
    await channel.tell('undone', tx.db);
    throw new Error('changed my mind');
  });
  await expect(failing).rejects.toThrow('changed my mind');
  const long = '£'.repeat(100_000);
  await transact(portal.deps, null, (tx) => channel.tell(long, tx.db));
  await channel.tell('last');
  await expect.poll(() => heard, { timeout: 20_000 }).toEqual([long, 'last']);
});

test('a copy that two servers are asked for at once is sealed once', async () => {
  const { portal, ann, sent } = await signingDesk();
  const other = apiClient((await addServer(portal)).address, async () => ({}));
  const { accessToken } = await other.call('signIn', { body: { email: ann.email, password: TEST_PASSWORD } });
  const letter = await sent([ann]);
  await ann.sign(letter);
  const apis = [ann.api, other.with({ authorization: `Bearer ${accessToken}` })];
  const [copy, again] = await Promise.all(apis.map((api) => api.call('getSignedCopy', of(letter))));

  expect(copy.equals(again)).toBe(true);
  const seals = portal.deps.db.selectFrom('auditLog').select('action').where('action', '=', 'letter.sealed');
  expect(await seals.execute()).toHaveLength(1);
});

test('the shared table shows no ticket, session or address', async () => {
  const portal = await openPortal();
  const { ticket } = await portal.admin.call('createLiveTicket');
  const { id } = await portal.deps.db.selectFrom('sessions').select('id').executeTakeFirstOrThrow();
  const rows = await portal.deps.db.selectFrom('sharedState').selectAll().execute();
  expect(rows.length).toBeGreaterThan(2);
  expect(JSON.stringify(rows)).not.toMatch(new RegExp(`${ticket}|${id}|example\\.test|127\\.0`));
});
