import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import Sunrise from 'lucide-react-native/icons/sunrise';
import Sunset from 'lucide-react-native/icons/sunset';
import { useState } from 'react';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { useFormatter } from '../../format/use-formatter.ts';
import { Chip } from '../../ui/chip.tsx';
import { SwitchRow } from '../../ui/list.tsx';
import type { Tone } from '../../ui/theme.ts';
import type { DailyReminder } from './reminder-settings.ts';

const ROW_CONTENTS: Record<DailyReminder['id'], { title: string; icon: LucideIcon; tone: Tone }> = {
  morning: { title: 'Morning', icon: Sunrise, tone: 'mood' },
  midday: { title: 'Midday', icon: Sun, tone: 'movement' },
  evening: { title: 'Evening', icon: Sunset, tone: 'accent' },
  night: { title: 'Night', icon: Moon, tone: 'sleep' },
};

interface DailyReminderRowProps {
  reminder: DailyReminder;
  onChange: (reminder: DailyReminder) => void;
}

export function DailyReminderRow({ reminder, onChange }: DailyReminderRowProps) {
  const { DateTimePicker } = useDependencies();
  const { formatMinuteOfDay } = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const content = ROW_CONTENTS[reminder.id];
  const timeText = formatMinuteOfDay(reminder.hour * 60 + reminder.minute);

  function handleConfirm(time: Date) {
    setIsPickerOpen(false);
    onChange({ ...reminder, isEnabled: true, hour: time.getHours(), minute: time.getMinutes() });
  }

  return (
    <>
      <SwitchRow
        {...content}
        accessory={
          <Chip
            label={timeText}
            aria-label={`${content.title} time, ${timeText}`}
            variant={reminder.isEnabled ? 'accent' : 'muted'}
            onPress={() => setIsPickerOpen(true)}
          />
        }
        isOn={reminder.isEnabled}
        onChange={(isEnabled) => onChange({ ...reminder, isEnabled })}
      />
      {isPickerOpen && (
        <DateTimePicker
          title={`${content.title} reminder`}
          mode="time"
          // Only the time is used. A fixed date avoids today's clock change, which could skip that time.
          initialValue={new Date(2020, 0, 15, reminder.hour, reminder.minute)}
          onConfirm={handleConfirm}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
