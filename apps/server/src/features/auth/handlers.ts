import type { EndpointInput, Session } from '@food-journal/core';
import { hash, verify } from '@node-rs/argon2';
import { ApiError } from '../../http/api-error.ts';
import type { PublicRequestContext, RequestContext } from '../../http/request-context.ts';
import { endSession, startSession } from './sessions.ts';
import { findUserByEmail, insertUser } from './users.ts';

export async function createAccount(
  context: PublicRequestContext,
  { email, password, role }: EndpointInput<'createAccount'>,
): Promise<Session> {
  const userId = await insertUser(context, {
    email,
    passwordHash: await hash(password),
    isCoach: role === 'coach',
  });
  return startSession(context, userId);
}

export async function createSession(
  context: PublicRequestContext,
  { email, password }: EndpointInput<'createSession'>,
): Promise<Session> {
  const user = await findUserByEmail(context.database, email);
  if (!user?.passwordHash || !(await verify(user.passwordHash, password))) {
    throw new ApiError('invalid_credentials', 'email and password do not match an account');
  }
  return startSession(context, user.id);
}

export function deleteSession(context: RequestContext): Promise<void> {
  return endSession(context, context.sessionToken);
}
