import { test as base, expect, type Page } from '@playwright/test';
import {
  startTestPortal,
  TEST_PASSWORD,
  type TestPortal,
  type TestPortalOptions,
} from '@portal/server/testing';

export { ADMIN_EMAIL, TEST_PASSWORD } from '@portal/server/testing';
export { expect };

export const PHONE = { width: 390, height: 844 };

/** Collects crashes and console errors. A refused or failed request is the test's own business. */
export function watchForErrors(page: Page, errors: string[]) {
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    const isNetwork = /^(Failed to load resource|WebSocket connection)/.test(message.text());
    if (message.type() === 'error' && !isNetwork) errors.push(message.text());
  });
}

interface Fixtures {
  portalOptions: TestPortalOptions;
  portal: TestPortal;
  /** A page in another browser, with no cookies or storage. */
  anotherBrowser: () => Promise<Page>;
  errors: string[];
}

export const test = base.extend<Fixtures>({
  portalOptions: [{}, { option: true }],
  async portal({ portalOptions }, use, testInfo) {
    const portal = await startTestPortal(portalOptions);
    await use(portal);
    if (portal.logged.length > 0) await testInfo.attach('server log', { body: portal.logged.join('') });
    await portal.close();
  },
  baseURL: ({ portal }, use) => use(portal.url),
  errors: [
    async ({ page }, use) => {
      const errors: string[] = [];
      watchForErrors(page, errors);
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  async anotherBrowser({ browser, errors }, use) {
    const pages: Page[] = [];
    await use(async () => {
      const page = await (await browser.newContext()).newPage();
      watchForErrors(page, errors);
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
  },
});

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, label: string) => page.getByLabel(label, { exact: true });
export const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name });
export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

/** Screens under the one in front stay in the page, hidden. */
export const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });

export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

export async function signIn(page: Page, email: string, { path = '/', password = TEST_PASSWORD } = {}) {
  await page.goto(path);
  await fill(page, { 'E-mail': email, Password: password });
  await button(page, 'Sign in').click();
  await expect(page.getByRole('navigation')).toBeVisible();
}

export async function switchTo(page: Page, name: string) {
  await button(page, /Switch company$/).click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

/** Opens a destination from the sidebar, the tabs or a phone's "More". */
export async function goTo(page: Page, name: string) {
  const inNavigation = (label: string) =>
    page.getByRole('navigation').getByRole('link', { name: label, exact: true });
  await page.getByRole('navigation').waitFor();
  if (await inNavigation(name).isVisible()) return inNavigation(name).click();
  await inNavigation('More').click();
  await page.getByRole('main').getByRole('link', { name, exact: true }).click();
}
