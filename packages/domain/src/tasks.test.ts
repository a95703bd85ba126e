import { expect, test } from 'vitest';
import { SERVICE_SERIES } from './deadlines/service-rules';
import { OBLIGATION_TYPES, SERVICE_RULES } from './obligations';
import { actionsFor, taskName, taskSentence, timeLeft } from './tasks';

test('a task reads as a plain sentence', () => {
  const task = { type: 'vat', action: 'file', periodLabel: 'Quarter to 30 Jun', dueDate: '2027-08-07' };
  expect(taskSentence(task, '2027-07-01')).toBe('Submit VAT return by 7 Aug');
  expect(taskSentence({ ...task, action: 'pay' }, '2026-12-01')).toBe('Pay VAT by 7 Aug 2027');
});

test('a deadline of no set type is named by its label', () => {
  expect(taskName({ type: 'other', action: 'file', periodLabel: 'share transfer' })).toBe(
    'Complete share transfer',
  );
});

test('every task has its own name, free of enum names and payroll jargon', () => {
  const names = OBLIGATION_TYPES.flatMap((type) =>
    actionsFor(type).map((action) => taskName({ type, action, periodLabel: 'this' })),
  );
  expect(new Set(names).size).toBe(names.length);
  expect(names.filter((name) => /_|FPS|EPS|CIS/.test(name))).toEqual([]);
});

test('no two series share a name, and none is in payroll jargon', () => {
  const names = SERVICE_RULES.map((rule) => taskName({ ...SERVICE_SERIES[rule], rule, periodLabel: 'this' }));
  expect(new Set(names).size).toBe(names.length);
  expect(names.filter((name) => /_|FPS|EPS|CIS|MTD|Run payroll/.test(name))).toEqual([]);
});

test('the usual action comes first', () => {
  expect(actionsFor('corporation_tax')).toEqual(['pay', 'file']);
  expect(actionsFor('annual_accounts')).toEqual(['file']);
});

test.each([
  ['2027-08-07', 'Due today'],
  ['2027-08-08', 'Due tomorrow'],
  ['2027-08-19', 'Due in 12 days'],
  ['2027-10-06', 'Due in 2 months'],
  ['2027-08-06', '1 day late'],
  ['2027-05-07', '3 months late'],
  ['2020-08-07', '7 years late'],
])('on 7 August 2027, %s is "%s"', (dueDate, words) => expect(timeLeft(dueDate, '2027-08-07')).toBe(words));
