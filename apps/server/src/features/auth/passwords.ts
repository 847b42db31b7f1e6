import { hash, verify } from '@node-rs/argon2';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { enforceRateLimit, refundAttempt } from '../../http/rate-limit.ts';
import { PASSWORD_FAILURE_LIMIT } from './rate-limits.ts';
import type { User } from './users.ts';

interface PasswordAttempt {
  /** What the failures are counted for: the address, or the user id of an account without one. */
  subject: string;
  passwordHash: string | null;
  password: string;
}

/** Returns whether `password` matches, or throws `rate_limited` after too many mismatches. */
export async function verifyPassword(
  dependencies: ServerDependencies,
  { subject, passwordHash, password }: PasswordAttempt,
): Promise<boolean> {
  // Counting before the check keeps concurrent guesses within the limit.
  await enforceRateLimit(dependencies, PASSWORD_FAILURE_LIMIT, subject);
  if (passwordHash === null) {
    // Hashing takes as long as verifying, so the response time does not reveal which addresses have an account.
    await hash(password);
    return false;
  }
  const isMatch = await verify(passwordHash, password);
  if (isMatch) await refundAttempt(dependencies, PASSWORD_FAILURE_LIMIT, subject);
  return isMatch;
}

/** Throws `incorrect_password`, which is not a 401, because the caller's session stays valid. */
export async function requirePassword(
  dependencies: ServerDependencies,
  { id, email, passwordHash }: User,
  password = '',
): Promise<void> {
  if (await verifyPassword(dependencies, { subject: email ?? id, passwordHash, password })) return;
  throw new ApiError('incorrect_password', 'password does not match the account');
}
