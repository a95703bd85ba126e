import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/clock';
import { companyProfile, REGISTER_KEY } from '../../testing';
import { dumpTables } from '../../testing/dump';
import { openPortal } from '../../testing/vitest';

const NUMBER = '01234567';
const FACTS = {
  name: 'Registered Example Ltd',
  companyNumber: NUMBER,
  yearEnd: '2026-06-30',
  incorporatedOn: '2019-06-10',
  lastAccountsTo: '2025-06-30',
  lastConfirmationOn: '2026-06-09',
};
const FILED = {
  accounts: {
    accounting_reference_date: { day: 30, month: 6 },
    last_accounts: { period_end_on: '2026-06-30' },
    next_accounts: { due_on: '2028-03-31' },
  },
};

async function openConnected(facts = {}) {
  const portal = await openPortal();
  const { admin, register } = portal;
  const entity = await portal.addEntity({ ...FACTS, ...facts });
  await admin.call('saveRegisterKey', { body: { apiKey: ` ${REGISTER_KEY}\n` } });
  const params = { entityId: entity.id };
  return Object.assign(portal, {
    params,
    async after(durationMs, changes?) {
      if (changes) register.companies.set(NUMBER, companyProfile(NUMBER, changes));
      portal.clock.advance(durationMs);
      await portal.catchUp();
    },
    news: async () => (await admin.call('listRegisterNews', { query: {} })).items,
    async accounts() {
      const { obligations } = await admin.call('getDashboard', { params });
      return obligations.filter(({ type }) => type === 'annual_accounts');
    },
  });
}

test('a key is checked before it is kept, is never stored in the clear, and without one nothing is asked', async () => {
  const portal = await openPortal();
  const { admin, register } = portal;
  await portal.addEntity(FACTS);
  await portal.catchUp();
  expect((await admin.refusal('lookUpCompany', { body: { companyNumber: NUMBER } })).code).toBe('conflict');
  const refused = await admin.refusal('saveRegisterKey', { body: { apiKey: 'wrong' } });
  expect(refused.fields.apiKey).toContain('refused this key');
  expect(register.askedAtMs).toEqual([]);

  await admin.call('saveRegisterKey', { body: { apiKey: REGISTER_KEY } });
  expect(await admin.call('getRegisterLink')).toMatchObject({ companyCount: 1, checkedCount: 0 });
  expect(JSON.stringify(await dumpTables(portal.deps.db))).not.toContain(REGISTER_KEY);
  await admin.call('removeRegisterKey');
  await portal.catchUp();
  expect(register.askedAtMs).toHaveLength(1);
});

test('a look-up reads the profile, and names what went wrong', async () => {
  const { admin, register } = await openConnected();
  const lookUp = (changes) => {
    register.companies.set(NUMBER, companyProfile(NUMBER, changes));
    return admin.call('lookUpCompany', { body: { companyNumber: '1234567' } });
  };
  expect(await lookUp({})).toEqual({
    ...FACTS,
    name: 'REGISTERED EXAMPLE LIMITED',
    yearEnd: '2000-06-30',
    kind: 'limited_company',
    isPublic: false,
    registerStatus: 'Active',
  });
  expect(await lookUp({ type: 'plc', company_status_detail: 'active-proposal-to-strike-off' })).toMatchObject(
    {
      isPublic: true,
      registerStatus: 'Active - Proposal to Strike off',
    },
  );
  const bare = { accounts: undefined, confirmation_statement: undefined, date_of_creation: undefined };
  expect(await lookUp({ ...bare, type: 'limited-partnership' })).toMatchObject({
    kind: 'partnership',
    yearEnd: null,
    lastConfirmationOn: null,
  });

  const refusal = (companyNumber, answer?) => {
    if (answer) register.companies.set(companyNumber, answer);
    return admin.refusal('lookUpCompany', { body: { companyNumber } });
  };
  expect((await refusal('07654321')).fields.companyNumber).toContain('no company with this number');
  expect((await refusal('../officers')).code).toBe('invalid_input');
  expect((await refusal(NUMBER, 429)).message).toContain('five minutes');
  expect((await refusal(NUMBER, 502)).code).toBe('register_unavailable');
  expect((await refusal(NUMBER, { error: 'not a profile' })).code).toBe('register_unavailable');
});

test('a filing at the register waits for staff, and confirming it brings the next deadline', async () => {
  const { admin, after, news, accounts, params } = await openConnected();
  await after(0, {});
  expect(await news()).toEqual([]);
  await after(HOUR_MS * 2, FILED);
  expect(await news()).toEqual([]);

  await after(DAY_MS);
  const [item] = await news();
  expect(item.news).toEqual(['Accounts made up to 30 Jun 2026 have been filed.']);
  expect(await accounts()).toMatchObject([{ dueDate: '2027-03-31', status: 'pending' }]);

  await admin.call('confirmRegisterNews', { params: { newsId: item.id } });
  expect(await accounts()).toMatchObject([
    { status: 'done' },
    { dueDate: '2028-03-31', dateSource: 'register' },
  ]);
  expect((await admin.call('getEntity', { params })).name).toBe(FACTS.name);
  await after(DAY_MS);
  expect(await news()).toEqual([]);
});

