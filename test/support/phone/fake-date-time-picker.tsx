import type { DateTimePickerProps } from '@food-journal/mobile/dependencies/date-time-picker.ts';
import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

const PICKER_TEST_ID = 'date-time-picker';

export function FakeDateTimePicker({ onConfirm }: DateTimePickerProps) {
  return <TextInput testID={PICKER_TEST_ID} onChangeText={(text) => onConfirm(new Date(text))} />;
}

/** Confirms `value` in the open picker. */
export async function pickDateTime(value: Date): Promise<void> {
  fireEvent.changeText(await screen.findByTestId(PICKER_TEST_ID), value.toISOString());
}
