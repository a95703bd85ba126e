import { createHash } from 'node:crypto';
import type { Page } from '@playwright/test';
import { ADMIN_EMAIL, button, TEST_PASSWORD } from './fixtures';

export const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

/** Enough of a PDF to be accepted as one, holding these words in the clear. */
export function pdfFile(name: string, words = name, sizeBytes = 2000) {
  return { name, mimeType: 'application/pdf', buffer: Buffer.alloc(sizeBytes, `%PDF-1.7\n% ${words}\n`) };
}

/** With the sheet of sources open, picks these files. */
export async function pick(page: Page, files) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, /^Pick PDF or photo/).click();
  await (await chooser).setFiles(files, { timeout: 60_000 });
}

/** What the server holds for an entity, with the bytes that it gives back. */
export async function storedDocuments(portal, entityId: string) {
  const { accessToken } = await portal.anonymous.call('signIn', {
    body: { email: ADMIN_EMAIL, password: TEST_PASSWORD },
  });
  const { items } = await portal.as(ADMIN_EMAIL).call('listDocuments', { params: { entityId }, query: {} });
  return Promise.all(
    items.map(async (document) => {
      const reply = await fetch(`${portal.url}/api/documents/${document.id}/content`, {
        headers: { authorization: `Bearer ${accessToken}` },
      });
      return { ...document, bytes: Buffer.from(await reply.arrayBuffer()) };
    }),
  );
}
