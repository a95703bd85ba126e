export interface Mail {
  to: string;
  /** The name shown beside the sending address. */
  senderName: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once a mail server has accepted the message. */
  send(mail: Mail): Promise<void>;
}
