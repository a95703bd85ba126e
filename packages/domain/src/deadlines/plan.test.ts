import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../dates';
import { ENTITY_KINDS } from '../entities';
import { anyDate, SEEDED, served } from '../testing/arbitraries';
import { firstDeadlines, planDeadlines } from './plan';
import { SERVICES, serviceGaps, VAT_PERIODS } from './services';

const TODAY = '2027-01-15';
const UNTOUCHED = { state: 'open', madeUpTo: null, hasOwnLabel: false, isTouched: false };

/** An entity whose obligations are kept as the server keeps them. */
function client(given, startsOn = TODAY) {
  const self = { facts: served(given), rows: [], today: startsOn, rollsOn: null };
  let count = 0;
  self.plan = (haveFactsChanged = false) => planDeadlines({ ...self, haveFactsChanged });
  self.sync = (haveFactsChanged = false) => {
    const { steps, rollsOn } = self.plan(haveFactsChanged);
    for (const { change, row, deadline, madeUpTo } of steps) {
      if (change === 'add')
        self.rows.push({ ...UNTOUCHED, ...deadline, id: `${count++}`, createdOn: self.today });
      else if (change === 'withdraw') self.rows = self.rows.filter((other) => other !== row);
      else if (change === 'settle') Object.assign(row, { state: 'done', madeUpTo });
      else Object.assign(row, deadline);
    }
    self.rollsOn = rollsOn;
    return steps;
  };
  self.edit = (facts) => {
    self.facts = { ...self.facts, ...facts };
    return self.sync(true);
  };
  self.goTo = (day) => {
    self.today = day;
    return self.sync();
  };
  self.mark = (row, state) => {
    row.state = state;
    return self.sync();
  };
  self.addByHand = (type, action, dueDate, periodLabel = 'Typed', state = 'open') => {
    const byHand = { rule: null, periodEnd: null, dateSource: 'staff', hasOwnLabel: true, isTouched: true };
    self.rows.push({ ...UNTOUCHED, ...byHand, id: `${count++}`, type, action, dueDate, periodLabel, state });
    return self.rows.at(-1);
  };
  self.open = (rule) =>
    self.rows
      .filter((row) => row.state === 'open' && row.rule === rule)
      .sort((one, other) => one.periodEnd.localeCompare(other.periodEnd));
  self.dates = (rule) => self.open(rule).map(({ dueDate }) => dueDate);
  self.periods = (rule) => self.open(rule).map(({ periodLabel, dueDate }) => `${periodLabel}: ${dueDate}`);
  self.sync(true);
  return self;
}

const listed = (facts, today = TODAY) =>
  firstDeadlines(served(facts), today)
    .map(({ rule, dueDate }) => `${rule} ${dueDate}`)
    .sort();

const QUARTERLY_VAT = { services: ['vat'], vatPeriod: 'stagger_1' };
const MARCH_COMPANY = { services: ['corporation_tax'], yearEnd: '2026-03-31', lastAccountsTo: '2026-03-31' };

test.each([
  ['stagger_1', ['2027-02-07']],
  ['stagger_2', ['2027-03-07']],
  ['stagger_3', ['2027-04-07']],
  ['monthly', ['2027-02-07']],
])('VAT on %s is next due on %s', (vatPeriod, dates) => {
  const { dates: datesOf } = client({ services: ['vat'], vatPeriod });
  expect([datesOf('vat_return'), datesOf('vat_payment'), datesOf('vat_instalment')]).toEqual([
    dates,
    dates,
    [],
  ]);
});

test('annual VAT is due two months after its year, with nine instalments or three', () => {
  const vat = client({ services: ['vat'], vatPeriod: 'annual', vatYearEnd: '2000-06-30' });
  expect(vat.periods('vat_return')).toEqual(['Year to 30 Jun 2027: 2027-08-31']);
  expect(vat.periods('vat_instalment')).toEqual([
    '4 of 9, year to 30 Jun 2027: 2027-01-29',
    '5 of 9, year to 30 Jun 2027: 2027-02-26',
  ]);
  vat.edit({ vatPeriod: 'annual_quarterly' });
  expect(vat.periods('vat_instalment')).toEqual(['2 of 3, year to 30 Jun 2027: 2027-01-29']);
});

