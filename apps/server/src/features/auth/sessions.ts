import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, MINUTE_MS, type Session } from '@food-journal/core';
import { and, eq, gt, ne, sql } from 'drizzle-orm';
import { definePreparedQuery } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { sessions } from './tables.ts';

const SESSION_LIFETIME_MS = 90 * DAY_MS;
const SESSION_RENEWAL_INTERVAL_MS = DAY_MS;
const VERIFICATION_LIFETIME_MS = 15 * MINUTE_MS;

const getSessionQuery = definePreparedQuery((database) =>
  database
    .select({ userId: sessions.userId, expiresAt: sessions.expiresAt })
    .from(sessions)
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('select_session'),
);

export async function startSession(
  { database, clock }: ServerDependencies,
  userId: string,
): Promise<Session> {
  const token = randomBytes(32).toString('base64url');
  await database
    .insert(sessions)
    .values({ tokenHash: hashToken(token), userId, expiresAt: getSessionExpiry(clock.getCurrentTime()) });
  return { token, userId };
}

/** Returns the user of an unexpired session, and extends the session at most once a day. */
export async function findSessionUserId(
  { database, clock }: ServerDependencies,
  token: string,
): Promise<string | null> {
  const tokenHash = hashToken(token);
  const [session] = await getSessionQuery(database).execute({ tokenHash });
  if (session === undefined) return null;

  const currentTime = clock.getCurrentTime();
  const remainingMs = Date.parse(session.expiresAt) - currentTime.getTime();
  if (remainingMs <= 0) return null;
  if (remainingMs < SESSION_LIFETIME_MS - SESSION_RENEWAL_INTERVAL_MS) {
    await database
      .update(sessions)
      .set({ expiresAt: getSessionExpiry(currentTime) })
      .where(eq(sessions.tokenHash, tokenHash));
  }
  return session.userId;
}

export async function endSession({ database }: ServerDependencies, token: string): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, hashToken(token)));
}

export async function endOtherSessions(
  { database }: ServerDependencies,
  userId: string,
  keptToken: string,
): Promise<void> {
  await database
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), ne(sessions.tokenHash, hashToken(keptToken))));
}

export async function markSessionVerified(
  { database, clock }: ServerDependencies,
  token: string,
): Promise<void> {
  const verifiedAt = clock.getCurrentTime().toISOString();
  await database
    .update(sessions)
    .set({ verifiedAt })
    .where(eq(sessions.tokenHash, hashToken(token)));
}

export async function isSessionRecentlyVerified(
  { database, clock }: ServerDependencies,
  token: string,
): Promise<boolean> {
  const oldestValidAt = new Date(clock.getCurrentTime().getTime() - VERIFICATION_LIFETIME_MS).toISOString();
  const isMatch = and(eq(sessions.tokenHash, hashToken(token)), gt(sessions.verifiedAt, oldestValidAt));
  return (await database.$count(sessions, isMatch)) === 1;
}

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

function getSessionExpiry(currentTime: Date): string {
  return new Date(currentTime.getTime() + SESSION_LIFETIME_MS).toISOString();
}
