import { createTestDependencies } from '@food-journal/test/support/phone/create-test-dependencies.ts';
import { describe, expect, jest, test } from '@jest/globals';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { DependenciesContext } from '../dependencies/app-dependencies.ts';
import { ToastProvider } from '../ui/toast.tsx';
import { AndroidDateTimePicker } from './android-date-time-picker.tsx';
import { IosDateTimePicker } from './ios-date-time-picker.tsx';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'NativeDateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

const MAXIMUM_VALUE = new Date('2027-01-14T20:00Z');

function renderPicker(Picker, mode) {
  const callbacks = { onConfirm: jest.fn(), onCancel: jest.fn() };
  render(
    <DependenciesContext value={createTestDependencies()}>
      <ToastProvider>
        <Picker
          title="Time"
          mode={mode}
          initialValue={new Date('2027-01-14T12:00Z')}
          maximumValue={MAXIMUM_VALUE}
          {...callbacks}
        />
      </ToastProvider>
    </DependenciesContext>,
  );
  return callbacks;
}

describe('AndroidDateTimePicker', () => {
  /** Each dialog returns the result of its mode's function, or is dismissed when its mode has none. */
  function stubDialogs(selectorsByMode: Record<string, (shownValue: Date) => Date>) {
    jest
      .mocked(DateTimePickerAndroid.open)
      .mockImplementation(({ mode, value, onValueChange, onDismiss }) => {
        if (mode in selectorsByMode) onValueChange({}, selectorsByMode[mode](value));
        else onDismiss();
      });
  }

  test('combines the date dialog and the time dialog', async () => {
    stubDialogs({
      date: (value) => new Date(new Date(value).setDate(10)),
      time: (value) => new Date(new Date(value).setHours(8)),
    });

    const { onConfirm } = renderPicker(AndroidDateTimePicker, 'datetime');

    await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(new Date('2027-01-10T08:00Z')));
  });

  test('cancels when the second dialog is dismissed', async () => {
    stubDialogs({ date: (value) => value });

    const { onCancel } = renderPicker(AndroidDateTimePicker, 'datetime');

    await waitFor(() => expect(onCancel).toHaveBeenCalledTimes(1));
  });

  test('limits a time to the maximum', async () => {
    stubDialogs({ time: () => new Date('2027-01-14T23:00Z') });

    const { onConfirm } = renderPicker(AndroidDateTimePicker, 'time');

    await waitFor(() => expect(onConfirm).toHaveBeenCalledWith(MAXIMUM_VALUE));
  });
});

describe('IosDateTimePicker', () => {
  const SELECTED_VALUE = new Date('2027-01-13T07:30Z');

  function selectValue() {
    fireEvent(screen.UNSAFE_getByType('NativeDateTimePicker'), 'valueChange', {}, SELECTED_VALUE);
  }

  test('confirms the selected value on Done', () => {
    const { onConfirm } = renderPicker(IosDateTimePicker, 'datetime');

    selectValue();
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
  });

  test('discards the selected value on Cancel', () => {
    const { onConfirm, onCancel } = renderPicker(IosDateTimePicker, 'datetime');

    selectValue();
    fireEvent.press(screen.getByRole('button', { name: 'Cancel' }));

    expect(onCancel).toHaveBeenCalled();
    expect(onConfirm).not.toHaveBeenCalled();
  });
});
