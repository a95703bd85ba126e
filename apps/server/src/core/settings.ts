import { isIPv4, isIPv6 } from 'node:net';
import { resolve, sep } from 'node:path';
import { z } from 'zod';
import { CommandError } from './errors';
import { type S3Settings, s3From, s3Variables } from './s3-settings';

export type Env = Record<string, string | undefined>;

export interface Settings {
  dataDir: string;
  host: string;
  port: number;
  /** The origin that people open. Null means the address that the server listens on. */
  publicUrl: string | null;
  databaseUrl: string | null;
  /** Null keeps files in the data folder. */
  s3: S3Settings | null;
  masterKey: string | null;
  /** Where the master key is kept, unless `masterKey` gives it. */
  keyFile: string;
  /** Null when no backups are scheduled. */
  backups: { folder: string; everyHours: number; keep: number } | null;
  mail: { smtpUrl: string; from: string } | null;
  expoAccessToken: string | null;
  companiesHouseUrl: string;
  stripeUrl: string;
  /** The firm's own build of the phone app. */
  phoneApp: { id: string; appleTeamId?: string; androidFingerprints?: string[] } | null;
  /** The firm's TURN server. With `isAlwaysUsed`, calls never connect directly. */
  turn: { urls: string[]; secret: string; isAlwaysUsed: boolean } | null;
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
const origin = z
  .url({ protocol: /^https?$/, error: ORIGIN_HINT, abort: true })
  .refine((url) => new URL(url).href === `${new URL(url).origin}/`, ORIGIN_HINT)
  .transform((url) => new URL(url).origin);
/** It is sent one of the firm's keys. */
const serviceOrigin = origin.refine(
  (url) => url.startsWith('https:') || isLoopback(new URL(url).hostname),
  'must be an https address',
);
const RATE_HINT = 'must be a whole number of requests a minute, 1 or more';
const COUNT_HINT = 'must be a whole number, 1 or more';
const proxy = z.union(
  [z.literal('loopback'), z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be “none”, or IP addresses, ranges or “loopback” with commas between',
);

const TURN_HINT =
  'must look like turn:turn.example.com:3478 or turns:turn.example.com:443, with commas between';
/** RFC 7065. A browser refuses to start a call at all if it is given one that it cannot read. */
const TURN_URL = /^turns?:(?:[a-zA-Z\d.-]+|\[[a-fA-F\d:]+\])(?::(\d{1,5}))?(?:\?transport=(?:udp|tcp))?$/;
const turnUrl = z.string().refine((url) => {
  const match = TURN_URL.exec(url);
  const port = Number(match?.[1] ?? 3478);
  return match && port >= 1 && port <= 65_535;
}, TURN_HINT);

const variables = z
  .object({
    PORTAL_URL: origin,
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must look like postgres://user:password@host/name'),
    ...s3Variables,
    PORTAL_KEY: z.string(),
    PORTAL_KEY_FILE: z.string(),
    PORTAL_BACKUP_DIR: z.string(),
    PORTAL_BACKUP_HOURS: z.coerce.number(COUNT_HINT).int(COUNT_HINT).min(1, COUNT_HINT),
    PORTAL_BACKUP_KEEP: z.coerce.number(COUNT_HINT).int(COUNT_HINT).min(1, COUNT_HINT),
    PORTAL_SMTP_URL: z.url({
      protocol: /^smtps?$/,
      hostname: /./,
      error: 'must look like smtp://user:password@host:587',
    }),
    PORTAL_MAIL_FROM: z.email('must be one e-mail address, such as portal@example.com'),
    PORTAL_EXPO_ACCESS_TOKEN: z.string(),
    PORTAL_COMPANIES_HOUSE_URL: serviceOrigin,
    PORTAL_STRIPE_URL: serviceOrigin,
    PORTAL_APP_ID: z.string().regex(/^[a-z][\w-]*(\.[\w-]+)+$/i, 'must look like uk.co.yourfirm.portal'),
    PORTAL_APPLE_TEAM_ID: z.string().regex(/^[A-Z\d]{10}$/, 'must look like AB12CD34EF'),
    PORTAL_ANDROID_FINGERPRINTS: z
      .string()
      .transform((text) => text.toUpperCase().split(/[\s,]+/))
      .pipe(
        z.array(
          z
            .string()
            .regex(
              /^[A-F\d]{2}(:[A-F\d]{2}){31}$/,
              'must be SHA-256 fingerprints, such as AB:12:…, with commas between',
            ),
        ),
      ),
    PORTAL_TURN_URLS: z
      .string()
      .transform((text) => text.split(/[\s,]+/).filter(Boolean))
      .pipe(z.array(turnUrl).min(1, TURN_HINT)),
    PORTAL_TURN_SECRET: z
      .string()
      .min(32, 'must be 32 characters or more. Make one with: openssl rand -hex 32'),
    PORTAL_TURN_ONLY: z.stringbool('must be “true” or “false”'),
    PORTAL_RATE_LIMIT: z.coerce.number(RATE_HINT).int(RATE_HINT).min(1, RATE_HINT),
    PORTAL_TRUST_PROXY: z
      .string()
      .transform((text) => (text === 'none' ? [] : text.split(/\s*,\s*/)))
      .pipe(z.array(proxy)),
  })
  .partial();

/** A demo must never reach the practice's database, key, mail server or TURN server. */
const DEMO_VARIABLES = ['PORTAL_URL', 'PORTAL_RATE_LIMIT', 'PORTAL_TRUST_PROXY'];

export interface SettingsOptions {
  data: string;
  port?: number;
  host?: string;
  isDemo?: boolean;
}

export const DEFAULT_PORT = 3000;
export const DEFAULT_HOST = '127.0.0.1';

function turnFrom(set: z.infer<typeof variables>): Settings['turn'] {
  const { PORTAL_TURN_URLS: urls, PORTAL_TURN_SECRET: secret, PORTAL_TURN_ONLY: isAlwaysUsed = false } = set;
  if (urls && secret) return { urls, secret, isAlwaysUsed };
  if (urls) throw new CommandError('PORTAL_TURN_URLS needs PORTAL_TURN_SECRET, coturn’s static-auth-secret.');
  if (!secret && !isAlwaysUsed) return null;
  const name = secret ? 'PORTAL_TURN_SECRET' : 'PORTAL_TURN_ONLY';
  throw new CommandError(`${name} needs PORTAL_TURN_URLS, the addresses of the TURN server.`);
}

/** Whatever is in the data folder is copied, lost and moved aside with it. */
export function outsideData(dataDir: string, name: string, path: string): string {
  if (!`${resolve(path)}${sep}`.startsWith(`${resolve(dataDir)}${sep}`)) return resolve(path);
  throw new CommandError(`${name} must be outside the data folder, ${resolve(dataDir)}.`);
}

function backupsFrom(set: z.infer<typeof variables>, dataDir: string): Settings['backups'] {
  const { PORTAL_BACKUP_DIR: folder, PORTAL_BACKUP_HOURS: everyHours, PORTAL_BACKUP_KEEP: keep } = set;
  if (folder) {
    return {
      folder: outsideData(dataDir, 'PORTAL_BACKUP_DIR', folder),
      everyHours: everyHours ?? 24,
      keep: keep ?? 7,
    };
  }
  if (!everyHours && !keep) return null;
  const name = everyHours ? 'PORTAL_BACKUP_HOURS' : 'PORTAL_BACKUP_KEEP';
  throw new CommandError(`${name} needs PORTAL_BACKUP_DIR, the folder that backups are written to.`);
}

function phoneAppFrom(set: z.infer<typeof variables>): Settings['phoneApp'] {
  const {
    PORTAL_APP_ID: id,
    PORTAL_APPLE_TEAM_ID: appleTeamId,
    PORTAL_ANDROID_FINGERPRINTS: androidFingerprints,
  } = set;
  if (id) return { id, appleTeamId, androidFingerprints };
  if (!appleTeamId && !androidFingerprints) return null;
  throw new CommandError('The phone app’s links need PORTAL_APP_ID, the id that it was built with.');
}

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
    s3: s3From(set),
    masterKey: set.PORTAL_KEY ?? null,
    keyFile: outsideData(
      options.data,
      'PORTAL_KEY_FILE',
      set.PORTAL_KEY_FILE ?? `${resolve(options.data)}.key`,
    ),
    backups: backupsFrom(set, options.data),
    mail: smtpUrl && from ? { smtpUrl, from } : null,
    expoAccessToken: set.PORTAL_EXPO_ACCESS_TOKEN ?? null,
    companiesHouseUrl: set.PORTAL_COMPANIES_HOUSE_URL ?? 'https://api.company-information.service.gov.uk',
    stripeUrl: set.PORTAL_STRIPE_URL ?? 'https://api.stripe.com',
    phoneApp: phoneAppFrom(set),
    turn: turnFrom(set),
    requestsPerMinute: set.PORTAL_RATE_LIMIT ?? 1200,
    trustedProxies: set.PORTAL_TRUST_PROXY ?? (set.PORTAL_URL?.startsWith('https:') ? ['loopback'] : []),
  };
}
