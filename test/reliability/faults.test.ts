import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { getLocalDate, HOUR_MS } from '@food-journal/core';
import { createRandom } from '@food-journal/demo/random.ts';
import { FAKE_RECOGNIZED_MEAL } from '@food-journal/fakes/server/meal-recognizer.ts';
import {
  createEntry,
  createPhotoMeal,
  undoCreateEntry,
} from '@food-journal/mobile/features/journal/data/entry-actions.ts';
import { deleteUnreferencedPhotosJob } from '@food-journal/server/features/journal/photos/jobs.ts';
import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { respondWithOutput, startAnthropicMock } from '../mocks/anthropic.ts';
import { createHttpClient } from '../support/live/http-client.ts';
import { createHeadlessPhone } from '../support/phone/headless-phone.ts';
import { buildNewMessage, MODEL_REPLY } from '../support/server/ai-coach.ts';
import { PROCESS_APPLICATION_NAME, startProductionProcess } from '../support/server/production-process.ts';
import { MEAL_PHOTO_PATH } from '../support/server/test-client.ts';
import { setUpTestServer } from '../support/server/test-server.ts';

const ACCOUNT_COUNT = 20;
const LOST_RESPONSE_PROBABILITY = 0.15;
const TIMEOUT_MS = 240_000;
const POLLING = { timeout: TIMEOUT_MS, interval: 100 };
// The reply is valid for both models, since each ignores the other's fields.
const respondWithModelOutput = respondWithOutput({ ...FAKE_RECOGNIZED_MEAL, ...MODEL_REPLY });

// The in-process server only arranges and inspects data; every write under test goes to a child process.
const server = setUpTestServer();
let anthropicMock;

beforeEach(async () => {
  server.clock.setTime(new Date());
  anthropicMock = await startAnthropicMock();
  anthropicMock.setResponders(respondWithModelOutput);
  return () => anthropicMock.close();
});

async function startServerProcess() {
  const serverProcess = await startProductionProcess(server, anthropicMock);
  onTestFinished(() => serverProcess.stop('SIGKILL'));
  return serverProcess;
}

/** Sends each request to a random one of `processes`, and loses some responses. Counts the server's answers. */
function installLossyLoadBalancer(processes) {
  const random = createRandom('load-balancer');
  const { fetch } = globalThis;
  const balancer = { responseCount: 0 };
  vi.stubGlobal('fetch', async (url, request) => {
    const response = await fetch(url.replace(processes[0].url, random.pickItem(processes).url), request);
    balancer.responseCount += 1;
    if (random.getBoolean(LOST_RESPONSE_PROBABILITY)) throw new TypeError('Response lost');
    return response;
  });
  onTestFinished(() => vi.unstubAllGlobals());
  return balancer;
}

async function createAccount(apiUrl) {
  const user = await server.createUser();
  const phone = createHeadlessPhone({ apiUrl, clock: server.clock });
  await phone.signIn(user);
  await phone.fetchProfile();
  onTestFinished(() => phone.scope.close());
  return { user, phone, expectedEntryIds: [], questions: [] };
}

/** Keeps one water entry and one photo meal, deletes another photo meal, and asks the AI coach. */
async function writeEntries({ phone: { scope }, expectedEntryIds, questions }) {
  const time = { occurredAt: server.clock.getCurrentTime().toISOString(), utcOffsetMinutes: 0 };
  expectedEntryIds.push(await createEntry(scope, { ...time, type: 'water', volumeMl: 250 }));
  expectedEntryIds.push(await createPhotoMeal(scope, MEAL_PHOTO_PATH, time));
  await undoCreateEntry(scope, await createPhotoMeal(scope, MEAL_PHOTO_PATH, time));
  questions.push(Promise.allSettled([scope.api.callEndpoint('createAiCoachMessage', buildNewMessage())]));
}

async function dropDatabaseConnections() {
  await server.pool.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = current_database() and application_name = $1',
    [PROCESS_APPLICATION_NAME],
  );
}

