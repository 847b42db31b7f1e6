import { ApiError } from './api-error.ts';
import type { RequestContext } from './request-context.ts';
import { idempotencyKeys } from './tables.ts';

const MAX_KEY_LENGTH = 200;

/**
 * Records the request's Idempotency-Key and returns `false` when an earlier request had it.
 * Call it in the writing transaction, so that a failed write leaves the key unused.
 */
export async function claimIdempotencyKey({
  database,
  clock,
  userId,
  idempotencyKey,
}: RequestContext): Promise<boolean> {
  if (idempotencyKey === undefined) return true;
  if (idempotencyKey.length === 0 || idempotencyKey.length > MAX_KEY_LENGTH) {
    throw new ApiError('invalid_input', `Idempotency-Key must have 1 to ${MAX_KEY_LENGTH} characters`);
  }
  const { rowCount } = await database
    .insert(idempotencyKeys)
    .values({ userId, key: idempotencyKey, createdAt: clock.getCurrentTime().toISOString() })
    .onConflictDoNothing();
  return rowCount === 1;
}
