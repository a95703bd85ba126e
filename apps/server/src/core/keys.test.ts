import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';
import { ADMIN_EMAIL, TEST_PASSWORD } from '../testing';
import { dumpTables } from '../testing/dump';
import { openPortal } from '../testing/vitest';

const UTR = '2234567890';
const VAT_NUMBER = '123456782';

test('someone who can query the database finds no tax reference, token, password or waiting mail', async () => {
  const portal = await openPortal();
  await portal.addEntity({ name: 'Visible Ltd', utr: UTR, vatNumber: VAT_NUMBER });
  portal.mailbox.isRefusing = true;
  const body = { name: 'Jo', email: 'jo@example.test', role: 'client' };
  const { link } = await portal.admin.call('invitePerson', { body });
  const credentials = { email: ADMIN_EMAIL, password: TEST_PASSWORD };
  const { refreshToken } = await portal.anonymous.call('signIn', { body: credentials });
  const masterKey = (await readFile(`${portal.dataDir}.key`, 'utf8')).trim();

  const tables = await dumpTables(portal.deps.db);
  const dump = JSON.stringify(tables);
  expect(tables.jobs).toHaveLength(1);
  expect(dump).toContain('Visible Ltd');
  expect(dump).toContain('$argon2id$');
  const secrets = [UTR, VAT_NUMBER, link.split('#')[1], ...refreshToken.split('.'), TEST_PASSWORD, masterKey];
  expect([...secrets, 'invited you'].filter((secret) => dump.includes(secret))).toEqual([]);
});

test('sealed text opens only for the record that it was sealed for', async () => {
  const { keys } = (await openPortal()).deps;
  const sealed = keys.seal('references', 'one', UTR);
  expect(keys.unseal('one', sealed)).toBe(UTR);
  expect(() => keys.unseal('another', sealed)).toThrow('unable to authenticate');
  expect(keys.seal('references', 'one', UTR)).not.toBe(sealed);
});

test('data, references and sessions outlast a restart', async () => {
  const portal = await openPortal();
  const { id } = await portal.addEntity({ utr: UTR });
  await portal.admin.call('getMe');
  await portal.restart();
  expect((await portal.admin.call('listEntities', { query: { search: UTR } })).items).toMatchObject([
    { id, utr: UTR },
  ]);
});
