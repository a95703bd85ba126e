import { screen, waitFor, within } from '@testing-library/react-native';
import {
  appFetch,
  bringToFront,
  cacheHolds,
  goOffline,
  openFromMore,
  portal,
  realFetch,
  restartApp,
  signIn,
  tap,
  type,
} from '@/testing/phone';

const MINUTE_MS = 60_000;

/** A client whose accountant is free on Fridays. The portal's clock starts on Friday 15 Jan 2027 at 10:00. */
async function clientWithAccountant() {
  const accountant = await portal.run('addStaff');
  const hours = [{ weekday: 5, from: '10:30', until: '12:00', durationMin: 30 }];
  await portal.run('callAsAdmin', 'updateAvailability', {
    params: { userId: accountant.id },
    body: { version: 0, hours, noticeHours: 0 },
  });
  const company = await portal.run('addEntity', { accountantId: accountant.id });
  const client = await portal.run('addClient', { entityIds: [company.id] });
  const query = { from: '2027-01-15', to: '2027-01-15', accountantId: accountant.id };
  return { accountant, client, slots: (await portal.run('callAsAdmin', 'listSlots', { query })).items };
}

async function bookElsewhere(client, slot) {
  const post = async (path, body, headers) => {
    const options = {
      method: 'POST',
      body: JSON.stringify(body),
      headers: { 'content-type': 'application/json', ...headers },
    };
    return (await realFetch(portal.url + path, options)).json();
  };
  const { accessToken } = await post('/api/sessions', { email: client.email, password: portal.password });
  const body = { slotId: slot.id, entityId: client.personalEntityId, topic: 'From another device' };
  expect(await post('/api/bookings', body, { authorization: `Bearer ${accessToken}` })).toMatchObject({
    status: 'booked',
  });
}

test('check 6: the second to confirm sees "Slot no longer available", keeps the topic, and books another', async () => {
  const { client, slots } = await clientWithAccountant();
  await signIn(client.email);
  await openFromMore('Consultations');
  await tap('Book a consultation', 'link');
  await tap((await screen.findAllByRole('button', { name: /, 30 min$/ }))[0].props.accessibilityLabel);
  await type('Topic', 'Dividends');
  await screen.findByText(/^This is within 24 hours, so you would have to contact the firm/);

  await bookElsewhere(await portal.run('addClient'), slots[0]);
  await tap('Confirm');
  await screen.findByRole('button', { name: 'Choose another time' });
  expect(screen.getByText('Slot no longer available')).toBeOnTheScreen();
  await tap('Choose another time');
  await waitFor(() => expect(screen.getAllByRole('button', { name: /, 30 min$/ })).toHaveLength(2));
  await tap(screen.getAllByRole('button', { name: /, 30 min$/ })[0].props.accessibilityLabel);
  expect(await screen.findByLabelText('Topic')).toHaveDisplayValue('Dividends');

  // This time the booking is made, and its reply is lost.
  appFetch.mockImplementation(async (url, options) => {
    const response = await realFetch(url, options);
    if (options.method === 'POST' && url.endsWith('/api/bookings'))
      throw new TypeError('Network request failed');
    return response;
  });
  await tap('Confirm');
  expect(await screen.findByText('Booked')).toBeOnTheScreen();
  expect(screen.getByText('Dividends')).toBeOnTheScreen();
  expect(screen.queryByText('Slot no longer available')).toBeNull();
});

test('check 7: Join is off 30 minutes before the start and on at 9, and the list opens offline', async () => {
  const { client, slots } = await clientWithAccountant();
  await bookElsewhere(client, slots[0]);
  await signIn(client.email);
  await openFromMore('Consultations');
  await screen.findByText(/^Join opens today at/);
  expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();

  await portal.run('advanceClock', 21 * MINUTE_MS);
  bringToFront();
  expect(await screen.findByRole('link', { name: 'Join' })).toBeEnabled();

  await cacheHolds(client.id, 'From another device');
  goOffline();
  restartApp();
  await openFromMore('Consultations');
  await tap(/From another device/, 'link');
  expect(await screen.findByText('Personal tax')).toBeOnTheScreen();
});

test('staff publish a day’s hours for the whole working week', async () => {
  const accountant = await portal.run('addStaff');
  await signIn(accountant.email);
  await openFromMore('Consultations');
  await tap('Availability', 'link');
  await tap(/^Monday/);
  await tap('60-minute slots', 'radio');
  await tap('Use these hours from Monday to Friday', 'checkbox');
  await tap('Save');
  await waitFor(() => expect(screen.getAllByText('09:00 to 12:00, 60-minute slots')).toHaveLength(5));
  expect(
    within(screen.getByRole('button', { name: /^Saturday/ })).getByText('Not available'),
  ).toBeOnTheScreen();
});
