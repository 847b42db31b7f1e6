import { HOUR_MS } from '@food-journal/core';
import type { Job, ScheduledJob } from '../../../worker/job.ts';
import type { PhotoKey } from './photo-storage.ts';
import { selectPhotoMealIds } from './queries.ts';

// An upload writes its files before it commits, so a recent unreferenced file can still become referenced.
const MIN_UNREFERENCED_FILE_AGE_MS = HOUR_MS;

export const deleteMealPhotoJob: Job<PhotoKey> = {
  name: 'delete_meal_photo',
  run: ({ photoStorage }, key) => photoStorage.deletePhoto(key),
};

export const deleteUnreferencedPhotosJob: ScheduledJob = {
  name: 'delete_unreferenced_photos',
  schedule: '30 3 * * *',
  async run({ database, clock, photoStorage }) {
    const modifiedBefore = new Date(clock.getCurrentTime().getTime() - MIN_UNREFERENCED_FILE_AGE_MS);
    for (const userId of await photoStorage.listUserIds()) {
      await photoStorage.deleteOtherFiles(userId, await selectPhotoMealIds(database, userId), modifiedBefore);
    }
  },
};
