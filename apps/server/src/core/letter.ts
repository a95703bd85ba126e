import type { Mail } from '../ports/mail';
import { type Letterhead, LOGO_CID } from './letterhead';

export interface LetterItem {
  title: string;
  detail: string;
  /** Shown as a list under it. */
  points?: readonly string[];
  link: string;
}

/** A message as plain text. Its two parts are both made from this, so users' text stays text. */
export interface Letter extends Pick<Mail, 'attachments' | 'invitation'> {
  to: string;
  firmName: string;
  subject: string;
  opening: readonly string[];
  items?: readonly LetterItem[];
  button?: { label: string; link: string };
  code?: { introduction: string; value: string };
  closing: string;
}

export function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

function asText({ opening, items = [], button, code, closing, firmName }: Letter): string {
  const paragraphs = [
    ...opening,
    ...items.map(({ title, detail, points = [], link }) =>
      [title, detail, ...points.map((point) => `- ${point}`), link].join('\n'),
    ),
    button && `${button.label}:\n${button.link}`,
    code && `${code.introduction}\n${code.value}`,
    closing,
    firmName,
  ];
  return `${paragraphs.filter(Boolean).join('\n\n')}\n`;
}

const STYLES = {
  page: 'max-width:520px;margin:0 auto;padding:24px;background:#FFFFFF;color:#17212B;font:16px/1.5 system-ui,sans-serif;overflow-wrap:anywhere',
  heading: 'margin-top:8px;font-size:20px;font-weight:600',
  item: 'margin:0;padding:12px 0;border-top:1px solid #DDE1E4',
  points: 'margin:0 0 12px;padding-left:20px',
  button:
    'display:inline-block;padding:12px 20px;border-radius:8px;color:#FFFFFF;font-weight:600;text-decoration:none',
  code: 'font:600 24px ui-monospace,monospace;letter-spacing:2px',
  small: 'font-size:14px;color:#55616D',
};

function asHtml(letter: Letter, { logoId, accent }: Letterhead): string {
  const { opening, items = [], button, code, closing, firmName } = letter;
  const paragraph = (text: string, style = ''): string => `<p style="${style}">${escapeHtml(text)}</p>`;
  const anchor = (label: string, link: string, style: string): string =>
    `<a href="${escapeHtml(link)}" style="${style}">${escapeHtml(label)}</a>`;
  const list = (points: readonly string[]): string =>
    `<ul style="${STYLES.points}">${points.map((point) => `<li>${escapeHtml(point)}</li>`).join('')}</ul>`;
  const item = ({ title, detail, points, link }: LetterItem): string =>
    `<p style="${STYLES.item}">${anchor(title, link, `font-weight:600;color:${accent}`)}<br><span style="${STYLES.small}">${escapeHtml(detail)}</span></p>${points ? list(points) : ''}`;
  const parts = [
    logoId && `<img src="cid:${LOGO_CID}" alt="" height="56" style="display:block">`,
    paragraph(firmName, STYLES.heading),
    ...opening.map((text) => paragraph(text)),
    ...items.map(item),
    button && `<p>${anchor(button.label, button.link, `${STYLES.button};background:${accent}`)}</p>`,
    code && paragraph(code.introduction) + paragraph(code.value, STYLES.code),
    paragraph(closing, STYLES.small),
  ];
  const body = parts.filter(Boolean).join('\n');
  return `<!doctype html>\n<html lang="en-GB"><body><div style="${STYLES.page}">\n${body}\n</div></body></html>`;
}

export function writeOut(letter: Letter, letterhead: Letterhead): Mail {
  const { to, firmName, subject, attachments, invitation } = letter;
  return {
    to,
    senderName: firmName,
    subject,
    text: asText(letter),
    html: asHtml(letter, letterhead),
    attachments,
    invitation,
  };
}
