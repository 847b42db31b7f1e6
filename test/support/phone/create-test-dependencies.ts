import { randomUUID } from 'node:crypto';
import { createFakeAuthorizationBrowser } from '@food-journal/fakes/phone/authorization-browser.ts';
import { createFakeBillingProvider } from '@food-journal/fakes/phone/billing-provider.ts';
import { createFakeFileSharing } from '@food-journal/fakes/phone/file-sharing.ts';
import { createFakeHealthStore } from '@food-journal/fakes/phone/health-store.ts';
import { createFakeNotifications } from '@food-journal/fakes/phone/notifications.ts';
import { sheetPresentation } from '@food-journal/mobile/adapters/sheet-presentation.ts';
import type { AppDependencies } from '@food-journal/mobile/dependencies/app-dependencies.ts';
import { jest } from '@jest/globals';
import { MEAL_PHOTO_PATH } from '../server/test-client.ts';
import { createOffsetClock } from '../test-clock.ts';
import { createFakeConnectivity } from './fake-connectivity.ts';
import { FakeDateTimePicker } from './fake-date-time-picker.tsx';
import { createFakeDialogs } from './fake-dialogs.ts';
import { createFakePhotoPicker } from './fake-photo-picker.ts';
import { createMemoryPhotoFiles } from './memory-photo-files.ts';
import { createMemoryStorage } from './memory-storage.ts';
import { createMemoryTokenStore } from './memory-token-store.ts';

export type TestDependencies = ReturnType<typeof createTestDependencies>;

/** Returns the dependencies of one simulated phone. Rendering with them again simulates a restart. */
export function createTestDependencies() {
  const clock = createOffsetClock(Number(process.env.TEST_CLOCK_OFFSET_MS));
  const dialogs = createFakeDialogs();
  return {
    apiUrl: String(process.env.TEST_API_URL),
    authorizationBrowser: createFakeAuthorizationBrowser(dialogs),
    billingProvider: createFakeBillingProvider({
      clock,
      dialogs,
      storage: createMemoryStorage(),
    }),
    clearImageCache: jest.fn(async () => {}),
    clock,
    connectivity: createFakeConnectivity(),
    DateTimePicker: FakeDateTimePicker,
    dialogs,
    fileSharing: createFakeFileSharing(),
    generateId: (): string => randomUUID(),
    getDeviceLocale: () => ({
      languageTag: 'en-GB',
      regionCode: 'GB',
      uses24HourClock: true,
      timeZone: 'UTC',
    }),
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    healthStore: createFakeHealthStore({ clock, dialogs, storage: createMemoryStorage() }),
    notifications: createFakeNotifications(dialogs),
    openSystemSettings: jest.fn(async () => {}),
    openUrl: jest.fn(async (_url: string) => {}),
    openWebPage: jest.fn(async (_url: string) => {}),
    photoFiles: createMemoryPhotoFiles(),
    photoPicker: createFakePhotoPicker(MEAL_PHOTO_PATH),
    sheetPresentation,
    signedOutTokenStore: createMemoryTokenStore(),
    storage: createMemoryStorage(),
    textSharing: {
      copyText: jest.fn(async (_text: string) => {}),
      shareText: jest.fn(async (_text: string) => {}),
    },
    tokenStore: createMemoryTokenStore(),
  } satisfies AppDependencies;
}
