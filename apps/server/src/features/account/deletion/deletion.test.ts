import { readdir } from 'node:fs/promises';
import { DAY_MS, ENTRY_TYPES } from '@food-journal/core';
import { TEST_WEEK } from '@food-journal/test/support/entries.ts';
import {
  receiveMail,
  requestSignInMail,
  signUp,
  TEST_PASSWORD,
} from '@food-journal/test/support/server/accounts.ts';
import { createLinkedUsers, sendMessage } from '@food-journal/test/support/server/coaching.ts';
import { retryFailedJobs } from '@food-journal/test/support/server/jobs.ts';
import { createStrapUser } from '@food-journal/test/support/server/strap.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, test, vi } from 'vitest';

const server = setUpTestServer();

async function findTablesContaining(pattern: string): Promise<string[]> {
  const { rows: tables } = await server.pool.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const queries = tables.map(
    ({ tablename }) => `select '${tablename}' as name from ${tablename} t where t::text ~ $1`,
  );
  const { rows } = await server.pool.query(queries.join(' union '), [pattern]);
  return rows.map(({ name }) => name);
}

function submitForm(url: string, fields: Record<string, string>) {
  const headers = { 'content-type': 'application/x-www-form-urlencoded' };
  return server.fastify.inject({
    method: 'POST',
    url,
    headers,
    body: new URLSearchParams(fields).toString(),
  });
}

async function deleteThroughForm(email: string, fields = {}) {
  await submitForm('/delete-account', { email });
  const { code } = await receiveMail(server);
  return submitForm('/delete-account/confirmation', { email, code, ...fields });
}

describe('before the erasure job', () => {
  test('the session no longer works', async () => {
    const user = await server.createUser();

    await user.callEndpoint('deleteAccount');

    expect((await user.sendRequest('getProfile')).statusCode).toBe(401);
  });

  test('the password no longer works', async () => {
    const user = await signUp(server);
    const credentials = { email: user.email, password: TEST_PASSWORD };

    await user.callEndpoint('deleteAccount');

    expect((await server.createClient().sendRequest('createSession', credentials)).statusCode).toBe(401);
  });

  test('the coach can no longer read the journal', async () => {
    const { coach, client } = await createLinkedUsers(server);

    await client.callEndpoint('deleteAccount');

    expect((await coach.sendRequest('getJournal', { userId: client.id, ...TEST_WEEK })).statusCode).toBe(404);
  });

  test('the address is free for a new account', async () => {
    const user = await signUp(server);

    await user.callEndpoint('deleteAccount');

    expect((await signUp(server, user.email)).id).not.toBe(user.id);
  });
});

describe('the erasure job', () => {
  test('leaves no row with the user id, the address or an entry id', async () => {
    const { coach, client, linkId } = await createLinkedUsers(server);
    const entries = await Promise.all(ENTRY_TYPES.map((type) => client.createEntry(type)));
    await sendMessage(coach, linkId, { entryId: entries[0].id });
    await requestSignInMail(server, client.email);
    const pattern = [client.id, client.email, ...entries.map(({ id }) => id)].join('|');
    expect(await findTablesContaining(pattern)).toContain('entries');

    await client.callEndpoint('deleteAccount');
    await server.runJobs();

    expect(await findTablesContaining(pattern)).toEqual([]);
  });

  test('deletes the photo files of that user only', async () => {
    const [user, otherUser] = [await server.createUser(), await server.createUser()];
    await Promise.all([user.createPhotoMeal(), otherUser.createPhotoMeal()]);

    await user.callEndpoint('deleteAccount');
    await server.runJobs();

    expect(await readdir(server.photoDirectory)).toEqual([otherUser.id]);
  });

  test('revokes the strap tokens', async () => {
    const { user, connectStrap } = await createStrapUser(server);
    await connectStrap();
    const revokeAccess = vi.spyOn(server.dependencies.strapSource, 'revokeAccess');

    await user.callEndpoint('deleteAccount');
    await server.runJobs();

    expect(revokeAccess).toHaveBeenCalledOnce();
  });

  test('retries a failed revocation of the strap tokens', async () => {
    const { user, connectStrap } = await createStrapUser(server);
    await connectStrap();
    const revokeAccess = vi.spyOn(server.dependencies.strapSource, 'revokeAccess');
    revokeAccess.mockRejectedValueOnce(new Error('503'));
    await user.callEndpoint('deleteAccount');
    await server.runJobs();

    await retryFailedJobs(server);

    expect(revokeAccess.mock.settledResults.map(({ type }) => type)).toEqual(['rejected', 'fulfilled']);
  });

  test('erases the account when the strap provider still fails after a day', async () => {
    const { user, connectStrap } = await createStrapUser(server);
    await connectStrap();
    vi.spyOn(server.dependencies.strapSource, 'revokeAccess').mockRejectedValue(new Error('503'));
    await user.callEndpoint('deleteAccount');
    await server.runJobs();

    server.clock.advanceTime(DAY_MS);
    await retryFailedJobs(server);

    expect(await findTablesContaining(user.id)).toEqual([]);
  });
});

describe('the web form', () => {
  test('deletes a confirmed account with the mailed code', async () => {
    const user = await server.createUser();

    await deleteThroughForm(user.email);

    expect((await user.sendRequest('getProfile')).statusCode).toBe(401);
  });

  test('keeps an unconfirmed account without its password', async () => {
    const user = await signUp(server);

    const response = await deleteThroughForm(user.email, { password: '' });

    expect(response.body).toContain('we need the account’s password');
    expect((await user.sendRequest('getProfile')).statusCode).toBe(200);
  });

  test('deletes an unconfirmed account with the code and its password', async () => {
    const user = await signUp(server);

    await deleteThroughForm(user.email, { password: TEST_PASSWORD });

    expect((await user.sendRequest('getProfile')).statusCode).toBe(401);
  });

  test('keeps the account when the code is malformed', async () => {
    const user = await server.createUser();

    const response = await deleteThroughForm(user.email, { code: 'none' });

    expect(response.statusCode).toBe(400);
    expect((await user.sendRequest('getProfile')).statusCode).toBe(200);
  });
});
