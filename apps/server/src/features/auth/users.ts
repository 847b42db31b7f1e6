import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { runInTransaction, type Database } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { ApiError } from '../../http/api-error.ts';
import { profiles } from '../account/tables.ts';
import { users } from './tables.ts';

export interface NewUser {
  email: string;
  passwordHash: string | null;
  isCoach: boolean;
}

/** Inserts a user with a default profile and returns the id, or throws `email_taken`. */
export function insertUser(
  dependencies: ServerDependencies,
  { email, passwordHash, isCoach }: NewUser,
): Promise<string> {
  return runInTransaction(dependencies, async ({ database, clock }) => {
    const userId = randomUUID();
    const { rowCount } = await database
      .insert(users)
      .values({ id: userId, email, passwordHash, createdAt: clock.getCurrentTime().toISOString() })
      .onConflictDoNothing({ target: users.email });
    if (rowCount === 0) throw new ApiError('email_taken', 'An account with this email exists');
    await database.insert(profiles).values({ userId, isCoach });
    return userId;
  });
}

export async function findUserByEmail(database: Database, email: string) {
  const [user] = await database.select().from(users).where(eq(users.email, email));
  return user;
}
