import Bell from 'lucide-react-native/icons/bell';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { getErrorText } from '../../../api/error-text.ts';
import { Button } from '../../../ui/button.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useShowToast } from '../../../ui/toast.tsx';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { useNotificationPermission, useRequestNotificationPermission } from '../../reminders/queries.ts';

/** Offers notifications where their use is evident, until the user has answered the system's prompt. */
export function PushPrompt() {
  const permission = useNotificationPermission();
  const request = useRequestNotificationPermission();
  const showToast = useShowToast();
  const hasLargeText = useHasLargeText();
  // Above the keyboard, a small phone has no room for both this button and a message.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (permission !== 'undetermined' || isKeyboardVisible) return null;

  return (
    <Button
      label={hasLargeText ? 'Notify me' : 'Notify me of new messages'}
      icon={Bell}
      variant="secondary"
      size="small"
      onPress={() =>
        request.mutate(undefined, { onError: (error) => showToast({ message: getErrorText(error) }) })
      }
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: spacing.screenMargin, marginVertical: spacing.xs },
});
