import { convertVolumeToMl, WATER_RANGE_ML, waterFieldsSchema } from '@food-journal/core';
import { yupResolver } from '@hookform/resolvers/yup';
import CupSoda from 'lucide-react-native/icons/cup-soda';
import GlassWater from 'lucide-react-native/icons/glass-water';
import Milk from 'lucide-react-native/icons/milk';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../format/use-formatter.ts';
import { TouchableCard } from '../../../ui/card.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { useProfile } from '../../account/use-profile.ts';
import { EntryFormLoader, type EntryFormProps } from './entry-form-loader.tsx';
import { EntrySheet } from './entry-sheet.tsx';
import { TimeChip } from './time-chip.tsx';
import { useEntryEditor } from './use-entry-editor.ts';
import { useEntryTime } from './use-entry-time.ts';
import { VolumeField } from './volume-field.tsx';

const PRESETS = [
  { icon: CupSoda, amounts: { ml: 150, fl_oz: 5 } },
  { icon: GlassWater, amounts: { ml: 250, fl_oz: 8 } },
  { icon: Milk, amounts: { ml: 500, fl_oz: 16 } },
];

export function WaterScreen() {
  return <EntryFormLoader type="water" Form={WaterForm} />;
}

function WaterForm({ entry, pastDate }: EntryFormProps<'water'>) {
  const { volumeUnit } = useProfile();
  const formatter = useFormatter();
  const hasLargeText = useHasLargeText();
  const { time, setTime, resolveTime, isTimeEdited } = useEntryTime(entry, pastDate);
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(waterFieldsSchema),
    mode: 'onChange',
    defaultValues: entry && { volumeMl: entry.volumeMl },
  });
  const editor = useEntryEditor(entry, formState.isDirty || isTimeEdited);

  function saveVolume(volumeMl: number) {
    editor.saveEntry({ type: 'water', ...resolveTime(), volumeMl });
  }

  const submitForm = handleSubmit(({ volumeMl }) => saveVolume(volumeMl));

  return (
    <EntrySheet
      title="Water"
      timeChip={<TimeChip value={time} onChange={setTime} />}
      editor={editor}
      canSave={formState.isValid}
      onSave={() => void submitForm()}
    >
      <View style={[styles.presets, !hasLargeText && styles.row]}>
        {PRESETS.map(({ icon, amounts }) => {
          const volumeMl = convertVolumeToMl(amounts[volumeUnit], volumeUnit);
          return (
            <TouchableCard
              key={volumeMl}
              tone="water"
              accessibilityHint="Saves this amount"
              isDisabled={editor.isWriting}
              onPress={() => saveVolume(volumeMl)}
              style={hasLargeText ? styles.presetRow : styles.presetTile}
            >
              <Icon icon={icon} size="xl" color="water" />
              <Text variant="bodyStrong" color="water" align="center">
                {formatter.formatVolume(volumeMl, volumeUnit)}
              </Text>
            </TouchableCard>
          );
        })}
      </View>
      <Controller
        control={control}
        name="volumeMl"
        render={({ field, fieldState }) => (
          <VolumeField
            label="Or another amount"
            rangeMl={WATER_RANGE_ML}
            value={field.value}
            isInvalid={fieldState.invalid}
            onChange={field.onChange}
            onSubmitEditing={() => void submitForm()}
          />
        )}
      />
    </EntrySheet>
  );
}

const styles = StyleSheet.create({
  presets: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  presetRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  presetTile: { flex: 1, alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.xs },
});
