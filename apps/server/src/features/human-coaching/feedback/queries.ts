import type { CoachFeedback, DateRange } from '@food-journal/core';
import { and, between, eq } from 'drizzle-orm';
import type { RequestContext } from '../../../http/request-context.ts';
import { buildAccessCondition, type JournalAccess } from '../../journal/access.ts';
import { entries } from '../../journal/tables.ts';
import { buildReadableLinkCondition } from '../access.ts';
import { MESSAGE_COLUMNS } from '../messages/queries.ts';
import { buildCoachName } from '../names.ts';
import { coachLinks, coachMessages, coachReactions } from '../tables.ts';

/** The owner reads the feedback of every past and present link; a coach, only that of the active link. */
export async function readCoachFeedback(
  { database, userId }: RequestContext,
  access: JournalAccess,
  { from, to }: DateRange,
): Promise<CoachFeedback> {
  const condition = and(
    buildAccessCondition(access),
    between(entries.localDate, from, to),
    buildReadableLinkCondition(userId),
  );
  const feedbackColumns = { entryId: entries.id, coachName: buildCoachName(coachLinks.coachId) };

  const [comments, reactions] = await Promise.all([
    database
      .select({ ...MESSAGE_COLUMNS, ...feedbackColumns })
      .from(entries)
      .innerJoin(coachMessages, eq(coachMessages.entryId, entries.id))
      .innerJoin(coachLinks, eq(coachLinks.id, coachMessages.linkId))
      .where(condition)
      .orderBy(coachMessages.sequence),
    database
      .select(feedbackColumns)
      .from(entries)
      .innerJoin(coachReactions, eq(coachReactions.entryId, entries.id))
      .innerJoin(coachLinks, eq(coachLinks.id, coachReactions.linkId))
      .where(condition),
  ]);
  return { comments, reactions };
}
