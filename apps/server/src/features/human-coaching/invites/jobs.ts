import { lte } from 'drizzle-orm';
import type { ScheduledJob } from '../../../worker/job.ts';
import { coachInvites } from '../tables.ts';

export const deleteExpiredInvitesJob: ScheduledJob = {
  name: 'delete_expired_invites',
  schedule: '40 3 * * *',
  async run({ database, clock }) {
    await database
      .delete(coachInvites)
      .where(lte(coachInvites.expiresAt, clock.getCurrentTime().toISOString()));
  },
};
