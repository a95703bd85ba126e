import { addDays, LONDON, wallClock } from '@portal/domain';
import { expect, test } from 'vitest';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/clock';
import { transact } from '../../core/transaction';
import { crediting, openBilling, voiding } from '../invoices/testing/billing';
import { forgetNotifications } from '.';
import { addPhone, after, recordingPusher, tokenOf } from './testing/phones';

const subjects = (portal) => portal.mailbox.unread.splice(0).map(({ subject }) => subject);

async function at(portal, instant) {
  portal.clock.set(instant);
  await portal.catchUp();
}

async function markDone(portal, { id }) {
  const { version } = await portal.admin.call('getObligation', { params: { obligationId: id } });
  await portal.admin.call('updateObligation', {
    params: { obligationId: id },
    body: { status: 'done', version },
  });
}

test('check 1: over a year each reminder goes once, at 09:00 in London, until it is done, as each toggle says', async () => {
  const pusher = recordingPusher();
  const { portal, admin, person, entityId, add } = await openBilling({
    pusher,
    now: new Date('2027-01-01T00:00Z'),
  });
  const picky = await portal.addClient({ entityIds: [entityId] });
  await portal.addClient({ entityIds: [entityId], hasJoined: false });
  for (const client of [person, picky]) await addPhone(portal, client);
  for (const [kind, channel] of [
    ['deadlines', 'email'],
    ['invoices', 'push'],
  ]) {
    await portal.as(picky.email).call('setNotificationToggle', { body: { kind, channel, isOn: false } });
  }

  const deadline = (dueDate) => portal.addObligation({ entityId, dueDate });
  const things = [
    { kind: 'deadlines', record: await deadline('2027-03-28') },
    {
      kind: 'deadlines',
      record: await deadline('2027-04-04'),
      endsOn: '2027-04-02',
      end: (it) => markDone(portal, it),
    },
    { kind: 'deadlines', record: await deadline('2027-10-31') },
    {
      kind: 'deadlines',
      record: await deadline('2027-11-07'),
      endsOn: '2027-11-09',
      end: (it) => markDone(portal, it),
    },
    { kind: 'invoices', record: await add({ dueDate: '2027-03-28' }) },
    {
      kind: 'invoices',
      record: await add({ dueDate: '2027-08-07' }),
      endsOn: '2027-08-10',
      end: (it) => admin.call('voidInvoice', voiding(it)),
    },
    {
      kind: 'invoices',
      record: await add({ dueDate: '2027-12-01' }),
      endsOn: '2027-11-20',
      end: (it) => admin.call('issueCreditNote', crediting(it)),
    },
  ];

  const heard = [];
  const expected = [];
  for (let day = '2027-01-01'; day < '2028-01-01'; day = addDays(day, 1)) {
    for (const { endsOn, end, record } of things) if (endsOn === day) await end(record);
    const due = things.filter(
      ({ record, endsOn = '9999' }) =>
        day < endsOn && [30, 7, 1, -1, -7, -14, -28].some((days) => addDays(day, days) === record.dueDate),
    );
    const idsOf = (...kinds) =>
      due
        .filter(({ kind }) => kinds.includes(kind))
        .map(({ record }) => record.id)
        .sort();
    const both = idsOf('deadlines', 'invoices');
    if (both.length > 0)
      expected.push(
        `${day} 09:00 mail ${person.email} ${both}`,
        `${day} 09:00 push ${tokenOf(person.email)}`,
      );
    if (idsOf('invoices').length > 0) expected.push(`${day} 09:00 mail ${picky.email} ${idsOf('invoices')}`);
    if (idsOf('deadlines').length > 0) expected.push(`${day} 09:00 push ${tokenOf(picky.email)}`);

    for (const utc of ['07:59', '08:00', '08:59', '09:00']) {
      await at(portal, `${day}T${utc}Z`);
      const when = Object.values(wallClock(portal.clock.now(), LONDON)).join(' ');
      for (const { to, text } of portal.mailbox.unread.splice(0)) {
        heard.push(`${when} mail ${to} ${[...new Set(text.match(/[\da-f-]{36}/g))].sort()}`);
      }
      for (const { token, body } of pusher.pushed.splice(0)) {
        expect(body).not.toContain('£');
        heard.push(`${when} push ${token}`);
      }
    }
    if (day === '2027-03-27') await portal.restart();
  }

  expect(heard.sort()).toEqual(expected.sort());
  for (const day of ['2027-03-27', '2027-03-28', '2027-10-30', '2027-10-31']) {
    expect(heard).toContain(`${day} 09:00 push ${tokenOf(person.email)}`);
  }
}, 240_000);

