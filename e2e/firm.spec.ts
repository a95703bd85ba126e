import { readFile } from 'node:fs/promises';
import { ADMIN_EMAIL, button, expect, field, goTo, signIn, test, text } from './fixtures';
import { lookEveryWay } from './look';

test('an admin chooses the firm’s colour, and reads and exports the audit log', async ({ page, portal }) => {
  await portal.addEntity({ name: 'Alder Ltd' });
  await portal.addEntity({ name: 'Birch Ltd' });
  await signIn(page, ADMIN_EMAIL, { path: '/staff/firm' });
  await button(page, 'Your own colour').click();
  await field(page, 'Colour code').fill('yellow');
  await button(page, 'Save').click();
  await expect(text(page, /six letters and digits/)).toBeVisible();
  await field(page, 'Colour code').fill('7a1f4e');
  await button(page, 'Save').click();
  await expect(button(page, 'Add details')).toHaveCSS('background-color', 'rgb(122, 31, 78)');
  await lookEveryWay(page, 'firm-colour');

  await goTo(page, 'Audit log');
  await expect(text(page, 'Firm colour changed')).toBeVisible();
  await expect(text(page, 'Birch Ltd')).toBeVisible();
  await lookEveryWay(page, 'audit-log');
  await button(page, 'Client: All clients').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Alder Ltd/ })
    .click();
  await page.reload();
  await expect(text(page, 'Client added')).toHaveCount(1);
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  const csv = await readFile(await (await download).path(), 'utf8');
  expect([csv.includes('Alder Ltd'), csv.includes('Birch Ltd')]).toEqual([true, false]);
});

test('a calendar link is made in Settings, and stopped there', async ({ page, portal }) => {
  const client = await portal.addClient();
  await portal.addObligation({ entityId: client.personalEntityId });
  await signIn(page, client.email, { path: '/account' });
  await button(page, 'Make a calendar link').click();
  const url = await page.getByTestId('copy-text').innerText();
  expect(await (await fetch(url)).text()).toContain('SUMMARY:Submit VAT return');
  await lookEveryWay(page, 'calendar-link');
  await button(page, 'Close').click();
  await button(page, 'Stop the link').click();
  await button(page, 'Stop link').click();
  await expect(button(page, 'Make a calendar link')).toBeVisible();
  expect((await fetch(url)).status).toBe(404);
});
