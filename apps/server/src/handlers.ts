import type { Endpoints } from '@food-journal/core';
import * as accountHandlers from './features/account/handlers.ts';
import * as aiCoachHandlers from './features/ai-coach/handlers.ts';
import * as authHandlers from './features/auth/handlers.ts';
import * as mailHandlers from './features/auth/mail/handlers.ts';
import * as billingHandlers from './features/billing/handlers.ts';
import * as flagHandlers from './features/flags/handlers.ts';
import * as challengeHandlers from './features/challenges/handlers.ts';
import * as glucoseHandlers from './features/glucose/handlers.ts';
import * as humanCoachingHandlers from './features/human-coaching/handlers.ts';
import * as insightsHandlers from './features/insights/handlers.ts';
import * as journalHandlers from './features/journal/handlers.ts';
import * as recognitionHandlers from './features/recognition/handlers.ts';
import * as strapHandlers from './features/strap/handlers.ts';
import type { Handlers } from './http/request-context.ts';

/** One function per row of the endpoint table, exported under the row's name. */
export const handlers: Handlers<Endpoints> = {
  ...accountHandlers,
  ...aiCoachHandlers,
  ...authHandlers,
  ...mailHandlers,
  ...billingHandlers,
  ...flagHandlers,
  ...humanCoachingHandlers,
  ...glucoseHandlers,
  ...challengeHandlers,
  ...insightsHandlers,
  ...journalHandlers,
  ...recognitionHandlers,
  ...strapHandlers,
};
