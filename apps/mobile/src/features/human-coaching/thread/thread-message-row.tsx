import type { Entry } from '@food-journal/core';
import { StyleSheet, View } from 'react-native';
import { joinDetails } from '../../../format/text.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { MessageBubble } from '../../../ui/chat/message-bubble.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { RejectionNotice } from '../../journal/sync/rejection-notice.tsx';
import type { ThreadMessage } from '../data/apply-pending-mutations.ts';
import { EntrySummary } from '../entry-summary.tsx';
import { useDeliveryLabel } from './use-delivery-label.ts';

interface ThreadMessageRowProps {
  message: ThreadMessage;
  /** The entry that the message comments on. */
  entry: Entry | undefined;
  peerName: string;
  onOpenEntry?: (entry: Entry) => void;
}

export function ThreadMessageRow({ message, entry, peerName, onOpenEntry }: ThreadMessageRowProps) {
  const { formatTime } = useFormatter();
  const isOwn = message.senderId === useAccount().userId;
  const deliveryLabel = useDeliveryLabel(message);
  const { mutation } = message;

  return (
    <View style={styles.row}>
      <MessageBubble body={message.body} senderName={isOwn ? 'You' : peerName} isOwn={isOwn}>
        {entry && (
          <View style={styles.entry}>
            {onOpenEntry ? (
              <Touchable accessibilityHint="Opens the entry" onPress={() => onOpenEntry(entry)}>
                <EntrySummary entry={entry} />
              </Touchable>
            ) : (
              <EntrySummary entry={entry} />
            )}
          </View>
        )}
      </MessageBubble>
      <Text
        variant="caption"
        color="textSecondary"
        align={isOwn ? 'right' : undefined}
        style={styles.details}
      >
        {joinDetails([formatTime(message.createdAt), isOwn && deliveryLabel])}
      </Text>
      {mutation?.rejectionCode && (
        <RejectionNotice mutation={{ ...mutation, rejectionCode: mutation.rejectionCode }} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: spacing.xs },
  entry: { marginHorizontal: -spacing.sm, marginTop: -2 },
  details: { paddingHorizontal: spacing.xs },
});
