import { CompiledQuery } from 'kysely';
import { expect, test, vi } from 'vitest';
import { openBilling } from './testing/billing';

test('what is owed is found without reading the firm’s paid invoices', async () => {
  const { portal, admin, client, add } = await openBilling();
  await add();
  await Promise.all([admin.call('getMe'), client.call('getMe')]);
  const { db } = portal.deps;
  const executed = vi.spyOn(db.getExecutor(), 'executeQuery');

  for (const api of [admin, client]) {
    for (const tab of ['unpaid', 'overdue', 'refund_due']) {
      for (const search of [undefined, 'lodz']) await api.call('listAllInvoices', { query: { tab, search } });
    }
  }
  await admin.call('getAgedDebt');

  const steps = new Set();
  for (const [{ sql, parameters }] of [...executed.mock.calls]) {
    const { rows } = await db.executeQuery(CompiledQuery.raw(`explain query plan ${sql}`, parameters));
    for (const { detail } of rows) if (/^\w+ invoices\b/.test(detail)) steps.add(detail);
  }
  expect(steps.size).toBeGreaterThan(2);
  // The last fetches one row of a page that is already chosen.
  for (const step of steps)
    expect(step).toMatch(/INDEX invoices(Owed|ToRefund|ByEntity \(entityId=)|\(firmId=\? AND sequence=\?\)$/);
});
