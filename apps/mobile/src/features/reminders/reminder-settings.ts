import { array, boolean, number, object, string, type InferType } from 'yup';

const DAILY_REMINDER_IDS = ['morning', 'midday', 'evening', 'night'] as const;
export const AFTER_MEAL_DELAYS_MINUTES = [30, 60, 90, 120] as const;

export const reminderSettingsSchema = object({
  daily: array(
    object({
      id: string().oneOf(DAILY_REMINDER_IDS).required(),
      isEnabled: boolean().required(),
      hour: number().integer().min(0).max(23).required(),
      minute: number().integer().min(0).max(59).required(),
    }),
  ).required(),
  afterMeal: object({
    isEnabled: boolean().required(),
    delayMinutes: number().oneOf(AFTER_MEAL_DELAYS_MINUTES).required(),
  }),
});

export type ReminderSettings = InferType<typeof reminderSettingsSchema>;
export type DailyReminder = ReminderSettings['daily'][number];

export const DEFAULT_REMINDER_SETTINGS: ReminderSettings = {
  daily: [
    { id: 'morning', isEnabled: false, hour: 8, minute: 30 },
    { id: 'midday', isEnabled: false, hour: 13, minute: 0 },
    { id: 'evening', isEnabled: false, hour: 18, minute: 0 },
    { id: 'night', isEnabled: false, hour: 21, minute: 30 },
  ],
  afterMeal: { isEnabled: false, delayMinutes: 60 },
};

export function countEnabledReminders({ daily, afterMeal }: ReminderSettings): number {
  return [...daily, afterMeal].filter(({ isEnabled }) => isEnabled).length;
}
