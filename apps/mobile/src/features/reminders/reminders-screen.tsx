import BellOff from 'lucide-react-native/icons/bell-off';
import Smile from 'lucide-react-native/icons/smile';
import { StyleSheet, View } from 'react-native';
import { getErrorText } from '../../api/error-text.ts';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { ErrorState } from '../../ui/error-state.tsx';
import { BackHeader } from '../../ui/header.tsx';
import { ListSection, SwitchRow } from '../../ui/list.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Screen } from '../../ui/screen.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/theme.ts';
import { DailyReminderRow } from './daily-reminder-row.tsx';
import { useNotificationPermission, useReminderSettings, useSaveReminderSettings } from './queries.ts';
import {
  AFTER_MEAL_DELAYS_MINUTES,
  countEnabledReminders,
  type DailyReminder,
  type ReminderSettings,
} from './reminder-settings.ts';

const DELAY_OPTIONS = AFTER_MEAL_DELAYS_MINUTES.map((value) => ({ value, label: String(value) }));

export function RemindersScreen() {
  const { data: settings, error, refetch } = useReminderSettings();
  return (
    <Screen header={<BackHeader title="Reminders" />}>
      {settings && <ReminderControls settings={settings} />}
      {error && <ErrorState message={getErrorText(error)} onRetry={() => void refetch()} />}
    </Screen>
  );
}

function ReminderControls({ settings }: { settings: ReminderSettings }) {
  const { openSystemSettings } = useDependencies();
  const permission = useNotificationPermission();
  const { mutate: saveSettings, error, isPending } = useSaveReminderSettings();
  const { daily, afterMeal } = settings;
  // Android allows a second prompt, so its permission is still undetermined after the first refusal.
  const isRefused = permission === 'undetermined' && countEnabledReminders(settings) > 0 && !isPending;

  function saveDailyReminder(changed: DailyReminder) {
    saveSettings({
      afterMeal,
      daily: daily.map((reminder) => (reminder.id === changed.id ? changed : reminder)),
    });
  }

  function saveAfterMeal(changes: Partial<ReminderSettings['afterMeal']>) {
    saveSettings({ daily, afterMeal: { ...afterMeal, ...changes } });
  }

  return (
    <>
      <Text color="textSecondary">A gentle nudge, only if you want one.</Text>
      {(permission === 'denied' || isRefused) && (
        <Notice
          icon={BellOff}
          title="Notifications are off"
          message="Reminders can’t reach you until you allow notifications for Food Journal."
          actions={[{ label: 'Open settings', onPress: () => void openSystemSettings() }]}
        />
      )}
      {error && <Notice role="alert" message={getErrorText(error)} />}
      <ListSection title="Every day" footer="Times follow your local clock when you travel.">
        {daily.map((reminder) => (
          <DailyReminderRow key={reminder.id} reminder={reminder} onChange={saveDailyReminder} />
        ))}
      </ListSection>
      <ListSection title="After a meal">
        <SwitchRow
          icon={Smile}
          tone="mood"
          title="How do you feel?"
          subtitle="A moment to reflect on it"
          isOn={afterMeal.isEnabled}
          onChange={(isEnabled) => saveAfterMeal({ isEnabled })}
        />
        {afterMeal.isEnabled && (
          <View style={styles.delay}>
            <Text variant="labelStrong">Minutes after eating</Text>
            <SegmentedControl
              label="Minutes after eating"
              options={DELAY_OPTIONS}
              value={afterMeal.delayMinutes}
              onChange={(delayMinutes) => saveAfterMeal({ delayMinutes })}
            />
          </View>
        )}
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  delay: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.lg },
});
