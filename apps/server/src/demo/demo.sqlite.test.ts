import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { addDays, tidyUtr, tidyVatNumber } from '@portal/domain';
import { expect, onTestFinished, test, vi } from 'vitest';
import { runPortal } from '../cli/program';
import { apiClient } from '../testing/api-client';
import { testClock } from '../testing/clock';
import { openPortal, temporaryFolder } from '../testing/vitest';
import { pastBefore } from './calendar';
import { otherClients } from './other-clients';
import { seededRandom } from './random';

const scratchFolder = async () => join(await temporaryFolder(), 'demo');

/** Runs `portal demo` until `stop` is called or the test ends. */
async function startDemo({ data, args = [], today = '2027-07-15', env = {} } = {}) {
  const written = { stdout: '', stderr: '' };
  let release = () => {};
  let exited = Promise.resolve(0);
  const command = ['demo', '--data', data ?? (await scratchFolder()), '--port', '0', ...args];
  await new Promise((resolve, reject) => {
    exited = runPortal(command, {
      clock: testClock(new Date(`${today}T10:00Z`)),
      env,
      stdout: { write: (text) => (written.stdout += text) },
      stderr: { write: (text) => (written.stderr += text) },
      untilStopped: () =>
        new Promise((stopped) => {
          release = stopped;
          resolve();
        }),
    });
    exited.then(() => reject(new Error(written.stderr)), reject);
  });
  const stop = () => {
    release();
    return exited;
  };
  onTestFinished(stop);

  const [url] = /http:\S+/.exec(written.stdout);
  const anonymous = apiClient(url, async () => ({}));
  async function as(email) {
    const { accessToken } = await anonymous.call('signIn', { body: { email, password: 'demo-password' } });
    return anonymous.with({ authorization: `Bearer ${accessToken}` });
  }
  return { url, written, anonymous, as, stop };
}

const entitiesOf = async (person) => (await person.call('listEntities', { query: { limit: 500 } })).items;
const dashboardOf = async (person, { id }) =>
  (await person.call('getDashboard', { params: { entityId: id } })).obligations;

test('it prints its address and four accounts, each of which signs in with its role', async () => {
  const demo = await startDemo({ args: ['--clients', '0'] });
  const roles = {};
  for (const { email } of (await demo.anonymous.call('getPortal')).demo.accounts) {
    expect(demo.written.stdout).toContain(email);
    roles[email] = (await (await demo.as(email)).call('getMe')).role;
  }
  expect(roles).toEqual({
    'admin@demo.test': 'admin',
    'accountant@demo.test': 'accountant',
    'client@demo.test': 'client',
    'director@demo.test': 'client',
  });
});

test.each(['2027-01-31', '2027-07-15', '2028-02-29', '2028-03-08', '2029-12-31'])(
  'on %s the client has a busy company, another with something overdue, and a tax return',
  async (today) => {
    const demo = await startDemo({ today, args: ['--clients', '0'] });
    const client = await demo.as('client@demo.test');
    const entities = await entitiesOf(client);
    const [first, second, ...others] = entities.filter(({ kind }) => kind === 'limited_company');
    const personal = entities.find(({ kind }) => kind === 'personal');
    const busy = await dashboardOf(client, first);

    expect(others).toEqual([]);
    expect(new Set(busy.map(({ status }) => status))).toEqual(new Set(['done', 'pending', 'overdue']));
    expect(new Set(busy.map(({ type }) => type)).size).toBe(8);
    expect(busy.filter(({ doneOn }) => doneOn > today)).toEqual([]);
    expect(second.overdueCount).toBe(1);
    expect(personal.nextTask.type).toBe('self_assessment');
    expect(await entitiesOf(await demo.as('director@demo.test'))).toMatchObject([
      { id: first.id },
      { kind: 'personal' },
    ]);
  },
);

