import { unescape as decode } from 'node:querystring';
import { urlToHttpOptions } from 'node:url';
import { createTransport } from 'nodemailer';
import { isLoopback } from '../core/settings';
import type { Mailer } from './mail';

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
    async send({ senderName, attachments, invitation, ...message }) {
      await transport.sendMail({
        ...message,
        attachments: attachments?.map(({ base64, ...file }) => ({
          ...file,
          content: base64,
          encoding: 'base64',
        })),
        icalEvent: invitation,
        from: { name: senderName, address: fromAddress },
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}
