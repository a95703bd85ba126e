import { screen } from '@testing-library/react-native';
import { openFromMore, portal, signIn, tap } from '@/testing/phone';

test('a client finds what to pay across their entities, and says that they have paid', async () => {
  const client = await portal.run('addClient');
  const company = await portal.run('addEntity', { clientIds: [client.id], vatNumber: '999999973' });
  const due = { entityId: company.id, type: 'vat', action: 'pay', dueDate: '2027-02-07' };
  const params = { obligationId: (await portal.run('addObligation', due)).id };
  await portal.run('callAsAdmin', 'setTaxAmount', {
    params,
    body: { amountPence: 123_450, reference: null, version: 0 },
  });
  await signIn(client.email);

  await openFromMore('Everything due');
  await screen.findByText('Total so far');
  expect(screen.getByRole('link', { name: '£1,234.50' })).toBe(screen.getByRole('link', { name: 'Pay VAT' }));
  await tap('Pay VAT', 'link');
  await screen.findByText('999999973');
  await tap('I have paid');
  await screen.findByText('Your accountant has been told');
  const { saidPaid } = await portal.run('callAsAdmin', 'getTaxPayment', { params });
  expect(saidPaid.amountPence).toBe(123_450);
});

test('a client who said they had paid before there was an amount is asked to check it', async () => {
  const client = await portal.run('addClient');
  const due = { entityId: client.personalEntityId, type: 'vat', action: 'pay', dueDate: '2027-06-07' };
  const params = { obligationId: (await portal.run('addObligation', due)).id };
  await signIn(client.email);
  await openFromMore('Everything due');
  await tap('Pay VAT', 'link');
  await tap('I have paid');
  await screen.findByText('Your accountant has been told');

  await portal.run('callAsAdmin', 'setTaxAmount', {
    params,
    body: { amountPence: 200_000, reference: null, version: 0 },
  });
  await screen.findByText('Check the amount');
  await tap('I have paid');
  await screen.findByText(/Your accountant will confirm it/);
});

test.each([
  ['2027-01-15', 'Pay today, by Faster Payments', 2],
  ['2027-01-14', 'Pay now: it is late', 0],
])('a payment due on %s lists no day that has passed', async (dueDate, advice, ways) => {
  const { email, personalEntityId: entityId } = await portal.run('addClient');
  await portal.run('addObligation', { entityId, type: 'self_assessment', action: 'pay', dueDate });
  await signIn(email);
  await openFromMore('Everything due');
  await tap('Pay self assessment tax', 'link');
  await screen.findByText(advice);
  expect(screen.queryAllByText(/^Send by/).length).toBe(ways);
});
