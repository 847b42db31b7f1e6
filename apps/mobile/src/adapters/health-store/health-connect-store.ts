import { convertGlucoseToMgDl, MAX_READINGS_PER_REQUEST, type GlucoseSample } from '@food-journal/core';
import { openURL } from 'expo-linking';
import {
  getChanges,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  openHealthConnectSettings,
  readRecords,
  requestPermission,
  SdkAvailabilityStatus,
  type RecordResult,
} from 'react-native-health-connect';
import type { HealthChangesPage, HealthStore } from '../../dependencies/health-store.ts';
import { getUtcOffsetMinutes } from './get-utc-offset.ts';

const GLUCOSE_TYPE = 'BloodGlucose';
const GOOGLE_PLAY_URL = 'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

/** A changes token returns no history, so the history is paged first, with the token already taken. */
interface Cursor {
  changesToken: string;
  historyPageToken?: string;
}

export const healthConnectStore: HealthStore = {
  provider: 'health_connect',

  async requestAccess() {
    if (!(await initializeClient())) return;
    await requestPermission([
      { accessType: 'read', recordType: GLUCOSE_TYPE },
      // Without this permission, history starts 30 days before the first grant.
      { accessType: 'read', recordType: 'ReadHealthDataHistory' },
    ]);
  },

  async getAccess() {
    if (!(await initializeClient())) return 'unavailable';
    const permissions = await getGrantedPermissions();
    const isGranted = permissions.some(
      ({ accessType, recordType }) => accessType === 'read' && recordType === GLUCOSE_TYPE,
    );
    return isGranted ? 'granted' : 'denied';
  },

  async readChanges({ cursor: serializedCursor, since }) {
    if (serializedCursor === null) return readFirstHistoryPage(since);
    const cursor = JSON.parse(serializedCursor) as Cursor;
    return cursor.historyPageToken === undefined
      ? readChangesPage(cursor, since)
      : readHistoryPage(cursor, since);
  },

  async openSettings() {
    if (await initializeClient()) openHealthConnectSettings();
    else await openURL(GOOGLE_PLAY_URL);
  },
};

async function initializeClient(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && initialize();
}

async function readFirstHistoryPage(since: Date): Promise<HealthChangesPage> {
  const { nextChangesToken } = await getChanges({ recordTypes: [GLUCOSE_TYPE] });
  return readHistoryPage({ changesToken: nextChangesToken }, since);
}

async function readHistoryPage(cursor: Cursor, since: Date): Promise<HealthChangesPage> {
  const { records, pageToken } = await readRecords(GLUCOSE_TYPE, {
    timeRangeFilter: { operator: 'after', startTime: since.toISOString() },
    ascendingOrder: true,
    pageSize: MAX_READINGS_PER_REQUEST,
    pageToken: cursor.historyPageToken,
  });
  // The last page has a missing, null or empty pageToken.
  const nextCursor: Cursor = { ...cursor, historyPageToken: pageToken || undefined };
  return {
    samples: records.map(mapRecord),
    deletedExternalIds: [],
    nextCursor: JSON.stringify(nextCursor),
    hasMore: true,
  };
}

async function readChangesPage({ changesToken }: Cursor, since: Date): Promise<HealthChangesPage> {
  const changes = await getChanges({ recordTypes: [GLUCOSE_TYPE], changesToken });
  if (changes.changesTokenExpired) return readFirstHistoryPage(since);

  const nextCursor: Cursor = { changesToken: changes.nextChangesToken };
  return {
    samples: changes.upsertionChanges.flatMap(({ record }) =>
      record.recordType === GLUCOSE_TYPE ? [mapRecord(record)] : [],
    ),
    deletedExternalIds: changes.deletionChanges.map((change) => change.recordId),
    nextCursor: JSON.stringify(nextCursor),
    hasMore: changes.hasMore,
  };
}

function mapRecord({ metadata, time, zoneOffset, level }: RecordResult<typeof GLUCOSE_TYPE>): GlucoseSample {
  if (metadata?.id === undefined) throw new Error('Health Connect returned a record without metadata.id');
  const measuredAt = new Date(time);
  return {
    externalId: metadata.id,
    measuredAt: measuredAt.toISOString(),
    utcOffsetMinutes: zoneOffset ? Math.round(zoneOffset.totalSeconds / 60) : getUtcOffsetMinutes(measuredAt),
    glucoseMgDl: convertGlucoseToMgDl(level.inMilligramsPerDeciliter, 'mg_dl'),
  };
}
