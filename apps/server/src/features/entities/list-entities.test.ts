import { expect, test } from 'vitest';
import { openPortal } from '../../testing/vitest';

const names = async (api, query) => (await api.call('listEntities', { query })).items.map(({ name }) => name);

test('search ignores case and accents, needs every word, and takes % and _ as text', async () => {
  const portal = await openPortal();
  const client = await portal.addClient({ name: 'Łukasz O’Brien', email: 'luk@example.test' });
  await portal.addEntity({ name: 'Café Zoë Ltd', companyNumber: 'SC123456', clientIds: [client.id] });
  await portal.addEntity({ name: '100% Wool! Ltd', utr: '2234567890', vatNumber: '123456782' });
  await portal.addEntity({ name: 'Under_score Cafe' });

  const expected = {
    CAFE: ['Café Zoë Ltd', 'Under_score Cafe'],
    ' zoe  café ': ['Café Zoë Ltd'],
    'cafe wool': [],
    'sc 123456': ['Café Zoë Ltd'],
    "lukasz o'brien ltd": ['Café Zoë Ltd'],
    'luk@example': ['Café Zoë Ltd', 'Łukasz O’Brien'],
    '%': ['100% Wool! Ltd'],
    '!': ['100% Wool! Ltd'],
    _: ['Under_score Cafe'],
    '\\': [],
    '22345 67890': ['100% Wool! Ltd'],
    'GB 123 4567 82': ['100% Wool! Ltd'],
    '22345': [],
  };
  for (const [search, found] of Object.entries(expected)) {
    expect(await names(portal.admin, { search }), search).toEqual(found);
  }
});

test('pages follow the lower-cased name, and lose or repeat nothing when rows arrive meanwhile', async () => {
  const portal = await openPortal();
  for (const name of ['beta', 'Same', 'Same', 'Same', 'Zed', 'Álpha']) await portal.addEntity({ name });

  const seen = [];
  let cursor: string | null | undefined;
  while (cursor !== null) {
    const page = await portal.admin.call('listEntities', { query: { limit: 2, cursor } });
    seen.push(...page.items);
    cursor = page.nextCursor;
    await portal.addEntity({ name: 'Aardvark' });
  }

  expect(seen.map(({ name }) => name)).toEqual(['Álpha', 'beta', 'Same', 'Same', 'Same', 'Zed']);
  expect(new Set(seen.map(({ id }) => id)).size).toBe(6);
  expect((await portal.admin.refusal('listEntities', { query: { cursor: 'rubbish' } })).status).toBe(400);
});

test('each view holds the right entities, and the counts agree', async () => {
  const portal = await openPortal({ now: new Date('2027-01-15T10:00:00Z') });
  const accountant = await portal.addStaff();
  const api = portal.as(accountant.email);
  await portal.addClient({ name: 'Person' });
  await portal.addEntity({ name: 'Mine', accountantId: accountant.id, registerStatus: 'Active' });
  await portal.addEntity({ name: 'Struck', registerStatus: 'Active - Proposal to Strike off' });
  const deadlines = {
    Late: { dueDate: '2027-01-14' },
    Today: { dueDate: '2027-01-15' },
    Day30: { dueDate: '2027-02-14' },
    Day31: { dueDate: '2027-02-15' },
    Done: { dueDate: '2027-01-14', doneOn: '2027-01-10' },
  };
  for (const [name, deadline] of Object.entries(deadlines)) {
    await portal.addObligation({ entityId: (await portal.addEntity({ name })).id, ...deadline });
  }

  expect(await names(api, { view: 'mine' })).toEqual(['Mine']);
  expect(await names(api, { view: 'flagged' })).toEqual(['Struck']);
  expect(await names(api, { view: 'overdue' })).toEqual(['Late']);
  expect(await names(api, { view: 'due_soon' })).toEqual(['Day30', 'Today']);
  expect(await names(api, { only: 'businesses' })).not.toContain('Person');
  expect(await api.call('countEntities')).toEqual({
    ended: 0,
    all: 8,
    mine: 1,
    flagged: 1,
    overdue: 1,
    due_soon: 2,
  });
});

test('a summary counts what is overdue and names the earliest open task', async () => {
  const portal = await openPortal();
  const { id: entityId } = await portal.addEntity();
  for (const dueDate of ['2027-03-01', '2027-01-02', '2027-01-10'])
    await portal.addObligation({ entityId, dueDate });
  const deleted = await portal.addObligation({ entityId, dueDate: '2026-01-01' });
  await portal.admin.call('deleteObligation', { params: { obligationId: deleted.id } });

  expect((await portal.admin.call('listEntities')).items).toMatchObject([
    { overdueCount: 2, nextTask: { dueDate: '2027-01-02', status: 'overdue' } },
  ]);
});
