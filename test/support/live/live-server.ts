import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort } from '@food-journal/dev-server/find-free-port.ts';
import { dropDatabase, generateDatabaseName } from '@food-journal/dev-server/local-database.ts';
import { startDevServer } from '@food-journal/dev-server/start-dev-server.ts';
import { createLogger } from '@food-journal/server/logger.ts';
import { insertTestUser } from '../server/test-user.ts';
import { createOffsetClock, TEST_START_TIME } from '../test-clock.ts';
import { createHttpClient } from './http-client.ts';

export type LiveServer = Awaited<ReturnType<typeof startLiveServer>>;

/** Starts the API and the worker on a free port and a new database, with a clock that runs from `TEST_START_TIME`. */
export async function startLiveServer() {
  const databaseName = generateDatabaseName('test');
  const photoDirectory = await mkdtemp(path.join(tmpdir(), 'food-journal-photos-'));
  const clockOffsetMs = Date.parse(TEST_START_TIME) - Date.now();
  const mails = [];

  const { url, dependencies, stop } = await startDevServer({
    databaseName,
    photoDirectory,
    host: '127.0.0.1',
    port: await findFreePort(),
    logger: createLogger('error'),
    clock: createOffsetClock(clockOffsetMs),
    modelDelayMs: 0,
    onMail: (mail) => mails.push(mail),
  });

  return {
    url,
    dependencies,
    clockOffsetMs,
    photoDirectory,
    mails,
    /** Takes the options of `insertTestUser` and returns a signed-in client. */
    async createUser(options) {
      const { email, ...session } = await insertTestUser(dependencies, options);
      return { ...createHttpClient(url, session), email };
    },
    /** Without `session`, the client is anonymous. */
    createClient: (session) => createHttpClient(url, session),
    async stop() {
      await stop();
      await dropDatabase(databaseName);
      await rm(photoDirectory, { recursive: true, force: true });
    },
  };
}
