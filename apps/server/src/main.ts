import { once } from 'node:events';
import { APP_LINK_PREFIX, systemClock } from '@food-journal/core';
import type pg from 'pg';
import type { Logger } from 'pino';
import { createAnthropicModels } from './adapters/anthropic/models.ts';
import { createExpoPushSender } from './adapters/expo-push.ts';
import { createDirectoryPhotoStorage } from './adapters/photo-storage.ts';
import { createSmtpMailer } from './adapters/smtp.ts';
import { createWhoopStrapSource } from './adapters/whoop/whoop-strap-source.ts';
import { readSettings, SettingsError, type Settings } from './config.ts';
import { createServer } from './create-server.ts';
import { createDatabase, createPool } from './database/database.ts';
import { migrateDatabase } from './database/migrate.ts';
import type { ServerDependencies } from './dependencies.ts';
import type { StrapSource } from './features/strap/strap-source.ts';
import { createLogger } from './logger.ts';
import { configureReceiptVerifiers } from './store-settings.ts';
import { startWorker } from './worker/worker.ts';

function createStrapSource(settings: Settings): StrapSource | null {
  const { WHOOP_BASE_URL: baseUrl, WHOOP_CLIENT_ID: clientId, WHOOP_CLIENT_SECRET: clientSecret } = settings;
  return clientId && clientSecret ? createWhoopStrapSource({ baseUrl, clientId, clientSecret }) : null;
}

function createDependencies(settings: Settings, pool: pg.Pool, logger: Logger): ServerDependencies {
  return {
    ...createAnthropicModels(settings, settings.FEATURE_FLAGS.recognitionModelVersion),
    clock: systemClock,
    config: {
      appIdentity: {
        appleAppId: settings.APPLE_APP_IDENTIFIER,
        androidPackageName: settings.ANDROID_PACKAGE_NAME,
        androidCertificateSha256: settings.ANDROID_CERTIFICATE_SHA256,
      },
      appLinkPrefix: APP_LINK_PREFIX,
      maxAuthRequestsPerIp: settings.MAX_AUTH_REQUESTS_PER_IP,
      operator: { name: settings.OPERATOR_NAME, supportEmail: settings.SUPPORT_EMAIL },
      publicUrl: settings.PUBLIC_URL,
      secretKey: settings.SECRET_KEY,
      trustedProxies: settings.TRUSTED_PROXIES,
    },
    database: createDatabase(pool),
    flags: settings.FEATURE_FLAGS,
    logger,
    mailer: createSmtpMailer({ url: settings.SMTP_URL, fromAddress: settings.SUPPORT_EMAIL }),
    photoStorage: createDirectoryPhotoStorage(settings.PHOTO_DIRECTORY),
    pushSender: createExpoPushSender({ accessToken: settings.EXPO_ACCESS_TOKEN }),
    receiptVerifiers: configureReceiptVerifiers(process.env, settings.PUBLIC_URL, logger),
    strapSource: createStrapSource(settings),
  };
}

async function runServer(settings: Settings): Promise<void> {
  const logger = createLogger(settings.LOG_LEVEL);
  const pool = createPool(settings.DATABASE_URL, logger);
  const dependencies = createDependencies(settings, pool, logger);
  await migrateDatabase(pool);

  const worker = startWorker(dependencies, pool);
  const server = createServer(dependencies);
  await server.listen({ host: settings.HOST, port: settings.PORT });

  await Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  logger.info('Draining requests and jobs');
  await Promise.all([server.close(), worker.stop()]);
  await pool.end();
}

try {
  await runServer(readSettings(process.env));
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
