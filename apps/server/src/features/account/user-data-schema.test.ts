import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { getTableName } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { ENTRY_TABLES } from './export/entry-export.ts';
import { EXPORTED_TABLES, UNEXPORTED_TABLES } from './export/exported-tables.ts';
import { getExportedColumns } from './export/table-export.ts';

// These tests read the migrated database, so a new table fails them until its feature has handled it.

/** `closeAccount` deletes `sign_in_requests` by address; the others hold no user data. */
const TABLES_WITHOUT_OWNER = ['rate_limit_windows', 'sign_in_requests', 'strap_rate_limits'];
const SECRET_COLUMN_PATTERN = /hash|secret|password|encrypted|token$/i;

const server = setUpTestServer();

async function selectNames(query: string): Promise<string[]> {
  const { rows } = await server.pool.query(query);
  return rows.map((row: { name: string }) => row.name);
}

async function listTablesExcept(excludedNames: string[]): Promise<string[]> {
  const names = await selectNames(`select tablename as name from pg_tables where schemaname = 'public'`);
  return names.filter((name) => !excludedNames.includes(name));
}

test('every table is exported or listed in UNEXPORTED_TABLES', async () => {
  const exportedTables = Object.values(EXPORTED_TABLES).map(({ table }) => table);
  const knownTables = [...ENTRY_TABLES, ...exportedTables, ...UNEXPORTED_TABLES];

  expect(await listTablesExcept(knownTables.map(getTableName))).toEqual([]);
});

test('no exported column is named like a secret', () => {
  const columnNames = Object.values(EXPORTED_TABLES).flatMap((table) =>
    Object.keys(getExportedColumns(table)),
  );

  expect(columnNames.filter((name) => SECRET_COLUMN_PATTERN.test(name))).toEqual([]);
});

test('deleting a user cascades to every table through non-null foreign keys', async () => {
  const cascadingTables = await selectNames(`
    with recursive cascading (table_id) as (
      select 'users'::regclass::oid
      union
      select conrelid from pg_constraint
      join cascading on confrelid = table_id
      join pg_attribute on attrelid = conrelid and attnum = conkey[1]
      where confdeltype = 'c' and attnotnull
    )
    select table_id::regclass::text as name from cascading`);

  expect(await listTablesExcept([...cascadingTables, ...TABLES_WITHOUT_OWNER])).toEqual([]);
});

test('no foreign key can block the deletion of a user', async () => {
  const blockingKeys = await selectNames(`
    select conname as name from pg_constraint
    where connamespace = 'public'::regnamespace and contype = 'f' and confdeltype in ('a', 'r')`);

  expect(blockingKeys).toEqual([]);
});
