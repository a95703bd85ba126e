import { randomUUID } from 'node:crypto';
import type { importRoutes } from '@portal/contract';

import { type Actor, type CasesFor, nothing, type World } from '../../../testing/access-world';

const ADMINS = ['admin', 'otherAdmin'] as const;

function upload() {
  const body = Buffer.from(`Client name\nImported ${randomUUID()} Ltd\n`);
  return { params: { importId: randomUUID() }, query: { fileName: 'Clients.csv' }, body };
}

async function ofNewImport({ portal, actors }: World, actor: Actor = 'admin') {
  const input = upload();
  await portal.as(String(actors[actor].email)).call('startImport', input);
  await portal.catchUp();
  return { params: input.params };
}

export const importCases: CasesFor<typeof importRoutes> = {
  previewImport: { rightful: ADMINS, input: () => ({ query: {}, body: upload().body }) },
  startImport: { rightful: ADMINS, input: upload },
  listImports: {
    rightful: ADMINS,
    async input(world, actor) {
      if (actor === 'admin' || actor === 'otherAdmin') await ofNewImport(world, actor);
      return {};
    },
  },
  getImport: { rightful: ['admin'], input: (world) => ofNewImport(world) },
  undoImport: { rightful: ['admin'], input: (world) => ofNewImport(world) },
  getImportTemplate: { rightful: ADMINS, input: nothing },
  exportClients: { rightful: ADMINS, input: nothing },
};
