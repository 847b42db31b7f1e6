import { and, eq, gt } from 'drizzle-orm';
import { runInTransaction } from '../../../database/database.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { sessions } from '../../auth/tables.ts';
import { pushTokens } from '../tables.ts';

/** Returns the tokens of the user's unexpired sessions. */
export async function readPushTokens(
  { database, clock }: ServerDependencies,
  userId: string,
): Promise<string[]> {
  const rows = await database
    .select({ token: pushTokens.token })
    .from(sessions)
    .innerJoin(pushTokens, eq(pushTokens.sessionTokenHash, sessions.tokenHash))
    .where(and(eq(sessions.userId, userId), gt(sessions.expiresAt, clock.getCurrentTime().toISOString())));
  return rows.map((row) => row.token);
}

/** Replaces the session's token, and takes `token` from any session that used the same device before. */
export async function replacePushToken(
  dependencies: ServerDependencies,
  sessionTokenHash: string,
  token: string,
): Promise<void> {
  await runInTransaction(dependencies, async ({ database }) => {
    await database.delete(pushTokens).where(eq(pushTokens.sessionTokenHash, sessionTokenHash));
    await database
      .insert(pushTokens)
      .values({ token, sessionTokenHash })
      .onConflictDoUpdate({ target: pushTokens.token, set: { sessionTokenHash } });
  });
}

export async function deletePushToken({ database }: ServerDependencies, token: string): Promise<void> {
  await database.delete(pushTokens).where(eq(pushTokens.token, token));
}
