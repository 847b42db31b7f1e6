import { drizzle, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

const MAX_CONNECTION_COUNT = 15;
const CONNECTION_TIMEOUT_MS = 10_000;

/** The connection pool or an open transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>;

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: MAX_CONNECTION_COUNT,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without both listeners, a lost connection ends the process: the pool reports only idle clients.
  pool.on('error', (error) => logger.warn({ err: error }, 'Idle database connection removed from the pool'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  return pool;
}

export function createDatabase(client: pg.Pool | pg.PoolClient): Database {
  return drizzle({ client, casing: 'snake_case' });
}

/** Calls `operation` with a copy of `context` whose `database` is a transaction. */
export function runInTransaction<Context extends { database: Database }, Result>(
  context: Context,
  operation: (transactionContext: Context) => Promise<Result>,
): Promise<Result> {
  return context.database.transaction((transaction) => operation({ ...context, database: transaction }));
}

/** Returns a getter that builds a prepared query once per database; building costs more than running it. */
export function definePreparedQuery<Query>(prepareQuery: (database: Database) => Query) {
  const queries = new WeakMap<Database, Query>();
  return (database: Database): Query => {
    const query = queries.get(database) ?? prepareQuery(database);
    queries.set(database, query);
    return query;
  };
}
