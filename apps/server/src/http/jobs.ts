import { DAY_MS } from '@food-journal/core';
import { lt } from 'drizzle-orm';
import type { ScheduledJob } from '../worker/job.ts';
import { idempotencyKeys, rateLimitWindows } from './tables.ts';

const IDEMPOTENCY_KEY_RETENTION_MS = 180 * DAY_MS;

export const deleteExpiredRequestRecordsJob: ScheduledJob = {
  name: 'delete_expired_request_records',
  schedule: '10 3 * * *',
  async run({ database, clock }) {
    const currentTime = clock.getCurrentTime();
    const oldestRetainedAt = new Date(currentTime.getTime() - IDEMPOTENCY_KEY_RETENTION_MS).toISOString();
    await database.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, oldestRetainedAt));
    await database.delete(rateLimitWindows).where(lt(rateLimitWindows.endsAt, currentTime.toISOString()));
  },
};
