import { USUAL_CHASING_WORDING } from '@portal/domain';
import { expect, test } from 'vitest';
import { addPhone, recordingPusher } from '../notifications/testing/phones';
import { addRequest, CHECKLIST } from './testing/asking';
import { openDesk } from './testing/desk';

const WHAT = 'Records for your VAT return for Example Widgets Ltd';
const subjects = (mails) => mails.map(({ subject }) => subject);
const toClient = (mails, { email }) => mails.filter(({ to }) => to.includes(email));

test('reminders grow firmer as the date nears, name only what is missing, and link to the request', async () => {
  const pusher = recordingPusher();
  const { portal, person, request, answer, mailAt, read } = await openDesk({ pusher });
  await addPhone(portal, person);
  expect((await read()).chasing).toMatchObject({
    nextOn: '2027-01-19',
    lastRemindedAt: null,
    isReachable: true,
  });
  expect(await mailAt('2027-01-18T09:00Z')).toEqual([]);
  expect(subjects(await mailAt('2027-01-19T09:00Z'))).toEqual([`Reminder: ${WHAT}`]);
  expect((await read()).chasing).toMatchObject({
    nextOn: '2027-01-26',
    lastRemindedAt: '2027-01-19T09:00:00.000Z',
  });
  await answer(1, { type: 'text', text: 'None' });

  const [firm, ...rest] = await mailAt('2027-02-16T09:00Z');
  expect([firm.subject, rest]).toEqual([`Still needed by 2 Mar: ${WHAT}`, []]);
  expect(firm.text).toContain(
    `- Bank statements\n- Did you buy a van?\n${portal.url}/requests/${request.id}\n`,
  );
  expect(pusher.pushed.at(-1)).toMatchObject({
    body: 'We still need 2 items for Example Widgets Ltd by 2 Mar.',
    path: `/requests/${request.id}`,
  });
  expect(subjects(await mailAt('2027-03-01T09:00Z'))).toEqual([`Urgent, needed by 2 Mar: ${WHAT}`]);
  expect(subjects(await mailAt('2027-03-05T09:00Z'))).toEqual([`Overdue: ${WHAT}`]);
});

test('a reminder held up by the mail server leaves out what was sent meanwhile', async () => {
  const { portal, answer, mailAt } = await openDesk();
  portal.mailbox.isRefusing = true;
  await mailAt('2027-01-19T09:00Z');
  await answer(2, { type: 'no' });
  portal.mailbox.isRefusing = false;

  const [reminder, ...rest] = await mailAt('2027-01-19T09:05Z');
  expect(rest).toEqual([]);
  expect(reminder.text).toContain('- Bank statements\n- Business mileage\nhttp');
});

test.each([
  [
    'everything has been sent',
    (desk) => Promise.all([0, 1, 2].map((index) => desk.answer(index, { type: 'not_applicable' }))),
  ],
  ['it is filed', (desk) => desk.markDone()],
  [
    'the deadline is deleted',
    ({ admin, obligation }) => admin.call('deleteObligation', { params: { obligationId: obligation.id } }),
  ],
  [
    'the engagement ends',
    ({ admin, entity }) => admin.call('endEngagement', { params: { entityId: entity.id } }),
  ],
  ['it is withdrawn', ({ admin, params }) => admin.call('withdrawRequest', { params })],
  ['it is paused', ({ admin, params }) => admin.call('changeChasing', { params, body: { isPaused: true } })],
  [
    'the client turns it off',
    ({ client }) =>
      client.call('setNotificationToggle', { body: { kind: 'requests', channel: 'email', isOn: false } }),
  ],
])('chasing stops, even with a reminder already queued, when %s', async (_, stop) => {
  const desk = await openDesk();
  await desk.mailAt('2027-01-15T21:00Z');
  await desk.admin.call('nudgeRequest', { params: desk.params });
  await stop(desk);

  const later = [...(await desk.mailAt('2027-01-16T09:00Z')), ...(await desk.mailAt('2027-01-26T09:00Z'))];
  expect(later.filter(({ text }) => text.includes('/requests/'))).toEqual([]);
});

