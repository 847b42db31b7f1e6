import type { LocalDate } from '@food-journal/core';
import { and, eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { coachLinks } from '../human-coaching/tables.ts';
import { entries } from './tables.ts';

/** Precedes every date that the API accepts, at any UTC offset. */
export const EARLIEST_DATE: LocalDate = '1900-01-01';

/** What a viewer may read of one journal. Every read of entries takes one. */
export interface JournalAccess {
  viewerId: string;
  ownerId: string;
  includesPrivate: boolean;
  /** The first readable date. */
  sharedFrom: LocalDate;
}

export function getOwnerAccess(ownerId: string): JournalAccess {
  return { viewerId: ownerId, ownerId, includesPrivate: true, sharedFrom: EARLIEST_DATE };
}

/** Permits the owner and a coach with an active link, and throws `not_found` for everyone else. */
export async function requireJournalAccess(
  { database }: ServerDependencies,
  { viewerId, ownerId }: { viewerId: string; ownerId: string },
): Promise<JournalAccess> {
  if (viewerId === ownerId) return getOwnerAccess(ownerId);

  const [link] = await database
    .select({ sharedFrom: coachLinks.sharedFrom })
    .from(coachLinks)
    .where(
      and(
        eq(coachLinks.clientId, ownerId),
        eq(coachLinks.coachId, viewerId),
        eq(coachLinks.status, 'active'),
      ),
    );
  if (link === undefined) throw createNotFoundError('Journal');
  return { viewerId, ownerId, includesPrivate: false, sharedFrom: link.sharedFrom ?? EARLIEST_DATE };
}

/** The condition on `entries` that selects the rows which `access` permits; its values can be SQL expressions. */
export function buildAccessCondition({
  ownerId,
  includesPrivate,
  sharedFrom,
}: WithExpressions<Omit<JournalAccess, 'viewerId'>>): SQL {
  return sql`(${entries.userId} = ${ownerId}
    and ${entries.localDate} >= ${sharedFrom}
    and (${includesPrivate} or not ${entries.isPrivate}))`;
}

type WithExpressions<Values> = { [Name in keyof Values]: Values[Name] | SQLWrapper };
