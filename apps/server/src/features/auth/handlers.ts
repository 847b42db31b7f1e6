import type { EndpointInput, EndpointOutput, Session } from '@food-journal/core';
import { runInTransaction } from '../../database/database.ts';
import { ApiError } from '../../http/api-error.ts';
import { recordAttempt } from '../../http/rate-limit.ts';
import type { PublicRequestContext, RequestContext } from '../../http/request-context.ts';
import { enqueueSignInMail } from './jobs.ts';
import { hashPassword, requirePassword, verifyPassword } from './passwords.ts';
import { enforceClientIpLimit, enforceMailLimits, MAIL_LIMIT } from './rate-limits.ts';
import { endOtherSessions, endSession, isSessionRecentlyVerified, startSession } from './sessions.ts';
import {
  findUserByEmail,
  insertUser,
  readUser,
  updateEmail,
  updatePasswordHash,
  type User,
} from './users.ts';

export async function createAccount(
  requestContext: PublicRequestContext,
  { email, password, role }: EndpointInput<'createAccount'>,
): Promise<Session> {
  await enforceClientIpLimit(requestContext);
  const passwordHash = await hashPassword(password);

  return runInTransaction(requestContext, async (context) => {
    const userId = await insertUser(context, { email, passwordHash, isCoach: role === 'coach' });
    // Confirmation is optional, so an exhausted mail limit skips the mail and not the sign-up.
    if (await recordAttempt(context, MAIL_LIMIT, email)) {
      await enqueueSignInMail(context, { email, purpose: 'confirm_email' });
    }
    return startSession(context, userId);
  });
}

export async function createSession(
  context: PublicRequestContext,
  { email, password }: EndpointInput<'createSession'>,
): Promise<Session> {
  await enforceClientIpLimit(context);
  const user = await findUserByEmail(context.database, email);
  const passwordHash = user?.passwordHash ?? null;
  const isMatch = await verifyPassword(context, { subject: email, passwordHash, password });
  if (user === undefined || !isMatch) {
    throw new ApiError('invalid_credentials', 'email and password do not match an account');
  }
  return startSession(context, user.id);
}

export function deleteSession(context: RequestContext): Promise<void> {
  return endSession(context, context.sessionToken);
}

export async function changeEmail(
  context: RequestContext,
  { email, password }: EndpointInput<'changeEmail'>,
): Promise<void> {
  const user = await readUser(context.database, context.userId);
  if (email === user.email) return;
  if (user.emailConfirmedAt !== null) await requirePassword(context, user, password);
  await enforceMailLimits(context, email);

  await runInTransaction(context, async (transaction) => {
    await updateEmail(transaction.database, user.id, email);
    await enqueueSignInMail(transaction, { email, purpose: 'confirm_email' });
  });
}

export async function getPasswordStatus(
  context: RequestContext,
): Promise<EndpointOutput<'getPasswordStatus'>> {
  const user = await readUser(context.database, context.userId);
  return { isCurrentPasswordRequired: await isCurrentPasswordRequired(context, user) };
}

export async function changePassword(
  context: RequestContext,
  { newPassword, currentPassword }: EndpointInput<'changePassword'>,
): Promise<void> {
  const user = await readUser(context.database, context.userId);
  if (await isCurrentPasswordRequired(context, user)) await requirePassword(context, user, currentPassword);
  const passwordHash = await hashPassword(newPassword);

  await runInTransaction(context, async (transaction) => {
    await updatePasswordHash(transaction.database, user.id, passwordHash);
    await endOtherSessions(transaction, user.id, context.sessionToken);
  });
}

/** A mailed link or code replaces the current password for a short time; that is the password reset. */
async function isCurrentPasswordRequired(context: RequestContext, user: User): Promise<boolean> {
  return user.passwordHash !== null && !(await isSessionRecentlyVerified(context, context.sessionToken));
}
