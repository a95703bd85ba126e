import { counted } from '@portal/domain';
import type { Command } from 'commander';
import { CommandError } from '../core/errors';
import type { CliContext } from './context';
import { type DataOptions, dataCommand, withPractice } from './practice';

const PROGRESS_EVERY_CLIENTS = 100;

export function exportCommand(context: CliContext): Command {
  function showProgress(done: number, count: number): void {
    if (done % PROGRESS_EVERY_CLIENTS === 0) context.stderr.write(`${done} of ${count} clients…\n`);
  }

  return dataCommand(
    'export',
    'write every record as CSV, and every file unencrypted, for a firm that leaves',
  )
    .argument('<folder>', 'a new or empty folder')
    .action(async (folder: string, options: DataOptions) => {
      const { exportFirm } = await import('../features/export/export-firm');
      const { clientCount, fileCount, sheetCount, problems } = await withPractice(
        options,
        context,
        'The export failed',
        (deps) => exportFirm(deps, folder, showProgress),
      );
      context.stdout.write(
        `Exported ${counted(clientCount, 'client')} to ${folder}: ${counted(sheetCount, 'sheet')} and ${counted(fileCount, 'file')}.\n` +
          'Nothing in it is encrypted. Keep it somewhere safe.\n',
      );
      if (problems.length === 0) return;
      throw new CommandError(
        [`The export lacks ${counted(problems.length, 'file')}.`, ...problems].join('\n'),
      );
    });
}
