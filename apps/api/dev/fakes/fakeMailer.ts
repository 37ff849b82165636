import type { Mailer, MailMessage } from '../../src/adapters/mailer';

export interface FakeMailer extends Mailer {
  /** Oldest first. */
  sentMessages: MailMessage[];
  /** While true, `sendMail` rejects. */
  isFailing: boolean;
}

export function createFakeMailer(onMessage?: (message: MailMessage) => void): FakeMailer {
  const mailer: FakeMailer = {
    sentMessages: [],
    isFailing: false,
    async sendMail(message) {
      if (mailer.isFailing) throw new Error('sendMail failed because isFailing=true');
      mailer.sentMessages.push(message);
      onMessage?.(message);
    },
  };
  return mailer;
}

export function extractSignInCode(message: MailMessage): string | undefined {
  return message.text.match(/\b\d{6}\b/)?.[0];
}
