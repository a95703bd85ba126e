import type { Mail } from '../ports/mail';
import { enqueue, type JobKind } from './jobs';
import type { Tx } from './transaction';

/** A message as plain text. Its two parts are both made from this, so users' text stays text. */
export interface Letter extends Pick<Mail, 'attachments' | 'invitation'> {
  to: string;
  firmName: string;
  subject: string;
  opening: readonly string[];
  button?: { label: string; link: string };
  code?: { introduction: string; value: string };
  closing: string;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function asText({ opening, button, code, closing, firmName }: Letter): string {
  const paragraphs = [
    ...opening,
    button && `${button.label}:\n${button.link}`,
    code && `${code.introduction}\n${code.value}`,
    closing,
    firmName,
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}

const STYLES = {
  page: 'max-width:520px;margin:0 auto;padding:24px;background:#FFFFFF;color:#17212B;font:16px/1.5 system-ui,sans-serif',
  heading: 'font-size:20px;font-weight:600',
  button:
    'display:inline-block;padding:12px 20px;border-radius:8px;background:#1F4E79;color:#FFFFFF;font-weight:600;text-decoration:none',
  code: 'font:600 24px ui-monospace,monospace;letter-spacing:2px',
  small: 'font-size:14px;color:#55616D',
};

function asHtml({ opening, button, code, closing, firmName }: Letter): string {
  const paragraph = (text: string, style = ''): string => `<p style="${style}">${escapeHtml(text)}</p>`;
  const parts = [
    paragraph(firmName, STYLES.heading),
    ...opening.map((text) => paragraph(text)),
    button &&
      `<p><a href="${escapeHtml(button.link)}" style="${STYLES.button}">${escapeHtml(button.label)}</a></p>`,
    code && paragraph(code.introduction) + paragraph(code.value, STYLES.code),
    paragraph(closing, STYLES.small),
  ];
  const body = parts.filter(Boolean).join('\n');
  return `<!doctype html>\n<html lang="en-GB"><body><div style="${STYLES.page}">\n${body}\n</div></body></html>`;
}

export const mailJob: JobKind<Mail> = {
  kind: 'mail',
  async run({ mailer }, mail) {
    if (!mailer) throw new Error('no mail server is set');
    await mailer.send(mail);
  },
};

/** Sends after the commit, and keeps trying for as long as the letter is worth reading. */
export function queueMail(tx: Tx, letter: Letter, usefulForMs: number): Promise<void> {
  const { to, firmName, subject, attachments, invitation } = letter;
  const mail = {
    to,
    senderName: firmName,
    subject,
    text: asText(letter),
    html: asHtml(letter),
    attachments,
    invitation,
  };
  return enqueue(tx, mailJob, mail, usefulForMs);
}
