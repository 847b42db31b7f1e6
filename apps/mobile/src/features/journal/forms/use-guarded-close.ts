import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { useGoBack } from '../../../ui/use-go-back.ts';

/**
 * Asks before any navigation closes the screen while `hasUnsavedEdits`.
 * Returns a function that closes it without the question, for use after saving or deleting.
 */
export function useGuardedClose(hasUnsavedEdits: boolean): () => void {
  const { dialogs } = useDependencies();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isGuardDisabledRef = useRef(false);

  async function confirmClose(): Promise<boolean> {
    if (isGuardDisabledRef.current) return true;
    return dialogs.requestConfirmation({
      title: 'Discard your changes?',
      message: 'What you changed here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(hasUnsavedEdits, ({ data }) => {
    void confirmClose().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });

  return function closeWithoutConfirmation() {
    isGuardDisabledRef.current = true;
    goBack();
  };
}
