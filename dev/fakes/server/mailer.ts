import type { Mail, Mailer } from '@food-journal/server/features/auth/mail/mailer.ts';

export interface FakeMailer extends Mailer {
  sentMails: Mail[];
}

export function createFakeMailer(): FakeMailer {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    async sendMail(mail) {
      sentMails.push(mail);
    },
  };
}