test('its deadlines fall on the real dates', async () => {
  const demo = await startDemo({ args: ['--clients', '0'] });
  const client = await demo.as('client@demo.test');
  const open = [];
  for (const entity of (await entitiesOf(client)).slice(0, 2)) {
    const obligations = (await dashboardOf(client, entity)).filter(({ status }) => status !== 'done');
    open.push(
      ...obligations.map(
        ({ type, action, periodLabel, dueDate }) => `${dueDate} ${action} ${type}: ${periodLabel}`,
      ),
    );
  }
  expect(open.sort()).toEqual([
    '2027-06-22 pay pension: Taken from pay in May 2027',
    '2027-07-19 file eps: Month to 5 Jul 2027',
    '2027-07-22 pay payroll: Month to 5 Jul 2027',
    '2027-07-22 pay pension: Taken from pay in June 2027',
    '2027-07-28 file fps: Pay for July 2027',
    '2027-07-31 pay self_assessment: Tax year 2026-27',
    '2027-08-03 file confirmation_statement: Review period to 20 Jul 2027',
    '2027-08-07 file vat: Quarter to 30 Jun 2027',
    '2027-08-07 pay vat: Quarter to 30 Jun 2027',
    '2027-08-19 file eps: Month to 5 Aug 2027',
    '2027-08-22 pay payroll: Month to 5 Aug 2027',
    '2027-08-22 pay pension: Taken from pay in July 2027',
    '2027-08-28 file fps: Pay for August 2027',
    '2027-09-30 file annual_accounts: Year to 31 Dec 2026',
    '2027-10-01 pay corporation_tax: Year to 31 Dec 2026',
    '2027-12-31 file corporation_tax: Year to 31 Dec 2026',
    '2028-01-31 file self_assessment: Tax year 2026-27',
    '2028-01-31 pay self_assessment: Tax year 2026-27',
    '2028-01-31 pay self_assessment: Tax year 2027-28',
    '2028-05-31 file payroll: Tax year 2027-28',
    '2028-12-14 file pension: Three years to 15 Jul 2028',
  ]);
});

test('staff see 40 other clients, a few who have not joined, one flagged company and valid references', async () => {
  const admin = await (await startDemo()).as('admin@demo.test');
  const { items: clients } = await admin.call('listPeople', { query: { group: 'clients' } });
  expect(clients).toHaveLength(42);
  expect(clients.filter(({ hasJoined }) => !hasJoined)).toHaveLength(4);
  expect(await admin.call('countEntities')).toMatchObject({ flagged: 1 });
  expect((await admin.call('listFailedMessages')).items).toMatchObject([{ problem: 'mail_rejected' }]);
  const params = { userId: clients.find(({ email }) => email === 'client@demo.test').id };
  const { items: sent } = await admin.call('listSentMessages', { params, query: {} });
  expect(sent[0]).toMatchObject({ state: 'sent', title: expect.stringMatching(/^Invoice /) });

  const entities = await entitiesOf(admin);
  for (const [field, tidy] of [
    ['utr', tidyUtr],
    ['vatNumber', tidyVatNumber],
  ]) {
    const references = entities.map((entity) => entity[field]).filter(Boolean);
    expect(references.length).toBeGreaterThan(10);
    expect(references.map((text) => tidy(text).value)).toEqual(references);
  }
});

test('a seed always gives the same practice, in which no address or business repeats', () => {
  const generate = (seed, count) => {
    const today = '2027-07-15';
    return [...otherClients({ today, random: seededRandom(seed), past: pastBefore(today, 2) }, count)];
  };
  expect(generate('a', 20)).toEqual(generate('a', 20));
  expect(generate('a', 20)).not.toEqual(generate('b', 20));

  const clients = generate('a', 600);
  const names = clients.flatMap(({ email, businesses }) => [
    email,
    ...businesses.map(({ facts }) => facts.name),
  ]);
  expect(new Set(names).size).toBe(names.length);
});

test('it seeds only on first use, and keeps what was changed', async () => {
  const data = await scratchFolder();
  const first = await startDemo({ data, args: ['--clients', '3'] });
  const admin = await first.as('admin@demo.test');
  await admin.call('createEntity', { body: { name: 'Added Later Ltd', kind: 'limited_company' } });
  const names = (await entitiesOf(admin)).map(({ name }) => name);
  expect(await first.stop()).toBe(0);

  const second = await startDemo({ data, args: ['--clients', '9'], today: addDays('2027-07-15', 30) });
  expect((await entitiesOf(await second.as('admin@demo.test'))).map(({ name }) => name)).toEqual(names);
  expect(second.written.stderr).toContain('--clients has no effect');
});

test('it ignores the practice’s database, key and mail settings', async () => {
  const data = await scratchFolder();
  const env = { DATABASE_URL: 'not an address', PORTAL_KEY: 'not a key', PORTAL_SMTP_URL: 'not an address' };
  await startDemo({ data, env, args: ['--clients', '0'] });
  expect([join(data, 'portal.db'), `${data}.key`].map(existsSync)).toEqual([true, true]);
});