test('a pause with an end resumes by itself on that day, and forbids a nudge until then', async () => {
  const { admin, params, mailAt, read } = await openDesk();
  const pause = (resumesOn) => admin.call('changeChasing', { params, body: { isPaused: true, resumesOn } });
  await expect(pause('2027-01-15')).rejects.toThrow('tomorrow or a later day');
  expect((await pause('2027-01-21')).chasing).toMatchObject({ isPaused: true, nextOn: '2027-01-21' });
  await expect(admin.call('nudgeRequest', { params })).rejects.toThrow('paused');

  expect(await mailAt('2027-01-20T09:00Z')).toEqual([]);
  expect(await mailAt('2027-01-21T09:00Z')).toHaveLength(1);
  expect((await read()).chasing).toMatchObject({ isPaused: false, resumesOn: null });
});

test('the wanted day can be moved up to the deadline, and follows a deadline that is brought forward', async () => {
  const { admin, params, obligation, read } = await openDesk();
  const move = (wantedBy) => admin.call('changeChasing', { params, body: { wantedBy } });
  await expect(move('2027-03-17')).rejects.toThrow('no later than the deadline');
  expect((await move('2027-03-10')).wantedBy).toBe('2027-03-10');

  await admin.call('updateObligation', {
    params: { obligationId: obligation.id },
    body: { version: obligation.version, dueDate: '2027-02-07' },
  });
  expect((await read()).wantedBy).toBe('2027-02-07');
});

test('a nudge goes at once, or tomorrow for someone who has had today’s reminder', async () => {
  const { portal, admin, params, person, entity, mailAt } = await openDesk();
  const nudge = async () => (await admin.call('nudgeRequest', { params })).people;
  await mailAt('2027-01-16T11:00Z');
  await Promise.all([nudge(), nudge()]);
  expect(await mailAt('2027-01-16T11:00Z')).toHaveLength(1);

  const newcomer = await portal.addClient({ name: 'New Comer', entityIds: [entity.id] });
  expect(await nudge()).toEqual([
    { name: 'Dee Rector', goesOn: '2027-01-17' },
    { name: 'New Comer', goesOn: '2027-01-16' },
  ]);
  expect((await mailAt('2027-01-16T19:00Z')).map(({ to }) => to)).toEqual([[newcomer.email]]);
  expect(await mailAt('2027-01-17T08:30Z')).toEqual([]);
  expect((await mailAt('2027-01-17T09:00Z')).map(({ to }) => to)).toEqual([[person.email]]);
});

test('a nudge before the firm’s hour brings the rest of the day’s reminder with it, which does not go again', async () => {
  const { portal, admin, params, person, mailAt } = await openDesk();
  await portal.addObligation({ entityId: person.personalEntityId, dueDate: '2027-01-23' });
  await mailAt('2027-01-16T08:15Z');
  await admin.call('nudgeRequest', { params });

  const early = await mailAt('2027-01-16T08:15Z');
  expect(subjects(early)).toEqual([`Reminder: ${WHAT}, and 1 more thing`]);
  expect(early[0].text).toContain('23 Jan 2027');
  expect([...(await mailAt('2027-01-16T09:00Z')), ...(await mailAt('2027-01-17T09:00Z'))]).toEqual([]);
});

