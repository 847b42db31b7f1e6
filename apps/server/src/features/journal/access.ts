import type { LocalDate } from '@food-journal/core';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import type { ServerDependencies } from '../../dependencies.ts';
import { createNotFoundError } from '../../http/api-error.ts';
import { entries } from './tables.ts';

/** Precedes every date that the API accepts, at any UTC offset. */
export const EARLIEST_DATE: LocalDate = '1900-01-01';

/** What a viewer may read of one journal. Every read of entries takes one. */
export interface JournalAccess {
  ownerId: string;
  includesPrivate: boolean;
  /** The first readable date. */
  sharedFrom: LocalDate;
}

export function getOwnerAccess(ownerId: string): JournalAccess {
  return { ownerId, includesPrivate: true, sharedFrom: EARLIEST_DATE };
}

/** Decides who may read a journal, and throws `not_found` for everyone else. */
export async function requireJournalAccess(
  _dependencies: ServerDependencies,
  { viewerId, ownerId }: { viewerId: string; ownerId: string },
): Promise<JournalAccess> {
  if (viewerId === ownerId) return getOwnerAccess(ownerId);
  throw createNotFoundError('Journal');
}

/** The condition on `entries` that selects the rows which `access` permits; its values can be placeholders. */
export function buildAccessCondition({
  ownerId,
  includesPrivate,
  sharedFrom,
}: WithPlaceholders<JournalAccess>): SQL {
  return sql`(${entries.userId} = ${ownerId}
    and ${entries.localDate} >= ${sharedFrom}
    and (${includesPrivate} or not ${entries.isPrivate}))`;
}

type WithPlaceholders<Values> = { [Name in keyof Values]: Values[Name] | Placeholder };
