import type { Command } from 'commander';
import type { CliContext } from './context';
import { type DataOptions, dataCommand, withPractice } from './practice';

export function recoverAdminCommand(context: CliContext): Command {
  return dataCommand('recover-admin', 'print a link with which a locked-out admin chooses a new password')
    .argument('<email>', 'the address that they sign in with')
    .action(async (email: string, options: DataOptions) => {
      const { recoverAdmin } = await import('../features/account/recover-admin');
      const lines = await withPractice(options, context, 'Nothing was changed', async (deps) => {
        const { link, hadSecondFactor } = await recoverAdmin(deps, email.trim().toLowerCase());
        return [
          `${email} is signed out everywhere, and their password no longer works.`,
          ...(hadSecondFactor ? ['Their second factor is removed. Set it up again under Settings.'] : []),
          'Choose a new password with this link. It works once, for 7 days:',
          link,
          ...(deps.settings.publicUrl
            ? []
            : [`If the portal is not at ${deps.url}, put its address in place of that.`]),
        ];
      });
      context.stdout.write(`${lines.join('\n')}\n`);
    });
}
