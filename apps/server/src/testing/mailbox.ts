import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, type StructuredHeader, simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface ReceivedMail {
  to: string[];
  from: string;
  subject: string;
  text: string;
  html: string;
  /** Empty when the mail has none, as is `code`. */
  link: string;
  /** The part of the link after the #. */
  token: string;
  code: string;
  attachments: { filename: string; contentType: string; bytes: Buffer }[];
  /** The picture that rides inside the HTML part. */
  logo: Buffer | null;
  /** The text/calendar part, with the method that its header names. */
  invitation: { method: string; content: string } | null;
}

export interface Mailbox {
  smtpUrl: string;
  /** What has arrived and not been taken by `next`. */
  unread: ReceivedMail[];
  /** While true, the server answers every message with a temporary failure. */
  isRefusing: boolean;
  /** Addresses that it rejects for good. */
  unknownAddresses: string[];
  /** Stops listening while `work` runs. */
  whileDown(work: () => Promise<void>): Promise<void>;
  next(to: string): Promise<ReceivedMail>;
  close(): Promise<void>;
}

const WAIT_MS = 15_000;

function partsOf({ attachments }: ParsedMail): Pick<ReceivedMail, 'attachments' | 'logo' | 'invitation'> {
  const calendar = attachments.find((part) => part.contentType === 'text/calendar');
  const type = calendar?.headers.get('content-type') as StructuredHeader | undefined;
  return {
    attachments: attachments
      .filter((part) => part !== calendar && !part.related)
      .map(({ filename = '', contentType, content }) => ({ filename, contentType, bytes: content })),
    logo: attachments.find((part) => part.related)?.content ?? null,
    invitation: calendar ? { method: type?.params.method ?? '', content: calendar.content.toString() } : null,
  };
}

/** A real SMTP server on loopback. */
export async function startMailbox(): Promise<Mailbox> {
  const arrivals = new EventEmitter();
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo({ address }, _, done) {
      const isUnknown = mailbox.unknownAddresses.includes(address);
      done(isUnknown ? Object.assign(new Error('No such user'), { responseCode: 550 }) : null);
    },
    async onData(stream, { envelope }, done) {
      const parsed = await simpleParser(stream);
      const { subject = '', text = '', html, from } = parsed;
      if (mailbox.isRefusing) return done(Object.assign(new Error('Try later'), { responseCode: 451 }));
      const [link = '', token = ''] = /^https?:\S+#(\S+)$/m.exec(text) ?? [];
      const [code = ''] = /^[A-Z0-9]{4}-[A-Z0-9]{4}$/m.exec(text) ?? [];
      const to = envelope.rcptTo.map(({ address }) => address);
      mailbox.unread.push({
        to,
        from: from?.text ?? '',
        subject,
        text,
        html: html || '',
        link,
        token,
        code,
        ...partsOf(parsed),
      });
      arrivals.emit('mail');
      done();
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const { port } = server.server.address() as AddressInfo;
  const mailbox: Mailbox = {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    unread: [],
    isRefusing: false,
    unknownAddresses: [],
    async whileDown(work) {
      await once(server.server.close(), 'close');
      await work();
      await once(server.server.listen(port, '127.0.0.1'), 'listening');
    },
    async next(to) {
      const signal = AbortSignal.timeout(WAIT_MS);
      for (;;) {
        const mail = mailbox.unread.find((unread) => unread.to.includes(to.trim().toLowerCase()));
        if (mail) {
          mailbox.unread.splice(mailbox.unread.indexOf(mail), 1);
          return mail;
        }
        await once(arrivals, 'mail', { signal }).catch(() => {
          throw new Error(`No mail came for ${to}.`);
        });
      }
    },
    close: () => new Promise((resolve) => server.close(() => resolve())),
  };
  return mailbox;
}