test('an employer gets each series’ next deadline, and any other within 45 days', () => {
  const services = ['payroll', 'eps', 'p11d', 'pension', 'cis'];
  expect(listed({ kind: 'sole_trader', services, payday: 31, pensionDutiesOn: '2026-11-01' })).toEqual([
    'cis_return 2027-01-19',
    'cis_return 2027-02-19',
    'class_1a 2027-07-22',
    'eps 2027-01-19',
    'eps 2027-02-19',
    'fps 2027-01-31',
    'fps 2027-02-28',
    'p11d 2027-07-06',
    'p60 2027-05-31',
    'paye_payment 2027-01-22',
    'paye_payment 2027-02-22',
    'pension_contributions 2027-01-22',
    'pension_contributions 2027-02-22',
    'pension_declaration 2027-03-31',
    'pension_redeclaration 2030-03-31',
  ]);
});

test('a contractor with no payroll pays the deductions by themselves', () => {
  expect(client({ services: ['cis'], payeFrequency: 'quarterly' }).dates('cis_payment')).toEqual([
    '2027-01-22',
  ]);
});

test('a person files and pays, a partnership only files, and neither gets a company’s services', () => {
  expect(listed({ kind: 'personal', services: [...SERVICES] })).toEqual([
    'mtd_update 2027-02-07',
    'sa_balance 2027-01-31',
    'sa_first_on_account 2027-01-31',
    'sa_return 2027-01-31',
    'sa_second_on_account 2027-07-31',
  ]);
  expect(listed({ kind: 'partnership', services: ['self_assessment'] })).toEqual([
    'partnership_return 2027-01-31',
  ]);
});

test('no date is invented for a service that lacks a fact, or for a dissolved company', () => {
  const facts = served({ services: ['corporation_tax', 'vat'] });
  expect(firstDeadlines(facts, TODAY)).toEqual([]);
  expect(serviceGaps(facts).map(({ service }) => service)).toEqual(['corporation_tax', 'vat']);
  expect(listed({ ...QUARTERLY_VAT, registerStatus: 'Dissolved' })).toEqual([]);
});

test('the tax return of accounts already filed is still due, whether or not that filing is recorded', () => {
  for (const facts of [MARCH_COMPANY, { ...MARCH_COMPANY, lastAccountsTo: null }]) {
    const { periods } = client(facts);
    expect(periods('corporation_tax_return')).toEqual(['Year to 31 Mar 2026: 2027-03-31']);
    expect(periods('corporation_tax_payment')).toEqual(['Year to 31 Mar 2027: 2028-01-01']);
  }
});

test('a new company has two tax periods, or one if it began to trade later', () => {
  const company = client({ services: ['corporation_tax'], incorporatedOn: '2025-05-11' });
  expect(company.periods('corporation_tax_payment')).toEqual([
    'Year to 10 May 2026: 2027-02-11',
    '11 May 2026 to 31 May 2026: 2027-03-01',
  ]);
  expect(company.dates('corporation_tax_return')).toEqual(['2027-05-31', '2027-05-31']);

  company.edit({ tradingSince: '2025-07-01' });
  expect(company.periods('corporation_tax_payment')).toEqual(['1 Jul 2025 to 31 May 2026: 2027-03-01']);
  expect(company.dates('corporation_tax_return')).toEqual(['2027-05-31']);
});

test('paying a first tax period brings the second, however few days it has', () => {
  const company = client({ services: ['corporation_tax'], incorporatedOn: '2026-05-28' });
  company.mark(company.open('corporation_tax_payment')[0], 'done');
  expect(company.periods('corporation_tax_payment')).toEqual(['28 May 2027 to 31 May 2027: 2028-03-01']);
});

test('an extended year is split, and both returns outlast the filing of its accounts', () => {
  const company = client({ ...MARCH_COMPANY, lastAccountsTo: '2025-03-31' }, '2026-08-01');
  company.edit({ yearEnd: '2026-06-30' });
  const returns = ['Year to 31 Mar 2026: 2027-06-30', '1 Apr 2026 to 30 Jun 2026: 2027-06-30'];
  expect(company.periods('corporation_tax_return')).toEqual(returns);
  expect(company.dates('corporation_tax_payment')).toEqual(['2027-01-01']);

  company.edit({ lastAccountsTo: '2026-06-30' });
  expect(company.periods('corporation_tax_return')).toEqual(returns);
  expect(company.dates('corporation_tax_payment')).toEqual(['2027-01-01']);
});

