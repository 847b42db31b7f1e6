import { randomBytes, randomInt, randomUUID } from 'node:crypto';
import { MAIL_CODE_LENGTH, MAIL_LIFETIME_MINUTES, MINUTE_MS } from '@food-journal/core';
import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { ServerDependencies } from '../../../dependencies.ts';
import { ApiError } from '../../../http/api-error.ts';
import { enforceRateLimit, recordAttempt, refundAttempt } from '../../../http/rate-limit.ts';
import { areSignaturesEqual, createSignature } from '../../../signatures.ts';
import { CODE_FAILURE_LIMIT, DAILY_CODE_FAILURE_LIMIT } from '../rate-limits.ts';
import { hashToken } from '../sessions.ts';
import { signInRequests } from '../tables.ts';

export type SignInRequest = typeof signInRequests.$inferSelect;
export type NewSignInRequest = Pick<SignInRequest, 'email' | 'purpose'> &
  Partial<Pick<SignInRequest, 'isCoach' | 'inviteCode'>>;

export interface MailSecrets {
  token: string;
  code: string;
}

export interface MailCredential extends Partial<MailSecrets> {
  email?: string | null;
}

/** Stores a request that has no secrets yet, invalidates the address's previous one, and returns its id. */
export async function replaceSignInRequest(
  { database, clock }: ServerDependencies,
  { email, purpose, isCoach = false, inviteCode = null }: NewSignInRequest,
): Promise<string> {
  const expiresAt = new Date(
    clock.getCurrentTime().getTime() + MAIL_LIFETIME_MINUTES * MINUTE_MS,
  ).toISOString();
  const row = {
    id: randomUUID(),
    email,
    purpose,
    isCoach,
    inviteCode,
    expiresAt,
    tokenHash: null,
    codeHash: null,
  };
  await database
    .insert(signInRequests)
    .values(row)
    .onConflictDoUpdate({ target: signInRequests.email, set: row });
  return row.id;
}

export async function findUnexpiredRequest(
  { database, clock }: ServerDependencies,
  condition: SQL,
): Promise<SignInRequest | undefined> {
  const isUnexpired = gt(signInRequests.expiresAt, clock.getCurrentTime().toISOString());
  const [request] = await database.select().from(signInRequests).where(and(condition, isUnexpired));
  return request;
}

/** Generates the link token and the code of a request, and stores only their hashes. */
export async function issueSecrets(
  dependencies: ServerDependencies,
  requestId: string,
): Promise<MailSecrets> {
  const token = randomBytes(32).toString('base64url');
  const code = String(randomInt(10 ** MAIL_CODE_LENGTH)).padStart(MAIL_CODE_LENGTH, '0');
  await dependencies.database
    .update(signInRequests)
    .set({ tokenHash: hashToken(token), codeHash: hashCode(dependencies, requestId, code) })
    .where(eq(signInRequests.id, requestId));
  return { token, code };
}

/** Returns the request that the credential belongs to, without consuming it. Call it outside a transaction. */
export async function verifyMailCredential(
  dependencies: ServerDependencies,
  { token, email, code }: MailCredential,
): Promise<SignInRequest> {
  if (token !== undefined) return verifyToken(dependencies, token);
  if (email && code !== undefined) return verifyCode(dependencies, email, code);
  throw new ApiError('invalid_input', 'Either token, or code with its email, is required');
}

/** Invalidates both secrets. Of concurrent calls for one request, all but one throw. */
export async function consumeSignInRequest(
  { database }: ServerDependencies,
  requestId: string,
): Promise<void> {
  const { rowCount } = await database.delete(signInRequests).where(eq(signInRequests.id, requestId));
  if (rowCount === 0) throw createInvalidCredentialError();
}

export function createInvalidCredentialError(): ApiError {
  return new ApiError('invalid_mail_credential', 'The token or code is unknown, expired or already used');
}

async function verifyToken(dependencies: ServerDependencies, token: string): Promise<SignInRequest> {
  const request = await findUnexpiredRequest(dependencies, eq(signInRequests.tokenHash, hashToken(token)));
  if (request === undefined) throw createInvalidCredentialError();
  return request;
}

async function verifyCode(
  dependencies: ServerDependencies,
  email: string,
  code: string,
): Promise<SignInRequest> {
  const request = await findUnexpiredRequest(dependencies, eq(signInRequests.email, email));
  if (!request?.codeHash) throw createInvalidCredentialError();

  if (!(await recordAttempt(dependencies, CODE_FAILURE_LIMIT, request.id))) {
    throw new ApiError(
      'mail_code_locked',
      `code is locked after ${CODE_FAILURE_LIMIT.maxAttemptCount} failed attempts`,
    );
  }
  await enforceRateLimit(dependencies, DAILY_CODE_FAILURE_LIMIT, email);
  if (!areSignaturesEqual(hashCode(dependencies, request.id, code), request.codeHash)) {
    throw createInvalidCredentialError();
  }
  await refundAttempt(dependencies, CODE_FAILURE_LIMIT, request.id);
  await refundAttempt(dependencies, DAILY_CODE_FAILURE_LIMIT, email);
  return request;
}

// The hash is keyed, because a plain hash of 6 digits can be reversed by enumeration.
function hashCode({ config }: ServerDependencies, requestId: string, code: string): string {
  return createSignature(config.secretKey, 'mail code', `${requestId}:${code}`);
}
