import type { Clock } from '../core/clock';
import type { Output } from '../core/log';
import type { Env } from '../core/settings';

/** All that a command takes from its process, so that tests can run one in their own. */
export interface CliContext {
  clock: Clock;
  env: Env;
  stdout: Output;
  stderr: Output;
  /** Resolves when a server should stop. By default that is on SIGINT or SIGTERM. */
  untilStopped?: () => Promise<void>;
}
