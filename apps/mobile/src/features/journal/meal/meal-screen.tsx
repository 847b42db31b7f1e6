import { applyEntryChanges, buildEntry, mealFieldsSchema, type EntryChanges } from '@food-journal/core';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { Button } from '../../../ui/button.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { Text } from '../../../ui/text.tsx';
import { spacing } from '../../../ui/theme.ts';
import { useProfile } from '../../account/use-profile.ts';
import { ChallengeMarkFields } from '../../challenges/challenge-mark-fields.tsx';
import { OwnMealResponseCard } from '../../glucose/own-meal-response-card.tsx';
import { ReceivedFeedback } from '../../human-coaching/feedback/received-feedback.tsx';
import { MealSharingSwitch } from '../../human-coaching/sharing/meal-sharing-switch.tsx';
import type { JournalMeal } from '../data/apply-pending-mutations.ts';
import { EntryFormLoader, type EntryFormProps } from '../forms/entry-form-loader.tsx';
import { TimeChip } from '../forms/time-chip.tsx';
import { useEntryEditor } from '../forms/use-entry-editor.ts';
import { useEntryTime } from '../forms/use-entry-time.ts';
import { RecognitionBadge, useRecognitionState } from '../recognition-state.tsx';
import { RejectionNotices } from '../sync/rejection-notices.tsx';
import { MealItems, removeBlankItems } from './meal-items.tsx';
import { MealLayout } from './meal-layout.tsx';
import { NutritionFields } from './nutrition-fields.tsx';
import { PhotoControls } from './photo-controls.tsx';
import { RecognitionPrompt } from './recognition-prompt.tsx';
import { ReflectionFields } from './reflection-fields.tsx';

export function MealScreen() {
  return <EntryFormLoader type="meal" Form={MealForm} Layout={MealLayout} />;
}

function MealForm({ entry, pastDate }: EntryFormProps<'meal'>) {
  const { generateId } = useDependencies();
  const { showMacros } = useProfile();
  const { time, setTime, resolveTime, isTimeEdited } = useEntryTime(entry, pastDate);
  const [blankMeal] = useState(() => buildEntry({ id: generateId(), type: 'meal', ...resolveTime() }));
  // The draft holds only edited fields and is laid over the live meal, so a late recognition result
  // appears in the other fields and never replaces an edit.
  const [draft, setDraft] = useState<EntryChanges>({});
  const editor = useEntryEditor(entry, Object.keys(draft).length > 0 || isTimeEdited);
  const meal: JournalMeal = applyEntryChanges(entry ?? blankMeal, draft);
  const recognitionState = useRecognitionState(meal);
  const isRecognizing = recognitionState === 'recognizing';
  const changes = draft.items ? { ...draft, items: removeBlankItems(draft.items) } : draft;
  const isValid = mealFieldsSchema.isValidSync(changes);
  const errorMessage = isValid ? editor.errorMessage : 'Check what you typed above before saving.';

  function changeDraft(newChanges: EntryChanges) {
    setDraft((currentDraft) => ({ ...currentDraft, ...newChanges }));
  }

  function handleSave() {
    const mealTime = resolveTime();
    editor.saveEntry(
      { ...changes, ...mealTime, type: 'meal' },
      isTimeEdited ? { ...changes, ...mealTime } : changes,
    );
  }

  return (
    <MealLayout
      meal={meal}
      photoBadge={<RecognitionBadge state={recognitionState} />}
      menuActions={
        entry && [{ label: 'Delete meal', icon: Trash2, isDestructive: true, onPress: editor.deleteEntry }]
      }
      footer={
        <>
          {errorMessage !== null && <FieldError message={errorMessage} />}
          <Button label="Save" isDisabled={!isValid} isLoading={editor.isWriting} onPress={handleSave} />
        </>
      }
    >
      <View style={styles.heading}>
        <Text variant="title" role="heading">
          Your meal
        </Text>
        <TimeChip value={time} onChange={setTime} />
      </View>
      {entry && <RejectionNotices entryId={entry.id} onDiscarded={editor.closeForm} />}
      {entry && (
        <RecognitionPrompt meal={entry} state={recognitionState} hasEditedItems={draft.items !== undefined} />
      )}
      {entry && <ReceivedFeedback entries={[entry]} />}
      <MealSharingSwitch
        entry={entry}
        isPrivate={meal.isPrivate}
        onChange={(isPrivate) => changeDraft({ isPrivate })}
      />
      <MealItems
        items={meal.items}
        isRecognizing={isRecognizing}
        onChange={(items) => changeDraft({ items })}
      />
      {showMacros && <NutritionFields nutrition={meal} onChange={changeDraft} />}
      <ChallengeMarkFields meal={applyEntryChanges(meal, resolveTime())} onChange={changeDraft} />
      <ReflectionFields meal={meal} onChange={changeDraft} />
      {entry && <OwnMealResponseCard meal={entry} />}
      {entry && <PhotoControls meal={entry} />}
    </MealLayout>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    marginBottom: -spacing.sm,
  },
});
