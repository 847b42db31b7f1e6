import { HOUR_MS, MINUTE_MS } from '@food-journal/core';
import {
  generateEmail,
  receiveMail,
  requestSignInMail,
  signUp,
  TEST_PASSWORD,
} from '@food-journal/test/support/server/accounts.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { describe, expect, test, vi } from 'vitest';

const server = setUpTestServer();

function signInByMail(input: object) {
  return server.createClient().sendRequest('createMailSession', input);
}

/** Requests a mail, sends 5 incorrect codes, and returns the mail's real secrets. */
async function exhaustCodeAttempts(email: string) {
  const mail = await requestSignInMail(server, email);
  const code = mail.code === '000000' ? '000001' : '000000';
  await Promise.all(Array.from({ length: 5 }, () => signInByMail({ email, code })));
  return mail;
}

describe('a mailed link or code', () => {
  test('opens the account of a confirmed address', async () => {
    const user = await server.createUser();
    const { code } = await requestSignInMail(server, user.email);

    expect((await signInByMail({ email: user.email, code })).body.userId).toBe(user.id);
  });

  test('creates a confirmed account with the requested role for a new address', async () => {
    const { token } = await requestSignInMail(server, generateEmail(), { role: 'coach' });

    const user = server.createClient((await signInByMail({ token })).body);

    expect(await user.callEndpoint('getProfile')).toMatchObject({ role: 'coach', isEmailConfirmed: true });
  });

  test('returns the invite code of the request', async () => {
    const { token } = await requestSignInMail(server, generateEmail(), { inviteCode: 'K7M2QX' });

    expect((await signInByMail({ token })).body.inviteCode).toBe('K7M2QX');
  });

  test('works once after a scanner requested the link with HEAD and GET', async () => {
    const { link, token } = await requestSignInMail(server, generateEmail());
    await server.fastify.inject({ method: 'HEAD', url: link });
    await server.fastify.inject({ method: 'GET', url: link });

    const responses = [await signInByMail({ token }), await signInByMail({ token })];

    expect(responses.map(({ statusCode }) => statusCode)).toEqual([200, 400]);
  });

  test('gives one session to concurrent uses of the link and the code', async () => {
    const email = generateEmail();
    const { token, code } = await requestSignInMail(server, email);

    const responses = await Promise.all(
      [{ token }, { email, code }, { token }, { email, code }].map(signInByMail),
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400, 400, 400]);
  });

  test('expires after 15 minutes', async () => {
    const { token } = await requestSignInMail(server, generateEmail());

    server.clock.advanceTime(15 * MINUTE_MS);

    expect((await signInByMail({ token })).body.error.code).toBe('invalid_mail_credential');
  });

  test('is invalidated by a newer mail', async () => {
    const email = generateEmail();
    const { token } = await requestSignInMail(server, email);

    await requestSignInMail(server, email);

    expect((await signInByMail({ token })).body.error.code).toBe('invalid_mail_credential');
  });

  test('is stored only as a hash', async () => {
    const email = generateEmail();
    const { token, code } = await requestSignInMail(server, email);

    const { rows } = await server.pool.query('select * from sign_in_requests where email = $1', [email]);

    expect(Object.values(rows[0])).not.toContain(token);
    expect(Object.values(rows[0])).not.toContain(code);
  });
});

test('sends the mail before the jobs that were queued earlier', async () => {
  const user = await server.createUser();
  await user.createPhotoMeal({ recognize: true });
  const recognizeMeal = vi.spyOn(server.dependencies.mealRecognizer, 'recognizeMeal');
  const sendMail = vi.spyOn(server.dependencies.mailer, 'sendMail');

  await requestSignInMail(server, generateEmail());

  expect(sendMail).toHaveBeenCalledBefore(recognizeMeal);
});

describe('rate limits', () => {
  test('locks a code after 5 failures', async () => {
    const email = generateEmail();
    const { code } = await exhaustCodeAttempts(email);

    expect((await signInByMail({ email, code })).body.error.code).toBe('mail_code_locked');
  });

  test('keeps the link usable when its code is locked', async () => {
    const { token } = await exhaustCodeAttempts(generateEmail());

    expect((await signInByMail({ token })).statusCode).toBe(200);
  });

  test('refuses new codes of an address after 20 failures in a day', async () => {
    const email = generateEmail();
    for (let mailIndex = 0; mailIndex < 4; mailIndex++) await exhaustCodeAttempts(email);
    server.clock.advanceTime(HOUR_MS);

    const { code } = await requestSignInMail(server, email);

    expect((await signInByMail({ email, code })).body.error.code).toBe('rate_limited');
  });

  test('accepts 5 mail requests an hour for one address', async () => {
    const email = generateEmail();

    const responses = await Promise.all(
      Array.from({ length: 6 }, () => server.createClient().sendRequest('requestSignInMail', { email })),
    );

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([204, 204, 204, 204, 204, 429]);
  });
});

