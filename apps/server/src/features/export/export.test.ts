import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { samplePdf } from '../../testing';
import { openPortal } from '../../testing/vitest';
import { practice } from '../backups/testing/backups';
import { filesUnder } from '../documents/testing/filing';
import { postAs, postFileAs, startThreadAs } from '../messages/testing/threads';
import { addRequest } from '../requests/testing/asking';
import { NOT_EXPORTED, SHEETS } from './sheets';

const sheetIn = (folder: string, name: string) =>
  Papa.parse(readFileSync(join(folder, `${name}.csv`), 'utf8'), { header: true, skipEmptyLines: true }).data;

test('an export has each client’s files by tax year, and sheets that lead to them', async () => {
  const { portal, folder, client, entity, document, bytes } = await practice();
  const thread = await startThreadAs(portal.as(client.email), { entityId: entity.id });
  await postAs(portal.as(client.email), thread, 'Two lines,\n"quoted"');
  const post = await postFileAs(portal.as(client.email), thread);
  await portal.addDocument({ entityId: entity.id, title: 'Notes', isFirmOnly: true, taxYear: '2024-25' });
  expect(await portal.runCli(['export', folder])).toMatchObject({
    exitCode: 0,
    stdout: expect.stringContaining('3 files'),
  });

  const own = `Clients/${entity.name}`;
  const path = `${own}/2026-27/Receipts/${document.title}.pdf`;
  expect(readFileSync(join(folder, path))).toEqual(Buffer.from(bytes));
  expect(filesUnder(folder)).toContain(`${own}/Firm only/2024-25/Receipts/Notes.pdf`);
  expect(filesUnder(folder)).not.toContain('UNFINISHED.txt');
  expect(sheetIn(folder, 'Documents')).toContainEqual(
    expect.objectContaining({
      ID: document.id,
      Client: entity.name,
      Owner: client.name,
      'Is firm only': 'No',
      File: path,
    }),
  );
  expect(sheetIn(folder, 'Clients')).toContainEqual(
    expect.objectContaining({ UTR: "'1097172564", Folder: own }),
  );
  expect(sheetIn(folder, 'Deadlines')).toContainEqual(expect.objectContaining({ 'Due date': '2027-03-16' }));
  const messages = sheetIn(folder, 'Messages');
  expect(messages).toContainEqual(
    expect.objectContaining({ Author: client.name, Text: 'Two lines,\n"quoted"' }),
  );
  expect(readFileSync(join(folder, messages.find(({ ID }) => ID === post.id).File), 'latin1')).toMatch(
    /^%PDF/,
  );
  expect(sheetIn(folder, 'Audit log').map(({ Action }) => Action)).toContain('firm.exported');

  const text = filesUnder(folder)
    .map((name) => readFileSync(join(folder, name), 'utf8'))
    .join();
  for (const secret of ['argon2', portal.deps.keys.masterKeyText]) expect(text).not.toContain(secret);
});

test('a deadline that was deleted does not read as open', async () => {
  const { portal, folder, entity } = await practice();
  const { id: obligationId } = await portal.addObligation({ entityId: entity.id, type: 'other' });
  await portal.admin.call('deleteObligation', { params: { obligationId } });
  await portal.runCli(['export', folder]);
  const rows = sheetIn(folder, 'Deadlines');
  expect(rows.filter(({ Status }) => Status === 'deleted')).toMatchObject([{ ID: obligationId, Stage: '' }]);
  expect(rows).toContainEqual(expect.objectContaining({ Status: 'pending', Stage: 'not_started' }));
});

test('tax amounts and answers to requests come out readable', async () => {
  const { portal, folder, client, entity } = await practice();
  const { id: obligationId } = await portal.addObligation({
    entityId: entity.id,
    type: 'corporation_tax',
    action: 'pay',
  });
  const params = { obligationId };
  await portal.admin.call('setTaxAmount', {
    params,
    body: { amountPence: 123_405, reference: null, version: 0 },
  });
  await portal.as(client.email).call('sayTaxPaid', { params, body: { amountPence: 123_405 } });
  const { items } = await addRequest(portal, obligationId);
  await portal.as(client.email).call('answerRequestItem', {
    params: { itemId: items[1].id },
    body: { type: 'text', text: '+410 miles' },
  });
  expect((await portal.runCli(['export', folder])).exitCode).toBe(0);

  expect(sheetIn(folder, 'Tax payments')).toMatchObject([
    { 'Obligation ID': obligationId, 'Amount (£)': '1234.05', 'Said paid on': '2027-01-15' },
  ]);
  expect(sheetIn(folder, 'Request items')).toContainEqual(
    expect.objectContaining({ Label: 'Business mileage', Text: "'+410 miles" }),
  );
  expect(sheetIn(folder, 'Chasing history')).not.toEqual([]);
});

test('any name makes a safe path that overwrites nothing, and a cell that is no formula', async () => {
  const { portal, folder } = await practice();
  const names = ['../../etc', '..', 'CON', 'Acme Ltd.', 'ACME LTD', '=cmd|x', '😀'.repeat(70)];
  for (const name of names) {
    const { id: entityId } = await portal.addEntity({ name });
    for (const title of [name, name.toLowerCase()]) {
      await portal.addDocument({ entityId, title, bytes: samplePdf(randomUUID()) });
    }
  }
  const target = join(folder, 'a/b/export');
  expect((await portal.runCli(['export', target])).exitCode).toBe(0);

  const files = filesUnder(folder).filter((name) => name.endsWith('.pdf'));
  expect(new Set(files.map((name) => name.toLowerCase())).size).toBe(names.length * 2 + 1);
  for (const name of files)
    expect(name).toMatch(/^a\/b\/export\/Clients\/[^/|]+\/2026-27\/Receipts\/[^/|]+$/);
  expect(new Set(readdirSync(join(target, 'Clients')).map((name) => name.toLowerCase())).size).toBe(
    names.length + 1,
  );
  expect(sheetIn(target, 'Clients').map(({ Name }) => Name)).toContain("'=cmd|x");
});

test('an export names the files that it could not read, and refuses a folder in use', async () => {
  const { portal, folder, entity, document, pathOf } = await practice();
  await portal.addDocument({ entityId: entity.id, title: 'Kept' });
  rmSync(pathOf(document));
  const failure = (text: string) => ({ exitCode: 1, stderr: expect.stringContaining(text) });
  expect(await portal.runCli(['export', folder])).toMatchObject(
    failure(`${document.title}.pdf: The stored file`),
  );
  expect(filesUnder(join(folder, 'Clients'))).toEqual([`${entity.name}/2026-27/Receipts/Kept.pdf`]);
  expect(await portal.runCli(['export', folder])).toMatchObject(failure('is not empty'));
  expect(await portal.runCli(['export', join(portal.dataDir, 'out')])).toMatchObject(
    failure('outside the data folder'),
  );
});

test('every table is exported, or left out for a reason', async () => {
  const tables = await (await openPortal()).deps.db.introspection.getTables();
  const known = new Set([...SHEETS.map(({ table }) => table), ...Object.values(NOT_EXPORTED).flat()]);
  expect(tables.map(({ name }) => name).sort()).toEqual([...known].sort());
});
