import { Command } from 'commander';
import { SECOND_MS } from '../core/clock';
import { CommandError } from '../core/errors';
import { isLoopback, readSettings, type Settings } from '../core/settings';
import type { CliContext } from './context';
import { type ListeningOptions, untilStopped, withListeningOptions } from './listening';

/** Within the 30 seconds that most supervisors allow before they kill. */
const GRACE_MS = 25 * SECOND_MS;

function requireHttpsBeyondLoopback({ host, publicUrl }: Settings): void {
  if (publicUrl?.startsWith('https:')) return;
  if (isLoopback(host) && (!publicUrl || isLoopback(new URL(publicUrl).hostname))) return;
  throw new CommandError(
    'To serve beyond this machine, set PORTAL_URL to an https address and put a TLS proxy in front.',
  );
}

async function serve(options: ListeningOptions, context: CliContext): Promise<void> {
  const { clock, stdout, stderr } = context;
  const settings = readSettings(options, context.env);
  requireHttpsBeyondLoopback(settings);

  const { openDependencies } = await import('../core/dependencies');
  const deps = await openDependencies(settings, { kind: 'practice', clock, stderr });
  try {
    const { startServer } = await import('../server');
    const { expoPusher } = await import('../ports/push-expo');
    const server = await startServer(deps, {
      pusher: expoPusher(deps.settings.expoAccessToken),
      graceMs: GRACE_MS,
    });
    stdout.write(`The portal is running at ${server.url}\n`);
    if (!deps.mailer) {
      stdout.write(
        'No mail server is set (PORTAL_SMTP_URL), so invitation links must be passed on by hand.\n',
      );
    }
    if (server.setUpLink) {
      stdout.write(`\nSet up your firm with this link. It works once, for 24 hours:\n${server.setUpLink}\n`);
    }
    await untilStopped(context);
    await server.close();
  } finally {
    await deps.db.destroy();
  }
}

export function serveCommand(context: CliContext): Command {
  return withListeningOptions(new Command('serve'), './data')
    .description('run the portal for a real practice')
    .action((options: ListeningOptions) => serve(options, context));
}
