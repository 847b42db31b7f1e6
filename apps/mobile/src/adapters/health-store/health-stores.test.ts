import { beforeEach, describe, expect, jest, test } from '@jest/globals';
import { openURL } from 'expo-linking';
import { healthConnectStore } from './health-connect-store.ts';
import { healthKitStore } from './health-kit-store.ts';

jest.mock('@kingstinct/react-native-healthkit', () => ({
  AuthorizationRequestStatus: { unknown: 0, shouldRequest: 1, unnecessary: 2 },
  getRequestStatusForAuthorization: jest.fn(),
  isHealthDataAvailable: jest.fn(),
  isProtectedDataAvailable: jest.fn(),
  queryQuantitySamples: jest.fn(),
  queryQuantitySamplesWithAnchor: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-health-connect', () => ({
  SdkAvailabilityStatus: {
    SDK_UNAVAILABLE: 1,
    SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED: 2,
    SDK_AVAILABLE: 3,
  },
  getChanges: jest.fn(),
  getGrantedPermissions: jest.fn(),
  getSdkStatus: jest.fn(),
  initialize: jest.fn(),
  readRecords: jest.fn(),
}));

const healthKit = jest.requireMock<Record<string, jest.Mock>>('@kingstinct/react-native-healthkit');
const healthConnect = jest.requireMock<Record<string, jest.Mock>>('react-native-health-connect');
const SINCE = new Date('2026-10-16T00:00:00.000Z');
const MEASURED_AT = '2027-01-14T09:30:00.000Z';

beforeEach(() => {
  jest.resetAllMocks();
});

describe('HealthKit', () => {
  beforeEach(() => {
    healthKit.isHealthDataAvailable.mockReturnValue(true);
    healthKit.isProtectedDataAvailable.mockReturnValue(true);
    healthKit.getRequestStatusForAuthorization.mockReturnValue(2);
  });

  test.each([
    [[{ uuid: 'sample' }], 'granted'],
    [[], 'no_readings'],
  ])('infers from the samples %j that access is %s', async (samples, expectedAccess) => {
    healthKit.queryQuantitySamples.mockReturnValue(samples);

    expect(await healthKitStore.getAccess()).toBe(expectedAccess);
  });

  test('sends no query before the first authorization request', async () => {
    healthKit.getRequestStatusForAuthorization.mockReturnValue(1);

    expect(await healthKitStore.getAccess()).toBe('not_requested');
    expect(healthKit.queryQuantitySamples).not.toHaveBeenCalled();
  });

  test('reports a locked device', async () => {
    healthKit.isProtectedDataAvailable.mockReturnValue(false);

    expect(await healthKitStore.getAccess()).toBe('locked');
  });

  test('reads 6.111 mmol/L as 110 mg/dL when the user prefers mmol/L', async () => {
    healthKit.queryQuantitySamplesWithAnchor.mockImplementation((_type, { unit }) => ({
      samples: [
        {
          uuid: 'sample',
          startDate: new Date(MEASURED_AT),
          quantity: unit === 'mg/dL' ? 110.093 : 6.111,
          metadata: {},
        },
      ],
      deletedSamples: [],
      newAnchor: 'anchor',
    }));

    const { samples } = await healthKitStore.readChanges({ cursor: null, since: SINCE });

    expect(samples).toMatchObject([{ externalId: 'sample', measuredAt: MEASURED_AT, glucoseMgDl: 110 }]);
  });

  test.each([
    ['Europe/London', '2027-03-28T00:59:30Z', 0],
    ['Europe/London', '2027-03-28T01:00:00Z', 60],
    ['America/New_York', '2027-01-01T03:00:00Z', -300],
    ['Asia/Kolkata', '2027-01-14T18:30:00Z', 330],
    ['Unknown/Zone', MEASURED_AT, 0],
  ])('gives a sample from %s at %s the UTC offset %d', async (HKTimeZone, instant, expectedOffsetMinutes) => {
    healthKit.queryQuantitySamplesWithAnchor.mockReturnValue({
      samples: [{ uuid: 'sample', startDate: new Date(instant), quantity: 100, metadata: { HKTimeZone } }],
      deletedSamples: [],
      newAnchor: 'anchor',
    });

    const { samples } = await healthKitStore.readChanges({ cursor: null, since: SINCE });

    expect(samples[0].utcOffsetMinutes).toBeCloseTo(expectedOffsetMinutes);
  });

  test('continues from the anchor, also past a page of deletions only', async () => {
    healthKit.queryQuantitySamplesWithAnchor.mockImplementation((_type, { anchor }) => ({
      samples: [],
      deletedSamples: anchor === 'first' ? [{ uuid: 'deleted' }] : [],
      newAnchor: 'second',
    }));

    const page = await healthKitStore.readChanges({ cursor: 'first', since: SINCE });

    expect(page).toEqual({
      samples: [],
      deletedExternalIds: ['deleted'],
      nextCursor: 'second',
      hasMore: true,
    });
  });
});

