import { App } from '@food-journal/mobile/root/app.tsx';
import { render } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { serializeSession } from '../live/serialize-session.ts';
import { createTestDependencies, type TestDependencies } from './create-test-dependencies.ts';
import { createUser } from './test-api.ts';

const routeContext = getMockContext('apps/mobile/src/app');

// The router loads a route as it renders, and on a cold cache transpiling it would exceed a query's timeout.
for (const routePath of routeContext.keys()) routeContext(routePath);

interface RenderOptions {
  path?: string;
  /** The signed-in user; by default a new one. `null` stores no session. */
  user?: Awaited<ReturnType<typeof createUser>> | null;
  dependencies?: TestDependencies;
}

/** Renders the whole app against the real API. */
export async function renderApp(options: RenderOptions = {}) {
  const { path = '/', user = await createUser(), dependencies = createTestDependencies() } = options;
  if (user !== null) await dependencies.tokenStore.writeToken(serializeSession(user));

  render(<App dependencies={dependencies} routeContext={routeContext} initialPath={path} />);
  return { user, dependencies };
}
