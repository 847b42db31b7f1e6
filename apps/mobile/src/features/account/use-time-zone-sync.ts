import { useEffect, useEffectEvent } from 'react';
import { useLocale } from '../../format/locale-provider.tsx';
import { useProfile } from './use-profile.ts';
import { useSaveProfile } from './use-save-profile.ts';

/** Saves the device's time zone to the profile, at launch and whenever it changes. */
export function useTimeZoneSync(): void {
  const deviceTimeZone = useLocale().timeZone;
  const profile = useProfile();
  const saveProfile = useSaveProfile();

  // A change of the profile is no trigger: two devices in different zones would overwrite each other forever.
  const saveTimeZone = useEffectEvent((timeZone: string | null) => {
    if (timeZone !== null && timeZone !== profile.timeZone) saveProfile({ timeZone });
  });
  useEffect(() => saveTimeZone(deviceTimeZone), [deviceTimeZone]);
}
