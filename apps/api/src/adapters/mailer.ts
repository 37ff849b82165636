export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted `message`, and rejects otherwise. */
  sendMail(message: MailMessage): Promise<void>;
}
