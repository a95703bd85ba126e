import { expect, test } from 'vitest';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../core/clock';
import { readSettings } from '../../core/settings';
import { openPortal } from '../../testing/vitest';
import { addConsultation, joinAs, openSignalling } from './testing/caller';
import { turnCredentials } from './turn-credentials';

const SECRET = 'a-made-up-secret-of-32-characters';
const TURN = { PORTAL_TURN_URLS: 'turn:turn.example.test:3478', PORTAL_TURN_SECRET: SECRET };

async function setUp({ startsInMin = 5, env = {} } = {}) {
  const portal = await openPortal({ env });
  const made = await addConsultation(portal, startsInMin);
  const request = (body = {}) => ({
    params: { bookingId: made.booking.id },
    body: { joinId: 'one', ...body },
  });
  const [asClient, asAccountant] = [portal.as(made.client.email), portal.as(made.accountant.email)];
  return { portal, ...made, request, asClient, asAccountant };
}

test('a token is issued from ten minutes before the start until the end, and its callId is the booking’s id', async () => {
  const { portal, booking, request, asClient } = await setUp({ startsInMin: 15 });
  const [opensMs, endsMs] = [Date.parse(booking.start) - 10 * MINUTE_MS, Date.parse(booking.end)];
  const askAt = async (ms) => {
    portal.clock.set(new Date(ms));
    return (await asClient.send('createCallToken', request())).body;
  };

  expect(await askAt(opensMs - 1)).toMatchObject({
    message: 'You can join from 10 minutes before the start.',
  });
  expect(await askAt(opensMs)).toMatchObject({ callId: booking.id });
  expect(await askAt(endsMs - 1)).toMatchObject({ callId: booking.id });
  expect(await askAt(endsMs)).toEqual({ code: 'conflict', message: 'This consultation has ended.' });
});

test('a co-director of the same company gets no token', async () => {
  const { portal, entity, request } = await setUp();
  const coDirector = await portal.addClient({ entityIds: [entity.id] });
  expect(await portal.as(coDirector.email).refusal('createCallToken', request())).toMatchObject({
    status: 404,
  });
});

test('a call token opens the socket once, for 30 seconds, from the portal’s own pages, and nothing else', async () => {
  const { portal, request, asClient } = await setUp();
  const fresh = async () => (await asClient.call('createCallToken', request())).token;

  const token = await fresh();
  const asBearer = portal.anonymous.with({ authorization: `Bearer ${token}` });
  expect(await asBearer.refusal('getMe')).toMatchObject({ status: 401 });
  await expect(openSignalling(portal, token, { origin: 'https://other.example.test' })).rejects.toThrow(
    '403',
  );
  await openSignalling(portal, token, { origin: portal.url });
  await expect(openSignalling(portal, token)).rejects.toThrow('401');

  const { ticket } = await asClient.call('createLiveTicket');
  await expect(openSignalling(portal, ticket)).rejects.toThrow('401');

  const stale = await fresh();
  portal.clock.advance(30 * SECOND_MS);
  await expect(openSignalling(portal, stale)).rejects.toThrow('401');

  const unused = await fresh();
  await asClient.call('signOut');
  await expect(openSignalling(portal, unused)).rejects.toThrow('401');
});

test('a live call renews after the end time, also across a restart, and only while it stays live', async () => {
  const { portal, booking, request, asClient, asAccountant } = await setUp({ env: TURN });
  await joinAs(portal, asAccountant, booking.id, { joinId: 'theirs' });
  const client = await joinAs(portal, asClient, booking.id, { joinId: 'one' });
  await client.heard();

  portal.clock.set(new Date(Date.parse(booking.end) + 2 * HOUR_MS));
  await portal.catchUp();
  const [{ livePass, relay }, ...others] = await client.heard();
  expect(others).toEqual([]);
  expect(Number.parseInt(relay.iceServers[0].username, 10) * 1000).toBe(
    portal.clock.now().getTime() + HOUR_MS,
  );
  // As after a reload of the page, which loses the pass.
  await asClient.call('createCallToken', request());

  await portal.restart();
  const statusWith = async (api, pass) =>
    (await api.send('createCallToken', request({ livePass: pass }))).status;
  expect(await statusWith(asClient, livePass)).toBe(200);
  expect(await statusWith(asClient, undefined)).toBe(409);
  expect(await statusWith(asClient, `9${livePass}`)).toBe(409);
  expect(await statusWith(asAccountant, livePass)).toBe(409);
  portal.clock.advance(15 * MINUTE_MS);
  expect(await statusWith(asClient, livePass)).toBe(409);
});

