import { beforeEach, expect, jest, test } from '@jest/globals';
import * as ExpoNotifications from 'expo-notifications';
import type { LocalNotification } from '../dependencies/notifications.ts';
import { createNotifications } from './notifications.ts';

const mockScheduledRequests = new Map<string, ExpoNotifications.NotificationRequestInput>();

jest.mock('expo-notifications', () => ({
  ...jest.requireActual<object>('expo-notifications/build/Notifications.types'),
  ...jest.requireActual<object>('expo-notifications/build/NotificationChannelManager.types'),
  addNotificationResponseReceivedListener: jest.fn(),
  cancelAllScheduledNotificationsAsync: async () => mockScheduledRequests.clear(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: async (request) => mockScheduledRequests.set(request.identifier, request),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const reminder: LocalNotification = {
  id: 'daily-18-0',
  title: 'Food Journal',
  body: 'Text',
  path: '/',
  trigger: { type: 'daily', hour: 18, minute: 0 },
};

beforeEach(() => mockScheduledRequests.clear());

test('schedules a daily reminder by hour and minute, without a time zone', async () => {
  await createNotifications().replaceSchedule([reminder]);

  expect(mockScheduledRequests.get(reminder.id)?.trigger).toEqual({
    type: 'daily',
    hour: 18,
    minute: 0,
    channelId: 'reminders',
  });
});

test('keeps only the later of two concurrent schedules', async () => {
  const notifications = createNotifications();

  await Promise.all([notifications.replaceSchedule([reminder]), notifications.replaceSchedule([])]);

  expect(mockScheduledRequests.size).toBe(0);
});

test('reports denied when the system will not ask again', async () => {
  jest
    .mocked(ExpoNotifications.getPermissionsAsync)
    .mockResolvedValue({ granted: false, canAskAgain: false });

  expect(await createNotifications().getPermission()).toBe('denied');
});

test('delivers the path of the notification that launched the app', () => {
  const response = { notification: { request: { content: { data: { path: '/meal?id=1' } } } } };
  jest.mocked(ExpoNotifications.getLastNotificationResponse).mockReturnValue(response);
  const listener = jest.fn();

  createNotifications().subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledWith('/meal?id=1');
});
