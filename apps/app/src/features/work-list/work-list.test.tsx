import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { portal, signIn, tap } from '@/testing/phone';

const rowSays = (words) =>
  waitFor(() =>
    expect(screen.getByRole('link', { name: 'Jo Example' })).toHaveTextContent(words, { exact: false }),
  );

test('staff land on the work list, narrow it to 31 January, and set a stage in bulk and on one deadline', async () => {
  const alder = await portal.run('addEntity', { name: 'Alder Ltd' });
  const jo = await portal.run('addClient', { name: 'Jo Example' });
  await portal.run('addObligation', { entityId: alder.id });
  const january = { type: 'self_assessment', action: 'file', dueDate: '2027-01-31' };
  await portal.run('addObligation', { entityId: jo.personalEntityId, ...january });
  await signIn((await portal.run('addStaff')).email);
  await screen.findByText('Alder Ltd');

  await tap('Who is still outstanding for 31 January?');
  await screen.findByText('1 deadline');
  expect(screen.getByLabelText('Task: Yearly tax returns')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryAllByText('Alder Ltd').length).toBe(0));
  await tap(/^Select Jo Example/, 'checkbox');
  await tap('Set stage');
  fireEvent.press(within(await screen.findByLabelText('New stage')).getByText('Waiting for client'));
  await tap('Change 1 deadline');

  await rowSays('Waiting for client');
  await tap('Jo Example', 'link');
  await tap(/^In progress$/, 'radio');
  await screen.findByRole('radio', { name: /^In progress$/, checked: true });
  await tap('Work list');
  await rowSays('In progress');
});
