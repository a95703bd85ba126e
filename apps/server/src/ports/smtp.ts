import { unescape as decode } from 'node:querystring';
import { urlToHttpOptions } from 'node:url';
import { createTransport } from 'nodemailer';
import { messageOf } from '../core/errors';
import { isLoopback } from '../core/settings';
import { type Mailer, MailRejected } from './mail';

interface SmtpError {
  command?: string;
  response?: string;
}

/** RFC 3463's codes for a bad sender and for policy, such as relaying. Postfix holds both back until the recipient. */
const ABOUT_THE_SENDER = /^530|^5\d\d[ -]5\.(1\.[78]|7\.\d+)\b/;
/** Too large, or unreadable. Gmail's daily limit and a sender that Microsoft or Amazon refuses also come as 5xx here. */
const ABOUT_THE_CONTENT = /^552|^5\d\d[ -]5\.(3\.4|6\.\d+)\b/;

/** Any other refusal may be of the portal's sign-in, sender or allowance, and the mail can go once that is put right. */
function isFinal({ command, response = '' }: SmtpError): boolean {
  if (command === 'RCPT TO') return response.startsWith('5') && !ABOUT_THE_SENDER.test(response);
  return command === 'DATA' && ABOUT_THE_CONTENT.test(response);
}

export function smtpMailer(smtpUrl: string, fromAddress: string): Mailer {
  const { protocol, host, hostname, port, username, password } = new URL(smtpUrl);
  const secure = protocol === 'smtps:';
  const transport = createTransport({
    host: urlToHttpOptions(new URL(`http://${host}`)).hostname ?? hostname,
    port: Number(port) || (secure ? 465 : 587),
    secure,
    // Mail carries sign-in links, so it never leaves this machine in the clear.
    requireTLS: !isLoopback(hostname),
    ignoreTLS: isLoopback(hostname),
    auth: username ? { user: decode(username), pass: decode(password) } : undefined,
    connectionTimeout: 10_000,
    greetingTimeout: 10_000,
    socketTimeout: 30_000,
  });

  return {
    async send({ senderName, attachments = [], logo, invitation, ...message }) {
      const files = attachments.map(({ base64, ...file }) => ({ ...file, content: base64 }));
      const inline = logo ? [{ filename: 'logo.png', cid: logo.cid, content: logo.base64Png }] : [];
      try {
        await transport.sendMail({
          ...message,
          attachments: [...files, ...inline].map((file) => ({ ...file, encoding: 'base64' })),
          icalEvent: invitation,
          from: { name: senderName, address: fromAddress },
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (error) {
        throw isFinal(error as SmtpError) ? new MailRejected(messageOf(error)) : error;
      }
    },
  };
}
