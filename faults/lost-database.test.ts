import { randomUUID } from 'node:crypto';
import { IDEMPOTENCY_HEADER, LIVE_SIGNED_OUT } from '@portal/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { joinAs } from '../apps/server/src/features/calls/testing/caller';
import { addPeople, eventually, listenOn, MUTED, newDeadline, nextHeard, through, timed } from './clients';
import { figure, practiceSite } from './harness';
import { linkTo } from './network-link';

const OUTAGE = {
  status: 503,
  code: 'unavailable',
  message: 'The portal can’t reach its database just now. Try again in a moment.',
};

const INTRODUCTION = { type: 'peer', joinId: 'desk', makesOffers: false };

async function behindLink() {
  const site = await practiceSite('postgres');
  const people = await addPeople(site);
  const link = await linkTo(site.env.DATABASE_URL);
  const server = await site.serve({ env: { DATABASE_URL: link.url } });
  const isBack = () => eventually(async () => (await server.anonymous.send('getPortal')).status).toBe(200);
  return { site, ...people, link, server, isBack };
}

test('a connection cut in the middle of writes gives 503, and each write that is sent again lands once', async () => {
  const { site, entity, accountant, link, server, isBack } = await behindLink();
  const api = await server.signIn(accountant.email);
  const labels = [];
  let refusedCount = 0;

  for (let round = 0; round < 10; round++) {
    const writes = Array.from({ length: 12 }, () => {
      const label = `Period ${labels.length}`;
      labels.push(label);
      const once = api.with({ [IDEMPOTENCY_HEADER]: randomUUID() });
      return () => once.send('createObligation', newDeadline(entity.id, label));
    });
    const sent = writes.map((write) => write());
    await Promise.race(sent);
    link.set('cut');
    const answers = await Promise.all(sent);
    expect(await api.refusal('getMe')).toEqual(OUTAGE);
    link.set('up');
    await isBack();

    for (const [index, { status, body }] of answers.entries()) {
      if (status === 200) continue;
      refusedCount += 1;
      expect({ status, ...body }).toEqual(OUTAGE);
      expect((await writes[index]()).status).toBe(200);
    }
  }

  const stored = await site.open((_make, { db }) =>
    db.selectFrom('obligations').select('periodLabel').where('entityId', '=', entity.id).execute(),
  );
  expect(stored.map(({ periodLabel }) => periodLabel).sort()).toEqual(labels.sort());
  expect(refusedCount).toBeGreaterThan(0);
  expect(server.output.stderr).not.toMatch(/failed/);
  expect((await site.run(['verify'])).exitCode).toBe(0);
  figure(
    'Lost database',
    `10 cuts during 120 writes: ${refusedCount} got 503 and were sent again, none lost or doubled`,
  );
});

test.each(['cut', 'silent'])(
  'after a %s link, open screens and calls catch up on what another server did',
  async (fault) => {
    const { site, entity, client, accountant, booking, link, server, isBack } = await behindLink();
    const other = await site.serve();
    const [kept, revoked] = [await server.signIn(client.email), await server.signIn(client.email)];
    const [live, doomed] = [await listenOn(server, kept), await listenOn(server, revoked)];
    const staff = await other.signIn(accountant.email);
    const guest = await joinAs(server, kept, booking.id, { joinId: 'phone' });
    const host = await joinAs(other, staff, booking.id, { joinId: 'desk' });
    await nextHeard(guest, INTRODUCTION);

    link.set(fault);
    const refusedIn = await timed(async () => expect(await kept.refusal('getMe')).toEqual(OUTAGE));
    live.events.length = 0;
    await staff.call('createObligation', newDeadline(entity.id));
    await through(other, revoked).call('signOut');
    expect(live.events).toEqual([]);

    link.set('up');
    const caughtUpIn = await timed(() =>
      eventually(() => live.events).toContainEqual({ topic: 'obligations' }),
    );
    expect(await doomed.closeCode).toBe(LIVE_SIGNED_OUT);
    await nextHeard(guest, INTRODUCTION);
    host.signal('phone', MUTED);
    await nextHeard(guest, MUTED);
    await isBack();
    await staff.call('createObligation', newDeadline(entity.id, 'Summer quarter'));
    await eventually(() => live.events).toContainEqual({ topic: 'obligations', entityId: entity.id });
    expect(server.output.stderr).toMatch(/Lost the database.*The database is back/s);
    figure(
      'Lost database',
      `${fault} link: 503 in ${refusedIn}; screens caught up ${caughtUpIn} after its return`,
    );
  },
);

test('a listener that PostgreSQL ends is opened again, and a query that is only slow is left to finish', async () => {
  const { site, entity, client, accountant, server } = await behindLink();
  const live = await listenOn(server, await server.signIn(client.email));
  const staff = await server.signIn(accountant.email);

  await site.open(async (_make, { db }) => {
    const { rows } = await sql`select pg_terminate_backend(pid) from pg_stat_activity
      where application_name = 'portal listener' and datname = current_database()`.execute(db);
    expect(rows).toHaveLength(1);
    await eventually(() => live.events).toContainEqual({ topic: 'documents' });

    const { waiting } = await db.transaction().execute(async (tx) => {
      const waiting = staff.send('createObligation', newDeadline(entity.id));
      await sql`select pg_sleep(7)`.execute(tx);
      return { waiting };
    });
    expect((await waiting).status).toBe(200);
  });
});
