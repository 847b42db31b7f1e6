import { once } from 'node:events';
import { DEFAULT_FLAGS } from '@food-journal/core';
import { DEMO_PASSWORD } from '@food-journal/demo/accounts.ts';
import { DEMO_EMAILS, fillDemo } from '@food-journal/demo/fill-demo.ts';
import { createAnthropicModels } from '@food-journal/server/adapters/anthropic/models.ts';
import { llmSettingsSchema, parseSettings } from '@food-journal/server/config.ts';
import { createLogger } from '@food-journal/server/logger.ts';
import pretty from 'pino-pretty';
import { prepareDevData } from './dev-data.ts';
import { findFreePort } from './find-free-port.ts';
import { exitIfDatabaseIsUnreachable } from './local-database.ts';
import { startDevServer, type DevServer, type DevServerOptions } from './start-dev-server.ts';

const DEFAULT_PORT = 3000;
const MODEL_DELAY_MS = 2000;

type DevApiOptions = Pick<DevServerOptions, 'host' | 'previewUrl'>;

async function startDevApi({ host, previewUrl }: DevApiOptions): Promise<DevServer> {
  const server = await startDevServer({
    host,
    port: process.env.PORT ? Number(process.env.PORT) : await findFreePort(DEFAULT_PORT),
    ...prepareDevData(),
    logger: createLogger(process.env.LOG_LEVEL ?? 'warn', pretty({ ignore: 'pid,hostname', sync: true })),
    previewUrl,
    modelDelayMs: MODEL_DELAY_MS,
    overrides: process.env.LLM_API_KEY
      ? createAnthropicModels(
          parseSettings(llmSettingsSchema, process.env),
          DEFAULT_FLAGS.recognitionModelVersion,
        )
      : {},
  });
  await fillDemo(server.dependencies, process.env.DEMO_PHOTO_DIRECTORY);

  return server;
}

export function waitForStopSignal(): Promise<unknown> {
  return Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
}

/** Runs the API, the worker and the mail server, with the demo filled, until `operation` settles. */
export async function runWithDevApi(
  options: DevApiOptions,
  operation: (apiUrl: string) => Promise<unknown>,
): Promise<void> {
  console.log('Starting the API and filling the demo accounts…');
  const api = await startDevApi(options).catch(exitIfDatabaseIsUnreachable);
  console.log(`
  API        ${api.url}
  Accounts   ${Object.values(DEMO_EMAILS).join(', ')}
  Password   ${DEMO_PASSWORD}
  Mail       printed here
`);
  try {
    await operation(api.url);
  } finally {
    await api.stop();
  }
}
