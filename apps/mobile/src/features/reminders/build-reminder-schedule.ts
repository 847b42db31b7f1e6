import { MINUTE_MS, type MealEntry } from '@food-journal/core';
import type { LocalNotification } from '../../dependencies/notifications.ts';
import type { DailyReminder, ReminderSettings } from './reminder-settings.ts';

export type RecentMeal = Pick<MealEntry, 'id' | 'occurredAt' | 'feelingAfter'>;

const DAILY_REMINDER_TEXTS: Record<DailyReminder['id'], string> = {
  morning: 'Good morning. Anything you’d like to note?',
  midday: 'One photo is enough, whenever you’re ready.',
  evening: 'Anything from today you’d like to remember?',
  night: 'A quiet moment to look back on your day.',
};

/** Returns every notification that should be scheduled at `now`. The texts hold no journal content. */
export function buildReminderSchedule(
  settings: ReminderSettings,
  meals: readonly RecentMeal[],
  now: Date,
): LocalNotification[] {
  return [...buildDailyReminders(settings.daily), ...buildAfterMealReminders(settings.afterMeal, meals, now)];
}

function buildDailyReminders(reminders: readonly DailyReminder[]): LocalNotification[] {
  return reminders
    .filter(({ isEnabled }) => isEnabled)
    .map(({ id, hour, minute }) => ({
      // The id is the time, so that the system keeps one of two reminders that are set to the same time.
      id: `daily-${hour}-${minute}`,
      title: 'Food Journal',
      body: DAILY_REMINDER_TEXTS[id],
      path: '/',
      trigger: { type: 'daily', hour, minute },
    }));
}

function buildAfterMealReminders(
  { isEnabled, delayMinutes }: ReminderSettings['afterMeal'],
  meals: readonly RecentMeal[],
  now: Date,
): LocalNotification[] {
  if (!isEnabled) return [];
  return meals
    .filter(({ feelingAfter }) => !feelingAfter)
    .map(({ id, occurredAt }) => ({ id, dueAt: new Date(Date.parse(occurredAt) + delayMinutes * MINUTE_MS) }))
    .filter(({ dueAt }) => dueAt > now)
    .map(({ id, dueAt }) => ({
      id: `meal-${id}`,
      title: 'How do you feel?',
      body: 'Add a word or two to your meal, if you like.',
      path: `/meal?id=${id}`,
      trigger: { type: 'once', instant: dueAt.toISOString() },
    }));
}
