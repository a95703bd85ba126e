import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dateParts, endOfMonth } from '../dates';
import { anyDate, SEEDED } from '../testing/arbitraries';
import {
  invoiceStanding,
  linesLeftToCredit,
  paperFileName,
  paperNumber,
  parseQuantity,
  priceCredit,
  priceLines,
  repeatAfter,
  repeatDayOf,
  settleInvoice,
  VAT_RATES,
} from '.';

const sum = (items, field) => items.reduce((total, item) => total + item[field], 0);
const linesUpTo = (maxPence) =>
  fc.array(
    fc.record({
      desc: fc.constant('Work'),
      quantity: fc.integer({ min: 100, max: 400 }).map((hundredths) => hundredths / 100),
      unitPricePence: fc.integer({ min: 1, max: maxPence }),
      vatRate: fc.constantFrom(...VAT_RATES),
    }),
    { minLength: 1, maxLength: 30 },
  );

test('each rate’s VAT is within half a penny of the rate on its total, in any order of lines', () => {
  fc.assert(
    fc.property(linesUpTo(1_000_000), (drafts) => {
      const { lines, ...totals } = priceLines(drafts, true);
      for (const { vatRate, netPence, vatPence } of totals.vatBands) {
        expect(netPence).toBe(
          sum(
            lines.filter((line) => line.vatRate === vatRate),
            'amountPence',
          ),
        );
        expect(Math.abs(vatPence * 100 - netPence * (Number(vatRate) || 0))).toBeLessThanOrEqual(50);
      }
      expect(totals.totalPence).toBe(sum(lines, 'amountPence') + sum(totals.vatBands, 'vatPence'));
      expect(priceLines(drafts.toReversed(), true)).toMatchObject(totals);
      expect(priceLines(drafts, false)).toMatchObject({
        vatBands: [{ vatRate: null }],
        vatPence: 0,
        totalPence: totals.netPence,
      });
    }),
    SEEDED,
  );
});

test('however an invoice is credited in pieces, they never pass it and add up to exactly its net and VAT', () => {
  let pieceCount = 0;
  fc.assert(
    fc.property(linesUpTo(500), linesUpTo(200), fc.boolean(), (drafts, pieces, isRegistered) => {
      const invoice = { number: 'INV-0001', ...priceLines(drafts, isRegistered), creditNotes: [] };
      for (const piece of pieces) {
        const { value } = priceCredit(invoice, [piece]);
        if (!value) continue;
        pieceCount += 1;
        invoice.creditNotes.push(value);
        expect(value.vatPence).toBeGreaterThanOrEqual(0);
        expect(sum(invoice.creditNotes, 'totalPence')).toBeLessThanOrEqual(invoice.totalPence);
      }
      const rest = linesLeftToCredit(invoice);
      if (rest.length > 0) invoice.creditNotes.push(priceCredit(invoice, rest).value);
      expect(sum(invoice.creditNotes, 'netPence')).toBe(invoice.netPence);
      expect(sum(invoice.creditNotes, 'vatPence')).toBe(invoice.vatPence);
      expect(priceCredit(invoice, [pieces[0]]).problem).toMatch(/left to credit/);
    }),
    SEEDED,
  );
  expect(pieceCount).toBeGreaterThan(SEEDED.numRuns);
});

test('quantities are read as typed, and priced without a float’s error', () => {
  expect(['2.5', '0.07', '1,000'].map((text) => parseQuantity(text).value)).toEqual([2.5, 0.07, 1000]);
  for (const text of ['', '0', '-1', '1,5', '0.125', '10001'])
    expect(parseQuantity(text).problem, text).toBeTruthy();
  const line = { desc: 'Work', quantity: 1.15, unitPricePence: 10, vatRate: '0' };
  expect(priceLines([line], true).totalPence).toBe(12);
});

test.each([
  [{}, 'unpaid', 100, 0],
  [{ paidPence: 30, creditedPence: 20 }, 'part_paid', 50, 0],
  [{ paidPence: 30, dueDate: '2027-01-14' }, 'overdue', 70, 0],
  [{ hasCheckout: true, dueDate: '2027-01-14' }, 'processing', 100, 0],
  [{ hasCheckout: true, paidPence: 100 }, 'paid', 0, 0],
  [{ paidPence: 100, creditedPence: 20 }, 'paid', 0, 20],
  [{ creditedPence: 100 }, 'credited', 0, 0],
  [{ isVoid: true, paidPence: 100, dueDate: '2027-01-14' }, 'void', 0, 100],
])('an invoice for 100p with %j is %s', (changes, standing, balancePence, refundDuePence) => {
  const ledger = { totalPence: 100, paidPence: 0, creditedPence: 0, dueDate: '2027-01-15', ...changes };
  const settled = settleInvoice(ledger);
  expect(settled).toMatchObject({ balancePence, refundDuePence });
  expect(invoiceStanding({ ...ledger, ...settled }, '2027-01-15')).toBe(standing);
});

test('a series keeps its day through short months, and one begun on a month end keeps to month ends', () => {
  const monthOf = (date) => dateParts(date).year * 12 + dateParts(date).month;
  const intervals = fc.constantFrom(['monthly', 1], ['quarterly', 3], ['yearly', 12]);
  fc.assert(
    fc.property(fc.oneof(anyDate(), anyDate().map(endOfMonth)), intervals, (start, [interval, months]) => {
      let date = start;
      for (let count = 1; count <= 5; count++) {
        date = repeatAfter(date, interval, repeatDayOf(start));
        const lastDay = dateParts(endOfMonth(date)).day;
        const day = start === endOfMonth(start) ? lastDay : Math.min(dateParts(start).day, lastDay);
        expect([monthOf(date), dateParts(date).day]).toEqual([monthOf(start) + count * months, day]);
      }
    }),
    SEEDED,
  );
});

test('numbers carry on past four digits', () => {
  expect([7, 12_345].map((sequence) => paperNumber('INV-0001', sequence))).toEqual(['INV-0007', 'INV-12345']);
  expect(paperFileName('2027/1/099')).toBe('2027-1-099.pdf');
});