test('an extension, and a filing that staff marked done, need no confirming', async () => {
  const { admin, after, news, accounts } = await openConnected();
  const usual = companyProfile(NUMBER).accounts;
  await after(0, { accounts: { ...usual, next_accounts: { due_on: '2027-06-30' } } });
  const [open] = await accounts();
  expect(open).toMatchObject({ dueDate: '2027-06-30', dateSource: 'register' });

  const body = { version: open.version, status: 'done' };
  await admin.call('updateObligation', { params: { obligationId: open.id }, body });
  for (const changes of [undefined, FILED]) {
    await after(DAY_MS, changes);
    expect(await news()).toEqual([]);
    expect(await accounts()).toMatchObject([
      { status: 'done' },
      { dueDate: '2028-03-31', status: 'pending' },
    ]);
  }
});

test('accounts marked done that the register still awaits are flagged in their last week, and confirming reopens them', async () => {
  const { admin, after, news, accounts, clock } = await openConnected();
  const [{ id, version }] = await accounts();
  await admin.call('updateObligation', { params: { obligationId: id }, body: { version, status: 'done' } });
  clock.set(new Date('2027-03-23T10:00:00Z'));
  await after(0, {});
  expect(await news()).toEqual([]);

  await after(DAY_MS);
  const [item] = await news();
  expect(item.news).toEqual([
    'Accounts to 30 Jun 2026 are marked done here, but the register does not show them. Their deadline is 31 Mar 2027. Confirming reopens them.',
  ]);
  await admin.call('confirmRegisterNews', { params: { newsId: item.id } });
  await after(DAY_MS);
  expect(await news()).toEqual([]);
  expect(await accounts()).toMatchObject([{ id, dueDate: '2027-03-31', status: 'pending' }]);
});

const MARCH_COMPANY = { yearEnd: '2026-03-31', lastAccountsTo: '2026-03-31', services: ['corporation_tax'] };
const filedTo = (end, dueOn) => ({
  accounts: {
    accounting_reference_date: { day: Number(end.slice(8)), month: Number(end.slice(5, 7)) },
    last_accounts: { period_end_on: end },
    next_accounts: { due_on: dueOn },
  },
});

test.each(['marked done here', 'still open here', 'known only to the register'])(
  'last year’s tax return outlasts short accounts that are %s',
  async (how) => {
    const { admin, after, news, accounts, params } = await openConnected(MARCH_COMPANY);
    const edit = async (changes) => {
      const { version } = await admin.call('getEntity', { params });
      await admin.call('updateEntity', { params, body: { version, ...changes } });
    };
    if (how === 'known only to the register') await after(0, filedTo('2026-03-31', '2027-12-31'));
    else await edit({ yearEnd: '2026-09-30' });
    if (how === 'marked done here') {
      const [{ id, version }] = await accounts();
      await admin.call('updateObligation', {
        params: { obligationId: id },
        body: { version, status: 'done' },
      });
    }
    await after(DAY_MS, filedTo('2026-09-30', '2028-06-30'));
    for (const { id } of await news()) await admin.call('confirmRegisterNews', { params: { newsId: id } });
    await edit({ tradingSince: '2019-07-01' });

    const { obligations } = await admin.call('getDashboard', { params });
    expect(obligations.filter(({ type }) => type === 'corporation_tax')).toMatchObject([
      { action: 'file', periodLabel: 'Year to 31 Mar 2026', dueDate: '2027-03-31' },
      { action: 'pay', periodLabel: '1 Apr 2026 to 30 Sep 2026', dueDate: '2027-07-01' },
    ]);
    expect((await accounts()).map(({ periodEnd }) => periodEnd)).not.toContain('2026-03-31');
  },
);

test('a mistyped number changes nothing, and news that was ignored comes back only when it differs', async () => {
  const { admin, after, news, params } = await openConnected({
    name: 'Another Name Ltd',
    yearEnd: '2026-03-31',
  });
  const before = await admin.call('getEntity', { params });
  await after(0);
  const [missing] = await news();
  expect(missing).toMatchObject({ news: ['No company has this number.'], canConfirm: false });
  expect((await admin.refusal('confirmRegisterNews', { params: { newsId: missing.id } })).code).toBe(
    'conflict',
  );

  await after(DAY_MS, {});
  const [other] = await news();
  expect(other.news).toEqual([
    'Its name is “REGISTERED EXAMPLE LIMITED”.',
    'Its year end is 30 June, not 31 March.',
  ]);
  expect((await admin.refusal('confirmRegisterNews', { params: { newsId: missing.id } })).code).toBe(
    'not_found',
  );
  await admin.call('ignoreRegisterNews', { params: { newsId: other.id } });
  await after(DAY_MS);
  expect(await news()).toEqual([]);

  await after(DAY_MS, { company_status: 'liquidation' });
  expect((await news())[0].news).toContain('Its status is “Liquidation”.');
  expect(await admin.call('getEntity', { params })).toEqual(before);
  await admin.call('updateEntity', { params, body: { version: before.version, companyNumber: '07654321' } });
  expect(await news()).toEqual([]);
});

test('an outage, a refused key and a rate limit each pause the check, which then carries on', async () => {
  const { admin, register, after, news } = await openConnected();
  const problem = async () => (await admin.call('getRegisterLink')).problem;
  register.isDown = true;
  await after(0, FILED);
  expect([await problem(), await news()]).toEqual(['down', []]);

  register.isDown = false;
  register.key = 'another';
  await after(HOUR_MS);
  expect(await problem()).toBe('key_refused');

  register.key = REGISTER_KEY;
  register.companies.set(NUMBER, 429);
  await after(HOUR_MS);
  const askedCount = register.askedAtMs.length;
  await after(4 * MINUTE_MS, FILED);
  expect([await problem(), register.askedAtMs.length]).toEqual(['rate_limited', askedCount]);

  await after(MINUTE_MS);
  expect([await problem(), (await news()).length]).toEqual([null, 1]);
});
