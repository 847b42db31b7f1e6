import type { CoachFeedback, EndpointInput } from '@food-journal/core';
import { and, eq } from 'drizzle-orm';
import { runInTransaction } from '../../../database/database.ts';
import type { RequestContext } from '../../../http/request-context.ts';
import { requireJournalAccess } from '../../journal/access.ts';
import { requireCoachedLink, requireSharedEntry } from '../access.ts';
import { coachReactions } from '../tables.ts';
import { readCoachFeedback } from './queries.ts';

export async function getCoachFeedback(
  context: RequestContext,
  input: EndpointInput<'getCoachFeedback'>,
): Promise<CoachFeedback> {
  const access = await requireJournalAccess(context, { viewerId: context.userId, ownerId: input.userId });
  return readCoachFeedback(context, access, input);
}

export function addReaction(
  requestContext: RequestContext,
  { linkId, entryId }: EndpointInput<'addReaction'>,
): Promise<void> {
  return runInTransaction(requestContext, async (context) => {
    const link = await requireCoachedLink(context, linkId);
    await requireSharedEntry(context, link, entryId);
    await context.database.insert(coachReactions).values({ linkId, entryId }).onConflictDoNothing();
  });
}

export async function removeReaction(
  context: RequestContext,
  { linkId, entryId }: EndpointInput<'removeReaction'>,
): Promise<void> {
  await requireCoachedLink(context, linkId);
  await context.database
    .delete(coachReactions)
    .where(and(eq(coachReactions.linkId, linkId), eq(coachReactions.entryId, entryId)));
}
