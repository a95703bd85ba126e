import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';
import { madeUpClientList } from '../apps/server/src/demo/client-list';
import { ADMIN_EMAIL, button, expect, goTo, heading, link, signIn, test, text } from './fixtures';
import { lookEveryWay } from './look';
import { chooseFile } from './staff-steps';

const SLOW = { timeout: 60_000 };

const show = (page, name) => page.getByRole('radio', { name }).click();

test('an admin goes from an empty firm to 600 clients with their deadlines, and finds the outstanding self assessments', async ({
  page,
  portal,
}) => {
  const [headings, ...rows] = madeUpClientList(600, '2027-01-15');
  const unreadable = rows[0].with(0, 'Mistyped Ltd').with(2, '97999999').with(5, '31 Smarch');
  const sheet = [
    ['Our clients'],
    headings.with(headings.indexOf('Services'), 'What we do'),
    ...rows,
    unreadable,
  ];

  await page.clock.setFixedTime(portal.clock.now());
  await signIn(page, ADMIN_EMAIL);
  await link(page, 'Bring in your client list').click();
  await chooseFile(page, 'Empty.csv', Buffer.from('\n'));
  await expect(page.getByRole('alert')).toContainText('The file is empty.', SLOW);
  await lookEveryWay(page, 'import');

  await chooseFile(page, 'Clients.xlsx', await writeWorkbook(sheet).toBuffer());
  await expect(text(page, /^Line 603/)).toBeVisible(SLOW);
  await expect(text(page, 'Year End is “31 Smarch”')).toBeVisible();
  await lookEveryWay(page, 'import-preview');

  await show(page, 'Columns');
  await button(page, 'What we do: Leave out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Services', exact: true }).click();
  await expect(text(page, 'The file has no Services column')).toHaveCount(0, SLOW);
  await lookEveryWay(page, 'import-columns');
  await show(page, 'Accountants');
  await page.getByRole('switch', { name: 'Add them as accountants' }).click();
  await expect(text(page, 'will have no accountant')).toHaveCount(0, SLOW);
  await lookEveryWay(page, 'import-accountants');

  await button(page, 'Import 600 clients').click();
  await expect(text(page, '600 clients imported')).toBeVisible(SLOW);
  await page.reload();
  await expect(text(page, '600 people not invited yet')).toBeVisible();
  await lookEveryWay(page, 'import-result');

  await link(page, 'Open the work list').click();
  await button(page, 'Who is still outstanding for 31 January?').click();
  const filers = rows.filter((row) => row.includes('Self assessment'));
  expect(filers).toHaveLength(240);
  await expect(text(page, '240 deadlines')).toBeVisible();
  const firstByName = filers.map(([name]) => name).sort()[0];
  await expect(link(page, firstByName).first()).toContainText('31 Jan');
});

test('an admin exports the list, undoes an import, and invites people only when they choose', async ({
  page,
  portal,
}) => {
  await signIn(page, ADMIN_EMAIL);
  await goTo(page, 'Import');
  const list = Buffer.from('Client,Contact,Email\nAcme Ltd,Jo Example,jo@example.test\n');
  async function load() {
    await chooseFile(page, 'Clients.csv', list);
    await button(page, 'Import 1 client').click();
    await expect(text(page, '1 client imported')).toBeVisible(SLOW);
  }
  await load();
  await button(page, 'Undo').click();
  await button(page, 'Undo import').click();
  await expect(text(page, 'What it added has been removed.')).toBeVisible();
  await button(page, 'Import').click();
  await load();

  await button(page, 'Import').click();
  const download = page.waitForEvent('download');
  await button(page, 'Export clients').click();
  const exported = await readFile(await (await download).path());
  expect(Papa.parse(exported.toString()).data[1]).toEqual(
    expect.arrayContaining(['Acme Ltd', 'jo@example.test']),
  );
  await chooseFile(page, 'Exported.csv', exported);
  await expect(text(page, 'there is nothing to import')).toBeVisible();

  await goTo(page, 'People');
  await expect(link(page, 'Jo Example')).toContainText('Not invited');
  await button(page, 'Invite them all').filter({ visible: true }).click();
  await expect(heading(page, 'E-mail 1 person?')).toBeVisible();
  await button(page, 'Send invitations').click();
  await expect(link(page, 'Jo Example')).toContainText('Invited', SLOW);
  expect((await portal.nextMail('jo@example.test')).token).toBeTruthy();
});
