import { getThreadPath } from '@food-journal/core';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { useNotificationPermission } from '../../reminders/queries.ts';
import { useHasCoaching } from '../link/queries.ts';

/** Binds this phone's push token to the session. As a query, it runs again on foreground and on reconnect. */
export function usePushRegistration(): void {
  const { api } = useAccount();
  const { notifications } = useDependencies();
  const permission = useNotificationPermission();
  const hasCoaching = useHasCoaching();
  useQuery({
    queryKey: ['push-registration'],
    async queryFn() {
      await api.callEndpoint('registerPushToken', { token: await notifications.getPushToken() });
      return null;
    },
    enabled: hasCoaching && permission === 'granted',
  });
}

/** While the screen has focus, a message of this thread appears in it without a notification. */
export function useMuteThread(linkId: string): void {
  const { notifications } = useDependencies();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused) return notifications.mutePath(getThreadPath(linkId));
  }, [notifications, isFocused, linkId]);
}

/** Shows `badgeCount` on the app icon until the account signs out. */
export function useAppIconBadge(badgeCount: number): void {
  const { notifications } = useDependencies();
  useEffect(() => void notifications.setBadgeCount(badgeCount), [notifications, badgeCount]);
  useEffect(() => () => void notifications.setBadgeCount(0), [notifications]);
}
