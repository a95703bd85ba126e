import { once } from 'node:events';
import { LIVE_SIGNED_OUT } from '@portal/contract';
import { expect, test, vi } from 'vitest';
import { WebSocket, WebSocketServer } from 'ws';
import { addObligation } from '../features/obligations';
import { buildWorld } from '../testing/access-world';
import { listenAs, openSocket } from '../testing/live-client';
import { openPortal } from '../testing/vitest';
import { DAY_MS, SECOND_MS } from './clock';
import { LiveHub } from './live';
import { transact } from './transaction';

async function listeningWorld() {
  const portal = await openPortal();
  const world = await buildWorld(portal);
  const listen = (actor) => listenAs(portal, portal.as(world.actors[actor].email));
  const sockets = {
    linked: await listen('linkedClient'),
    unlinked: await listen('unlinkedClient'),
    accountant: await listen('accountant'),
    otherFirm: await listen('otherAdmin'),
  };
  const heard = async () => {
    const entries = Object.entries(sockets).map(async ([name, socket]) => [name, await socket.events()]);
    return Object.fromEntries((await Promise.all(entries)).filter(([, events]) => events.length > 0));
  };
  return { ...world, portal, sockets, heard };
}

test('a change reaches the entity’s clients and the firm’s staff, and nobody else', async () => {
  const { portal, entity, obligation, heard } = await listeningWorld();
  const params = { obligationId: obligation.id };
  await portal.admin.call('updateObligation', { params, body: { version: 1, status: 'done' } });

  const events = [{ topic: 'obligations', entityId: entity.id }];
  expect(await heard()).toEqual({ linked: events, accountant: events });
});

test('a change that is rolled back is never announced', async () => {
  const { portal, entity, heard } = await listeningWorld();
  const failing = transact(portal.deps, null, async (tx) => {
    await addObligation(tx, entity, { type: 'vat', periodLabel: 'Q', dueDate: '2027-08-07' });
    throw new Error('changed my mind');
  });
  await expect(failing).rejects.toThrow('changed my mind');
  expect(await heard()).toEqual({});
});

test('a client hears that they were unlinked, and nothing of that entity afterwards', async () => {
  const { portal, entity, linked, sockets } = await listeningWorld();
  const params = { entityId: entity.id, userId: linked.id };
  await portal.admin.call('unlinkClient', { params });
  await portal.addObligation({ entityId: entity.id });
  expect(await sockets.linked.events()).toEqual([{ topic: 'entities' }]);

  await portal.admin.call('linkClient', { params });
  expect(await sockets.linked.events()).toContainEqual({ topic: 'entities' });
});

test('a change to a person reaches staff and that person', async () => {
  const { portal, linked, heard } = await listeningWorld();
  await portal.admin.call('updatePerson', { params: { userId: linked.id }, body: { name: 'New Name' } });
  const told = expect.arrayContaining([{ topic: 'people' }, { topic: 'entities' }]);
  expect(await heard()).toEqual({ linked: told, accountant: told });
});

test('open screens are told when the day changes, and when a command has written', async () => {
  const { portal, entity, sockets } = await listeningWorld();
  portal.clock.advance(DAY_MS);
  expect(await sockets.linked.events()).toEqual([{ topic: 'obligations' }]);

  await transact({ ...portal.deps, onCommit: null }, null, (tx) =>
    addObligation(tx, entity, { type: 'vat', periodLabel: 'Q', dueDate: '2027-08-07' }),
  );
  expect(await sockets.linked.events()).toContainEqual({ topic: 'obligations' });
});

test('signing out closes that session’s sockets', async () => {
  const { portal, linked, sockets } = await listeningWorld();
  await portal.as(linked.email).call('signOut');
  expect(await sockets.linked.closeCode).toBe(LIVE_SIGNED_OUT);
  expect(await sockets.unlinked.events()).toEqual([]);
});

test('more notices and sockets than fit a batch are all seen to, and only standing sessions hear', async () => {
  const { portal, entity, linked, unlinked } = await listeningWorld();
  const hub = new LiveHub(portal.deps);
  const sessions = await portal.deps.db.selectFrom('sessions').select(['id', 'userId']).execute();
  const sessionOf = (user) => sessions.find(({ userId }) => userId === user.id).id;
  function listen(userId, sessionId) {
    const socket = { on: vi.fn(), send: vi.fn(), close: vi.fn() };
    hub.add({ userId, sessionId, firmId: entity.firmId, role: 'client' }, socket);
    return socket;
  }
  const others = Array.from({ length: 250 }, (_, at) => listen(`user ${at}`, sessionOf(unlinked)));
  const own = listen(linked.id, sessionOf(linked));
  const ended = listen('signed out', 'no such session');

  const forAll = { topic: 'portal' };
  const forOwn = { topic: 'obligations', entityId: entity.id };
  const forNobody = others.map((_, at) => ({ event: { topic: 'obligations', entityId: `entity ${at}` } }));
  await hub.deliver([{ event: forAll, everyoneOf: entity.firmId }, ...forNobody, { event: forOwn }]);

  const heardBy = ({ send }) => send.mock.calls.map(([message]) => JSON.parse(message));
  expect(others.map(heardBy)).toEqual(others.map(() => [forAll]));
  expect(heardBy(own)).toEqual([forAll, forOwn]);
  expect([heardBy(ended), ended.close.mock.calls]).toEqual([[], [[LIVE_SIGNED_OUT]]]);
});

test('a ticket opens one socket, within 30 seconds, from the portal’s own origin or none', async () => {
  const portal = await openPortal();
  const newTicket = async () => (await portal.admin.call('createLiveTicket')).ticket;
  const [first, second, late] = [await newTicket(), await newTicket(), await newTicket()];

  await expect(openSocket(portal, first, 'https://elsewhere.test')).rejects.toThrow('403');
  await openSocket(portal, first, portal.url);
  await openSocket(portal, second);
  await expect(openSocket(portal, second)).rejects.toThrow('401');
  portal.clock.advance(30 * SECOND_MS);
  await expect(openSocket(portal, late)).rejects.toThrow('401');
  expect(portal.logged).toEqual([]);
});

test('a socket that stops answering pings is dropped', async ({ onTestFinished }) => {
  const { deps } = await openPortal();
  const hub = new LiveHub(deps);
  const server = new WebSocketServer({ host: '127.0.0.1', port: 0 });
  onTestFinished(() => server.close());
  server.on('connection', (socket) => hub.add({ sessionId: 'one' }, socket));
  await once(server, 'listening');
  const silent = new WebSocket(`ws://127.0.0.1:${server.address().port}`, { autoPong: false });
  await once(silent, 'open');

  hub.ping();
  await once(silent, 'ping');
  hub.ping();

  expect((await once(silent, 'close'))[0]).toBe(1006);
});

test('a socket that sends a flood is closed, and the server carries on', async () => {
  const portal = await openPortal();
  const socket = await openSocket(portal, (await portal.admin.call('createLiveTicket')).ticket);
  socket.send('x'.repeat(5000));
  await once(socket, 'close');
  expect(await portal.anonymous.call('getHealth')).toEqual({ status: 'ok' });
});
