import type { Entry } from '@food-journal/core';

/** An entry of a client's journal has no local state. */
export type TimelineEntry = Entry & {
  syncStatus?: 'synced' | 'pending' | 'rejected';
  localPhotoFileName?: string | null;
};

export type TimelineMeal = Extract<TimelineEntry, { type: 'meal' }>;
