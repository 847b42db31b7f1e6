import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const MAX_CONNECTION_COUNT = 15;
const CONNECTION_TIMEOUT_MS = 10_000;

/** The connection pool or an open transaction. */
export type Database = NodePgDatabase & { $client: pg.Pool | pg.PoolClient };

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

// One instance per connection, so that its prepared queries outlive a transaction.
const getConnectionDatabase = memoize<pg.PoolClient, Database>(createDatabase);

/** Calls `operation` with a copy of `context` whose `database` is a transaction. A nested call joins it. */
export async function runInTransaction<Context extends { database: Database }, Result>(
  context: Context,
  operation: (transactionContext: Context) => Promise<Result>,
): Promise<Result> {
  const pool = context.database.$client;
  if (!(pool instanceof pg.Pool)) return operation(context);

  // Drizzle's transaction on a pool never releases a connection that is lost during BEGIN.
  const connection = await pool.connect();
  try {
    const database = getConnectionDatabase(connection);
    return await database.transaction(() => operation({ ...context, database }));
  } finally {
    connection.release();
  }
}

/** Returns a getter that builds a prepared query once per database; building costs more than running it. */
export function definePreparedQuery<Query>(prepareQuery: (database: Database) => Query) {
  return memoize(prepareQuery);
}

function memoize<Key extends object, Value>(createValue: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}
