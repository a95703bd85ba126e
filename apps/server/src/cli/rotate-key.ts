import type { Command } from 'commander';
import type { CliContext } from './context';
import { type DataOptions, dataCommand, withPractice } from './practice';

export function rotateKeyCommand(context: CliContext): Command {
  return dataCommand('rotate-key', 'replace the master key, with the server stopped')
    .option(
      '--new-key-file <file>',
      'write the new key here, and leave the key file or PORTAL_KEY for you to change',
    )
    .action(async (options: DataOptions & { newKeyFile?: string }) => {
      const { whileNoServerRuns } = await import('../cluster/alone');
      const { rotateKey } = await import('../features/backups/rotate-key');
      const { keyFile, oldKeyFile } = await withPractice(
        options,
        context,
        'The key was not fully rotated',
        (deps) => whileNoServerRuns(deps.settings, () => rotateKey(deps, options.newKeyFile)),
      );
      const lines = [
        `The new master key is in ${keyFile}. Save a copy of it now.`,
        oldKeyFile
          ? `The old key is in ${oldKeyFile}, and no longer opens this data.`
          : 'Put it in place of the old key before you start the portal. The old one no longer opens this data.',
        'Backups made until now still open only with the old key: “portal restore FILE --key-file OLD-KEY”.',
        'Make a new backup, and keep the old key for as long as you keep the old backups.',
      ];
      context.stdout.write(`${lines.join('\n')}\n`);
    });
}
