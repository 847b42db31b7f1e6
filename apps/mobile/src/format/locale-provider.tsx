import { createContext, use, type PropsWithChildren } from 'react';
import { useDependencies } from '../dependencies/app-dependencies.ts';
import type { DeviceLocale } from '../dependencies/device-locale.ts';
import { useTimeSelector } from '../dependencies/use-time-selector.ts';

const LocaleContext = createContext<DeviceLocale | null>(null);

export function useLocale(): DeviceLocale {
  const locale = use(LocaleContext);
  if (locale === null) throw new Error('useLocale requires a LocaleProvider');
  return locale;
}

/** Reads the locale each minute and on resume. `getDeviceLocale` is a native call, too slow for each render. */
export function LocaleProvider({ children }: PropsWithChildren) {
  const { getDeviceLocale } = useDependencies();
  const locale: DeviceLocale = {
    languageTag: useTimeSelector(() => getDeviceLocale().languageTag),
    regionCode: useTimeSelector(() => getDeviceLocale().regionCode),
    uses24HourClock: useTimeSelector(() => getDeviceLocale().uses24HourClock),
    timeZone: useTimeSelector(() => getDeviceLocale().timeZone),
  };
  return <LocaleContext value={locale}>{children}</LocaleContext>;
}
