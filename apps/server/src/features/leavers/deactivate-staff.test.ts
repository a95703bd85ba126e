import { LIVE_SIGNED_OUT } from '@portal/contract';
import { expect, test } from 'vitest';
import { ADMIN_EMAIL, TEST_PASSWORD } from '../../testing';
import { dumpTables } from '../../testing/dump';
import { listenAs } from '../../testing/live-client';
import { openPortal } from '../../testing/vitest';
import { newDevice } from '../account/testing/two-factor';
import { addBooking } from '../bookings/testing/add-booking';
import { publishHours } from '../bookings/testing/publish-hours';
import { addConsultation, joinAs } from '../calls/testing/caller';

const password = 'otter-granite-violin-7';
const handOver = (leaver, successor) => ({
  params: { userId: leaver.id },
  body: { successorId: successor.id },
});
const signIn = ({ email }) => ({ body: { email, password: TEST_PASSWORD } });
const idsOf = ({ items }) => items.map(({ id }) => id);

test('check 3: a deactivated accountant’s next request, socket, call and calendar feed are refused', async () => {
  const portal = await openPortal();
  const { accountant, booking } = await addConsultation(portal);
  const device = await newDevice(portal, accountant.email);
  const feed = await device.call('renewCalendarFeed');
  const call = await joinAs(portal, device, booking.id, { joinId: 'desk' });
  const live = await listenAs(portal, device);

  await portal.admin.call('deactivateStaff', handOver(accountant, await portal.addStaff()));
  expect((await device.refusal('getMe')).status).toBe(401);
  const refresh = { body: { refreshToken: device.refreshToken } };
  expect((await portal.anonymous.refusal('refreshSession', refresh)).status).toBe(401);
  expect((await fetch(feed.url)).status).toBe(404);
  await portal.catchUp();
  expect(await live.closeCode).toBe(LIVE_SIGNED_OUT);
  await call.closed;
  expect(await call.heard()).toContainEqual({ type: 'ended', reason: 'withdrawn' });
});

test('no password, link, reset or invitation lets them back in, until they are reactivated', async () => {
  const portal = await openPortal();
  const { anonymous, admin } = portal;
  const [leaver, successor] = [await portal.addStaff(), await portal.addStaff()];
  const body = { email: leaver.email };
  const mailFrom = async (route) => {
    await anonymous.call(route, { body });
    return portal.nextMail(leaver.email);
  };
  const earlier = await mailFrom('requestPasswordReset');
  await admin.call('deactivateStaff', handOver(leaver, successor));

  const [reset, link] = [await mailFrom('requestPasswordReset'), await mailFrom('requestSignInLink')];
  const refusals = [
    await anonymous.refusal('signIn', signIn(leaver)),
    await anonymous.refusal('resetPassword', { body: { token: reset.token, password } }),
    await anonymous.refusal('signInWithCode', { body: { ...body, code: link.code } }),
  ];
  for (const { message } of refusals) expect(message).toMatch(/has been deactivated/);
  const stale = await anonymous.refusal('resetPassword', { body: { token: earlier.token, password } });
  expect(stale.code).toBe('link_expired');

  const invited = await admin.call('invitePerson', {
    body: { name: 'Ina', email: 'ina@example.test', role: 'admin' },
  });
  await admin.call('deactivateStaff', handOver(invited.person, successor));
  const token = invited.link.split('#')[1];
  expect((await anonymous.refusal('acceptInvitation', { body: { token, password } })).code).toBe(
    'link_expired',
  );
  expect((await admin.refusal('renewInvitation', { params: { userId: invited.person.id } })).status).toBe(
    409,
  );

  await admin.call('reactivateStaff', { params: { userId: leaver.id } });
  expect((await anonymous.call('signIn', signIn(leaver))).user.id).toBe(leaver.id);
});

