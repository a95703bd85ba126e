import { expect, test } from 'vitest';
import { openPortal } from '../../testing/vitest';
import { addConsultation, joinAs } from './testing/caller';

const OFFER = { type: 'offer', round: 1, sdp: 'v=0 '.repeat(3000) };
const MUTED = { type: 'presence', isMuted: true, video: 'off' };

const withoutRenewals = async (caller) => (await caller.heard()).filter(({ type }) => type !== 'renewal');

async function startCall(portal?, clientSocket = {}) {
  portal ??= await openPortal();
  const made = await addConsultation(portal);
  const [asClient, asAccountant] = [portal.as(made.client.email), portal.as(made.accountant.email)];
  const join = (api, body, options?) => joinAs(portal, api, made.booking.id, body, options);
  const host = await join(asAccountant, { joinId: 'desk' });
  const guest = await join(asClient, { joinId: 'phone' }, clientSocket);
  const introductions = [await withoutRenewals(host), await withoutRenewals(guest)];
  return { portal, ...made, asClient, asAccountant, join, host, guest, introductions };
}

test('the two sides are introduced, and signals reach the other side of their own call only', async () => {
  const { portal, host, guest, introductions } = await startCall();
  const elsewhere = await startCall(portal);
  expect(introductions).toEqual([
    [{ type: 'peer', joinId: 'phone', makesOffers: true }],
    [{ type: 'peer', joinId: 'desk', makesOffers: false }],
  ]);

  host.signal('phone', { ...OFFER, extra: 'is dropped' });
  host.signal('an-earlier-join', MUTED);
  expect(await host.heard()).toEqual([]);
  expect(await guest.heard()).toEqual([OFFER]);
  expect([await elsewhere.host.heard(), await elsewhere.guest.heard()]).toEqual([[], []]);
});

test('leaving is announced and audited, and losing the socket is neither', async () => {
  const { portal, booking, client, asClient, join, host, guest } = await startCall();
  guest.socket.terminate();
  await portal.catchUp();
  expect(await withoutRenewals(host)).toEqual([]);

  const resumed = await join(asClient, { joinId: 'phone', isResuming: true });
  expect(await withoutRenewals(host)).toEqual([{ type: 'peer', joinId: 'phone', makesOffers: true }]);
  resumed.send({ type: 'leave' });
  await resumed.closed;
  expect(await host.heard()).toEqual([{ type: 'left' }]);

  const audited = portal.deps.db
    .selectFrom('auditLog')
    .select('action')
    .where('subjectId', '=', booking.id)
    .where('actorId', '=', client.id)
    .orderBy('sequence');
  await expect.poll(() => audited.execute()).toEqual([{ action: 'call.joined' }, { action: 'call.left' }]);
});

test('a second device replaces the first, which cannot take the call back by reconnecting', async () => {
  const { asClient, join, host, guest } = await startCall();
  const laptop = await join(asClient, { joinId: 'laptop' });
  await guest.closed;
  expect(await guest.heard()).toEqual([{ type: 'ended', reason: 'replaced' }]);
  expect(await withoutRenewals(host)).toEqual([{ type: 'peer', joinId: 'laptop', makesOffers: true }]);

  const phoneAgain = await join(asClient, { joinId: 'phone', isResuming: true });
  phoneAgain.send({ type: 'leave' });
  await phoneAgain.closed;
  expect(await phoneAgain.heard()).toEqual([{ type: 'ended', reason: 'replaced' }]);
  laptop.signal('desk', MUTED);
  await laptop.heard();
  expect(await host.heard()).toEqual([MUTED]);
});

test.each([
  ['text that is not JSON', 'hello', 1008],
  ['a message that only the server may send', JSON.stringify({ type: 'ended', reason: 'cancelled' }), 1008],
  [
    'an offer that is too long',
    JSON.stringify({ type: 'signal', to: 'desk', signal: { ...OFFER, sdp: 'x'.repeat(32_001) } }),
    1008,
  ],
  ['a message that is too large', 'x'.repeat(70_000), 1009],
])('%s closes the socket, and is not passed on', async (_name, text, code) => {
  const { host, guest } = await startCall();
  guest.socket.send(text);
  guest.signal('desk', MUTED);
  expect(await guest.closed).toBe(code);
  expect(await host.heard()).toEqual([]);
});

test('a flood is cut off at 600 messages a minute', async () => {
  const { host, guest } = await startCall();
  for (let count = 0; count < 700; count++) guest.signal('desk', MUTED);
  expect(await guest.closed).toBe(1008);
  expect(await host.heard()).toHaveLength(600);
});

test('a socket that stops answering pings is dropped', async () => {
  const { portal, guest, host } = await startCall(undefined, { autoPong: false });
  await portal.catchUp();
  await host.heard();
  await host.heard();
  await portal.catchUp();
  expect(await guest.closed).toBe(1006);
  await host.heard();
  expect(host.socket.readyState).toBe(host.socket.OPEN);
});

test.each([
  ['signing out', ({ asClient }) => asClient.call('signOut')],
  [
    'being unlinked',
    ({ portal, entity, client, booking }) => {
      // In a call that is running over, since unlinking also cancels a booking that is still to come.
      portal.clock.set(booking.end);
      return portal.admin.call('unlinkClient', { params: { entityId: entity.id, userId: client.id } });
    },
  ],
])('%s ends a person’s access, and the other side is told to hang up on them', async (_name, withdraw) => {
  for (const hasSocket of [true, false]) {
    const call = await startCall();
    if (!hasSocket) call.guest.socket.terminate();
    await withdraw(call);
    await call.portal.catchUp();

    await call.guest.closed;
    expect(await withoutRenewals(call.guest)).toEqual(
      hasSocket ? [{ type: 'ended', reason: 'withdrawn' }] : [],
    );
    expect(await withoutRenewals(call.host)).toEqual([{ type: 'left' }]);
    await expect(call.join(call.asClient, { joinId: 'again' })).rejects.toThrow(/40[14]/);
  }
});

test('cancelling ends the call for both, and marking it completed does not', async () => {
  const done = await startCall();
  done.portal.clock.set(done.booking.start);
  await done.asAccountant.call('setBookingOutcome', {
    params: { bookingId: done.booking.id },
    body: { status: 'completed' },
  });
  await done.portal.catchUp();
  expect(await withoutRenewals(done.guest)).toEqual([]);
  await done.join(done.asClient, { joinId: 'phone', isResuming: true });

  const { portal, booking, asAccountant, asClient, join, host, guest } = await startCall();
  await asAccountant.call('cancelBooking', { params: { bookingId: booking.id } });
  await portal.catchUp();
  for (const caller of [host, guest]) {
    await caller.closed;
    expect((await caller.heard()).at(-1)).toEqual({ type: 'ended', reason: 'cancelled' });
  }
  await expect(join(asClient, { joinId: 'again' })).rejects.toThrow('This consultation was cancelled.');
});
