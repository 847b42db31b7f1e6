import { allowsAiProcessing, getDefaultGlucoseUnit, SECOND_MS, type ReportReason } from '@food-journal/core';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { getErrorText } from '../../../api/error-text.ts';
import { hasErrorCode } from '../../../api/request-error.ts';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import type { MutationDraft } from '../../../outbox/mutation.ts';
import { useShowToast } from '../../../ui/toast.tsx';
import { PROFILE_ORDERING_KEY } from '../../account/profile-cache.ts';
import { useAccount, useQueuedMutations } from '../../account/scope/account-provider.tsx';
import { useIsOnline } from '../../account/scope/use-is-online.ts';
import { useProfile, useProfileQuery } from '../../account/use-profile.ts';
import { useEntitlement } from '../../billing/queries.ts';
import { buildConversation, type ConversationMessage } from './build-conversation.ts';
import {
  ALLOWANCE_QUERY_KEY,
  MESSAGES_QUERY_KEY,
  removeCachedMessage,
  storeReplyChanges,
} from './message-cache.ts';

const REPLY_POLL_INTERVAL_MS = 1.5 * SECOND_MS;
const RECONNECT_POLL_INTERVAL_MS = 5 * SECOND_MS;
const ORDERING_KEY = 'ai-coach';

export function useConversation() {
  const { api, queryClient } = useAccount();
  const { showMacros } = useProfile();
  const { data: storedProfile } = useProfileQuery();
  const query = useInfiniteQuery({
    queryKey: MESSAGES_QUERY_KEY,
    queryFn: ({ pageParam }) =>
      api.callEndpoint('listAiCoachMessages', pageParam === null ? {} : { before: pageParam }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    // The server refuses the history until the change that turned Smart Features on has reached it.
    enabled: storedProfile !== undefined && allowsAiProcessing(storedProfile),
    // Refetches on each visit to the tab, since cited entries, photo URLs and the macros setting change.
    subscribed: useIsFocused(),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      state.data?.pages[0]?.messages.some(({ status }) => status === 'pending')
        ? REPLY_POLL_INTERVAL_MS
        : false,
  });
  const storedMessages = query.data?.pages.flatMap((page) => page.messages) ?? [];

  // A reply that arrives by polling has been counted too.
  const newestReplyId = storedMessages[0]?.reply?.id;
  useEffect(() => {
    void queryClient.invalidateQueries({ queryKey: ALLOWANCE_QUERY_KEY }, { cancelRefetch: false });
  }, [queryClient, newestReplyId]);

  return { query, messages: buildConversation(storedMessages, useQueuedMutations(), showMacros) };
}

/** `isOffline` also covers a phone that has a network but cannot reach the API. */
export function useAllowance() {
  const { api } = useAccount();
  const { allowanceTerms } = useEntitlement();
  const isOnline = useIsOnline();
  const { data: allowance, error } = useQuery({
    // A plan change alters the terms, which fetches the allowance again.
    queryKey: [...ALLOWANCE_QUERY_KEY, allowanceTerms],
    queryFn: () => api.callEndpoint('getAllowance', {}),
    subscribed: useIsFocused(),
    refetchInterval: ({ state }) => hasErrorCode(state.error, 'network_error') && RECONNECT_POLL_INTERVAL_MS,
  });
  return { allowance, isOffline: !isOnline || hasErrorCode(error, 'network_error') };
}

/** Queues a new message, or with `id` a failed one again. */
export function useSendMessage() {
  const { outbox, generateId } = useAccount();
  const { clock, getDeviceLocale } = useDependencies();
  return useAction(({ id = generateId(), body }: { id?: string; body: string }) => {
    const deviceGlucoseUnit = getDefaultGlucoseUnit(getDeviceLocale().regionCode);
    const draft: MutationDraft = {
      id,
      name: 'createAiCoachMessage',
      input: { message: { id, body, deviceGlucoseUnit }, createdAt: clock.getCurrentTime().toISOString() },
      orderingKeys: [ORDERING_KEY],
      precedingKeys: [PROFILE_ORDERING_KEY],
    };
    const isRejected = outbox.getMutations().some((mutation) => mutation.id === id);
    return isRejected ? outbox.resubmit(draft) : outbox.enqueue(draft);
  });
}

/** Cancels a queued message, or deletes a failed one. */
export function useRemoveMessage() {
  const scope = useAccount();
  return useAction(async ({ id, isQueued }: ConversationMessage) => {
    if (isQueued) return scope.outbox.discard(id);
    await scope.api.callEndpoint('deleteFailedAiCoachMessage', { id });
    await removeCachedMessage(scope, id);
  });
}

export function useDismissNextStep() {
  const scope = useAccount();
  return useAction(async (replyId: string) => {
    await scope.api.callEndpoint('dismissNextStep', { id: replyId });
    await storeReplyChanges(scope, replyId, { nextStep: null });
  });
}

export function useReportReply(replyId: string) {
  const scope = useAccount();
  return useMutation({
    mutationFn: async (reason: ReportReason) => {
      await scope.api.callEndpoint('reportAiCoachReply', { id: replyId, reason });
      await storeReplyChanges(scope, replyId, { isReported: true });
    },
  });
}

/** A mutation whose failure is shown as a toast. */
function useAction<Input>(mutationFn: (input: Input) => Promise<void>) {
  const showToast = useShowToast();
  return useMutation({ mutationFn, onError: (error) => showToast({ message: getErrorText(error) }) });
}
