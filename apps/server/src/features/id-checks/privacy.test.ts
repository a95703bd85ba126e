import { routes } from '@portal/contract';
import { expect, test } from 'vitest';
import { dumpTables } from '../../testing/dump';
import { listenAs } from '../../testing/live-client';
import { checking } from './testing/checking';

/** Calls every read in the contract with every mix of the given ids, and gives the replies that succeed. */
async function everythingReadable(api, ids: Record<string, string[]>) {
  const replies = [];
  // The OpenAPI document names every route and rating, and holds no data.
  const reads = Object.entries(routes).filter(
    ([name, { method }]) => method === 'GET' && name !== 'getOpenApi',
  );
  for (const [name, route] of reads) {
    const mixes = Object.keys(route.params?.shape ?? {}).reduce(
      (known, key) => known.flatMap((params) => (ids[key] ?? []).map((id) => ({ ...params, [key]: id }))),
      [{}],
    );
    for (const params of mixes) {
      const { status, body } = await api.send(name, { params });
      if (status === 200) replies.push({ name, params, body: Buffer.isBuffer(body) ? 'bytes' : body });
    }
  }
  return JSON.stringify(replies);
}

test('a co-director cannot reach another person’s ID by any route, list, thumbnail, ZIP or live event', async () => {
  const { portal, person, coDirector, company, client, staff, ofPerson, submit } = await checking();
  const director = portal.as(coDirector.email);
  const [directorHears, clientHears] = [await listenAs(portal, director), await listenAs(portal, client)];
  const { params, idDocId, addressDocId } = await submit();
  await staff.call('getContent', { params: { documentId: idDocId } });
  await staff.call('rejectIdRound', { params, body: { reason: 'Blurred' } });
  await staff.call('recordIdCheckedElsewhere', { ...ofPerson, body: { checkedOn: '2027-01-02' } });
  await staff.call('renewIdCheck', ofPerson);

  expect(await clientHears.events()).toContainEqual({ topic: 'idChecks' });
  expect(await directorHears.events()).toEqual([]);

  const ids = {
    documentId: [idDocId, addressDocId],
    entityId: [company.id, person.personalEntityId, coDirector.personalEntityId],
    userId: [person.id],
    roundId: [params.roundId],
  };
  const [seenByStaff, seenByDirector] = [
    await everythingReadable(staff, ids),
    await everythingReadable(director, ids),
  ];
  for (const secret of [
    idDocId,
    addressDocId,
    params.roundId,
    'Passport',
    'Blurred',
    'getThumbnail',
    'downloadDocuments',
  ]) {
    expect(seenByStaff).toContain(secret);
    expect(seenByDirector).not.toContain(secret);
  }
  expect(await director.refusal('submitIdCheck', { body: { idDocId, addressDocId } })).toMatchObject({
    status: 404,
  });

  const intoCompany = { version: 1, entityId: company.id, category: 'other' };
  const refiling = await staff.refusal('updateDocument', {
    params: { documentId: idDocId },
    body: intoCompany,
  });
  expect(refiling).toMatchObject({ code: 'conflict' });
});

test('a client never sees or hears of their risk record, and it is sealed in the database', async () => {
  const { portal, person, company, client, staff, ofPerson, submit } = await checking();
  const { params, idDocId } = await submit();
  await staff.call('rejectIdRound', { params, body: { reason: 'Blurred passport' } });
  const [clientHears, staffHear] = [await listenAs(portal, client), await listenAs(portal, staff)];
  const body = { version: 0, rating: 'medium', notes: 'Unexplained cash', reviewOn: '2029-09-09' };
  await staff.call('updateRiskRecord', { ...ofPerson, body });

  expect(await staffHear.events()).toEqual([{ topic: 'idChecks' }]);
  expect(await clientHears.events()).toEqual([]);
  const ids = {
    documentId: [idDocId],
    entityId: [company.id, person.personalEntityId],
    userId: [person.id],
    roundId: [params.roundId],
  };
  const [seenByStaff, seenByClient] = [
    await everythingReadable(staff, ids),
    await everythingReadable(client, ids),
  ];
  for (const secret of ['medium', 'Unexplained cash', '2029-09-09']) {
    expect(seenByStaff).toContain(secret);
    expect(seenByClient).not.toContain(secret);
  }
  expect(JSON.stringify(await dumpTables(portal.deps.db))).not.toMatch(
    /medium|Unexplained cash|Blurred passport/,
  );
});

test('each time that staff view ID, as a file, a thumbnail or in a ZIP, it is in the audit log', async () => {
  const { person, accountant, client, staff, submit, audited } = await checking();
  const { idDocId, addressDocId } = await submit();
  const ofId = { params: { documentId: idDocId } };
  await client.call('getContent', ofId);
  await staff.call('getContent', ofId);
  await staff.call('getContent', ofId);
  await staff.call('getThumbnail', { params: { documentId: addressDocId } });
  await staff.call('downloadDocuments', { params: { entityId: person.personalEntityId }, query: {} });

  expect(await audited('document.viewed')).toEqual(
    [idDocId, idDocId, addressDocId, idDocId, addressDocId].map((subjectId) => ({
      actorId: accountant.id,
      subjectId,
    })),
  );
});
