import { APP_LINK_PREFIX, DEFAULT_FLAGS, systemClock, type Clock } from '@food-journal/core';
import { generateStrapRecords } from '@food-journal/demo/strap.ts';
import { createFakeCoachModel } from '@food-journal/fakes/server/coach-model.ts';
import { createFakeMailer } from '@food-journal/fakes/server/mailer.ts';
import { createFakeMealRecognizer } from '@food-journal/fakes/server/meal-recognizer.ts';
import { createFakePushSender } from '@food-journal/fakes/server/push-sender.ts';
import { createFakeReceiptVerifier } from '@food-journal/fakes/server/receipt-verifier.ts';
import { createFakeStrapSource } from '@food-journal/fakes/server/strap-source.ts';
import { createDirectoryPhotoStorage } from '@food-journal/server/adapters/photo-storage.ts';
import { createDatabase } from '@food-journal/server/database/database.ts';
import type { ServerDependencies } from '@food-journal/server/dependencies.ts';
import type pg from 'pg';
import type { Logger } from 'pino';

export interface DevDependencyOptions {
  clock?: Clock;
  pool: pg.Pool;
  logger: Logger;
  publicUrl: string;
  /** The preview's origin, when a mailed link should open it instead of the phone app. */
  previewUrl?: string;
  photoDirectory: string;
  /** How long the fake models take to answer. */
  modelDelayMs: number;
}

/** The server's dependencies with a fake for each external service. Development and tests both start from these. */
export function createDevDependencies(options: DevDependencyOptions): ServerDependencies {
  const { clock = systemClock } = options;
  return {
    clock,
    coachModel: createFakeCoachModel(options.modelDelayMs),
    config: {
      appIdentity: {},
      appLinkPrefix: options.previewUrl ? `${options.previewUrl}/` : APP_LINK_PREFIX,
      // All test and demo accounts sign in from the loopback address.
      maxAuthRequestsPerIp: 1000,
      operator: { name: 'Example Ltd', supportEmail: 'support@example.com' },
      publicUrl: options.publicUrl,
      secretKey: 'development-only-secret-key-000000',
    },
    database: createDatabase(options.pool),
    flags: DEFAULT_FLAGS,
    logger: options.logger,
    mailer: createFakeMailer(),
    mealRecognizer: createFakeMealRecognizer(options.modelDelayMs),
    photoStorage: createDirectoryPhotoStorage(options.photoDirectory),
    pushSender: createFakePushSender(({ path }) => options.logger.info({ path }, 'Push notification')),
    receiptVerifiers: { app_store: createFakeReceiptVerifier(clock) },
    strapSource: createFakeStrapSource(() => generateStrapRecords(clock)),
  };
}
