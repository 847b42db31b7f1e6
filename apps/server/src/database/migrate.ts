import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type pg from 'pg';
import { MIGRATIONS_DIRECTORY } from '../migrations-directory.ts';
import { createDatabase } from './database.ts';

const MIGRATION_LOCK_ID = 1;

/** Applies the application's and the job queue's migrations. Processes that start together take turns. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(createDatabase(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    await runMigrations({ pgPool: pool });
  } finally {
    // Closing the connection releases the lock, also after a failed migration.
    client.release(true);
  }
}
