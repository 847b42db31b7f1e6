import { EMPTY_NUTRITION } from '@food-journal/core';
import {
  respondWithError,
  respondWithOutput,
  respondWithText,
  stallAfterHeaders,
  stallBeforeHeaders,
  startAnthropicMock,
  type AnthropicMock,
} from '@food-journal/test/mocks/anthropic.ts';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createAnthropicMealRecognizer } from './meal-recognizer.ts';
import type { AnthropicSettings } from './structured-output.ts';

const JPEG = Buffer.from([0xff, 0xd8, 0xff, 0xd9]);
const SALMON_MEAL = {
  items: [{ name: 'Grilled salmon', portion: '1 fillet' }],
  kcal: 520,
  proteinGrams: 38,
  carbsGrams: null,
  fatGrams: 21,
};

let mock: AnthropicMock;

beforeEach(async () => {
  mock = await startAnthropicMock();
});

afterEach(async () => {
  vi.restoreAllMocks();
  await mock.close();
});

function recognizeMeal(settings: Partial<AnthropicSettings> = {}) {
  return createAnthropicMealRecognizer({ ...mock.settings, ...settings }).recognizeMeal(JPEG);
}

test('returns the items and nutrition of a meal', async () => {
  mock.setResponders(respondWithOutput(SALMON_MEAL));

  expect(await recognizeMeal()).toEqual(SALMON_MEAL);
});

test('sends the JPEG before the text, to the configured model', async () => {
  mock.setResponders(respondWithOutput(SALMON_MEAL));

  await recognizeMeal({ model: 'claude-haiku-5-5' });

  const source = { type: 'base64', media_type: 'image/jpeg', data: JPEG.toString('base64') };
  expect(mock.requests).toMatchObject([
    { model: 'claude-haiku-5-5', messages: [{ content: [{ type: 'image', source }, { type: 'text' }] }] },
  ]);
});

test('returns no items and no nutrition for a photo without food', async () => {
  mock.setResponders(respondWithOutput({ ...EMPTY_NUTRITION, items: [], kcal: 0 }));

  expect(await recognizeMeal()).toEqual({ ...EMPTY_NUTRITION, items: [] });
});

test.each([
  ['text that is not JSON', respondWithText('Salmon, I think'), 'not valid JSON'],
  ['empty text', respondWithText(''), 'not valid JSON'],
  ['output without items', respondWithOutput({ kcal: 520 }), 'path=items'],
  ['a negative kcal value', respondWithOutput({ ...SALMON_MEAL, kcal: -1 }), 'path=kcal'],
  ['truncated output', respondWithText('{"items":[{"na', 'max_tokens'), 'stop_reason=max_tokens'],
  ['a refusal', respondWithText(JSON.stringify(SALMON_MEAL), 'refusal'), 'stop_reason=refusal'],
])('rejects %s', async (_description, responder, expectedMessage) => {
  mock.setResponders(responder);

  await expect(recognizeMeal()).rejects.toThrow(expectedMessage);
});

test.each([
  [429, 'rate_limit_error'],
  [500, 'api_error'],
  [529, 'overloaded_error'],
])('rejects status %i after one retry', async (statusCode, type) => {
  mock.setResponders(respondWithError(statusCode, type));

  await expect(recognizeMeal()).rejects.toThrow(`status=${statusCode} type=${type}`);
  expect(mock.requests).toHaveLength(2);
});

test('returns the result of a successful retry', async () => {
  mock.setResponders(respondWithError(529, 'overloaded_error'), respondWithOutput(SALMON_MEAL));

  expect(await recognizeMeal()).toEqual(SALMON_MEAL);
});

test('does not retry an invalid API key', async () => {
  await expect(recognizeMeal({ apiKey: 'revoked-key' })).rejects.toThrow('status=401');
  expect(mock.requests).toHaveLength(1);
});

test.each([
  ['a stall before the headers', stallBeforeHeaders()],
  ['a stall after the headers', stallAfterHeaders()],
  ['a long retry-after', respondWithError(429, 'rate_limit_error', { retryAfterMs: 59_000 })],
])('rejects at the deadline during %s', async (_description, responder) => {
  mock.setResponders(responder);

  await expect(recognizeMeal({ timeoutMs: 100 })).rejects.toThrow('exceeded timeoutMs=100');
});

test('sets one 30 s deadline for the request and its retry by default', async () => {
  const createTimeoutSignal = vi.spyOn(AbortSignal, 'timeout');
  mock.setResponders(respondWithError(500, 'api_error'), respondWithOutput(SALMON_MEAL));

  await recognizeMeal();

  expect(createTimeoutSignal.mock.calls).toEqual([[30_000]]);
});

test.each([
  ['an error response', respondWithError(400, 'invalid_request_error', { message: 'private note' })],
  ['malformed output', respondWithText('private note')],
])('omits the content of %s from the error', async (_description, responder) => {
  mock.setResponders(responder);

  const error = await recognizeMeal().catch((rejection: unknown) => rejection);

  expect(JSON.stringify(error, Object.getOwnPropertyNames(error))).not.toContain('private note');
});
