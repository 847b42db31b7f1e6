import { hasCrisisSign, mentionsSensitiveTopic } from '@food-journal/core';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { getFailureText } from '../../api/error-text.ts';
import type { FailureCode } from '../../api/request-error.ts';
import { MessageBubble } from '../../ui/chat/message-bubble.tsx';
import { Notice } from '../../ui/notice.tsx';
import { spacing } from '../../ui/theme.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import type { ConversationMessage } from './data/build-conversation.ts';
import { useRemoveMessage, useSendMessage } from './data/queries.ts';
import { CoachReply } from './reply/coach-reply.tsx';
import { SupportCard } from './support/support-card.tsx';
import { SupportOffer } from './support/support-offer.tsx';
import { TypingIndicator } from './typing-indicator.tsx';

// The general texts of these codes describe the present, but the message stays listed after the cause has ended.
const PAST_FAILURE_TEXTS: Partial<Record<FailureCode, string>> = {
  allowance_exhausted: 'Not sent, as you had no messages left',
  plan_required: 'Not sent, as your plan had ended',
  smart_features_off: 'Not sent, as Smart Features were off',
};

interface MessageExchangeProps {
  message: ConversationMessage;
  isOffline: boolean;
  canRetry: boolean;
}

/** A message of the user, followed by its reply or by the reason that it has none yet. */
export function MessageExchange(props: MessageExchangeProps) {
  const { body, reply } = props.message;
  const [hadReplyOnMount] = useState(reply !== null);
  return (
    <View style={styles.exchange}>
      <MessageBubble isOwn senderName="You" body={body} />
      {reply !== null && <CoachReply reply={reply} />}
      {reply !== null && !hadReplyOnMount && <ReplyAnnouncement />}
      {reply === null && <ImmediateSupport {...props} />}
      {reply === null && <DeliveryStatus {...props} />}
    </View>
  );
}

function ReplyAnnouncement() {
  useAnnouncement('The coach has replied');
  return null;
}

/** Help must not wait for a connection or for the model. */
function ImmediateSupport({ message, isOffline }: MessageExchangeProps) {
  if (hasCrisisSign(message.body)) return <SupportCard />;
  const isModelUnavailable = isOffline || message.status === 'failed';
  return isModelUnavailable && mentionsSensitiveTopic(message.body) ? <SupportOffer /> : null;
}

function DeliveryStatus({ message, isOffline, canRetry }: MessageExchangeProps) {
  const sendMessage = useSendMessage();
  const removeMessage = useRemoveMessage();

  function handleRemove() {
    removeMessage.mutate(message);
  }

  if (message.failureCode !== null) {
    const retryAction = { label: 'Try again', onPress: () => sendMessage.mutate(message) };
    return (
      <Notice
        role="alert"
        tone="neutral"
        icon={CloudAlert}
        title={PAST_FAILURE_TEXTS[message.failureCode] ?? getFailureText(message.failureCode)}
        message="This didn’t use one of your messages."
        actions={[...(canRetry ? [retryAction] : []), { label: 'Remove', onPress: handleRemove }]}
      />
    );
  }
  if (!isOffline) return <TypingIndicator />;
  if (!message.isQueued) {
    return <Notice tone="neutral" icon={WifiOff} message="Offline — the reply will appear when connected" />;
  }
  return (
    <Notice
      tone="neutral"
      icon={WifiOff}
      message="Offline — your message will send when connected"
      actions={[{ label: 'Cancel message', onPress: handleRemove }]}
    />
  );
}

const styles = StyleSheet.create({
  exchange: { gap: spacing.md },
});
