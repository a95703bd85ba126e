import { expect, test } from 'vitest';
import { januaryDeadline, weeksAhead, workRiskScore } from './work-list';

test('the first week runs from today to Sunday, and the rest are whole', () => {
  expect(weeksAhead('2027-01-15').slice(0, 2)).toEqual([
    { from: '2027-01-15', to: '2027-01-17' },
    { from: '2027-01-18', to: '2027-01-24' },
  ]);
  expect(weeksAhead('2027-03-28').slice(0, 2)).toEqual([
    { from: '2027-03-28', to: '2027-03-28' },
    { from: '2027-03-29', to: '2027-04-04' },
  ]);
});

test.each([
  ['2027-01-31', '2027-01-31'],
  ['2027-04-05', '2027-01-31'],
  ['2027-04-06', '2028-01-31'],
])('on %s, “31 January” is %s', (today, deadline) => {
  expect(januaryDeadline(today)).toBe(deadline);
});

test('each of the three causes raises the risk, even where there is no penalty', () => {
  const calm = { missingCount: 0, daysLeft: 20, penaltyPence: 0 };
  for (const worse of [{ missingCount: 1 }, { daysLeft: 19 }, { daysLeft: -30 }, { penaltyPence: 100_00 }]) {
    expect(workRiskScore({ ...calm, ...worse })).toBeGreaterThan(workRiskScore(calm));
  }
});
