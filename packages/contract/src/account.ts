import { z } from 'zod';
import { email, id, newPassword, secret, timestamp } from './fields';
import { invitation, personDetails, user } from './people';
import { ADMIN, EVERYONE, type Route } from './route';
import { authenticatorCode, secondFactor, signInCode } from './sign-in';

const account = z.object({
  hasPassword: z.boolean().describe('False for someone who has only ever signed in by e-mail'),
  hasTwoFactor: z.boolean(),
  isTwoFactorRequired: z.boolean(),
  recoveryCodesLeft: z.number(),
  pendingEmail: z.string().nullable().describe('A new address whose code has not been entered yet'),
});
export type Account = z.infer<typeof account>;

const device = z.object({
  id,
  name: z.string(),
  isCurrent: z.boolean(),
  signedInAt: timestamp,
  lastUsedAt: timestamp.describe('Up to 15 minutes before its last request'),
});
export type Device = z.infer<typeof device>;

const enrolment = z.object({
  key: z.string().describe('In base 32, to type into an authenticator app'),
  uri: z.string().describe('The otpauth: link, which is also the text of the QR code'),
  ticket: z.string().describe('Good only for this session'),
});
export type Enrolment = z.infer<typeof enrolment>;

const recoveryCodes = z.object({ recoveryCodes: z.array(z.string()).describe('Shown once') });

/** What a sensitive change asks for, so that an unattended screen is not enough to make it. */
export const proof = z.object({
  currentPassword: z.string().max(200).optional(),
  mailCode: signInCode.optional().describe('In place of a password, for someone who has none'),
  secondFactor: secondFactor.optional(),
});
export type Proof = z.infer<typeof proof>;

export const profile = personDetails.pick({ name: true });
export const passwordChange = proof.extend({ password: newPassword, endsOtherSessions: z.boolean() });
export const emailChange = proof.extend({ email });
export const emailConfirmation = z.object({ code: signInCode });
export const enrolmentConfirmation = proof.extend({ code: authenticatorCode });

const params = z.object({ userId: id });
const write = { roles: EVERYONE, changes: ['account'], offline: 'blocked' } as const;
const PROOF_ERRORS = ['wrong_proof', 'wrong_code', 'second_factor_needed'] as const;

export const accountRoutes = {
  getAccount: {
    method: 'GET',
    path: '/api/me/account',
    summary: 'How the signed-in person signs in',
    roles: EVERYONE,
    isOpenBeforeEnrolment: true,
    output: account,
    shows: ['account'],
  },
  updateProfile: {
    ...write,
    method: 'PATCH',
    path: '/api/me',
    summary: 'Change your own name',
    body: profile,
    output: user,
    changes: ['people', 'entities'],
    offline: 'queued',
  },
  requestProofCode: {
    ...write,
    method: 'POST',
    path: '/api/me/proof-codes',
    summary: 'E-mail a code that stands in for the current password of someone who has none',
    isOpenBeforeEnrolment: true,
    errors: ['conflict', 'mail_unavailable'],
    changes: [],
  },
  changePassword: {
    ...write,
    method: 'PUT',
    path: '/api/me/password',
    summary: 'Change your password, or set a first one',
    body: passwordChange,
    errors: PROOF_ERRORS,
  },
  requestEmailChange: {
    ...write,
    method: 'PUT',
    path: '/api/me/email-change',
    summary: 'E-mail a code to a new address. The reply is the same whether or not someone has it',
    body: emailChange,
    errors: [...PROOF_ERRORS, 'mail_unavailable'],
  },
  confirmEmailChange: {
    ...write,
    method: 'POST',
    path: '/api/me/email-change/confirm',
    summary: 'Move to the new address, tell the old one and cancel the links sent to it',
    body: emailConfirmation,
    output: user,
    errors: ['wrong_code', 'conflict'],
    changes: ['account', 'people', 'entities'],
  },
  cancelEmailChange: {
    ...write,
    method: 'DELETE',
    path: '/api/me/email-change',
    summary: 'Keep the present address',
  },
  listDevices: {
    method: 'GET',
    path: '/api/sessions',
    summary: 'Your sessions: this one, then the others by last use, up to 100',
    roles: EVERYONE,
    output: z.object({ items: z.array(device) }),
    shows: ['account'],
  },
  signOutDevice: {
    ...write,
    method: 'DELETE',
    path: '/api/sessions/{sessionId}',
    summary: 'End one of your sessions',
    params: z.object({ sessionId: id }),
  },
  signOutOtherDevices: {
    ...write,
    method: 'DELETE',
    path: '/api/sessions/others',
    summary: 'End all your sessions but this one',
  },
  startTwoFactor: {
    ...write,
    method: 'POST',
    path: '/api/me/two-factor/start',
    summary: 'A new key for an authenticator app. Nothing changes until it is confirmed',
    isOpenBeforeEnrolment: true,
    output: enrolment,
    changes: [],
  },
  turnOnTwoFactor: {
    ...write,
    method: 'PUT',
    path: '/api/me/two-factor',
    summary: 'Confirm a key with its code, in place of any earlier key, and end your other sessions',
    isOpenBeforeEnrolment: true,
    body: enrolmentConfirmation.extend({ ticket: secret }),
    output: recoveryCodes,
    errors: PROOF_ERRORS,
  },
  turnOffTwoFactor: {
    ...write,
    method: 'POST',
    path: '/api/me/two-factor/off',
    summary: 'Stop using two-factor sign-in, unless the firm requires it',
    body: proof,
    errors: [...PROOF_ERRORS, 'conflict'],
  },
  renewRecoveryCodes: {
    ...write,
    method: 'POST',
    path: '/api/me/recovery-codes',
    summary: 'Replace all your recovery codes',
    body: proof,
    output: recoveryCodes,
    errors: [...PROOF_ERRORS, 'conflict'],
  },
  getTwoFactorPolicy: {
    method: 'GET',
    path: '/api/firm/two-factor',
    summary: 'Whether staff must use two-factor sign-in, and which of those who have joined do not',
    roles: ADMIN,
    output: z.object({ isRequired: z.boolean(), staffWithout: z.array(user.pick({ id: true, name: true })) }),
    shows: ['account', 'people'],
  },
  setTwoFactorPolicy: {
    ...write,
    method: 'PUT',
    path: '/api/firm/two-factor',
    summary: 'Require two-factor sign-in of staff, or stop. It applies at once to those signed in',
    roles: ADMIN,
    body: z.object({ isRequired: z.boolean() }),
  },
  getPersonTwoFactor: {
    method: 'GET',
    path: '/api/people/{userId}/two-factor',
    summary: 'Whether a person uses two-factor sign-in',
    roles: ADMIN,
    params,
    output: z.object({ isOn: z.boolean() }),
    shows: ['account'],
  },
  resetTwoFactor: {
    ...write,
    method: 'POST',
    path: '/api/people/{userId}/two-factor/reset',
    summary: 'Remove another person’s second factor and end their sessions. The proof is the admin’s own',
    roles: ADMIN,
    params,
    body: proof,
    errors: [...PROOF_ERRORS, 'conflict'],
  },
  restoreAccess: {
    ...write,
    method: 'POST',
    path: '/api/people/{userId}/restore-access',
    summary:
      'Remove another person’s password and sessions, and invite them again at this address. The proof is the admin’s own',
    roles: ADMIN,
    params,
    body: emailChange,
    output: invitation,
    errors: [...PROOF_ERRORS, 'conflict'],
    changes: ['people', 'entities'],
  },
} as const satisfies Record<string, Route>;
