import type { Gateway, SystemStatus } from '@portal/contract';
import { formatDate, formatSize, LONDON, wallClock } from '@portal/domain';

export interface Part {
  standing: 'working' | 'untested' | 'unset' | 'trouble';
  /** What to do, when there is something. */
  advice?: string;
  facts: Record<string, string | null | undefined | false>;
}

function moment(at: string): string {
  const { date, time } = wallClock(new Date(at), LONDON);
  return `${formatDate(date)}, ${time}`;
}

function gigabytes(bytes: number): string {
  return `${(bytes / 1024 ** 3).toLocaleString('en-GB', { maximumFractionDigits: 1 })} GB`;
}

export function backupsPart({ backups, troubles }: SystemStatus): Part {
  const { schedule, lastSuccess, lastFailure, isRunning } = backups;
  const facts = {
    'Last backup': lastSuccess ? moment(lastSuccess.at) : 'Never',
    Size: lastSuccess?.sizeBytes ? formatSize(lastSuccess.sizeBytes) : null,
    Schedule: schedule && `Every ${schedule.everyHours} hours, keeping ${schedule.keep}`,
    Now: isRunning && 'Making one',
  };
  if (troubles.includes('backups')) {
    const advice = lastFailure
      ? `The backup of ${moment(lastFailure.at)} failed: ${lastFailure.problem}`
      : 'Scheduled backups have stopped. The server’s log may say why.';
    return { standing: 'trouble', advice, facts };
  }
  if (schedule) return { standing: 'working', facts };
  return {
    standing: 'unset',
    advice: 'Set PORTAL_BACKUP_DIR on the server, and it backs up every day.',
    facts,
  };
}

export function storagePart({ disk, files, database, troubles }: SystemStatus): Part {
  const facts = {
    'Free space': `${gigabytes(disk.freeBytes)} of ${gigabytes(disk.totalBytes)}`,
    Database: database === 'sqlite' ? 'SQLite, encrypted' : 'PostgreSQL',
    Files: files.kind === 's3' ? 'In an S3 bucket' : 'On this disk',
  };
  if (!files.isReachable) return { standing: 'trouble', advice: 'The file store is not answering.', facts };
  if (!troubles.includes('disk')) return { standing: 'working', facts };
  return { standing: 'trouble', advice: 'The disk is nearly full. Once it is, nothing can be saved.', facts };
}

function queueFacts({ waitingCount, retryingCount }: SystemStatus['jobs']): Part['facts'] {
  return { Waiting: String(waitingCount), Failing: retryingCount > 0 && String(retryingCount) };
}

export function mailPart({ mail, troubles }: SystemStatus): Part {
  if (!mail.isSet) {
    return {
      standing: 'unset',
      advice: 'Set PORTAL_SMTP_URL on the server, or no e-mail is sent.',
      facts: {},
    };
  }
  const facts = { 'Sent from': mail.from, ...queueFacts(mail) };
  if (!troubles.includes('mail')) return { standing: 'working', facts };
  return {
    standing: 'trouble',
    advice: 'Mail is being tried again. A test shows what the mail server says.',
    facts,
  };
}

export function jobsPart({ jobs, troubles }: SystemStatus): Part {
  const facts = queueFacts(jobs);
  if (!troubles.includes('jobs')) return { standing: 'working', facts };
  return {
    standing: 'trouble',
    advice: 'They are being tried again. The server’s log says why they fail.',
    facts,
  };
}

export function gatewayPart({ stripe, isLocal }: Gateway): Part {
  if (!stripe && isLocal) return { standing: 'working', facts: { Gateway: 'The demo’s own' } };
  if (!stripe) return { standing: 'unset', advice: 'Connect Stripe under Firm.', facts: {} };
  const facts = {
    Gateway: `Stripe, ${stripe.isLive ? 'live' : 'test'}`,
    'Last heard from': stripe.lastWebhookAt ? moment(stripe.lastWebhookAt) : 'Never',
  };
  if (stripe.lastWebhookAt || isLocal) return { standing: 'working', facts };
  return {
    standing: 'trouble',
    advice: 'No webhook has arrived. Check its address and signing secret.',
    facts,
  };
}

export function relayPart({ relayUrls }: SystemStatus): Part {
  if (relayUrls.length > 0) return { standing: 'untested', facts: { Address: relayUrls.join('\n') } };
  const advice =
    'Without a TURN server, most calls between two networks fail. Set PORTAL_TURN_URLS on the server.';
  return { standing: 'unset', advice, facts: {} };
}
