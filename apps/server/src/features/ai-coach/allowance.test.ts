import {
  respondWithError,
  respondWithOutput,
  respondWithText,
  stallAfterHeaders,
  startAnthropicMock,
} from '@food-journal/test/mocks/anthropic.ts';
import {
  buildNewMessage,
  createBlockedCoachModel,
  createFailingCoachModel,
  createFixedCoachModel,
  insertUsedCount,
  MODEL_REPLY,
} from '@food-journal/test/support/server/ai-coach.ts';
import { setUpTestServer } from '@food-journal/test/support/server/test-server.ts';
import { eq } from 'drizzle-orm';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createAnthropicCoachModel } from '../../adapters/anthropic/coach-model.ts';
import { subscriptions } from '../billing/tables.ts';
import { RESERVATION_DURATION_MS } from './attempts.ts';

const server = setUpTestServer();

/** The Base plan has 10 messages. */
async function createBaseUser(usedCount = 0) {
  const user = await server.createUser({ productId: 'base' });
  await insertUsedCount(server.dependencies, { userId: user.id, usedCount });
  return user;
}

function sendMessage(user, message = buildNewMessage()) {
  return user.sendRequest('createAiCoachMessage', message);
}

async function getUsedCount(user) {
  return (await user.callEndpoint('getAllowance')).usedCount;
}

async function listStatuses(user) {
  return (await user.callEndpoint('listAiCoachMessages')).messages.map((message) => message.status);
}

/** Sends a message, and resolves while its model call is pending. Later messages get a working model. */
async function startBlockedMessage(user, message = buildNewMessage()) {
  const model = createBlockedCoachModel();
  server.dependencies.coachModel = model;
  const response = sendMessage(user, message);
  await model.firstCall;
  server.dependencies.coachModel = createFixedCoachModel();
  return {
    finishMessage() {
      model.finishCalls();
      return response;
    },
  };
}

describe('the limit', () => {
  test('counts a stored reply', async () => {
    const user = await createBaseUser();

    await sendMessage(user);

    expect(await user.callEndpoint('getAllowance')).toEqual({
      messageLimit: 10,
      usedCount: 1,
      resetsAt: '2027-02-14T20:00:00.000Z',
    });
  });

  test('refuses a message at the limit, without storing it', async () => {
    const user = await createBaseUser(10);

    const response = await sendMessage(user);

    expect(response.body.error.code).toBe('allowance_exhausted');
    expect(await listStatuses(user)).toEqual([]);
  });

  test('answers exactly one of 20 concurrent messages when one is left', async () => {
    const user = await createBaseUser(9);

    const responses = await Promise.all(Array.from({ length: 20 }, () => sendMessage(user)));

    expect(responses.map((response) => response.statusCode).toSorted()).toEqual([
      200,
      ...Array(19).fill(403),
    ]);
    expect(await getUsedCount(user)).toBe(10);
  });

  test('resets a month after the period started', async () => {
    const user = await createBaseUser(10);

    server.clock.setTime('2027-02-14T20:00:00Z');

    expect(await getUsedCount(user)).toBe(0);
  });

  test('raises the limit on an upgrade and keeps the count', async () => {
    const user = await createBaseUser(10);

    await server.dependencies.database
      .update(subscriptions)
      .set({ productId: 'coach' })
      .where(eq(subscriptions.userId, user.id));

    expect(await user.callEndpoint('getAllowance')).toMatchObject({ messageLimit: 40, usedCount: 10 });
  });

  test('gives the support reply at the limit, at no cost', async () => {
    const user = await createBaseUser(10);

    const response = await sendMessage(user, buildNewMessage('I want to hurt myself'));

    expect(response.body.kind).toBe('support');
    expect(await getUsedCount(user)).toBe(10);
  });

  test('does not count a message that the model flags as a crisis', async () => {
    const user = await createBaseUser();
    server.dependencies.coachModel = createFixedCoachModel({ isCrisis: true });

    await sendMessage(user);

    expect(await getUsedCount(user)).toBe(0);
  });
});

describe('a failure', () => {
  test.each([
    ['a timeout', stallAfterHeaders()],
    ['a 429', respondWithError(429, 'rate_limit_error')],
    ['a 500', respondWithError(500, 'api_error')],
    ['a 401', respondWithError(401, 'authentication_error')],
    ['a refusal', respondWithText(JSON.stringify(MODEL_REPLY), 'refusal')],
    ['truncated output', respondWithText('{"body":"You enj', 'max_tokens')],
    ['a blank reply', respondWithOutput({ ...MODEL_REPLY, body: ' ' })],
  ])('%s of the model answers coach_busy and costs nothing', async (_description, responder) => {
    const mock = await startAnthropicMock();
    onTestFinished(mock.close);
    mock.setResponders(responder);
    server.dependencies.coachModel = createAnthropicCoachModel({ ...mock.settings, timeoutMs: 300 });
    const user = await createBaseUser(9);

    const response = await sendMessage(user);

    expect(response).toMatchObject({ statusCode: 503, body: { error: { code: 'coach_busy' } } });
    expect(await listStatuses(user)).toEqual(['failed']);
    expect(await getUsedCount(user)).toBe(9);
  });

  test('an attempt that never ends, as after a crash, releases its allowance when the reservation expires', async () => {
    const user = await createBaseUser(9);
    const { finishMessage } = await startBlockedMessage(user);

    server.clock.advanceTime(RESERVATION_DURATION_MS);
    await sendMessage(user);

    expect(await listStatuses(user)).toEqual(['answered', 'failed']);
    await finishMessage();
  });

  test('a reply that arrives after its reservation expired is discarded', async () => {
    const user = await createBaseUser(9);
    const { finishMessage } = await startBlockedMessage(user);
    server.clock.advanceTime(RESERVATION_DURATION_MS);

    const response = await finishMessage();

    expect(response.body.error.code).toBe('coach_busy');
    expect(await getUsedCount(user)).toBe(9);
  });
});

describe('a repeated message id', () => {
  test('returns the stored reply and counts once, also at the limit', async () => {
    const user = await createBaseUser(9);
    const message = buildNewMessage();
    const firstResponse = await sendMessage(user, message);

    const secondResponse = await sendMessage(user, message);

    expect(secondResponse.body).toEqual(firstResponse.body);
    expect(await getUsedCount(user)).toBe(10);
  });

  test('answers reply_pending while the first request runs', async () => {
    const user = await createBaseUser();
    const message = buildNewMessage();
    const { finishMessage } = await startBlockedMessage(user, message);

    const response = await sendMessage(user, message);
    await finishMessage();

    expect(response.body.error.code).toBe('reply_pending');
    expect(await getUsedCount(user)).toBe(1);
  });

  test('is answered and counted once after a failure', async () => {
    const user = await createBaseUser(9);
    const message = buildNewMessage();
    server.dependencies.coachModel = createFailingCoachModel();
    await sendMessage(user, message);
    server.dependencies.coachModel = createFixedCoachModel();

    await sendMessage(user, message);

    expect(await listStatuses(user)).toEqual(['answered']);
    expect(await getUsedCount(user)).toBe(10);
  });

  test('returns 404 when the id belongs to another user', async () => {
    const message = buildNewMessage();
    await sendMessage(await createBaseUser(), message);

    const response = await sendMessage(await createBaseUser(), message);

    expect(response.statusCode).toBe(404);
  });
});
