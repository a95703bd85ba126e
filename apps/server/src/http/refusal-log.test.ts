import { expect, test } from 'vitest';
import { HOUR_MS } from '../core/clock';
import { openPortal } from '../testing/vitest';

const linesOf = (portal) => portal.refusals.map((line) => JSON.parse(line));

test('a failed sign-in is logged by account id and network, with no address or secret', async () => {
  const portal = await openPortal();
  const { id, email } = await portal.addClient();
  await portal.anonymous.refusal('signIn', { body: { email, password: 'a wrong guess' } });
  await portal.anonymous.refusal('signIn', {
    body: { email: 'nobody@example.test', password: 'a wrong guess' },
  });
  await portal.anonymous.refusal('signInWithCode', { body: { email, code: 'AAAA2222' } });

  const line = { time: '2027-01-15T10:00:00.000Z', level: 'refusal', network: '127.0.0.0/24' };
  const wrongPassword = { ...line, message: 'POST /api/sessions was refused.', code: 'wrong_credentials' };
  expect(linesOf(portal)).toEqual([
    { ...wrongPassword, userId: id },
    wrongPassword,
    { ...line, message: expect.stringMatching(/^POST \/api\//), code: 'wrong_code', userId: id },
  ]);
});

test('a refused role or record is logged with who asked, and ordinary use is not', async () => {
  const portal = await openPortal();
  const [one, other] = [await portal.addClient(), await portal.addClient()];
  const client = portal.as(one.email);
  await client.call('getMe');
  await portal.anonymous.refusal('getMe');
  await fetch(`${portal.url}/api/nothing`);
  await client.refusal('getSystemStatus');
  await client.refusal('getEntity', { params: { entityId: other.personalEntityId } });

  expect(linesOf(portal)).toMatchObject([
    { code: 'forbidden', userId: one.id },
    { code: 'not_found', userId: one.id, message: 'GET /api/entities/:entityId was refused.' },
  ]);
});

test('a flood writes a bounded number of lines, hides no other kind, and is counted', async () => {
  const portal = await openPortal({ env: { PORTAL_TRUST_PROXY: 'loopback' } });
  const fromAnotherSite = (address) =>
    fetch(`${portal.url}/api/sessions`, {
      method: 'POST',
      headers: { origin: 'https://elsewhere.test', 'x-forwarded-for': address },
    }).then((reply) => reply.text());

  for (let host = 0; host < 25; host += 1) await fromAnotherSite(`192.0.2.${host}`);
  expect(portal.refusals).toHaveLength(20);
  for (let site = 1; site <= 190; site += 1) await fromAnotherSite(`2001:db8:${site}::1`);
  expect(portal.refusals).toHaveLength(200);
  expect(linesOf(portal)[20]).toMatchObject({ network: '2001:db8:1::/48', leftOutCount: 5 });

  await portal.as((await portal.addClient()).email).refusal('getSystemStatus');
  expect(portal.refusals).toHaveLength(201);
  portal.clock.advance(HOUR_MS);
  await fromAnotherSite('192.0.2.1');
  expect(linesOf(portal)[201]).toMatchObject({ network: '192.0.2.0/24', leftOutCount: 10 });
});
