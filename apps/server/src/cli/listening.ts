import { type Command, InvalidArgumentError } from 'commander';
import { DEFAULT_HOST, DEFAULT_PORT } from '../core/settings';
import type { CliContext } from './context';

export interface ListeningOptions {
  data: string;
  port: number;
  host: string;
}

function parsePort(text: string): number {
  if (/^\d+$/.test(text) && Number(text) <= 65_535) return Number(text);
  throw new InvalidArgumentError('Use a number from 0 to 65535.');
}

function parseHost(text: string): string {
  if (URL.canParse(`http://${text.includes(':') ? `[${text}]` : text}/`)) return text;
  throw new InvalidArgumentError('Use a host name or IP address, with no port.');
}

/** The options of a command that runs a server. */
export function withListeningOptions(command: Command, defaultDataDir: string): Command {
  return command
    .option('--data <dir>', 'the data folder', defaultDataDir)
    .option('--port <n>', 'the port to listen on, or 0 for any free one', parsePort, DEFAULT_PORT)
    .option('--host <host>', 'the address to listen on', parseHost, DEFAULT_HOST);
}

export function untilStopped(context: CliContext): Promise<void> {
  if (context.untilStopped) return context.untilStopped();
  return new Promise((resolve) => {
    // With no listener left, a second signal of either kind ends the process at once.
    function stop(): void {
      process.off('SIGINT', stop).off('SIGTERM', stop);
      resolve();
    }
    process.on('SIGINT', stop).on('SIGTERM', stop);
  });
}
