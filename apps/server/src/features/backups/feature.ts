import { MINUTE_MS } from '../../core/clock';
import type { Dependencies } from '../../core/dependencies';
import type { Feature } from '../../http/feature';
import { backUpIfDue } from './schedule';

export function backupFeature(deps: Dependencies): Feature<Record<never, never>> {
  const schedule = deps.settings.backups;
  if (!schedule) return { handlers: {} };
  const stopping = new AbortController();
  let running: Promise<void> | null = null;

  return {
    handlers: {},
    sweeps: [
      {
        name: 'Scheduling backups',
        everyMs: MINUTE_MS,
        // It does not wait for the backup, which would hold up the other sweeps at start, and a shutdown.
        async run() {
          running ??= backUpIfDue(deps, schedule, stopping.signal)
            .catch((error: unknown) => {
              if (!stopping.signal.aborted) deps.log.error('The scheduled backup', error);
            })
            .finally(() => {
              running = null;
            });
        },
      },
    ],
    async close() {
      stopping.abort();
      await running;
    },
  };
}
