import { DAY_MS, HOUR_MS, MAIL_LIFETIME_MINUTES, MINUTE_MS } from '@food-journal/core';
import { enforceRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import type { PublicRequestContext } from '../../http/request-context.ts';

export const PASSWORD_FAILURE_LIMIT: RateLimit = {
  name: 'password per address',
  maxAttemptCount: 10,
  windowMs: 15 * MINUTE_MS,
};

export const MAIL_LIMIT: RateLimit = { name: 'mail per address', maxAttemptCount: 5, windowMs: HOUR_MS };

export const CODE_FAILURE_LIMIT: RateLimit = {
  name: 'code per mail',
  maxAttemptCount: 5,
  windowMs: MAIL_LIFETIME_MINUTES * MINUTE_MS,
};

/** Bounds guessing across many mails. The link in each mail stays usable past this limit. */
export const DAILY_CODE_FAILURE_LIMIT: RateLimit = {
  name: 'code per address',
  maxAttemptCount: 20,
  windowMs: DAY_MS,
};

export function enforceClientIpLimit(context: PublicRequestContext): Promise<void> {
  const limit = {
    name: 'authentication per client IP',
    maxAttemptCount: context.config.maxAuthRequestsPerIp,
    windowMs: 15 * MINUTE_MS,
  };
  return enforceRateLimit(context, limit, context.clientIp);
}

export async function enforceMailLimits(context: PublicRequestContext, email: string): Promise<void> {
  await enforceClientIpLimit(context);
  await enforceRateLimit(context, MAIL_LIMIT, email);
}
