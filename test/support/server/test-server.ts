import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createDevDependencies } from '@food-journal/dev-server/create-dev-dependencies.ts';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseUrl,
} from '@food-journal/dev-server/local-database.ts';
import { createServer } from '@food-journal/server/create-server.ts';
import { createPool } from '@food-journal/server/database/database.ts';
import { writeProfileChanges } from '@food-journal/server/features/account/queries.ts';
import { startSession } from '@food-journal/server/features/auth/sessions.ts';
import { insertUser } from '@food-journal/server/features/auth/users.ts';
import { createLogger } from '@food-journal/server/logger.ts';
import { runDueJobs } from '@food-journal/server/worker/worker.ts';
import { afterAll, afterEach, beforeAll, beforeEach, inject } from 'vitest';
import { createTestClock } from '../test-clock.ts';
import { insertSubscription } from './subscriptions.ts';
import { createTestClient } from './test-client.ts';

/**
 * Call once at the top of a test file. The file gets its own database; each test gets an empty job queue and
 * photo directory, a stopped clock and new fakes. To replace a dependency, assign to `server.dependencies`.
 */
export function setUpTestServer() {
  const databaseName = `food_journal_test_${randomUUID().slice(0, 8)}`;
  const server = {
    /**
     * Returns a signed-in client of a new user, who has completed onboarding and consented to AI processing.
     * The user subscribes to `productId`, or to nothing when it is `null`; `subscription` overrides its fields.
     */
    async createUser({
      email = `${randomUUID()}@example.com`,
      isCoach = false,
      productId = isCoach ? 'seats_50' : 'coach',
      subscription = {},
      ...profile
    } = {}) {
      const { dependencies } = server;
      const userId = await insertUser(dependencies, {
        email,
        passwordHash: null,
        isCoach,
        isEmailConfirmed: true,
      });
      await writeProfileChanges(dependencies, userId, {
        hasAiConsent: true,
        onboardingStep: 'complete',
        ...profile,
      });
      if (productId !== null) await insertSubscription(dependencies, userId, productId, subscription);
      return { ...server.createClient(await startSession(dependencies, userId)), email };
    },
    /** Without `session`, the client is anonymous. */
    createClient: (session) => createTestClient(server, session),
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
