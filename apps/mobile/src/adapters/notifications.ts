import { COACHING_PUSH_CHANNEL_ID } from '@food-journal/core';
import * as ExpoNotifications from 'expo-notifications';
import type {
  LocalNotification,
  NotificationPermission,
  Notifications,
  NotificationTrigger,
} from '../dependencies/notifications.ts';

const REMINDER_CHANNEL_ID = 'reminders';

export function createNotifications(): Notifications {
  // An array, because two screens can mute one path during a transition.
  const mutedPaths: string[] = [];

  ExpoNotifications.setNotificationHandler({
    async handleNotification(notification) {
      const isShown = !mutedPaths.some((path) => path === getPath(notification));
      return {
        shouldShowBanner: isShown,
        shouldShowList: isShown,
        shouldPlaySound: false,
        shouldSetBadge: false,
      };
    },
  });

  let previousReplacement = Promise.resolve();

  return {
    async getPermission() {
      return convertPermission(await ExpoNotifications.getPermissionsAsync());
    },

    async requestPermission() {
      // Android 13 shows its prompt only after a channel exists.
      await createChannels();
      return convertPermission(await ExpoNotifications.requestPermissionsAsync());
    },

    async getPushToken() {
      await createChannels();
      return (await ExpoNotifications.getExpoPushTokenAsync()).data;
    },

    async setBadgeCount(badgeCount) {
      await ExpoNotifications.setBadgeCountAsync(badgeCount);
    },

    mutePath(path) {
      mutedPaths.push(path);
      return () => void mutedPaths.splice(mutedPaths.indexOf(path), 1);
    },

    dismissPath,

    replaceSchedule(notifications) {
      // Calls run in sequence, because interleaved ones could leave a notification of the older schedule.
      const replace = () => replaceSchedule(notifications);
      previousReplacement = previousReplacement.then(replace, replace);
      return previousReplacement;
    },

    subscribeToTaps,
  };
}

async function createChannels(): Promise<void> {
  await ExpoNotifications.setNotificationChannelAsync(REMINDER_CHANNEL_ID, {
    name: 'Reminders',
    importance: ExpoNotifications.AndroidImportance.DEFAULT,
  });
  await ExpoNotifications.setNotificationChannelAsync(COACHING_PUSH_CHANNEL_ID, {
    name: 'Coaching messages',
    importance: ExpoNotifications.AndroidImportance.HIGH,
  });
}

function convertPermission(status: ExpoNotifications.NotificationPermissionsStatus): NotificationPermission {
  if (status.granted) return 'granted';
  return status.canAskAgain ? 'undetermined' : 'denied';
}

function getPath(notification: ExpoNotifications.Notification): unknown {
  return notification.request.content.data?.path;
}

async function dismissPath(path: string): Promise<void> {
  for (const notification of await ExpoNotifications.getPresentedNotificationsAsync()) {
    if (getPath(notification) === path) {
      await ExpoNotifications.dismissNotificationAsync(notification.request.identifier);
    }
  }
}

async function replaceSchedule(notifications: readonly LocalNotification[]): Promise<void> {
  await ExpoNotifications.cancelAllScheduledNotificationsAsync();
  await createChannels();
  for (const { id, title, body, path, trigger } of notifications) {
    await ExpoNotifications.scheduleNotificationAsync({
      identifier: id,
      // Without a sound, iOS does not vibrate either.
      content: { title, body, sound: true, data: { path } },
      trigger: convertTrigger(trigger),
    });
  }
}

function convertTrigger(trigger: NotificationTrigger): ExpoNotifications.NotificationTriggerInput {
  const { DAILY, DATE } = ExpoNotifications.SchedulableTriggerInputTypes;
  return trigger.type === 'daily'
    ? { type: DAILY, hour: trigger.hour, minute: trigger.minute, channelId: REMINDER_CHANNEL_ID }
    : { type: DATE, date: new Date(trigger.instant), channelId: REMINDER_CHANNEL_ID };
}

function subscribeToTaps(listener: (path: string) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse): void {
    // Otherwise the next subscriber would receive this tap as the one that launched the app.
    ExpoNotifications.clearLastNotificationResponse();
    const path = getPath(response.notification);
    if (typeof path === 'string' && path.startsWith('/')) listener(path);
  }

  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse !== null) handleResponse(launchResponse);
  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
