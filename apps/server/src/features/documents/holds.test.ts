import { expect, test } from 'vitest';
import { transact } from '../../core/transaction';
import { samplePdf } from '../../testing';
import { holdDocument, releaseDocument } from '.';
import { filing, of } from './testing/filing';

async function heldDocument() {
  const world = await filing();
  const { deps } = world.portal;
  const document = await world.upload();
  const row = await deps.db.selectFrom('documents').selectAll().executeTakeFirstOrThrow();
  const { firmId } = world.entity;
  const hold = (holderId: string) => transact(deps, null, (tx) => holdDocument(tx, firmId, row, holderId));
  const release = (holderId: string) =>
    transact(deps, null, (tx) => releaseDocument(tx, firmId, row, holderId));
  await hold('first');
  return { ...world, document, hold, release };
}

test('nobody can remove, refile, hide or replace a held document', async () => {
  const { client, staff, document, list } = await heldDocument();
  const refusal = { code: 'conflict', message: expect.stringContaining('kept as evidence') };

  for (const api of [client, staff]) {
    expect(await api.refusal('removeDocument', of(document))).toMatchObject(refusal);
    const body = { version: document.version, category: 'other' } as const;
    expect(await api.refusal('updateDocument', { ...of(document), body })).toMatchObject(refusal);
  }
  const hiding = { version: document.version, isFirmOnly: true };
  expect(await staff.refusal('updateDocument', { ...of(document), body: hiding })).toMatchObject(refusal);
  expect(
    await client.refusal('uploadContent', {
      ...of(document),
      body: Buffer.concat([samplePdf(), Buffer.from('\n')]),
    }),
  ).toMatchObject({ code: 'conflict' });

  expect(await list()).toMatchObject([{ isHeld: true, category: 'receipts', sha256: document.sha256 }]);
});

test('a document is free once every holder has released it', async () => {
  const { staff, document, hold, release, list } = await heldDocument();
  await hold('second');
  await hold('second');

  await release('first');
  expect(await list()).toMatchObject([{ isHeld: true }]);
  await release('second');
  expect(await list()).toMatchObject([{ isHeld: false }]);

  await staff.call('removeDocument', of(document));
  expect(await list()).toEqual([]);
});