test('the admin sets the hour and the days, and a change never sends a second one that day', async () => {
  const { portal, admin, entityId } = await openBilling();
  await portal.addObligation({ entityId, dueDate: '2027-08-07' });
  await admin.call('saveReminderTiming', { body: { hour: 14, leadDays: [0, 3, 3] } });
  expect(await admin.call('getReminderTiming', {})).toEqual({ hour: 14, leadDays: [3, 0] });
  await expect(admin.call('saveReminderTiming', { body: { hour: 23, leadDays: [1] } })).rejects.toThrow();

  await at(portal, '2027-08-04T12:59Z');
  expect(subjects(portal)).toEqual([]);
  await at(portal, '2027-08-04T13:00Z');
  expect(portal.mailbox.unread.splice(0)).toMatchObject([{ text: expect.stringContaining('7 Aug 2027') }]);
  await admin.call('saveReminderTiming', { body: { hour: 16, leadDays: [3] } });
  await at(portal, '2027-08-04T15:00Z');
  expect(subjects(portal)).toEqual([]);
});

test('a reminder that could not go waits out the night, joins the next, and leaves out what is done (row 20)', async () => {
  const { portal, admin, entityId, add } = await openBilling();
  const [done, open, later] = await Promise.all(
    ['2027-01-23', '2027-01-23', '2027-01-24'].map((dueDate) => portal.addObligation({ entityId, dueDate })),
  );
  const invoice = await add({ issueDate: '2027-01-01' });
  await portal.mailbox.whileDown(() => at(portal, '2027-01-16T19:59Z'));
  await markDone(portal, done);
  await admin.call('voidInvoice', voiding(invoice));
  for (const instant of ['2027-01-16T20:00Z', '2027-01-17T08:59Z']) await at(portal, instant);
  expect(subjects(portal)).toEqual([]);

  await at(portal, '2027-01-17T09:00Z');
  await after(portal, HOUR_MS);
  expect(portal.mailbox.unread).toHaveLength(1);
  expect(new Set(portal.mailbox.unread[0].text.match(/[\da-f-]{36}/g))).toEqual(new Set([open.id, later.id]));
});

test('a deadline that is added after its last reminder day is still mentioned before it is late', async () => {
  const { portal, entityId } = await openBilling();
  await portal.catchUp();
  const { id } = await portal.addObligation({ entityId, dueDate: '2027-01-16' });
  await at(portal, '2027-01-16T09:00Z');
  expect(portal.mailbox.unread).toMatchObject([{ text: expect.stringContaining(id) }]);
});

test('a deadline that is added at short notice is mentioned the next day, and not on each day after', async () => {
  const { portal, admin, entityId } = await openBilling();
  await admin.call('saveReminderTiming', { body: { hour: 9, leadDays: [14] } });
  await portal.catchUp();
  await portal.addObligation({ entityId, dueDate: '2027-01-20' });
  const counts = [];
  for (const day of [16, 17, 18]) {
    await at(portal, `2027-01-${day}T09:00Z`);
    counts.push(subjects(portal).length);
  }
  expect(counts).toEqual([1, 0, 0]);
});

test('days on which the portal was stopped are made up in one reminder', async () => {
  const { portal, entityId } = await openBilling();
  for (const dueDate of ['2027-01-23', '2027-01-24']) await portal.addObligation({ entityId, dueDate });
  await portal.stop();
  portal.clock.advance(3 * DAY_MS);
  await portal.restart();
  expect(subjects(portal)).toEqual(['Reminder: 2 deadlines']);
});

test.for(['unlinked', 'left', 'ended', 'forgotten'])(
  'a queued reminder is not sent once its reader is %s',
  async (change) => {
    const { portal, admin, person, entityId, add } = await openBilling();
    await add({ dueDate: '2027-01-23' });
    await portal.mailbox.whileDown(() => after(portal, DAY_MS));
    const log = () => admin.call('listSentMessages', { params: { userId: person.id }, query: {} });
    expect((await log()).items).toMatchObject([{ state: 'waiting' }]);

    await transact(portal.deps, null, async (tx) => {
      const { db } = tx;
      if (change === 'unlinked')
        await db.deleteFrom('entityClients').where('entityId', '=', entityId).execute();
      if (change === 'left')
        await db
          .updateTable('users')
          .set({ leftAt: tx.now.toISOString() })
          .where('id', '=', person.id)
          .execute();
      if (change === 'ended')
        await db.updateTable('entities').set({ endedOn: tx.today }).where('id', '=', entityId).execute();
      if (change === 'forgotten') await forgetNotifications(tx, person.id);
    });
    await after(portal, MINUTE_MS);
    expect(subjects(portal)).toEqual([]);
    expect((await log()).items).toEqual([]);
  },
);
