export type NotificationPermission = 'granted' | 'denied' | 'undetermined';

export type NotificationTrigger =
  /** Repeats at this wall-clock time. */
  { type: 'daily'; hour: number; minute: number } | { type: 'once'; instant: string };

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The route that a tap opens. */
  path: string;
  trigger: NotificationTrigger;
}

export interface Notifications {
  getPermission(): Promise<NotificationPermission>;
  /** Shows the system prompt while the permission is `undetermined`. */
  requestPermission(): Promise<NotificationPermission>;
  /** Resolves to this phone's Expo push token. It needs a connection. */
  getPushToken(): Promise<string>;
  setBadgeCount(badgeCount: number): Promise<void>;
  /** In the foreground, hides each arriving notification that opens `path`. Returns the unmute function. */
  mutePath(path: string): () => void;
  /** Removes the delivered notifications that open `path` from the system's list. */
  dismissPath(path: string): Promise<void>;
  /** Makes `notifications` the only scheduled ones. */
  replaceSchedule(notifications: readonly LocalNotification[]): Promise<void>;
  /**
   * Calls `listener` with the `path` of each tapped local or push notification, including the one that
   * launched the app. Returns the unsubscribe function.
   */
  subscribeToTaps(listener: (path: string) => void): () => void;
}
