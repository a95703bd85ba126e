import { addDays, joinWindow } from '@portal/domain';
import { expect, onTestFinished, test } from 'vitest';
import { readSettings } from '../core/settings';
import { apiClient } from '../testing/api-client';
import { testClock } from '../testing/clock';
import { temporaryFolder } from '../testing/vitest';
import { startDemo } from './start-demo';

test('the demo has free slots, consultations on both sides of today, and a call to try on a Sunday night', async () => {
  const clock = testClock(new Date('2027-07-18T02:17:40Z'));
  const settings = readSettings({ data: `${await temporaryFolder()}/demo`, port: 0, isDemo: true }, {});
  const demo = await startDemo(settings, { clock, stderr: { write() {} }, clientCount: 6 });
  onTestFinished(demo.close);
  const anonymous = apiClient(/http:\S+/.exec(demo.welcome)[0], async () => ({}));
  async function as(email) {
    const { accessToken } = await anonymous.call('signIn', { body: { email, password: 'demo-password' } });
    return anonymous.with({ authorization: `Bearer ${accessToken}` });
  }
  const [client, accountant] = [await as('client@demo.test'), await as('accountant@demo.test')];

  const slots = await client.call('listSlots', {
    query: { from: '2027-07-18', to: addDays('2027-07-18', 14) },
  });
  const staff = await accountant.call('listPeople', { query: { group: 'staff' } });
  expect(new Set(slots.items.map((slot) => slot.accountantId))).toEqual(
    new Set(staff.items.map(({ id }) => id)),
  );
  expect((await client.call('listBookings', { query: {} })).items).toMatchObject([{ status: 'booked' }]);
  expect((await client.call('listBookings', { query: { view: 'past' } })).items).toMatchObject([
    { status: 'completed' },
  ]);

  const trial = await client.call('startTrialBooking', { body: { withEmail: 'accountant@demo.test' } });
  expect(joinWindow(trial, clock.now())).toBe('open');
  expect(await accountant.call('startTrialBooking', { body: { withEmail: 'client@demo.test' } })).toEqual(
    trial,
  );
});
