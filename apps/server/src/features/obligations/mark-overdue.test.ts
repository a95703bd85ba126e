import { expect, test } from 'vitest';
import { openBilling } from '../invoices/testing/billing';

test('a night marks all that are late, however many share a day, and audits that once', async () => {
  const { portal, entityId } = await openBilling({ now: new Date('2027-01-01T12:00Z') });
  const dueDates = ['2027-01-02', ...Array(20).fill('2027-01-03'), '2027-01-04', '2027-01-05'];
  for (const dueDate of dueDates) await portal.addObligation({ entityId, dueDate });

  portal.clock.set('2027-01-05T00:00Z');
  await portal.catchUp();

  const { db } = portal.deps;
  const stored = db.selectFrom('obligations').select('status').where('rule', 'is', null).orderBy('dueDate');
  expect((await stored.execute()).map(({ status }) => status)).toEqual([
    ...Array(22).fill('overdue'),
    'pending',
  ]);
  const audited = db.selectFrom('auditLog').select('at').where('action', '=', 'obligations.marked_overdue');
  expect(await audited.execute()).toHaveLength(1);
});
