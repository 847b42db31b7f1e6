import { getWallClockTime } from '@food-journal/core';
import type { DateTimePickerProps } from '@food-journal/mobile/dependencies/date-time-picker.ts';
import { useState } from 'react';

/** Each input type edits the characters from `start` to `end` of `YYYY-MM-DDTHH:mm`. */
const INPUT_FORMATS = {
  date: { type: 'date', start: 0, end: 10 },
  time: { type: 'time', start: 11, end: 16 },
  datetime: { type: 'datetime-local', start: 0, end: 16 },
};

function formatWallClockTime(time: Date): string {
  return getWallClockTime(time.toISOString(), -time.getTimezoneOffset()).toISOString().slice(0, 16);
}

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function BrowserDateTimePicker(props: DateTimePickerProps) {
  const { title, mode, initialValue, maximumValue, onConfirm, onCancel } = props;
  const { type, start, end } = INPUT_FORMATS[mode];
  const initialText = formatWallClockTime(initialValue);
  const [inputText, setInputText] = useState(initialText.slice(start, end));

  function handleSubmit() {
    const value = new Date(initialText.slice(0, start) + inputText + initialText.slice(end));
    onConfirm(maximumValue && value > maximumValue ? maximumValue : value);
  }

  return (
    <dialog ref={openDialog} onCancel={onCancel}>
      <form method="dialog" onSubmit={handleSubmit}>
        <h2>{title}</h2>
        <input
          aria-label={title}
          type={type}
          required
          value={inputText}
          onChange={(event) => setInputText(event.target.value)}
        />
        <button type="button" onClick={onCancel}>
          Cancel
        </button>
        <button>Done</button>
      </form>
    </dialog>
  );
}
