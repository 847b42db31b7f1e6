import { Stack } from 'expo-router';
import { useTimeZoneSync } from '../features/account/use-time-zone-sync.ts';
import { useNotificationRouting, useReminderSchedule } from '../features/reminders/use-reminders.ts';
import { AppStack } from './app-stack.tsx';

export function MainLayout() {
  useNotificationRouting();
  useReminderSchedule();
  useTimeZoneSync();

  return (
    <AppStack>
      <Stack.Screen name="(tabs)" />
    </AppStack>
  );
}
