import { describeAuditAction } from '@portal/domain';
import Papa from 'papaparse';
import { expect, test } from 'vitest';
import { openPortal } from '../../testing/vitest';
import { addInvoice } from '../invoices/testing/add-invoice';
import { addLetter, signing } from '../letters/testing/add-letter';

async function busyPortal() {
  const portal = await openPortal();
  const jo = await portal.addClient({ name: '=Jo Example' });
  const alder = await portal.addEntity({ name: 'Alder Ltd', clientIds: [jo.id] });
  const birch = await portal.addEntity({ name: 'Birch Ltd' });
  await addInvoice(portal, { entityId: alder.id, status: 'paid' });
  await addInvoice(portal, { entityId: birch.id });
  const letter = await addLetter(portal, { entityId: alder.id, signerIds: [jo.id] });
  await portal.as(jo.email).call('signLetter', signing(letter));
  const passport = await portal.addDocument({
    entityId: jo.personalEntityId,
    category: 'id',
    title: 'Passport',
  });
  await portal.admin.call('getContent', { params: { documentId: passport.id } });
  await portal.catchUp();
  const told = async (query) =>
    (await portal.admin.call('listAuditLog', { query })).items.map(
      ({ actorName, action, about }) => `${actorName}: ${describeAuditAction(action)}: ${about}`,
    );
  return { portal, jo, alder, told };
}

test('the log by entity tells of its letters, invoices and links, and of no other entity', async () => {
  const { alder, told } = await busyPortal();
  const lines = await told({ entityId: alder.id });
  expect(lines).toContain('=Jo Example: Letter signed: Engagement letter · =Jo Example · Alder Ltd');
  expect(lines.join('\n')).toMatch(/Invoice payment recorded: INV-0001 · Alder Ltd/);
  expect(lines.at(-1)).toBe('null: Client added: Alder Ltd');
  expect(lines.join()).not.toMatch(/Birch|Passport/);
});

test('the log by person tells what they did, and who looked at their ID', async () => {
  const { jo, told } = await busyPortal();
  const lines = await told({ personId: jo.id });
  expect(lines).toContain('Test Admin: Document viewed: Passport · =Jo Example');
  expect(lines).toContain('=Jo Example: Signed in: null');
  expect(lines.join()).not.toMatch(/INV-/);
});

test('pages and the export hold the same rows, with text kept as text, and nothing of another firm', async () => {
  const { portal } = await busyPortal();
  const other = await portal.addStaff({ firmId: (await portal.addFirm('Another')).id, name: 'Outsider' });
  const { data: rows } = Papa.parse(String(await portal.admin.call('exportAuditLog')), {
    header: true,
    skipEmptyLines: true,
  });

  const ids = [];
  let cursor: string | undefined;
  do {
    const page = await portal.admin.call('listAuditLog', { query: { limit: 7, cursor } });
    ids.push(...page.items.map(({ id }) => id));
    cursor = page.nextCursor;
  } while (cursor);
  expect(rows.map((row) => row.Row)).toEqual(ids);
  expect(rows[0]).toMatchObject({ Who: 'Test Admin', What: 'Audit log exported' });
  expect(rows.map((row) => row.Who)).toContain("'=Jo Example");
  expect(JSON.stringify(rows)).not.toContain(other.id);
  expect(await portal.admin.refusal('listAuditLog', { query: { cursor: '-1' } })).toMatchObject({
    status: 400,
  });
});

test('short pages of the log by person hold the same rows as one long page', async () => {
  const { portal, jo } = await busyPortal();
  for (const { id: personId } of [jo, await portal.admin.call('getMe')]) {
    const list = (query) => portal.admin.call('listAuditLog', { query: { personId, ...query } });
    const { items: whole } = await list({ limit: 500 });
    const paged = [];
    for (let cursor: string | null | undefined; cursor !== null; ) {
      const page = await list({ cursor, limit: 1 });
      paged.push(...page.items);
      cursor = page.nextCursor;
    }
    expect(whole.length).toBeGreaterThan(3);
    expect(paged).toEqual(whole);
  }
});

test('the log by person and entity together reaches back past what they did since for others', async () => {
  const { portal, alder } = await busyPortal();
  const { id: personId, name } = await portal.admin.call('getMe');
  const addDeadline = ({ id: entityId }) =>
    portal.admin.call('createObligation', {
      params: { entityId },
      body: { type: 'vat', periodLabel: 'Spring', dueDate: '2027-06-07' },
    });
  await addDeadline(alder);
  for (let count = 0; count < 4; count++) await addDeadline(await portal.addEntity());

  const list = async (query) =>
    (await portal.admin.call('listAuditLog', { query: { entityId: alder.id, limit: 1, ...query } })).items;
  const latest = await list({});
  expect(latest).toMatchObject([{ actorName: name }]);
  expect(await list({ personId })).toEqual(latest);
});
