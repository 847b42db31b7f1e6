import { eraseAccountJob } from './features/account/deletion/close-account.ts';
import { deleteExpiredCredentialsJob, sendSignInMailJob } from './features/auth/jobs.ts';
import { acknowledgeSubscriptionJob } from './features/billing/acknowledgement-job.ts';
import { refreshOverdueSubscriptionsJob, refreshSubscriptionJob } from './features/billing/refresh-jobs.ts';
import { deleteExpiredInvitesJob } from './features/human-coaching/invites/jobs.ts';
import { checkPushReceiptJob, sendPushJob } from './features/human-coaching/push/jobs.ts';
import { deleteMealPhotoJob, deleteUnreferencedPhotosJob } from './features/journal/photos/jobs.ts';
import { recognizeMealJob } from './features/recognition/jobs.ts';
import { revokeStrapAccessJob, syncStrapJob } from './features/strap/jobs.ts';
import { deleteExpiredRequestRecordsJob } from './http/jobs.ts';
import type { Job, ScheduledJob } from './worker/job.ts';

export const jobs: Job<unknown>[] = [
  acknowledgeSubscriptionJob,
  checkPushReceiptJob,
  deleteMealPhotoJob,
  eraseAccountJob,
  recognizeMealJob,
  refreshSubscriptionJob,
  sendPushJob,
  sendSignInMailJob,
  revokeStrapAccessJob,
  syncStrapJob,
];

export const scheduledJobs: ScheduledJob[] = [
  deleteExpiredCredentialsJob,
  deleteExpiredInvitesJob,
  deleteExpiredRequestRecordsJob,
  deleteUnreferencedPhotosJob,
  refreshOverdueSubscriptionsJob,
];
