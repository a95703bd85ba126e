import { addDays, type CalendarDate, londonDate, SHIPPED_TEMPLATES } from '@portal/domain';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { transact } from '../../core/transaction';
import { seededRandom } from '../../demo/random';
import { openPortal } from '../../testing/vitest';
import { answerItem } from './answer-item';
import { nudge } from './nudge';
import { returnItem } from './review-items';
import { itemsOf, requireItem, requireRequest } from './rows';

const CLIENTS = 600;
const ITEMS = SHIPPED_TEMPLATES[0].items.slice(0, 4);
const REQUEST_ITEMS = /((?:^- .*\n)+)\S+\/requests\/(\S+)$/gm;

test('check 2: 600 clients through January, and nobody gets two reminders in a day, or one for an item already sent', async () => {
  const portal = await openPortal({ now: new Date('2027-01-01T10:00Z') });
  // Most of the time would otherwise go on flushing thousands of commits to disk, which is not what this tests.
  await sql`pragma synchronous = off`.execute(portal.deps.db);
  const random = seededRandom('january');
  const { id: userId, firmId } = await portal.admin.call('getMe');
  const staff = { userId, firmId, role: 'admin' };

  // Every tenth also has a company, whose deadline is reminded of on days of its own.
  const owners = new Map();
  for (let index = 0; index < CLIENTS; index++) {
    const { id, email, personalEntityId } = await portal.addClient();
    const person = { userId: id, firmId, role: 'client', email };
    const taxReturn = { type: 'self_assessment', periodLabel: '2025-26', dueDate: '2027-01-31' };
    owners.set((await portal.addObligation({ entityId: personalEntityId, ...taxReturn })).id, person);
    if (index % 10 > 0) continue;
    const company = await portal.addEntity({ clientIds: [id] });
    owners.set((await portal.addObligation({ entityId: company.id, dueDate: '2027-01-27' })).id, person);
  }
  const { sent } = await portal.admin.call('sendRequests', {
    body: { title: 'Records', items: ITEMS, obligationIds: [...owners.keys()] },
  });

  // The test's own account of what each request lacks, against which every e-mail is read as it goes.
  const requests = new Map();
  for (const { requestId, obligationId } of sent) {
    const items = await itemsOf(portal.deps.db, [requestId]);
    requests.set(requestId, {
      id: requestId,
      person: owners.get(obligationId),
      items,
      missing: new Set(items),
      sentOn: [],
    });
  }
  const mailed: { to: string; on: CalendarDate; subject: string }[] = [];
  const wrong = [];
  portal.deps.mailer = {
    async send({ to, subject, text }) {
      const on = londonDate(portal.clock.now());
      mailed.push({ to, on, subject });
      if (subject.startsWith('Please look again')) return;
      for (const [, list, id] of text.matchAll(REQUEST_ITEMS)) {
        const { items, missing, sentOn } = requests.get(id);
        const expected = items.filter((item) => missing.has(item)).map(({ label }) => `- ${label}\n`);
        if (list !== expected.join('')) wrong.push({ to, on, list, expected });
        sentOn.push(on);
      }
    },
  };
  const at = async (day, time) => {
    portal.clock.set(new Date(`${day}T${time}Z`));
    await portal.catchUp();
  };
  const all = [...requests.values()];
  const silent = all.slice(0, 20);
  const some = (count, test) => new Set(Array.from({ length: count }, () => random.pick(all)).filter(test));

  async function nudgeSome(tx) {
    for (const { id } of some(8, ({ missing }) => missing.size > 0)) {
      await nudge(tx, staff, await requireRequest(tx.db, staff, id), { hasMail: true });
    }
  }
  async function sendSome(tx) {
    for (const { person, missing } of some(45, (request) => !silent.includes(request))) {
      for (const item of [...missing].slice(0, random.pick([1, 2, 4, 4]))) {
        const answer = { type: 'not_applicable', text: '' };
        await answerItem(tx, person, await requireItem(tx.db, person, item.id), answer);
        missing.delete(item);
      }
    }
  }
  async function returnSome(tx) {
    for (const { items, missing } of some(4, ({ items, missing }) => !missing.has(items[0]))) {
      const placed = await requireItem(tx.db, staff, items[0].id);
      await returnItem(tx, staff, placed, { reason: 'It does apply.', version: placed.item.version });
      missing.add(items[0]);
    }
  }

  await at('2027-01-01', '10:00');
  for (let day = '2027-01-02'; day <= '2027-01-31'; day = addDays(day, 1)) {
    for (const [time, act] of [
      ['08:30', nudgeSome],
      ['09:00', sendSome],
      ['14:00', nudgeSome],
      ['15:00', returnSome],
      ['21:00', nudgeSome],
      ['22:00', sendSome],
    ]) {
      await at(day, time);
      await transact(portal.deps, null, act);
      await portal.catchUp();
    }
  }

  const reminders = mailed.filter(
    ({ on, subject }) => on > '2027-01-01' && !subject.startsWith('Please look again'),
  );
  expect(sent).toHaveLength(CLIENTS * 1.1);
  expect(reminders.length).toBeGreaterThan(CLIENTS * 5);
  expect(new Set(reminders.map(({ to, on }) => `${to} ${on}`)).size).toBe(reminders.length);
  expect(wrong).toEqual([]);
  expect(all.filter(({ missing }) => missing.size === 0).length).toBeGreaterThan(CLIENTS / 2);
  for (const { sentOn } of silent) expect(sentOn.length).toBeGreaterThanOrEqual(10);
  expect(portal.logged).toEqual([]);
}, 300_000);
