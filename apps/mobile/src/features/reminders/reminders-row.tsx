import { useRouter } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { ListRow } from '../../ui/list.tsx';
import { useNotificationPermission, useReminderSettings } from './queries.ts';
import { countEnabledReminders } from './reminder-settings.ts';

export function RemindersRow() {
  const router = useRouter();
  const { data: settings } = useReminderSettings();
  const permission = useNotificationPermission();

  function describeReminders(enabledCount: number): string {
    if (enabledCount === 0) return 'Off';
    return permission === 'granted' ? `${enabledCount} on` : 'Not allowed';
  }

  return (
    <ListRow
      icon={Bell}
      tone="mood"
      title="Reminders"
      value={settings && describeReminders(countEnabledReminders(settings))}
      onPress={() => router.push('/reminders')}
    />
  );
}
