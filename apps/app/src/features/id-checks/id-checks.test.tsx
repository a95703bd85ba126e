import { screen, waitFor } from '@testing-library/react-native';
import { cachedFiles, camera, photo, picker } from '@/testing/capture-stand-ins';
import {
  cacheHolds,
  goOffline,
  goOnline,
  openApp,
  openFromMore,
  portal,
  signIn,
  storedFiles,
  tap,
  type,
} from '@/testing/phone';

const asAdmin = (name, input) => portal.run('callAsAdmin', name, input);
const submitButton = () => screen.getByRole('button', { name: 'Submit for checking' });
const historyOf = async ({ id }) => (await asAdmin('getIdHistory', { params: { userId: id } })).rounds;

async function filed({ personalEntityId: entityId }) {
  return (await asAdmin('listDocuments', { params: { entityId }, query: {} })).items;
}

async function photograph(slot: string, colour: string) {
  camera.willCapture([await photo(colour)]);
  await tap(`Take photo: ${slot}`);
  await tap('Use 1 page');
  await screen.findByRole('button', { name: `View: ${slot}` });
}

async function submit() {
  await waitFor(() => expect(submitButton()).toBeEnabled());
  await tap('Submit for checking');
  await screen.findByText('Sent to your firm');
  await screen.findByText('Submitted');
}

test('check 12: a rejected client sees the reason with both slots open again, and approval makes it read-only', async () => {
  const client = await portal.run('addClient');
  await signIn(client.email);
  await tap(/0 of 3 steps done/, 'link');
  await screen.findByText('Waiting for your firm');
  await tap('Continue', 'link');
  await photograph('Photo ID', 'red');
  await screen.findByText('Add your proof of address to submit.');
  expect(submitButton()).toBeDisabled();
  await photograph('Proof of address', 'blue');
  await submit();
  expect(screen.queryByRole('button', { name: /^(Take photo|Replace)/ })).toBeNull();
  expect(cachedFiles()).toEqual([]);
  expect(Object.keys(storedFiles()).filter((name) => /\.(file|entry)\./.test(name))).toEqual([]);

  const [first] = await historyOf(client);
  await asAdmin('rejectIdRound', { params: { roundId: first.id }, body: { reason: 'The bill is too old.' } });
  await screen.findByText('The bill is too old.');
  expect(screen.getByText('Rejected')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Take photo/ })).toHaveLength(2);

  await tap('Use the one I sent before: Photo ID');
  await photograph('Proof of address', 'green');
  await submit();
  const [second] = await historyOf(client);
  expect(second.idDocId).toBe(first.idDocId);
  expect(second.addressDocId).not.toBe(first.addressDocId);

  await asAdmin('approveIdRound', { params: { roundId: second.id }, body: {} });
  await screen.findByText('There is nothing more to send');
  expect(screen.queryByRole('button', { name: /^(Take photo|Replace|Submit)/ })).toBeNull();
});

test('the checklist opens offline, a photo waits in its slot, and a replaced one is not left on file', async () => {
  const client = await portal.run('addClient');
  await signIn(client.email);
  await cacheHolds(client.id, '/api/id-checks/mine');
  screen.unmount();
  goOffline();
  openApp('/onboarding');
  await tap(/Upload photo ID/, 'link');
  await photograph('Photo ID', 'red');
  await screen.findByText('Queued');
  await screen.findByText(/submit when you are back online/);

  goOnline();
  await screen.findByTestId('slot-preview', { includeHiddenElements: true });
  await tap('Replace: Photo ID');
  picker.willReturn([
    { name: 'front.jpg', bytes: await photo('blue') },
    { name: 'back.jpg', bytes: await photo('green') },
  ]);
  await tap('Photo library: Photo ID');
  await waitFor(async () => expect(await filed(client)).toMatchObject([{ category: 'id', pageCount: 2 }]));
});

test('a photo taken while the system ended the app returns to its slot, or a retake is offered', async () => {
  const client = await portal.run('addClient');
  async function endedBehindCamera(slot: string) {
    camera.willStayOpen();
    await tap(`Take photo: ${slot}`);
    await screen.findByLabelText('Opening the camera');
    await new Promise(setImmediate);
    screen.unmount();
  }
  await signIn(client.email);
  await openFromMore('ID check');
  await endedBehindCamera('Proof of address');
  camera.leavePending(await photo());
  openApp();
  await screen.findByText('Add your photo ID to submit.');

  await endedBehindCamera('Photo ID');
  camera.willCapture([await photo('red')]);
  openApp();
  await tap('Scan again');
  await tap('Use 1 page');
  await submit();
  expect(await filed(client)).toMatchObject([{ category: 'id' }, { category: 'address' }]);
});

test('staff open both documents from the queue, and reject with a reason', async () => {
  const client = await portal.run('addClient', { name: 'Jo Example' });
  const entityId = client.personalEntityId;
  await portal.run('addDocument', { entityId, category: 'id' });
  await portal.run('addDocument', { entityId, category: 'address' });
  await signIn(client.email);
  await openFromMore('ID check');
  await screen.findByText('Not started');
  await submit();
  await openFromMore('Settings');
  await tap('Sign out');
  await screen.findByLabelText('E-mail');
  screen.unmount();

  await signIn((await portal.run('addStaff')).email);
  await tap(/ID checks? to review/, 'link');
  await screen.findByText('Longest wait first');
  await tap('Jo Example', 'link');
  await screen.findByRole('document', { name: 'Photo ID' });
  await screen.findByRole('document', { name: 'Proof of address' });
  await tap('Reject');
  await type('Reason', 'Too dark.');
  await tap('Reject ID');
  await screen.findByText('Jo Example’s ID is rejected');
  expect(await historyOf(client)).toMatchObject([{ status: 'rejected', reason: 'Too dark.' }]);
});