test('deleting the short accounts turns a new year end into an extension, for corporation tax too', () => {
  const company = client(MARCH_COMPANY);
  company.edit({ yearEnd: '2026-06-30' });
  expect(company.periods('corporation_tax_payment')).toEqual(['1 Apr 2026 to 30 Jun 2026: 2027-04-01']);
  company.mark(company.open('annual_accounts')[0], 'deleted');
  expect(company.periods('corporation_tax_payment')).toEqual(['Year to 31 Mar 2027: 2028-01-01']);
});

test('years that are missing from the record count as ordinary ones', () => {
  const company = client({ ...MARCH_COMPANY, services: [], lastAccountsTo: '2022-03-31' });
  company.mark(company.open('annual_accounts')[0], 'done');
  company.edit(MARCH_COMPANY);
  expect(company.periods('corporation_tax_return')).toEqual(['Year to 31 Mar 2026: 2027-03-31']);
});

test('a shortened year moves the payment, and leaves last year’s return alone', () => {
  const company = client(MARCH_COMPANY);
  const [payment] = company.open('corporation_tax_payment');
  company.edit({ yearEnd: '2026-12-31' });
  expect(company.open('corporation_tax_payment')).toMatchObject([{ id: payment.id, dueDate: '2027-10-01' }]);
  expect(company.dates('corporation_tax_return')).toEqual(['2027-03-31']);
});

test('accounts made up a few days early bring back no tax that is paid, and split no later year', () => {
  const company = client({ ...MARCH_COMPANY, lastAccountsTo: '2025-03-31' }, '2026-10-01');
  company.mark(company.open('corporation_tax_payment')[0], 'done');
  company.open('corporation_tax_return')[0].isTouched = true;
  company.edit({ lastAccountsTo: '2026-03-28' });
  expect(company.periods('corporation_tax_payment')).toEqual(['Year to 31 Mar 2027: 2028-01-01']);
  expect(company.dates('corporation_tax_return')).toEqual(['2027-03-28']);
});

test('done brings the next, reopening takes it away, and a deleted period never comes back', () => {
  const vat = client(QUARTERLY_VAT);
  const [first] = vat.open('vat_return');
  vat.mark(first, 'done');
  expect(vat.dates('vat_return')).toEqual(['2027-05-07']);
  vat.mark(first, 'open');
  expect(vat.dates('vat_return')).toEqual(['2027-02-07']);
  vat.mark(first, 'deleted');
  vat.edit({ services: [] });
  vat.edit(QUARTERLY_VAT);
  expect(vat.dates('vat_return')).toEqual(['2027-05-07']);
});

test('a year with the server off skips nothing, but a service turned on again starts from today', () => {
  const [off, paused] = [client(QUARTERLY_VAT), client(QUARTERLY_VAT)];
  off.goTo('2028-01-15');
  expect(off.dates('vat_return')).toEqual([
    '2027-02-07',
    '2027-05-07',
    '2027-08-07',
    '2027-11-07',
    '2028-02-07',
  ]);
  paused.edit({ services: [] });
  paused.goTo('2028-01-15');
  paused.edit(QUARTERLY_VAT);
  expect(paused.dates('vat_return')).toEqual(['2028-02-07']);
});

test('turning a service off keeps what is overdue or has been worked on', () => {
  const vat = client(QUARTERLY_VAT);
  vat.goTo('2027-02-08');
  vat.open('vat_payment')[1].isTouched = true;
  vat.edit({ services: [] });
  expect(vat.dates('vat_return')).toEqual(['2027-02-07']);
  expect(vat.dates('vat_payment')).toEqual(['2027-02-07', '2027-05-07']);
});

test('a date from staff neither moves nor hides the new period’s', () => {
  const vat = client(QUARTERLY_VAT);
  Object.assign(vat.open('vat_return')[0], { dueDate: '2027-02-01', dateSource: 'staff', isTouched: true });
  vat.edit({ vatPeriod: 'stagger_2' });
  expect(vat.dates('vat_return')).toEqual(['2027-02-01', '2027-03-07']);
  expect(vat.dates('vat_payment')).toEqual(['2027-03-07']);
});

