import type { Command } from 'commander';
import { CommandError } from '../core/errors';
import type { CliContext } from './context';
import { type DataOptions, dataCommand, withPractice } from './practice';

export function resetTwoFactorCommand(context: CliContext): Command {
  return dataCommand('reset-two-factor', 'remove the second factor of an admin whom no other admin can help')
    .argument('<email>', 'the address that they sign in with')
    .action(async (email: string, options: DataOptions) => {
      const { transact } = await import('../core/transaction');
      const { findSecondFactor, findUserByEmail } = await import('../features/sign-in');
      const { resetTwoFactor } = await import('../features/account');

      await withPractice(options, context, 'Nothing was changed', (deps) =>
        transact(deps, null, async (tx) => {
          const user = await findUserByEmail(tx.db, email.trim().toLowerCase());
          if (!user) throw new CommandError(`Nobody has the address ${email}.`);
          if (!(await findSecondFactor(tx.db, user.id))) {
            throw new CommandError(`${email} does not use two-factor sign-in.`);
          }
          await resetTwoFactor(tx, deps, user);
        }),
      );
      context.stdout.write(
        `${email} is signed out everywhere, and can now sign in without a second factor.\n`,
      );
    });
}
