import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { addMonths, daysBetween, endOfMonth } from '../dates';
import { anyDate, company, SEEDED } from '../testing/arbitraries';
import { usualConfirmationDate } from './confirmation';
import { nextDeadline, registerDeadline } from './rules';

const accounts = (facts, today = '2020-05-01') => nextDeadline('annual_accounts', company(facts), today);
const confirmation = (facts, today = '2020-05-01') =>
  nextDeadline('confirmation_statement', company(facts), today);

describe('annual accounts', () => {
  test('are due nine months after the year end, month end to month end', () => {
    expect(accounts({ lastAccountsTo: '2019-06-30' })).toEqual({
      periodEnd: '2020-06-30',
      dueDate: '2021-03-31',
    });
  });

  // Explanatory Notes to the Companies Act 2006, paragraph 689.
  test('of a plc are due after six', () => {
    expect(accounts({ isPublic: true, lastAccountsTo: '2019-06-05' }).dueDate).toBe('2020-12-05');
    expect(accounts({ isPublic: true, lastAccountsTo: '2019-06-30' }).dueDate).toBe('2020-12-31');
  });

  test('run from the year end when the last were made up within a week of it', () => {
    expect(accounts({ yearEnd: '2000-03-31', lastAccountsTo: '2019-03-24' }).periodEnd).toBe('2020-03-31');
    expect(accounts({ yearEnd: '2000-03-31', lastAccountsTo: '2019-04-07' }).periodEnd).toBe('2020-03-31');
  });

  test('treat 28 February as the end of February', () => {
    expect(accounts({ yearEnd: '2019-02-28', lastAccountsTo: '2019-02-28' })).toEqual({
      periodEnd: '2020-02-29',
      dueDate: '2020-11-30',
    });
  });

  // newtonaccountants.co.uk/companies-house-late-filing-penalty-2
  test('for a first period of over a year run from the anniversary', () => {
    expect(accounts({ incorporatedOn: '2022-01-10' }, '2022-02-01')).toEqual({
      periodEnd: '2023-01-31',
      dueDate: '2023-10-10',
    });
    expect(accounts({ incorporatedOn: '2020-02-28' }).dueDate).toBe('2021-11-30');
  });

  test('of a public company are never due within three months of a long first period’s end', () => {
    expect(
      accounts({ incorporatedOn: '2022-01-10', yearEnd: '2000-06-30', isPublic: true }, '2022-02-01'),
    ).toEqual({
      periodEnd: '2023-06-30',
      dueDate: '2023-09-30',
    });
  });

  test('for a short first period follow the ordinary rule', () => {
    expect(accounts({ incorporatedOn: '2019-05-10', yearEnd: '2000-12-31' }).dueDate).toBe('2020-09-30');
  });

  test('start at the first deadline not yet passed when no filing is known', () => {
    expect(accounts({ yearEnd: '2000-07-31' }, '2020-04-30').dueDate).toBe('2020-04-30');
    expect(accounts({ yearEnd: '2000-07-31', incorporatedOn: '2005-07-04' }).dueDate).toBe('2021-04-30');
  });

  test('are overdue from the first period when the register shows none filed', () => {
    expect(accounts({ incorporatedOn: '2017-03-15', registerStatus: 'Active' }).dueDate).toBe('2018-12-15');
  });

  test('have a first period of over 6 and at most 18 months, and are due after it', () => {
    fc.assert(
      fc.property(anyDate(), anyDate(), (incorporatedOn, yearEnd) => {
        const { periodEnd, dueDate } = accounts({ incorporatedOn, yearEnd }, incorporatedOn);
        expect(periodEnd > addMonths(incorporatedOn, 6)).toBe(true);
        expect(periodEnd <= endOfMonth(addMonths(incorporatedOn, 18))).toBe(true);
        expect(daysBetween(periodEnd, dueDate)).toBeGreaterThanOrEqual(89);
      }),
      SEEDED,
    );
  });
});

describe('confirmation statements', () => {
  // growthhub.swlep.co.uk, "Confused about your confirmation statement?"
  test('first run to the day before the anniversary, and are due 14 days later', () => {
    expect(confirmation({ incorporatedOn: '2018-01-01' }, '2018-02-01')).toEqual({
      periodEnd: '2018-12-31',
      dueDate: '2019-01-14',
    });
  });

  test('then run for a year from the last one', () => {
    expect(confirmation({ lastConfirmationOn: '2019-07-06' }).dueDate).toBe('2020-07-20');
    expect(confirmation({ lastConfirmationOn: '2019-02-28' }).periodEnd).toBe('2020-02-29');
    expect(confirmation({ lastConfirmationOn: '2020-02-29' }).periodEnd).toBe('2021-02-28');
  });

  test('are never dated in the future', () => {
    expect(usualConfirmationDate('2020-07-06', '2020-05-01')).toBe('2020-05-01');
    expect(usualConfirmationDate('2020-07-06', '2020-07-10')).toBe('2020-07-06');
  });
});

test('no date is invented', () => {
  const filed = { lastAccountsTo: '2019-03-31', lastConfirmationOn: '2019-07-06' };
  for (const facts of [
    {},
    { incorporatedOn: '2017-01-01' },
    { ...filed, kind: 'partnership' },
    { ...filed, registerStatus: 'Dissolved' },
  ]) {
    expect([accounts(facts), confirmation(facts)]).toEqual([null, null]);
  }
  expect(confirmation({ incorporatedOn: '2016-06-30', registerStatus: 'Active' })).toBeNull();
});

describe('the register’s date', () => {
  const periodOf = (facts, dueDate) =>
    registerDeadline('annual_accounts', company(facts), dueDate, '2020-05-01').periodEnd;

  test('keeps the usual period when more time was granted', () => {
    expect(periodOf({ lastAccountsTo: '2018-07-31' }, '2020-07-30')).toBe('2019-07-31');
  });

  test('shows whether a new year end shortened the period or extended it', () => {
    const facts = { lastAccountsTo: '2019-07-31', yearEnd: '2000-12-31' };
    expect(periodOf(facts, '2020-09-30')).toBe('2019-12-31');
    expect(periodOf(facts, '2021-09-30')).toBe('2020-12-31');
  });
});
