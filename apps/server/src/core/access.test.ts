import { errorReply, routes } from '@portal/contract';
import { describe, expect, test } from 'vitest';
import { GUARDED_CASES, PUBLIC_CASES } from '../testing/access-cases';
import { ACTORS, buildWorld } from '../testing/access-world';
import { dumpTables } from '../testing/dump';
import { openPortal } from '../testing/vitest';

const ROLE_OF = {
  unlinkedClient: 'client',
  linkedClient: 'client',
  accountant: 'accountant',
  admin: 'admin',
  otherAdmin: 'admin',
};

function refusalStatus(route, actor) {
  if (actor === 'nobody') return 401;
  return route.roles.includes(ROLE_OF[actor]) ? 404 : 403;
}

function clientFor({ portal, actors }, actor) {
  return actors[actor].email ? portal.as(actors[actor].email) : portal.anonymous;
}

async function expectRefused(client, name, input) {
  const { status, body } = await client.send(name, input);
  expect(status).toBeGreaterThanOrEqual(400);
  expect(errorReply.parse(body)).toEqual(body);
  return { status, body };
}

async function expectNoChangeFrom(portal, attempt) {
  await portal.catchUp();
  const before = await dumpTables(portal.deps.db);
  const result = await attempt();
  expect(await dumpTables(portal.deps.db)).toEqual(before);
  return result;
}

function expectRefusedWithNoChange(portal, client, name, input) {
  return expectNoChangeFrom(portal, () => expectRefused(client, name, input));
}

async function expectAllRefused(world, actors, name, request) {
  // Signs in ahead of the comparison, since that writes a session.
  await Promise.all(actors.map((actor) => clientFor(world, actor).send('getHealth')));
  await expectNoChangeFrom(world.portal, async () => {
    for (const actor of actors) {
      const { status } = await expectRefused(clientFor(world, actor), name, request);
      expect(status, actor).toBe(refusalStatus(routes[name], actor));
    }
  });
}

/** Parsing drops unknown fields, so equality shows that the reply holds nothing beyond the contract. */
async function expectSuccess(client, name, input, foreignIds) {
  const { output, gives } = routes[name];
  const { status, body, headers } = await client.send(name, input);
  expect(status, JSON.stringify(body)).toBe(output || gives ? 200 : 204);
  expect(headers.get('cache-control')).toBe('no-store');
  if (gives) {
    expect(gives).toContain(headers.get('content-type'));
    expect(headers.get('content-security-policy')).toContain('sandbox');
    expect(headers.get('x-content-type-options')).toBe('nosniff');
    expect(body.length).toBeGreaterThan(100);
    return;
  }
  expect(output?.parse(body)).toEqual(body);
  expect(foreignIds.filter((id) => JSON.stringify(body ?? null).includes(id))).toEqual([]);
  if (body?.items) expect(body.items).not.toEqual([]);
}

describe.each(Object.entries(routes))('%s', (name, route) => {
  if (route.roles !== 'public') {
    test('succeeds for its rightful users, and refuses the others without a change', async () => {
      expect(GUARDED_CASES, 'every route needs an access case').toHaveProperty(name);
      const { rightful, input } = GUARDED_CASES[name];
      const world = await buildWorld(await openPortal());
      const others = ACTORS.filter((actor) => !rightful.includes(actor));

      for (const [index, user] of rightful.entries()) {
        const request = await input(world, user);
        if (index === 0) await expectAllRefused(world, others, name, request);
        await expectSuccess(clientFor(world, user), name, request, world.actors[user].foreignIds);
      }
    });
    return;
  }

  test('is open to anyone with its secret, and being signed in is no substitute', async () => {
    expect(PUBLIC_CASES, 'every route needs an access case').toHaveProperty(name);
    const { needsEmptyPortal, input, wrongSecret, signsIn } = PUBLIC_CASES[name];
    const portal = await openPortal({ empty: needsEmptyPortal });
    const world = needsEmptyPortal
      ? { portal, actors: { nobody: { foreignIds: [] } } }
      : await buildWorld(portal);

    for (const actor of Object.keys(world.actors)) {
      const client = clientFor(world, actor);
      await client.send('getHealth');
      const request = await input(portal);
      if (wrongSecret) {
        const { body } = await expectRefusedWithNoChange(portal, client, name, {
          body: { ...request.body, ...wrongSecret },
        });
        expect(route.errors).toContain(body.code);
      }
      await expectSuccess(client, name, request, signsIn ? [] : world.actors.nobody.foreignIds);
    }
  });
});

test('filters and searches never reach past what the caller may see', async () => {
  const portal = await openPortal();
  const world = await buildWorld(portal);
  const { entity, linked, accountant } = world;
  const queries = [
    { search: entity.name },
    { search: linked.email },
    { view: 'overdue' },
    { personId: accountant.id },
  ];

  for (const query of queries) {
    const idsFor = async (actor) =>
      (await clientFor(world, actor).call('listEntities', { query })).items.map(({ id }) => id);
    expect(await idsFor('admin')).toContain(entity.id);
    expect(await idsFor('unlinkedClient')).not.toContain(entity.id);
    expect(await idsFor('otherAdmin')).not.toContain(entity.id);
  }
  expect(await clientFor(world, 'otherAdmin').call('countEntities')).toMatchObject({ all: 2, overdue: 0 });
});

test('another firm’s people and businesses cannot be named in a body or a link', async () => {
  const portal = await openPortal();
  const world = await buildWorld(portal);
  const other = clientFor(world, 'otherAdmin');
  const { id: entityId } = await other.call('createEntity', { body: { name: 'Theirs', kind: 'llp' } });
  const attempts = [
    ['linkClient', { params: { entityId, userId: world.linked.id } }, 404],
    ['assignAccountant', { params: { entityId }, body: { accountantId: world.accountant.id } }, 400],
    [
      'invitePerson',
      { body: { name: 'A', email: 'a@b.test', role: 'client', entityIds: [world.entity.id] } },
      400,
    ],
  ];
  for (const [name, input, status] of attempts) {
    expect(await expectRefusedWithNoChange(portal, other, name, input)).toMatchObject({ status });
  }
});

test('a dashboard that was just read is refused once the link is gone', async () => {
  const portal = await openPortal();
  const client = await portal.addClient();
  const { id: entityId } = await portal.addEntity({ clientIds: [client.id] });
  await portal.as(client.email).call('getDashboard', { params: { entityId } });

  await portal.admin.call('unlinkClient', { params: { entityId, userId: client.id } });

  expect(await portal.as(client.email).refusal('getDashboard', { params: { entityId } })).toEqual(
    await portal.as(client.email).refusal('getDashboard', { params: { entityId: 'never-existed' } }),
  );
});
