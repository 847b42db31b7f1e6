import { MINUTE_MS } from '@food-journal/core';
import { SLEEP_PATH } from '@food-journal/test/mocks/whoop.ts';
import { createStrapUser } from '@food-journal/test/support/server/strap.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { TEST_START_TIME } from '@food-journal/test/support/test-clock.ts';
import { afterEach, describe, expect, test } from 'vitest';
import { syncStrapJob } from './jobs.ts';
import { findConnection } from './queries.ts';
import { strapRateLimits } from './tables.ts';

const server = setUpTestServer();

afterEach(async () => {
  await server.dependencies.database.delete(strapRateLimits);
});

async function createConnectedUser() {
  const strapUser = await createStrapUser(server);
  await strapUser.connectStrap();
  const { user } = strapUser;
  return {
    ...strapUser,
    runSyncJob: () => syncStrapJob.run(server.dependencies, { userId: user.id }),
    getStatus: async () => (await user.callEndpoint('getStrapIntegration')).status,
  };
}

describe('connecting', () => {
  test('reports a running sync, then its time', async () => {
    const { user, authorizeStrap } = await createStrapUser(server);

    const integrationBefore = await user.callEndpoint('connectStrap', await authorizeStrap());
    await server.runJobs();

    expect([integrationBefore, await user.callEndpoint('getStrapIntegration')]).toEqual([
      { status: 'connected', lastSyncAt: null, isSyncing: true },
      { status: 'connected', lastSyncAt: TEST_START_TIME, isSyncing: false },
    ]);
  });

  test('stores no token in plain text', async () => {
    const { user } = await createConnectedUser();

    const connection = await findConnection(server.dependencies.database, user.id);

    expect(Buffer.from(String(connection?.encryptedTokens), 'base64').toString()).not.toMatch(
      /access-|refresh-/,
    );
  });

  test('rejects the state of another user', async () => {
    const { authorizeStrap } = await createStrapUser(server);
    const otherUser = await server.createUser();

    const response = await otherUser.sendRequest('connectStrap', await authorizeStrap());

    expect(response.body.error.code).toBe('strap_authorization_failed');
  });

  test('rejects a state after 15 minutes', async () => {
    const { user, authorizeStrap } = await createStrapUser(server);
    const redirectQuery = await authorizeStrap();
    server.clock.advanceTime(15 * MINUTE_MS);

    const response = await user.sendRequest('connectStrap', redirectQuery);

    expect(response.body.error.code).toBe('strap_authorization_failed');
  });

  test('answers 503 when the token endpoint fails', async () => {
    const { whoop, user, authorizeStrap } = await createStrapUser(server);
    whoop.responseOverrides.set('/oauth/oauth2/token', { status: 500 });

    const response = await user.sendRequest('connectStrap', await authorizeStrap());

    expect(response.body.error.code).toBe('strap_unavailable');
  });

  test('is unavailable in a deployment without strap credentials', async () => {
    server.dependencies.strapSource = null;
    const user = await server.createUser();

    expect(await user.callEndpoint('requestStrapSync')).toMatchObject({ status: 'unavailable' });
  });
});

test.each([
  [9, false],
  [10, true],
])('a sync request after %d minutes sets isSyncing to %s', async (minutes, isSyncing) => {
  const { user } = await createConnectedUser();
  server.clock.advanceTime(minutes * MINUTE_MS);

  expect(await user.callEndpoint('requestStrapSync')).toMatchObject({ isSyncing });
});

describe('tokens', () => {
  test('two concurrent syncs refresh an expired token once', async () => {
    const { whoop, runSyncJob, getStatus } = await createConnectedUser();
    whoop.expireAccessToken();

    await Promise.all([runSyncJob(), runSyncJob()]);

    expect([whoop.refreshCount, await getStatus()]).toEqual([1, 'connected']);
  });

  test('a rotated token is kept when the request after the refresh fails', async () => {
    const { whoop, runSyncJob, getStatus } = await createConnectedUser();
    whoop.expireAccessToken();
    whoop.responseOverrides.set(SLEEP_PATH, { status: 503 });
    await expect(runSyncJob()).rejects.toThrow('status 503');
    whoop.responseOverrides.clear();

    await runSyncJob();

    expect([whoop.refreshCount, await getStatus()]).toEqual([1, 'connected']);
  });

  test('a revoked grant sets the status to error', async () => {
    const { whoop, runSyncJob, getStatus } = await createConnectedUser();
    whoop.revokeGrant();

    await runSyncJob();

    expect(await getStatus()).toBe('error');
  });

  test('a changed secret key sets the status to error', async () => {
    const { runSyncJob, getStatus } = await createConnectedUser();
    server.dependencies.config.secretKey = 'another-secret-key';

    await runSyncJob();

    expect(await getStatus()).toBe('error');
  });
});

describe('provider failures', () => {
  test('a 5xx fails the job for a retry and keeps the status', async () => {
    const { whoop, runSyncJob, getStatus } = await createConnectedUser();
    whoop.responseOverrides.set(SLEEP_PATH, { status: 502 });

    await expect(runSyncJob()).rejects.toThrow('status 502');

    expect(await getStatus()).toBe('connected');
  });

  test('a 429 postpones the job until the quota resets', async () => {
    const { whoop, runSyncJob } = await createConnectedUser();
    whoop.responseOverrides.set(SLEEP_PATH, { status: 429, headers: { 'x-ratelimit-reset': '90' } });

    await runSyncJob();

    const { rows } = await server.pool.query('select run_at from graphile_worker.jobs');
    expect(rows).toEqual([{ run_at: new Date(Date.parse(TEST_START_TIME) + 90_000) }]);
  });

  test('a 429 of one user stops the requests of another', async () => {
    const otherUser = await createConnectedUser();
    const { whoop, runSyncJob } = await createConnectedUser();
    whoop.responseOverrides.set(SLEEP_PATH, { status: 429, headers: { 'x-ratelimit-reset': '90' } });
    await runSyncJob();
    const requestCountBefore = whoop.requestCount;

    await otherUser.runSyncJob();

    expect(whoop.requestCount).toBe(requestCountBefore);
  });
});

describe('disconnecting', () => {
  test('revokes the grant, even with an expired access token, and deletes the tokens', async () => {
    const { whoop, user } = await createConnectedUser();
    whoop.expireAccessToken();

    await user.callEndpoint('disconnectStrap', { shouldRemoveEntries: false });
    await server.runJobs();

    expect(whoop.hasGrant).toBe(false);
    expect(await findConnection(server.dependencies.database, user.id)).toBeUndefined();
  });

  test('does not revoke the grant of an immediate reconnection', async () => {
    const { whoop, user, connectStrap } = await createConnectedUser();
    await user.callEndpoint('disconnectStrap', { shouldRemoveEntries: false });

    await connectStrap();

    expect(whoop.hasGrant).toBe(true);
  });
});
