import { SECOND_MS } from '@food-journal/core';
import { createTransport } from 'nodemailer';
import type { Mailer } from '../features/auth/mail/mailer.ts';

// nodemailer's defaults of 2 and 10 minutes would occupy a worker for most of a sign-in link's lifetime.
const TIMEOUT_MS = 15 * SECOND_MS;

export interface SmtpConfig {
  /** `smtps://user:password@host:465`, or `smtp://host:587`, which uses STARTTLS when the server offers it. */
  url: string;
  fromAddress: string;
}

export function createSmtpMailer({ url, fromAddress }: SmtpConfig): Mailer {
  const transport = createTransport(
    { url, connectionTimeout: TIMEOUT_MS, greetingTimeout: TIMEOUT_MS, socketTimeout: TIMEOUT_MS },
    { from: { name: 'Food Journal', address: fromAddress } },
  );
  return {
    async sendMail(mail) {
      await transport.sendMail(mail);
    },
  };
}
