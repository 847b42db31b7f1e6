import { useLocalSearchParams, useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { filterMutationsByName } from '../../../outbox/mutation.ts';
import { useShowToast } from '../../../ui/toast.tsx';
import { useAccount } from '../../account/scope/account-provider.tsx';
import type { JournalEntry } from '../../journal/data/apply-pending-mutations.ts';
import { updateEntry } from '../../journal/data/entry-actions.ts';
import { SharingSwitch } from './sharing-switch.tsx';

interface MealSharingSwitchProps {
  /** The saved meal, if there is one. */
  entry: JournalEntry | undefined;
  isPrivate: boolean;
  onChange: (isPrivate: boolean) => void;
}

/**
 * A linked user's new photo meal is saved as private and opened with `sharing=deferred`; its switch then
 * applies when Meal Entry closes, with or without Save. Any other meal's switch is a field of the form.
 */
export function MealSharingSwitch({ entry, ...field }: MealSharingSwitchProps) {
  const { sharing } = useLocalSearchParams<{ sharing?: 'deferred' }>();
  return entry && sharing === 'deferred' ? (
    <DeferredSharingSwitch entry={entry} />
  ) : (
    <SharingSwitch {...field} />
  );
}

function DeferredSharingSwitch({ entry }: { entry: JournalEntry }) {
  const scope = useAccount();
  const navigation = useNavigation();
  const showToast = useShowToast();
  const [isPrivate, setIsPrivate] = useState(false);

  const handleUnmount = useEffectEvent(() => {
    const deletions = filterMutationsByName(scope.outbox.getMutations(), 'deleteEntry');
    const isDeleted = deletions.some(({ input }) => input.id === entry.id);
    // An unmount while the screen still has focus is a remount, not the user closing it.
    if (isPrivate || isDeleted || navigation.isFocused()) return;
    updateEntry(scope, entry, { isPrivate: false }).catch(() =>
      showToast({ message: 'This meal couldn’t be shared, so it stays private.' }),
    );
  });
  useEffect(() => () => handleUnmount(), []);

  return <SharingSwitch isPrivate={isPrivate} onChange={setIsPrivate} />;
}