test('a month’s amount is never shown as the quarter’s that ends on the same day', () => {
  const acme = client({ services: ['payroll', 'vat'], vatPeriod: 'monthly' });
  for (const rule of ['paye_payment', 'vat_payment'])
    Object.assign(acme.open(rule)[0], { hasAmount: true, isTouched: true });

  const steps = acme.edit({ payeFrequency: 'quarterly', vatPeriod: 'stagger_1' });
  expect(steps.filter(({ change }) => change === 'keep')).toHaveLength(2);
  expect(acme.periods('paye_payment')).toEqual(['Month to 5 Jan 2027: 2027-01-22']);
  expect(acme.periods('vat_payment')).toEqual(['Month to 31 Dec 2026: 2027-02-07']);
  expect(acme.periods('vat_return')).toEqual(['Quarter to 31 Dec 2026: 2027-02-07']);
  acme.goTo('2027-01-23');
  expect(acme.periods('paye_payment').at(-1)).toBe('Quarter to 5 Apr 2027: 2027-04-22');
});

test('recording a re-enrolment keeps its re-declaration, and dates the next from it', () => {
  const employer = client({ services: ['pension'], pensionDutiesOn: '2023-12-01' });
  employer.edit({ lastReenrolmentOn: '2027-01-01' });
  expect(employer.dates('pension_redeclaration')).toEqual(['2027-04-30']);
  employer.mark(employer.open('pension_redeclaration')[0], 'done');
  expect(employer.dates('pension_redeclaration')).toEqual(['2030-05-31']);

  employer.goTo('2030-01-20');
  employer.edit({ lastReenrolmentOn: '2030-01-15' });
  expect(employer.dates('pension_redeclaration')).toEqual(['2030-05-31', '2033-06-14']);
  employer.mark(employer.open('pension_redeclaration')[0], 'done');
  expect(employer.dates('pension_redeclaration')).toEqual(['2033-06-14']);
});

test.each([
  ['2023-12-01', '2026-12-01', '2027-04-30'],
  ['2023-12-01', '2027-01-10', '2027-04-30'],
  ['2023-12-01', '2026-09-01', '2027-04-30'],
  ['2017-12-01', '2027-01-10', '2027-04-30'],
  [null, '2026-12-01', '2027-04-30'],
  ['2022-12-01', '2025-12-01', '2029-04-30'],
])(
  'a new client with duties from %s, re-enrolled on %s, re-declares by %s',
  (pensionDutiesOn, lastReenrolmentOn, due) => {
    const employer = client({ services: ['pension'], pensionDutiesOn, lastReenrolmentOn });
    expect(employer.dates('pension_redeclaration')).toEqual([due]);
  },
);

test('hand-added deadlines join their series with their own dates, now or when it reaches them', () => {
  const vat = client({});
  const early = vat.addByHand('vat', 'file', '2027-02-05');
  const later = vat.addByHand('vat', 'file', '2027-05-07');
  vat.addByHand('vat', 'pay', '2027-02-07', 'Paid', 'done');
  vat.edit(QUARTERLY_VAT);
  expect(vat.open('vat_return')).toEqual([early]);
  expect(early).toMatchObject({ periodEnd: '2026-12-31', dueDate: '2027-02-05', periodLabel: 'Typed' });
  expect(vat.dates('vat_payment')).toEqual(['2027-05-07']);
  vat.mark(early, 'done');
  expect(vat.open('vat_return')).toEqual([later]);
});

test('a yearly deadline entered a month early joins its series, but last month’s is not taken for a quarter', () => {
  const trader = client({ kind: 'sole_trader' }, '2026-12-01');
  const target = trader.addByHand('self_assessment', 'file', '2026-12-31');
  trader.addByHand('payroll', 'pay', '2026-12-22', 'Month to 5 Dec', 'done');
  trader.edit({ services: ['self_assessment', 'payroll'], payeFrequency: 'quarterly' });
  expect(trader.open('sa_return')).toEqual([target]);
  expect(trader.dates('paye_payment')).toEqual(['2027-01-22']);
});

