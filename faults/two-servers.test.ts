import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { LIVE_SIGNED_OUT } from '@portal/contract';
import { expect, onTestFinished, test } from 'vitest';
import { joinAs } from '../apps/server/src/features/calls/testing/caller';
import { ADMIN_EMAIL, TEST_PASSWORD } from '../apps/server/src/testing';
import { openSocket } from '../apps/server/src/testing/live-client';
import { startMailbox } from '../apps/server/src/testing/mailbox';
import { addPeople, eventually, listenOn, MUTED, newDeadline, nextHeard, through, timed } from './clients';
import { emptySite, figure, practiceSite } from './harness';
import { linkTo } from './network-link';

/** As long as an offer may be, which is four times what one NOTIFY carries. */
const OFFER = { type: 'offer', round: 1, sdp: 'a=ç '.repeat(8000) };

test('two servers act as one, and killing one leaves clients signed in, updated and in their call', async () => {
  const site = await practiceSite('postgres');
  const { client, accountant, entity, booking } = await addPeople(site);
  const [one, two] = await Promise.all([site.serve(), site.serve()]);
  const [asClient, asAccountant] = [await one.signIn(client.email), await two.signIn(accountant.email)];
  const change = { topic: 'obligations', entityId: entity.id };

  const live = await listenOn(one, through(two, asClient));
  await expect(openSocket(two, live.ticket)).rejects.toThrow('401');
  await asAccountant.call('createObligation', newDeadline(entity.id));
  await eventually(() => live.events).toContainEqual(change);

  const host = await joinAs(two, through(one, asAccountant), booking.id, { joinId: 'desk' });
  const guest = await joinAs(one, through(two, asClient), booking.id, { joinId: 'phone' });
  await nextHeard(guest, { type: 'peer', joinId: 'desk', makesOffers: false });
  await nextHeard(host, { type: 'peer', joinId: 'phone', makesOffers: true });
  const offers = Array.from({ length: 20 }, (_, index) => ({ ...OFFER, round: index + 1 }));
  const arrived = [];
  guest.socket.on('message', (data) => arrived.push(JSON.parse(String(data))));
  for (const signal of offers) host.signal('phone', signal);
  await eventually(() => arrived.filter(({ type }) => type === 'offer').length).toBe(offers.length);
  expect(arrived.filter(({ type }) => type === 'offer')).toEqual(offers);

  await one.kill();
  await Promise.all([live.closeCode, guest.closed]);
  const moved = through(two, asClient);
  const liveAgain = await listenOn(two, moved);
  const resumed = await joinAs(two, moved, booking.id, { joinId: 'phone', isResuming: true });
  const heardByHost = await host.heard();
  expect(heardByHost).toContainEqual({ type: 'peer', joinId: 'phone', makesOffers: true });
  expect(heardByHost).not.toContainEqual({ type: 'left' });
  resumed.signal('desk', MUTED);
  await nextHeard(host, MUTED);
  await asAccountant.call('createObligation', newDeadline(entity.id, 'Summer quarter'));
  await eventually(() => liveAgain.events).toContainEqual(change);

  const three = await site.serve();
  const laptop = await joinAs(three, moved, booking.id, { joinId: 'laptop' });
  await nextHeard(resumed, { type: 'ended', reason: 'replaced' });
  await three.kill();
  await laptop.closed;
  // Their seat was on a server that has died, and their media may still be flowing.
  await moved.call('signOut');
  await nextHeard(host, { type: 'left' });
  expect(two.output.stderr).not.toMatch(/failed/);
});

