import { profileChangesSchema } from '@food-journal/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { Button } from '../../../ui/button.tsx';
import { Sheet } from '../../../ui/sheet.tsx';
import { useGuardedClose } from '../../journal/forms/use-guarded-close.ts';
import { useProfile } from '../use-profile.ts';
import { useSaveProfile } from '../use-save-profile.ts';
import { NameField } from './name-field.tsx';

const nameFormSchema = profileChangesSchema.pick(['displayName']);

export function NameScreen() {
  const { displayName } = useProfile();
  const saveProfile = useSaveProfile();
  const { control, formState, handleSubmit } = useForm({
    resolver: yupResolver(nameFormSchema),
    defaultValues: { displayName },
  });
  const close = useGuardedClose(formState.isDirty);

  const handleSave = handleSubmit((changes) => saveProfile(changes, close));

  return (
    <Sheet title="Your name" footer={<Button label="Save" onPress={() => void handleSave()} />}>
      <NameField
        control={control}
        name="displayName"
        label="Name"
        isLabelHidden
        autoFocus
        onSubmitEditing={() => void handleSave()}
      />
    </Sheet>
  );
}
