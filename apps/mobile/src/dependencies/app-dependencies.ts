import type { Clock } from '@food-journal/core';
import { createContext, use } from 'react';
import type { AuthorizationBrowser } from './authorization-browser.ts';
import type { BillingProvider } from './billing-provider.ts';
import type { Connectivity } from './connectivity.ts';
import type { DateTimePicker } from './date-time-picker.ts';
import type { DeviceLocale } from './device-locale.ts';
import type { Dialogs } from './dialogs.ts';
import type { FileSharing } from './file-sharing.ts';
import type { Haptics } from './haptics.ts';
import type { HealthStore } from './health-store.ts';
import type { KeyValueStorage } from './key-value-storage.ts';
import type { Notifications } from './notifications.ts';
import type { PhotoFiles } from './photo-files.ts';
import type { PhotoPicker } from './photo-picker.ts';
import type { SheetPresentation } from './sheet-presentation.ts';
import type { TextSharing } from './text-sharing.ts';
import type { TokenStore } from './token-store.ts';

/** Everything that differs between the phone, the preview and tests. An entry point supplies it. */
export interface AppDependencies {
  apiUrl: string;
  authorizationBrowser: AuthorizationBrowser;
  billingProvider: BillingProvider;
  /** Deletes the downloaded photos from the disk and from memory. */
  clearImageCache: () => Promise<void>;
  clock: Clock;
  connectivity: Connectivity;
  DateTimePicker: DateTimePicker;
  dialogs: Dialogs;
  fileSharing: FileSharing;
  generateId: () => string;
  getDeviceLocale: () => DeviceLocale;
  haptics: Haptics;
  healthStore: HealthStore;
  notifications: Notifications;
  openSystemSettings: () => Promise<void>;
  /** Hands `url` to the system, which opens the dialler or the browser. */
  openUrl: (url: string) => Promise<void>;
  /** Opens `url` in an in-app browser. */
  openWebPage: (url: string) => Promise<void>;
  photoFiles: PhotoFiles;
  photoPicker: PhotoPicker;
  sheetPresentation: SheetPresentation;
  /** Holds the tokens of signed-out sessions until the server has ended them. */
  signedOutTokenStore: TokenStore;
  storage: KeyValueStorage;
  textSharing: TextSharing;
  /** Holds the serialised session. */
  tokenStore: TokenStore;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);

export function useDependencies(): AppDependencies {
  const dependencies = use(DependenciesContext);
  if (dependencies === null) throw new Error('useDependencies requires a DependenciesContext provider');
  return dependencies;
}
