import cors from '@fastify/cors';
import type { Clock } from '@food-journal/core';
import { createSmtpMailer } from '@food-journal/server/adapters/smtp.ts';
import { createServer } from '@food-journal/server/create-server.ts';
import { createPool } from '@food-journal/server/database/database.ts';
import { migrateDatabase } from '@food-journal/server/database/migrate.ts';
import type { ServerDependencies } from '@food-journal/server/dependencies.ts';
import type { Mail } from '@food-journal/server/features/auth/mail/mailer.ts';
import { startWorker } from '@food-journal/server/worker/worker.ts';
import type { FastifyInstance } from 'fastify';
import type { Logger } from 'pino';
import { createDevDependencies } from './create-dev-dependencies.ts';
import { createDatabaseIfMissing, getDatabaseUrl } from './local-database.ts';
import { printMail, startSmtpServer } from './smtp-server.ts';

export interface DevServerOptions {
  databaseName: string;
  /** The address to listen on, which is also the host of photo URLs and mailed links. */
  host: string;
  port: number;
  logger: Logger;
  photoDirectory: string;
  modelDelayMs: number;
  clock?: Clock;
  /** The preview's origin, when a mailed link should open it instead of the phone app. */
  previewUrl?: string;
  /** Receives each mail from the local SMTP server. The default prints its code and link. */
  onMail?: (mail: Mail) => void;
  /** Dependencies that replace the default fakes. */
  overrides?: Partial<ServerDependencies>;
}

export interface DevServer {
  url: string;
  dependencies: ServerDependencies;
  stop(): Promise<void>;
}

/** Creates and migrates the database, then starts the SMTP server, the worker and the API. */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const { databaseName, host, port, logger } = options;
  await createDatabaseIfMissing(databaseName);
  const pool = createPool(getDatabaseUrl(databaseName), logger);
  await migrateDatabase(pool);

  const smtpServer = await startSmtpServer(options.onMail ?? printMail);
  const url = `http://${host}:${port}`;
  const dependencies = {
    ...createDevDependencies({ ...options, pool, publicUrl: url }),
    mailer: createSmtpMailer({ url: smtpServer.url, fromAddress: 'support@example.com' }),
    ...options.overrides,
  };
  const worker = startWorker(dependencies, pool);
  const server = createServer(dependencies);
  allowPreviewOrigin(server);
  await server.listen({ host, port });

  return {
    url,
    dependencies,
    async stop() {
      await Promise.all([server.close(), worker.stop()]);
      await Promise.all([pool.end(), smtpServer.close()]);
    },
  };
}

/** The preview runs on another loopback port, which is another origin to the browser. */
function allowPreviewOrigin(server: FastifyInstance): void {
  server.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    maxAge: 3600,
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header('cross-origin-resource-policy', 'cross-origin');
    done();
  });
}
