import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { findFreePort } from '@food-journal/dev-server/find-free-port.ts';
import { bundleServer } from '../../../scripts/bundle-server.ts';

export const PROCESS_APPLICATION_NAME = 'server-process';

const BUNDLE_PATH = 'apps/server/.cache/main.js';

// Built once, so that no call rewrites the file while another call's process reads it.
let bundling: Promise<unknown> | undefined;

/** Runs the release's server bundle on the test server's database and photo directory, with a mock model provider. */
export async function startProductionProcess(server, anthropicMock) {
  await (bundling ??= bundleServer(BUNDLE_PATH));
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const databaseUrl = new URL(server.dependencies.database.$client.options.connectionString);
  databaseUrl.searchParams.set('application_name', PROCESS_APPLICATION_NAME);
  const env = {
    DATABASE_URL: databaseUrl.href,
    PORT: String(port),
    PUBLIC_URL: url,
    SECRET_KEY: server.dependencies.config.secretKey,
    PHOTO_DIRECTORY: server.photoDirectory,
    LLM_API_KEY: anthropicMock.settings.apiKey,
    LLM_BASE_URL: anthropicMock.settings.baseUrl,
    // These tests send no mail, so nothing connects to this address.
    SMTP_URL: `smtp://127.0.0.1:${port}`,
    SUPPORT_EMAIL: 'support@example.com',
    OPERATOR_NAME: 'Example',
  };
  let child;
  let logLines;

  /** Resolves when the process logs `text`, and rejects when it exits first. */
  function waitForLog(text) {
    return new Promise((resolve, reject) => {
      logLines.on('line', (line) => line.includes(text) && resolve());
      child.once('exit', (exitCode) =>
        reject(new Error(`The server exited with ${exitCode} before it logged "${text}"`)),
      );
    });
  }

  async function start() {
    child = spawn(process.execPath, [BUNDLE_PATH], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    logLines = createInterface({ input: child.stdout });
    await waitForLog('Server listening');
  }

  /** Resolves to the exit code. */
  async function stop(signal) {
    if (isRunning()) await Promise.all([once(child, 'exit'), child.kill(signal)]);
    return child.exitCode;
  }

  function isRunning() {
    return child.exitCode === null && child.signalCode === null;
  }

  await start();
  return { url, getPid: () => child.pid, start, stop, waitForLog };
}
