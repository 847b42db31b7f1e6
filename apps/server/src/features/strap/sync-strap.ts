import { DAY_MS } from '@food-journal/core';
import { runInTransaction } from '../../database/database.ts';
import type { ServerDependencies } from '../../dependencies.ts';
import { callWithAccessToken } from './access-tokens.ts';
import { convertRecordsToEntries } from './convert-records.ts';
import { importStrapEntries } from './import-entries.ts';
import {
  findConnection,
  isConnectionActive,
  lockConnection,
  saveConnection,
  type StrapConnection,
} from './queries.ts';

const MAX_HISTORY_MS = 180 * DAY_MS;
// The provider has no updated-since filter, and members add, edit and delete past activities.
const OVERLAP_MS = 14 * DAY_MS;

export async function syncStrap(dependencies: ServerDependencies, userId: string): Promise<void> {
  const { database, clock, strapSource } = dependencies;
  const connection = await findConnection(database, userId);
  if (strapSource === null || !isConnectionActive(connection)) return;

  const since = getSyncStart(connection.lastSyncAt, clock.getCurrentTime());
  const records = await callWithAccessToken(dependencies, strapSource, connection, (accessToken) =>
    strapSource.listRecords(accessToken, since),
  );
  if (records === null) return;
  const syncTime = clock.getCurrentTime();
  const strapEntries = convertRecordsToEntries(records, syncTime);

  await runInTransaction(dependencies, async (context) => {
    // The user can disconnect or reconnect while the records are being listed.
    const lockedConnection = await lockConnection(context.database, userId);
    if (!isConnectionActive(lockedConnection) || isSyncSuperseded(connection, lockedConnection)) return;
    await importStrapEntries(context, userId, strapEntries, since);
    await saveConnection(context.database, {
      ...lockedConnection,
      lastSyncAt: syncTime.toISOString(),
      isSyncPending: false,
    });
  });
}

/** Whether another sync was requested or has finished since `initial` was read. A reconnection requests one. */
function isSyncSuperseded(initial: StrapConnection, current: StrapConnection): boolean {
  return current.syncRequestedAt !== initial.syncRequestedAt || current.lastSyncAt !== initial.lastSyncAt;
}

export function getSyncStart(lastSyncAt: string | null, currentTime: Date): Date {
  const earliestTimeMs = currentTime.getTime() - MAX_HISTORY_MS;
  return new Date(
    lastSyncAt === null ? earliestTimeMs : Math.max(earliestTimeMs, Date.parse(lastSyncAt) - OVERLAP_MS),
  );
}
