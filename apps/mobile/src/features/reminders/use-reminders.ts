import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies.ts';

/** Cancels all reminders when `shouldCancel` is true. `ReminderScheduler` restores them when it mounts. */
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
