import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@food-journal/mobile/dependencies/notifications.ts';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  schedule: readonly LocalNotification[];
  tapNotification(path: string): void;
}

/** `showPrompt` replaces the system's permission prompt and resolves to whether the user allows. */
export function createFakeNotifications(
  showPrompt: () => Promise<boolean> = async () => true,
): FakeNotifications {
  const tapListeners = new Set<(path: string) => void>();

  const fake: FakeNotifications = {
    permission: 'undetermined',
    schedule: [],

    async getPermission() {
      return fake.permission;
    },

    async requestPermission() {
      if (fake.permission === 'undetermined') fake.permission = (await showPrompt()) ? 'granted' : 'denied';
      return fake.permission;
    },

    async replaceSchedule(notifications) {
      fake.schedule = notifications;
    },

    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },

    tapNotification(path) {
      for (const listener of tapListeners) listener(path);
    },
  };
  return fake;
}
