import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { taxYearOf } from './dates';
import { nextDeadline } from './deadlines/rules';
import { tidyUtr, tidyVatNumber } from './identifiers';
import { company } from './testing/arbitraries';

const samples = process.env.PORTAL_SAMPLES;

const first = (rule, incorporatedOn) => nextDeadline(rule, company({ incorporatedOn }), incorporatedOn);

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
};

describe.skipIf(!samples)('published worked examples', () => {
  test.each(Object.keys(ANSWERS))('every case of %s', (rule) => {
    const text = readFileSync(join(samples, 'uk/published-cases.csv'), 'utf8');
    const cases = Papa.parse(text, { header: true }).data.filter((row) => row.rule === rule);
    expect(cases.length).toBeGreaterThan(0);
    for (const { input_json, expected_json } of cases) {
      expect(ANSWERS[rule](JSON.parse(input_json)), input_json).toMatchObject(JSON.parse(expected_json));
    }
  });
});
