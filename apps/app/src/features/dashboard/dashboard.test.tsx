import { screen, waitFor } from '@testing-library/react-native';
import { openFromMore, portal, restartApp, signIn, tap } from '@/testing/phone';

test('check 1: a client with no obligations sees the empty state and no ring', async () => {
  const company = await portal.run('addEntity');
  await signIn((await portal.run('addClient', { entityIds: [company.id] })).email);

  await screen.findByText("Your accountant hasn't added deadlines yet");
  expect(screen.queryByRole('img')).toBeNull();
});

test('check 2: an obligation due yesterday is overdue, and in the ring', async () => {
  const company = await portal.run('addEntity');
  await portal.run('addObligation', {
    entityId: company.id,
    dueDate: '2027-01-14',
    note: 'Send the receipts',
  });
  await portal.run('addObligation', { entityId: company.id, dueDate: '2027-08-07' });
  await signIn((await portal.run('addClient', { entityIds: [company.id] })).email);

  expect(await screen.findByRole('img', { name: '0 done, 1 pending, 1 overdue' })).toBeOnTheScreen();
  await tap('Submit VAT return by 14 Jan', 'link');
  expect(await screen.findByText('Overdue, 1 day late')).toBeOnTheScreen();
  expect(screen.getByText('Send the receipts')).toBeOnTheScreen();
});

test('one tap switches company, a change by staff arrives live, and the choice outlasts a restart', async () => {
  const alder = await portal.run('addEntity', { name: 'Alder Ltd' });
  const birch = await portal.run('addEntity', { name: 'Birch Ltd', companyNumber: '01234567' });
  await portal.run('addObligation', { entityId: alder.id, dueDate: '2027-08-07' });
  const tax = await portal.run('addObligation', {
    entityId: birch.id,
    type: 'corporation_tax',
    dueDate: '2027-01-01',
  });
  await signIn((await portal.run('addClient', { entityIds: [alder.id, birch.id] })).email);

  await tap('Alder Ltd, 1 overdue elsewhere. Switch company');
  await tap('Birch Ltd');
  await screen.findByText('Pay corporation tax by 1 Jan');
  expect(screen.queryByText(/VAT/)).toBeNull();

  const body = { version: tax.version, status: 'done' };
  await portal.run('callAsAdmin', 'updateObligation', { params: { obligationId: tax.id }, body });
  await screen.findByText('You are up to date');

  restartApp();
  await openFromMore('Details');
  await waitFor(() => expect(screen.getByText('01234567')).toBeOnTheScreen());
});
