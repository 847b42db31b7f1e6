import { systemClock } from '@food-journal/core';
import { createFakeAuthorizationBrowser } from '@food-journal/fakes/phone/authorization-browser.ts';
import {
  createFakeBillingProvider,
  parseFakeStoreScenario,
} from '@food-journal/fakes/phone/billing-provider.ts';
import { createFakeHealthStore, parseFakeHealthScenario } from '@food-journal/fakes/phone/health-store.ts';
import { createFakeNotifications } from '@food-journal/fakes/phone/notifications.ts';
import { PREVIEW_STORAGE_KEYS } from '@food-journal/fakes/phone/preview-storage-keys.ts';
import { connectivity } from '@food-journal/mobile/adapters/connectivity.ts';
import { getDeviceLocale } from '@food-journal/mobile/adapters/device-locale.ts';
import { clearImageCache } from '@food-journal/mobile/adapters/image-cache.ts';
import { openWebPage } from '@food-journal/mobile/adapters/open-web-page.ts';
import type { AppDependencies } from '@food-journal/mobile/dependencies/app-dependencies.ts';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { BrowserDateTimePicker } from './adapters/date-time-picker.tsx';
import { dialogs } from './adapters/dialogs.ts';
import { fileSharing } from './adapters/file-sharing.ts';
import { loadPhotoFiles } from './adapters/photo-files.ts';
import { photoPicker } from './adapters/photo-picker.ts';
import { sheetPresentation } from './adapters/sheet-presentation.tsx';
import { openSystemSettings } from './adapters/system-settings.ts';
import { textSharing } from './adapters/text-sharing.ts';
import { createTokenStore } from './adapters/token-store.ts';

export async function createPreviewDependencies(apiUrl: string): Promise<AppDependencies> {
  const query = new URLSearchParams(location.search);
  return {
    apiUrl,
    authorizationBrowser: createFakeAuthorizationBrowser(dialogs),
    billingProvider: createFakeBillingProvider({
      clock: systemClock,
      dialogs,
      storage: AsyncStorage,
      scenario: parseFakeStoreScenario(query.get('store')),
    }),
    clearImageCache,
    clock: systemClock,
    connectivity,
    DateTimePicker: BrowserDateTimePicker,
    dialogs,
    fileSharing,
    generateId: () => crypto.randomUUID(),
    getDeviceLocale,
    haptics: { playSelection() {}, playSuccess() {} },
    healthStore: createFakeHealthStore({
      clock: systemClock,
      dialogs,
      storage: AsyncStorage,
      ...parseFakeHealthScenario(query.get('health')),
    }),
    notifications: createFakeNotifications(dialogs),
    openSystemSettings,
    openUrl: openWebPage,
    openWebPage,
    photoFiles: await loadPhotoFiles(),
    photoPicker,
    sheetPresentation,
    signedOutTokenStore: createTokenStore(PREVIEW_STORAGE_KEYS.signedOutTokens),
    storage: AsyncStorage,
    textSharing,
    tokenStore: createTokenStore(PREVIEW_STORAGE_KEYS.session),
  };
}
