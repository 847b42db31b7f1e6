import { randomUUID } from 'node:crypto';
import helmet from '@fastify/helmet';
import { sql } from 'drizzle-orm';
import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import type { ServerDependencies } from './dependencies.ts';
import { registerAccountRoutes } from './features/account/routes.ts';
import { registerSignInLinkRoutes } from './features/auth/mail/routes.ts';
import { registerStoreNotificationRoutes } from './features/billing/routes.ts';
import { registerPhotoRoutes } from './features/journal/photos/routes.ts';
import { handlers } from './handlers.ts';
import { createNotFoundError } from './http/api-error.ts';
import { handleError } from './http/error-handler.ts';
import { registerEndpoints } from './http/register-endpoints.ts';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
// Long enough to upload a photo on a slow mobile connection.
const REQUEST_TIMEOUT_MS = 180_000;

/** Routes load when the server starts, so the caller can still add hooks to the returned instance. */
export function createServer(dependencies: ServerDependencies): FastifyInstance {
  const logger: FastifyBaseLogger = dependencies.logger;
  const server = Fastify({
    loggerInstance: logger,
    bodyLimit: MAX_JSON_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: dependencies.config.trustedProxies,
    genReqId: () => randomUUID(),
    frameworkErrors: handleError,
  });

  server.removeContentTypeParser('text/plain');
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(() => {
    throw createNotFoundError('Route');
  });
  server.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  closeConnectionsOnShutdown(server);
  server.register(helmet);
  server.register((scope, _options, done) => {
    registerRoutes(scope, dependencies);
    done();
  });
  return server;
}

/** Otherwise a keep-alive connection whose request was in progress delays the shutdown by its idle timeout. */
function closeConnectionsOnShutdown(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}

function registerRoutes(server: FastifyInstance, dependencies: ServerDependencies): void {
  server.get('/health', async () => {
    await dependencies.database.execute(sql`select 1`);
    return { status: 'ok' };
  });
  registerEndpoints(server, dependencies, handlers);
  registerAccountRoutes(server, dependencies);
  registerPhotoRoutes(server, dependencies);
  registerSignInLinkRoutes(server, dependencies.config);
  registerStoreNotificationRoutes(server, dependencies);
}
