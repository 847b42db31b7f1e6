import { useMutation, useQuery } from '@tanstack/react-query';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { parseStoredJson } from '../../storage/parse-stored-json.ts';
import { useAccount } from '../account/scope/account-provider.tsx';
import {
  countEnabledReminders,
  DEFAULT_REMINDER_SETTINGS,
  reminderSettingsSchema,
  type ReminderSettings,
} from './reminder-settings.ts';

const STORAGE_KEY = 'reminder-settings';
const SETTINGS_QUERY_KEY = ['reminder-settings'];
const PERMISSION_QUERY_KEY = ['notification-permission'];

/** The settings belong to this account on this phone; the server never sees them. */
export function useReminderSettings() {
  const { storage } = useAccount();
  return useQuery({
    queryKey: SETTINGS_QUERY_KEY,
    queryFn: async () =>
      parseStoredJson(await storage.getItem(STORAGE_KEY), reminderSettingsSchema) ??
      DEFAULT_REMINDER_SETTINGS,
    networkMode: 'always',
    staleTime: Infinity,
  });
}

/** Read again on each foreground, because the user can change it in the system settings. */
export function useNotificationPermission() {
  const { notifications } = useDependencies();
  return useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  }).data;
}

export function useRequestNotificationPermission() {
  const { queryClient } = useAccount();
  const { notifications } = useDependencies();
  return useMutation({
    mutationFn: () => notifications.requestPermission(),
    onSuccess: (permission) => queryClient.setQueryData(PERMISSION_QUERY_KEY, permission),
  });
}

/** Stores the settings, and asks for the notification permission once a reminder needs it. */
export function useSaveReminderSettings() {
  const { queryClient, storage } = useAccount();
  const { notifications } = useDependencies();
  return useMutation({
    async mutationFn(settings: ReminderSettings) {
      await storage.setItem(STORAGE_KEY, JSON.stringify(settings));
      queryClient.setQueryData(SETTINGS_QUERY_KEY, settings);
      if (countEnabledReminders(settings) === 0) return;
      queryClient.setQueryData(PERMISSION_QUERY_KEY, await notifications.requestPermission());
    },
  });
}
