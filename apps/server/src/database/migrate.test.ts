import { randomUUID } from 'node:crypto';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '@food-journal/dev-server/local-database.ts';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { selectEntryRows } from '../features/journal/entry-rows.ts';
import { createLogger } from '../logger.ts';
import { MIGRATIONS_DIRECTORY } from '../migrations-directory.ts';
import { createDatabase, createPool } from './database.ts';
import { migrateDatabase } from './migrate.ts';

const USER_ID = randomUUID();
const MEAL_ID = randomUUID();
// Plain SQL, because the table definitions describe the latest schema.
const INITIAL_ROWS_SQL = `
  insert into users (id, created_at) values ('${USER_ID}', now());
  insert into entries (id, user_id, type, occurred_at, utc_offset_minutes, local_date, is_private, source,
      revision, created_at, updated_at)
    values ('${MEAL_ID}', '${USER_ID}', 'meal', '2027-01-14T12:00Z', 0, '2027-01-14', false, 'manual', 1, now(), now());
  insert into meal_entries (id, items, recognition_status)
    values ('${MEAL_ID}', '[{"name": "Soup", "portion": ""}]', 'none');`;

const databaseName = `food_journal_test_${randomUUID().slice(0, 8)}`;
const pool = createPool(getDatabaseUrl(databaseName), createLogger('silent'));
const database = createDatabase(pool);

async function applyInitialMigration(): Promise<void> {
  const directory = await mkdtemp(path.join(tmpdir(), 'food-journal-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = path.join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  await writeFile(journalPath, JSON.stringify({ ...journal, entries: journal.entries.slice(0, 1) }));
  await migrate(database, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

beforeAll(async () => {
  await createDatabaseIfMissing(databaseName);
  await applyInitialMigration();
  await pool.query(INITIAL_ROWS_SQL);
  await migrateDatabase(pool);
});

afterAll(async () => {
  await pool.end();
  await dropDatabase(databaseName);
});

test('a meal that was stored under the initial schema stays readable', async () => {
  expect(await selectEntryRows(database)).toMatchObject([
    { base: { id: MEAL_ID, localDate: '2027-01-14' }, meal: { items: [{ name: 'Soup', portion: '' }] } },
  ]);
});

test('an upgrade from the initial schema creates the index of meals', async () => {
  const { rowCount } = await pool.query(`select from pg_indexes where indexname = 'entries_meals_index'`);

  expect(rowCount).toBe(1);
});
