import { getCalendars, getLocales } from 'expo-localization';
import type { DeviceLocale } from '../dependencies/device-locale.ts';

export function getDeviceLocale(): DeviceLocale {
  const [{ languageTag, regionCode }] = getLocales();
  const [{ uses24hourClock, timeZone }] = getCalendars();
  return { languageTag, regionCode, uses24HourClock: uses24hourClock ?? true, timeZone };
}
