import { findFreePort } from '@food-journal/dev-server/find-free-port.ts';
import { runWithDevApi } from '@food-journal/dev-server/run-dev-api.ts';
import { runMetro } from './run-metro.ts';

const DEFAULT_PREVIEW_PORT = 8081;

const port = await findFreePort(DEFAULT_PREVIEW_PORT);
const previewUrl = `http://localhost:${port}`;

await runWithDevApi({ host: '127.0.0.1', previewUrl }, async (apiUrl) => {
  console.log(`  App        ${previewUrl} (the first load bundles it, which takes about a minute)\n`);
  await runMetro({
    projectDirectory: 'dev/preview',
    args: ['start', '--web', '--localhost', '--port', String(port)],
    // Headless mode omits the native debugger, which Expo would download.
    environment: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
  });
});
