import { ADMIN_EMAIL, button, expect, fill, goTo, heading, signIn, TEST_PASSWORD, test } from './fixtures';

const SCREENS = '**/_expo/**/screens-*.js';

async function signInWithoutScreens(page) {
  await page.goto('/staff/people');
  await fill(page, { 'E-mail': ADMIN_EMAIL, Password: TEST_PASSWORD });
  await button(page, 'Sign in').click();
  await expect(heading(page, 'The portal didn’t finish loading')).toBeVisible();
}

test('sign-in works before the other screens arrive, and a failure to fetch them can be tried again', async ({
  page,
}) => {
  await page.route(SCREENS, (route) => route.abort());
  await signInWithoutScreens(page);
  await page.evaluate(() => Object.assign(window, { isSamePage: true }));

  await page.unroute(SCREENS);
  await button(page, 'Try again').click();
  await expect(heading(page, 'People')).toBeVisible();
  expect(await page.evaluate('window.isSamePage')).toBe(true);
});

test('a page left open through an upgrade loads the new release, still signed in', async ({ page }) => {
  let loads = 0;
  page.on('request', (request) => {
    if (request.isNavigationRequest()) loads++;
  });
  await page.route(SCREENS, (route) => (loads === 1 ? route.fulfill({ status: 404 }) : route.continue()));
  await signInWithoutScreens(page);

  await button(page, 'Try again').click();
  await expect(heading(page, 'People')).toBeVisible();
  expect(loads).toBe(2);
});

test('once signed in, a screen that was never opened needs no more script', async ({ page }) => {
  await signIn(page, ADMIN_EMAIL);
  await page.route('**/*.js', (route) => route.abort());
  await goTo(page, 'People');
  await expect(heading(page, 'People')).toBeVisible();
});
