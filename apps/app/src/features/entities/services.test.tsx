import { screen } from '@testing-library/react-native';
import { goOffline, goOnline, portal, signIn, tap } from '@/testing/phone';

test('staff turn on a person’s self assessment, and are told when the deadlines cannot be previewed', async () => {
  await portal.run('addClient', { name: 'Jo Example' });
  await signIn('admin@example.test');
  await tap('Clients', 'link');
  await tap(/Jo Example/, 'link');
  await tap('Edit services');
  await tap(/^Self assessment/, 'switch');

  goOffline();
  await tap('Save');
  await screen.findByText(/cannot be shown now/);
  goOnline();
  await tap('Back to the form');
  await tap('Save');
  await screen.findByText('Will be added (2)');
  await tap('Save changes');

  await tap('File personal tax return by 31 Jan', 'link');
  expect(await screen.findByText(/^£100, even when no tax is owed/)).toBeOnTheScreen();
});
