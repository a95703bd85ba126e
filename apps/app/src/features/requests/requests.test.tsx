import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Modal } from 'react-native';
import { camera, photo } from '@/testing/capture-stand-ins';
import { cacheHolds, goOffline, goOnline, portal, restartApp, signIn, tap, type } from '@/testing/phone';

const ITEMS = [
  { kind: 'document', label: 'Bank statement', category: 'bank' },
  { kind: 'document', label: 'Loan statement' },
  { kind: 'answer', label: 'Value of stock' },
  { kind: 'yes_no', label: 'Any new vehicles?' },
];

/** A phone tells the scanner when it is on screen, and that opens the camera. */
async function openCamera() {
  const scanner = await waitFor(
    () =>
      screen.UNSAFE_getAllByType(Modal).find(({ props }) => props.onShow) ??
      Promise.reject(new Error('No scanner')),
  );
  await act(async () => scanner.props.onShow());
}

test('a checklist never opened before is finished offline, outlasts a restart, and arrives with the connection', async () => {
  const company = await portal.run('addEntity');
  const client = await portal.run('addClient', { entityIds: [company.id] });
  const task = await portal.run('addObligation', { entityId: company.id });
  const body = { title: 'Quarterly records', items: ITEMS, obligationIds: [task.id] };
  const { sent } = await portal.run('callAsAdmin', 'sendRequests', { body });
  const onServer = () =>
    portal.run('callAsAdmin', 'getRequest', { params: { requestId: sent[0].requestId } });
  await signIn(client.email);
  await cacheHolds(client.id, 'Any new vehicles?');

  goOffline();
  await tap(/^Quarterly records/, 'link');
  camera.willCapture([await photo()]);
  await tap('Scan: Bank statement');
  await openCamera();
  await tap('Use 1 page');
  await screen.findByText('1 of 4 done');
  await tap('Does not apply: Loan statement');
  await tap('Yes: Any new vehicles?');
  await tap('Undo: Any new vehicles?');
  await screen.findByRole('button', { name: 'No: Any new vehicles?' });
  await screen.findByText('2 of 4 done');

  restartApp();
  await screen.findByText(/Send 2 items by/);
  await tap(/^Quarterly records/, 'link');
  await tap('No: Any new vehicles?');
  await tap('Answer: Value of stock');
  await type('Answer', '£4,200 at cost');
  await tap('Send answer');
  await screen.findByText('4 of 4 done');
  expect(screen.getAllByText('Not sent yet')).toHaveLength(4);
  expect(screen.getByText('£4,200 at cost')).toBeOnTheScreen();
  expect(screen.queryByText(/^That is everything/)).toBeNull();
  expect(await onServer()).toMatchObject({ missingCount: 4 });

  goOnline();
  await screen.findByText(/^That is everything/);
  expect((await onServer()).items).toMatchObject([
    { state: 'sent', documents: [{ title: 'Bank statement', category: 'bank', mime: 'application/pdf' }] },
    { state: 'sent', answer: { type: 'not_applicable' } },
    { state: 'sent', answer: { type: 'text', text: '£4,200 at cost' } },
    { state: 'sent', answer: { type: 'no' } },
  ]);
});

test('staff accept and return offline, and an answer that changed meanwhile is not accepted unseen', async () => {
  const company = await portal.run('addEntity');
  const task = await portal.run('addObligation', { entityId: company.id });
  const staff = await portal.run('addStaff');
  const items = ['Stock', 'Debtors', 'Mileage'].map((label) => ({ kind: 'answer', label }));
  const body = { title: 'Quarterly records', items, obligationIds: [task.id] };
  const { sent } = await portal.run('callAsAdmin', 'sendRequests', { body });
  const params = { requestId: sent[0].requestId };
  const onServer = async () => (await portal.run('callAsAdmin', 'getRequest', { params })).items;
  const answer = ({ id }, text) =>
    portal.run('callAsAdmin', 'answerRequestItem', { params: { itemId: id }, body: { type: 'text', text } });
  const asked = await onServer();
  for (const item of asked) await answer(item, '100');
  await signIn(staff.email);
  await screen.findByRole('heading', { name: 'Work list' });
  act(() => router.push(`/staff/requests/${params.requestId}`));
  await screen.findByRole('button', { name: 'Accept: Stock' });

  goOffline();
  await tap('Accept: Stock');
  await tap('Accept: Mileage');
  await tap('Return: Debtors');
  await type('Reason', 'Too round');
  await tap('Return to client');
  await waitFor(() => expect(screen.getAllByText('Queued')).toHaveLength(3));
  expect(screen.queryByRole('button', { name: 'Accept: Stock' })).toBeNull();
  await answer(asked[2], '900');

  goOnline();
  await screen.findByText(/“Mileage” has changed since you saw it/);
  await waitFor(async () =>
    expect((await onServer()).map(({ state }) => state)).toEqual(['accepted', 'returned', 'sent']),
  );
  expect(screen.queryByText('Apply mine anyway')).toBeNull();
});
