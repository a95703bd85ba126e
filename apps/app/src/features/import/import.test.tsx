import { screen } from '@testing-library/react-native';
import { cachedFiles, picker } from '@/testing/capture-stand-ins';
import { openFromMore, portal, signIn, tap } from '@/testing/phone';

test('an admin imports a list picked on the phone, after a first try while the server is down', async () => {
  const admin = await portal.run('addStaff', { role: 'admin' });
  await signIn(admin.email);
  await openFromMore('Import');
  const list = 'Client;Year end;Email\nPhoned Ltd;31 March;phoned@example.test\nBroken Ltd;31 Smarch;\n';
  picker.willReturn([{ name: 'Clients.csv', bytes: new TextEncoder().encode(list) }]);
  await tap('Choose a file');
  await screen.findByText(/Year end is “31 Smarch”/);
  expect(cachedFiles()).toEqual([]);

  await portal.run('stop');
  await tap('Import 1 client');
  await screen.findByText(/can’t reach the portal/);
  await portal.run('restart');
  await tap('Import 1 client');
  await screen.findByText('1 client imported');
  const { items } = await portal.run('callAsAdmin', 'listEntities', { query: { search: 'Phoned Ltd' } });
  expect(items).toMatchObject([{ name: 'Phoned Ltd', clients: [{ email: 'phoned@example.test' }] }]);
});
