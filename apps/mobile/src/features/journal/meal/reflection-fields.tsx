import { MEAL_LOCATIONS, MEAL_REASONS, type EntryChanges, type MealEntry } from '@food-journal/core';
import { SingleChoiceChips } from '../../../ui/chip-group.tsx';
import { TextField } from '../../../ui/text-field.tsx';
import { NOTE_FIELD_PROPS } from '../forms/note-field-props.ts';
import { SuggestionField } from '../forms/suggestion-field.tsx';
import { LOCATION_LABELS, REASON_LABELS, TASTE_OPTIONS } from '../labels.ts';

const REASON_OPTIONS = MEAL_REASONS.map((value) => ({ value, label: REASON_LABELS[value] }));
const LOCATION_OPTIONS = MEAL_LOCATIONS.map((value) => ({ value, label: LOCATION_LABELS[value] }));
const SUGGESTED_FEELINGS = ['Satisfied', 'Energised', 'Light', 'Full', 'Sleepy', 'Bloated', 'Still hungry'];

interface ReflectionFieldsProps {
  meal: MealEntry;
  onChange: (changes: EntryChanges) => void;
}

export function ReflectionFields({ meal, onChange }: ReflectionFieldsProps) {
  return (
    <>
      <SingleChoiceChips
        label="Why did you eat?"
        options={REASON_OPTIONS}
        value={meal.reason}
        onChange={(reason) => onChange({ reason })}
      />
      <SingleChoiceChips
        label="How did it taste?"
        options={TASTE_OPTIONS}
        value={meal.tasteRating}
        onChange={(tasteRating) => onChange({ tasteRating })}
        shouldFillRow
      />
      <SingleChoiceChips
        label="Where were you?"
        options={LOCATION_OPTIONS}
        value={meal.location}
        onChange={(location) => onChange({ location })}
      />
      <SuggestionField
        label="How did you feel afterwards?"
        inputLabel="Something else"
        suggestions={SUGGESTED_FEELINGS}
        value={meal.feelingAfter ?? ''}
        onChange={(text) => onChange({ feelingAfter: text || null })}
      />
      <TextField
        {...NOTE_FIELD_PROPS}
        isLabelHidden={false}
        value={meal.note ?? ''}
        onChangeText={(text) => onChange({ note: text || null })}
      />
    </>
  );
}
