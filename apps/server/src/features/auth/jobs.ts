import { eq, lt } from 'drizzle-orm';
import { runInTransaction } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { enqueueJob, type Job, type ScheduledJob } from '../../worker/job.ts';
import { buildMail } from './mail/build-mail.ts';
import {
  findUnexpiredRequest,
  issueSecrets,
  replaceSignInRequest,
  type NewSignInRequest,
} from './mail/sign-in-requests.ts';
import { sessions, signInRequests } from './tables.ts';

/** Generates the secrets itself, so that they never appear in a stored job payload. */
export const sendSignInMailJob: Job<{ requestId: string }> = {
  name: 'send_sign_in_mail',
  // With exponential backoff, the last attempt starts about 10 minutes after the request.
  maxAttemptCount: 7,
  // The user is waiting for the mail, and a backlog of recognition or strap jobs can take minutes.
  priority: -1,
  async run(dependencies, { requestId }) {
    const request = await findUnexpiredRequest(dependencies, eq(signInRequests.id, requestId));
    if (request === undefined) return;
    const secrets = await issueSecrets(dependencies, requestId);
    await dependencies.mailer.sendMail(buildMail(request, secrets, dependencies.config.publicUrl));
  },
};

export function enqueueSignInMail(
  dependencies: ServerDependencies,
  request: NewSignInRequest,
): Promise<void> {
  return runInTransaction(dependencies, async (transaction) => {
    const requestId = await replaceSignInRequest(transaction, request);
    await enqueueJob(transaction.database, sendSignInMailJob, { requestId });
  });
}

export const deleteExpiredCredentialsJob: ScheduledJob = {
  name: 'delete_expired_credentials',
  schedule: '20 3 * * *',
  async run({ database, clock }) {
    const currentInstant = clock.getCurrentTime().toISOString();
    await database.delete(signInRequests).where(lt(signInRequests.expiresAt, currentInstant));
    await database.delete(sessions).where(lt(sessions.expiresAt, currentInstant));
  },
};
