import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { ApiError, createNotFoundError } from '../../http/api-error.ts';
import type { RequestContext } from '../../http/request-context.ts';
import { profiles } from '../account/tables.ts';
import { buildAccessCondition, EARLIEST_DATE, requireJournalAccess } from '../journal/access.ts';
import { entries } from '../journal/tables.ts';
import { coachLinks, type LinkRow } from './tables.ts';

export async function isCoachAccount({ database, userId }: RequestContext): Promise<boolean> {
  return (await database.$count(profiles, and(eq(profiles.userId, userId), eq(profiles.isCoach, true)))) > 0;
}

export async function requireCoachAccount(context: RequestContext): Promise<void> {
  if (!(await isCoachAccount(context)))
    throw new ApiError('coach_only', 'This endpoint requires a coach account');
}

export function buildCoachedLinkCondition(coachId: string): SQL | undefined {
  return and(eq(coachLinks.coachId, coachId), eq(coachLinks.status, 'active'));
}

/** Selects the links that `userId` can read: a client keeps an ended link, and a coach does not. */
export function buildReadableLinkCondition(userId: string): SQL | undefined {
  return or(eq(coachLinks.clientId, userId), buildCoachedLinkCondition(userId));
}

/** Selects the entries that the coach can read, in a query that has a `coachLinks` row in scope. */
export function buildSharedEntryCondition(): SQL {
  return buildAccessCondition({
    ownerId: coachLinks.clientId,
    includesPrivate: false,
    sharedFrom: sql`coalesce(${coachLinks.sharedFrom}, ${EARLIEST_DATE})`,
  });
}

/** Returns a link that the user can read, or throws `not_found`. */
export async function requireLink({ database, userId }: RequestContext, linkId: string): Promise<LinkRow> {
  const [link] = await database
    .select()
    .from(coachLinks)
    .where(and(eq(coachLinks.id, linkId), buildReadableLinkCondition(userId)));
  if (link === undefined) throw createNotFoundError('Link');
  return link;
}

/** Returns an active link whose coach is the user, or throws `not_found`. */
export async function requireCoachedLink(context: RequestContext, linkId: string): Promise<LinkRow> {
  const link = await requireLink(context, linkId);
  if (link.coachId !== context.userId) throw createNotFoundError('Link');
  return link;
}

/** Throws `not_found` unless the user coaches `link` and can read the entry. Blocks its deletion in a transaction. */
export async function requireSharedEntry(
  context: RequestContext,
  link: LinkRow,
  entryId: string,
): Promise<void> {
  if (link.coachId !== context.userId) throw createNotFoundError('Entry');
  const access = await requireJournalAccess(context, { viewerId: context.userId, ownerId: link.clientId });
  const [entry] = await context.database
    .select({ id: entries.id })
    .from(entries)
    .where(and(eq(entries.id, entryId), buildAccessCondition(access)))
    .for('key share');
  if (entry === undefined) throw createNotFoundError('Entry');
}