test('a hand-added deadline is taken only for the work that it names', () => {
  const employer = client({}, '2027-05-01');
  const rows = [
    employer.addByHand('payroll', 'file', '2027-05-28', 'May'),
    employer.addByHand('other', 'file', '2027-05-31', 'P60s'),
    employer.addByHand('payroll', 'pay', '2027-07-22', 'Class 1A'),
    employer.addByHand('payroll', 'pay', '2027-07-22', 'Quarter to 5 Jul'),
  ];
  employer.edit({ services: ['payroll', 'p11d'], payeFrequency: 'quarterly' });
  expect(rows.map(({ rule }) => rule)).toEqual([null, 'p60', 'class_1a', 'paye_payment']);
});

test('filing short accounts moves none of last year’s tax, but correcting a slip does', () => {
  const formerAccounts = { madeUpTo: '2026-03-31', isFromRegister: false };
  const [shortened, mistyped] = [client(MARCH_COMPANY, '2026-11-16'), client(MARCH_COMPANY, '2026-11-16')];
  shortened.edit({ yearEnd: '2026-09-30' });
  const taxDates = [shortened, mistyped].map((company) => {
    Object.assign(company, { formerAccounts }).edit({ yearEnd: '2026-09-30', lastAccountsTo: '2026-09-30' });
    return [...company.dates('corporation_tax_payment'), ...company.dates('corporation_tax_return')];
  });
  expect(taxDates).toEqual([
    ['2027-01-01', '2027-03-31'],
    ['2027-07-01', '2027-09-30'],
  ]);
});

test.each([
  ['paye_payment', 'payroll', 'pay', 'Class 1A NIC 2026-27', '2027-07-22'],
  ['paye_payment', 'payroll', 'pay', 'PSA 2026-27', '2027-10-22'],
  ['paye_payment', 'payroll', 'pay', 'Class 1B', '2027-10-22'],
  ['sa_balance', 'self_assessment', 'pay', 'First payment on account', '2027-01-31'],
  ['sa_return', 'self_assessment', 'file', 'MTD update', '2027-02-07'],
  ['vat_payment', 'vat', 'pay', 'VAT payment on account', '2027-01-29'],
  ['corporation_tax_payment', 'corporation_tax', 'pay', 'Second instalment', '2027-01-14'],
])('%s is not hidden by a hand-added %s deadline to %s “%s”', (rule, type, action, label, dueDate) => {
  const kind = type === 'corporation_tax' ? 'limited_company' : 'sole_trader';
  const entity = client({ ...MARCH_COMPANY, ...QUARTERLY_VAT, kind, services: [] }, addDays(dueDate, -20));
  const byHand = entity.addByHand(type, action, dueDate, label);
  entity.edit({ services: [type] });
  expect(byHand.rule).toBeNull();
  expect(entity.dates(rule)[0] <= addDays(dueDate, 14)).toBe(true);
});

test('a balance with its payment on account, and the second payment, still join their series', () => {
  const person = client({ kind: 'personal' });
  const rows = [
    person.addByHand('self_assessment', 'pay', '2027-01-31', 'Balance and first payment on account'),
    person.addByHand('self_assessment', 'pay', '2027-07-31', 'Second payment on account'),
  ];
  person.edit({ services: ['self_assessment', 'payments_on_account'] });
  expect(rows.map(({ rule }) => rule)).toEqual(['sa_balance', 'sa_second_on_account']);
});

const ANNUAL_VAT = { services: ['vat'], vatPeriod: 'annual', vatYearEnd: '2027-12-31' };

test('joining annual VAT leaves a quarter that has ended, or has an amount, as it was', () => {
  const [ended, priced] = [client(QUARTERLY_VAT, '2026-12-20'), client(QUARTERLY_VAT, '2026-12-20')];
  ended.goTo(TODAY);
  Object.assign(priced.open('vat_payment')[0], { hasAmount: true, isTouched: true });
  for (const vat of [ended, priced]) {
    vat.edit(ANNUAL_VAT);
    expect(vat.periods('vat_payment')).toEqual(['Quarter to 31 Dec 2026: 2027-02-07']);
  }
  ended.mark(ended.open('vat_return')[0], 'done');
  expect(ended.periods('vat_return')).toEqual(['Year to 31 Dec 2027: 2028-02-29']);
});

test('leaving annual VAT does not make the finished year late', () => {
  const vat = client(ANNUAL_VAT);
  vat.goTo('2027-02-15');
  vat.edit(QUARTERLY_VAT);
  expect(vat.dates('vat_return')).toEqual(['2027-02-28', '2027-05-07']);
});

