import { eq } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import { idempotencyKeys, rateLimitWindows } from '../../../http/tables.ts';
import { aiCoachAllowances, aiCoachMessages, aiCoachReplies } from '../../ai-coach/tables.ts';
import { sessions, signInRequests, users } from '../../auth/tables.ts';
import { seatTrials, subscriptions } from '../../billing/tables.ts';
import { challengeMarks, challenges } from '../../challenges/tables.ts';
import { glucoseReadings } from '../../glucose/tables.ts';
import { humanCoachingExports } from '../../human-coaching/exported-tables.ts';
import { pushTokens } from '../../human-coaching/tables.ts';
import { entries, entryTombstones } from '../../journal/tables.ts';
import * as strapTables from '../../strap/tables.ts';
import { profiles } from '../tables.ts';
import { exportChildRows, exportUserRows, type TableExport } from './table-export.ts';

const { strapConnections } = strapTables;
const entriesExport = exportUserRows(entries);

/** The arrays that follow `entries`, by JSON key. A table is here, in `ENTRY_TABLES` or in `UNEXPORTED_TABLES`. */
export const EXPORTED_TABLES: Record<string, TableExport> = {
  users: {
    table: users,
    buildFilter: (userId) => eq(users.id, userId),
    omittedColumns: [users.passwordHash],
  },
  profiles: exportUserRows(profiles),
  entryTombstones: exportUserRows(entryTombstones),
  subscriptions: exportUserRows(subscriptions, [
    subscriptions.externalId,
    subscriptions.predecessorExternalId,
  ]),
  seatTrials: exportUserRows(seatTrials),
  challenges: exportUserRows(challenges),
  challengeMarks: exportChildRows(entriesExport, challengeMarks.entryId),
  glucoseReadings: exportUserRows(glucoseReadings),
  strapConnections: exportUserRows(strapConnections, [strapConnections.encryptedTokens]),
  strapImports: exportChildRows(entriesExport, strapTables.strapImports.entryId),
  aiCoachMessages: { ...exportUserRows(aiCoachMessages), sortKey: [aiCoachMessages.sequenceNumber] },
  aiCoachReplies: {
    ...exportUserRows(aiCoachReplies),
    sortKey: [aiCoachReplies.createdAt, aiCoachReplies.id],
  },
  aiCoachAllowances: exportUserRows(aiCoachAllowances),
  ...humanCoachingExports,
};

/** Tables that hold only credentials or request bookkeeping. */
export const UNEXPORTED_TABLES: PgTable[] = [
  idempotencyKeys,
  pushTokens,
  rateLimitWindows,
  sessions,
  signInRequests,
  strapTables.strapAuthorizations,
  strapTables.strapRateLimits,
];
