import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runPortal } from '../cli/program';
import { MINUTE_MS } from '../core/clock';
import { type Dependencies, openDependencies } from '../core/dependencies';
import { type Env, readSettings } from '../core/settings';
import { type GatewayKind, startTestGateway, type TestGateway } from '../features/payments/testing/gateway';
import { registerLocalCheckout } from '../ports/local-gateway/checkout-page';
import { type RegisterStandIn, startRegisterStandIn } from '../ports/testing/companies-house-stand-in';
import { type Server, type ServerOptions, startServer } from '../server';
import { type ApiClient, apiClient } from './api-client';
import { type TestClock, testClock } from './clock';
import { type Factories, factories, TEST_PASSWORD } from './factories';
import { type Mailbox, type ReceivedMail, startMailbox } from './mailbox';

export { companyProfile, REGISTER_KEY } from '../ports/testing/companies-house-stand-in';
export { STRIPE_KEYS } from '../ports/testing/stripe-stand-in';
export { samplePdf } from './sample-pdf';
export type { ApiClient, ReceivedMail };
export { TEST_PASSWORD };

export const ADMIN_EMAIL = 'admin@example.test';
export const FIRM_NAME = 'Example & Co';
export const DEFAULT_NOW = new Date('2027-01-15T10:00:00Z');

export interface TestPortalOptions extends Pick<ServerOptions, 'webDir' | 'pusher'> {
  now?: Date;
  /** False starts the portal with no mail server set. */
  mail?: boolean;
  /** True starts it with no firm. Otherwise it has FIRM_NAME and an admin at ADMIN_EMAIL. */
  empty?: boolean;
  /** The only settings it sees. The process's own are ignored. */
  env?: Env;
  /** `local` takes payments as the demo does. Otherwise it takes none until STRIPE_KEYS connect it to a stand-in. */
  gateway?: GatewayKind;
}

export interface TestPortal extends Factories {
  url: string;
  dataDir: string;
  clock: TestClock;
  /** Empty once there is a firm. */
  readonly setUpLink: string;
  readonly deps: Dependencies;
  mailbox: Mailbox;
  gateway: TestGateway;
  register: RegisterStandIn;
  /** The warnings and errors that the server has logged. */
  logged: string[];
  /** The lines that it has logged for refused requests. */
  refusals: string[];
  /** The oldest unread mail to an address, waiting for one if need be. */
  nextMail(to: string): Promise<ReceivedMail>;
  /** Runs `portal ARGS --data DIR` on this portal's clock. */
  runCli(args: readonly string[]): Promise<{ exitCode: number; stdout: string; stderr: string }>;
  /** Signs in on first use, and again whenever the clock has outrun the access token. */
  as(email: string, password?: string): ApiClient;
  anonymous: ApiClient;
  /** Runs the jobs and nightly tasks that are due by the clock, without waiting for their timers. */
  catchUp(): Promise<void>;
  stop(): Promise<void>;
  /** Starts it again on the same port and data, stopping it first if it is running. */
  restart(): Promise<void>;
  close(): Promise<void>;
}

/** The real server, on a free loopback port, with its own data folder, mail server and clock. */
export async function startTestPortal(options: TestPortalOptions = {}): Promise<TestPortal> {
  const { now = DEFAULT_NOW, mail = true, empty = false, webDir } = options;
  const folder = await mkdtemp(join(tmpdir(), 'portal-test-'));
  const dataDir = join(folder, 'data');
  const clock = testClock(now);
  const mailbox = await startMailbox();
  const gateway = await startTestGateway(options.gateway ?? 'stripe', clock, () => url);
  const register = await startRegisterStandIn(clock);
  const serverOptions: ServerOptions = {
    webDir,
    pusher: options.pusher,
    payments: gateway.options,
    extraRoutes(app) {
      if (gateway.options.local) app.register(async (scope) => registerLocalCheckout(scope, gateway.ledger));
    },
  };
  const logged: string[] = [];
  const refusals: string[] = [];
  const env = {
    // The clock stands still, so a minute's allowance has to last the whole test.
    PORTAL_RATE_LIMIT: '1000000',
    PORTAL_COMPANIES_HOUSE_URL: register.url,
    ...(mail && { PORTAL_SMTP_URL: mailbox.smtpUrl, PORTAL_MAIL_FROM: 'portal@example.test' }),
    ...options.env,
  };

  function open(port: number): Promise<Dependencies> {
    const stderr = {
      write: (text: string) => (JSON.parse(text).level === 'refusal' ? refusals : logged).push(text),
    };
    return openDependencies(readSettings({ data: dataDir, port }, env), { kind: 'practice', clock, stderr });
  }

  let deps = await open(0);
  const make = factories(() => deps);
  if (!empty) {
    // A moment earlier, so that this stays the installation's firm when a test adds another.
    clock.advance(-1);
    await make.addFirm(FIRM_NAME);
    clock.advance(1);
    await make.addStaff({ role: 'admin', name: 'Test Admin', email: ADMIN_EMAIL });
  }
  let server: Server | null = await startServer(deps, serverOptions);
  await server.catchUp();

  const url: string = server.address;
  const anonymous = apiClient(url, async () => ({}));
  const signIns = new Map<string, { atMs: number; token: Promise<string> }>();

  function accessTokenFor(email: string, password: string): Promise<string> {
    const atMs = clock.now().getTime();
    const last = signIns.get(email);
    if (last && Math.abs(atMs - last.atMs) < 14 * MINUTE_MS) return last.token;
    const token = anonymous.call('signIn', { body: { email, password } }).then((reply) => reply.accessToken);
    signIns.set(email, { atMs, token });
    token.catch(() => signIns.delete(email));
    return token;
  }

  async function stop(): Promise<void> {
    if (!server) return;
    await server.close();
    server = null;
    await deps.db.destroy();
  }

  return {
    ...make,
    url,
    dataDir,
    clock,
    mailbox,
    gateway,
    register,
    logged,
    refusals,
    anonymous,
    get setUpLink() {
      return server?.setUpLink ?? '';
    },
    get deps() {
      return deps;
    },
    nextMail: mailbox.next,
    as: (email, password = TEST_PASSWORD) =>
      apiClient(url, async () => ({ authorization: `Bearer ${await accessTokenFor(email, password)}` })),
    async runCli(args) {
      const written = { stdout: '', stderr: '' };
      const stdout = { write: (text: string) => (written.stdout += text) };
      const stderr = { write: (text: string) => (written.stderr += text) };
      const exitCode = await runPortal([...args, '--data', dataDir], { clock, env, stdout, stderr });
      await server?.catchUp();
      return { exitCode, ...written };
    },
    catchUp: async () => server?.catchUp(),
    stop,
    async restart() {
      await stop();
      deps = await open(Number(new URL(url).port));
      server = await startServer(deps, serverOptions);
      await server.catchUp();
    },
    async close() {
      await stop();
      await gateway.close();
      register.close();
      await mailbox.close();
      await rm(folder, { recursive: true, force: true });
    },
  };
}
