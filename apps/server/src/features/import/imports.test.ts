import { randomUUID } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { MAX_IMPORT_BYTES } from '@portal/domain';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { DAY_MS } from '../../core/clock';
import { madeUpClientList } from '../../demo/client-list';
import { ADMIN_EMAIL, TEST_PASSWORD } from '../../testing';
import { dumpTables } from '../../testing/dump';
import { openPortal } from '../../testing/vitest';
import { extractText } from './testing/extracts';

const LIST = `Client name,Client type,Company number,UTR,Year end,Services,VAT quarters,Contact name,Email,Accountant,NI number
Acme Ltd,Ltd,09990001,2234567890,31 March,Corporation tax; VAT,Mar/Jun/Sep/Dec,Jo Example,jo@example.test,Pat Staff,QQ123456C
Beta Ltd,Ltd,09990002,,30 June,Corporation tax,,Jo Example,JO@example.test,,
Beta Ltd,Ltd,09990002,,30 June,Corporation tax,,Sam Sample,sam@example.test,,
Jo Example,Individual,,1097172564,,Self assessment,,Jo Example,jo@example.test,Nobody Known,
Broken Ltd,Ltd,09990003,,31 Smarch,,,,,,
`;

async function start(options = {}) {
  const portal = await openPortal(options);
  const { admin } = portal;
  const pat = await portal.addStaff({ name: 'Pat Staff', email: 'pat@example.test' });
  async function begin(content, query = {}, importId = randomUUID()) {
    const body = Buffer.from(content);
    await admin.call('startImport', {
      params: { importId },
      query: { fileName: 'List.csv', ...query },
      body,
    });
    return { id: importId };
  }
  async function settled({ id }) {
    await portal.catchUp();
    return admin.call('getImport', { params: { importId: id } });
  }
  async function undo(target) {
    await admin.call('undoImport', { params: { importId: target.id } });
    return settled(target);
  }
  const entities = async () => (await admin.call('listEntities', { query: { limit: 500 } })).items;
  async function entity(name) {
    const { id } = (await entities()).find((item) => item.name === name);
    return admin.call('getEntity', { params: { entityId: id } });
  }
  return {
    portal,
    admin,
    pat,
    begin,
    settled,
    undo,
    entities,
    entity,
    load: async (...args) => settled(await begin(...args)),
    preview: (content, query = {}) => admin.call('previewImport', { query, body: Buffer.from(content) }),
    deadlines: async (name) =>
      (await admin.call('getDashboard', { params: { entityId: (await entity(name)).id } })).obligations,
    async records() {
      const { entities, users, entityClients, obligations } = await dumpTables(portal.deps.db);
      return { entities, users, entityClients, obligations };
    },
  };
}

test('a list brings entities, people, links, accountants and services as previewed, and mails nobody', async () => {
  const { portal, admin, pat, preview, load, entity, deadlines, records } = await start();
  const before = await records();
  const previewed = await preview(LIST);
  expect(await records()).toEqual(before);
  expect(previewed.counts).toEqual({ added: 3, updated: 0, unchanged: 0, failed: 1, toCheck: 0, people: 2 });
  expect(previewed.unknownAccountants).toEqual([{ name: 'Nobody Known', hasEmail: false, clientCount: 1 }]);

  expect(await load(LIST)).toMatchObject({
    state: 'loaded',
    percentDone: 100,
    counts: previewed.counts,
    problems: [{ line: 6, name: 'Broken Ltd', problems: [expect.stringContaining('31 Smarch')] }],
  });
  expect(await entity('Acme Ltd')).toMatchObject({
    accountantId: pat.id,
    services: ['corporation_tax', 'vat'],
    clients: [{ name: 'Jo Example' }],
  });
  expect((await entity('Beta Ltd')).clients).toHaveLength(2);
  expect(await entity('Jo Example')).toMatchObject({ kind: 'personal', utr: '1097172564' });
  expect(await deadlines('Jo Example')).toContainEqual(
    expect.objectContaining({ rule: 'sa_return', dueDate: '2027-01-31' }),
  );
  expect(await deadlines('Acme Ltd')).toContainEqual(
    expect.objectContaining({ rule: 'vat_return', dueDate: '2027-02-07' }),
  );
  expect(await deadlines('Sam Sample')).toEqual([]);

  // Nor does a reminder go to them when a deadline draws near.
  for (let day = 0; day < 16; day += 1) {
    portal.clock.advance(DAY_MS);
    await portal.catchUp();
  }
  const imported = (await admin.call('listPeople', { query: { group: 'clients' } })).items;
  expect(imported.map(({ awaitsInvitation }) => awaitsInvitation)).toEqual([true, true]);
  const sent = portal.deps.db
    .selectFrom('messages')
    .select('id')
    .where(
      'userId',
      'in',
      imported.map(({ id }) => id),
    );
  expect(await sent.execute()).toEqual([]);
});

