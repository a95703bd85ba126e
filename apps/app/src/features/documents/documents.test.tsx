import { createHash } from 'node:crypto';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Directory, Paths } from 'expo-file-system';
import { Modal } from 'react-native';
import { cachedFiles, camera, photo, picker, shared } from '@/testing/capture-stand-ins';
import { keychain } from '@/testing/keychain';
import {
  appFetch,
  cacheHolds,
  goOffline,
  goOnline,
  openApp,
  openFromMore,
  portal,
  restartApp,
  signIn,
  storedFiles,
  tap,
  type,
} from '@/testing/phone';

const pdf = (sizeBytes = 2000) => new Uint8Array(Buffer.alloc(sizeBytes, '%PDF-1.7\n% Rent is due\n'));

async function openDocuments() {
  const company = await portal.run('addEntity', { name: 'Alder Ltd' });
  const client = await portal.run('addClient', { entityIds: [company.id] });
  await portal.run('addDocument', { entityId: company.id, title: 'March statement', category: 'report' });
  await signIn(client.email);
  await tap('Documents', 'link');
  await screen.findByText('March statement');
  await cacheHolds(client.id, `${company.id}/documents":{`);

  async function uploads(entityId = company.id) {
    const { items } = await portal.run('callAsAdmin', 'listDocuments', { params: { entityId }, query: {} });
    return items.filter(({ title }) => title !== 'March statement');
  }
  return { client, uploads };
}

/** A phone tells the scanner when it is on screen, and that opens the camera. */
async function openCamera() {
  const scanner = await waitFor(
    () =>
      screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.onShow) ??
      Promise.reject(new Error('No scanner')),
  );
  await act(async () => scanner.props.onShow());
}

async function queuePicked(name, bytes) {
  picker.willReturn([{ name, bytes }]);
  await tap('Add');
  await tap(/^Pick PDF/);
  await tap('Send');
}

test('check 9: a page scanned offline is queued, unreadable, and done once the connection returns', async () => {
  const { client, uploads } = await openDocuments();
  goOffline();
  camera.willCapture([await photo()]);
  await tap('Add');
  await tap(/^Scan/);
  await openCamera();
  await tap('Use 1 page');
  await type('Title', 'Taxi receipt');
  await tap('Send');
  await screen.findByText('Queued');

  screen.unmount();
  openApp('/documents');
  await screen.findByText('Taxi receipt');
  await screen.findByText('March statement');
  await screen.findByText(/^Offline/);
  const stored = JSON.stringify(storedFiles());
  for (const secret of ['Taxi receipt', '%PDF', 'March statement', 'Alder', client.email])
    expect(stored).not.toContain(secret);
  expect(cachedFiles()).toEqual([]);
  expect(screen.queryByText('Your scan was interrupted')).toBeNull();

  goOnline();
  await screen.findByText('Uploaded');
  expect(await uploads()).toMatchObject([{ title: 'Taxi receipt', mime: 'application/pdf' }]);
  await waitFor(() =>
    expect(Object.keys(storedFiles()).filter((name) => /\.(file|entry)\./.test(name))).toEqual([]),
  );
});

test('check 10: a 25 MB PDF is refused with its size, before anything is sent', async () => {
  await openDocuments();
  picker.willReturn([{ name: 'Archive.pdf', bytes: pdf(25 * 1024 * 1024) }]);
  await tap('Add');
  await tap(/^Pick PDF/);
  expect(await screen.findByText('This file is 25 MB. The most we can take is 20 MB.')).toBeOnTheScreen();
  expect(appFetch.mock.calls.filter(([, { method }]) => method === 'PUT')).toEqual([]);
});

test('a queued file is sent whole after the app’s folder moves and its cache is cleared', async () => {
  const { uploads } = await openDocuments();
  goOffline();
  await queuePicked('Lease.pdf', pdf());
  await screen.findByText('Queued');
  screen.unmount();

  const moved = new Directory(Paths.document.parentDirectory, 'moved');
  moved.create({ intermediates: true });
  for (const entry of Paths.document.list()) entry.moveSync(moved);
  for (const entry of Paths.cache.list()) entry.delete();
  const documentFolder = jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);
  goOnline();
  openApp('/documents');
  await screen.findByText('Uploaded');

  const [lease] = await uploads();
  expect(await portal.run('hashOf', lease.id)).toBe(createHash('sha256').update(pdf()).digest('hex'));
  screen.unmount();
  documentFolder.mockRestore();
});

test('a locked keychain loses no queued file', async () => {
  const { uploads } = await openDocuments();
  goOffline();
  await queuePicked('Lease.pdf', pdf());
  await screen.findByText('Queued');
  keychain.readError = new Error('User interaction is not allowed.');
  restartApp();
  await screen.findByText('Unlock your phone and try again.');

  keychain.readError = null;
  goOnline();
  await waitFor(async () => expect(await uploads()).toHaveLength(1));
});

test('a cache restored without its key is dropped, and filled again', async () => {
  const { client } = await openDocuments();
  screen.unmount();
  const before = storedFiles()[`${client.id}.replies`];
  keychain.items.delete('vault-key');
  goOffline();
  openApp('/documents');
  await screen.findByText('This didn’t load');
  expect(Object.values(storedFiles())).not.toContain(before);

  goOnline();
  expect(await screen.findByText('March statement')).toBeOnTheScreen();
});

test('a photo taken while the system ended the app comes back to the same company, or a retake is offered', async () => {
  const { client, uploads } = await openDocuments();
  async function endedBehindCamera() {
    camera.willStayOpen();
    await tap('Add');
    await tap(/^Scan/);
    await openCamera();
    screen.unmount();
  }
  await tap(/Switch company$/);
  await tap('Personal');
  await endedBehindCamera();
  camera.leavePending(await photo());
  openApp('/documents');
  await tap('Send');
  await screen.findByText('Uploaded');
  expect(await uploads(client.personalEntityId)).toHaveLength(1);

  await endedBehindCamera();
  openApp();
  expect(await screen.findByRole('button', { name: 'Scan again' })).toBeOnTheScreen();
});

test('a report opens and is shared under its title', async () => {
  const client = await portal.run('addClient');
  await portal.run('addDocument', {
    entityId: client.personalEntityId,
    title: 'Tax return 2025/26',
    category: 'report',
  });
  await signIn(client.email);
  await openFromMore('Reports');
  await tap('Tax return 2025/26', 'link');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Download' })).not.toBeBusy());
  await tap('Download');
  await waitFor(() =>
    expect(shared).toMatchObject([{ name: 'Tax return 2025-26.pdf', mime: 'application/pdf' }]),
  );
});
