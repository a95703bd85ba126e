import { z } from 'zod';
import { email, line, newPassword, secret } from './fields';
import { screenPath } from './links';
import { user } from './people';
import { EVERYONE, type Route } from './route';

export const signedIn = z.object({
  accessToken: z.string(),
  refreshToken: z.string().optional().describe('Left out for a browser, which gets a cookie instead'),
  user,
});
export type SignedIn = z.infer<typeof signedIn>;

export const credentials = z.object({
  email,
  password: z.string('Enter your password.').min(1, 'Enter your password.').max(200),
});

/** Spaces, dashes and small letters are forgiven. */
function typedCode(form: RegExp, hint: string): z.ZodString {
  return z
    .string(hint)
    .max(40, hint)
    .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
    .regex(form, hint);
}

export const signInCode = typedCode(/^[A-Z0-9]{8}$/, 'Enter the 8 letters and digits from the e-mail.');

export const authenticatorCode = typedCode(/^\d{6}$/, 'Enter the 6 digits from your authenticator app.');

export const RECOVERY_CODE_LENGTH = 12;

export const secondFactor = typedCode(
  new RegExp(`^(\\d{6}|[A-Z0-9]{${RECOVERY_CODE_LENGTH}})$`),
  'Enter the 6 digits from your authenticator app, or a whole recovery code.',
);

/** What every way in takes. */
export const arrival = {
  secondFactor: secondFactor
    .optional()
    .describe('After `second_factor_needed`, which uses nothing up, repeat the request with this'),
  deviceName: line('Name the device.', 80).optional().describe('Otherwise taken from User-Agent'),
};
const SECOND_FACTOR_ERRORS = ['second_factor_needed', 'wrong_code'] as const;

const passwordChoice = z.object({ token: secret, password: newPassword, ...arrival });

const open = { method: 'POST', roles: 'public', changes: [], offline: 'blocked' } as const;

export const signInRoutes = {
  signIn: {
    ...open,
    path: '/api/sessions',
    summary: 'Sign in with a password',
    body: credentials.extend(arrival),
    output: signedIn,
    errors: ['wrong_credentials', ...SECOND_FACTOR_ERRORS],
  },
  refreshSession: {
    ...open,
    path: '/api/sessions/refresh',
    summary: 'Trade a refresh token for the next one and an access token. Null when none was sent',
    body: z.object({
      refreshToken: secret.optional(),
      requestId: secret
        .optional()
        .describe('Saved before sending, so that a lost reply can be asked for again'),
      deviceName: arrival.deviceName,
    }),
    output: signedIn.nullable(),
    errors: ['not_signed_in', 'forbidden'],
  },
  signOut: {
    method: 'DELETE',
    path: '/api/sessions/current',
    summary: 'End this session',
    roles: EVERYONE,
    isOpenBeforeEnrolment: true,
    changes: [],
    offline: 'blocked',
  },
  requestSignInLink: {
    ...open,
    path: '/api/sign-in-links',
    summary: 'E-mail a sign-in link and code. The reply is the same whether or not the address is known',
    body: z.object({
      email,
      deviceSecret: secret.optional().describe('Random text kept on the device that asks'),
      next: screenPath
        .optional()
        .describe('The screen that the link goes on to, in whichever browser opens it'),
    }),
    errors: ['mail_unavailable'],
  },
  signInWithLink: {
    ...open,
    path: '/api/sessions/link',
    summary: 'Sign in with a link’s token, and either the asking device’s secret or the e-mailed code',
    body: z.object({
      token: secret,
      deviceSecret: secret.optional(),
      code: signInCode.optional(),
      ...arrival,
    }),
    output: signedIn,
    errors: ['link_expired', 'code_needed', 'not_invited', ...SECOND_FACTOR_ERRORS],
  },
  signInWithCode: {
    ...open,
    path: '/api/sessions/code',
    summary: 'Sign in with an address and the code that was e-mailed to it',
    body: z.object({ email, code: signInCode, ...arrival }),
    output: signedIn,
    errors: ['not_invited', ...SECOND_FACTOR_ERRORS],
  },
  requestPasswordReset: {
    ...open,
    path: '/api/password-resets',
    summary: 'E-mail a reset link. The reply is the same whether or not the address is known',
    body: z.object({ email }),
    errors: ['mail_unavailable'],
  },
  resetPassword: {
    ...open,
    path: '/api/password-resets/confirm',
    summary: 'Choose a new password, end every other session and sign in',
    body: passwordChoice,
    output: signedIn,
    errors: ['link_expired', ...SECOND_FACTOR_ERRORS],
  },
  previewInvitation: {
    ...open,
    path: '/api/invitations/preview',
    summary: 'Who an invitation is for. Does not use it up',
    body: z.object({ token: secret }),
    output: z.object({ name: z.string(), email: z.string() }),
    errors: ['link_expired'],
  },
  acceptInvitation: {
    ...open,
    path: '/api/invitations/accept',
    summary: 'Choose a password and sign in for the first time',
    body: passwordChoice,
    output: signedIn,
    errors: ['link_expired', ...SECOND_FACTOR_ERRORS],
  },
} as const satisfies Record<string, Route>;
