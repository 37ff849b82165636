import { createTransport } from 'nodemailer';
import type { Mailer } from '../mailer';

const DEFAULT_TIMEOUT_MS = 7000;

export interface SmtpMailerOptions {
  /** `smtp://` or `smtps://`, with the credentials. */
  smtpUrl: string;
  from: string;
  /** Limits each of: the DNS lookup, connecting, the greeting and inactivity. A user waits for every send. */
  timeoutMs?: number;
}

export function createSmtpMailer({ smtpUrl, from, timeoutMs = DEFAULT_TIMEOUT_MS }: SmtpMailerOptions): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from });
    },
  };
}
