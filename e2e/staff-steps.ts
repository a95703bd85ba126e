import type { Page } from '@playwright/test';
import type { TestPortal } from '@portal/server/testing';
import { button, expect, fill, heading, TEST_PASSWORD } from './fixtures';

export const inDialog = (page: Page, name: string | RegExp) =>
  page.getByRole('dialog').getByRole('button', { name, exact: true });

export async function setUpFirm(page: Page, portal: TestPortal) {
  await page.goto(portal.setUpLink);
  await fill(page, {
    'Firm’s name': 'Example & Co',
    'Your name': 'Example Owner',
    'Your e-mail': 'owner@example.test',
    'Choose a password': TEST_PASSWORD,
  });
  await page.getByRole('checkbox', { name: 'I have saved a copy of the key' }).click();
  await button(page, 'Create the portal').click();
  await expect(heading(page, 'Add your first client')).toBeVisible();
}

export async function chooseFile(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** The button under an invoice's review is busy for a moment when it appears. */
export function confirmInvoice(page: Page, name: string) {
  return button(page, name).and(page.locator('[aria-busy="false"]')).click();
}
