import { expect, test } from 'vitest';
import { ADMIN_EMAIL } from '../testing';
import { openPortal } from '../testing/vitest';
import { MINUTE_MS, SECOND_MS } from './clock';
import { enqueue, JobRunner } from './jobs';
import { transact } from './transaction';

const invitation = { name: 'Jo', email: 'jo@example.test', role: 'client' };
const jobsOf = (portal) => portal.deps.db.selectFrom('jobs').select('attempts').execute();

async function after(portal, ms) {
  portal.clock.advance(ms);
  await portal.catchUp();
}

test('mail that is refused is tried again at growing gaps, across a restart, and arrives once', async () => {
  const portal = await openPortal();
  portal.mailbox.isRefusing = true;
  await portal.admin.call('invitePerson', { body: invitation });
  await after(portal, 0);
  await after(portal, 5 * SECOND_MS);
  await after(portal, 9 * SECOND_MS);
  expect(await jobsOf(portal)).toEqual([{ attempts: 2 }]);

  portal.mailbox.isRefusing = false;
  await portal.restart();
  await after(portal, SECOND_MS);
  await after(portal, 60 * MINUTE_MS);

  expect(portal.mailbox.unread).toMatchObject([{ to: [invitation.email] }]);
  expect(await jobsOf(portal)).toEqual([]);
  expect(portal.logged.join('')).toContain('will be tried again');
  expect(portal.logged.join('')).not.toContain(portal.mailbox.unread[0].token);
});

test('a sign-in link that expired while it waited is never sent', async () => {
  const portal = await openPortal();
  portal.mailbox.isRefusing = true;
  await portal.anonymous.call('requestSignInLink', { body: { email: ADMIN_EMAIL } });
  await after(portal, 0);
  portal.mailbox.isRefusing = false;
  await after(portal, 10 * MINUTE_MS);

  expect(portal.mailbox.unread).toEqual([]);
  expect(await jobsOf(portal)).toEqual([]);
});

test('two runners share the jobs, and run each of them once', async () => {
  const portal = await openPortal();
  const ran = [];
  const kind = { kind: 'count', run: async (_, number) => void ran.push(number) };
  // An hour ahead of the server, whose own runner then leaves these jobs alone.
  const later = new Date(portal.clock.now().getTime() + 60 * MINUTE_MS);
  const deps = { ...portal.deps, clock: { now: () => later } };
  await transact(deps, null, async (tx) => {
    for (const number of [1, 2, 3, 4, 5]) await enqueue(tx, kind, number, MINUTE_MS);
  });

  await Promise.all([1, 2].map(() => new JobRunner(deps, [kind], []).runDueJobs()));

  expect(ran.sort()).toEqual([1, 2, 3, 4, 5]);
});

test('a name that looks like markup or a header stays text in the mail', async () => {
  const portal = await openPortal();
  const name = '<a href="https://evil.test">Jo</a>, Bcc: x@evil.test';
  await portal.admin.call('invitePerson', { body: { ...invitation, name } });

  const mail = await portal.nextMail(invitation.email);
  expect(mail.to).toEqual([invitation.email]);
  expect(mail.from).toBe('"Example & Co" <portal@example.test>');
  expect(mail.text).toContain(`Hello ${name},`);
  expect([...mail.html.matchAll(/<a href="([^"]*)"/g)].map(([, href]) => href)).toEqual([mail.link]);
});
