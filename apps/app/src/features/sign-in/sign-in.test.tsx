import { screen } from '@testing-library/react-native';
import { portalAddress } from '@/platform/portal-address';
import { openApp, portal, tap, type } from '@/testing/phone';
import { typedAddress } from './address';

async function signInByCode(email) {
  await type('E-mail', email);
  await tap('E-mail me a sign-in link');
  await screen.findByText('Check your e-mail');
  await type('Code', (await portal.run('nextMail', email)).code);
  await tap('Sign in');
}

test('a first run asks for the firm’s address, then signs in with the e-mailed code', async () => {
  const client = await portal.run('addClient');
  portalAddress.set(null);
  openApp();
  await type('Portal address', 'not an address');
  await tap('Continue');
  await screen.findByText('Enter an address such as portal.example.co.uk.');
  await type('Portal address', ` ${portal.url}/invitation#token`);
  await tap('Continue');

  await signInByCode(client.email);
  expect(await screen.findByRole('button', { name: 'Personal. Switch company' })).toBeOnTheScreen();
});

test('signing in by the e-mailed link goes on to the screen that was asked for', async () => {
  const client = await portal.run('addClient');
  const lines = [{ desc: 'Year end', unitPricePence: 100 }];
  const invoice = await portal.run('addInvoice', { entityId: client.personalEntityId, lines });
  openApp(`/invoices/${invoice.id}`);
  await type('E-mail', client.email);
  await tap('E-mail me a sign-in link');
  await screen.findByText('Check your e-mail');

  screen.unmount();
  openApp((await portal.run('nextMail', client.email)).link.replace(portal.url, ''));
  await tap('Sign in');
  expect(await screen.findByText('Year end')).toBeOnTheScreen();
});

test('someone with no invitation is told so', async () => {
  openApp();
  await signInByCode('stranger@example.test');
  expect(await screen.findByText('Your firm has not added you yet')).toBeOnTheScreen();
});

test('an invitation link opens in the app', async () => {
  const body = { name: 'Jo Example', email: 'jo@example.test', role: 'accountant' };
  const { link } = await portal.run('callAsAdmin', 'invitePerson', { body });
  openApp(link.replace(portal.url, ''));
  await screen.findByText('Welcome, Jo Example');
  await type('New password', 'quince-harbour-violin');
  await tap('Join the portal');
  expect(await screen.findByRole('heading', { name: 'Work list' })).toBeOnTheScreen();
});

test.each([
  ['Portal.Example.co.uk', 'https://portal.example.co.uk'],
  ['https://portal.example.co.uk/sign-in?next=/x', 'https://portal.example.co.uk'],
  ['http://localhost:3000', 'http://localhost:3000'],
  ['http://portal.example.co.uk', undefined],
  ['http://localhost.example.co.uk', undefined],
  ['name@example.co.uk', undefined],
])('the typed address %s becomes %s', (typed, origin) => {
  expect(typedAddress.safeParse(typed).data).toBe(origin);
});
