import { filterEntriesByType } from '@food-journal/core';
import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { useTimeSelector } from '../../dependencies/use-time-selector.ts';
import { useLocale } from '../../format/locale-provider.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { useRecentEntries } from '../journal/data/queries.ts';
import { buildReminderSchedule } from './build-reminder-schedule.ts';
import { useNotificationPermission, useReminderSettings } from './queries.ts';

/** Keeps the scheduled notifications equal to the reminder settings and the recent meals. */
export function useReminderSchedule(): void {
  const { clock, notifications } = useDependencies();
  const showToast = useShowToast();
  const { data: settings } = useReminderSettings();
  const permission = useNotificationPermission();
  const meals = filterEntriesByType(useRecentEntries(), 'meal');

  const scheduleJson = useTimeSelector((now) =>
    JSON.stringify(settings ? buildReminderSchedule(settings, meals, now) : null),
  );
  // Android converts a daily trigger to an instant when it is scheduled, so a new time zone needs a new trigger.
  const { timeZone } = useLocale();

  const replaceSchedule = useEffectEvent(() => {
    if (settings === undefined || permission !== 'granted') return;
    notifications
      .replaceSchedule(buildReminderSchedule(settings, meals, clock.getCurrentTime()))
      .catch(() => showToast({ message: 'Your reminders couldn’t be scheduled on this phone.' }));
  });
  useEffect(() => replaceSchedule(), [scheduleJson, permission, timeZone]);
}

/** Cancels all reminders when `shouldCancel` is true. `useReminderSchedule` restores them when it mounts. */
export function useReminderCancellation(shouldCancel: boolean): void {
  const { notifications } = useDependencies();
  useEffect(() => {
    if (shouldCancel) void notifications.replaceSchedule([]);
  }, [notifications, shouldCancel]);
}

/** Opens the route of each tapped notification, local or push. */
export function useNotificationRouting(): void {
  const router = useRouter();
  const { notifications } = useDependencies();
  useEffect(() => notifications.subscribeToTaps((path) => router.navigate(path)), [notifications, router]);
}
