import { filterEntriesByType, type LocalDate } from '@food-journal/core';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import type { Action } from '../../../ui/button.tsx';
import { useShowToast } from '../../../ui/toast.tsx';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { useProfile } from '../../account/use-profile.ts';
import { createEntry } from '../data/entry-actions.ts';
import { useRecentEntries } from '../data/queries.ts';
import { getNewEntryTime } from '../entry-time.ts';
import { STORAGE_ERROR_MESSAGE, useUndoToasts } from '../use-undo-toasts.ts';

const DEFAULT_VOLUME_ML = 250;

/** The one-tap action that logs the volume of the latest water entry again. */
export function useAddWaterAction(pastDate: LocalDate | undefined): Action {
  const scope = useAccount();
  const { clock } = useDependencies();
  const { volumeUnit } = useProfile();
  const { formatVolume } = useFormatter();
  const showToast = useShowToast();
  const { showAddedToast } = useUndoToasts();
  const [recentWater] = filterEntriesByType(useRecentEntries(), 'water');
  // After a break of two weeks, the latest one is in an older cached week.
  const latestWater = recentWater ?? filterEntriesByType(scope.journalCache.listEntries(), 'water')[0];
  const volumeMl = latestWater?.volumeMl ?? DEFAULT_VOLUME_ML;
  const description = `${formatVolume(volumeMl, volumeUnit)} of water`;

  async function addWater() {
    const time = getNewEntryTime(clock.getCurrentTime(), pastDate);
    try {
      showAddedToast(`${description} added`, await createEntry(scope, { type: 'water', ...time, volumeMl }));
    } catch {
      showToast({ message: STORAGE_ERROR_MESSAGE });
    }
  }

  return { label: `Add ${description}`, onPress: () => void addWater() };
}
