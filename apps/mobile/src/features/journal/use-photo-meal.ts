import type { LocalDate } from '@food-journal/core';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { useAccount } from '../account/scope/account-provider.tsx';
import { createPhotoMeal } from './data/entry-actions.ts';
import { getPhotoMealTime } from './entry-time.ts';
import { usePhotoImport } from './use-photo-import.tsx';

/** Saves a meal as soon as the user confirms a photo, then calls `onCreated`. */
export function usePhotoMeal(pastDate: LocalDate | undefined, onCreated: (mealId: string) => void) {
  const scope = useAccount();
  const { clock } = useDependencies();
  return usePhotoImport(async ({ uri, captureTime }) => {
    const time = getPhotoMealTime(captureTime, clock.getCurrentTime(), pastDate);
    onCreated(await createPhotoMeal(scope, uri, time));
  });
}
