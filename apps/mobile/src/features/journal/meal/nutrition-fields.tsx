import {
  hasNutrition,
  KCAL_RANGE,
  MACRO_RANGE_GRAMS,
  nutritionSchema,
  type Nutrition,
} from '@food-journal/core';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../../format/use-formatter.ts';
import { TouchableCard } from '../../../ui/card.tsx';
import { Icon } from '../../../ui/icon.tsx';
import { NumberField } from '../../../ui/number-field.tsx';
import { Text } from '../../../ui/text.tsx';
import { radius, spacing } from '../../../ui/theme.ts';
import { describeNutrition } from '../describe-entry.ts';

const KCAL_MESSAGE = `Enter a whole number up to ${KCAL_RANGE.max}.`;
const MACRO_MESSAGE = `Enter a number up to ${MACRO_RANGE_GRAMS.max}.`;
const FIELDS = [
  { name: 'kcal', label: 'Calories', unit: 'kcal', rangeMessage: KCAL_MESSAGE },
  { name: 'proteinGrams', label: 'Protein', unit: 'g', rangeMessage: MACRO_MESSAGE },
  { name: 'carbsGrams', label: 'Carbs', unit: 'g', rangeMessage: MACRO_MESSAGE },
  { name: 'fatGrams', label: 'Fat', unit: 'g', rangeMessage: MACRO_MESSAGE },
] as const;

interface NutritionFieldsProps {
  nutrition: Nutrition;
  onChange: (changes: Partial<Nutrition>) => void;
}

export function NutritionFields({ nutrition, onChange }: NutritionFieldsProps) {
  const formatter = useFormatter();
  const [isEditing, setIsEditing] = useState(false);

  if (!isEditing) {
    const hasValues = hasNutrition(nutrition);
    return (
      <TouchableCard tone="neutral" onPress={() => setIsEditing(true)} style={styles.summary}>
        <View style={styles.summaryTexts}>
          <Text variant="labelStrong">
            {hasValues ? describeNutrition(nutrition, formatter) : 'Add calories and macros'}
          </Text>
          <Text variant="caption" color="textSecondary">
            {hasValues ? 'An estimate that you can change' : 'Optional'}
          </Text>
        </View>
        <Icon icon={Pencil} size="sm" color="textSecondary" />
      </TouchableCard>
    );
  }
  return (
    <View style={styles.fields}>
      {FIELDS.map(({ name, label, unit, rangeMessage }) => (
        <NumberField
          key={name}
          label={label}
          suffix={unit}
          value={nutrition[name]}
          onChange={(value) => onChange({ [name]: value })}
          error={nutritionSchema.isValidSync({ [name]: nutrition[name] }) ? undefined : rangeMessage}
          style={styles.field}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
    borderRadius: radius.input,
  },
  summaryTexts: { flex: 1 },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  field: { flexGrow: 1, flexBasis: '40%' },
});
