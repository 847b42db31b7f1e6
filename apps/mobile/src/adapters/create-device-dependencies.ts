import { systemClock } from '@food-journal/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Linking, Platform } from 'react-native';
import type { AppDependencies } from '../dependencies/app-dependencies.ts';
import { AndroidDateTimePicker } from './android-date-time-picker.tsx';
import { authorizationBrowser } from './authorization-browser.ts';
import { createBillingProvider } from './billing/billing-provider.ts';
import { connectivity } from './connectivity.ts';
import { getDeviceLocale } from './device-locale.ts';
import { dialogs } from './dialogs.ts';
import { createFileSharing } from './file-sharing.ts';
import { haptics } from './haptics.ts';
import { IosDateTimePicker } from './ios-date-time-picker.tsx';
import { healthConnectStore } from './health-store/health-connect-store.ts';
import { healthKitStore } from './health-store/health-kit-store.ts';
import { clearImageCache } from './image-cache.ts';
import { createNotifications } from './notifications.ts';
import { openWebPage } from './open-web-page.ts';
import { createPhotoFiles } from './photo-files.ts';
import { photoPicker } from './photo-picker.ts';
import { sheetPresentation } from './sheet-presentation.ts';
import { textSharing } from './text-sharing.ts';
import { createTokenStore } from './token-store.ts';

export function createDeviceDependencies(apiUrl: string): AppDependencies {
  return {
    apiUrl,
    authorizationBrowser,
    billingProvider: createBillingProvider(Constants.expoConfig?.android?.package),
    clearImageCache,
    clock: systemClock,
    connectivity,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    dialogs,
    fileSharing: createFileSharing(),
    generateId: randomUUID,
    getDeviceLocale,
    haptics,
    healthStore: Platform.OS === 'ios' ? healthKitStore : healthConnectStore,
    notifications: createNotifications(),
    openSystemSettings: () => Linking.openSettings(),
    openUrl: (url) => Linking.openURL(url),
    openWebPage,
    photoFiles: createPhotoFiles(),
    photoPicker,
    sheetPresentation,
    signedOutTokenStore: createTokenStore('signed-out-tokens'),
    storage: AsyncStorage,
    textSharing,
    tokenStore: createTokenStore('session'),
  };
}
