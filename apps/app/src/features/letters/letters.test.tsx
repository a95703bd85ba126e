import { randomUUID } from 'node:crypto';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import '@/testing/capture-stand-ins';
import { goOffline, goOnline, openFromMore, portal, signIn, tap, type } from '@/testing/phone';

const signButton = () => screen.getByRole('button', { name: 'Sign' });

function draw(points) {
  const pad = screen.getByLabelText('Signature pad, empty');
  const touch = ([x, y]) => ({ nativeEvent: { pageX: x + 16, pageY: y + 400, locationX: x, locationY: y } });
  fireEvent(pad, 'responderGrant', touch(points[0]));
  for (const point of points.slice(1)) fireEvent(pad, 'responderMove', touch(point));
  fireEvent(pad, 'responderRelease', touch(points.at(-1)));
}

test('check 11: Sign stays inactive until the end, and signing gives a timestamp', async () => {
  const company = await portal.run('addEntity', { name: 'Alder Ltd' });
  const client = await portal.run('addClient', { entityIds: [company.id] });
  const document = await portal.run('addDocument', {
    entityId: company.id,
    category: 'letter',
    title: 'Our terms',
  });
  const params = { letterId: randomUUID() };
  const body = { kind: 'engagement', documentId: document.id, signerIds: [client.id] };
  await portal.run('callAsAdmin', 'sendLetter', { params, body });

  await signIn(client.email);
  await openFromMore('Letters');
  await tap(/^Our terms/, 'link');
  const pages = await screen.findByLabelText('Our terms');
  fireEvent(pages, 'page', 1, 1);
  await tap('Sign');
  expect(signButton()).toBeDisabled();
  expect(screen.getByText('Scroll to the end to sign.')).toBeTruthy();
  expect(screen.queryByLabelText('Your full name')).toBeNull();

  fireEvent(pages, 'end');
  await waitFor(() => expect(signButton()).toBeEnabled());
  goOffline();
  await screen.findByText('You can sign once you are back online.');
  expect(signButton()).toBeDisabled();
  goOnline();
  await waitFor(() => expect(signButton()).toBeEnabled());

  await tap('Sign');
  await type('Your full name', 'Siân Glyndŵr');
  await tap('Sign letter');
  await screen.findByText('Draw your signature, or choose to type it.');
  draw([
    [20, 60],
    [80, 20],
    [400, 150],
  ]);
  await tap('Sign letter');

  await screen.findByText('Signed 15 Jan 2027 at 10:00');
  await screen.findByLabelText('Our terms, signed copy');
  expect(await portal.run('callAsAdmin', 'getLetter', { params })).toMatchObject({
    status: 'signed',
    signerName: 'Siân Glyndŵr',
    signedAt: '2027-01-15T10:00:00.000Z',
    signers: [{ method: 'drawn' }],
  });
});
