import type { AiCoachMessage, AiCoachMessagePage, AiCoachReply } from '@food-journal/core';
import type { InfiniteData } from '@tanstack/react-query';
import { createPersistedKey } from '../../../storage/query-persister.ts';
import type { AccountScope } from '../../account/scope/account-scope.ts';
import { storeResponse } from '../../account/scope/store-response.ts';

export const MESSAGES_QUERY_KEY = createPersistedKey('ai-coach-messages');
export const ALLOWANCE_QUERY_KEY = createPersistedKey('ai-coach-allowance');

type MessagePages = InfiniteData<AiCoachMessagePage, string | null>;

/** Makes `message` the newest one. It drops the older pages, because a refetch requests every cached page. */
export async function storeNewestMessage(scope: AccountScope, message: AiCoachMessage): Promise<void> {
  const firstPage = scope.queryClient.getQueryData<MessagePages>(MESSAGES_QUERY_KEY)?.pages[0];
  const olderMessages = firstPage?.messages.filter(({ id }) => id !== message.id) ?? [];
  const page = { messages: [message, ...olderMessages], nextCursor: firstPage?.nextCursor ?? null };
  await storeResponse(scope, MESSAGES_QUERY_KEY, {
    pages: [page],
    pageParams: [null],
  } satisfies MessagePages);
}

export function storeReplyChanges(
  scope: AccountScope,
  replyId: string,
  changes: Partial<AiCoachReply>,
): Promise<void> {
  return updateCachedMessages(scope, (messages) =>
    messages.map((message) =>
      message.reply?.id === replyId ? { ...message, reply: { ...message.reply, ...changes } } : message,
    ),
  );
}

export function removeCachedMessage(scope: AccountScope, messageId: string): Promise<void> {
  return updateCachedMessages(scope, (messages) => messages.filter(({ id }) => id !== messageId));
}

async function updateCachedMessages(
  scope: AccountScope,
  updateMessages: (messages: AiCoachMessage[]) => AiCoachMessage[],
): Promise<void> {
  const data = scope.queryClient.getQueryData<MessagePages>(MESSAGES_QUERY_KEY);
  if (data === undefined) return;
  const pages = data.pages.map((page) => ({ ...page, messages: updateMessages(page.messages) }));
  await storeResponse(scope, MESSAGES_QUERY_KEY, { ...data, pages });
}
