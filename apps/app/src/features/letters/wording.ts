import type { Letter } from '@portal/contract';
import { formatDate, isStaff, type LetterKind, LONDON, type Role, wallClock } from '@portal/domain';

/** An engagement letter and a report go through the same steps, in different words. */
export const WORDS = {
  engagement: {
    noun: 'letter',
    sign: 'Sign',
    decline: 'Decline',
    signers: 'Signers',
    send: 'Send for signature',
  },
  approval: {
    noun: 'report',
    sign: 'Approve',
    decline: 'Query',
    signers: 'Approvers',
    send: 'Ask for approval',
  },
} as const satisfies Record<LetterKind, Record<string, string>>;

export function londonMoment(timestamp: string): string {
  const { date, time } = wallClock(new Date(timestamp), LONDON);
  return `${formatDate(date)} at ${time}`;
}

export function lettersPath(role: Role, entityId: string): string {
  return isStaff(role) ? `/staff/entities/${entityId}/letters` : '/letters';
}

export function letterPath(role: Role, { id, entityId }: Pick<Letter, 'id' | 'entityId'>): string {
  return `${lettersPath(role, entityId)}/${id}`;
}
