import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { runPortal } from '../../cli/program';
import { ADMIN_EMAIL, TEST_PASSWORD } from '../../testing';
import { openPortal } from '../../testing/vitest';
import { extractText } from './testing/extracts';

const FILED = { 'Accounts.LastMadeUpDate': '31/03/2020', 'Accounts.NextDueDate': '31/12/2021' };

async function start(options = {}) {
  const portal = await openPortal({ now: new Date('2020-05-01T10:00Z'), ...options });
  const { admin } = portal;
  const file = join(portal.dataDir, '../extract.csv');

  function run(rows, ...args) {
    writeFileSync(file, extractText(rows));
    return portal.runCli(['import', file, ...args]);
  }
  const load = async (...rows) => JSON.parse((await run(rows, '--json')).stdout).rows;
  async function company() {
    const [{ id }] = (await admin.call('listEntities')).items;
    return admin.call('getEntity', { params: { entityId: id } });
  }
  async function accounts() {
    const { obligations } = await admin.call('getDashboard', { params: { entityId: (await company()).id } });
    return obligations.filter(({ type }) => type === 'annual_accounts');
  }
  const edit = ({ id, version }, body) =>
    admin.call('updateObligation', { params: { obligationId: id }, body: { version, ...body } });
  async function editCompany(body) {
    const { id, version } = await company();
    await admin.call('updateEntity', { params: { entityId: id }, body: { version, ...body } });
  }
  const auditLog = () => portal.deps.db.selectFrom('auditLog').select('sequence').execute();
  return { portal, admin, file, run, load, company, accounts, edit, editCompany, auditLog };
}

test('a company arrives with its deadlines, the register’s date winning over the rule’s', async () => {
  const { load, accounts } = await start();
  expect(await load({ 'Accounts.NextDueDate': '31/03/2021', ConfStmtNextDueDate: '' })).toEqual([
    {
      line: 2,
      outcome: 'added',
      entity: {
        name: 'EXAMPLE LTD',
        kind: 'limited_company',
        companyNumber: '09990001',
        utr: null,
        vatNumber: null,
        registerStatus: 'Active',
      },
      contacts: [],
      deadlines: [
        { type: 'annual_accounts', dueDate: '2021-03-31' },
        { type: 'confirmation_statement', dueDate: '2021-03-18' },
      ],
      problems: [],
    },
  ]);
  expect(await accounts()).toMatchObject([{ periodEnd: '2020-03-31', dateSource: 'register' }]);
});

test('a flagged company is loaded and is no failure, but a bad row is one and blocks nothing', async () => {
  const { run, admin } = await start();
  const flagged = { CompanyStatus: 'Liquidation' };
  expect(await run([flagged])).toMatchObject({ exitCode: 0, stderr: '' });

  const { exitCode, stdout, stderr } = await run([flagged, { CompanyName: 'BAD\u001b[2J LTD' }, {}]);
  expect(exitCode).toBe(1);
  expect(stdout).toContain('Loaded 2 companies (1 added, 1 unchanged), with 4 open deadlines.');
  expect(stdout).toMatch(/1 row to check:\n {2}Line 2, .*Liquidation.*\n\n1 row left out:\n {2}Line 3, /);
  expect(stdout).not.toContain('\u001b');
  expect(stderr).toContain('1 row could not be loaded');
  expect(await admin.call('countEntities')).toMatchObject({ all: 2, flagged: 1 });
});

test('a dry run, and a file that is refused, leave no data folder', async () => {
  const { portal, file } = await start();
  const data = join(portal.dataDir, '../elsewhere');
  let output = '';
  const stdout = { write: (text) => (output += text) };
  const importInto = (...args) =>
    runPortal(['import', ...args, '--data', data], { clock: portal.clock, env: {}, stdout, stderr: stdout });

  writeFileSync(file, extractText([{}]));
  expect([await importInto(file, '--dry-run'), await importInto(`${file}.gone`)]).toEqual([0, 1]);
  expect(output).toMatch(/Ready to load 1 company, with 2 open deadlines.*no such file/s);
  expect([data, `${data}.key`].some(existsSync)).toBe(false);
});

test('companies imported before set-up belong to the firm that is then set up', async () => {
  const { portal, run, company } = await start({ empty: true });
  expect((await run([{}])).stdout).toContain('is not set up yet');
  await portal.restart();
  expect(await portal.anonymous.call('getPortal')).toMatchObject({ firmName: null });

  const token = portal.setUpLink.split('#')[1];
  const admin = { name: 'Test Admin', email: ADMIN_EMAIL, password: TEST_PASSWORD };
  await portal.anonymous.call('finishSetUp', {
    body: { ...admin, token, firmName: 'Late & Co', hasSavedKey: true },
  });
  await portal.restart();
  expect(portal.setUpLink).toBe('');
  expect(await portal.anonymous.call('getPortal')).toMatchObject({ firmName: 'Late & Co' });
  expect(await company()).toMatchObject({ name: 'EXAMPLE LTD' });
});

