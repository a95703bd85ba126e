import type { Letter } from '@portal/contract';
import { formatDate, isStaff, type LetterKind, LONDON, type Role, wallClock } from '@portal/domain';

/** An engagement letter and a report go through the same steps, in different words. */
export const WORDS = {
  engagement: {
    noun: 'letter',
    kind: 'Engagement letter',
    sign: 'Sign',
    signed: 'Signed',
    decline: 'Decline',
    declined: 'Declined',
    signers: 'Signers',
    send: 'Send for signature',
    waitingForYou: 'Waiting for your signature',
    waiting: 'Waiting to be signed',
    consent: 'By signing, you agree to the terms of this letter.',
  },
  approval: {
    noun: 'report',
    kind: 'Approval before filing',
    sign: 'Approve',
    signed: 'Approved',
    decline: 'Query',
    declined: 'Queried',
    signers: 'Approvers',
    send: 'Ask for approval',
    waitingForYou: 'Waiting for your approval',
    waiting: 'Waiting for approval',
    consent:
      'By approving, you confirm that this report is complete and correct, and that your firm may file it.',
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
