import { object, string } from 'yup';

/** Android displays a notification only on a channel that the app has created. */
export const COACHING_PUSH_CHANNEL_ID = 'coaching';

export const pushTokenSchema = object({
  token: string()
    .matches(/^Expo(nent)?PushToken\[[\w-]{1,100}\]$/, '${path} must be an Expo push token')
    .required(),
});

/** Returns the app route of a thread, which a tap on its push notification opens. */
export function getThreadPath(linkId: string): string {
  return `/threads/${linkId}`;
}
