import { z } from 'zod';

/** The screens that one-time links open. */
export const LINK_PATHS = {
  setUp: '/set-up',
  invitation: '/invitation',
  signIn: '/sign-in-link',
  passwordReset: '/reset-password',
} as const;

/** Only a path inside the app, so that a crafted link cannot send someone elsewhere after signing in. */
export const screenPath = z
  .string()
  .max(200, 'Give a path of at most 200 characters.')
  .regex(/^(\/[\w-]+)+$/, 'Give the path of a screen in the portal, such as /dashboard.');

/** The token rides in the fragment, which browsers send to no server and no log. `next` is a `screenPath`. */
export function oneTimeLink(
  portalUrl: string,
  purpose: keyof typeof LINK_PATHS,
  token: string,
  next?: string,
): string {
  return `${portalUrl}${LINK_PATHS[purpose]}${next ? `?next=${next}` : ''}#${token}`;
}
