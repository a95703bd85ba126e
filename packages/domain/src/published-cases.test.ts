import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { addDays, addMonths, endOfMonth, taxYearOf } from './dates';
import { monthsAfter } from './deadlines/periods';
import { firstDeadlines } from './deadlines/plan';
import { nextDeadline } from './deadlines/rules';
import {
  corporationTaxPaymentDue,
  corporationTaxReturnDue,
  taxPeriodEnds,
} from './deadlines/schedules/corporation-tax';
import { earlierReturnDates } from './deadlines/schedules/income-tax';
import { payeReferenceSuffix, postalDueDate } from './deadlines/schedules/payroll';
import { reenrolmentWindow } from './deadlines/schedules/pensions';
import { vatDue } from './deadlines/schedules/vat';
import { directDebitDay, lastSafeDay, lastWorkingDayBy } from './deadlines/working-days';
import { tidyAccountsOfficeReference, tidyUtr, tidyVatNumber } from './identifiers';
import { company, served } from './testing/arbitraries';

const samples = process.env.PORTAL_SAMPLES;

const first = (rule, incorporatedOn) => nextDeadline(rule, company({ incorporatedOn }), incorporatedOn);

const read = (file) =>
  Papa.parse(readFileSync(join(samples, 'uk', file), 'utf8'), { header: true, skipEmptyLines: true }).data;
const holidays = () => new Set(read('bank-holidays-england-wales.csv').map(({ date }) => date));

/** The deadline that the engine gives a client who is taken on that day. */
const nextOf = (rule, today, facts) =>
  firstDeadlines(served(facts), today).find((next) => next.rule === rule);
const noYear = (date) => `-${date.slice(4)}`;
const yearEndOf = (taxYear) => `${Number(taxYear.slice(0, 4)) + 1}-04-05`;

const METHODS = {
  'direct-debit': 'direct_debit',
  'online-telephone-banking': 'faster_payments',
  'online-debit-credit-card': 'card',
  'bacs-direct-credit': 'bacs',
  chaps: 'chaps',
};

/** The portal states penalties without adding them up, and knows nothing of late notices, cheques or giros. */
function isLeftOut(rule, input) {
  if (rule === 'vat_payment') return ['cheque', 'bank-giro'].includes(input.method);
  if (rule === 'ct600_due') return monthsAfter(input.notice_served, 3) > monthsAfter(input.accounts_end, 12);
  return rule.endsWith('_penalty');
}

