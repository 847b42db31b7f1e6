import { and, eq, or } from 'drizzle-orm';
import { exportChildRows, type TableExport } from '../account/export/table-export.ts';
import { coachInvites, coachLinks, coachMessages, coachReactions } from './tables.ts';

/** A former client keeps the thread; a former coach has lost access to it. */
const readableLinks: TableExport = {
  table: coachLinks,
  buildFilter: (userId) =>
    or(eq(coachLinks.clientId, userId), and(eq(coachLinks.coachId, userId), eq(coachLinks.status, 'active'))),
  omittedColumns: [],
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
  coachMessages: exportChildRows(readableLinks, coachMessages.linkId),
  coachReactions: exportChildRows(linksAsClient, coachReactions.linkId),
};
