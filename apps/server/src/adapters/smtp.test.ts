import { startSmtpServer } from '@food-journal/dev-server/smtp-server.ts';
import { expect, onTestFinished, test } from 'vitest';
import type { Mail } from '../features/auth/mail/mailer.ts';
import { createSmtpMailer } from './smtp.ts';

const mail: Mail = {
  to: 'ada@example.com',
  subject: 'You’re nearly there',
  text: `https://api.example.com/sign-in?token=${'a'.repeat(80)}`,
  html: '<p>You’re nearly there</p>',
};

test('delivers the HTML and plain text parts, with a long link intact', async () => {
  const receivedMails: Mail[] = [];
  const smtpServer = await startSmtpServer((receivedMail) => receivedMails.push(receivedMail));
  onTestFinished(smtpServer.close);

  await createSmtpMailer({ url: smtpServer.url, fromAddress: 'support@example.com' }).sendMail(mail);

  expect(receivedMails).toEqual([mail]);
});

test('rejects when the SMTP server is down', async () => {
  const smtpServer = await startSmtpServer(() => {});
  const mailer = createSmtpMailer({ url: smtpServer.url, fromAddress: 'support@example.com' });
  await smtpServer.close();

  await expect(mailer.sendMail(mail)).rejects.toThrow('ECONNREFUSED');
});