test('600 clients load across batches and a restart, and a second run, in the app or by command, changes nothing', {
  timeout: 120_000,
}, async () => {
  const { portal, preview, begin, settled, load, records } = await start();
  const list = Papa.unparse(madeUpClientList(600, '2027-01-15'));
  const previewed = await preview(list);
  const started = await begin(list);
  await portal.restart();
  expect(await settled(started)).toMatchObject({
    state: 'loaded',
    counts: { ...previewed.counts, added: 600, failed: 0 },
  });

  const before = await records();
  await load(list, {}, started.id);
  expect(await load(list)).toMatchObject({ counts: { unchanged: 600, people: 0 }, canUndo: false });
  const file = join(portal.dataDir, '../list.csv');
  writeFileSync(file, list);
  expect((await portal.runCli(['import', file])).stdout).toContain('Loaded 600 clients (600 unchanged)');
  expect(await records()).toEqual(before);
});

test('the command’s dry run gives the rows that loading does, and its import can be undone in the app', async () => {
  const { portal, admin, undo, entities } = await start();
  const file = join(portal.dataDir, '../list.csv');
  writeFileSync(file, LIST);
  const run = async (...args) =>
    JSON.parse((await portal.runCli(['import', file, '--json', ...args])).stdout).rows.map(
      ({ outcome, ...row }) => row,
    );
  const dry = await run('--dry-run');
  expect(await run()).toEqual(dry);
  expect(dry[3]).toMatchObject({
    line: 5,
    contacts: [{ email: 'jo@example.test' }],
    deadlines: expect.arrayContaining([
      { type: 'self_assessment', dueDate: '2027-01-31', rule: 'sa_return' },
    ]),
  });
  await undo((await admin.call('listImports')).items[0]);
  expect(await entities()).toEqual([]);
});

test('the admin can change a column, and choose or add an accountant', async () => {
  const { admin, pat, preview, load, entity } = await start();
  const list = 'Who,Looked after by\nAcme Ltd,PS\nBeta Ltd,New Colleague <new@example.test>\n';
  expect(await preview(list)).toMatchObject({
    problem: expect.stringContaining('client’s name'),
    columns: [{ heading: 'Who', field: null, examples: ['Acme Ltd', 'Beta Ltd'] }, {}],
  });
  const choices = { columns: 'name,accountant', accountants: `${pat.id} PS` };
  await load(list, choices);
  expect(await entity('Acme Ltd')).toMatchObject({ accountantId: pat.id });
  expect((await admin.call('listPeople', { query: { group: 'staff' } })).items).toHaveLength(2);
  expect(await load(list, { ...choices, addStaff: 'yes' })).toMatchObject({
    counts: { updated: 1, people: 1 },
  });
  expect(await entity('Beta Ltd')).toMatchObject({
    accountant: { name: 'New Colleague', email: 'new@example.test' },
  });
});

test('a file past the size limit, or not a list at all, is refused', async () => {
  const { admin } = await start();
  const refusal = (body) => admin.refusal('previewImport', { query: {}, body });
  expect(await refusal(Buffer.alloc(MAX_IMPORT_BYTES + 1))).toMatchObject({ status: 413 });
  expect(await refusal(Buffer.from('%PDF-1.7\n'))).toMatchObject({ status: 415 });
});

