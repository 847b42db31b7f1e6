import type { Dialogs } from '@food-journal/mobile/dependencies/dialogs.ts';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
} from '@food-journal/mobile/dependencies/notifications.ts';

export interface FakeNotifications extends Notifications {
  permission: NotificationPermission;
  badgeCount: number;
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
