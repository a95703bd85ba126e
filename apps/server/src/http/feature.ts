import type { FastifyInstance } from 'fastify';
import type { JobKind, NightlyTask } from '../core/jobs';
import type { Handlers } from './handler';

/** Work that the server repeats on a timer. Of several servers, one at a time does it. */
export interface Sweep {
  name: string;
  everyMs: number;
  /** For work on a server's own sockets or memory, which each must do for itself. */
  isPerServer?: boolean;
  run(): Promise<void>;
  /** For a long one: asks it to end early, since the server is stopping. */
  stop?(): void;
}

/** All that one feature adds to the server. */
export interface Feature<Routes> {
  handlers: Handlers<Routes>;
  jobs?: readonly JobKind<never>[];
  nightly?: readonly NightlyTask[];
  sweeps?: readonly Sweep[];
  /** Adds what is not JSON under the contract, such as a socket or a webhook, in a scope of its own. */
  endpoints?(app: FastifyInstance): void | Promise<void>;
  /** Adds pages beside the web app, under the same security headers. */
  pages?(app: FastifyInstance): void | Promise<void>;
  close?(): void | Promise<void>;
}
