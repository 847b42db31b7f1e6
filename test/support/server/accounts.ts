import { randomUUID } from 'node:crypto';
import { parseMail } from '@food-journal/dev-server/smtp-server.ts';

export const TEST_PASSWORD = 'correct horse battery';

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Returns a signed-in client of a new password account, whose address is unconfirmed. */
export async function signUp(server, email = generateEmail()) {
  const session = await server
    .createClient()
    .callEndpoint('createAccount', { email, password: TEST_PASSWORD });
  return { ...server.createClient(session), email };
}

/** Sends the queued mails and returns the `code`, `link` and `token` of the last one. */
export async function receiveMail(server) {
  await server.runJobs();
  return parseMail(server.dependencies.mailer.sentMails.at(-1));
}

export async function requestSignInMail(server, email, fields = {}) {
  await server.createClient().callEndpoint('requestSignInMail', { email, ...fields });
  return receiveMail(server);
}
