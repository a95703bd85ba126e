import { counted } from '@portal/domain';
import type { Command } from 'commander';
import type { Dependencies } from '../core/dependencies';
import { asCommandError, CommandError } from '../core/errors';
import type { CliContext } from './context';
import { type DataOptions, dataCommand, withPractice } from './practice';

interface Finding {
  problems: string[];
  whenWhole: string;
}

async function verify(deps: Dependencies, { stdout, stderr }: CliContext): Promise<void> {
  const { verifyAuditLog } = await import('../features/audit-log/verify');
  const { checkFiles, findDatabaseProblems } = await import('../features/backups/verify');
  const checks: Record<string, () => Promise<Finding>> = {
    'the database': async () => ({
      problems: await findDatabaseProblems(deps),
      whenWhole: 'The database is whole.',
    }),
    async 'the stored files'() {
      const { count, problems } = await checkFiles(deps);
      return { problems, whenWhole: `The stored files are whole: ${counted(count, 'file')}.` };
    },
    'the audit log': async () => ({
      problems: [],
      whenWhole: `The audit log is whole: ${counted(await verifyAuditLog(deps), 'row')}.`,
    }),
  };

  let problemCount = 0;
  for (const [subject, check] of Object.entries(checks)) {
    const { problems, whenWhole } = await check().catch((error: unknown) => ({
      problems: [asCommandError(error, `Could not check ${subject}`).message],
      whenWhole: '',
    }));
    if (problems.length === 0) stdout.write(`${whenWhole}\n`);
    for (const problem of problems) stderr.write(`${problem}\n`);
    problemCount += problems.length;
  }
  if (problemCount > 0) throw new CommandError(`Found ${counted(problemCount, 'problem')}.`);
}

export function verifyCommand(context: CliContext): Command {
  return dataCommand('verify', 'check the database, every stored file and the audit log').action(
    (options: DataOptions) =>
      withPractice(options, context, 'The check failed', (deps) => verify(deps, context)),
  );
}
