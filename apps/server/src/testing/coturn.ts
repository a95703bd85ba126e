import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { freePort } from './free-port';

export const SHIPPED_COTURN_FILE = new URL('../../../../deploy/turnserver.conf', import.meta.url);

/** The process stays with the test's own user, ports and folder. */
const REPLACED = /^(listening-port|tls-listening-port|cert|pkey|proc-user|proc-group|syslog)\b/;

export interface Coturn {
  port: number;
  tlsPort: number;
  /** The self-signed certificate on the TLS port. */
  certificate: string;
  /** For `PORTAL_TURN_URLS`. */
  url: string;
  /** For `PORTAL_TURN_SECRET`. */
  secret: string;
  /** What it has logged. */
  log(): string;
  /** Starts it again, on the same ports. */
  start(): Promise<void>;
  stop(): Promise<void>;
}

interface CoturnOptions {
  /** False keeps the shipped refusal to relay to this machine, so no call can pass. */
  relaysToLoopback?: boolean;
  /** False leaves the secret unset, as it is shipped. */
  hasSecret?: boolean;
}

function selfSignedPem(): string {
  const request =
    'req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -days 1 -keyout - -subj /CN=localhost';
  return execFileSync('openssl', request.split(' '), { encoding: 'utf8', stdio: 'pipe' });
}

async function accepts(port: number): Promise<boolean> {
  const socket = connect(port, '127.0.0.1');
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

/** Runs a real turnserver from the shipped configuration, moved to loopback. */
export async function startCoturn(options: CoturnOptions = {}): Promise<Coturn> {
  const { relaysToLoopback = true, hasSecret = true } = options;
  const [port, tlsPort] = await Promise.all([freePort(), freePort()]);
  const secret = randomBytes(32).toString('hex');
  const pem = selfSignedPem();
  const shipped = readFileSync(SHIPPED_COTURN_FILE, 'utf8')
    .split('\n')
    .filter((line) => !REPLACED.test(line) && !(relaysToLoopback && line.startsWith('denied-peer-ip=127.')));
  let output = '';
  let running: { process: ChildProcess; closed: Promise<unknown> } | undefined;

  function settings(folder: string): string[] {
    return [
      'listening-ip=127.0.0.1',
      'relay-ip=127.0.0.1',
      `listening-port=${port}`,
      `tls-listening-port=${tlsPort}`,
      `cert=${join(folder, 'tls.pem')}`,
      `pkey=${join(folder, 'tls.pem')}`,
      `pidfile=${join(folder, 'pid')}`,
      `userdb=${join(folder, 'users')}`,
      'log-file=stdout',
      ...(hasSecret ? [`static-auth-secret=${secret}`] : []),
      ...(relaysToLoopback ? ['allow-loopback-peers'] : []),
    ];
  }

  async function start(): Promise<void> {
    const folder = mkdtempSync(join(tmpdir(), 'portal-coturn-'));
    writeFileSync(join(folder, 'tls.pem'), pem);
    writeFileSync(join(folder, 'turnserver.conf'), [...shipped, ...settings(folder), ''].join('\n'));
    const child = spawn('turnserver', ['-c', join(folder, 'turnserver.conf')], { cwd: folder });
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));
    await once(child, 'spawn');
    const closed = once(child, 'close').then(() => rmSync(folder, { recursive: true, force: true }));
    running = { process: child, closed };
    while (!((await accepts(port)) && (await accepts(tlsPort)))) {
      if (child.exitCode !== null) throw new Error(`turnserver did not start:\n${output}`);
      await pause(20);
    }
  }

  async function stop(): Promise<void> {
    running?.process.kill('SIGKILL');
    await running?.closed;
  }

  await start();
  return {
    port,
    tlsPort,
    certificate: pem,
    url: `turn:127.0.0.1:${port}`,
    secret,
    log: () => output,
    start,
    stop,
  };
}
