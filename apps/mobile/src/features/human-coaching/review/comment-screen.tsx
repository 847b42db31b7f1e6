import { coachMessageBodySchema, MAX_TEXT_LENGTH } from '@food-journal/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { Button } from '../../../ui/button.tsx';
import { FieldError } from '../../../ui/field-error.tsx';
import { FormTextField } from '../../../ui/form-text-field.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { useJournalWeek } from '../../journal/data/queries.ts';
import { useGuardedClose } from '../../journal/forms/use-guarded-close.ts';
import { PhotoCachePolicyContext } from '../../journal/meal-photo.tsx';
import { STORAGE_ERROR_MESSAGE } from '../../journal/use-undo-toasts.ts';
import { EntrySummary } from '../entry-summary.tsx';
import { useSendMessage } from '../thread/use-send-message.ts';

type CommentParams = Record<'linkId' | 'clientId' | 'entryId' | 'date', string>;

export function CommentScreen() {
  const { linkId, clientId, entryId, date } = useLocalSearchParams<CommentParams>();
  const entry = useJournalWeek(date, clientId).entries.find(({ id }) => id === entryId);
  const sending = useSendMessage();
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(coachMessageBodySchema),
    defaultValues: { body: '' },
  });
  const closeSheet = useGuardedClose(formState.isDirty);
  const submitComment = handleSubmit(({ body }) =>
    sending.mutate({ linkId, entryId, body }, { onSuccess: closeSheet }),
  );

  const footer = (
    <>
      {sending.isError && <FieldError message={STORAGE_ERROR_MESSAGE} />}
      <Button
        label="Send"
        isDisabled={!formState.isValid}
        isLoading={sending.isPending}
        onPress={() => void submitComment()}
      />
    </>
  );

  return (
    <Sheet title="Add a comment" footer={footer}>
      <PhotoCachePolicyContext value="memory">
        {entry && <EntrySummary entry={entry} />}
      </PhotoCachePolicyContext>
      <FormTextField
        control={control}
        name="body"
        label="Comment"
        isLabelHidden
        hint="Your client sees it on the entry and in your messages."
        maxLength={MAX_TEXT_LENGTH}
        multiline
        autoFocus
      />
    </Sheet>
  );
}
