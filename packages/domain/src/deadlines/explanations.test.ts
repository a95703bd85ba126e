import { expect, test } from 'vitest';
import { OBLIGATION_RULES } from '../obligations';
import { served } from '../testing/arbitraries';
import { whoMustAct, whyThisDate } from './explanations';
import { costOfLateness, penaltyAtStakePence } from './penalties';
import { firstDeadlines } from './plan';
import { SERVICES } from './services';

const TODAY = '2027-01-15';
const EVERYTHING = {
  services: [...SERVICES],
  incorporatedOn: '2026-05-11',
  vatPeriod: 'annual',
  vatYearEnd: '2000-06-30',
  payday: 28,
  pensionDutiesOn: '2026-11-01',
};
const deadlines = [
  EVERYTHING,
  { kind: 'personal', services: [...SERVICES] },
  { kind: 'partnership', services: ['cis', 'self_assessment'] },
].flatMap((facts) => firstDeadlines(served(facts), TODAY));
const of = (rule) => deadlines.find((deadline) => deadline.rule === rule);

test.each(OBLIGATION_RULES)('%s is explained in whole sentences', (rule) => {
  const cost = costOfLateness(of(rule), false);
  const words = [
    whyThisDate(of(rule), false, 'client'),
    whoMustAct(of(rule), 'client'),
    cost?.words ?? [],
  ].flat();
  for (const text of words) expect(text).toMatch(/^[A-Z£][^{}_]+\.$/);
  expect(words.join()).not.toMatch(/undefined|null/);
  expect(cost === null).toBe(
    ['vat_instalment', 'p60', 'class_1a', 'eps', 'partnership_return'].includes(rule),
  );
});

test('the reason follows the case in hand', () => {
  const why = (deadline) => whyThisDate(deadline, false, 'client');
  expect(why(of('annual_accounts'))).toContain('21 months after incorporation');
  expect(why(of('corporation_tax_return'))).toContain('two returns');
  expect(why(of('vat_return'))).toContain('annual accounting');
  expect(why(of('sa_return'))).toContain('does not move for falling on a weekend');
  expect(why({ ...of('annual_accounts'), dateSource: 'register' })).toContain('on its register');
  expect(why({ ...of('p60'), dateSource: 'staff' })).toMatch(
    /^Your accountant set this date\. The usual rule: P60s/,
  );
  expect(why({ ...of('p60'), rule: null, periodEnd: null })).toBe('Your accountant set this date.');
});

test('a penalty is the one in force on the due date, and a hand-added deadline has its type’s', () => {
  const companyReturn = { rule: null, type: 'corporation_tax', action: 'file' };
  expect(costOfLateness({ ...companyReturn, dueDate: '2026-03-31' }, false).words).toMatch(
    /^£100, rising to £200/,
  );
  expect(costOfLateness({ ...companyReturn, dueDate: '2026-04-01' }, false).words).toMatch(
    /^£200, rising to £400/,
  );
  expect(costOfLateness({ ...companyReturn, type: 'payroll', dueDate: TODAY }, false)).toBeNull();
  expect(costOfLateness(of('mtd_update'), false).words).toContain('no penalty');
  expect(costOfLateness({ ...of('mtd_update'), dueDate: '2027-08-07' }, false).words).toContain('£200');
});

test.each([
  ['2026-01-01', {}, 150],
  ['2026-07-31', {}, 150],
  ['2026-08-01', {}, 375],
  ['2027-01-01', {}, 1500],
  ['2026-01-01', { isPublic: true }, 750],
])('on %s accounts due on 30 June 2026 (%o) put £%i at stake', (today, options, pounds) => {
  expect(penaltyAtStakePence({ ...of('annual_accounts'), dueDate: '2026-06-30' }, today, options)).toBe(
    pounds * 100,
  );
});

test('a late payment costs a share of the amount, where that is known', () => {
  expect(penaltyAtStakePence(of('vat_payment'), TODAY, { amountPence: 1_000_000 })).toBe(30_000);
  expect(penaltyAtStakePence(of('vat_payment'), TODAY)).toBe(0);
});

test('an instalment whose month ends at a weekend is not said to be in time on that day', () => {
  expect(of('vat_instalment').dueDate).toBe('2027-01-29');
  const stored = { ...of('vat_instalment'), dueDate: '2027-01-31' };
  expect(whyThisDate(stored, false, 'client')).toBe(
    'An instalment must reach HMRC by the last working day of its month.',
  );
});
