import fc from 'fast-check';
import { expect, test } from 'vitest';
import { londonDate } from './dates';
import { isFlaggedStatus } from './entities';
import { countByStatus, countByType, OBLIGATION_STATUSES, OBLIGATION_TYPES, statusOn } from './obligations';
import { SEEDED } from './testing/arbitraries';

test('an obligation is pending until its due date ends in London, then overdue', () => {
  const obligation = { status: 'pending', dueDate: '2027-08-07' };
  expect(statusOn(londonDate(new Date('2027-08-07T22:59Z')), obligation)).toBe('pending');
  expect(statusOn(londonDate(new Date('2027-08-07T23:00Z')), obligation)).toBe('overdue');
});

test('a later due date undoes a stored overdue', () => {
  expect(statusOn('2027-08-08', { status: 'overdue', dueDate: '2027-09-07' })).toBe('pending');
});

test('what is done never becomes overdue', () => {
  expect(statusOn('2030-01-01', { status: 'done', dueDate: '2027-08-07' })).toBe('done');
});

test('the ring and the bars count every obligation once', () => {
  const obligation = fc.record({
    type: fc.constantFrom(...OBLIGATION_TYPES),
    status: fc.constantFrom(...OBLIGATION_STATUSES),
  });
  fc.assert(
    fc.property(fc.array(obligation), (obligations) => {
      const ring = countByStatus(obligations);
      const bars = countByType(obligations);
      expect(ring.total).toBe(obligations.length);
      expect(bars.map(({ type }) => type).sort()).toEqual(
        [...new Set(obligations.map(({ type }) => type))].sort(),
      );
      for (const status of OBLIGATION_STATUSES) {
        expect(ring[status]).toBe(obligations.filter((one) => one.status === status).length);
        expect(bars.reduce((sum, { counts }) => sum + counts[status], 0)).toBe(ring[status]);
      }
    }),
    SEEDED,
  );
});

test('any register status but plain Active is flagged', () => {
  expect([null, 'Active', 'ACTIVE'].filter(isFlaggedStatus)).toEqual([]);
  expect(['Active - Proposal to Strike off', 'Liquidation'].every(isFlaggedStatus)).toBe(true);
});
