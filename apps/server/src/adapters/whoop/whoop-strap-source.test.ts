import { DAY_MS, HOUR_MS } from '@food-journal/core';
import { createWhoopRecord, SLEEP_PATH, WhoopMock } from '@food-journal/test/mocks/whoop.ts';
import { expect, onTestFinished, test } from 'vitest';
import {
  StrapAuthorizationError,
  StrapRateLimitError,
  StrapRequestError,
} from '../../features/strap/strap-source.ts';
import { createWhoopStrapSource } from './whoop-strap-source.ts';

const SINCE = new Date('2026-01-01T00:00:00Z');
const INTERVAL = { start: '2026-03-10T18:00:00.000Z', end: '2026-03-10T18:45:00.000Z' };
const TOKEN_PATH = '/oauth/oauth2/token';

async function connectSource() {
  const whoop = new WhoopMock();
  const config = await whoop.start();
  onTestFinished(() => whoop.stop());
  const source = createWhoopStrapSource(config);
  const { code } = whoop.authorize(source.getAuthorizationUrl('abcd1234'));
  return { whoop, config, source, code, ...(await source.exchangeCode(code)) };
}

test('maps a workout with its sport and UTC offset', async () => {
  const { whoop, source, accessToken } = await connectSource();
  whoop.workouts = [
    createWhoopRecord({
      ...INTERVAL,
      id: 'workout-1',
      sport_name: 'functional-fitness',
      timezone_offset: '-03:30',
    }),
  ];

  expect(await source.listRecords(accessToken, SINCE)).toEqual([
    {
      type: 'workout',
      externalId: 'workout-1',
      startedAt: INTERVAL.start,
      endedAt: INTERVAL.end,
      utcOffsetMinutes: -210,
      sportName: 'Functional fitness',
    },
  ]);
});

test('returns a record that has no score yet', async () => {
  const { whoop, source, accessToken } = await connectSource();
  whoop.sleeps = [createWhoopRecord({ ...INTERVAL, score_state: 'PENDING_SCORE', score: undefined })];

  expect(await source.listRecords(accessToken, SINCE)).toMatchObject([{ type: 'sleep' }]);
});

test('reads every page since the given time', async () => {
  const { whoop, source, accessToken } = await connectSource();
  whoop.sleeps = Array.from({ length: 61 }, (_, dayIndex) => {
    const startMs = SINCE.getTime() + (dayIndex - 1) * DAY_MS;
    return createWhoopRecord({
      start: new Date(startMs).toISOString(),
      end: new Date(startMs + 8 * HOUR_MS).toISOString(),
    });
  });

  const records = await source.listRecords(accessToken, SINCE);

  expect(new Set(records.map((record) => record.externalId)).size).toBe(60);
});

test.each([null, ''])('treats the next_token %j as the last page', async (nextToken) => {
  const { whoop, source, accessToken } = await connectSource();
  const body = { records: [createWhoopRecord(INTERVAL)], next_token: nextToken };
  whoop.responseOverrides.set(SLEEP_PATH, { status: 200, body });

  expect(await source.listRecords(accessToken, SINCE)).toHaveLength(1);
});

test('reports the reset time of a 429', async () => {
  const { whoop, source, accessToken } = await connectSource();
  whoop.responseOverrides.set(SLEEP_PATH, { status: 429, headers: { 'x-ratelimit-reset': '42' } });

  await expect(source.listRecords(accessToken, SINCE)).rejects.toEqual(new StrapRateLimitError(42_000));
});

test.each([
  [400, StrapRequestError],
  [401, StrapAuthorizationError],
  [503, Error],
])('classifies status %d of a list request', async (status, expectedClass) => {
  const { whoop, source, accessToken } = await connectSource();
  whoop.responseOverrides.set(SLEEP_PATH, { status, body: 'Not JSON' });

  await expect(source.listRecords(accessToken, SINCE)).rejects.toSatisfy(
    (error: Error) => error.constructor === expectedClass,
  );
});

test('rejects an authorization code that was already used', async () => {
  const { source, code } = await connectSource();

  await expect(source.exchangeCode(code)).rejects.toThrow(StrapAuthorizationError);
});

test('rejects a token response without a refresh token', async () => {
  const { whoop, source } = await connectSource();
  whoop.responseOverrides.set(TOKEN_PATH, { status: 200, body: { access_token: 'access' } });

  await expect(source.exchangeCode('code')).rejects.toThrow('refresh_token');
});

test('distinguishes a wrong client secret from a revoked grant', async () => {
  const { config, refreshToken } = await connectSource();
  const source = createWhoopStrapSource({ ...config, clientSecret: 'wrong' });

  await expect(source.refreshTokens(refreshToken)).rejects.not.toBeInstanceOf(StrapAuthorizationError);
});
