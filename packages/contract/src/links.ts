/** The screens that one-time links open. */
export const LINK_PATHS = {
  setUp: '/set-up',
  invitation: '/invitation',
  signIn: '/sign-in-link',
  passwordReset: '/reset-password',
} as const;

/** The token rides in the fragment, which browsers send to no server and no log. */
export function oneTimeLink(portalUrl: string, purpose: keyof typeof LINK_PATHS, token: string): string {
  return `${portalUrl}${LINK_PATHS[purpose]}#${token}`;
}
