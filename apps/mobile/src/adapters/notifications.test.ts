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
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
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

function buildNotification(path: string) {
  return { request: { identifier: `id of ${path}`, content: { data: { path } } } };
}

function receiveInForeground(path: string) {
  const [handler] = jest.mocked(ExpoNotifications.setNotificationHandler).mock.lastCall;
  return handler.handleNotification(buildNotification(path));
}

test.each([
  { path: '/threads/1', isShown: false },
  { path: '/threads/2', isShown: true },
])('with /threads/1 muted, a notification for $path has isShown $isShown', async ({ path, isShown }) => {
  createNotifications().mutePath('/threads/1');

  expect(await receiveInForeground(path)).toMatchObject({
    shouldShowBanner: isShown,
    shouldShowList: isShown,
  });
});

test('shows a notification after its path is unmuted', async () => {
  const unmute = createNotifications().mutePath('/threads/1');

  unmute();

  expect(await receiveInForeground('/threads/1')).toMatchObject({ shouldShowBanner: true });
});

test('dismisses only the delivered notifications of the path', async () => {
  jest
    .mocked(ExpoNotifications.getPresentedNotificationsAsync)
    .mockResolvedValue([buildNotification('/threads/1'), buildNotification('/threads/2')]);

  await createNotifications().dismissPath('/threads/1');

  expect(jest.mocked(ExpoNotifications.dismissNotificationAsync).mock.calls).toEqual([['id of /threads/1']]);
});