test('a nudge from the work list gives a person one message for all their requests, and names those left out', async () => {
  const { portal, admin, params, person, entity, obligation, mailAt } = await openDesk();
  await admin.call('changeChasing', { params, body: { isPaused: true } });
  const unasked = await portal.addObligation({ entityId: entity.id, dueDate: '2027-04-20' });
  const asked = [];
  // More than one batch.
  for (let number = 10; number < 30; number++) {
    const { id: entityId } = await portal.addEntity({ name: `Sister ${number} Ltd`, clientIds: [person.id] });
    asked.push((await portal.addObligation({ entityId, dueDate: '2027-03-16' })).id);
  }
  await admin.call('sendRequests', { body: { ...CHECKLIST, obligationIds: asked } });
  await mailAt('2027-01-16T11:00Z');
  const body = { obligationIds: [obligation.id, unasked.id, ...asked] };

  expect(await admin.call('nudgeWork', { body })).toMatchObject({
    doneCount: 20,
    skipped: [
      { id: obligation.id, reason: 'Chasing is paused. Resume it first.' },
      { id: unasked.id, reason: 'It has no open request for records.' },
    ],
  });
  const mails = await mailAt('2027-01-16T11:00Z');
  expect(subjects(mails)).toEqual([expect.stringMatching(/Sister \d+ Ltd, and 19 more things$/)]);

  expect((await admin.call('nudgeWork', { body })).doneCount).toBe(20);
  expect([...(await mailAt('2027-01-16T19:00Z')), ...(await mailAt('2027-01-17T09:00Z'))]).toEqual([]);
  const { items } = await admin.call('getChasingHistory', { params: { obligationId: asked[0] } });
  expect(items.filter(({ type }) => type === 'nudged')).toHaveLength(1);
});

test('nobody is nudged who cannot be written to', async () => {
  const { portal, admin } = await openDesk();
  const { personalEntityId: entityId } = await portal.addClient({ hasJoined: false });
  const { id, chasing } = await addRequest(portal, (await portal.addObligation({ entityId })).id);

  expect(chasing.isReachable).toBe(false);
  await expect(admin.call('nudgeRequest', { params: { requestId: id } })).rejects.toThrow(
    'can be written to',
  );
});

test('the firm’s own wording is used, and a field that cannot be filled is refused', async () => {
  const { admin, person, mailAt } = await openDesk();
  const save = (gentle) => admin.call('saveChasingWording', { body: { ...USUAL_CHASING_WORDING, gentle } });
  await expect(save({ subject: 'Hi {name}', text: 'x' })).rejects.toThrow('{name} cannot be filled in');
  await save({
    subject: 'By {date}, please',
    text: 'It costs $& <b>nothing</b>.\n\nIt is due on {deadline}.',
  });

  const [mail] = toClient(await mailAt('2027-01-19T09:00Z'), person);
  expect(mail.subject).toBe('By 2 Mar, please');
  expect(mail.text).toContain('It costs $& <b>nothing</b>.\n\nIt is due on 16 Mar.');
  expect(mail.html).not.toContain('<b>');
});

test('with no mail server, staff are told that only a phone can be reached', async () => {
  const { portal, admin, params, person, read } = await openDesk({ mail: false, pusher: recordingPusher() });
  const { id } = await portal.addObligation({ entityId: person.personalEntityId });
  const { unreachable } = await admin.call('sendRequests', { body: { ...CHECKLIST, obligationIds: [id] } });
  expect(unreachable).toMatchObject([{ obligationId: id }]);
  expect((await read()).chasing.isReachable).toBe(false);
  await expect(admin.call('nudgeRequest', { params })).rejects.toThrow('no mail server');

  await addPhone(portal, person);
  expect((await admin.call('nudgeRequest', { params })).people).toMatchObject([{ name: 'Dee Rector' }]);
});

test('someone who never joins is still chased after their invitation has lapsed, until nothing is wanted', async () => {
  const { portal, admin, mailAt } = await openDesk();
  const person = await portal.addClient({ hasJoined: false });
  const entityId = person.personalEntityId;
  await admin.call('renewInvitation', { params: { userId: person.id } });
  const task = await portal.addObligation({ entityId, dueDate: '2027-03-16' });
  const params = { requestId: (await addRequest(portal, task.id)).id };
  await mailAt('2027-01-15T10:01Z');

  const chased = toClient(await mailAt('2027-02-16T09:00Z'), person);
  expect(subjects(chased)).toEqual(['Still needed by 2 Mar: Records for your VAT return']);
  expect((await admin.call('getRequest', { params })).chasing.isReachable).toBe(true);

  await admin.call('withdrawRequest', { params });
  expect(toClient(await mailAt('2027-03-15T09:00Z'), person)).toEqual([]);
});