describe('importing again', () => {
  test('finishes a file that was only partly loaded, and after that writes nothing', async () => {
    const { load, auditLog } = await start();
    const rows = Array(130).fill({});
    await load(...rows.slice(0, 100));
    expect((await load(...rows)).filter(({ outcome }) => outcome === 'added')).toHaveLength(30);
    const before = await auditLog();
    expect(new Set((await load(...rows)).map(({ outcome }) => outcome))).toEqual(new Set(['unchanged']));
    expect(await auditLog()).toEqual(before);
  });

  test('a newer extract updates the company and brings the next deadline, and the older one then changes nothing', async () => {
    const { load, company, accounts } = await start();
    await load({});
    await load({ ...FILED, CompanyName: 'RENAMED LTD', CompanyStatus: 'Liquidation' });
    const after = [await company(), await accounts()];
    expect(after).toMatchObject([
      { name: 'RENAMED LTD', registerStatus: 'Liquidation', lastAccountsTo: '2020-03-31' },
      [{ status: 'done' }, { status: 'pending', dueDate: '2021-12-31' }],
    ]);

    expect(await load({})).toMatchObject([
      { outcome: 'unchanged', problems: [expect.stringContaining('later filing')] },
    ]);
    expect([await company(), await accounts()]).toEqual(after);
  });

  test('brings an extension that the register has granted since', async () => {
    const { load, accounts } = await start();
    await load({});
    expect(await load({ 'Accounts.NextDueDate': '31/03/2021' })).toMatchObject([{ outcome: 'updated' }]);
    expect(await accounts()).toMatchObject([{ dueDate: '2021-03-31' }]);
  });

  test.each([
    ['a date and a note', { dueDate: '2020-11-30', note: 'Before the audit' }],
    ['marking it done', { status: 'done' }],
  ])('does not undo %s by staff', async (_, change) => {
    const { load, accounts, edit } = await start();
    await load({});
    await edit((await accounts())[0], change);
    const before = await accounts();
    await load({ 'Accounts.NextDueDate': '31/03/2021' });
    expect(await accounts()).toEqual(before);
  });

  test('does not close a deadline that staff reopened, or bring back one that they deleted', async () => {
    const { load, accounts, edit, admin } = await start();
    await load({});
    await load(FILED);
    const [filed, next] = await accounts();
    await edit(filed, { status: 'pending' });
    await admin.call('deleteObligation', { params: { obligationId: next.id } });
    expect(await load(FILED)).toMatchObject([{ outcome: 'unchanged' }]);
    expect(await accounts()).toMatchObject([{ id: filed.id, status: 'pending' }, { dueDate: '2022-12-31' }]);
  });

  test('keeps a name and year end that staff corrected, and says so', async () => {
    const { load, company, accounts, editCompany } = await start();
    await load({});
    await editCompany({ name: 'Example Trading', yearEnd: '2019-12-31' });
    const [row] = await load({});
    expect(row.problems).toEqual([
      expect.stringContaining('name stays'),
      expect.stringContaining('stays 31 December'),
    ]);
    expect(await company()).toMatchObject({ name: 'Example Trading', yearEnd: '2019-12-31' });
    expect(await accounts()).toMatchObject([{ dueDate: '2020-09-30' }]);
  });

  test('follows a new name and year end at the register, when staff edited only something else', async () => {
    const { load, company, accounts, editCompany } = await start();
    await load({});
    await editCompany({ utr: '2234567890' });
    const moved = {
      CompanyName: 'RENAMED LTD',
      'Accounts.AccountRefDay': '30',
      'Accounts.AccountRefMonth': '9',
      'Accounts.NextDueDate': '30/06/2020',
    };
    expect(await load(moved)).toMatchObject([{ problems: [] }]);
    expect(await company()).toMatchObject({ name: 'RENAMED LTD', utr: '2234567890' });
    expect(await accounts()).toMatchObject([{ dueDate: '2020-06-30' }]);
  });

  test('gives back the register’s date when a mistyped year end is put right', async () => {
    const { load, accounts, editCompany } = await start();
    await load({ 'Accounts.NextDueDate': '31/03/2021' });
    await editCompany({ yearEnd: '2020-03-30' });
    expect(await accounts()).toMatchObject([{ dueDate: '2020-12-30', dateSource: 'rule' }]);
    await editCompany({ yearEnd: '2020-03-31' });
    expect(await accounts()).toMatchObject([{ dueDate: '2021-03-31', dateSource: 'register' }]);
  });

  test('takes the deadlines away from a company that has been dissolved', async () => {
    const { load } = await start();
    await load({});
    const dissolved = { CompanyStatus: 'Dissolved', 'Accounts.NextDueDate': '', ConfStmtNextDueDate: '' };
    expect(await load(dissolved)).toMatchObject([{ outcome: 'updated', deadlines: [] }]);
  });

  test('corrects the date assumed for a statement that was really filed months early', async () => {
    const { load, company, edit, admin } = await start();
    await load({ ConfStmtLastMadeUpDate: '20/04/2019', ConfStmtNextDueDate: '04/05/2020' });
    const { obligations } = await admin.call('getDashboard', { params: { entityId: (await company()).id } });
    await edit(
      obligations.find(({ type }) => type === 'confirmation_statement'),
      { status: 'done' },
    );
    const [row] = await load({ ConfStmtLastMadeUpDate: '01/02/2020', ConfStmtNextDueDate: '15/02/2021' });
    expect(row.deadlines).toContainEqual({ type: 'confirmation_statement', dueDate: '2021-02-15' });
  });

  test('fills in a company that staff typed, and keeps what the register does not know', async () => {
    const { load, company, admin } = await start();
    const body = {
      name: 'Example Ltd',
      kind: 'limited_company',
      companyNumber: '9990001',
      utr: '2234567890',
    };
    await admin.call('createEntity', { body });
    expect(await load({})).toMatchObject([{ outcome: 'updated', deadlines: [{}, {}], problems: [] }]);
    expect(await company()).toMatchObject({
      name: 'Example Ltd',
      utr: '2234567890',
      lastAccountsTo: '2019-03-31',
    });
  });
});
