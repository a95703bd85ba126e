import { Command, CommanderError } from 'commander';
import { CommandError } from '../core/errors';
import { backupCommand } from './backup';
import type { CliContext } from './context';
import { demoCommand } from './demo';
import { exportCommand } from './export';
import { importCommand } from './import';
import { recoverAdminCommand } from './recover-admin';
import { resetTwoFactorCommand } from './reset-two-factor';
import { restoreCommand } from './restore';
import { rotateKeyCommand } from './rotate-key';
import { serveCommand } from './serve';
import { verifyCommand } from './verify';

/** Runs `portal` with the arguments after its name, and resolves to the exit code. */
export async function runPortal(argv: readonly string[], context: CliContext): Promise<number> {
  const program = new Command('portal').description('A client portal for a UK accounting practice');
  program.addCommand(serveCommand(context));
  program.addCommand(demoCommand(context));
  program.addCommand(importCommand(context));
  program.addCommand(backupCommand(context));
  program.addCommand(restoreCommand(context));
  program.addCommand(verifyCommand(context));
  program.addCommand(exportCommand(context));
  program.addCommand(rotateKeyCommand(context));
  program.addCommand(recoverAdminCommand(context));
  program.addCommand(resetTwoFactorCommand(context));

  for (const command of [program, ...program.commands]) {
    command.exitOverride().configureOutput({
      writeOut: (text) => context.stdout.write(text),
      writeErr: (text) => context.stderr.write(text),
    });
  }
  try {
    await program.parseAsync(argv, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    if (!(error instanceof CommandError)) throw error;
    context.stderr.write(`error: ${error.message}\n`);
    return 1;
  }
}
