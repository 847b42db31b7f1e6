import type { CoachLink } from '@food-journal/core';
import { and, desc, eq, inArray, or } from 'drizzle-orm';
import type { ServerDependencies } from '../../../dependencies.ts';
import { buildCoachName } from '../names.ts';
import { coachInvites, coachLinks, coachReactions, type NewLinkRow } from '../tables.ts';

const MAX_LISTED_LINK_COUNT = 20;

/** Returns the client's active link, if any, and then the most recent ended ones. */
export function readClientLinks({ database }: ServerDependencies, clientId: string): Promise<CoachLink[]> {
  const { id, status, coversBilling, sharedFrom, createdAt } = coachLinks;
  return database
    .select({
      id,
      coachName: buildCoachName(coachLinks.coachId),
      status,
      coversBilling,
      sharedFrom,
      createdAt,
    })
    .from(coachLinks)
    .where(eq(coachLinks.clientId, clientId))
    .orderBy(desc(eq(status, 'active')), desc(createdAt))
    .limit(MAX_LISTED_LINK_COUNT);
}

export async function findActiveLink({ database }: ServerDependencies, clientId: string) {
  const [row] = await database
    .select({ link: coachLinks, coachName: buildCoachName(coachLinks.coachId) })
    .from(coachLinks)
    .where(and(eq(coachLinks.clientId, clientId), eq(coachLinks.status, 'active')));
  return row;
}

/** Returns `false` when the client already has an active link. */
export async function insertLink({ database }: ServerDependencies, link: NewLinkRow): Promise<boolean> {
  const { rowCount } = await database.insert(coachLinks).values(link).onConflictDoNothing();
  return rowCount === 1;
}

export async function revokeLink({ database }: ServerDependencies, linkId: string): Promise<void> {
  await database.update(coachLinks).set({ status: 'revoked' }).where(eq(coachLinks.id, linkId));
}

/** Ends the user's links and invites, for the interval between an account's deletion and its erasure. */
export async function endCoachingOfUser({ database }: ServerDependencies, userId: string): Promise<void> {
  await database.delete(coachInvites).where(eq(coachInvites.coachId, userId));
  await database
    .update(coachLinks)
    .set({ status: 'revoked' })
    .where(or(eq(coachLinks.coachId, userId), eq(coachLinks.clientId, userId)));
  // A coach's links outlive the erasure, so their reactions do not cascade.
  const coachedLinkIds = database
    .select({ id: coachLinks.id })
    .from(coachLinks)
    .where(eq(coachLinks.coachId, userId));
  await database.delete(coachReactions).where(inArray(coachReactions.linkId, coachedLinkIds));
}
