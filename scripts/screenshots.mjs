// Makes the README's pictures from a fresh demo.
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { prepareBrowser } from './lib/browser-tests.mjs';
import { install } from './lib/install.mjs';
import { announce, ROOT } from './lib/programs.mjs';
import { withDemo } from './lib/throwaway-demo.mjs';

const FOLDER = 'docs/pictures';
const PHONE = { width: 390, height: 800 };
const DESKTOP = { width: 1280, height: 800 };

const PICTURES = [
  { name: 'client-dashboard', account: /^client@demo/, viewport: PHONE, ready: 'Waiting for you' },
  {
    name: 'client-checklist',
    account: /^client@demo/,
    viewport: PHONE,
    link: /Send \d+ item/,
    ready: 'Does not apply',
  },
  { name: 'staff-work-list', account: /^accountant@demo/, viewport: DESKTOP, ready: 'Anytown Bakery Ltd' },
];

await install();
const { PORTAL_CHROMIUM: executablePath } = await prepareBrowser();
const { chromium } = await import('@playwright/test');
const { default: sharp } = await import('sharp');
await mkdir(join(ROOT, FOLDER), { recursive: true });

await withDemo(async (url) => {
  const browser = await chromium.launch({ executablePath });
  for (const { name, account, viewport, link, ready } of PICTURES) {
    const page = await browser.newPage({
      viewport,
      deviceScaleFactor: 1.5,
      locale: 'en-GB',
      timezoneId: 'Europe/London',
      reducedMotion: 'reduce',
      serviceWorkers: 'block',
    });
    await page.goto(url);
    await page.getByRole('button', { name: account }).click();
    if (link) {
      await page
        .getByRole('button', { name: /^Show all \d/ })
        .first()
        .click();
      await page.getByRole('link', { name: link }).first().click();
    }
    const content = page.getByText(ready).filter({ visible: true }).first();
    await content.waitFor();
    // Only a fresh load can be waited on until all its requests are answered.
    await page.reload({ waitUntil: 'networkidle' });
    await content.waitFor();
    await page.mouse.move(0, 0);
    await sharp(await page.screenshot())
      .png({ palette: true })
      .toFile(join(ROOT, FOLDER, `${name}.png`));
    await page.close();
    announce(`Made ${FOLDER}/${name}.png`);
  }
  await browser.close();
});
