import { filterEntriesByType } from '@food-journal/core';
import { useEffect, useEffectEvent } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { useTimeSelector } from '../../dependencies/use-time-selector.ts';
import { useLocale } from '../../format/locale-provider.tsx';
import { useShowToast } from '../../ui/toast.tsx';
import { useRecentEntries } from '../journal/data/queries.ts';
import { buildReminderSchedule, type RecentMeal } from './build-reminder-schedule.ts';
import { useNotificationPermission, useReminderSettings } from './queries.ts';
import type { ReminderSettings } from './reminder-settings.ts';

/**
 * Keeps the scheduled notifications equal to the reminder settings and the recent meals. It has no output, and
 * is a component so that a journal write does not render its parent.
 */
export function ReminderScheduler() {
  const { data: settings } = useReminderSettings();
  const permission = useNotificationPermission();
  if (settings === undefined || permission !== 'granted') return null;

  return settings.afterMeal.isEnabled ? (
    <ScheduleWithMeals settings={settings} />
  ) : (
    <Schedule settings={settings} meals={[]} />
  );
}

function ScheduleWithMeals({ settings }: { settings: ReminderSettings }) {
  return <Schedule settings={settings} meals={filterEntriesByType(useRecentEntries(), 'meal')} />;
}

function Schedule({ settings, meals }: { settings: ReminderSettings; meals: RecentMeal[] }) {
  const { clock, notifications } = useDependencies();
  const showToast = useShowToast();
  const scheduleJson = useTimeSelector((now) => JSON.stringify(buildReminderSchedule(settings, meals, now)));
  // Android converts a daily trigger to an instant when it is scheduled, so a new time zone needs a new trigger.
  const { timeZone } = useLocale();

  const replaceSchedule = useEffectEvent(() => {
    notifications
      .replaceSchedule(buildReminderSchedule(settings, meals, clock.getCurrentTime()))
      .catch(() => showToast({ message: 'Your reminders couldn’t be scheduled on this phone.' }));
  });
  useEffect(() => replaceSchedule(), [scheduleJson, timeZone]);
  return null;
}