test('it refuses a real practice’s folder', async () => {
  const portal = await openPortal();
  expect(await portal.runCli(['demo', '--port', '0'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('holds a real practice'),
  });
});

test('the mailbox shows mail with working links, and keeps people’s text as text', async () => {
  const demo = await startDemo({ args: ['--clients', '0'] });
  const readMailbox = async () =>
    (await fetch(demo.url + (await demo.anonymous.call('getPortal')).demo.mailboxPath)).text();
  expect(await readMailbox()).toContain('No mail yet');

  const admin = await demo.as('admin@demo.test');
  const body = { name: '<b>Jo</b> https://example.test/"x', email: 'jo@demo.test', role: 'client' };
  const { link } = await admin.call('invitePerson', { body });
  const page = await vi.waitFor(async () => {
    const html = await readMailbox();
    expect(html).toContain('jo@demo.test');
    return html;
  });
  expect(page.match(/(?<=href=")http[^"]*/g)).toEqual([link]);
  expect(page).toMatch(/&(lt|#60);b&(gt|#62);Jo/);
  expect(page).not.toContain('<b>');
});

test('the client has a signed letter, one to sign, and accounts to approve for a deadline', async () => {
  const client = await (await startDemo({ args: ['--clients', '3'] })).as('client@demo.test');
  const { items: waiting } = await client.call('listWaitingLetters');
  expect(waiting).toMatchObject([
    { kind: 'approval', obligationId: expect.any(String) },
    { kind: 'engagement', pageCount: 3 },
  ]);
  const params = { entityId: waiting[0].entityId };
  const [signed] = (await client.call('listLetters', { params, query: { kind: 'engagement' } })).items;
  const copy = await client.call('getSignedCopy', { params: { letterId: signed.id } });
  expect(copy.toString('latin1')).toContain('/ETSI.CAdES.detached');
});

test('the client has a part-done request with a returned item', async () => {
  const demo = await startDemo({ args: ['--clients', '3'], today: '2027-01-06' });
  const { items } = await (await demo.as('client@demo.test')).call('listMyRequests');

  expect(new Set(items[0].items.map(({ state }) => state))).toEqual(
    new Set(['missing', 'returned', 'accepted']),
  );
});

test('the client has documents and reports with thumbnails, and ID that the co-director cannot see', async () => {
  const demo = await startDemo({ args: ['--clients', '3'] });
  const documentsOf = async (email) => {
    const person = await demo.as(email);
    const lists = (await entitiesOf(person)).map(({ id }) =>
      person.call('listDocuments', { params: { entityId: id }, query: {} }),
    );
    return (await Promise.all(lists)).flatMap(({ items }) => items);
  };
  const own = await documentsOf('client@demo.test');
  const categories = (documents) => new Set(documents.map(({ category }) => category));
  expect(categories(own)).toEqual(
    new Set(['receipts', 'bank', 'payroll', 'report', 'letter', 'id', 'address', 'tax_return']),
  );
  expect(own.filter(({ obligationIds }) => obligationIds.length > 0)).toHaveLength(6);
  expect(categories(await documentsOf('director@demo.test'))).toEqual(
    new Set(['receipts', 'bank', 'payroll', 'report', 'letter']),
  );
  const all = await documentsOf('accountant@demo.test');
  expect(all.filter(({ isFirmOnly }) => isFirmOnly)).toHaveLength(1);
  expect(all.length).toBeGreaterThan(own.length + 1);

  const client = await demo.as('client@demo.test');
  for (const { id } of own) await client.call('getThumbnail', { params: { documentId: id } });
  expect(Math.max(...(await documentsOf('client@demo.test')).map(({ pageCount }) => pageCount))).toBe(6);
});

test('a checkout outlasts a restart and is paid on the test gateway, and one payment waits for staff', async () => {
  const data = await scratchFolder();
  const first = await startDemo({ data, args: ['--clients', '0'] });
  const before = await first.as('client@demo.test');
  const [invoice] = (await before.call('listAllInvoices', { query: { tab: 'unpaid' } })).items;
  const params = { invoiceId: invoice.id };
  const { url } = await before.call('startCheckout', { params });
  await first.stop();

  const demo = await startDemo({ data });
  const page = demo.url + new URL(url).pathname;
  await fetch(page, { method: 'POST', body: new URLSearchParams({ card: 'approved' }), redirect: 'manual' });
  const admin = await demo.as('admin@demo.test');
  await expect
    .poll(async () => (await admin.call('getInvoice', { params })).status, { timeout: 30_000 })
    .toBe('paid');

  expect((await admin.call('listMoneyReviews')).items).toMatchObject([{ kind: 'paid_twice' }]);
  expect(await admin.call('getGateway')).toMatchObject({ isLocal: true });
});
