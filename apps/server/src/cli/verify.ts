import { Command } from 'commander';
import type { CliContext } from './context';

export function verifyCommand({ clock, env, stdout, stderr }: CliContext): Command {
  return new Command('verify')
    .description('check that no row of the audit log has been edited or removed')
    .option('--data <dir>', 'the data folder', './data')
    .action(async (options: { data: string }) => {
      const { openDependencies } = await import('../core/dependencies');
      const { readSettings } = await import('../core/settings');
      const { verifyAuditLog } = await import('../features/audit-log/verify');

      const deps = await openDependencies(readSettings(options, env), { kind: 'existing', clock, stderr });
      const rowCount = await verifyAuditLog(deps).finally(() => deps.db.destroy());
      stdout.write(`The audit log is whole: ${rowCount.toLocaleString('en-GB')} rows.\n`);
    });
}
