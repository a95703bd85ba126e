import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test as base, signIn } from './fixtures';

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
