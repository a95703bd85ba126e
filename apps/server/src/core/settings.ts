import { isIPv4, isIPv6 } from 'node:net';
import { resolve } from 'node:path';
import { z } from 'zod';
import { CommandError } from './errors';

export type Env = Record<string, string | undefined>;

export interface Settings {
  dataDir: string;
  host: string;
  port: number;
  /** The origin that people open. Null means the address that the server listens on. */
  publicUrl: string | null;
  databaseUrl: string | null;
  masterKey: string | null;
  mail: { smtpUrl: string; from: string } | null;
  requestsPerMinute: number;
  /** Whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
}

export function isLoopback(host: string): boolean {
  return ['localhost', '::1', '[::1]'].includes(host) || (isIPv4(host) && host.startsWith('127.'));
}

export function listeningUrl(host: string, port: number): string {
  const reachable = host === '0.0.0.0' || host === '::' ? '127.0.0.1' : host;
  return new URL(`http://${isIPv6(reachable) ? `[${reachable}]` : reachable}:${port}`).origin;
}

const ORIGIN_HINT = 'must be an address with no path, such as https://portal.example.com';
const RATE_HINT = 'must be a whole number of requests a minute, 1 or more';
const proxy = z.union(
  [z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be “none”, or IP addresses, ranges or “loopback” with commas between',
);

const variables = z
  .object({
    PORTAL_URL: z
      .url({ protocol: /^https?$/, error: ORIGIN_HINT, abort: true })
      .refine((url) => new URL(url).href === `${new URL(url).origin}/`, ORIGIN_HINT)
      .transform((url) => new URL(url).origin),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/name'),
    PORTAL_KEY: z.string(),
    PORTAL_SMTP_URL: z.url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must look like smtp://user:password@host:587',
    }),
    PORTAL_MAIL_FROM: z.email('must be one e-mail address, such as portal@example.com'),
    PORTAL_RATE_LIMIT: z.coerce.number(RATE_HINT).int(RATE_HINT).min(1, RATE_HINT),
    PORTAL_TRUST_PROXY: z
      .string()
      .transform((text) => (text === 'none' ? [] : text.split(/\s*,\s*/)))
      .pipe(z.array(proxy)),
  })
  .partial();

/** A demo must never reach the practice's database, key or mail server. */
const DEMO_VARIABLES = ['PORTAL_URL', 'PORTAL_RATE_LIMIT', 'PORTAL_TRUST_PROXY'];

export interface SettingsOptions {
  data: string;
  port?: number;
  host?: string;
  isDemo?: boolean;
}

export const DEFAULT_PORT = 3000;
export const DEFAULT_HOST = '127.0.0.1';

export function readSettings(options: SettingsOptions, env: Env): Settings {
  const given = Object.entries(env)
    .map(([name, value = '']) => [name, value.trim()] as const)
    .filter(([name, value]) => value && (!options.isDemo || DEMO_VARIABLES.includes(name)));
  const { data: set, error } = variables.safeParse(Object.fromEntries(given));
  if (error) throw new CommandError(`${String(error.issues[0]?.path[0])} ${error.issues[0]?.message}.`);

  const { PORTAL_SMTP_URL: smtpUrl, PORTAL_MAIL_FROM: from } = set;
  if (smtpUrl && !from) {
    throw new CommandError('PORTAL_SMTP_URL needs PORTAL_MAIL_FROM, the address that mail is sent from.');
  }
  return {
    dataDir: resolve(options.data),
    host: options.host ?? DEFAULT_HOST,
    port: options.port ?? DEFAULT_PORT,
    publicUrl: set.PORTAL_URL ?? null,
    databaseUrl: set.DATABASE_URL ?? null,
    masterKey: set.PORTAL_KEY ?? null,
    mail: smtpUrl && from ? { smtpUrl, from } : null,
    requestsPerMinute: set.PORTAL_RATE_LIMIT ?? 1200,
    trustedProxies: set.PORTAL_TRUST_PROXY ?? (set.PORTAL_URL?.startsWith('https:') ? ['loopback'] : []),
  };
}
