import { and, eq, isNull, or, sql } from 'drizzle-orm';
import { exportChildRows, type TableExport } from '../account/export/table-export.ts';
import { entries } from '../journal/tables.ts';
import { buildReadableLinkCondition, buildSharedEntryCondition } from './access.ts';
import { coachInvites, coachLinks, coachMessages, coachReactions } from './tables.ts';

/** The messages that the thread shows: a coach gets none of an ended link, and no comment on a private entry. */
const readableMessages: TableExport = {
  table: coachMessages,
  buildFilter(userId) {
    const isEntryShared = sql`exists (
      select from ${entries} where ${entries.id} = ${coachMessages.entryId} and ${buildSharedEntryCondition()})`;
    const isMessageReadable = or(
      eq(coachLinks.clientId, userId),
      isNull(coachMessages.entryId),
      isEntryShared,
    );
    const linkCondition = and(eq(coachLinks.id, coachMessages.linkId), buildReadableLinkCondition(userId));
    return sql`exists (select from ${coachLinks} where ${linkCondition} and ${isMessageReadable})`;
  },
  omittedColumns: [coachMessages.sequence],
  sortKey: [coachMessages.sequence],
};

const linksAsClient: TableExport = {
  table: coachLinks,
  buildFilter: (userId) => eq(coachLinks.clientId, userId),
  omittedColumns: [coachLinks.inviteLabel, coachLinks.reviewedAt],
};

export const humanCoachingExports: Record<string, TableExport> = {
  coachInvites: {
    table: coachInvites,
    buildFilter: (userId) => eq(coachInvites.coachId, userId),
    omittedColumns: [coachInvites.code],
  },
  coachLinks: linksAsClient,
  clientLinks: {
    table: coachLinks,
    buildFilter: (userId) => eq(coachLinks.coachId, userId),
    omittedColumns: [],
  },
  coachMessages: readableMessages,
  coachReactions: exportChildRows(linksAsClient, coachReactions.linkId),
};
