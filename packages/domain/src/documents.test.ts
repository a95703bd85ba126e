import { expect, test } from 'vitest';
import {
  categoriesFor,
  isTaxYear,
  mayChangeDocument,
  mayRemoveDocument,
  recentTaxYears,
  taxYearOfDeadline,
} from './documents';

test.each([
  ['client', {}, true, true],
  ['client', { isOpenedByStaff: true }, true, false],
  ['client', { ownerId: 'other' }, false, false],
  ['client', { category: 'report' }, false, false],
  ['accountant', { ownerId: 'other', category: 'report', isOpenedByStaff: true }, true, true],
])('%s with %o: may change is %s, may remove is %s', (role, facts, mayChange, mayRemove) => {
  const person = { userId: 'me', role };
  const document = { ownerId: 'me', category: 'bank', isOpenedByStaff: false, ...facts };
  expect([mayChangeDocument(person, document), mayRemoveDocument(person, document)]).toEqual([
    mayChange,
    mayRemove,
  ]);
});

test('only staff are offered the report category', () => {
  expect(categoriesFor('client')).not.toContain('report');
  expect(categoriesFor('accountant')).toContain('report');
});

test('a tax year is two years that follow each other', () => {
  const texts = ['2025-26', '1999-00', '2025-27', '2025/26', '2025-26\n', '../2025-26'];
  expect(texts.filter(isTaxYear)).toEqual(['2025-26', '1999-00']);
});

test('recent tax years turn on 6 April, and survive a leap day', () => {
  expect(recentTaxYears('2027-04-05', 2)).toEqual(['2026-27', '2025-26']);
  expect(recentTaxYears('2027-04-06', 1)).toEqual(['2027-28']);
  expect(recentTaxYears('2028-02-29', 2)).toEqual(['2027-28', '2026-27']);
});

test.each([
  ['annual_accounts', 'Year to 31 Mar 2026', '2026-03-31', '2026-12-31', '2025-26'],
  ['self_assessment', 'Tax year 2024/25', null, '2027-01-31', '2024-25'],
  ['self_assessment', 'Return', null, '2027-01-31', '2025-26'],
  ['vat', 'Quarter to 31 Mar', null, '2027-05-07', '2026-27'],
  ['corporation_tax', 'Payment', null, '2027-01-01', '2025-26'],
  ['other', 'Share transfer', null, '2027-05-07', '2027-28'],
])('records for %s, %s, belong to their own tax year', (type, periodLabel, periodEnd, dueDate, taxYear) => {
  expect(taxYearOfDeadline({ type, periodLabel, periodEnd, dueDate })).toBe(taxYear);
});
