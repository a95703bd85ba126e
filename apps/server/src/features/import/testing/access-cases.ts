import { randomUUID } from 'node:crypto';
import type { importRoutes } from '@portal/contract';
import { ADMIN_EMAIL } from '../../../testing';
import { type CasesFor, nothing, type World } from '../../../testing/access-world';

const ADMINS = ['admin', 'otherAdmin'] as const;

function upload() {
  const body = Buffer.from(`Client name\nImported ${randomUUID()} Ltd\n`);
  return { params: { importId: randomUUID() }, query: { fileName: 'Clients.csv' }, body };
}

async function ofNewImport({ portal }: World) {
  const input = upload();
  await portal.as(ADMIN_EMAIL).call('startImport', input);
  await portal.catchUp();
  return { params: input.params };
}

export const importCases: CasesFor<typeof importRoutes> = {
  previewImport: { rightful: ADMINS, input: () => ({ query: {}, body: upload().body }) },
  startImport: { rightful: ADMINS, input: upload },
  listImports: { rightful: ADMINS, input: nothing },
  getImport: { rightful: ['admin'], input: ofNewImport },
  undoImport: { rightful: ['admin'], input: ofNewImport },
  getImportTemplate: { rightful: ADMINS, input: nothing },
  exportClients: { rightful: ADMINS, input: nothing },
};
