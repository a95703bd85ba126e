import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';
import { systemClock } from '../apps/server/src/core/clock';
import { type Dependencies, openDependencies } from '../apps/server/src/core/dependencies';
import { type Env, readSettings } from '../apps/server/src/core/settings';
import type { Engine } from '../apps/server/src/db/schema';
import { ADMIN_EMAIL, FIRM_NAME, TEST_PASSWORD } from '../apps/server/src/testing';
import { type ApiClient, apiClient } from '../apps/server/src/testing/api-client';
import { type Factories, factories } from '../apps/server/src/testing/factories';
import { databaseEnv, temporaryFolder } from '../apps/server/src/testing/vitest';

const PORTAL = fileURLToPath(new URL('../dist/portal.js', import.meta.url));

export const ENGINES: Engine[] = ['sqlite', 'postgres'];

interface Ending {
  /** Null if a signal ended it. */
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

export interface ProcessOptions {
  env?: Env;
  /** Flags for Node itself, such as a memory cap. */
  nodeFlags?: string[];
  /** An open file that takes its log, in place of `output.stderr`. */
  logFd?: number;
}

export interface PortalProcess {
  pid: number;
  /** What it has written so far. */
  output: { stdout: string; stderr: string };
  ended: Promise<Ending>;
  /** Resolves to the first match in what it prints, and throws if it ends without one. */
  printed(pattern: RegExp): Promise<string>;
  /** `kill -9`. */
  kill(): Promise<Ending>;
  /** SIGTERM. */
  stop(): Promise<Ending>;
}

export interface ServerProcess extends PortalProcess {
  url: string;
  port: number;
  anonymous: ApiClient;
  signIn(email: string, password?: string): Promise<ApiClient & { accessToken: string }>;
}

/** One installation: a data folder and a database, on which any number of real processes can run. */
export interface Site {
  /** Holds the data folder and its key, and has room for a test's own files. */
  folder: string;
  dataDir: string;
  env: Env;
  /** Starts `portal ARGS --data DIR`. It is killed when the test ends. */
  start(args: string[], options?: ProcessOptions): PortalProcess;
  run(args: string[], options?: ProcessOptions): Promise<Ending>;
  /** Resolves once the server is listening, on any free port unless told otherwise. */
  serve(options?: ProcessOptions & { port?: number; command?: 'serve' | 'demo' }): Promise<ServerProcess>;
  /** Opens the data in the test's own process, to add records or look at them. */
  open<Result>(work: (make: Factories, deps: Dependencies) => Promise<Result>): Promise<Result>;
}

/** A child gets no settings from the shell, so a test can never reach a real practice's database. */
function startProcess(args: string[], { env, nodeFlags = [], logFd }: ProcessOptions): PortalProcess {
  const child = spawn(process.execPath, [...nodeFlags, PORTAL, ...args], {
    env: { ...env },
    stdio: ['pipe', 'pipe', logFd ?? 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) {
    child[name]?.setEncoding('utf8').on('data', (text: string) => (output[name] += text));
  }
  const ended = once(child, 'close').then(([exitCode]) => ({ exitCode, ...output }));
  function end(signal: NodeJS.Signals): Promise<Ending> {
    child.kill(signal);
    return ended;
  }
  onTestFinished(async () => void (await end('SIGKILL')));

  return {
    pid: child.pid as number,
    output,
    ended,
    printed: (pattern) =>
      new Promise((resolve, reject) => {
        function look(): void {
          const match = pattern.exec(output.stdout);
          if (match) resolve(match[0]);
        }
        look();
        child.stdout?.on('data', look);
        void ended.then(() => reject(new Error(`portal ${args[0]} ended early: ${output.stderr}`)));
      }),
    kill: () => end('SIGKILL'),
    stop: () => end('SIGTERM'),
  };
}

/** A site with nothing in it, not even a data folder. */
export async function emptySite(engine: Engine, settings: Env = {}): Promise<Site> {
  const folder = await temporaryFolder();
  const dataDir = join(folder, 'data');
  const database = engine === 'postgres' ? await databaseEnv() : {};
  const env: Env = { PORTAL_RATE_LIMIT: '1000000', ...database, ...settings };
  const start: Site['start'] = (args, options = {}) =>
    startProcess([...args, '--data', dataDir], { ...options, env: { ...env, ...options.env } });
  let deps: Dependencies;
  const make = factories(() => deps);

  return {
    folder,
    dataDir,
    env,
    start,
    run: (args, options) => start(args, options).ended,
    async serve({ port = 0, command = 'serve', ...options } = {}) {
      const server = start([command, '--port', String(port)], options);
      const url = await server.printed(/http:\/\/127\.0\.0\.1:\d+/);
      const anonymous = apiClient(url, async () => ({}));
      return {
        ...server,
        url,
        port: Number(new URL(url).port),
        anonymous,
        async signIn(email, password = TEST_PASSWORD) {
          const { accessToken } = await anonymous.call('signIn', { body: { email, password } });
          return { ...anonymous.with({ authorization: `Bearer ${accessToken}` }), accessToken };
        },
      };
    },
    async open(work) {
      const options = { kind: 'practice', clock: systemClock, stderr: process.stderr } as const;
      deps = await openDependencies(readSettings({ data: dataDir }, env), options);
      return work(make, deps).finally(() => deps.db.destroy());
    },
  };
}

/** Its admin is at ADMIN_EMAIL. */
export function addFirm(site: Site): Promise<void> {
  return site.open(async (make) => {
    await make.addFirm(FIRM_NAME);
    await make.addStaff({ role: 'admin', name: 'Test Admin', email: ADMIN_EMAIL });
  });
}

/** A site with a firm. */
export async function practiceSite(engine: Engine, settings: Env = {}): Promise<Site> {
  const site = await emptySite(engine, settings);
  await addFirm(site);
  return site;
}

/** Prints one line of the run's figures, which the docs quote. */
export function figure(fault: string, text: string): void {
  process.stdout.write(`Figure | ${fault} | ${text}\n`);
}
