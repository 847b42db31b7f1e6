import { MINUTE_MS, MOVEMENT_RANGE_MINUTES, movementFieldsSchema } from '@food-journal/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { Controller, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { formatCount, formatDuration } from '../../../format/text.ts';
import { SingleChoiceChips } from '../../../ui/chip-group.tsx';
import { NumberField } from '../../../ui/number-field.tsx';
import { spacing } from '../../../ui/theme.ts';
import { EntryFormLoader, type EntryFormProps } from './entry-form-loader.tsx';
import { EntrySheet } from './entry-sheet.tsx';
import { SuggestionField } from './suggestion-field.tsx';
import { TimeChip } from './time-chip.tsx';
import { useEntryEditor } from './use-entry-editor.ts';
import { useEntryTime } from './use-entry-time.ts';

const DEFAULT_KIND = 'Walking';
const SUGGESTED_KINDS = [DEFAULT_KIND, 'Running', 'Cycling', 'Strength', 'Yoga', 'Swimming'];
const DURATION_OPTIONS = [15, 30, 45, 60].map((minutes) => ({
  value: minutes,
  label: formatDuration(minutes),
}));
const RANGE_MESSAGE = `Enter a whole number between ${MOVEMENT_RANGE_MINUTES.min} and ${formatCount(MOVEMENT_RANGE_MINUTES.max, 'minute')}.`;

export function MovementScreen() {
  return <EntryFormLoader type="movement" Form={MovementForm} />;
}

function MovementForm({ entry, pastDate }: EntryFormProps<'movement'>) {
  const { time, setTime, resolveTime, isTimeEdited } = useEntryTime(entry, pastDate);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(movementFieldsSchema),
    mode: 'onChange',
    defaultValues: { kind: entry?.kind ?? DEFAULT_KIND, durationMinutes: entry?.durationMinutes },
  });
  const editor = useEntryEditor(entry, formState.isDirty || isTimeEdited);
  const submitForm = handleSubmit((fields) =>
    editor.saveEntry({ type: 'movement', ...resolveTime(fields.durationMinutes * MINUTE_MS), ...fields }),
  );

  return (
    <EntrySheet
      title="Movement"
      timeChip={<TimeChip title="Start time" value={time} onChange={setTime} />}
      editor={editor}
      canSave={formState.isValid}
      onSave={() => void submitForm()}
    >
      <Controller
        control={control}
        name="kind"
        render={({ field, fieldState }) => (
          <SuggestionField
            label="What did you do?"
            inputLabel="Something else"
            suggestions={SUGGESTED_KINDS}
            value={field.value ?? ''}
            onChange={field.onChange}
            error={fieldState.error && 'Choose an activity or type your own.'}
          />
        )}
      />
      <Controller
        control={control}
        name="durationMinutes"
        render={({ field, fieldState }) => (
          <View style={{ gap: spacing.xs }}>
            <SingleChoiceChips
              label="For how long?"
              options={DURATION_OPTIONS}
              value={field.value}
              onChange={field.onChange}
              shouldFillRow
            />
            <NumberField
              label="Minutes"
              isLabelHidden
              suffix="min"
              inputMode="numeric"
              value={field.value}
              onChange={field.onChange}
              onSubmitEditing={() => void submitForm()}
              error={fieldState.error && RANGE_MESSAGE}
            />
          </View>
        )}
      />
    </EntrySheet>
  );
}
