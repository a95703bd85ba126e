import type { User } from '@portal/contract';
import type { Letter } from '../../core/mail';
import { inFours } from './codes';

interface Envelope {
  to: string;
  firmName: string;
}

const NOT_YOU = 'If you did not ask for this, you can ignore it.';

/** Names nobody, because an address that the firm does not know gets the very same letter. */
export function signInLetter(envelope: Envelope, link: string, code: string): Letter {
  return {
    ...envelope,
    subject: `Sign in to ${envelope.firmName}`,
    opening: ['Here is the sign-in link that you asked for. It works once, for 10 minutes.'],
    button: { label: 'Sign in', link },
    code: { introduction: 'Or type this code:', value: inFours(code) },
    closing: `Never share the link or the code, even with us. ${NOT_YOU}`,
  };
}

export function proofLetter(envelope: Envelope, user: User, code: string): Letter {
  return {
    ...envelope,
    subject: `Confirm that it is you, for ${envelope.firmName}`,
    opening: [
      `Hello ${user.name},`,
      'You are making a change to your account. The code works once, for 10 minutes.',
    ],
    code: { introduction: 'Type this code in Settings:', value: inFours(code) },
    closing: 'Never share the code, even with us. If you did not ask for it, sign out of your other devices.',
  };
}

export function passwordResetLetter(envelope: Envelope, user: User, link: string): Letter {
  return {
    ...envelope,
    subject: `Reset your password for ${envelope.firmName}`,
    opening: [
      `Hello ${user.name},`,
      'Use this link to choose a new password. It works once, for 10 minutes.',
    ],
    button: { label: 'Choose a new password', link },
    closing: `${NOT_YOU} Your password stays as it is.`,
  };
}

export function noAccountLetter(envelope: Envelope): Letter {
  return {
    ...envelope,
    subject: `Reset your password for ${envelope.firmName}`,
    opening: [
      'Your firm has not added you yet, so there is no password to reset for this address.',
      'They may know you by another address. If not, ask them for an invitation.',
    ],
    closing: NOT_YOU,
  };
}

export function invitationLetter(envelope: Envelope, user: User, link: string): Letter {
  const { firmName } = envelope;
  const purpose = user.role === 'client' ? 'where you can see what is due and when' : 'as a member of staff';
  return {
    ...envelope,
    subject: `${firmName} has invited you to its client portal`,
    opening: [`Hello ${user.name},`, `${firmName} has invited you to its client portal, ${purpose}.`],
    button: { label: 'Accept the invitation', link },
    closing: 'The link works once, for 7 days. If you were not expecting it, you can ignore it.',
  };
}
