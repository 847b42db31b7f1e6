import type { Dialogs } from '@food-journal/mobile/dependencies/dialogs.ts';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@food-journal/mobile/dependencies/notifications.ts';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  badgeCount: number;
  mutedPaths: string[];
  dismissedPaths: string[];
  schedule: readonly LocalNotification[];
  tapNotification(path: string): void;
}

const PERMISSION_PROMPT = {
  title: 'Allow notifications?',
  message: 'Food Journal would like to send you notifications.',
  confirmLabel: 'Allow',
  cancelLabel: 'Don’t allow',
};

/** Asks for the permission through `dialogs`, once, as the system would. It shows no notification. */
export function createFakeNotifications(dialogs: Dialogs): FakeNotifications {
  const tapListeners = new Set<(path: string) => void>();

  const fake: FakeNotifications = {
    permission: 'undetermined',
    badgeCount: 0,
    mutedPaths: [],
    dismissedPaths: [],
    schedule: [],

    async getPermission() {
      return fake.permission;
    },

    async requestPermission() {
      if (fake.permission === 'undetermined') {
        fake.permission = (await dialogs.requestConfirmation(PERMISSION_PROMPT)) ? 'granted' : 'denied';
      }
      return fake.permission;
    },

    async getPushToken() {
      return 'ExponentPushToken[fake-phone]';
    },

    async setBadgeCount(badgeCount) {
      fake.badgeCount = badgeCount;
    },

    mutePath(path) {
      fake.mutedPaths.push(path);
      return () => void fake.mutedPaths.splice(fake.mutedPaths.indexOf(path), 1);
    },

    async dismissPath(path) {
      fake.dismissedPaths.push(path);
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
