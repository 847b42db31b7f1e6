import { getThreadPath, SECOND_MS } from '@food-journal/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { getLoadStatus } from '../../../api/query-client.ts';
import { hasErrorCode } from '../../../api/request-error.ts';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { useAccount, useQueuedMutations } from '../../account/scope/account-provider.tsx';
import { listQueuedMessages, type ThreadMessage } from '../data/apply-pending-mutations.ts';
import { COACH_LINKS_KEY, OWN_FEEDBACK_KEY, UNREAD_COUNT_KEY } from '../data/query-keys.ts';
import { useHasCoaching } from '../link/queries.ts';
import { useMuteThread } from '../push/queries.ts';
import { useThreadQuery } from './use-thread-query.ts';

const UNREAD_COUNT_POLL_INTERVAL_MS = 20 * SECOND_MS;

export type Thread = ReturnType<typeof useThread>;

/** Reads a thread, with the user's queued messages. While its screen has focus, it polls and marks messages read. */
export function useThread(linkId: string) {
  const { userId, queryClient } = useAccount();
  const mutations = useQueuedMutations();
  const isFocused = useIsFocused();
  const query = useThreadQuery(linkId, isFocused);
  useMuteThread(linkId);

  const pages = query.data?.pages ?? [];
  const storedMessages = pages.flatMap((page) => page.messages);
  const queuedMessages = listQueuedMessages(mutations, userId, storedMessages).filter(
    (message) => message.linkId === linkId,
  );
  const messages: ThreadMessage[] = [...queuedMessages.reverse(), ...storedMessages];
  const hasEnded = pages[0]?.linkStatus === 'revoked';

  const newestUnreadMessage = storedMessages.find(
    ({ senderId, readAt }) => senderId !== userId && readAt === null,
  );
  useMarkThreadRead(linkId, isFocused ? newestUnreadMessage?.id : undefined, query.dataUpdatedAt);

  useEffect(() => {
    if (hasEnded) void queryClient.invalidateQueries({ queryKey: COACH_LINKS_KEY });
  }, [hasEnded, queryClient]);

  return {
    linkId,
    query,
    status: getLoadStatus(query),
    /** A coach loses the thread with the link. */
    isUnavailable: hasErrorCode(query.error, 'not_found'),
    hasEnded,
    peer: pages[0]?.peer,
    messages,
    entries: pages.flatMap((page) => page.entries),
  };
}

/** `fetchedAt` changes with each poll, which repeats a request that failed. */
function useMarkThreadRead(linkId: string, lastMessageId: string | undefined, fetchedAt: number): void {
  const { api, queryClient } = useAccount();
  const { notifications } = useDependencies();
  const { mutate: markRead } = useMutation({
    mutationFn: (messageId: string) =>
      api.callEndpoint('markThreadRead', { linkId, lastMessageId: messageId }),
    onSuccess() {
      void notifications.dismissPath(getThreadPath(linkId));
      void queryClient.invalidateQueries({ queryKey: UNREAD_COUNT_KEY });
      void queryClient.invalidateQueries({ queryKey: OWN_FEEDBACK_KEY });
    },
  });

  useEffect(() => {
    if (lastMessageId !== undefined) markRead(lastMessageId);
  }, [lastMessageId, fetchedAt, markRead]);
}

/** The number of unread messages over the user's active links; 0 without one. */
export function useUnreadMessageCount(): number {
  const { api } = useAccount();
  const hasCoaching = useHasCoaching();
  const { data } = useQuery({
    queryKey: UNREAD_COUNT_KEY,
    queryFn: () => api.callEndpoint('getUnreadMessageCount', {}),
    enabled: hasCoaching,
    staleTime: 0,
    refetchInterval: UNREAD_COUNT_POLL_INTERVAL_MS,
  });
  return hasCoaching && data ? data.unreadMessageCount : 0;
}
