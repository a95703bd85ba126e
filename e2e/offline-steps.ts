import { cacheHolds } from './device';
import { pick } from './files';
import { button, signIn } from './fixtures';

export const banner = (page) => page.getByRole('alert').filter({ hasText: 'Offline' });

export async function clientOfAlder(page, portal) {
  const company = await portal.addEntity({ name: 'Alder Ltd' });
  const client = await portal.addClient({ name: 'Jo Example', entityIds: [company.id] });
  await portal.addObligation({ entityId: company.id, dueDate: '2027-08-07' });
  await portal.addDocument({ entityId: company.id, title: 'March statement' });
  await signIn(page, client.email);
  await cacheHolds(page, 'March statement');
  return { company, client };
}

export async function queue(page, file) {
  await button(page, 'Add').click();
  await pick(page, file);
  await button(page, 'Send').click();
}
