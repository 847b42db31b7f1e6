import type { ZonedInstant } from '@food-journal/core';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import type { DateTimePickerProps } from '../../../dependencies/date-time-picker.ts';
import { changeWallClock, convertToDeviceTime, createDeviceDate, getWallClock } from '../entry-time.ts';

interface TimePickerProps extends Pick<DateTimePickerProps, 'title' | 'mode'> {
  value: ZonedInstant;
  onChange: (value: ZonedInstant) => void;
  onClose: () => void;
}

/** The system picker, showing the wall-clock time at the UTC offset of `value`, not the device's. */
export function TimePicker({ title, mode, value, onChange, onClose }: TimePickerProps) {
  const { DateTimePicker, clock } = useDependencies();
  const wallClock = getWallClock(value);
  const currentTime = clock.getCurrentTime();
  const currentWallClock = getWallClock({ ...value, occurredAt: currentTime.toISOString() });
  // An hour's difference across a clock change must not put the current time out of range.
  const wallClockLimit = createDeviceDate(currentWallClock);
  const maximumValue = wallClockLimit > currentTime ? wallClockLimit : currentTime;

  function handleConfirm(pickedDate: Date) {
    const pickedWallClock = getWallClock(convertToDeviceTime(pickedDate));
    onClose();
    onChange(
      changeWallClock(value, {
        localDate: mode === 'time' ? wallClock.localDate : pickedWallClock.localDate,
        minuteOfDay: mode === 'date' ? wallClock.minuteOfDay : pickedWallClock.minuteOfDay,
      }),
    );
  }

  return (
    <DateTimePicker
      title={title}
      mode={mode}
      initialValue={createDeviceDate(wallClock)}
      maximumValue={mode === 'time' ? undefined : maximumValue}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
