import { MINUTE_MS } from '@food-journal/core';
import type { RateLimit } from '../../../http/rate-limit.ts';

// Allows a group to join from one network, at two or three requests each.
export const INVITE_CODE_IP_LIMIT: RateLimit = {
  name: 'invite_code_per_ip',
  maxAttemptCount: 60,
  windowMs: 15 * MINUTE_MS,
};

export const INVITE_CODE_USER_LIMIT: RateLimit = {
  name: 'invite_code_per_user',
  maxAttemptCount: 10,
  windowMs: 15 * MINUTE_MS,
};
