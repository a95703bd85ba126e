import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, PHONE } from './fixtures';

const DESKTOP = { width: 1280, height: 800 };

const THEMES = [
  // A theme changes nothing but colours, so one pass of the other rules serves both.
  { colorScheme: 'dark', ink: 'rgb(233, 237, 240)', runOnly: ['color-contrast', 'link-in-text-block'] },
  { colorScheme: 'light', ink: 'rgb(23, 33, 43)' },
];

async function accessFaults(page, runOnly?: string[]) {
  // Loading axe takes longer than most scans, so a page that has it is given an empty script.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .options({ resultTypes: ['violations'], runOnly })
    .setLegacyMode()
    .analyze();
  return violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200))}`);
}

/** Checks what is showing at both widths and in both themes, and saves pictures if PORTAL_SCREENSHOTS names a folder. */
export async function lookEveryWay(page, name: string) {
  const folder = process.env.PORTAL_SCREENSHOTS;
  const viewport = page.viewportSize();
  for (const { width, height } of [PHONE, DESKTOP]) {
    await page.setViewportSize({ width, height });
    // A change of theme in the same frame as a resize does not reach the app.
    await page.evaluate(
      () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
    );
    await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    for (const { colorScheme, ink, runOnly } of THEMES) {
      await page.emulateMedia({ colorScheme });
      await expect(page.getByRole('heading').last()).toHaveCSS('color', ink);
      expect.soft(await accessFaults(page, runOnly), `${name} at ${width} px, ${colorScheme}`).toEqual([]);
      expect.soft(await page.evaluate(() => document.body.scrollWidth - innerWidth), name).toBe(0);
      if (folder) await page.screenshot({ path: join(folder, `${width}-px-${colorScheme}`, `${name}.png`) });
    }
  }
  await page.setViewportSize(viewport);
}
