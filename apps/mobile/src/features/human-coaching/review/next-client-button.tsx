import { findNextClient, type ClientSummary } from '@food-journal/core';
import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { Button } from '../../../ui/button.tsx';
import { useShowToast } from '../../../ui/toast.tsx';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { STORAGE_ERROR_MESSAGE } from '../../journal/use-undo-toasts.ts';
import { markClientReviewed } from '../data/actions.ts';

interface NextClientButtonProps {
  linkId: string;
  clients: ClientSummary[];
  /** `undefined` until the review and its days have loaded. */
  snapshotAt: string | undefined;
}

/** Marks the client as reviewed, and opens the next one with new entries or else the list. */
export function NextClientButton({ linkId, clients, snapshotAt }: NextClientButtonProps) {
  const router = useRouter();
  const scope = useAccount();
  const { haptics } = useDependencies();
  const showToast = useShowToast();
  const nextClient = findNextClient(clients, linkId);

  const marking = useMutation({
    mutationFn: (reviewedAt: string) => markClientReviewed(scope, { linkId, snapshotAt: reviewedAt }),
    onError: () => showToast({ message: STORAGE_ERROR_MESSAGE }),
    onSuccess() {
      haptics.playSuccess();
      if (nextClient) router.replace(`/clients/${nextClient.linkId}`);
      else router.dismissTo('/coach');
    },
  });

  return (
    <Button
      label={nextClient ? 'Next client' : 'Finish review'}
      trailingIcon={nextClient ? ArrowRight : Check}
      isDisabled={snapshotAt === undefined || marking.isPending}
      onPress={() => snapshotAt && marking.mutate(snapshotAt)}
    />
  );
}
