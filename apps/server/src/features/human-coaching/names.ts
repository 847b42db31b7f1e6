import { sql, type SQL } from 'drizzle-orm';
import type { AnyPgColumn } from 'drizzle-orm/pg-core';
import { profiles } from '../account/tables.ts';
import { users } from '../auth/tables.ts';
import { coachLinks } from './tables.ts';

const UNNAMED_CLIENT_NAME = 'New client';
const ERASED_COACH_NAME = 'Former coach';

/** Falls back to the address, because a client must be able to tell who will read the journal. */
export function buildCoachName(coachId: AnyPgColumn): SQL<string> {
  const name = sql`select coalesce(nullif(${profiles.displayName}, ''), ${users.email})
    from ${profiles} join ${users} on ${users.id} = ${profiles.userId}
    where ${profiles.userId} = ${coachId}`;
  return sql<string>`coalesce((${name}), ${ERASED_COACH_NAME})`;
}

/** For a query that has a `coachLinks` row in scope. A client's address is not shared with the coach. */
export function buildClientName(): SQL<string> {
  const name = sql`select coalesce(nullif(${profiles.displayName}, ''), nullif(${coachLinks.inviteLabel}, ''), ${UNNAMED_CLIENT_NAME})
    from ${profiles} where ${profiles.userId} = ${coachLinks.clientId}`;
  return sql<string>`(${name})`;
}
