import { z } from 'zod';
import { email, newPassword, secret } from './fields';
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

const CODE_HINT = 'Enter the 8 letters and digits from the e-mail.';

export const signInCode = z
  .string(CODE_HINT)
  .max(40, CODE_HINT)
  .overwrite((text) => text.replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-Z0-9]{8}$/, CODE_HINT);

const passwordChoice = z.object({ token: secret, password: newPassword });

const open = { method: 'POST', roles: 'public', changes: [], offline: 'blocked' } as const;

export const signInRoutes = {
  signIn: {
    ...open,
    path: '/api/sessions',
    summary: 'Sign in with a password',
    body: credentials,
    output: signedIn,
    errors: ['wrong_credentials'],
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
    }),
    output: signedIn.nullable(),
    errors: ['not_signed_in', 'forbidden'],
  },
  signOut: {
    method: 'DELETE',
    path: '/api/sessions/current',
    summary: 'End this session',
    roles: EVERYONE,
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
    }),
    errors: ['mail_unavailable'],
  },
  signInWithLink: {
    ...open,
    path: '/api/sessions/link',
    summary: 'Sign in with a link’s token, and either the asking device’s secret or the e-mailed code',
    body: z.object({ token: secret, deviceSecret: secret.optional(), code: signInCode.optional() }),
    output: signedIn,
    errors: ['link_expired', 'code_needed', 'wrong_code', 'not_invited'],
  },
  signInWithCode: {
    ...open,
    path: '/api/sessions/code',
    summary: 'Sign in with an address and the code that was e-mailed to it',
    body: z.object({ email, code: signInCode }),
    output: signedIn,
    errors: ['wrong_code', 'not_invited'],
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
    errors: ['link_expired'],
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
    errors: ['link_expired'],
  },
} as const satisfies Record<string, Route>;
