import { STORES, type Store } from '@food-journal/core';
import type { FastifyInstance } from 'fastify';
import type { ServerDependencies } from '../../dependencies.ts';
import { requireVerifier } from './receipt-verifier.ts';
import { syncSubscription } from './sync-subscription.ts';

export const NOTIFICATION_PATHS: Record<Store, string> = {
  app_store: '/v1/store-notifications/app-store',
  google_play: '/v1/store-notifications/google-play',
};

/** Both stores redeliver a notification until it gets a 2xx response. */
export function registerStoreNotificationRoutes(
  server: FastifyInstance,
  dependencies: ServerDependencies,
): void {
  for (const store of STORES) {
    server.post(NOTIFICATION_PATHS[store], async ({ body, headers }, reply) => {
      const verifier = requireVerifier(dependencies.receiptVerifiers, store);
      const key = await verifier.verifyNotification({ body, authorization: headers.authorization });
      if (key !== null) await syncSubscription(dependencies, { ...key, store });
      return reply.status(204).send();
    });
  }
}
