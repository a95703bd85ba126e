import { Command } from 'commander';
import { CommandError } from '../core/errors';
import type { CliContext } from './context';

export function resetTwoFactorCommand({ clock, env, stdout, stderr }: CliContext): Command {
  return new Command('reset-two-factor')
    .description('remove the second factor of an admin whom no other admin can help')
    .argument('<email>', 'the address that they sign in with')
    .option('--data <dir>', 'the data folder', './data')
    .action(async (email: string, options: { data: string }) => {
      const { openDependencies } = await import('../core/dependencies');
      const { readSettings } = await import('../core/settings');
      const { transact } = await import('../core/transaction');
      const { findSecondFactor, findUserByEmail } = await import('../features/sign-in');
      const { resetTwoFactor } = await import('../features/account');

      const deps = await openDependencies(readSettings(options, env), { kind: 'existing', clock, stderr });
      await transact(deps, null, async (tx) => {
        const user = await findUserByEmail(tx.db, email.trim().toLowerCase());
        if (!user) throw new CommandError(`Nobody has the address ${email}.`);
        if (!(await findSecondFactor(tx.db, user.id))) {
          throw new CommandError(`${email} does not use two-factor sign-in.`);
        }
        await resetTwoFactor(tx, deps, user);
      }).finally(() => deps.db.destroy());
      stdout.write(`${email} is signed out everywhere, and can now sign in without a second factor.\n`);
    });
}
