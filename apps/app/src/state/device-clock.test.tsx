import { screen } from '@testing-library/react-native';
import { bringToFront, portal, signIn, tap, type } from '@/testing/phone';

const realNow = Date.now;
let clock: jest.SpyInstance;

function setDeviceClock(instant: string) {
  const aheadMs = Date.parse(instant) - realNow();
  clock = jest.spyOn(Date, 'now').mockImplementation(() => realNow() + aheadMs);
}

beforeEach(() => setDeviceClock('2027-01-15T10:00Z'));
afterEach(() => clock.mockRestore());

test('a thread that stayed on screen overnight is dated yesterday', async () => {
  await signIn((await portal.run('addClient')).email);
  await tap('Messages', 'link');
  await tap('Ask a question');
  await type('Subject', 'Mileage');
  await type('Message', 'What is the rate?');
  await tap('Send');
  await screen.findByText('10:00');
  await tap('Back to messages');
  await screen.findByRole('link', { name: /10:00/ });

  setDeviceClock('2027-01-16T00:01Z');
  bringToFront();
  await screen.findByRole('link', { name: /Yesterday/ });
});
