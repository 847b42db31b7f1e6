import type { LocalDate } from '@food-journal/core';
import type { Href } from 'expo-router';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { useAccount } from '../account/scope/account-provider.tsx';
import { useActiveCoachLink } from '../human-coaching/link/queries.ts';
import { createPhotoMeal } from './data/entry-actions.ts';
import { getPhotoMealTime } from './entry-time.ts';
import { usePhotoImport } from './use-photo-import.tsx';

/** Saves a meal as soon as the user confirms a photo, then calls `onCreated` with the route of its form. */
export function usePhotoMeal(pastDate: LocalDate | undefined, onCreated: (href: Href) => void) {
  const scope = useAccount();
  const { clock } = useDependencies();
  // The coach sees nothing until the user has had the sharing switch, which applies when the form closes.
  const isPrivate = useActiveCoachLink() !== undefined;
  return usePhotoImport(async ({ uri, captureTime }) => {
    const time = getPhotoMealTime(captureTime, clock.getCurrentTime(), pastDate);
    const id = await createPhotoMeal(scope, uri, { ...time, isPrivate });
    onCreated({ pathname: '/meal', params: isPrivate ? { id, sharing: 'deferred' } : { id } });
  });
}
