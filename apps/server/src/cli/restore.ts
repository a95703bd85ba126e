import { counted } from '@portal/domain';
import type { Command } from 'commander';
import { readSettings } from '../core/settings';
import type { CliContext } from './context';
import { type DataOptions, dataCommand } from './practice';

export function restoreCommand({ clock, env, stdout, stderr }: CliContext): Command {
  return dataCommand('restore', 'check an archive, move the present data aside, and restore it')
    .argument('<file>', 'an archive made by “portal backup”')
    .option('--key-file <file>', 'the master key that it was made under, if that is not the one in use')
    .action(async (file: string, options: DataOptions & { keyFile?: string }) => {
      const { restoreBackup } = await import('../features/backups/restore/restore');
      const { describeLostFiles } = await import('../features/backups/run-backup');
      const settings = readSettings(options, env);
      const restored = await restoreBackup(file, settings, options.keyFile, { clock, stderr });
      const { archive, setAside } = restored;
      const { rowCount, fileCount, madeAt, lostFiles } = archive;
      stdout.write(
        `Restored ${counted(rowCount, 'row')} and ${counted(fileCount, 'file')}, as they stood at ${madeAt}.\n`,
      );
      if (options.keyFile) {
        const place = settings.masterKey ? 'PORTAL_KEY' : settings.keyFile;
        stdout.write(
          restored.isUnderAnotherKey
            ? `The data is now under the key in ${place}, not the one that you gave. New backups need that key, so keep a copy.\n`
            : `The key that you gave is the master key, and is in ${place}.\n`,
        );
      }
      if (setAside.length > 0) {
        stdout.write(`What was there is now in ${setAside.join(' and ')}. Delete it once you are sure.\n`);
      }
      if (lostFiles.length > 0) stderr.write(`${[describeLostFiles(lostFiles), ...lostFiles].join('\n')}\n`);
    });
}
