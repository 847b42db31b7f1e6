import type { EndpointInput, MailSession } from '@food-journal/core';
import { runInTransaction } from '../../../database/database.ts';
import { ApiError } from '../../../http/api-error.ts';
import type { PublicRequestContext, RequestContext } from '../../../http/request-context.ts';
import { enqueueSignInMail } from '../jobs.ts';
import { requirePassword } from '../passwords.ts';
import { enforceClientIpLimit, enforceMailLimits } from '../rate-limits.ts';
import { markSessionVerified, startSession } from '../sessions.ts';
import {
  findUserByEmail,
  insertUser,
  markEmailConfirmed,
  readUser,
  releaseUnconfirmedEmail,
  type User,
} from '../users.ts';
import {
  consumeSignInRequest,
  createInvalidCredentialError,
  verifyMailCredential,
  type SignInRequest,
} from './sign-in-requests.ts';

/** Does the same for every address, so that the response never reveals which ones have an account. */
export async function requestSignInMail(
  context: PublicRequestContext,
  { email, role, inviteCode }: EndpointInput<'requestSignInMail'>,
): Promise<void> {
  await enforceMailLimits(context, email);
  await enqueueSignInMail(context, { email, purpose: 'sign_in', isCoach: role === 'coach', inviteCode });
}

export async function createMailSession(
  requestContext: PublicRequestContext,
  input: EndpointInput<'createMailSession'>,
): Promise<MailSession> {
  await enforceClientIpLimit(requestContext);
  const request = await verifyMailCredential(requestContext, input);
  const user = await findAccountToOpen(requestContext, request.email, input);

  return runInTransaction(requestContext, async (context) => {
    await consumeSignInRequest(context, request.id);
    const userId = user?.id ?? (await createPasswordlessAccount(context, request));
    const session = await startSession(context, userId);
    await recordMailboxAccess({ ...context, userId, sessionToken: session.token }, request.email);
    return { ...session, inviteCode: request.inviteCode, hasPassword: Boolean(user?.passwordHash) };
  });
}

export async function requestConfirmationMail(context: RequestContext): Promise<void> {
  const { email } = await readUser(context.database, context.userId);
  if (email === null) throw new ApiError('invalid_input', 'The account has no email to confirm');
  await enforceMailLimits(context, email);
  await enqueueSignInMail(context, { email, purpose: 'confirm_email' });
}

export async function confirmEmail(
  context: RequestContext,
  credential: EndpointInput<'confirmEmail'>,
): Promise<void> {
  const { email } = await readUser(context.database, context.userId);
  const request = await verifyMailCredential(context, { ...credential, email });
  if (request.email !== email) {
    throw new ApiError(
      'mail_for_other_address',
      'token was mailed to an address other than the account email',
    );
  }
  await runInTransaction(context, async (transaction) => {
    await consumeSignInRequest(transaction, request.id);
    await recordMailboxAccess(transaction, request.email);
  });
}

/**
 * Returns `undefined` when the sign-in creates an account. An unconfirmed address can be another user's
 * typing error, so access to its mailbox alone does not open the account.
 */
async function findAccountToOpen(
  context: PublicRequestContext,
  email: string,
  { password, shouldCreateNewAccount }: EndpointInput<'createMailSession'>,
): Promise<User | undefined> {
  const user = await findUserByEmail(context.database, email);
  if (user === undefined || user.emailConfirmedAt !== null) return user;
  if (shouldCreateNewAccount) return undefined;
  if (password === undefined) {
    throw new ApiError(
      'account_unconfirmed',
      'An unconfirmed account requires password or shouldCreateNewAccount',
    );
  }
  await requirePassword(context, user, password);
  return user;
}

async function createPasswordlessAccount(
  context: PublicRequestContext,
  { email, isCoach }: SignInRequest,
): Promise<string> {
  await releaseUnconfirmedEmail(context.database, email);
  return insertUser(context, { email, passwordHash: null, isCoach });
}

async function recordMailboxAccess(context: RequestContext, email: string): Promise<void> {
  // The account can have changed its address since the credential was verified.
  if (!(await markEmailConfirmed(context, context.userId, email))) throw createInvalidCredentialError();
  await markSessionVerified(context, context.sessionToken);
}