describe('a client who is already here', () => {
  test('gains what is missing, keeps what differs, and undoing takes back only the gain', async () => {
    const { admin, load, undo, entity, deadlines } = await start();
    await admin.call('createEntity', {
      body: { name: 'ACME LIMITED', kind: 'limited_company', yearEnd: '2026-12-31' },
    });
    const state = async () => [
      { ...(await entity('ACME LIMITED')), version: 0 },
      await deadlines('ACME LIMITED'),
    ];
    const before = await state();
    const loaded = await load(LIST);
    expect(loaded.problems).toContainEqual(
      expect.objectContaining({ line: 2, problems: [expect.stringContaining('Year end')] }),
    );
    expect(await entity('ACME LIMITED')).toMatchObject({
      yearEnd: '2026-12-31',
      companyNumber: '09990001',
      clients: [{}],
    });
    expect(await undo(loaded)).toMatchObject({ kept: [] });
    expect(await state()).toEqual(before);
  });

  test('is not shown again to someone whom an admin unlinked, or to a stranger of the same name', async () => {
    const { admin, load, entity, entities } = await start();
    await load(LIST);
    const acme = await entity('Acme Ltd');
    await admin.call('unlinkClient', { params: { entityId: acme.id, userId: acme.clientIds[0] } });
    await load(LIST);
    expect(await entity('Acme Ltd')).toMatchObject({ clients: [] });

    for (const email of ['one@example.test', 'two@example.test', 'two@example.test']) {
      await load(`Client,Type,Email\nAl Smith,Sole trader,${email}`);
    }
    const traders = (await entities()).filter(({ kind }) => kind === 'sole_trader');
    expect(traders.map(({ clients }) => clients.length)).toEqual([1, 1]);
  });

  test.each(['Company number', 'Portal ID'])(
    'is not shown to the contact of another business whose row has its %s',
    async (heading) => {
      const { load, entity } = await start();
      await load(LIST);
      const acme = await entity('Acme Ltd');
      const value = heading === 'Portal ID' ? acme.id : acme.companyNumber;
      const listOf = (name) => `Client,${heading},Email\n${name},${value},new@example.test`;
      expect(await load(listOf('Acme Holdings Ltd'))).toMatchObject({
        counts: { failed: 1, people: 0 },
        problems: [{ problems: [expect.stringContaining('Acme Ltd already has this')] }],
      });
      expect(await entity('Acme Ltd')).toEqual(acme);

      await load(listOf('A.C.M.E.'));
      expect((await entity('Acme Ltd')).clients).toHaveLength(2);
    },
  );

  test.each(
    Object.entries({
      'an individual, on a second run': [
        'Al Smith,Individual,2234567890,,Self assessment,\nAl Smith,Individual,,,,stranger@example.test',
      ],
      'a sole trader, where one has only an address and the other only a UTR': [
        'Al Smith,Sole trader,,,,stranger@example.test\nAl Smith,Sole trader,2234567890,,,',
      ],
      'a partnership with another VAT number': [
        'Red Lion,Partnership,2234567890,999999973,,own@example.test',
        'Red Lion,Partnership,,123456782,,stranger@example.test',
      ],
    }),
  )('is not shown to a namesake: %s', async (_, lists) => {
    const { admin, load, entities } = await start();
    const files = lists.map((rows) => `Client,Type,UTR,VAT number,Services,Email\n${rows}`);
    for (const file of files) await load(file);
    for (const file of files)
      expect((await load(file)).counts).toMatchObject({ added: 0, updated: 0, failed: 0 });
    const all = await Promise.all(
      (await entities()).map(({ id }) => admin.call('getEntity', { params: { entityId: id } })),
    );
    const { clients } = all.find(({ utr }) => utr === '2234567890');
    expect(clients.map(({ email }) => email)).not.toContain('stranger@example.test');
  });

  test('gains a Personal UTR from a later row or file, and undoing takes it back', async () => {
    const { load, undo, entity } = await start();
    const listOf = (jo, sam) => `Client,Contact name,Email,Personal UTR
Acme Ltd,Jo Example,jo@example.test,
Beta Ltd,Jo Example,jo@example.test,${jo}
Cedar Ltd,Sam Sample,sam@example.test,${sam}`;
    const utrs = async () => [(await entity('Jo Example')).utr, (await entity('Sam Sample')).utr];
    await load(listOf('2234567890', ''));
    expect(await utrs()).toEqual(['2234567890', null]);

    const later = await load(listOf('1097172564', '1097172564'));
    expect(await utrs()).toEqual(['2234567890', '1097172564']);
    expect(later.counts).toMatchObject({ updated: 1, unchanged: 2 });
    expect(later.problems.find(({ line }) => line === 3).problems).toContainEqual(
      expect.stringContaining('Personal UTR'),
    );
    expect((await load(listOf('2234567890', '1097172564'))).counts).toMatchObject({ unchanged: 3 });

    await undo(later);
    expect(await utrs()).toEqual(['2234567890', null]);
  });

  test('is not given a contact by name alone in silence', async () => {
    const { admin, load } = await start();
    await load('Client,Type,UTR\nAl Smith,Individual,2234567890');
    const body = Buffer.from('Client,Type,Email\nAl Smith,Individual,al@example.test');
    const { rows } = await admin.call('previewImport', { query: {}, body });
    expect(rows).toMatchObject([
      { outcome: 'updated', problems: [expect.stringContaining('by name alone')] },
    ]);
  });

  test('is not doubled when their address arrives in a later file', async () => {
    const { load, entities } = await start();
    await load('Account name,Account type\nAl Smith,Individual');
    const contacts = 'Contact name,Email,Company name\nAl Smith,al@example.test,';
    await load(contacts);
    expect(await load(contacts)).toMatchObject({ counts: { unchanged: 1 } });
    expect((await entities()).filter(({ nextTask }) => nextTask)).toMatchObject([
      { clients: [{ email: 'al@example.test' }] },
    ]);
  });
});

