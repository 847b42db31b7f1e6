import { randomUUID } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 5000;

class DatabaseUnreachableError extends Error {}

/** Prints a `DatabaseUnreachableError` without its stack trace and exits. Rethrows any other `error`. */
export function exitIfDatabaseIsUnreachable(error: unknown): never {
  if (!(error instanceof DatabaseUnreachableError)) throw error;
  console.error(error.message);
  process.exit(1);
}

function getServerUrl(): URL {
  const defaultUrl = `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1:5432/postgres`;
  return new URL(process.env.DATABASE_URL ?? defaultUrl);
}

/** The random suffix lets several checkouts and test runs share one PostgreSQL server. */
export function generateDatabaseName(purpose: 'dev' | 'template' | 'test'): string {
  return `food_journal_${purpose}_${randomUUID().slice(0, 8)}`;
}

/** Returns the address of `databaseName` on the PostgreSQL server of `DATABASE_URL`, or on the local one. */
export function getDatabaseUrl(databaseName: string): string {
  const url = getServerUrl();
  url.pathname = databaseName;
  return url.href;
}

export function createDatabaseIfMissing(databaseName: string, templateName = 'template0'): Promise<void> {
  return runWithServerConnection(async (client) => {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount !== 0) return;
    await client.query(
      `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)}`,
    );
  });
}

export function dropDatabase(databaseName: string): Promise<void> {
  return runWithServerConnection(async (client) => {
    await client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
  });
}

async function runWithServerConnection(operation: (client: pg.Client) => Promise<void>): Promise<void> {
  const url = getServerUrl();
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
  } catch (error) {
    const reason = error instanceof Error ? error.message : String(error);
    throw new DatabaseUnreachableError(
      `Cannot connect to PostgreSQL at ${url.host} (${reason}).\n` +
        'Start PostgreSQL 15 or later, or set DATABASE_URL to a server on which you can create databases:\n' +
        '  DATABASE_URL=postgres://user:password@127.0.0.1:5432/postgres',
    );
  }
  try {
    await operation(client);
  } finally {
    await client.end();
  }
}
