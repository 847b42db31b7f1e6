import Check from 'lucide-react-native/icons/check';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { useGoBack } from '../../../ui/use-go-back.ts';
import { useOpenEntry } from '../use-open-entry.ts';
import { getEditableEntry, useRejectedMutations } from './rejected-mutations.ts';
import { RejectionNotice } from './rejection-notice.tsx';

export function UnsavedChangesScreen() {
  const mutations = useRejectedMutations();
  const openEntry = useOpenEntry();
  const goBack = useGoBack();

  return (
    <Screen header={<BackHeader title="Unsaved changes" />}>
      {mutations.length === 0 ? (
        <EmptyState
          icon={Check}
          title="Nothing to review"
          message="No change needs your attention."
          action={{ label: 'Done', onPress: goBack }}
        />
      ) : (
        <Text color="textSecondary">These stay on your phone until you fix or discard them.</Text>
      )}
      {mutations.map((mutation) => {
        const entry = getEditableEntry(mutation);
        return (
          <RejectionNotice
            key={mutation.id}
            mutation={mutation}
            onEdit={entry ? () => openEntry(entry) : undefined}
          />
        );
      })}
    </Screen>
  );
}