test('a new stagger keeps the finished quarter, unless it corrects a slip of the same day', () => {
  const [changed, mistyped] = [client(QUARTERLY_VAT, '2027-01-14'), client(QUARTERLY_VAT)];
  changed.goTo(TODAY);
  for (const vat of [changed, mistyped]) vat.edit({ vatPeriod: 'stagger_2' });
  expect(changed.dates('vat_return')).toEqual(['2027-02-07', '2027-03-07']);
  expect(mistyped.dates('vat_return')).toEqual(['2027-03-07']);
});

test('a new payday that has passed this month starts next month', () => {
  const employer = client({ services: ['payroll'], payday: 28 });
  employer.edit({ payday: 10 });
  expect(employer.dates('fps')).toEqual(['2027-01-28', '2027-02-10']);
  employer.edit({ payday: 15 });
  expect(employer.dates('fps')).toEqual(['2027-01-15', '2027-02-15']);
});

test('a duties start date that is given later corrects the re-declaration', () => {
  const employer = client({ services: ['pension'], lastReenrolmentOn: '2027-01-10' });
  employer.edit({ pensionDutiesOn: '2023-12-01' });
  expect(employer.dates('pension_redeclaration')).toEqual(['2027-04-30']);
});

const maybe = (arbitrary) => fc.option(arbitrary, { freq: 3 });
const anyFacts = fc.record(
  {
    kind: fc.constantFrom('limited_company', ...ENTITY_KINDS),
    services: fc.subarray([...SERVICES]),
    yearEnd: maybe(anyDate()),
    incorporatedOn: maybe(anyDate('2023-01-01', '2025-06-01')),
    lastAccountsTo: maybe(anyDate('2025-06-01', TODAY)),
    tradingSince: maybe(anyDate('2025-06-01', '2028-01-01')),
    vatPeriod: maybe(fc.constantFrom(...VAT_PERIODS)),
    vatYearEnd: maybe(anyDate()),
    payday: maybe(fc.integer({ min: 1, max: 31 })),
    payeFrequency: fc.constantFrom('monthly', 'quarterly'),
    pensionDutiesOn: maybe(anyDate('2015-01-01', '2028-01-01')),
  },
  { noNullPrototype: true },
);
const anyEvent = fc.oneof(
  fc.record({ facts: anyFacts }),
  fc.record({ days: fc.nat(120) }),
  fc.record({ at: fc.nat(), state: fc.constantFrom('open', 'done', 'deleted') }),
  fc.record({ at: fc.nat(), isTouched: fc.constant(true) }),
);

test('whatever happens, no period repeats, nothing worked on or overdue is lost, and nothing changes before its day', () => {
  const isService = (row) => !['annual_accounts', 'confirmation_statement'].includes(row.rule);
  const changesOn = ({ facts, rows, rollsOn }, today) =>
    planDeadlines({ facts, rows, rollsOn, today, haveFactsChanged: false, filingRules: [] }).steps.filter(
      ({ change }) => change !== 'keep',
    );

  fc.assert(
    fc.property(anyFacts, fc.array(anyEvent, { maxLength: 8 }), (facts, events) => {
      const entity = client(facts);
      for (const event of events) {
        const live = entity.rows.filter((row) => isService(row) && row.state !== 'deleted');
        const row = live[event.at % live.length];
        const precious = live.filter(({ isTouched, dueDate }) => isTouched || dueDate < entity.today);
        if (event.facts) entity.edit(event.facts);
        else if ('days' in event) entity.goTo(addDays(entity.today, event.days));
        else if (row && event.state) entity.mark(row, event.state);
        else if (row) row.isTouched = true;

        expect(precious.filter((kept) => !entity.rows.includes(kept))).toEqual([]);
        expect(new Set(entity.rows.map(({ rule, periodEnd }) => rule + periodEnd)).size).toBe(
          entity.rows.length,
        );
        expect(changesOn(entity, entity.today)).toEqual([]);
        const rollsOn = entity.rollsOn ?? addDays(entity.today, 900);
        expect(rollsOn > entity.today).toBe(true);
        expect(changesOn(entity, addDays(rollsOn, -1))).toEqual([]);
      }
    }),
    { ...SEEDED, numRuns: 150 },
  );
}, 30_000);
