import { DEFAULT_ENERGY_RATING, moodFieldsSchema } from '@food-journal/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { MultipleChoiceChips } from '../../../ui/chip-group.tsx';
import { FormTextField } from '../../../ui/form-text-field.tsx';
import { SegmentedControl } from '../../../ui/segmented-control.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { SharingSwitch } from '../../human-coaching/sharing/sharing-switch.tsx';
import { createTextOptions, ENERGY_OPTIONS } from '../labels.ts';
import { EntryFormLoader, type EntryFormProps } from './entry-form-loader.tsx';
import { EntrySheet } from './entry-sheet.tsx';
import { MoodPicker } from './mood-picker.tsx';
import { NOTE_FIELD_PROPS } from './note-field-props.ts';
import { TimeChip } from './time-chip.tsx';
import { useEntryEditor } from './use-entry-editor.ts';
import { useEntryTime } from './use-entry-time.ts';

const SUGGESTED_TAGS = ['Calm', 'Focused', 'Grateful', 'Tired', 'Stressed', 'Anxious', 'Social', 'Bloated'];

export function MoodScreen() {
  return <EntryFormLoader type="mood" Form={MoodForm} />;
}

function MoodForm({ entry, pastDate }: EntryFormProps<'mood'>) {
  const { time, setTime, resolveTime, isTimeEdited } = useEntryTime(entry, pastDate);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(moodFieldsSchema),
    mode: 'onChange',
    defaultValues: {
      moodRating: entry?.moodRating,
      energyRating: entry?.energyRating ?? DEFAULT_ENERGY_RATING,
      tags: entry?.tags ?? [],
      note: entry?.note ?? '',
    },
  });
  const wasPrivate = entry?.isPrivate ?? false;
  const [isPrivate, setIsPrivate] = useState(wasPrivate);
  const editor = useEntryEditor(entry, formState.isDirty || isTimeEdited || isPrivate !== wasPrivate);
  const submitForm = handleSubmit((fields) =>
    editor.saveEntry({ type: 'mood', ...resolveTime(), ...fields, note: fields.note || null, isPrivate }),
  );

  return (
    <EntrySheet
      title="How do you feel?"
      timeChip={<TimeChip value={time} onChange={setTime} />}
      editor={editor}
      canSave={formState.isValid}
      onSave={() => void submitForm()}
    >
      <Controller
        control={control}
        name="moodRating"
        render={({ field }) => <MoodPicker value={field.value} onChange={field.onChange} />}
      />
      <View style={styles.energy}>
        <Text variant="labelStrong">Energy</Text>
        <Controller
          control={control}
          name="energyRating"
          render={({ field }) => (
            <SegmentedControl
              label="Energy"
              options={ENERGY_OPTIONS}
              value={field.value ?? null}
              onChange={field.onChange}
            />
          )}
        />
      </View>
      <Controller
        control={control}
        name="tags"
        render={({ field }) => (
          <MultipleChoiceChips
            label="Anything that fits"
            options={createTextOptions([...SUGGESTED_TAGS, ...(entry?.tags ?? [])])}
            values={field.value ?? []}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="note"
        {...NOTE_FIELD_PROPS}
        invalidMessage="This note has a character that can’t be saved."
      />
      <SharingSwitch isPrivate={isPrivate} onChange={setIsPrivate} />
    </EntrySheet>
  );
}

const styles = StyleSheet.create({
  energy: { gap: spacing.sm },
});