test('waiting alone is not a live call', async () => {
  const { portal, booking, request, asClient, asAccountant } = await setUp();
  const alone = await joinAs(portal, asClient, booking.id, { joinId: 'one' });
  portal.clock.set(booking.end);
  await portal.catchUp();
  expect(await alone.heard()).toEqual([]);
  expect(alone.socket.readyState).toBe(alone.socket.CLOSED);
  for (const api of [asClient, asAccountant]) {
    expect(await api.refusal('createCallToken', request())).toMatchObject({ code: 'conflict' });
  }
});

test('after the end time, someone alone is kept for as long as the other can come back, also across a restart', async () => {
  const { portal, booking, asClient, asAccountant } = await setUp();
  portal.clock.set(new Date(Date.parse(booking.end) - MINUTE_MS));
  await joinAs(portal, asAccountant, booking.id, { joinId: 'theirs' });
  const [{ livePass }] = await (await joinAs(portal, asClient, booking.id, { joinId: 'one' })).heard();

  await portal.restart();
  const alone = await joinAs(portal, asClient, booking.id, { joinId: 'one', isResuming: true, livePass });
  async function isKeptAfter(ms) {
    portal.clock.advance(ms);
    await portal.catchUp();
    await alone.heard();
    return alone.socket.readyState === alone.socket.OPEN;
  }
  expect(await isKeptAfter(15 * MINUTE_MS - 1)).toBe(true);
  expect(await isKeptAfter(1)).toBe(false);
});

test('one person gets 60 tokens a minute', async () => {
  const { request, asClient } = await setUp({ env: { PORTAL_RATE_LIMIT: '' } });
  for (let count = 0; count < 60; count++) await asClient.call('createCallToken', request());
  expect(await asClient.refusal('createCallToken', request())).toMatchObject({ status: 429 });
});

test('with no TURN server set, the app is given no server to call', async () => {
  const { request, asClient } = await setUp();
  const { relay } = await asClient.call('createCallToken', request());
  expect(relay).toEqual({ iceServers: [], iceTransportPolicy: 'all' });
});

test('TURN credentials last until an hour after the end, and give away neither the person nor the secret', async () => {
  const { booking, client, request, asClient } = await setUp({ env: { ...TURN, PORTAL_TURN_ONLY: 'true' } });
  const reply = await asClient.call('createCallToken', request());
  const [, name] = reply.relay.iceServers[0].username.split(':');
  expect(reply.relay).toEqual({
    iceTransportPolicy: 'relay',
    iceServers: [
      { urls: [TURN.PORTAL_TURN_URLS], ...turnCredentials(SECRET, name, Date.parse(booking.end) + HOUR_MS) },
    ],
  });
  expect(JSON.stringify(reply)).not.toMatch(new RegExp(`${client.id}|${SECRET}`));
});

test('credentials follow coturn’s formula', () => {
  expect(turnCredentials('test-secret', 'user-1', 1_799_222_400_999)).toEqual({
    username: '1799222400:user-1',
    credential: 'XAosVdBNcPP2z/YZOg/Cns0HKgU=',
  });
});

test.each([
  [{ ...TURN, PORTAL_TURN_URLS: 'turn.example.test' }, 'PORTAL_TURN_URLS must look like'],
  [{ ...TURN, PORTAL_TURN_URLS: 'turn://turn.example.test' }, 'PORTAL_TURN_URLS must look like'],
  [{ ...TURN, PORTAL_TURN_URLS: 'turn:turn.example.test:70000' }, 'PORTAL_TURN_URLS must look like'],
  [{ ...TURN, PORTAL_TURN_SECRET: 'short' }, 'PORTAL_TURN_SECRET must be 32 characters'],
  [{ ...TURN, PORTAL_TURN_ONLY: 'perhaps' }, 'PORTAL_TURN_ONLY must be'],
  [{ PORTAL_TURN_URLS: TURN.PORTAL_TURN_URLS }, 'needs PORTAL_TURN_SECRET'],
  [{ PORTAL_TURN_SECRET: SECRET }, 'PORTAL_TURN_SECRET needs PORTAL_TURN_URLS'],
  [{ PORTAL_TURN_ONLY: 'true' }, 'PORTAL_TURN_ONLY needs PORTAL_TURN_URLS'],
])('the settings %o are refused at start', (env, message) => {
  expect(() => readSettings({ data: 'data' }, env)).toThrow(message);
});

test('TURN addresses are read as people type them, and a demo never uses them', () => {
  const env = { ...TURN, PORTAL_TURN_URLS: 'turn:a.test , turns:a.test:443?transport=tcp,' };
  expect(readSettings({ data: 'data' }, env).turn.urls).toEqual([
    'turn:a.test',
    'turns:a.test:443?transport=tcp',
  ]);
  expect(readSettings({ data: 'data', isDemo: true }, env).turn).toBeNull();
});
