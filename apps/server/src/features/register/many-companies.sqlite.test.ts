import { expect, test } from 'vitest';
import { SECOND_MS } from '../../core/clock';
import { transact } from '../../core/transaction';
import { companyProfile, REGISTER_KEY } from '../../testing';
import { openPortal } from '../../testing/vitest';
import { createEntity } from '../entities';

test('more companies than the rate limit are each checked once, past one that always fails, and never refused', async () => {
  const portal = await openPortal();
  const { admin, register } = portal;
  const { firmId } = await portal.addEntity();
  await transact(portal.deps, null, async (tx) => {
    for (let index = 0; index < 640; index++) {
      const companyNumber = String(80_000_000 + index);
      await createEntity(tx, firmId, { name: 'Registered Example', kind: 'limited_company', companyNumber });
      register.companies.set(companyNumber, index === 0 ? 500 : companyProfile(companyNumber));
    }
  });
  await admin.call('saveRegisterKey', { body: { apiKey: REGISTER_KEY } });
  for (let turn = 0; turn < 42; turn++) {
    await portal.catchUp();
    portal.clock.advance(20 * SECOND_MS);
  }
  expect(await admin.call('getRegisterLink')).toMatchObject({ companyCount: 640, checkedCount: 639 });
  expect([register.askedAtMs.length, register.refusedCount]).toEqual([641, 0]);
});
