export interface Attachment {
  filename: string;
  contentType: string;
  base64: string;
}

export interface Mail {
  to: string;
  /** The name shown beside the sending address. */
  senderName: string;
  subject: string;
  text: string;
  html: string;
  attachments?: readonly Attachment[];
  /** Shown in the HTML part as `cid:`. */
  logo?: { cid: string; base64Png: string };
  /** An iCalendar message, which mail programs show as an invitation. */
  invitation?: { method: 'REQUEST' | 'CANCEL'; content: string };
}

/** The mail server will never take this message, so there is no use in trying again. */
export class MailRejected extends Error {}

export interface Mailer {
  /** Resolves once a mail server has accepted the message. */
  send(mail: Mail): Promise<void>;
}