test('their clients and bookings pass to the successor, and a booking that clashes is cancelled', async () => {
  const portal = await openPortal();
  const [leaver, successor] = [await portal.addStaff(), await portal.addStaff({ name: 'Sam Successor' })];
  const [kept, clashing, away] = [
    await portal.addClient(),
    await portal.addClient(),
    await portal.addClient(),
  ];
  const entity = await portal.addEntity({ clientIds: [kept.id], accountantId: leaver.id });
  await publishHours(portal, leaver);
  const timeOff = [{ firstDay: '2027-01-16', from: '00:00', lastDay: '2027-01-16', until: '23:00' }];
  await publishHours(portal, successor, { timeOff });
  const book = (client, accountant, startsInMin, durationMin?) =>
    addBooking(portal, { clientId: client.id, accountantId: accountant.id, startsInMin, durationMin });
  const bookings = [
    await book(kept, leaver, 60),
    await book(clashing, leaver, 150),
    await book(away, leaver, 24 * 60),
    await book(kept, leaver, -600),
  ];
  await book(kept, successor, 120, 60);

  const outcome = await portal.admin.call('deactivateStaff', handOver(leaver, successor));
  expect(outcome).toEqual({ entityCount: 1, movedCount: 1, cancelledCount: 2 });
  const after = await Promise.all(
    bookings.map(({ id }) => portal.admin.call('getBooking', { params: { bookingId: id } })),
  );
  expect(after.map(({ status, accountantId }) => [status, accountantId])).toEqual([
    ['booked', successor.id],
    ['cancelled', leaver.id],
    ['cancelled', leaver.id],
    ['booked', leaver.id],
  ]);
  const params = { entityId: entity.id };
  expect((await portal.as(kept.email).call('getEntity', { params })).accountantId).toBe(successor.id);

  await portal.catchUp();
  expect((await portal.nextMail(kept.email)).text).toContain('with Sam Successor');
  expect((await portal.nextMail(clashing.email)).invitation?.method).toBe('CANCEL');
  const toSuccessor = [await portal.nextMail(successor.email), await portal.nextMail(successor.email)];
  expect(toSuccessor.map(({ text }) => text).join()).toContain(`with ${clashing.name} on`);
  expect(portal.mailbox.unread.flatMap(({ to }) => to)).not.toContain(leaver.email);

  expect(idsOf(await portal.as(kept.email).call('listAccountants'))).toEqual([successor.id]);
  expect(idsOf(await portal.admin.call('listPeople', { query: { group: 'staff' } }))).not.toContain(
    leaver.id,
  );
  expect(idsOf(await portal.admin.call('listPeople', { query: { group: 'left' } }))).toEqual([leaver.id]);
  await portal.admin.refusal('assignAccountant', { params, body: { accountantId: leaver.id } });
});

test('a refused deactivation changes nothing', async () => {
  const portal = await openPortal();
  const [leaver, gone, client] = [await portal.addStaff(), await portal.addStaff(), await portal.addClient()];
  const outsider = await portal.addStaff({ firmId: (await portal.addFirm('Another')).id });
  await portal.admin.call('deactivateStaff', handOver(gone, leaver));
  await portal.catchUp();
  const before = await dumpTables(portal.deps.db);
  for (const successor of [leaver, gone, client, outsider]) {
    const { fields } = await portal.admin.refusal('deactivateStaff', handOver(leaver, successor));
    expect(fields).toHaveProperty('successorId');
  }
  expect((await portal.admin.refusal('deactivateStaff', handOver(client, leaver))).status).toBe(409);
  expect(await dumpTables(portal.deps.db)).toEqual(before);
});

test('the last admin cannot leave by either path, and one who is only invited does not count', async () => {
  const portal = await openPortal();
  await portal.addStaff({ role: 'admin', hasJoined: false });
  const self = handOver(await portal.admin.call('getMe'), await portal.addStaff());
  const proof = { body: { currentPassword: TEST_PASSWORD } };
  expect((await portal.admin.refusal('deactivateStaff', self)).message).toMatch(/last admin/);
  expect((await portal.admin.refusal('deleteAccount', proof)).message).toMatch(/last admin/);
});

test.each(['each other', 'themselves', 'by deletion'])(
  'of two admins who remove %s at once, one stays',
  async (way) => {
    const portal = await openPortal();
    const successor = await portal.addStaff();
    const admins = [await portal.as(ADMIN_EMAIL).call('getMe'), await portal.addStaff({ role: 'admin' })];
    const devices = await Promise.all(admins.map(({ email }) => newDevice(portal, email)));
    const replies = await Promise.all(
      devices.map((device, index) =>
        way === 'by deletion'
          ? device.send('deleteAccount', { body: { currentPassword: TEST_PASSWORD } })
          : device.send(
              'deactivateStaff',
              handOver(admins[way === 'themselves' ? index : 1 - index], successor),
            ),
      ),
    );
    expect(replies.filter(({ status }) => status < 300)).toHaveLength(1);
    const { items } = await portal.as(successor.email).call('listPeople', { query: { group: 'staff' } });
    expect(items.filter(({ role }) => role === 'admin')).toHaveLength(1);
  },
);
