import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDevDependencies } from '@food-journal/dev-server/create-dev-dependencies.ts';
import {
  createDatabaseIfMissing,
  dropDatabase,
  generateDatabaseName,
  getDatabaseUrl,
} from '@food-journal/dev-server/local-database.ts';
import { createServer } from '@food-journal/server/create-server.ts';
import { createPool } from '@food-journal/server/database/database.ts';
import { createLogger } from '@food-journal/server/logger.ts';
import { runDueJobs } from '@food-journal/server/worker/worker.ts';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import { createTestClock } from '../test-clock.ts';
import { createTestClient } from './test-client.ts';
import { insertTestUser } from './test-user.ts';

/**
 * Call once at the top of a test file. The file gets its own database; each test gets an empty job queue and
 * photo directory, a stopped clock and new fakes. To replace a dependency, assign to `server.dependencies`.
 */
export function setUpTestServer() {
  const databaseName = generateDatabaseName('test');
  const server = {
    /** Takes the options of `insertTestUser` and returns a signed-in client. */
    async createUser(options) {
      const { email, ...session } = await insertTestUser(server.dependencies, options);
      return { ...server.createClient(session), email };
    },
    /** Without `session`, the client is anonymous. */
    createClient: (session) => createTestClient((request) => server.fastify.inject(request), session),
    runJobs: () => runDueJobs(server.dependencies, server.pool),
  };

  beforeAll(async () => {
    await createDatabaseIfMissing(databaseName, inject('templateDatabaseName'));
    server.pool = createPool(getDatabaseUrl(databaseName), createLogger('silent'));
  });

  beforeEach(async () => {
    await server.pool.query('delete from graphile_worker._private_jobs; delete from rate_limit_windows');
    server.clock = createTestClock();
    server.logLines = [];
    server.photoDirectory = await mkdtemp(path.join(tmpdir(), 'food-journal-photos-'));
    server.dependencies = createDevDependencies({
      clock: server.clock,
      pool: server.pool,
      logger: createLogger('info', { write: (line) => server.logLines.push(line) }),
      publicUrl: 'https://api.example.com',
      photoDirectory: server.photoDirectory,
      modelDelayMs: 0,
    });
    server.fastify = createServer(server.dependencies);
  });

  afterEach(async () => {
    await server.fastify.close();
    await rm(server.photoDirectory, { recursive: true, force: true });
  });

  afterAll(async () => {
    await server.pool.end();
    await dropDatabase(databaseName);
  });

  return server;
}
