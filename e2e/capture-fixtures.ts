import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, signIn } from './fixtures';

const samples = process.env.PORTAL_SAMPLES;

/** An outside sample file. A test that asks for one is skipped without them. */
export function sample(name: string) {
  base.skip(!samples, 'PORTAL_SAMPLES is not set');
  return readFileSync(join(samples, 'files', name));
}

/** A client of one company, signed in and looking at Documents. */
export const test = base.extend<{ client: { email: string; entityId: string } }>({
  async client({ page, portal }, use) {
    const company = await portal.addEntity({ name: 'Alder Ltd' });
    const { email } = await portal.addClient({ entityIds: [company.id] });
    await signIn(page, email);
    await page.goto('/documents');
    await use({ email, entityId: company.id });
  },
});

/** Checks what is showing at both widths and in both themes, and saves pictures if PORTAL_SCREENSHOTS names a folder. */
export async function lookEveryWay(page, name: string) {
  const folder = process.env.PORTAL_SCREENSHOTS;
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
      if (folder) await page.screenshot({ path: join(folder, `${width}-px-${colorScheme}`, `${name}.png`) });
    }
  }
}
