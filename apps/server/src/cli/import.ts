import { Command } from 'commander';
import type { ImportOptions } from '../features/import/import-file';
import type { CliContext } from './context';

export function importCommand(context: CliContext): Command {
  return new Command('import')
    .description('load clients, their people and their deadlines from a list')
    .argument('<file>', 'a client list or Companies House extract, as CSV or XLSX')
    .option('--data <dir>', 'the data folder', './data')
    .option('--dry-run', 'check the file and save nothing')
    .option('--json', 'print every row as JSON')
    .option('--add-staff', 'add accountants whom the file gives by e-mail address')
    .action(async (file: string, options: ImportOptions) => {
      const { importFile } = await import('../features/import/import-file');
      await importFile(file, options, context);
    });
}
