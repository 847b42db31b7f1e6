import type { ComponentType } from 'react';

export interface DateTimePickerProps {
  title: string;
  mode: 'date' | 'time' | 'datetime';
  /** Shown and edited in the device's time zone. */
  initialValue: Date;
  maximumValue?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

/** A modal picker that is open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
