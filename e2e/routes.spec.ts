import { fileURLToPath } from 'node:url';
import { addOneOfEverything } from '../apps/server/src/testing/one-of-everything';
import { expect, heading, signIn, test, text } from './fixtures';
import { lookEveryWay } from './look';
import { FAILURES, ROLES, ROUTES_WITH_CASES, routesIn, visitsOf } from './route-cases';

test.use({ permissions: ['camera', 'microphone'], portalOptions: { gateway: 'local' } });

/** As the browser's Forward does, with no reload. */
function moveTo(page, path: string) {
  return page.evaluate((to) => {
    history.pushState(null, '', to);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}

test('every route of the app has a case', () => {
  const folder = fileURLToPath(new URL('../apps/app/src/app', import.meta.url));
  expect(ROUTES_WITH_CASES).toEqual(routesIn(folder));
});

for (const role of [...ROLES, 'visitor']) {
  test(`every route opens for the ${role} and is accessible, or leads home`, async ({ page, portal }) => {
    test.setTimeout(900_000);
    const { ids, emails } = await addOneOfEverything(portal);
    await (role === 'visitor' ? page.goto('/') : signIn(page, emails[role]));
    await page.getByRole('heading', { level: 1 }).waitFor();

    for (const { route, path, title, isAllowed, isPublic } of visitsOf(role, ids)) {
      await test.step(route, async () => {
        await moveTo(page, path);
        await expect(page).toHaveURL(({ pathname }) => (pathname === path) === isAllowed);
        await expect(heading(page, title).first()).toBeVisible();
        await expect(page.getByRole('progressbar', { name: /^(Loading|Opening)$/ })).toHaveCount(0);
        // The ways in look the same to everyone.
        if (isAllowed && (!isPublic || role === 'visitor')) {
          await lookEveryWay(page, `route-${role}${route.replace(/\W+/g, '-')}`);
        }
        await expect(text(page, FAILURES)).toHaveCount(0);
      });
    }
  });
}
