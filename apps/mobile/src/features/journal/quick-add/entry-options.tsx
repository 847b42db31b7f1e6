import type { EntryType } from '@food-journal/core';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Utensils from 'lucide-react-native/icons/utensils';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PhotoSource } from '../../../dependencies/photo-picker.ts';
import type { Action } from '../../../ui/button.tsx';
import { TouchableCard } from '../../../ui/card.tsx';
import { IconCircle } from '../../../ui/icon-circle.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing, useColors } from '../../../ui/theme.ts';
import { useHasLargeText } from '../../../ui/use-has-large-text.ts';
import { useIsCompactWindow } from '../../../ui/use-is-compact-window.ts';
import { ENTRY_APPEARANCES } from '../labels.ts';

const FORM_TYPES = ['mood', 'water', 'movement', 'sleep'] as const;

interface EntryOptionsProps {
  canRecognize: boolean;
  isImportingPhoto: boolean;
  onPickPhoto: (source: PhotoSource) => void;
  onOpenForm: (type: EntryType) => void;
}

export function EntryOptions({ canRecognize, isImportingPhoto, onPickPhoto, onOpenForm }: EntryOptionsProps) {
  const colors = useColors();
  const hasLargeText = useHasLargeText();
  // In a compact window a quarter of the row is too narrow for the longest label.
  const isCompactWindow = useIsCompactWindow();
  const photoCaption = canRecognize ? 'We name what’s on the plate' : 'Saved without any analysis';
  return (
    <>
      <View style={hasLargeText ? styles.column : styles.row}>
        <TouchableCard
          aria-label="Meal photo"
          aria-busy={isImportingPhoto}
          isDisabled={isImportingPhoto}
          onPress={() => onPickPhoto('camera')}
          style={[styles.photoOption, !hasLargeText && styles.wideCell, { backgroundColor: colors.accent }]}
        >
          <View style={styles.photoIcon}>
            {isImportingPhoto ? (
              <ActivityIndicator aria-hidden color={colors.onAccent} />
            ) : (
              <Icon icon={Camera} size="lg" color="onAccent" />
            )}
          </View>
          <View>
            <Text variant="bodyStrong" color="onAccent">
              Meal photo
            </Text>
            <Text variant="label" color="onAccent">
              {photoCaption}
            </Text>
          </View>
        </TouchableCard>
        <View style={[styles.column, !hasLargeText && styles.narrowCell]}>
          <MealOption
            label="From library"
            icon={Images}
            isDisabled={isImportingPhoto}
            onPress={() => onPickPhoto('library')}
          />
          <MealOption
            label="Meal without photo"
            icon={Utensils}
            isDisabled={isImportingPhoto}
            onPress={() => onOpenForm('meal')}
          />
        </View>
      </View>
      <View style={styles.formOptions}>
        {FORM_TYPES.map((type) => {
          const { label, icon, tone } = ENTRY_APPEARANCES[type];
          return (
            <TouchableCard
              key={type}
              isDisabled={isImportingPhoto}
              onPress={() => onOpenForm(type)}
              style={[
                styles.formOption,
                !isCompactWindow && styles.equalWidth,
                hasLargeText && styles.fullRow,
              ]}
            >
              <IconCircle icon={icon} tone={tone} size="lg" />
              <Text variant="labelStrong" numberOfLines={1} adjustsFontSizeToFit>
                {label}
              </Text>
            </TouchableCard>
          );
        })}
      </View>
    </>
  );
}

function MealOption({ label, icon, isDisabled, onPress }: Required<Action> & { isDisabled: boolean }) {
  return (
    <TouchableCard isDisabled={isDisabled} onPress={onPress} style={styles.mealOption}>
      <Icon icon={icon} color="accent" />
      <Text variant="labelStrong" style={styles.mealOptionLabel}>
        {label}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  column: { gap: spacing.sm },
  wideCell: { flex: 5 },
  narrowCell: { flex: 4 },
  photoOption: { justifyContent: 'space-between', gap: spacing.xl },
  photoIcon: { alignSelf: 'flex-start', justifyContent: 'center', height: spacing.xxl },
  mealOption: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 64,
    padding: spacing.md,
  },
  mealOptionLabel: { flex: 1 },
  formOptions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  formOption: {
    flexGrow: 1,
    minWidth: '22%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: 0,
  },
  equalWidth: { flexBasis: 0 },
  fullRow: { minWidth: '100%', flexDirection: 'row', gap: spacing.md, paddingHorizontal: spacing.md },
});
