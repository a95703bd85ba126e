import { unescape as decode } from 'node:querystring';
import { urlToHttpOptions } from 'node:url';
import { createTransport } from 'nodemailer';
import { messageOf } from '../core/errors';
import { isLoopback } from '../core/settings';
import { type Mailer, MailRejected } from './mail';

interface SmtpError {
  command?: string;
  responseCode?: number;
}

/** A refused sign-in or sender is the portal's own fault, and the mail can go once that is put right. */
function isFinal({ command, responseCode = 0 }: SmtpError): boolean {
  const needsSignIn = responseCode === 530;
  return responseCode >= 500 && !needsSignIn && (command === 'RCPT TO' || command === 'DATA');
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
