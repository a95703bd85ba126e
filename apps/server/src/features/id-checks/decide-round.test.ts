import { expect, test } from 'vitest';
import { DAY_MS } from '../../core/clock';
import { checking } from './testing/checking';
import { submitId } from './testing/rounds';

test('the queue has the longest wait first, pages, and loses a round once it is decided', async () => {
  const { portal, staff, coDirector, submit } = await checking();
  const first = await submit();
  const second = await submitId(portal, coDirector);

  const page = await staff.call('listIdQueue', { query: { limit: 1 } });
  expect(page.items).toMatchObject([{ id: first.params.roundId, userName: 'Jo Example' }]);
  expect(await staff.call('listIdQueue', { query: { cursor: page.nextCursor } })).toMatchObject({
    items: [{ id: second.params.roundId }],
    nextCursor: null,
  });
  expect(await staff.call('getIdRound', first)).toMatchObject({
    documents: { id: { title: 'Passport' }, address: { title: 'Gas bill' } },
    nextRoundId: second.params.roundId,
  });

  await staff.call('approveIdRound', { ...first, body: {} });
  expect(await staff.call('countIdQueue')).toEqual({ waiting: 1 });
  expect(await staff.call('getIdRound', second)).toMatchObject({ nextRoundId: null });
});

test('of two staff deciding at once, one succeeds and the other is told who did', async () => {
  const { portal, staff, submit, mine, audited } = await checking();
  const { params } = await submit();
  const [approval, rejection] = await Promise.all([
    staff.send('approveIdRound', { params, body: {} }),
    portal.admin.send('rejectIdRound', { params, body: { reason: 'Blurred' } }),
  ]);

  expect([approval.status, rejection.status].sort()).toEqual([204, 409]);
  const [loser, status, name] =
    approval.status === 204 ? [rejection, 'approved', 'Sam Sample'] : [approval, 'rejected', 'Test Admin'];
  expect(loser.body).toMatchObject({
    code: 'stale',
    message: expect.stringContaining(`${name} has already ${status}`),
  });
  expect(await mine()).toMatchObject({ status });
  expect([...(await audited('id_check.approved')), ...(await audited('id_check.rejected'))]).toHaveLength(1);
});

test('approving a round that was since rejected and replaced approves nothing', async () => {
  const { portal, staff, submit, mine, ofPerson } = await checking();
  const { params } = await submit();
  await portal.admin.call('rejectIdRound', { params, body: { reason: 'Blurred' } });
  await submit();

  expect(await staff.refusal('approveIdRound', { params, body: { rating: 'low' } })).toMatchObject({
    code: 'stale',
  });
  expect(await mine()).toMatchObject({ status: 'submitted' });
  expect(await staff.call('getRiskRecord', ofPerson)).toMatchObject({ rating: null });
});

test('an expired ID or a past review date stops an approval, and leaves the round waiting', async () => {
  const { staff, submit, mine } = await checking();
  const { params } = await submit();
  for (const body of [{ idExpiresOn: '2027-01-14' }, { reviewOn: '2027-01-15' }]) {
    const { fields } = await staff.refusal('approveIdRound', { params, body });
    expect(Object.keys(fields)).toEqual(Object.keys(body));
  }
  expect(await mine()).toMatchObject({ status: 'submitted' });
});

test('a client checked elsewhere is not asked for ID', async () => {
  const { portal, client, staff, coDirector, ofPerson, history } = await checking();
  const record = (checkedOn, person = ofPerson) =>
    staff.send('recordIdCheckedElsewhere', { ...person, body: { checkedOn } });
  expect((await record('2027-01-16')).body).toMatchObject({ fields: { checkedOn: expect.any(String) } });

  expect((await record('2024-03-01')).status).toBe(204);
  expect((await record('2024-03-01')).status).toBe(409);
  expect(await history()).toMatchObject([
    { status: 'approved', isCheckedElsewhere: true, checkedOn: '2024-03-01' },
  ]);
  expect(await client.call('getOnboarding')).toMatchObject({ id: 'done', address: 'done' });

  await submitId(portal, coDirector);
  expect((await record('2024-03-01', { params: { userId: coDirector.id } })).status).toBe(409);
});

test('the review date starts one fresh check, with empty slots, and the old round stays', async () => {
  const { portal, client, staff, ofPerson, submit, fill, mine, history } = await checking();
  const { params, ...old } = await submit();
  await staff.call('approveIdRound', {
    params,
    body: { idExpiresOn: '2030-01-01', reviewOn: '2027-01-17', rating: 'low' },
  });
  const unused = await fill();
  async function nextDay() {
    portal.clock.advance(DAY_MS);
    await portal.catchUp();
  }

  await nextDay();
  expect(await mine()).toMatchObject({ status: 'approved' });
  await nextDay();
  expect(await mine()).toMatchObject({
    status: 'not_started',
    isRenewal: true,
    slots: { id: null, address: null },
  });
  await portal.restart();
  expect(await history()).toMatchObject([{ status: 'not_started' }, { status: 'approved', ...old }]);
  for (const body of [old, unused]) {
    expect((await client.refusal('submitIdCheck', { body })).message).toContain('Add a fresh copy');
  }
  const asked = { params: { roundId: (await mine()).id }, body: {} };
  expect(await staff.refusal('approveIdRound', asked)).toMatchObject({ code: 'stale' });

  await staff.call('approveIdRound', { params: (await submit()).params, body: {} });
  await nextDay();
  expect(await history()).toMatchObject([{ status: 'approved' }, { status: 'approved', ...old }]);
  expect(await staff.call('getRiskRecord', ofPerson)).toMatchObject({
    rating: 'low',
    idExpiresOn: null,
    reviewOn: null,
  });
});

test('staff can ask for fresh ID at once, but not while a check is under way', async () => {
  const { staff, ofPerson, submit, mine } = await checking();
  const { params } = await submit();
  expect(await staff.refusal('renewIdCheck', ofPerson)).toMatchObject({ code: 'conflict' });
  await staff.call('approveIdRound', { params, body: {} });

  await staff.call('renewIdCheck', ofPerson);
  expect(await mine()).toMatchObject({ status: 'not_started', isRenewal: true });
});

test('an edit of the risk record keeps the other fields, and a stale one is refused', async () => {
  const { staff, ofPerson } = await checking();
  const edit = (body) => staff.send('updateRiskRecord', { ...ofPerson, body });
  await edit({ version: 0, rating: 'high', notes: 'Cash business' });

  expect((await edit({ version: 0, notes: '' })).body).toMatchObject({ code: 'stale' });
  await edit({ version: 1, idExpiresOn: '2031-02-03' });
  expect(await staff.call('getRiskRecord', ofPerson)).toEqual({
    rating: 'high',
    notes: 'Cash business',
    idExpiresOn: '2031-02-03',
    reviewOn: null,
    version: 2,
  });
});
