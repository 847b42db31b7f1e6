import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Mail } from '@food-journal/server/features/auth/mail/mailer.ts';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface LocalSmtpServer {
  url: string;
  close(): Promise<void>;
}

/** Starts an SMTP server on a free loopback port. It passes each mail to `onMail` and delivers nothing. */
export async function startSmtpServer(onMail: (mail: Mail) => void): Promise<LocalSmtpServer> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = '', text = '', html }) => {
        for (const { address } of envelope.rcptTo) onMail({ to: address, subject, text, html: html || '' });
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;

  return {
    url: `smtp://127.0.0.1:${port}`,
    close: () => new Promise((resolve) => server.close(() => resolve())),
  };
}

/** Every mail has a code; an account deletion mail has no link. */
export function parseMail({ text }: Mail): { code?: string; link?: string; token?: string } {
  const link = /^https?:\/\/\S+$/m.exec(text)?.[0];
  return { code: /^\d+$/m.exec(text)?.[0], link, token: link?.split('token=')[1] };
}

export function printMail(mail: Mail): void {
  const { code, link = 'none' } = parseMail(mail);
  console.log(`\nMail to ${mail.to}: ${mail.subject}\n  Code: ${code}\n  Link: ${link}\n`);
}
