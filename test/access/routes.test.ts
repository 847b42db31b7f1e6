import { createServer } from '@food-journal/server/create-server.ts';
import { startSession } from '@food-journal/server/features/auth/sessions.ts';
import { expect, onTestFinished, test } from 'vitest';
import { setUpTestServer } from '../support/server/test-server.ts';
import { ROUTE_EXPECTATIONS } from './route-expectations.ts';
import { createScenario, UNSHARED_TEXT, VIEWER_NAMES, type Scenario, type ViewerName } from './scenario.ts';

const server = setUpTestServer();

async function listRegisteredRoutes(): Promise<string[]> {
  const fastify = createServer(server.dependencies);
  onTestFinished(() => fastify.close());
  const routes: string[] = [];
  fastify.addHook('onRoute', ({ method, url }) => {
    routes.push(...[method].flat().map((methodName) => `${methodName} ${url}`));
  });
  await fastify.ready();
  // Fastify adds a HEAD route with the handler of each GET route.
  return routes.filter((route) => !route.startsWith('HEAD '));
}

async function requestEveryRoute(scenario: Scenario, viewerName: ViewerName) {
  const { id: userId } = scenario.viewers[viewerName];
  const responses = [];
  for (const { route, buildRequest } of ROUTE_EXPECTATIONS) {
    // A session per request, because some routes end sessions.
    const viewer = server.createClient(userId && (await startSession(server.dependencies, userId)));
    const { statusCode, body } = await viewer.sendRaw(buildRequest(scenario, viewerName));
    responses.push({
      route,
      statusCode,
      text: Buffer.isBuffer(body) ? body.toString() : JSON.stringify(body),
    });
  }
  return responses;
}

async function exportWithoutCoaching(user) {
  const { body } = await user.sendRaw({ method: 'GET', url: '/v1/export' });
  return Object.entries(body).filter(([tableName]) => !tableName.startsWith('coach'));
}

test('every registered route has an expectation', async () => {
  const expectedRoutes = ROUTE_EXPECTATIONS.map(({ route }) => route);

  expect((await listRegisteredRoutes()).sort()).toEqual(expectedRoutes.sort());
});

test.each(VIEWER_NAMES)('%s gets the expected status from every route', async (viewerName) => {
  const responses = await requestEveryRoute(await createScenario(server), viewerName);

  expect(responses.map(({ route, statusCode }) => `${route} ${statusCode}`)).toEqual(
    ROUTE_EXPECTATIONS.map(({ route, statusCodes }) => `${route} ${statusCodes[viewerName]}`),
  );
});

test("no route gives a linked coach the client's address, AI chat or private entry", async () => {
  const responses = await requestEveryRoute(await createScenario(server), 'linkedCoach');

  expect(responses.filter(({ text }) => text.includes(UNSHARED_TEXT))).toEqual([]);
});

test("no route lets a linked coach change the client's records", async () => {
  const scenario = await createScenario(server);
  const recordsBefore = await exportWithoutCoaching(scenario.viewers.owner);

  await requestEveryRoute(scenario, 'linkedCoach');

  expect(await exportWithoutCoaching(scenario.viewers.owner)).toEqual(recordsBefore);
});
