import { expect, test } from 'vitest';
import { TEST_PASSWORD } from '../../testing';
import { openPortal } from '../../testing/vitest';

const jo = { name: 'Jo Bloggs', email: 'jo@example.com', role: 'client' };

test('an address is one user in any letter case, with the role they were invited to', async () => {
  const portal = await openPortal();
  await portal.admin.call('invitePerson', {
    body: { ...jo, email: 'Jo.Bloggs@Example.com ', role: 'accountant' },
  });
  const { token } = await portal.nextMail('jo.bloggs@example.com');
  await portal.anonymous.call('acceptInvitation', { body: { token, password: TEST_PASSWORD } });

  expect(await portal.as('jo.bloggs@example.com').call('getMe')).toMatchObject({ role: 'accountant' });
  const again = await portal.admin.refusal('invitePerson', {
    body: { ...jo, email: 'JO.BLOGGS@example.com' },
  });
  expect(again).toMatchObject({
    code: 'conflict',
    fields: { email: 'Jo Bloggs already has this e-mail address.' },
  });
  expect((await portal.admin.call('listPeople', { query: { search: 'BLOGGS' } })).items).toHaveLength(1);
});

test('two invitations to one address at once make one person', async () => {
  const { admin } = await openPortal();
  const replies = await Promise.all([1, 2].map(() => admin.send('invitePerson', { body: jo })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('a client comes with their businesses and an empty Personal entity that follows their name', async () => {
  const portal = await openPortal();
  const { id } = await portal.addEntity({ name: 'Acme Ltd' });
  const { person } = await portal.admin.call('invitePerson', { body: { ...jo, entityIds: [id, id] } });
  await portal.admin.call('updatePerson', { params: { userId: person.id }, body: { name: 'Jo Smith' } });

  expect((await portal.admin.call('listEntities', { query: { personId: person.id } })).items).toMatchObject([
    { name: 'Acme Ltd', clients: [{ name: 'Jo Smith' }] },
    { name: 'Jo Smith', kind: 'personal', clientIds: [person.id], nextTask: null },
  ]);
});

test('staff, and other people’s Personal entities, cannot be linked by an invitation', async () => {
  const portal = await openPortal();
  const bodies = [
    { ...jo, entityIds: [(await portal.addClient()).personalEntityId] },
    { ...jo, role: 'accountant', entityIds: [(await portal.addEntity()).id] },
  ];
  for (const body of bodies) {
    expect((await portal.admin.refusal('invitePerson', { body })).fields).toHaveProperty('entityIds');
  }
});

test('correcting an address cancels what went to the old one, and is refused after joining', async () => {
  const portal = await openPortal();
  const { person } = await portal.admin.call('invitePerson', { body: jo });
  const { token } = await portal.nextMail(jo.email);
  const body = { email: 'right@example.com' };
  await portal.admin.call('updatePerson', { params: { userId: person.id }, body });
  await portal.addClient({ email: jo.email, hasJoined: false });
  expect(await portal.anonymous.refusal('previewInvitation', { body: { token } })).toMatchObject({
    code: 'link_expired',
  });

  const params = { userId: (await portal.addClient()).id };
  const refusal = await portal.admin.refusal('updatePerson', { params, body: { email: 'new@example.com' } });
  expect(refusal).toMatchObject({
    code: 'conflict',
    fields: { email: expect.stringContaining('already signs in') },
  });
});

test('people are listed by name, in groups and in pages', async () => {
  const portal = await openPortal();
  for (const name of ['zoe', 'Émile', 'Adam']) await portal.addClient({ name });
  const list = (query) => portal.admin.call('listPeople', { query });

  const first = await list({ group: 'clients', limit: 2 });
  expect(first.items).toMatchObject([{ name: 'Adam' }, { name: 'Émile' }]);
  expect(await list({ group: 'clients', cursor: first.nextCursor })).toMatchObject({
    items: [{ name: 'zoe' }],
    nextCursor: null,
  });
  expect((await list({ group: 'staff' })).items).toMatchObject([{ role: 'admin', hasJoined: true }]);
});
