import { SHIPPED_TEMPLATES } from '@portal/domain';
import { expect, test } from 'vitest';
import { openPortal } from '../../testing/vitest';
import { addRequest, CHECKLIST } from './testing/asking';
import { openDesk } from './testing/desk';

const send = (portal, obligationIds, changes = {}) =>
  portal.admin.call('sendRequests', { body: { ...CHECKLIST, obligationIds, ...changes } });

test('a request is mailed with its items and a link straight to it, and the work waits for the client', async () => {
  const { portal, request, firstMail, stage, client, obligation } = await openDesk();

  expect(request).toMatchObject({
    status: 'open',
    missingCount: 3,
    wantedBy: '2027-03-02',
    taxYear: '2026-27',
  });
  expect(firstMail.map(({ subject }) => subject)).toEqual([
    'Records for your VAT return for Example Widgets Ltd',
  ]);
  expect(firstMail[0].text).toContain(
    `- Bank statements\n- Business mileage\n- Did you buy a van?\n${portal.url}/requests/${request.id}\n`,
  );
  expect(await stage()).toBe('waiting_for_client');
  const { items: work } = await portal.admin.call('listWork', { query: {} });
  expect(work).toMatchObject([{ id: obligation.id, missingCount: 3 }]);
  expect((await client.call('listMyRequests')).items).toEqual([{ ...request, chasing: null }]);
});

test('sending again, even at the same moment, adds only what the request lacks', async () => {
  const { portal, obligation, request, read, mail } = await openDesk();
  const more = {
    items: [
      { kind: 'document', label: 'bank  STATEMENTS' },
      { kind: 'answer', label: 'Till total' },
    ],
  };

  expect(await send(portal, [obligation.id])).toMatchObject({
    sent: [],
    skipped: [{ reason: 'already_asked' }],
  });
  await portal.catchUp();
  expect(mail()).toEqual([]);

  const both = await Promise.all([
    send(portal, [obligation.id, obligation.id], more),
    send(portal, [obligation.id], more),
  ]);
  await portal.catchUp();
  expect(both.flatMap(({ sent }) => sent)).toEqual([{ obligationId: obligation.id, requestId: request.id }]);
  expect((await read()).items.map(({ label }) => label)).toEqual([
    ...CHECKLIST.items.map(({ label }) => label),
    'Till total',
  ]);
  expect(await read()).toMatchObject({ missingCount: 4 });
  expect(mail()).toHaveLength(1);
});

test('a bulk send says whom it left out and whom nobody can tell, and one person gets one e-mail', async () => {
  const { portal, person, obligation, markDone, mail } = await openDesk();
  const uninvited = await portal.addClient({ name: 'Not Invited', hasJoined: false });
  const second = await portal.addEntity({ clientIds: [person.id] });
  const ended = await portal.addEntity({ name: 'Gone Ltd' });
  const ids = [obligation.id];
  for (const entityId of [person.personalEntityId, second.id, uninvited.personalEntityId, ended.id]) {
    ids.push((await portal.addObligation({ entityId })).id);
  }
  await markDone();
  await portal.admin.call('endEngagement', { params: { entityId: ended.id } });

  const { sent, skipped, unreachable } = await send(portal, ids);
  await portal.catchUp();

  expect(sent).toHaveLength(3);
  expect(skipped.map(({ entityName, reason }) => [entityName, reason])).toEqual([
    ['Example Widgets Ltd', 'done'],
    ['Gone Ltd', 'ended'],
  ]);
  expect(unreachable).toEqual([{ obligationId: ids[3], entityName: 'Not Invited' }]);
  expect(mail().map(({ to, subject }) => [to, subject])).toEqual([
    [[person.email], 'Please send us 6 items'],
  ]);
});

test('bad input is refused with its cause, and nothing is sent', async () => {
  const { portal, entity, obligation } = await openDesk();
  const { id } = await portal.addObligation({ entityId: entity.id });
  const item = (label) => ({ kind: 'answer', label });
  const many = (count) => Array.from({ length: count }, (_, index) => item(`Item ${index}`));

  await expect(send(portal, [id, 'gone'])).rejects.toThrow('no longer exists');
  await expect(send(portal, [id], { wantedBy: '2027-01-14' })).rejects.toThrow('today or a later day');
  await expect(send(portal, [id], { items: [item('P60'), item(' p60')] })).rejects.toThrow(
    'already on the list',
  );
  await expect(send(portal, [id], { items: many(41) })).rejects.toThrow('40 items or fewer');
  await expect(send(portal, [id], { items: [{ ...item('Passport'), category: 'id' }] })).rejects.toThrow(
    'category',
  );
  await expect(send(portal, Array(1001).fill(id))).rejects.toThrow('1,000');

  expect(await portal.admin.call('getObligationRequest', { params: { obligationId: id } })).toEqual({
    request: null,
  });
  expect((await send(portal, [obligation.id], { items: many(38) })).skipped).toMatchObject([
    { reason: 'full' },
  ]);
});

test('what staff typed stays text in the e-mail', async () => {
  const { portal, entity, mail } = await openDesk();
  const { id } = await portal.addObligation({ entityId: entity.id });
  await addRequest(portal, id, {
    message: '<script>x</script>',
    items: [{ kind: 'answer', label: '<img src=x> & co' }],
  });
  await portal.catchUp();

  const [{ html, text }] = mail();
  expect(html).not.toMatch(/<script|<img/);
  expect(text).toContain('- <img src=x> & co');
});

test('a withdrawn request takes no answers and frees the obligation for another', async () => {
  const { portal, admin, client, params, obligation, request, answer, stage } = await openDesk();
  await admin.call('withdrawRequest', { params });

  expect(await stage()).toBe('not_started');
  expect((await client.call('listMyRequests')).items).toEqual([]);
  expect(await client.call('getRequest', { params })).toMatchObject({ status: 'withdrawn' });
  await expect(answer(2, { type: 'no' })).rejects.toThrow('has been withdrawn');
  expect((await addRequest(portal, obligation.id)).id).not.toBe(request.id);
});

test('a shipped template can be sent as it is, edited and put back, and the firm can keep its own', async () => {
  const portal = await openPortal();
  const { admin } = portal;
  const list = async () => (await admin.call('listRequestTemplates')).items;
  const shipped = await list();
  expect(shipped).toMatchObject(SHIPPED_TEMPLATES);
  for (const { title, message, items } of shipped) {
    const { id } = await portal.addObligation({ entityId: (await portal.addEntity()).id });
    expect(await addRequest(portal, id, { title, message, items })).toMatchObject({ title, items });
  }

  const params = { templateId: 'vat-quarter' };
  const body = { ...CHECKLIST, obligationType: 'vat', version: 0 };
  await admin.call('updateRequestTemplate', { params, body });
  await expect(admin.call('updateRequestTemplate', { params, body })).rejects.toThrow('Someone else');
  const own = await admin.call('createRequestTemplate', {
    body: { ...CHECKLIST, title: 'CIS', obligationType: null },
  });
  expect((await list()).slice(2)).toMatchObject([
    { isEdited: true, items: CHECKLIST.items },
    { title: 'CIS', isShipped: false },
  ]);

  for (const templateId of [params.templateId, own.id])
    await admin.call('deleteRequestTemplate', { params: { templateId } });
  expect(await list()).toEqual(shipped);
});
