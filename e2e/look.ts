import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from './fixtures';

/** Checks what is showing at both widths and in both themes, and saves pictures if PORTAL_SCREENSHOTS names a folder. */
export async function lookEveryWay(page, name: string) {
  const folder = process.env.PORTAL_SCREENSHOTS;
  const viewport = page.viewportSize();
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  for (const [width, height] of [
    [390, 844],
    [1280, 800],
  ]) {
    await page.setViewportSize({ width, height });
    // A change of theme in the same frame as a resize does not reach the app.
    await page.evaluate(
      () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
    );
    for (const [colorScheme, ink] of Object.entries({
      dark: 'rgb(233, 237, 240)',
      light: 'rgb(23, 33, 43)',
    })) {
      await page.emulateMedia({ colorScheme });
      await expect(page.getByRole('heading').last()).toHaveCSS('color', ink);
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      const faults = violations.map(
        ({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html.slice(0, 200))}`,
      );
      expect.soft(faults, `${name} at ${width} px, ${colorScheme}`).toEqual([]);
      expect.soft(await page.evaluate(() => document.body.scrollWidth - innerWidth), name).toBe(0);
      if (folder) await page.screenshot({ path: join(folder, `${width}-px-${colorScheme}`, `${name}.png`) });
    }
  }
  await page.setViewportSize(viewport);
}
