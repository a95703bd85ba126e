import type { FastifyReply } from 'fastify';
import { escapeHtml } from '../core/mail';
import { plainPagePolicy } from './security-headers';

const STYLES = `
:root { color-scheme: light dark; --page: #F6F7F5; --surface: #FFFFFF; --text: #17212B; --muted: #55616D; --accent: #1F4E79; --wash: #E6EEF6; --line: #DFE3E2; --warning: #855400; --warning-wash: #FBF0D9; --bad: #B3261E; --bad-wash: #FBE9E7; }
@media (prefers-color-scheme: dark) {
  :root { --page: #10151A; --surface: #1A2128; --text: #E9EDF0; --muted: #A3AEB8; --accent: #8DBBEA; --wash: #1E3042; --line: #2C3640; --warning: #E6B85C; --warning-wash: #352C19; --bad: #F39A92; --bad-wash: #3A2325; }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.5 system-ui, sans-serif; }
main { display: grid; gap: 16px; max-width: 460px; margin: 0 auto; padding: clamp(16px, 6vw - 8px, 56px) 16px 32px; overflow-wrap: anywhere; }
h1, p { margin: 0; }
h1 { font-size: 24px; font-weight: 600; line-height: 1.3; }
a { display: inline-flex; align-items: center; min-height: 44px; color: var(--accent); font-weight: 600; text-decoration: none; }
.card { display: grid; gap: 16px; padding: 20px; background: var(--surface); border: 1px solid var(--line); border-radius: 12px; }
.centred { justify-self: center; }
.muted { color: var(--muted); }
.button { display: flex; justify-content: center; align-items: center; gap: 8px; width: 100%; min-height: 48px; padding: 8px 16px; border: 0; border-radius: 8px; background: var(--accent); color: var(--page); font: inherit; font-weight: 600; cursor: pointer; }
.button:active { opacity: 0.8; }
`;

export interface PlainPage {
  title: string;
  /** HTML, in which users' text is already escaped. */
  content: string;
  styles?: string;
}

/** A small page with no script, for the moments when a person is outside the app. */
export function sendPlainPage(reply: FastifyReply, { title, content, styles = '' }: PlainPage): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .header('content-security-policy', plainPagePolicy(STYLES + styles))
    .send(`<!doctype html>
<html lang="en-GB">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<link rel="icon" href="/favicon.svg">
<style>${STYLES}${styles}</style>
<main>${content}</main>
</html>`);
}
