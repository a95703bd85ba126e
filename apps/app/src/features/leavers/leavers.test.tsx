import { screen, waitFor } from '@testing-library/react-native';
import { keychain } from '@/testing/keychain';
import { cacheHolds, openFromMore, portal, signIn, storedFiles, tap, type } from '@/testing/phone';

test('check 3: deleting an account says what the firm keeps, asks for the password, and wipes the phone', async () => {
  const client = await portal.run('addClient');
  await portal.run('addDocument', { entityId: client.personalEntityId, title: 'March statement' });
  await signIn(client.email);
  await cacheHolds(client.id, 'March statement');

  await openFromMore('Settings');
  await tap('Delete my account');
  await screen.findByText('What the firm keeps');
  await tap('Continue');
  await type('Your current password', portal.password);
  await tap('Delete for good');

  await screen.findByLabelText('Password');
  await waitFor(() => expect(keychain.items.size).toBe(0));
  await waitFor(() => expect(Object.keys(storedFiles())).toEqual(['portal-address.txt']));
  const person = await portal.run('callAsAdmin', 'getPerson', { params: { userId: client.id } });
  expect(person.isDeleted).toBe(true);
});
