import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync } from 'node:fs';
import { request } from 'node:http';
import { join, relative } from 'node:path';
import { json } from 'node:stream/consumers';
import { samplePdf, TEST_PASSWORD } from '../../../testing';
import { openPortal } from '../../../testing/vitest';

export const sha256 = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');
export const of = ({ id }: { id: string }) => ({ params: { documentId: id } });

export function filesUnder(folder: string): string[] {
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => relative(folder, join(entry.parentPath, entry.name)))
    .sort();
}

/** A company with two directors, of whom `client` does the uploading. */
export async function filing() {
  const portal = await openPortal();
  const person = await portal.addClient();
  const coDirector = await portal.addClient();
  const entity = await portal.addEntity({ clientIds: [person.id, coDirector.id] });
  const client = portal.as(person.email);
  const details = {
    entityId: entity.id,
    title: 'Receipt',
    category: 'receipts',
    taxYear: '2026-27',
  } as const;
  const start = (changes = {}, api = client, id = randomUUID()) =>
    api.call('createDocument', { ...of({ id }), body: { ...details, ...changes } });

  return {
    portal,
    person,
    entity,
    details,
    client,
    director: portal.as(coDirector.email),
    staff: portal.admin,
    start,
    async upload(bytes: Uint8Array = samplePdf(), changes = {}, api = client) {
      return api.call('uploadContent', { ...of(await start(changes, api)), body: bytes });
    },
    async list(query = {}, api = client, entityId = entity.id) {
      return (await api.call('listDocuments', { params: { entityId }, query })).items;
    },
    storedFiles: () => filesUnder(join(portal.dataDir, 'files')),
    partialFiles: () => filesUnder(join(portal.dataDir, 'incoming')),
    pathOf: ({ storageKey }: { storageKey: string }) => join(portal.dataDir, 'files', storageKey),

    /** An upload whose bytes the test writes itself. */
    async openUpload({ id }: { id: string }, headers = {}) {
      const { accessToken } = await portal.anonymous.call('signIn', {
        body: { email: person.email, password: TEST_PASSWORD },
      });
      const sending = request(`${portal.url}/api/documents/${id}/content`, {
        method: 'PUT',
        agent: false,
        headers: { authorization: `Bearer ${accessToken}`, ...headers },
      });
      const answer = new Promise((resolve) => {
        sending.on('error', (error) => resolve({ error }));
        sending.on('response', async (response) =>
          resolve({ status: response.statusCode, ...((await json(response)) as object) }),
        );
      });
      return { sending, answer };
    },
  };
}
