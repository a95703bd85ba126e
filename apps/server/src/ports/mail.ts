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
  /** An iCalendar message, which mail programs show as an invitation. */
  invitation?: { method: 'REQUEST' | 'CANCEL'; content: string };
}

export interface Mailer {
  /** Resolves once a mail server has accepted the message. */
  send(mail: Mail): Promise<void>;
}