async function describeOutcome({ user }, date) {
  const entries = await user.listEntries({ from: date, to: date });
  const { rows: replies } = await server.pool.query('select from ai_coach_replies where user_id = $1', [
    user.id,
  ]);
  const photoFileNames = await readdir(path.join(server.photoDirectory, user.id));
  const meals = entries.filter((entry) => entry.type === 'meal');
  return {
    entryIds: entries.map((entry) => entry.id).sort(),
    pendingMeals: meals.filter((meal) => meal.recognitionStatus === 'pending'),
    mealsWithoutPhoto: meals.filter((meal) => !meal.photoId || !photoFileNames.includes(`${meal.id}.jpg`)),
    orphanedFileNames: photoFileNames.filter((name) => !meals.some((meal) => name.startsWith(meal.id))),
    lostAllowance: (await user.callEndpoint('getAllowance')).usedCount - replies.length,
  };
}

test.each([1, 2])(
  '%d server process(es) lose nothing to kills, dropped connections and lost responses',
  { timeout: TIMEOUT_MS },
  async (processCount) => {
    const date = getLocalDate(server.clock.getCurrentTime().toISOString(), 0);
    const processes = await Promise.all(Array.from({ length: processCount }, startServerProcess));
    const accounts = await Promise.all(
      Array.from({ length: ACCOUNT_COUNT }, () => createAccount(processes[0].url)),
    );
    const balancer = installLossyLoadBalancer(processes);

    async function killAndRestart() {
      await processes[0].stop('SIGKILL');
      await processes[0].start();
    }
    for (const injectFault of [dropDatabaseConnections, killAndRestart]) {
      // The fault comes when about half of the round's requests have been answered.
      const faultResponseCount = balancer.responseCount + 4 * ACCOUNT_COUNT;
      await Promise.all(accounts.map(writeEntries));
      await expect.poll(() => balancer.responseCount, POLLING).toBeGreaterThan(faultResponseCount);
      await injectFault();
    }
    await vi.waitUntil(() => {
      for (const { phone } of accounts) phone.scope.outbox.retryNow();
      return accounts.every(({ phone }) => phone.scope.outbox.getMutations().length === 0);
    }, POLLING);
    await Promise.all(accounts.flatMap(({ questions }) => questions));
    const exitCodes = await Promise.all(processes.map((serverProcess) => serverProcess.stop('SIGTERM')));

    server.clock.advanceTime(2 * HOUR_MS);
    await deleteUnreferencedPhotosJob.run(server.dependencies);
    expect(exitCodes).toEqual(processes.map(() => 0));
    for (const account of accounts) {
      expect(await describeOutcome(account, date)).toEqual({
        entryIds: account.expectedEntryIds.sort(),
        pendingMeals: [],
        mealsWithoutPhoto: [],
        orphanedFileNames: [],
        lostAllowance: 0,
      });
    }
  },
);

test('shutdown finishes the request and the job that are in progress', { timeout: TIMEOUT_MS }, async () => {
  const stalledResponses = [];
  anthropicMock.setResponders((response) => stalledResponses.push(response));
  const serverProcess = await startServerProcess();
  const user = await server.createUser();
  const httpUser = createHttpClient(serverProcess.url, { token: user.token, userId: user.id });
  const meal = await httpUser.createPhotoMeal({
    recognize: true,
    occurredAt: server.clock.getCurrentTime().toISOString(),
  });
  const question = httpUser.sendRequest('createAiCoachMessage', buildNewMessage());
  await expect.poll(() => stalledResponses, POLLING).toHaveLength(2);

  const draining = serverProcess.waitForLog('Draining');
  const exit = serverProcess.stop('SIGTERM');
  await draining;
  stalledResponses.forEach(respondWithModelOutput);

  expect({
    exitCode: await exit,
    questionStatusCode: (await question).statusCode,
    recognitionStatus: (await user.getEntry(meal.id)).recognitionStatus,
  }).toEqual({ exitCode: 0, questionStatusCode: 200, recognitionStatus: 'done' });
});
