import { Stack } from 'expo-router';
import { useTimeZoneSync } from '../features/account/use-time-zone-sync.ts';
import { useRepeatableMealsPrefetch } from '../features/journal/quick-add/queries.ts';
import { ReminderScheduler } from '../features/reminders/reminder-scheduler.tsx';
import { useNotificationRouting } from '../features/reminders/use-reminders.ts';
import { AppStack } from './app-stack.tsx';

export function MainLayout() {
  useNotificationRouting();
  useTimeZoneSync();
  useRepeatableMealsPrefetch();

  return (
    <>
      <ReminderScheduler />
      <AppStack>
        <Stack.Screen name="(tabs)" />
      </AppStack>
    </>
  );
}
