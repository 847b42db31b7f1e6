import { getErrorText } from '../../../api/error-text.ts';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { useShowToast } from '../../../ui/toast.tsx';
import { useGoBack } from '../../../ui/use-go-back.ts';
import { useEndCoachLink } from './queries.ts';

interface EndLinkRequest {
  linkId: string;
  peerName: string;
  /** What changes for this side of the link. */
  consequences: string;
}

/** Returns a function that asks for confirmation, ends the link and closes the screen. */
export function useConfirmEndLink(): (request: EndLinkRequest) => Promise<void> {
  const { dialogs } = useDependencies();
  const endLink = useEndCoachLink();
  const showToast = useShowToast();
  const goBack = useGoBack();

  return async function confirmEndLink({ linkId, peerName, consequences }) {
    const isConfirmed = await dialogs.requestConfirmation({
      title: `End coaching with ${peerName}?`,
      message: consequences,
      confirmLabel: 'End coaching',
      cancelLabel: 'Keep going',
      isDestructive: true,
    });
    if (!isConfirmed) return;

    endLink.mutate(linkId, {
      onSuccess() {
        showToast({ message: `Coaching with ${peerName} has ended` });
        goBack();
      },
      onError: (error) => showToast({ message: getErrorText(error) }),
    });
  };
}
