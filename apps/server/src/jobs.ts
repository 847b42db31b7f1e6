import { deleteMealPhotoJob, deleteUnreferencedPhotosJob } from './features/journal/photos/jobs.ts';
import { recognizeMealJob } from './features/recognition/jobs.ts';
import { deleteExpiredRequestRecordsJob } from './http/jobs.ts';
import type { Job, ScheduledJob } from './worker/job.ts';

export const jobs: Job<unknown>[] = [deleteMealPhotoJob, recognizeMealJob];

export const scheduledJobs: ScheduledJob[] = [deleteExpiredRequestRecordsJob, deleteUnreferencedPhotosJob];
