import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { useTimeSelector } from '../../dependencies/use-time-selector.ts';
import { useProfile } from './use-profile.ts';
import { useSaveProfile } from './use-save-profile.ts';

/** Saves the device's time zone to the profile, at launch and whenever it changes. */
export function useTimeZoneSync(): void {
  const { getDeviceLocale } = useDependencies();
  const deviceTimeZone = useTimeSelector(() => getDeviceLocale().timeZone ?? '');
  const profile = useProfile();
  const saveProfile = useSaveProfile();

  // A change of the profile is no trigger: two devices in different zones would overwrite each other forever.
  const saveTimeZone = useEffectEvent((timeZone: string) => {
    if (timeZone !== '' && timeZone !== profile.timeZone) saveProfile({ timeZone });
  });
  useEffect(() => saveTimeZone(deviceTimeZone), [deviceTimeZone]);
}
