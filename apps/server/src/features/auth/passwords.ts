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

/** Hashes the NFC form, because keyboards differ in how they encode an accented letter. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFC'));
}

/** Returns whether `password` matches, or throws `rate_limited` after too many mismatches. */
export async function verifyPassword(
  dependencies: ServerDependencies,
  { subject, passwordHash, password }: PasswordAttempt,
): Promise<boolean> {
  // Counting before the check keeps concurrent guesses within the limit.
  await enforceRateLimit(dependencies, PASSWORD_FAILURE_LIMIT, subject);
  // An older hash can be of the password as it was sent.
  const forms = [...new Set([password.normalize('NFC'), password])];
  if (passwordHash === null) {
    // Hashing takes as long as verifying, so the response time does not reveal which addresses have an account.
    await Promise.all(forms.map((form) => hash(form)));
    return false;
  }
  const results = await Promise.all(forms.map((form) => verify(passwordHash, form)));
  const isMatch = results.includes(true);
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
