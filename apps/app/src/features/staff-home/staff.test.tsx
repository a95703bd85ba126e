import DateTimePicker from '@react-native-community/datetimepicker';
import { act, screen, waitFor } from '@testing-library/react-native';
import { openFromMore, portal, signIn, tap, type } from '@/testing/phone';

const ADMIN = 'admin@example.test';

async function pickDate(label, instant) {
  await tap(label);
  act(() => screen.UNSAFE_getByType(DateTimePicker).props.onValueChange({}, instant));
}

test('staff find a client, add a deadline with the date picker and mark it done', async () => {
  await portal.run('addEntity', { name: 'Alder Ltd' });
  await portal.run('addEntity', { name: 'Birch Ltd' });
  await signIn((await portal.run('addStaff')).email);
  await tap('Clients', 'link');
  await screen.findByText('Alder Ltd');
  await type('Search clients', 'birch');
  await waitFor(() => expect(screen.queryAllByText('Alder Ltd').length).toBe(0));
  await tap('Birch Ltd', 'link');

  await tap('Add a deadline');
  await tap('VAT', 'radio');
  await type('Period', 'Quarter to 30 Jun');
  await pickDate('Due date', new Date(2027, 7, 7, 23, 59));
  await tap('Add deadline');

  await tap('Submit VAT return by 7 Aug', 'link');
  await tap('Mark as done');
  expect(await screen.findByRole('button', { name: 'Reopen' })).toBeOnTheScreen();
});

test('a mistyped reference is explained beside its field, and the rest is kept', async () => {
  await signIn(ADMIN);
  await tap('Clients', 'link');
  await tap('Add business');
  await type('Name', 'Cedar Ltd');
  await type('VAT number', '123456789');
  await pickDate('Year end', new Date(2026, 5, 30, 0, 1));
  const submit = () => act(async () => screen.getByLabelText('Name').props.onSubmitEditing());
  await submit();
  await screen.findByText(/not a valid VAT number/);

  await type('VAT number', 'GB 101 7476 96');
  await submit();
  expect(await screen.findByText('File annual accounts by 31 Mar')).toBeOnTheScreen();
  expect(screen.getByText('GB 101 7476 96')).toBeOnTheScreen();
});

test('the admin invites a client to a business, and finds them under People', async () => {
  await portal.run('addEntity', { name: 'Damson Ltd' });
  await signIn(ADMIN);
  await tap('Clients', 'link');
  await tap('Invite');
  await type('Name', 'Jo Example');
  await type('E-mail', 'jo@example.test');
  await tap('Link a business');
  await tap('Damson Ltd');
  await tap('Send invitation');
  await screen.findByText('An invitation is on its way to jo@example.test.');
  await tap('Done');

  await openFromMore('People');
  await tap('jo@example.test', 'link');
  expect(await screen.findByRole('button', { name: 'Unlink Jo Example from Damson Ltd' })).toBeOnTheScreen();
});
