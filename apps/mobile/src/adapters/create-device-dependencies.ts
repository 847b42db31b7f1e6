import { systemClock } from '@food-journal/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import type { AppDependencies } from '../dependencies/app-dependencies.ts';
import { AndroidDateTimePicker } from './android-date-time-picker.tsx';
import { connectivity } from './connectivity.ts';
import { getDeviceLocale } from './device-locale.ts';
import { dialogs } from './dialogs.ts';
import { haptics } from './haptics.ts';
import { createPhotoFiles } from './photo-files.ts';
import { photoPicker } from './photo-picker.ts';
import { sheetPresentation } from './sheet-presentation.ts';
import { tokenStore } from './token-store.ts';

export function createDeviceDependencies(apiUrl: string): AppDependencies {
  return {
    apiUrl,
    clock: systemClock,
    connectivity,
    DateTimePicker: AndroidDateTimePicker,
    dialogs,
    generateId: randomUUID,
    getDeviceLocale,
    haptics,
    openSystemSettings: () => Linking.openSettings(),
    photoFiles: createPhotoFiles(),
    photoPicker,
    sheetPresentation,
    storage: AsyncStorage,
    tokenStore,
  };
}
