import type { Letter } from '@portal/contract';
import { formatDate, formatDayOf, letterStanding } from '@portal/domain';
import type { ReactNode } from 'react';
import { useIdentity } from '@/state/store';
import { Badge } from '@/ui/badge';
import type { IconName } from '@/ui/icon';
import type { Tone } from '@/ui/theme';

const LOOKS = {
  yours: { tone: 'warning', icon: 'sign' },
  others: { tone: 'accent', icon: 'clock' },
  declined: { tone: 'warning', icon: 'question' },
  done: { tone: 'good', icon: 'done' },
  closed: { tone: 'muted', icon: 'cancelled' },
} as const;

export function standingOf(letter: Letter, userId: string): { label: string; tone: Tone; icon: IconName } {
  const { label, tone } = letterStanding(letter, userId);
  return { label, ...LOOKS[tone] };
}

export function LetterBadge({ letter }: { letter: Letter }): ReactNode {
  return <Badge {...standingOf(letter, useIdentity().userId)} />;
}

/** Such as "Version 2 · Sent 7 Aug 2027". */
export function particularsOf({ version, documentId, sentAt, signedOn }: Letter): string {
  if (!documentId && signedOn) return `Signed ${formatDate(signedOn)}`;
  return `${version > 1 ? `Version ${version} · ` : ''}Sent ${formatDayOf(sentAt)}`;
}
