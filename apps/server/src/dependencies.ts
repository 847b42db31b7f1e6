import type { Clock, Flags } from '@food-journal/core';
import type { Logger } from 'pino';
import type { Database } from './database/database.ts';
import type { CoachModel } from './features/ai-coach/coach-model.ts';
import type { Operator } from './features/account/legal/operator.ts';
import type { Mailer } from './features/auth/mail/mailer.ts';
import type { AppIdentity } from './features/auth/mail/routes.ts';
import type { ReceiptVerifiers } from './features/billing/receipt-verifier.ts';
import type { PushSender } from './features/human-coaching/push/push-sender.ts';
import type { PhotoStorage } from './features/journal/photos/photo-storage.ts';
import type { MealRecognizer } from './features/recognition/meal-recognizer.ts';
import type { StrapSource } from './features/strap/strap-source.ts';

export interface ServerConfig {
  appIdentity: AppIdentity;
  /** What precedes a route in a link that opens the app, such as `foodjournal://`. */
  appLinkPrefix: string;
  /** Sign-up, sign-in and mail requests that one client IP can make in 15 minutes. */
  maxAuthRequestsPerIp: number;
  operator: Operator;
  /** The origin under which phones reach the server, without a trailing slash. */
  publicUrl: string;
  /** The input of every signature and encryption key. */
  secretKey: string;
  /** Comma-separated addresses or CIDR ranges of the proxies whose X-Forwarded-For header is trusted. */
  trustedProxies?: string;
}

/** Everything that differs between production, development and tests. An entry point supplies it. */
export interface ServerDependencies {
  clock: Clock;
  coachModel: CoachModel;
  config: ServerConfig;
  database: Database;
  flags: Flags;
  logger: Logger;
  mailer: Mailer;
  mealRecognizer: MealRecognizer;
  photoStorage: PhotoStorage;
  pushSender: PushSender;
  receiptVerifiers: ReceiptVerifiers;
  /** `null` in a deployment without strap credentials. */
  strapSource: StrapSource | null;
}
