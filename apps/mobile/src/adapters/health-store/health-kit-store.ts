import { convertGlucoseToMgDl, MAX_READINGS_PER_REQUEST, type GlucoseSample } from '@food-journal/core';
import {
  AuthorizationRequestStatus,
  getRequestStatusForAuthorization,
  isHealthDataAvailable,
  isProtectedDataAvailable,
  queryQuantitySamples,
  queryQuantitySamplesWithAnchor,
  requestAuthorization,
  type QuantitySampleTyped,
} from '@kingstinct/react-native-healthkit';
import { openURL } from 'expo-linking';
import type { HealthStore } from '../../dependencies/health-store.ts';
import { getUtcOffsetMinutes } from './get-utc-offset.ts';

const GLUCOSE_TYPE = 'HKQuantityTypeIdentifierBloodGlucose';
// Without a unit, HealthKit answers in the user's preferred one.
const GLUCOSE_UNIT = 'mg/dL';
const HEALTH_APP_URL = 'x-apple-health://';

export const healthKitStore: HealthStore = {
  provider: 'apple_health',

  async requestAccess() {
    if (isHealthDataAvailable()) await requestAuthorization({ toRead: [GLUCOSE_TYPE] });
  },

  async getAccess() {
    if (!isHealthDataAvailable()) return 'unavailable';
    if (!isProtectedDataAvailable()) return 'locked';
    // A query before the first authorization request crashes the app, for example after a restore.
    const requestStatus = await getRequestStatusForAuthorization({ toRead: [GLUCOSE_TYPE] });
    if (requestStatus !== AuthorizationRequestStatus.unnecessary) return 'not_requested';
    const samples = await queryQuantitySamples(GLUCOSE_TYPE, { limit: 1, unit: GLUCOSE_UNIT });
    return samples.length > 0 ? 'granted' : 'no_readings';
  },

  async readChanges({ cursor, since }) {
    const { samples, deletedSamples, newAnchor } = await queryQuantitySamplesWithAnchor(GLUCOSE_TYPE, {
      anchor: cursor ?? undefined,
      filter: { date: { startDate: since } },
      limit: MAX_READINGS_PER_REQUEST,
      unit: GLUCOSE_UNIT,
    });
    return {
      samples: samples.map(mapSample),
      deletedExternalIds: deletedSamples.map((sample) => sample.uuid),
      nextCursor: newAnchor,
      hasMore: samples.length > 0 || deletedSamples.length > 0,
    };
  },

  async openSettings() {
    await openURL(HEALTH_APP_URL);
  },
};

function mapSample({
  uuid,
  startDate,
  quantity,
  metadata,
}: QuantitySampleTyped<typeof GLUCOSE_TYPE>): GlucoseSample {
  return {
    externalId: uuid,
    measuredAt: startDate.toISOString(),
    utcOffsetMinutes: getUtcOffsetMinutes(startDate, metadata.HKTimeZone),
    glucoseMgDl: convertGlucoseToMgDl(quantity, 'mg_dl'),
  };
}
