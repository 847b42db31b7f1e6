import { setTimeout } from 'node:timers/promises';
import { findFreePort } from '@food-journal/dev-server/find-free-port.ts';
import { runWithDevApi } from '@food-journal/dev-server/run-dev-api.ts';
import { runMetro } from './run-metro.ts';

const DEFAULT_PREVIEW_PORT = 8081;
const POLL_INTERVAL_MS = 500;

async function fetchWhenListening(url: string): Promise<Response> {
  try {
    return await fetch(url);
  } catch {
    // An unreferenced timer lets the process exit when Metro fails to start.
    await setTimeout(POLL_INTERVAL_MS, undefined, { ref: false });
    return fetchWhenListening(url);
  }
}

/** Metro bundles on the first request. Making it here spares the browser a blank page of a minute. */
async function prebuildBundle(previewUrl: string): Promise<void> {
  const html = await (await fetchWhenListening(previewUrl)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(html)?.[1];
  if (bundlePath !== undefined) await (await fetchWhenListening(previewUrl + bundlePath)).body?.cancel();
}

const port = await findFreePort(DEFAULT_PREVIEW_PORT);
const previewUrl = `http://localhost:${port}`;

await runWithDevApi({ host: '127.0.0.1', previewUrl }, async (apiUrl) => {
  console.log('Bundling the app. The first time, this takes about a minute…');
  void prebuildBundle(previewUrl).then(() => console.log(`\n  The app is ready at ${previewUrl}\n`));
  await runMetro({
    projectDirectory: 'dev/preview',
    args: ['start', '--web', '--localhost', '--port', String(port)],
    // Headless mode omits the native debugger, which Expo would download.
    environment: { EXPO_PUBLIC_API_URL: apiUrl, EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
  });
});
