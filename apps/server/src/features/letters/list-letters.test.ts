import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { signingDesk } from './testing/signing-desk';

test('an approval stops waiting once its deadline is done or deleted, unless it was sent afterwards', async () => {
  const { portal, staff, entity, ann, sent } = await signingDesk();
  const { id: obligationId } = await portal.addObligation({ entityId: entity.id });
  const params = { obligationId };
  const waiting = async () =>
    (await ann.api.call('listWaitingLetters', { query: {} })).items.map(({ title }) => title);
  async function setStatus(status) {
    const { version } = await staff.call('getObligation', { params });
    await staff.call('updateObligation', { params, body: { status, version } });
  }
  await sent([ann], { title: 'Our terms' });
  await sent([ann], { kind: 'approval', title: 'Return', obligationId });

  await setStatus('done');
  expect(await waiting()).toEqual(['Our terms']);

  portal.clock.advance(1000);
  await sent([ann], { kind: 'approval', title: 'Amendment', obligationId });
  expect(await waiting()).toEqual(['Amendment', 'Our terms']);

  // As an earlier release stored them.
  await sql`alter table letters drop column "wasSentAfterDone"`.execute(portal.deps.db);
  await sql`delete from migrations where name = '0025-late-approvals'`.execute(portal.deps.db);
  await portal.restart();
  expect(await waiting()).toEqual(['Amendment', 'Our terms']);

  portal.clock.advance(1000);
  const { version } = await staff.call('getObligation', { params });
  await staff.call('updateObligation', { params, body: { periodLabel: 'Amended', version } });
  expect(await waiting()).toEqual(['Amendment', 'Our terms']);

  await setStatus('pending');
  expect(await waiting()).toEqual(['Amendment', 'Return', 'Our terms']);

  await staff.call('deleteObligation', { params });
  expect(await waiting()).toEqual(['Our terms']);
});
