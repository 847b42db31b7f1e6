import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../dependencies/date-time-picker.ts';
import { getDeviceLocale } from './device-locale.ts';

/** Resolves to `null` when the user dismisses the dialog. */
function openDialog(mode: 'date' | 'time', value: Date, maximumDate?: Date): Promise<Date | null> {
  return new Promise((resolve, reject) => {
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: getDeviceLocale().uses24HourClock,
      onValueChange: (_event, selectedValue) => resolve(selectedValue),
      onDismiss: () => resolve(null),
      onError: reject,
    });
  });
}

async function pickValue({ mode, initialValue, maximumValue }: DateTimePickerProps): Promise<Date | null> {
  const date = mode === 'time' ? initialValue : await openDialog('date', initialValue, maximumValue);
  const value = date === null || mode === 'date' ? date : await openDialog('time', date);
  // The time dialog has no maximum.
  return value && maximumValue && value > maximumValue ? maximumValue : value;
}

/** Android has no combined picker, so `datetime` opens the date dialog and then the time dialog. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const handleMount = useEffectEvent(() => pickValue(props));
  const handleResult = useEffectEvent((value: Date | null) => {
    if (value === null) props.onCancel();
    else props.onConfirm(value);
  });

  useEffect(() => {
    void handleMount().then((value) => handleResult(value));
  }, []);

  return null;
}
