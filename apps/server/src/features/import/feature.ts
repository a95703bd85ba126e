import type { importRoutes } from '@portal/contract';
import { SECOND_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import { transact } from '../../core/transaction';
import type { Feature } from '../../http/feature';
import { sendQueuedInvitations } from '../people';
import { exportClients } from './export/export-clients';
import { template } from './export/template';
import { importJob, startImport, startUndoing } from './import-job';
import { forgetOldImports, getImport, listImports, toSummary } from './imports';
import type { Uploads } from './uploads';

export function importFeature(deps: Dependencies): Feature<typeof importRoutes> {
  let opened: Promise<Uploads> | undefined;
  function uploads(): Promise<Uploads> {
    opened ??= import('./uploads').then(({ Uploads }) => new Uploads(deps));
    return opened;
  }

  return {
    handlers: {
      previewImport: async ({ caller, query, request }) =>
        (await uploads()).preview(request, caller.firmId, query),

      async startImport({ caller, params, query: { fileName, columns, ...choices }, request }) {
        const { rows } = await (await uploads()).read(request, columns);
        return toSummary(
          await startImport(deps, caller, { ...params, fileName, rows, choices }),
          deps.clock.now(),
        );
      },

      listImports: async ({ caller }) => ({
        items: await listImports({ ...deps, now: deps.clock.now() }, caller.firmId),
        nextCursor: null,
      }),

      getImport: ({ caller, params }) =>
        getImport({ ...deps, now: deps.clock.now() }, caller.firmId, params.importId),

      undoImport: ({ caller, params }) =>
        transact(deps, caller.userId, (tx) => startUndoing(tx, caller.firmId, params.importId)),

      getImportTemplate: template,

      exportClients: ({ caller }) => exportClients(deps, caller),
    },
    jobs: [importJob],
    nightly: [forgetOldImports],
    sweeps: [{ name: 'Sending invitations', everyMs: 2 * SECOND_MS, run: () => sendQueuedInvitations(deps) }],
    close: async () => (await opened)?.close(),
  };
}
