import { expect, test } from 'vitest';
import { buildReminderSchedule, type RecentMeal } from './build-reminder-schedule.ts';
import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from './reminder-settings.ts';

const now = new Date('2027-01-14T12:30:00Z');
const meal: RecentMeal = { id: 'lunch', occurredAt: '2027-01-14T12:00:00Z', feelingAfter: null };
const afterMealSettings: ReminderSettings = { daily: [], afterMeal: { isEnabled: true, delayMinutes: 60 } };

test('schedules nothing by default', () => {
  expect(buildReminderSchedule(DEFAULT_REMINDER_SETTINGS, [meal], now)).toEqual([]);
});

test('schedules a daily reminder by wall-clock time', () => {
  const settings: ReminderSettings = {
    ...DEFAULT_REMINDER_SETTINGS,
    daily: [{ id: 'evening', isEnabled: true, hour: 18, minute: 0 }],
  };

  expect(buildReminderSchedule(settings, [], now)).toMatchObject([
    { trigger: { type: 'daily', hour: 18, minute: 0 } },
  ]);
});

test('schedules a reminder that opens the meal after delayMinutes', () => {
  expect(buildReminderSchedule(afterMealSettings, [meal], now)).toMatchObject([
    { path: '/meal?id=lunch', trigger: { type: 'once', instant: '2027-01-14T13:00:00.000Z' } },
  ]);
});

test('skips a meal that has feelingAfter', () => {
  expect(buildReminderSchedule(afterMealSettings, [{ ...meal, feelingAfter: 'Calm' }], now)).toEqual([]);
});

test('skips a backdated meal whose reminder time has passed', () => {
  const backdatedMeal = { ...meal, occurredAt: '2027-01-14T08:00:00Z' };

  expect(buildReminderSchedule(afterMealSettings, [backdatedMeal], now)).toEqual([]);
});
