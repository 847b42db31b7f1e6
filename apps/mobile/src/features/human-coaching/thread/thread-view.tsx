import type { CoachMessage, Entry } from '@food-journal/core';
import { useRouter } from 'expo-router';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { useFormatter } from '../../../format/use-formatter.ts';
import { ChatPlaceholder } from '../../../ui/chat/chat-placeholder.tsx';
import { ChatScreen } from '../../../ui/chat/chat-screen.tsx';
import { ChatSkeleton } from '../../../ui/chat/chat-skeleton.tsx';
import { MessageList } from '../../../ui/chat/message-list.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { QueryFallback } from '../../../ui/query-fallback.tsx';
import { useProfile } from '../../account/use-profile.ts';
import { getDeviceDate, useCurrentDate } from '../../journal/data/use-current-date.ts';
import { useOpenEntry } from '../../journal/use-open-entry.ts';
import { LinkUnavailable } from '../link/link-unavailable.tsx';
import { PushPrompt } from '../push/push-prompt.tsx';
import type { Thread } from './queries.ts';
import { ThreadFooter } from './thread-footer.tsx';
import { ThreadMessageRow } from './thread-message-row.tsx';

interface ThreadViewProps {
  thread: Thread;
  header: ReactNode;
  hasTabBar?: boolean;
  /** `false` on a route outside the main stack, which holds the entry screens. */
  canOpenEntries?: boolean;
}

/** A whole screen with the thread of a link, for either side. */
export function ThreadView({ thread, header, hasTabBar, canOpenEntries = true }: ThreadViewProps) {
  const { linkId, isUnavailable, hasEnded, status, messages } = thread;
  const canNotify = status === 'ready' && !isUnavailable && !hasEnded;
  return (
    <ChatScreen
      hasTabBar={hasTabBar}
      header={
        <>
          {header}
          {canNotify && <PushPrompt />}
        </>
      }
      footer={!isUnavailable && <ThreadFooter linkId={linkId} hasEnded={hasEnded} />}
    >
      {messages.length > 0 && !isUnavailable ? (
        <ThreadMessages thread={thread} canOpenEntries={canOpenEntries} />
      ) : (
        <ChatPlaceholder>
          <ThreadPlaceholder thread={thread} />
        </ChatPlaceholder>
      )}
    </ChatScreen>
  );
}

function ThreadPlaceholder({ thread: { isUnavailable, hasEnded, status, peer, query } }: { thread: Thread }) {
  if (isUnavailable) return <LinkUnavailable />;
  if (peer === undefined) {
    return (
      <QueryFallback
        status={status}
        subject="your messages"
        skeleton={<ChatSkeleton />}
        onRetry={query.refetch}
      />
    );
  }
  if (hasEnded) return <EmptyState icon={MessageCircle} tone="neutral" title="No messages" />;
  return (
    <EmptyState
      icon={MessageCircle}
      title={`Say hello to ${peer.name}`}
      message="Messages and comments on journal entries appear here."
    />
  );
}

function ThreadMessages({ thread, canOpenEntries }: { thread: Thread; canOpenEntries: boolean }) {
  const { linkId, messages, entries, peer, query } = thread;
  const router = useRouter();
  const { formatRelativeDate } = useFormatter();
  const currentDate = useCurrentDate();
  const isCoach = useProfile().role === 'coach';
  const openOwnEntry = useOpenEntry();

  function openClientDay({ localDate }: Entry) {
    router.push({ pathname: `/clients/${linkId}`, params: { date: localDate } });
  }

  function getDateLabel({ createdAt }: CoachMessage): string {
    return formatRelativeDate(getDeviceDate(new Date(createdAt)), currentDate);
  }

  const openEntry = isCoach ? openClientDay : openOwnEntry;
  return (
    <MessageList
      messages={messages}
      paging={query}
      getDateLabel={getDateLabel}
      renderMessage={(message) => (
        <ThreadMessageRow
          message={message}
          entry={entries.find(({ id }) => id === message.entryId)}
          peerName={peer?.name ?? ''}
          onOpenEntry={canOpenEntries ? openEntry : undefined}
        />
      )}
    />
  );
}
