import { expect, test } from 'vitest';
import { openPortal } from '../testing/vitest';

test('nothing is in an empty list, also inside a subquery', async () => {
  const users = (await openPortal()).deps.db.selectFrom('users').select('id');
  const nobody = users.where('id', 'in', []);
  expect(await nobody.execute()).toEqual([]);
  expect(await users.where('id', 'not in', []).execute()).toHaveLength(1);
  expect(await users.where('id', 'not in', nobody).execute()).toHaveLength(1);
});
