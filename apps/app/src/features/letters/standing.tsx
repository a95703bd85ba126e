import type { Letter } from '@portal/contract';
import { formatDate, londonDate } from '@portal/domain';
import type { ReactNode } from 'react';
import { useIdentity } from '@/state/store';
import { Badge } from '@/ui/badge';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';
import { WORDS } from './wording';

export interface Standing {
  label: string;
  tone: Tone;
  icon: IconName;
}

/** Where a letter stands, as this person should hear it. */
export function standingOf({ kind, status, signers, documentId }: Letter, userId: string): Standing {
  const words = WORDS[kind];
  if (status === 'withdrawn') return { label: 'Withdrawn', tone: 'muted', icon: 'cancelled' };
  if (status === 'replaced') return { label: 'Replaced by a new version', tone: 'muted', icon: 'cancelled' };
  if (status === 'signed')
    return { label: documentId ? words.signed : 'Signed elsewhere', tone: 'good', icon: 'done' };

  const mine = signers.find((signer) => signer.userId === userId);
  if (mine?.state === 'waiting') return { label: words.waitingForYou, tone: 'warning', icon: 'sign' };
  if (signers.some(({ state }) => state === 'declined'))
    return { label: words.declined, tone: 'warning', icon: 'question' };
  if (signers.some(({ state, isLinked }) => state !== 'signed' && !isLinked)) {
    return { label: 'Needs another signer', tone: 'warning', icon: 'alert' };
  }
  return { label: mine ? 'Waiting for the others' : words.waiting, tone: 'accent', icon: 'clock' };
}

export function LetterBadge({ letter }: { letter: Letter }): ReactNode {
  return <Badge {...standingOf(letter, useIdentity().userId)} />;
}

/** Such as "Version 2 · Sent 7 Aug 2027". */
export function particularsOf({ version, documentId, sentAt, signedOn }: Letter): string {
  if (!documentId && signedOn) return `Signed ${formatDate(signedOn)}`;
  return `${version > 1 ? `Version ${version} · ` : ''}Sent ${formatDate(londonDate(new Date(sentAt)))}`;
}
