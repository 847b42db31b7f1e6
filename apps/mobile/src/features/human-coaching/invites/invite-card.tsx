import type { Invite } from '@food-journal/core';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { getErrorText } from '../../../api/error-text.ts';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { joinDetails } from '../../../format/text.ts';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { IconButton } from '../../../ui/icon-button.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useShowToast } from '../../../ui/toast.tsx';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { useFormatDay } from '../../billing/use-format-day.ts';
import { useCancelInvite } from './queries.ts';

interface InviteCardProps {
  invite: Invite;
  /** Makes Share the screen's primary button. */
  isNew?: boolean;
}

export function InviteCard({ invite, isNew = false }: InviteCardProps) {
  const { id, code, label, coversBilling, expiresAt } = invite;
  const { dialogs, textSharing } = useDependencies();
  const formatDay = useFormatDay();
  const hasLargeText = useHasLargeText();
  const showToast = useShowToast();
  const cancellation = useCancelInvite();

  function showError(error: unknown) {
    showToast({ message: getErrorText(error) });
  }

  function handleCopy() {
    textSharing.copyText(code).then(() => showToast({ message: 'Code copied' }), showError);
  }

  function handleShare() {
    const text = `Join me on Food Journal. In the app, tap “I have a code from my coach” (or “Connect a coach” in Settings) and enter ${code}. The code works once and expires on ${formatDay(expiresAt)}.`;
    textSharing.shareText(text).catch(showError);
  }

  async function handleCancel() {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Cancel this invite?',
      message: `The code ${code} will stop working.`,
      confirmLabel: 'Cancel invite',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate(id, { onError: showError });
  }

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text variant="bodyStrong" style={styles.label}>
          {label || 'Invite code'}
        </Text>
        <IconButton
          icon={X}
          label={`Cancel invite ${code}`}
          variant="plain"
          isDisabled={cancellation.isPending}
          onPress={() => void handleCancel()}
          style={styles.cancelButton}
        />
      </View>
      <Text variant={hasLargeText ? 'title' : 'display'} color="accent" selectable style={styles.code}>
        {code}
      </Text>
      <Text variant="label" color="textSecondary">
        {joinDetails([
          coversBilling ? 'You cover their plan' : 'They pay for their plan',
          `Expires ${formatDay(expiresAt)}`,
        ])}
      </Text>
      <View style={styles.actions}>
        <Button
          label="Copy"
          aria-label={`Copy ${code}`}
          icon={Copy}
          variant="secondary"
          size="small"
          onPress={handleCopy}
          style={styles.action}
        />
        <Button
          label="Share"
          aria-label={`Share ${code}`}
          icon={Share}
          variant={isNew ? 'primary' : 'secondary'}
          size="small"
          onPress={handleShare}
          style={styles.action}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  heading: { flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
  code: { letterSpacing: spacing.xs },
  cancelButton: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1 },
});