describe('an unconfirmed account', () => {
  test('is not opened by the link alone', async () => {
    await signUp(server);
    const { token } = await receiveMail(server);

    expect((await signInByMail({ token })).body.error.code).toBe('account_unconfirmed');
  });

  test('is not opened by the link with an incorrect password', async () => {
    await signUp(server);
    const { token } = await receiveMail(server);

    expect((await signInByMail({ token, password: 'incorrect' })).body.error.code).toBe('incorrect_password');
  });

  test('is opened by the link with its password, also after a refusal', async () => {
    const user = await signUp(server);
    const { token } = await receiveMail(server);
    await signInByMail({ token });

    expect((await signInByMail({ token, password: TEST_PASSWORD })).body.userId).toBe(user.id);
  });

  test('loses its address, but not its session, to a new account', async () => {
    const user = await signUp(server);
    const { token } = await receiveMail(server);

    const newUser = server.createClient((await signInByMail({ token, shouldCreateNewAccount: true })).body);

    expect(await newUser.callEndpoint('getProfile')).toMatchObject({ email: user.email, hasPassword: false });
    expect(await user.callEndpoint('getProfile')).toMatchObject({ userId: user.id, email: null });
  });

  test('is confirmed by the code from its own session', async () => {
    const user = await signUp(server);

    await user.callEndpoint('confirmEmail', { code: (await receiveMail(server)).code });

    expect(await user.callEndpoint('getProfile')).toMatchObject({ isEmailConfirmed: true });
  });

  test('corrects its address without the password', async () => {
    const user = await signUp(server);
    const email = generateEmail();

    await user.callEndpoint('changeEmail', { email });
    await server.runJobs();

    expect(server.dependencies.mailer.sentMails.at(-1).to).toBe(email);
  });

  test('is not confirmed by the link of its previous address', async () => {
    const user = await signUp(server);
    const { token } = await receiveMail(server);
    await user.callEndpoint('changeEmail', { email: generateEmail() });

    expect((await user.sendRequest('confirmEmail', { token })).body.error.code).toBe(
      'mail_for_other_address',
    );
  });

  test('cannot change to the address of another account', async () => {
    const user = await signUp(server);
    const { email } = await server.createUser();

    expect((await user.sendRequest('changeEmail', { email })).body.error.code).toBe('email_taken');
  });
});

test('changing a confirmed address requires the password', async () => {
  const user = await signUp(server);
  await user.callEndpoint('confirmEmail', { code: (await receiveMail(server)).code });

  const response = await user.sendRequest('changeEmail', { email: generateEmail() });

  expect(response.body.error.code).toBe('incorrect_password');
});

describe('the landing page', () => {
  test('links to the app', async () => {
    const response = await server.fastify.inject('/sign-in?token=abc');

    expect(response.body).toContain('href="foodjournal://sign-in?token=abc"');
  });

  test('keeps its token out of caches and referrers', async () => {
    const response = await server.fastify.inject('/sign-in?token=abc');

    expect(response.headers).toMatchObject({ 'cache-control': 'no-store', 'referrer-policy': 'no-referrer' });
  });

  test('encodes markup in the token', async () => {
    const response = await server.fastify.inject({ url: '/sign-in', query: { token: '"><script>' } });

    expect(response.body).not.toContain('<script>');
  });
});

describe('opening the app directly', () => {
  test('associates the sign-in path with the iOS app', async () => {
    server.dependencies.config.appIdentity = { appleAppId: 'TEAM.com.example' };

    const response = await server.fastify.inject('/.well-known/apple-app-site-association');

    expect(response.json().applinks.details).toEqual([
      { appIDs: ['TEAM.com.example'], components: [{ '/': '/sign-in' }] },
    ]);
  });

  test('associates the host with the Android certificate', async () => {
    server.dependencies.config.appIdentity = {
      androidPackageName: 'com.example',
      androidCertificateSha256: 'AB:CD',
    };

    const response = await server.fastify.inject('/.well-known/assetlinks.json');

    expect(response.json()).toMatchObject([
      { target: { package_name: 'com.example', sha256_cert_fingerprints: ['AB:CD'] } },
    ]);
  });
});
