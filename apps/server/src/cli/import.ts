import { Command } from 'commander';
import type { ImportOptions } from '../features/import';
import type { CliContext } from './context';

export function importCommand(context: CliContext): Command {
  return new Command('import')
    .description('load companies and their deadlines from a Companies House extract')
    .argument('<file>', 'a CSV file in the layout of the register’s company data')
    .option('--data <dir>', 'the data folder', './data')
    .option('--dry-run', 'check the file and save nothing')
    .option('--json', 'print every row as JSON')
    .action(async (file: string, options: ImportOptions) => {
      const { importFile } = await import('../features/import');
      await importFile(file, options, context);
    });
}
