import { getRemainingMessageCount, hasCrisisSign } from '@food-journal/core';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { getErrorText } from '../../api/error-text.ts';
import { getLoadStatus } from '../../api/query-client.ts';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { useFormatter } from '../../format/use-formatter.ts';
import { Badge } from '../../ui/badge.tsx';
import { ChatPlaceholder } from '../../ui/chat/chat-placeholder.tsx';
import { ChatScreen } from '../../ui/chat/chat-screen.tsx';
import { ChatSkeleton } from '../../ui/chat/chat-skeleton.tsx';
import { MessageComposer } from '../../ui/chat/message-composer.tsx';
import { MessageList } from '../../ui/chat/message-list.tsx';
import { ErrorState, OfflineState } from '../../ui/error-state.tsx';
import { Header } from '../../ui/header.tsx';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { getDeviceDate, useCurrentDate } from '../journal/data/use-current-date.ts';
import type { ConversationMessage } from './data/build-conversation.ts';
import { useAllowance, useConversation, useSendMessage } from './data/queries.ts';
import { LimitNotice } from './limit-notice.tsx';
import { MessageExchange } from './message-exchange.tsx';
import { SuggestedPrompts } from './suggested-prompts.tsx';
import { SupportLink } from './support/support-link.tsx';
import { useDraft } from './use-draft.ts';

const MIN_WIDTH_FOR_FULL_PLACEHOLDER = 375;

export function AiCoachChat({ threadSwitcher }: { threadSwitcher?: ReactNode }) {
  const { haptics } = useDependencies();
  const { formatRelativeDate } = useFormatter();
  const today = useCurrentDate();
  const { allowance, isOffline } = useAllowance();
  const { query, messages } = useConversation();
  const sendMessage = useSendMessage();
  const [draft, changeDraft] = useDraft();
  const hasLargeText = useHasLargeText();
  const { width, fontScale } = useWindowDimensions();

  const remainingCount = allowance && getRemainingMessageCount(allowance);
  const isLocked = remainingCount === 0;
  const isAwaitingReply = sendMessage.isPending || messages.some(({ status }) => status === 'pending');
  const canSend = !isLocked && !isAwaitingReply;
  // A message with a crisis sign is free, and must not wait behind one that is queued offline.
  const isSendDisabled = sendMessage.isPending || (isAwaitingReply && !hasCrisisSign(draft));
  const placeholder =
    width / fontScale < MIN_WIDTH_FOR_FULL_PLACEHOLDER ? 'Message' : 'Ask about energy, food or recovery';

  function handleSend(body: string) {
    haptics.playSelection();
    sendMessage.mutate({ body }, { onSuccess: () => changeDraft('') });
  }

  function getDateLabel({ createdAt }: ConversationMessage): string {
    return formatRelativeDate(getDeviceDate(new Date(createdAt)), today);
  }

  function renderPlaceholder() {
    const loadStatus = getLoadStatus(query);
    switch (loadStatus === 'loading' && isOffline ? 'offline' : loadStatus) {
      case 'loading':
        return <ChatSkeleton />;
      case 'offline':
        return (
          <OfflineState message="Your conversation will load when you’re connected. You can still write a message." />
        );
      case 'error':
        return <ErrorState message={getErrorText(query.error)} onRetry={() => void query.refetch()} />;
      case 'ready':
        return <SuggestedPrompts isDisabled={!canSend} onSelect={(body) => sendMessage.mutate({ body })} />;
    }
  }

  return (
    <ChatScreen
      hasTabBar
      header={
        <>
          <Header title="Coach">
            {allowance && (
              <Badge
                icon={Sparkles}
                tone={isLocked ? 'neutral' : 'accent'}
                label={`${remainingCount} of ${allowance.messageLimit} left`}
                aria-label={`${remainingCount} of ${allowance.messageLimit} messages left`}
              />
            )}
          </Header>
          {threadSwitcher}
        </>
      }
      footer={
        <>
          {allowance && isLocked && <LimitNotice allowance={allowance} />}
          {/* With large text, the notice and a locked composer would leave no room for the conversation. */}
          {!(isLocked && hasLargeText) && (
            <MessageComposer
              label="Message to the AI coach"
              placeholder={isLocked ? 'No messages left' : placeholder}
              value={draft}
              onChangeText={changeDraft}
              onSend={handleSend}
              isSendDisabled={isSendDisabled}
              isLocked={isLocked}
            />
          )}
          <SupportLink prefix={hasLargeText ? 'Not medical advice · ' : 'AI coach · not medical advice · '} />
        </>
      }
    >
      {messages.length > 0 ? (
        <MessageList
          messages={messages}
          paging={query}
          getDateLabel={getDateLabel}
          renderMessage={(message) => (
            <MessageExchange message={message} isOffline={isOffline} canRetry={canSend} />
          )}
        />
      ) : (
        <ChatPlaceholder>{renderPlaceholder()}</ChatPlaceholder>
      )}
    </ChatScreen>
  );
}