describe('undoing', () => {
  test('leaves the firm as it was, also when it stops an import midway', { timeout: 60_000 }, async () => {
    const { begin, load, undo, records } = await start();
    const before = await records();
    const list = 'Client,Accountant,Accountant email\nAcme Ltd,New,new@example.test';
    expect(await undo(await load(list, { addStaff: 'yes' }))).toMatchObject({
      state: 'undone',
      kept: [],
      canUndo: false,
    });
    await undo(await load(LIST));
    await undo(await begin(Papa.unparse(madeUpClientList(300, '2027-01-15'))));
    expect(await records()).toEqual(before);
  });

  test.each(
    Object.entries({
      'a document': ({ portal }, { id }, pat) => portal.addDocument({ entityId: id, ownerId: pat.id }),
      'an edit': ({ admin }, { id, version }) =>
        admin.call('updateEntity', {
          params: { entityId: id },
          body: { version, name: 'Acme Ltd', payday: 25 },
        }),
      'a deadline of its own': ({ portal }, { id }) => portal.addObligation({ entityId: id }),
      async 'a note on a deadline'({ admin, deadlines }) {
        const [{ id, version }] = await deadlines('Acme Ltd');
        await admin.call('updateObligation', {
          params: { obligationId: id },
          body: { version, note: 'Chased' },
        });
      },
    }),
  )('keeps a client with %s, and their contact', async (_, work) => {
    const firm = await start();
    const loaded = await firm.load(LIST);
    await work(firm, await firm.entity('Acme Ltd'), firm.pat);
    const before = [await firm.entity('Acme Ltd'), await firm.deadlines('Acme Ltd')];
    expect((await firm.undo(loaded)).kept).toMatchObject([{ name: 'Acme Ltd' }, { name: 'Jo Example' }]);
    expect((await firm.entities()).map(({ name }) => name)).toEqual(['Acme Ltd', 'Jo Example']);
    expect([await firm.entity('Acme Ltd'), await firm.deadlines('Acme Ltd')]).toEqual(before);
  });

  test('keeps someone who has been invited, with their businesses', async () => {
    const { admin, load, undo, entity } = await start();
    const loaded = await load(LIST);
    await admin.call('renewInvitation', { params: { userId: (await entity('Sam Sample')).clientIds[0] } });
    expect((await undo(loaded)).kept.map(({ name }) => name)).toEqual([
      'Beta Ltd',
      'Jo Example',
      'Sam Sample',
    ]);
  });

  test('ends after 30 days, when all that was kept of the file is deleted', async () => {
    const { portal, admin, load } = await start();
    const { id } = await load(LIST);
    portal.clock.advance(31 * DAY_MS);
    await portal.catchUp();
    expect(await admin.refusal('undoImport', { params: { importId: id } })).toMatchObject({ status: 404 });
    expect(await dumpTables(portal.deps.db)).toMatchObject({ importBatches: [], importedRecords: [] });
  });
});

