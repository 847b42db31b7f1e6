import type { CoachMessage, EndpointInput, NewCoachMessage, ThreadPage } from '@food-journal/core';
import { runInTransaction } from '../../../database/database.ts';
import { ApiError } from '../../../http/api-error.ts';
import type { RequestContext } from '../../../http/request-context.ts';
import { requireJournalAccess } from '../../journal/access.ts';
import { requireLink, requireSharedEntry } from '../access.ts';
import { enqueuePushNotifications } from '../push/jobs.ts';
import {
  countUnreadMessages,
  getPeerId,
  insertMessage,
  lockLink,
  markMessagesRead,
  readMessagePage,
  readPeer,
  requireSentMessage,
} from './queries.ts';

export async function getThread(
  context: RequestContext,
  input: EndpointInput<'getThread'>,
): Promise<ThreadPage> {
  const link = await requireLink(context, input.linkId);
  const access = await requireJournalAccess(context, { viewerId: context.userId, ownerId: link.clientId });
  const [peer, page] = await Promise.all([readPeer(context, link), readMessagePage(context, access, input)]);
  return { peer, linkStatus: link.status, ...page };
}

export function createCoachMessage(
  requestContext: RequestContext,
  newMessage: NewCoachMessage,
): Promise<CoachMessage> {
  return runInTransaction(requestContext, async (context) => {
    await lockLink(context, newMessage.linkId);
    const link = await requireLink(context, newMessage.linkId);
    const recipientId = getPeerId(link, context.userId);
    if (link.status !== 'active' || recipientId === null)
      throw new ApiError('link_ended', `Link ${link.id} has ended`);
    if (newMessage.entryId !== undefined) await requireSharedEntry(context, link, newMessage.entryId);

    const message = await insertMessage(context, newMessage);
    if (message === undefined) return requireSentMessage(context, newMessage);
    await enqueuePushNotifications(context, { linkId: link.id, recipientId });
    return message;
  });
}

export async function markThreadRead(
  context: RequestContext,
  input: EndpointInput<'markThreadRead'>,
): Promise<void> {
  await requireLink(context, input.linkId);
  await markMessagesRead(context, input);
}

export async function getUnreadMessageCount(
  context: RequestContext,
): Promise<{ unreadMessageCount: number }> {
  return { unreadMessageCount: await countUnreadMessages(context, context.userId) };
}
