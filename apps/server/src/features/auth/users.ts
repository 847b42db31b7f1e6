import { randomUUID } from 'node:crypto';
import { and, DrizzleQueryError, eq, isNull } from 'drizzle-orm';
import pg from 'pg';
import { runInTransaction, type Database } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import { profiles } from '../account/tables.ts';
import { sessions, signInRequests, users } from './tables.ts';

const UNIQUE_VIOLATION_CODE = '23505';

export type User = typeof users.$inferSelect;

export interface NewUser {
  email: string;
  passwordHash: string | null;
  isCoach: boolean;
  isEmailConfirmed?: boolean;
}

/** Inserts a user with a default profile and returns the id, or throws `email_taken`. */
export function insertUser(
  dependencies: ServerDependencies,
  { email, passwordHash, isCoach, isEmailConfirmed = false }: NewUser,
): Promise<string> {
  return runInTransaction(dependencies, async ({ database, clock }) => {
    const userId = randomUUID();
    const createdAt = clock.getCurrentTime().toISOString();
    await database
      .insert(users)
      .values({
        id: userId,
        email,
        passwordHash,
        createdAt,
        emailConfirmedAt: isEmailConfirmed ? createdAt : null,
      })
      .catch(rethrowEmailConflict);
    await database.insert(profiles).values({ userId, isCoach });
    return userId;
  });
}

export async function findUserByEmail(database: Database, email: string): Promise<User | undefined> {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user;
}

export async function readUser(database: Database, userId: string): Promise<User> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  if (user === undefined) throw createNotFoundError('User');
  return user;
}

/** Sets an unconfirmed address, or throws `email_taken`. */
export async function updateEmail(database: Database, userId: string, email: string): Promise<void> {
  await database
    .update(users)
    .set({ email, emailConfirmedAt: null })
    .where(eq(users.id, userId))
    .catch(rethrowEmailConflict);
}

export async function updatePasswordHash(
  database: Database,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await database.update(users).set({ passwordHash }).where(eq(users.id, userId));
}

/** Returns `false` when `email` is no longer the user's address. */
export async function markEmailConfirmed(
  { database, clock }: ServerDependencies,
  userId: string,
  email: string,
): Promise<boolean> {
  const { rowCount } = await database
    .update(users)
    .set({ emailConfirmedAt: clock.getCurrentTime().toISOString() })
    .where(and(eq(users.id, userId), eq(users.email, email)));
  return rowCount === 1;
}

/** The account keeps its sessions, from which its owner can enter the correct address. */
export async function releaseUnconfirmedEmail(database: Database, email: string): Promise<void> {
  await database
    .update(users)
    .set({ email: null })
    .where(and(eq(users.email, email), isNull(users.emailConfirmedAt)));
}

/** Deletes every means of signing in as the user, which also frees the address. */
export async function deleteCredentials(database: Database, userId: string): Promise<void> {
  const { email } = await readUser(database, userId);
  if (email !== null) await database.delete(signInRequests).where(eq(signInRequests.email, email));
  await database.update(users).set({ email: null, passwordHash: null }).where(eq(users.id, userId));
  await database.delete(sessions).where(eq(sessions.userId, userId));
}

function rethrowEmailConflict(error: unknown): never {
  const cause = error instanceof DrizzleQueryError ? error.cause : undefined;
  if (cause instanceof pg.DatabaseError && cause.code === UNIQUE_VIOLATION_CODE) {
    throw new ApiError('email_taken', 'An account with this email exists');
  }
  throw error;
}
