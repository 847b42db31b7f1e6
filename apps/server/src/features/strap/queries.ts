import { and, eq, gt } from 'drizzle-orm';
import type { Database } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { strapAuthorizations, strapConnections, strapRateLimits } from './tables.ts';

export type StrapConnection = typeof strapConnections.$inferSelect;

function selectConnection(database: Database, userId: string) {
  return database.select().from(strapConnections).where(eq(strapConnections.userId, userId));
}

export async function findConnection(
  database: Database,
  userId: string,
): Promise<StrapConnection | undefined> {
  const [connection] = await selectConnection(database, userId);
  return connection;
}

/** Locks the user's connection until the transaction ends, and returns it. */
export async function lockConnection(
  database: Database,
  userId: string,
): Promise<StrapConnection | undefined> {
  const [connection] = await selectConnection(database, userId).for('update');
  return connection;
}

export async function saveConnection(database: Database, connection: StrapConnection): Promise<void> {
  await database
    .insert(strapConnections)
    .values(connection)
    .onConflictDoUpdate({ target: strapConnections.userId, set: connection });
}

export async function deleteDisconnectedConnection(database: Database, userId: string): Promise<void> {
  await database
    .delete(strapConnections)
    .where(and(eq(strapConnections.userId, userId), eq(strapConnections.isDisconnected, true)));
}

export function isConnectionActive(connection: StrapConnection | undefined): connection is StrapConnection {
  return connection !== undefined && !connection.isDisconnected && connection.encryptedTokens !== null;
}

export async function saveAuthorization(
  database: Database,
  authorization: typeof strapAuthorizations.$inferInsert,
): Promise<void> {
  await database
    .insert(strapAuthorizations)
    .values(authorization)
    .onConflictDoUpdate({ target: strapAuthorizations.userId, set: authorization });
}

/** Deletes the user's unexpired authorization with this `state`, and returns whether there was one. */
export async function claimAuthorization(
  { database, clock }: ServerDependencies,
  userId: string,
  state: string,
): Promise<boolean> {
  const { rowCount } = await database
    .delete(strapAuthorizations)
    .where(
      and(
        eq(strapAuthorizations.userId, userId),
        eq(strapAuthorizations.state, state),
        gt(strapAuthorizations.expiresAt, clock.getCurrentTime().toISOString()),
      ),
    );
  return rowCount === 1;
}

/** Returns when the provider accepts requests again, or `undefined` when it does now. */
export async function findRateLimitReset({ database, clock }: ServerDependencies): Promise<Date | undefined> {
  const [rateLimit] = await database
    .select()
    .from(strapRateLimits)
    .where(gt(strapRateLimits.resetsAt, clock.getCurrentTime().toISOString()));
  return rateLimit && new Date(rateLimit.resetsAt);
}

export async function saveRateLimitReset(database: Database, resetTime: Date): Promise<void> {
  const row = { resetsAt: resetTime.toISOString() };
  await database
    .insert(strapRateLimits)
    .values(row)
    .onConflictDoUpdate({ target: strapRateLimits.id, set: row });
}
