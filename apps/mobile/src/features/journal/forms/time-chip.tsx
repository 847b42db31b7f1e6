import type { ZonedInstant } from '@food-journal/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { useFormatter } from '../../../format/use-formatter.ts';
import { Chip } from '../../../ui/chip.tsx';
import { useCurrentDate } from '../data/use-current-date.ts';
import { convertToDeviceTime, getWallClock } from '../entry-time.ts';
import { TimePicker } from './time-picker.tsx';

interface TimeChipProps {
  /** Names the value in the picker and for screen readers. */
  title?: string;
  mode?: 'date' | 'datetime';
  /** `null` stands for the moment of saving. */
  value: ZonedInstant | null;
  onChange: (value: ZonedInstant) => void;
}

export function TimeChip({ title = 'Time', mode = 'datetime', value, onChange }: TimeChipProps) {
  const { clock } = useDependencies();
  const { formatRelativeDate, formatMinuteOfDay } = useFormatter();
  const currentDate = useCurrentDate();
  const [pickerValue, setPickerValue] = useState<ZonedInstant | null>(null);

  function getCurrentTime() {
    return convertToDeviceTime(clock.getCurrentTime());
  }

  function getLabel() {
    if (value === null) return 'Now';
    const { localDate, minuteOfDay } = getWallClock(value);
    const dateText = formatRelativeDate(localDate, currentDate, 'shortDayMonth');
    return mode === 'date' ? dateText : `${dateText}, ${formatMinuteOfDay(minuteOfDay)}`;
  }

  const label = getLabel();
  // A library photo can bring an earlier date that the user did not choose, so that date stands out.
  const isBackdated = value !== null && getWallClock(value).localDate !== currentDate;
  return (
    <>
      <Chip
        icon={mode === 'date' ? CalendarDays : Clock}
        variant={isBackdated ? 'accent' : 'muted'}
        label={label}
        aria-label={`${title}: ${label}`}
        onPress={() => setPickerValue(value ?? getCurrentTime())}
      />
      {pickerValue && (
        <TimePicker
          title={title}
          mode={mode}
          value={pickerValue}
          onChange={onChange}
          onClose={() => setPickerValue(null)}
        />
      )}
    </>
  );
}
