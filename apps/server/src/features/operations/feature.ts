import type { operationRoutes } from '@portal/contract';
import { LRUCache } from 'lru-cache';
import { SECOND_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';
import { StorageUnavailableError } from '../../ports/storage';
import { relayFor } from '../calls/turn-credentials';
import { serveAppLinks } from './app-links';
import { canReachFiles, systemStatus } from './status';
import { sendTestMail } from './test-mail';

export function operationFeature(deps: Dependencies): Feature<typeof operationRoutes> {
  // Anyone may ask for readiness, and a bucket charges for each request.
  const probes = new LRUCache<'files', boolean>({
    max: 1,
    ttl: 2 * SECOND_MS,
    fetchMethod: () => canReachFiles(deps),
  });
  return {
    endpoints: (app) => serveAppLinks(app, deps.settings),
    handlers: {
      async getReadiness() {
        await deps.db.selectFrom('installation').select('id').execute();
        if (!(await probes.fetch('files')))
          throw new StorageUnavailableError('The file store is not answering.');
        return { status: 'ok' };
      },

      getSystemStatus: () => systemStatus(deps),

      sendTestMail: ({ caller }) => sendTestMail(deps, caller),

      createRelayPass: async ({ caller }) => relayFor(deps, caller.userId, deps.clock.now().toISOString()),
    },
  };
}
