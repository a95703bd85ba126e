import { cacheHolds } from './device';
import { button, expect, fill, heading, link, signIn, TEST_PASSWORD, test } from './fixtures';
import { banner } from './offline-steps';

const DAY_MS = 24 * 60 * 60 * 1000;
const REFRESH = '**/api/sessions/refresh';
const task = (page) => link(page, 'Submit VAT return by 7 Aug');

let company: { id: string };

test.beforeEach(async ({ page, portal }) => {
  company = await portal.addEntity({ name: 'Alder Ltd' });
  const client = await portal.addClient({ email: 'client@example.test', entityIds: [company.id] });
  await portal.addObligation({ entityId: company.id, dueDate: '2027-08-07' });
  await signIn(page, client.email);
  await expect(task(page)).toBeVisible();
});

test('the refresh token is out of the reach of scripts', async ({ page, context }) => {
  const [cookie] = await context.cookies();
  expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict', path: '/api/sessions/refresh' });
  expect(await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))).not.toContain(
    cookie.value,
  );
});

test('two tabs that refresh at once both stay signed in', async ({ page, context, portal }) => {
  const tab = await context.newPage();
  for (let day = 0; day < 3; day++) {
    portal.clock.advance(DAY_MS);
    await Promise.all([page.goto('/dashboard'), tab.goto('/dashboard')]);
    await expect(task(page)).toBeVisible();
    await expect(task(tab)).toBeVisible();
  }
});

test('a refresh whose reply was lost is repeated the next day', async ({ page, context, portal }) => {
  const [cookie] = await context.cookies();
  await page.route(REFRESH, async (route) => {
    // Sent from outside the browser, so that the new cookie never reaches it.
    const headers = {
      'content-type': 'application/json',
      origin: portal.url,
      cookie: `${cookie.name}=${cookie.value}`,
    };
    await fetch(route.request().url(), { method: 'POST', headers, body: route.request().postData() });
    await route.abort();
  });
  await page.reload();
  await expect(banner(page)).toBeVisible();
  await page.goto('about:blank');
  await page.unrouteAll({ behavior: 'wait' });
  expect((await context.cookies())[0].value).toBe(cookie.value);

  portal.clock.advance(DAY_MS);
  await page.goto('/');
  await expect(task(page)).toBeVisible();
});

const OBSTACLES = {
  'no connection': (route) => route.abort(),
  'a 503': (route) => route.fulfill({ status: 503, body: 'Service Unavailable' }),
  'a Wi-Fi login page': (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Log in to the Wi-Fi</h1>' }),
  'a proxy’s 401': (route) => route.fulfill({ status: 401, json: { error: 'unauthorised' } }),
};

for (const [obstacle, answer] of Object.entries(OBSTACLES)) {
  test(`after 90 days away, ${obstacle} keeps the session and the cache, and offers Retry`, async ({
    page,
    portal,
  }) => {
    await cacheHolds(page, 'Last quarter');
    portal.clock.advance(90 * DAY_MS);
    let isBlocked = true;
    await page.route('**/api/**', (route) => {
      // The live channel would recover by itself, and Retry is what is being tried here.
      const isHeldBack = isBlocked || route.request().url().endsWith('/live-tickets');
      return isHeldBack ? answer(route) : route.fallback();
    });
    await page.reload();
    await expect(banner(page)).toBeVisible();
    await expect(task(page)).toBeVisible();

    await portal.addObligation({ entityId: company.id, dueDate: '2027-11-07' });
    isBlocked = false;
    await banner(page).getByRole('button', { name: 'Retry' }).click();
    await expect(link(page, 'Submit VAT return by 7 Nov')).toBeVisible();
  });
}

test('a stopped server leaves the data on screen, and changes arrive once it is back', async ({
  page,
  portal,
}) => {
  await portal.stop();
  await expect(banner(page)).toBeVisible();
  await expect(task(page)).toBeVisible();

  await portal.restart();
  await portal.addObligation({ entityId: company.id, dueDate: '2027-11-07' });
  await expect(link(page, 'Submit VAT return by 7 Nov')).toBeVisible();
  await expect(banner(page)).toHaveCount(0);
});

test('a browser that cleared its storage but kept its cookie stays signed in', async ({ page }) => {
  await page.evaluate(() => localStorage.clear());
  await page.reload();
  await expect(task(page)).toBeVisible();
});

test('signing out ends every tab, and the next person sees nothing of the last', async ({
  page,
  context,
  portal,
}) => {
  const tab = await context.newPage();
  await tab.goto('/');
  await expect(task(tab)).toBeVisible();

  await link(page, 'Settings').click();
  await button(page, 'Sign out').click();
  await expect(heading(tab, 'Sign in')).toBeVisible();
  await expect.poll(() => context.cookies()).toEqual([]);

  const next = await portal.addClient();
  await page.route('**/api/entities?*', () => {});
  await fill(page, { 'E-mail': next.email, Password: TEST_PASSWORD });
  await button(page, 'Sign in').click();
  await expect(heading(page, 'Dashboard')).toBeVisible();
  await expect(page.getByText(/Alder|VAT/)).toHaveCount(0);
});

test('signing out with no connection ends every tab, and reaches the server later', async ({
  page,
  context,
}) => {
  const tab = await context.newPage();
  await tab.goto('/');
  await expect(task(tab)).toBeVisible();
  await link(page, 'Settings').click();
  await context.setOffline(true);
  await button(page, 'Sign out').click();
  await expect(heading(page, 'Sign in')).toBeVisible();
  await expect(heading(tab, 'Sign in')).toBeVisible();
  expect(await context.cookies()).toHaveLength(1);

  await context.setOffline(false);
  await expect.poll(() => context.cookies()).toEqual([]);
  await page.goto('/dashboard');
  await expect(heading(page, 'Sign in')).toBeVisible();
});