test('signing out and wrong guesses count on every server', async () => {
  const site = await practiceSite('postgres');
  const servers = await Promise.all([site.serve(), site.serve()]);
  const admin = await servers[0].signIn(ADMIN_EMAIL);
  const live = await listenOn(servers[0], admin);
  await through(servers[1], admin).call('signOut');
  expect(await live.closeCode).toBe(LIVE_SIGNED_OUT);
  expect(await admin.refusal('getMe')).toMatchObject({ status: 401 });

  const body = { email: ADMIN_EMAIL, password: 'not the password' };
  const guesses = Array.from({ length: 30 }, (_, turn) =>
    servers[turn % 2].anonymous.send('signIn', { body }),
  );
  const statuses = (await Promise.all(guesses)).map(({ status }) => status).sort();
  expect(statuses).toEqual([...Array(10).fill(401), ...Array(20).fill(429)]);
});

test('each mail goes once, and one that a killed server had in hand is sent by the other', async () => {
  const mailbox = await startMailbox();
  onTestFinished(mailbox.close);
  const site = await practiceSite('postgres', {
    PORTAL_SMTP_URL: mailbox.smtpUrl,
    PORTAL_MAIL_FROM: 'portal@example.test',
  });
  const link = await linkTo(mailbox.smtpUrl);
  link.set('silent');
  const stuck = await site.serve({ env: { PORTAL_SMTP_URL: link.url } });
  const admin = await stuck.signIn(ADMIN_EMAIL);
  const invite = (api, email) => api.call('invitePerson', { body: { name: 'Jo', email, role: 'client' } });
  await invite(admin, 'first@example.test');
  await eventually(() => link.connectionCount).toBe(1);
  await stuck.kill();
  const starting = Promise.all([site.serve(), site.serve()]);
  const retakenIn = await timed(() => eventually(() => mailbox.unread).toHaveLength(1));

  const servers = await starting;
  const emails = Array.from({ length: 40 }, (_, number) => `client${number}@example.test`);
  await Promise.all(emails.map((email, turn) => invite(through(servers[turn % 2], admin), email)));
  await site.open((_make, { db }) =>
    eventually(() => db.selectFrom('jobs').select('id').execute()).toEqual([]),
  );
  expect(mailbox.unread.flatMap(({ to }) => to).sort()).toEqual([...emails, 'first@example.test'].sort());
  figure('Two servers', `41 mails, each sent once; a killed server's mail was sent ${retakenIn} later`);
});

test('the set-up link that either server prints works, and only one firm is made', async () => {
  const site = await emptySite('postgres', { PORTAL_KEY: 'ab'.repeat(32) });
  const servers = await Promise.all([site.serve(), site.serve()]);
  const tokens = await Promise.all(servers.map((server) => server.printed(/(?<=#)\S+(?=\n)/)));
  for (const token of tokens) await servers[0].anonymous.call('startSetUp', { body: { token } });

  const details = {
    firmName: 'Example & Co',
    name: 'Ada',
    password: TEST_PASSWORD,
    hasSavedKey: true,
  };
  const finishing = servers.map(({ anonymous }, turn) =>
    anonymous.send('finishSetUp', {
      body: { ...details, token: tokens[turn], email: `a${turn}@example.test` },
    }),
  );
  expect((await Promise.all(finishing)).map(({ status }) => status).sort()).toEqual([200, 400]);
});

test('a server that would not see the others’ files is refused', async () => {
  const site = await practiceSite('postgres');
  await site.serve();
  const PORTAL_KEY = readFileSync(join(site.folder, 'data.key'), 'utf8');
  const elsewhere = await emptySite('sqlite', { ...site.env, PORTAL_KEY });
  expect(await elsewhere.run(['serve', '--port', '0'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('Another server on this database keeps its files somewhere else'),
  });
});

test('a second server on one SQLite folder is refused, until the first is gone', async () => {
  const site = await practiceSite('sqlite');
  const first = await site.serve();
  expect(await site.run(['serve', '--port', '0'])).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining(`A server is already running on ${site.dataDir}`),
  });
  await first.signIn(ADMIN_EMAIL);
  await first.kill();
  await (await site.serve()).signIn(ADMIN_EMAIL);
});
