import { DAY_MS, MINUTE_MS } from '@food-journal/core';
import {
  generateEmail,
  receiveMail,
  signUp,
  TEST_PASSWORD,
} from '@food-journal/test/support/server/accounts.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { hash } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { users } from './tables.ts';

const NEW_PASSWORD = 'another long password';
const ACCENTED_PASSWORD = 'crème brûlée';

const server = setUpTestServer();

function signIn(email: string, password = TEST_PASSWORD) {
  return server.createClient().sendRequest('createSession', { email, password });
}

function failSignIns(email: string, attemptCount: number) {
  return Promise.all(Array.from({ length: attemptCount }, () => signIn(email, 'incorrect password')));
}

describe('signing up', () => {
  test('creates a coach account for the role coach', async () => {
    const input = { email: generateEmail(), password: TEST_PASSWORD, role: 'coach' };

    const session = await server.createClient().callEndpoint('createAccount', input);

    expect(await server.createClient(session).callEndpoint('getProfile')).toMatchObject({ role: 'coach' });
  });

  test('rejects an address that has an account', async () => {
    const { email } = await signUp(server);

    const response = await server
      .createClient()
      .sendRequest('createAccount', { email, password: NEW_PASSWORD });

    expect(response.body.error.code).toBe('email_taken');
  });
});

describe('signing in', () => {
  test('ignores the case and surrounding spaces of the address', async () => {
    const user = await signUp(server, 'ada@example.com');

    expect((await signIn(' Ada@Example.com ')).body.userId).toBe(user.id);
  });

  test.each([
    ['NFC', 'NFD'],
    ['NFD', 'NFC'],
  ])('accepts a password that was set in %s and is sent in %s', async (storedForm, sentForm) => {
    const input = { email: generateEmail(), password: ACCENTED_PASSWORD.normalize(storedForm) };
    const { userId } = await server.createClient().callEndpoint('createAccount', input);

    const response = await signIn(input.email, ACCENTED_PASSWORD.normalize(sentForm));

    expect(response.body.userId).toBe(userId);
  });

  test('accepts a password whose hash was stored without normalisation', async () => {
    const user = await signUp(server);
    const password = ACCENTED_PASSWORD.normalize('NFD');
    const passwordHash = await hash(password);
    await server.dependencies.database.update(users).set({ passwordHash }).where(eq(users.id, user.id));

    expect((await signIn(user.email, password)).body.userId).toBe(user.id);
  });

  test('answers an unknown address like an incorrect password', async () => {
    const { email } = await signUp(server);

    const unknownResponse = await signIn(generateEmail());

    expect(unknownResponse.body).toEqual((await signIn(email, 'incorrect password')).body);
  });

  test('checks at most 10 of many concurrent attempts', async () => {
    const { email } = await signUp(server);

    const responses = await failSignIns(email, 14);

    expect(responses.filter(({ statusCode }) => statusCode === 401)).toHaveLength(10);
  });

  test('refuses the correct password after 10 failures', async () => {
    const { email } = await signUp(server);

    await failSignIns(email, 10);

    expect((await signIn(email)).statusCode).toBe(429);
  });

  test('accepts the password again after the rate limit window', async () => {
    const { email } = await signUp(server);
    await failSignIns(email, 10);

    server.clock.advanceTime(15 * MINUTE_MS);

    expect((await signIn(email)).statusCode).toBe(200);
  });

  test('does not count a successful attempt against the address', async () => {
    const { email } = await signUp(server);
    await failSignIns(email, 9);

    await signIn(email);

    expect((await signIn(email)).statusCode).toBe(200);
  });

  test('limits the attempts of one client IP across addresses', async () => {
    server.dependencies.config.maxAuthRequestsPerIp = 1;
    await signIn(generateEmail());

    expect((await signIn(generateEmail())).statusCode).toBe(429);
  });
});

describe('a session', () => {
  test('ends on sign-out', async () => {
    const user = await server.createUser();

    await user.callEndpoint('deleteSession');

    expect((await user.sendRequest('getProfile')).statusCode).toBe(401);
  });

  test('expires after 90 days without a request', async () => {
    const user = await server.createUser();

    server.clock.advanceTime(90 * DAY_MS);

    expect((await user.sendRequest('getProfile')).statusCode).toBe(401);
  });

  test('is extended by a request', async () => {
    const user = await server.createUser();
    server.clock.advanceTime(89 * DAY_MS);
    await user.callEndpoint('getProfile');

    server.clock.advanceTime(89 * DAY_MS);

    expect((await user.sendRequest('getProfile')).statusCode).toBe(200);
  });
});

describe('changing the password', () => {
  test('requires the current password', async () => {
    const user = await signUp(server);

    const response = await user.sendRequest('changePassword', { newPassword: NEW_PASSWORD });

    expect(response.body.error.code).toBe('incorrect_password');
  });

  test('ends every session except the current one', async () => {
    const user = await signUp(server);
    const otherDevice = server.createClient((await signIn(user.email)).body);

    await user.callEndpoint('changePassword', { currentPassword: TEST_PASSWORD, newPassword: NEW_PASSWORD });

    expect((await otherDevice.sendRequest('getProfile')).statusCode).toBe(401);
    expect((await user.sendRequest('getProfile')).statusCode).toBe(200);
  });

  test('sets the first password of an account without one', async () => {
    const user = await server.createUser();

    await user.callEndpoint('changePassword', { newPassword: NEW_PASSWORD });

    expect((await signIn(user.email, NEW_PASSWORD)).statusCode).toBe(200);
  });

  test('accepts a mailed code in place of the current password', async () => {
    const user = await signUp(server);
    await user.callEndpoint('confirmEmail', { code: (await receiveMail(server)).code });

    await user.callEndpoint('changePassword', { newPassword: NEW_PASSWORD });

    expect((await signIn(user.email, NEW_PASSWORD)).statusCode).toBe(200);
  });

  test('requires the current password again 15 minutes after the mailed code', async () => {
    const user = await signUp(server);
    await user.callEndpoint('confirmEmail', { code: (await receiveMail(server)).code });

    server.clock.advanceTime(15 * MINUTE_MS);

    expect(await user.callEndpoint('getPasswordStatus')).toEqual({ isCurrentPasswordRequired: true });
  });
});
