import type { Mailer } from '../ports/mail';
import { openStorage } from '../ports/open-storage';
import type { Clock } from './clock';
import { type Cluster, clusterOfOne } from './cluster';
import { Files } from './files';
import type { Notice } from './live';
import { createLog, type Log, type Output } from './log';
import { listeningUrl, type Settings } from './settings';
import { openStore, type Store, type StoreKind } from './store';

export interface Dependencies extends Store {
  settings: Settings;
  clock: Clock;
  log: Log;
  files: Files;
  /** A cluster of one until this process starts to serve. */
  cluster: Cluster;
  /** Null when no mail server is set. */
  mailer: Mailer | null;
  /** The origin that links point to. Final once the server is listening. */
  url: string;
  /** Set while this process is the server, which then hears of each commit at once. */
  onCommit: ((committed: { notices: Notice[]; hasJobs: boolean }) => void) | null;
}

export interface OpenOptions {
  kind: StoreKind;
  clock: Clock;
  stderr: Output;
  /** Stands in for the mail server that the settings name. */
  mailer?: Mailer;
}

async function mailerFor({ mail }: Settings): Promise<Mailer | null> {
  return mail && (await import('../ports/smtp')).smtpMailer(mail.smtpUrl, mail.from);
}

/** Close with `db.destroy()`. */
export async function openDependencies(settings: Settings, options: OpenOptions): Promise<Dependencies> {
  const { clock, kind } = options;
  const log = createLog(options.stderr, clock);
  const mailer = options.mailer ?? (await mailerFor(settings));
  const url = settings.publicUrl ?? listeningUrl(settings.host, settings.port);
  const storage = await openStorage(settings);
  const store = await openStore(settings, kind, log);
  const files = new Files(storage, store.keys);
  return { ...store, files, settings, clock, log, mailer, url, cluster: clusterOfOne(clock), onCommit: null };
}
