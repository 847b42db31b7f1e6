import { allowsAiProcessing } from '@food-journal/core';
import { useMutation } from '@tanstack/react-query';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { getErrorText } from '../../../api/error-text.ts';
import { Button } from '../../../ui/button.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { useAccount } from '../../account/scope/account-provider.tsx';
import { useProfile } from '../../account/use-profile.ts';
import type { JournalMeal } from '../data/apply-pending-mutations.ts';
import { requestRecognition } from '../data/entry-actions.ts';
import { RECOGNITION_FAILED_MESSAGE, type RecognitionState } from '../recognition-state.tsx';

interface RecognitionPromptProps {
  /** The meal as saved, without the form's edits. */
  meal: JournalMeal;
  state: RecognitionState;
  /** Unsaved items would hide a new result. */
  hasEditedItems: boolean;
}

/** Explains why a photo has no items, and offers "Recognise now" for a failed or unanalysed one. */
export function RecognitionPrompt({ meal, state, hasEditedItems }: RecognitionPromptProps) {
  const scope = useAccount();
  const profile = useProfile();
  const recognition = useMutation({ mutationFn: () => requestRecognition(scope, meal.id) });
  const isUploaded = meal.photoId !== null && meal.queuedPhoto === undefined;
  const isUnnamed = meal.items.length === 0;
  if (!isUploaded) return null;

  return (
    <>
      {isUnnamed && state === 'failed' && <Notice tone="neutral" message={RECOGNITION_FAILED_MESSAGE} />}
      {isUnnamed && state === 'done' && (
        <Notice tone="neutral" message="No items yet. Add what you had below." />
      )}
      {(state === 'failed' || state === 'none') && allowsAiProcessing(profile) && (
        <Button
          label="Recognise now"
          icon={Sparkles}
          variant="secondary"
          size="small"
          isDisabled={hasEditedItems}
          isLoading={recognition.isPending}
          onPress={() => recognition.mutate()}
        />
      )}
      {recognition.isError && <FieldError message={getErrorText(recognition.error)} />}
    </>
  );
}
