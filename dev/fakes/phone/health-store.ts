import {
  DAY_MS,
  MAX_READINGS_PER_REQUEST,
  MINUTE_MS,
  type Clock,
  type GlucoseSample,
} from '@food-journal/core';
import type { Dialogs } from '@food-journal/mobile/dependencies/dialogs.ts';
import type { HealthStore, HealthStoreProvider } from '@food-journal/mobile/dependencies/health-store.ts';
import type { KeyValueStorage } from '@food-journal/mobile/dependencies/key-value-storage.ts';
import { listReadingTimes, simulateGlucoseMgDl } from '../glucose-curve.ts';

const PERMISSION_KEY = 'fake-health-store-permission';
const SAMPLE_DAY_COUNT = 14;
const SAMPLE_MEALS = [
  { minuteOfDay: 8 * 60, riseMgDl: 38 },
  { minuteOfDay: 13 * 60, riseMgDl: 27 },
  { minuteOfDay: 19 * 60, riseMgDl: 44 },
];
const INSTALL_PROMPT = {
  title: 'Google Play',
  message: 'Install the simulated Health Connect?',
  confirmLabel: 'Install',
  cancelLabel: 'Cancel',
};

interface FakeHealthStoreOptions {
  clock: Clock;
  dialogs: Dialogs;
  storage: KeyValueStorage;
  provider?: HealthStoreProvider;
  isAvailable?: boolean;
  /** Returns the store's content in the order of writing. */
  listSamples?: () => GlucoseSample[];
}

/** `android` simulates Health Connect, and `unavailable` an Android phone without it. */
export function parseFakeHealthScenario(
  name: string | null,
): Pick<FakeHealthStoreOptions, 'provider' | 'isAvailable'> {
  if (name === 'android') return { provider: 'health_connect' };
  if (name === 'unavailable') return { provider: 'health_connect', isAvailable: false };
  return {};
}

/** Asks for permission once. As Apple Health, the default, it reports a denial only as an empty result. */
export function createFakeHealthStore({
  clock,
  dialogs,
  storage,
  provider = 'apple_health',
  isAvailable: isInitiallyAvailable = true,
  listSamples = () => listSimulatedSamples(clock.getCurrentTime().getTime()),
}: FakeHealthStoreOptions): HealthStore {
  let isAvailable = isInitiallyAvailable;

  async function requestPermission(title: string): Promise<void> {
    const isAllowed = await dialogs.requestConfirmation({
      title,
      message: 'Allow Food Journal to read Blood Glucose? This simulated health store holds sample readings.',
      confirmLabel: 'Allow',
      cancelLabel: 'Don’t Allow',
    });
    await storage.setItem(PERMISSION_KEY, isAllowed ? 'granted' : 'denied');
  }

  async function hasPermission(): Promise<boolean> {
    return (await storage.getItem(PERMISSION_KEY)) === 'granted';
  }

  async function listReadableSamples(): Promise<GlucoseSample[]> {
    return (await hasPermission()) ? listSamples() : [];
  }

  return {
    provider,
    async requestAccess() {
      const isFirstRequest = (await storage.getItem(PERMISSION_KEY)) === null;
      if (isAvailable && isFirstRequest) await requestPermission('Health Access');
    },
    async getAccess() {
      if (!isAvailable) return 'unavailable';
      if (provider === 'health_connect') return (await hasPermission()) ? 'granted' : 'denied';
      return (await listReadableSamples()).length > 0 ? 'granted' : 'no_readings';
    },
    async readChanges({ cursor, since }) {
      const samples = (await listReadableSamples()).filter((sample) => new Date(sample.measuredAt) >= since);
      const startIndex = samples.findIndex((sample) => sample.externalId === cursor) + 1;
      const pageSamples = samples.slice(startIndex, startIndex + MAX_READINGS_PER_REQUEST);
      return {
        samples: pageSamples,
        deletedExternalIds: [],
        nextCursor: pageSamples.at(-1)?.externalId ?? cursor ?? '',
        hasMore: pageSamples.length > 0,
      };
    },
    async openSettings() {
      if (isAvailable) await requestPermission('Health Settings');
      else isAvailable = await dialogs.requestConfirmation(INSTALL_PROMPT);
    },
  };
}

function listSimulatedSamples(endMs: number): GlucoseSample[] {
  return listReadingTimes(endMs - SAMPLE_DAY_COUNT * DAY_MS, endMs).map((timeMs) => {
    const time = new Date(timeMs);
    const midnightMs = new Date(timeMs).setHours(0, 0, 0, 0);
    const meals = SAMPLE_MEALS.map(({ minuteOfDay, riseMgDl }) => ({
      timeMs: midnightMs + minuteOfDay * MINUTE_MS,
      riseMgDl,
    }));
    return {
      externalId: `sample-${timeMs}`,
      measuredAt: time.toISOString(),
      utcOffsetMinutes: -time.getTimezoneOffset(),
      glucoseMgDl: simulateGlucoseMgDl(timeMs, meals),
    };
  });
}