test('an export imports back the same, here and in an empty firm', { timeout: 60_000 }, async () => {
  const [one, other] = [await start(), await start()];
  await one.load(Papa.unparse(madeUpClientList(120, '2027-01-15')), { addStaff: 'yes' });
  await one.load(extractText([{ CompanyStatus: 'Liquidation', 'Accounts.NextDueDate': '31/03/2021' }]));
  await one.admin.call('createEntity', { body: { name: '=1+1', kind: 'other' } });
  const file = await one.admin.call('exportClients');
  expect(file.toString()).toContain("'=1+1");

  const before = await one.records();
  expect((await one.load(file)).counts).toMatchObject({ added: 0, updated: 0, failed: 0 });
  expect(await one.records()).toEqual(before);

  await other.load(file, { addStaff: 'yes' });
  const described = async ({ admin, portal }) => ({
    list: Papa.parse((await admin.call('exportClients')).toString())
      .data.map((row) => row.slice(0, -1).join())
      .sort(),
    deadlines: (
      await portal.deps.db
        .selectFrom('obligations')
        .innerJoin('entities', 'entities.id', 'entityId')
        .select(['name', 'rule', 'periodEnd', 'dueDate'])
        .execute()
    )
      .map((row) => JSON.stringify(row))
      .sort(),
  });
  expect(await described(other)).toEqual(await described(one));
});

test('every column of the template maps itself', async () => {
  const { admin, preview } = await start();
  const { columns, problem, notices } = await preview(await admin.call('getImportTemplate'));
  expect(columns).toHaveLength(22);
  expect(new Set(columns.flatMap(({ field }) => field ?? [])).size).toBe(22);
  expect([problem, notices]).toEqual(['The file has headings but no clients.', []]);
});

describe('inviting everyone', () => {
  test('mails each imported client once, and their link lets them in', async () => {
    const { portal, admin, load } = await start();
    await load(LIST);
    expect(await admin.refusal('inviteUninvited', { body: { count: 1 } })).toMatchObject({ code: 'stale' });
    await admin.call('inviteUninvited', { body: { count: 2 } });
    await portal.catchUp();
    expect(await admin.call('countUninvited')).toEqual({ uninvited: 0, queued: 0 });
    await admin.call('inviteUninvited', { body: { count: 0 } });
    await portal.catchUp();

    await portal.nextMail('sam@example.test');
    const { token } = await portal.nextMail('jo@example.test');
    await portal.anonymous.call('acceptInvitation', { body: { token, password: TEST_PASSWORD } });
    expect((await portal.as('jo@example.test').call('listEntities')).items).toHaveLength(3);
    const log = await portal.as(ADMIN_EMAIL).call('listAuditLog', { query: {} });
    expect(log.items.filter(({ action }) => action === 'person.invited')).toHaveLength(2);
  });

  test('leaves out someone whose only business has left the firm, and needs a mail server', async () => {
    const { admin, load, entity } = await start({ mail: false });
    await load(LIST);
    await admin.call('endEngagement', {
      params: { entityId: (await entity('Beta Ltd')).id },
      body: { endedOn: '2027-01-15' },
    });
    expect(await admin.call('countUninvited')).toMatchObject({ uninvited: 1 });
    expect(await admin.refusal('inviteUninvited', { body: { count: 1 } })).toMatchObject({
      code: 'mail_unavailable',
    });
  });
});