describe('Health Connect', () => {
  const NO_CHANGES = {
    upsertionChanges: [],
    deletionChanges: [],
    hasMore: false,
    changesTokenExpired: false,
  };

  function buildRecord(id: string) {
    return {
      recordType: 'BloodGlucose',
      metadata: { id },
      time: '2027-01-14T09:30:00Z',
      zoneOffset: { id: '+05:30', totalSeconds: 19_800 },
      level: { inMillimolesPerLiter: 6.111, inMilligramsPerDeciliter: 109.998 },
    };
  }

  /** Gives the history two pages, and answers the first changes token with `changes`. */
  function stubStore(changes: object): void {
    healthConnect.readRecords.mockImplementation((_type, { pageToken }) =>
      pageToken === 'second-page'
        ? { records: [buildRecord('history-2')], pageToken: '' }
        : { records: [buildRecord('history-1')], pageToken: 'second-page' },
    );
    healthConnect.getChanges
      .mockReturnValueOnce({ ...NO_CHANGES, nextChangesToken: 'first-token' })
      .mockImplementation(({ changesToken }) => ({
        ...NO_CHANGES,
        ...(changesToken === 'first-token' && changes),
        nextChangesToken: 'second-token',
      }));
  }

  async function readAllPages() {
    const pages = [await healthConnectStore.readChanges({ cursor: null, since: SINCE })];
    while (pages.at(-1).hasMore) {
      pages.push(await healthConnectStore.readChanges({ cursor: pages.at(-1).nextCursor, since: SINCE }));
    }
    return {
      samples: pages.flatMap((page) => page.samples),
      deletedExternalIds: pages.flatMap((page) => page.deletedExternalIds),
    };
  }

  test.each([
    [[{ accessType: 'read', recordType: 'BloodGlucose' }], 'granted'],
    [[], 'denied'],
  ])('reports the permissions %j as %s', async (permissions, expectedAccess) => {
    healthConnect.getSdkStatus.mockReturnValue(3);
    healthConnect.initialize.mockReturnValue(true);
    healthConnect.getGrantedPermissions.mockReturnValue(permissions);

    expect(await healthConnectStore.getAccess()).toBe(expectedAccess);
  });

  test('is unavailable while it needs an update', async () => {
    healthConnect.getSdkStatus.mockReturnValue(2);

    expect(await healthConnectStore.getAccess()).toBe('unavailable');
  });

  test('opens its Google Play page in place of settings while it is unavailable', async () => {
    healthConnect.getSdkStatus.mockReturnValue(2);

    await healthConnectStore.openSettings();

    expect(openURL).toHaveBeenCalledWith(expect.stringContaining('id=com.google.android.apps.healthdata'));
  });

  test('maps a record to mg/dL at its own UTC offset', async () => {
    stubStore({});

    const { samples } = await readAllPages();

    expect(samples[0]).toEqual({
      externalId: 'history-1',
      measuredAt: MEASURED_AT,
      utcOffsetMinutes: 330,
      glucoseMgDl: 110,
    });
  });

  test('reads the history, then the changes made since before it', async () => {
    stubStore({
      upsertionChanges: [{ record: buildRecord('late') }],
      deletionChanges: [{ recordId: 'deleted' }],
    });

    expect(await readAllPages()).toMatchObject({
      samples: [{ externalId: 'history-1' }, { externalId: 'history-2' }, { externalId: 'late' }],
      deletedExternalIds: ['deleted'],
    });
  });

  test('reads the history again when the changes token has expired', async () => {
    stubStore({ changesTokenExpired: true });

    const { samples } = await readAllPages();

    expect(samples.map((sample) => sample.externalId)).toEqual([
      'history-1',
      'history-2',
      'history-1',
      'history-2',
    ]);
  });
});