/** Each rule's answer in the file's own terms. `--MM-DD` is a date whose source gave no year. */
const ANSWERS = {
  ch_accounts_due(input) {
    const facts = company({ isPublic: input.public, lastAccountsTo: `2020${input.period_end.slice(1)}` });
    return { due: `-${nextDeadline('annual_accounts', facts, '2021-01-01').dueDate.slice(4)}` };
  },
  ch_first_accounts(input) {
    const { periodEnd, dueDate } = first('annual_accounts', input.incorporated_on);
    return { period_end: periodEnd, due: dueDate };
  },
  confirmation_statement(input) {
    const { periodEnd, dueDate } = first('confirmation_statement', input.incorporated_on);
    return { review_end: periodEnd, due: dueDate };
  },
  tax_year: ({ date }) => ({ tax_year: taxYearOf(date) }),
  utr: ({ value }) => ({ valid: !tidyUtr(value).problem }),
  sa_payment_reference: ({ value }) => ({ valid: !tidyUtr(value).problem }),
  vat_number: ({ value }) => ({ valid: !tidyVatNumber(value).problem }),
  accounts_office_reference: ({ value }) => ({ valid: !tidyAccountsOfficeReference(value).problem }),
  ct_payment_due: (input) => ({ due: corporationTaxPaymentDue(input.period_end) }),
  ct600_due: (input) => ({
    due: corporationTaxReturnDue(
      { start: input.accounts_start, end: input.accounts_end },
      input.return_period_end,
    ),
  }),
  ct_split: (input) => ({
    period_ends: taxPeriodEnds({ start: input.accounts_start, end: input.accounts_end }),
  }),
  vat_return_due: (input) => ({ due: vatDue(input.period_end) }),
  vat_payment(input) {
    const { dueDate } = nextOf('vat_payment', addDays(input.period_end, 8), {
      services: ['vat'],
      vatPeriod: 'monthly',
    });
    const method = METHODS[input.method];
    return {
      last_day_to_act: lastSafeDay(dueDate, method, holidays()),
      funds_date: (method === 'direct_debit' ? directDebitDay : lastWorkingDayBy)(dueDate, holidays()),
    };
  },
  paye_period({ tax_month, tax_quarter }) {
    const facts = { services: ['payroll'], payeFrequency: tax_month ? 'monthly' : 'quarterly' };
    const inOrder = [nextOf('paye_payment', '2025-04-06', facts)];
    while (inOrder.length <= (tax_month ?? tax_quarter)) {
      inOrder.push(nextOf('paye_payment', addDays(inOrder.at(-1).dueDate, 1), facts));
    }
    const [previous, { periodEnd, dueDate }] = inOrder.slice(-2);
    return {
      start: noYear(addDays(previous.periodEnd, 1)),
      end: noYear(periodEnd),
      cheque_due: noYear(postalDueDate(dueDate)),
      electronic_due: noYear(dueDate),
    };
  },
  paye_cleared_by(input) {
    const { dueDate } = nextOf('paye_payment', input.period_end, {
      services: ['payroll'],
      payeFrequency: 'quarterly',
    });
    return { due: dueDate, cleared_by_unless_faster_payments: lastWorkingDayBy(dueDate, holidays()) };
  },
  paye_reference_suffix: (input) => ({ suffix: payeReferenceSuffix(input.period_end) }),
  p11d({ tax_year }) {
    const due = (rule) => nextOf(rule, yearEndOf(tax_year), { services: ['p11d'] }).dueDate;
    return {
      p11d_due: due('p11d'),
      class1a_electronic: due('class_1a'),
      class1a_cheque: postalDueDate(due('class_1a')),
    };
  },
  cis_return_due: (input) => ({
    due: noYear(nextOf('cis_return', `2025${input.tax_month_end.slice(1)}`, { services: ['cis'] }).dueDate),
  }),
  pension_contributions_due(input) {
    const monthEnd = endOfMonth(addMonths('2025-01-01', input.deducted_in_month - 1));
    return { due: noYear(nextOf('pension_contributions', monthEnd, { services: ['pension'] }).dueDate) };
  },
  pension_reenrolment({ duties_start }) {
    const next = nextOf('pension_redeclaration', duties_start, {
      services: ['pension'],
      pensionDutiesOn: duties_start,
    });
    const { start, end } = reenrolmentWindow(next.periodEnd);
    return { window_start: start, window_end: end, redeclaration_due: next.dueDate };
  },
  sa_dates({ tax_year }) {
    const { register, paper, taxCode } = earlierReturnDates(yearEndOf(tax_year));
    const facts = { kind: 'personal', services: ['self_assessment', 'payments_on_account'] };
    const due = (rule) => nextOf(rule, register, facts).dueDate;
    return {
      register,
      paper,
      code_out: taxCode,
      online: due('sa_return'),
      balance: due('sa_balance'),
      next_year_poa1: due('sa_first_on_account'),
      next_year_poa2: due('sa_second_on_account'),
    };
  },
  mtd_update_due: (input) => ({
    due: nextOf('mtd_update', input.period_end, { kind: 'personal', services: ['mtd'] }).dueDate,
  }),
};

describe.skipIf(!samples)('published worked examples', () => {
  const cases = () =>
    read('published-cases.csv')
      .map((row) => ({ ...row, input: JSON.parse(row.input_json) }))
      .filter(({ rule, input }) => !isLeftOut(rule, input));

  test('every rule in the file is answered, and 97 of its 115 cases', () => {
    expect(new Set(cases().map(({ rule }) => rule))).toEqual(new Set(Object.keys(ANSWERS)));
    expect(cases()).toHaveLength(97);
  });

  test.each(Object.keys(ANSWERS))('every case of %s', (rule) => {
    for (const { input, input_json, expected_json } of cases().filter((row) => row.rule === rule)) {
      expect(ANSWERS[rule](input), input_json).toMatchObject(JSON.parse(expected_json));
    }
  });
});
