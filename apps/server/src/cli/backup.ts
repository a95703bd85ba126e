import { counted } from '@portal/domain';
import type { Command } from 'commander';
import { CommandError } from '../core/errors';
import type { CliContext } from './context';
import { type DataOptions, dataCommand, withPractice } from './practice';

export function backupCommand(context: CliContext): Command {
  return dataCommand('backup', 'write the database and every file to one encrypted archive')
    .argument('<file>', 'the archive to make')
    .action(async (file: string, options: DataOptions) => {
      const { backUpTo, describeLostFiles } = await import('../features/backups/run-backup');
      const { rowCount, fileCount, sizeBytes, lostFiles } = await withPractice(
        options,
        context,
        'The backup failed',
        (deps) => backUpTo(deps, file),
      );
      const size = `${(sizeBytes / 1024 ** 2).toFixed(1)} MB`;
      context.stdout.write(
        `Backed up ${counted(rowCount, 'row')} and ${counted(fileCount, 'file')} to ${file} (${size}).\n` +
          'It opens only with the master key, so keep a copy of that somewhere else.\n',
      );
      if (lostFiles.length > 0)
        throw new CommandError([describeLostFiles(lostFiles), ...lostFiles].join('\n'));
    });
}
