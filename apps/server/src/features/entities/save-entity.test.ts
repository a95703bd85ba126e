import { expect, test } from 'vitest';
import { openPortal } from '../../testing/vitest';

const company = { name: 'Acme Ltd', kind: 'limited_company' };

test('references are tidied, and can be cleared', async () => {
  const { admin } = await openPortal();
  const body = { ...company, companyNumber: ' 123456', utr: '22345 67890', vatNumber: 'gb 123 4567 82' };
  const entity = await admin.call('createEntity', { body });
  expect(entity).toMatchObject({ companyNumber: '00123456', utr: '2234567890', vatNumber: '123456782' });

  const edited = await admin.call('updateEntity', {
    params: { entityId: entity.id },
    body: { version: 1, utr: '' },
  });
  expect(edited).toEqual({ ...entity, utr: null, version: 2 });
});

test('a company number belongs to one entity of a firm', async () => {
  const portal = await openPortal();
  await portal.addEntity({ companyNumber: '00123456', firmId: (await portal.addFirm('Other')).id });
  const body = { ...company, companyNumber: '123456' };
  const replies = await Promise.all([1, 2].map(() => portal.admin.send('createEntity', { body })));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);

  const params = { entityId: (await portal.addEntity()).id };
  expect(await portal.admin.refusal('updateEntity', { params, body: { ...body, version: 1 } })).toMatchObject(
    {
      code: 'conflict',
      fields: { companyNumber: 'Acme Ltd already has this company number.' },
    },
  );
});

test.each([
  [{ lastAccountsTo: '2027-01-16' }, 'lastAccountsTo'],
  [{ lastConfirmationOn: '2027-01-16' }, 'lastConfirmationOn'],
  [{ incorporatedOn: '2027-01-16' }, 'incorporatedOn'],
  [{ incorporatedOn: '2020-06-01', lastAccountsTo: '2020-05-31' }, 'lastAccountsTo'],
  [{ yearEnd: '2027-02-30' }, 'yearEnd'],
])('the impossible dates %j are refused beside their field', async (facts, field) => {
  const portal = await openPortal({ now: new Date('2027-01-15T10:00:00Z') });
  const params = { entityId: (await portal.addEntity()).id };
  const created = await portal.admin.refusal('createEntity', { body: { ...company, ...facts } });
  const updated = await portal.admin.refusal('updateEntity', { params, body: { version: 1, ...facts } });
  expect([created, updated].map(({ fields }) => Object.keys(fields))).toEqual([[field], [field]]);
});

test('of two edits to one version, the second is told that it is stale', async () => {
  const portal = await openPortal();
  const params = { entityId: (await portal.addEntity()).id };
  const edit = (name) => portal.admin.send('updateEntity', { params, body: { version: 1, name } });
  const [won, lost] = (await Promise.all([edit('One'), edit('Two')])).sort((a, b) => a.status - b.status);

  expect(lost.body.code).toBe('stale');
  expect(await portal.admin.call('getEntity', { params })).toEqual(won.body);
});

test('a Personal entity takes a UTR, and cannot be renamed, re-kinded, shared or taken away', async () => {
  const portal = await openPortal();
  const { admin } = portal;
  const [owner, other] = [await portal.addClient(), await portal.addClient()];
  const params = { entityId: owner.personalEntityId };

  for (const change of [{ name: 'Renamed' }, { kind: 'sole_trader' }, { yearEnd: '2027-03-31' }]) {
    const { fields } = await admin.refusal('updateEntity', { params, body: { version: 1, ...change } });
    expect(Object.keys(fields)).toEqual(Object.keys(change));
  }
  expect((await admin.refusal('linkClient', { params: { ...params, userId: other.id } })).status).toBe(409);
  expect((await admin.refusal('unlinkClient', { params: { ...params, userId: owner.id } })).status).toBe(409);
  const saved = await admin.call('updateEntity', { params, body: { version: 1, utr: '2234567890' } });
  expect(saved).toMatchObject({ utr: '2234567890', name: owner.name, clientIds: [owner.id] });
});

test('only clients are linked, only staff are assigned, and repeating either is harmless', async () => {
  const portal = await openPortal();
  const { admin } = portal;
  const [client, accountant] = [await portal.addClient(), await portal.addStaff()];
  const params = { entityId: (await portal.addEntity()).id };

  expect((await admin.refusal('linkClient', { params: { ...params, userId: accountant.id } })).status).toBe(
    409,
  );
  const { fields } = await admin.refusal('assignAccountant', { params, body: { accountantId: client.id } });
  expect(fields).toHaveProperty('accountantId');
  for (const _ of [1, 2]) {
    await admin.call('linkClient', { params: { ...params, userId: client.id } });
    await admin.call('assignAccountant', { params, body: { accountantId: accountant.id } });
  }
  expect(await admin.call('getEntity', { params })).toMatchObject({
    clientIds: [client.id],
    accountant: { id: accountant.id, name: accountant.name },
    version: 1,
  });
});
