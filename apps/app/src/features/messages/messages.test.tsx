import { screen, waitFor } from '@testing-library/react-native';
import {
  cacheHolds,
  goOffline,
  goOnline,
  portal,
  restartApp,
  signIn,
  storedFiles,
  tap,
  type,
} from '@/testing/phone';

test('a thread written offline shows while it waits, outlasts a restart, arrives in order, and is answered live', async () => {
  const client = await portal.run('addClient', { name: 'Jo Example' });
  await signIn(client.email);
  await tap('Messages', 'link');
  await screen.findByText('No messages yet');
  await cacheHolds(client.id, '/api/threads');

  goOffline();
  await tap('Ask a question');
  await type('Subject', 'Mileage');
  await type('Message', 'What is the zebra rate?');
  await tap('Send');
  await type('Write a message', 'For a car, I mean.');
  await tap('Send');
  await waitFor(() => expect(screen.getAllByText('Waiting for a connection')).toHaveLength(2));
  expect(JSON.stringify(storedFiles())).not.toContain('zebra');

  restartApp();
  await tap('Messages', 'link');
  await tap(/Mileage/, 'link');
  await screen.findByText('For a car, I mean.');
  goOnline();
  await waitFor(() => expect(screen.getAllByText(/^\d\d:\d\d$/)).toHaveLength(2));

  const [{ id: threadId }] = (await portal.run('callAsAdmin', 'listThreads')).items;
  const { items } = await portal.run('callAsAdmin', 'listPosts', { params: { threadId } });
  expect(items.map(({ text }) => text)).toEqual(['For a car, I mean.', 'What is the zebra rate?']);

  const params = { threadId, postId: '6f1c1f0e-52f0-4b53-9d0c-0d6f6a1b7a11' };
  await portal.run('callAsAdmin', 'sendPost', { params, body: { text: 'It depends on the miles.' } });
  await screen.findByText('It depends on the miles.');
  await tap('Back to messages');
  await screen.findByText('Test Admin: It depends on the miles.');
  await waitFor(() => expect(screen.queryByLabelText('1 unread')).toBeNull());
});
