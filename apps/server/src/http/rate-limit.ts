import { MINUTE_MS } from '@food-journal/core';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { ServerDependencies } from '../dependencies.ts';
import { createSignature } from '../signatures.ts';
import { ApiError } from './api-error.ts';
import { rateLimitWindows } from './tables.ts';

/** A fixed window that starts at the first attempt. It is stored in PostgreSQL, so all processes share it. */
export interface RateLimit {
  name: string;
  maxAttemptCount: number;
  windowMs: number;
}

/** Counts one attempt by `subject` (an address, IP or user id) and returns whether it is within `limit`. */
export async function recordAttempt(
  { database, clock, config }: ServerDependencies,
  limit: RateLimit,
  subject: string,
): Promise<boolean> {
  const currentTime = clock.getCurrentTime();
  const endsAt = new Date(currentTime.getTime() + limit.windowMs).toISOString();
  const hasEnded = sql`${rateLimitWindows.endsAt} <= ${currentTime.toISOString()}`;
  const windows = await database
    .insert(rateLimitWindows)
    .values({ subjectHash: createSignature(config.secretKey, limit.name, subject), attemptCount: 1, endsAt })
    .onConflictDoUpdate({
      target: rateLimitWindows.subjectHash,
      set: {
        attemptCount: sql`case when ${hasEnded} then 1 else ${rateLimitWindows.attemptCount} + 1 end`,
        endsAt: sql`case when ${hasEnded} then ${endsAt} else ${rateLimitWindows.endsAt} end`,
      },
      setWhere: sql`${hasEnded} or ${rateLimitWindows.attemptCount} < ${limit.maxAttemptCount}`,
    });
  return windows.rowCount === 1;
}

/** Like `recordAttempt`, but throws `rate_limited`. Call it outside a transaction that can roll back. */
export async function enforceRateLimit(
  dependencies: ServerDependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  if (await recordAttempt(dependencies, limit, subject)) return;
  throw new ApiError(
    'rate_limited',
    `${limit.name} is limited to ${limit.maxAttemptCount} attempts in ${limit.windowMs / MINUTE_MS} minutes`,
  );
}

/** Takes back one recorded attempt, for a limit that counts only failures. */
export async function refundAttempt(
  { database, config }: ServerDependencies,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const subjectHash = createSignature(config.secretKey, limit.name, subject);
  await database
    .update(rateLimitWindows)
    .set({ attemptCount: sql`${rateLimitWindows.attemptCount} - 1` })
    .where(and(eq(rateLimitWindows.subjectHash, subjectHash), gt(rateLimitWindows.attemptCount, 0)));
}
