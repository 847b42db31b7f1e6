import { MAX_DISPLAY_NAME_LENGTH, newInviteSchema, type Invite } from '@food-journal/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useRouter } from 'expo-router';
import Gift from 'lucide-react-native/icons/gift';
import { Controller, useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { getErrorText } from '../../../api/error-text.ts';
import { hasErrorCode } from '../../../api/request-error.ts';
import { useDependencies } from '../../../dependencies/app-dependencies.ts';
import { Button } from '../../../ui/button.tsx';
import { FormTextField } from '../../../ui/form-text-field.tsx';
import { ListSection, SwitchRow } from '../../../ui/list.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { spacing } from '../../../ui/theme.ts';
import { PlanRow } from '../../billing/plan-row.tsx';
import { useEntitlement } from '../../billing/queries.ts';
import { useCreateInvite } from './queries.ts';

export function NewInviteForm({ onCreated }: { onCreated: (invite: Invite) => void }) {
  const router = useRouter();
  const { haptics } = useDependencies();
  const { seats } = useEntitlement();
  const freeSeatCount = seats ? Math.max(0, seats.seatCount - seats.usedSeatCount) : 0;
  const creation = useCreateInvite();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(newInviteSchema),
    defaultValues: { label: '', coversBilling: true },
  });

  function handleCreated(invite: Invite) {
    haptics.playSuccess();
    Keyboard.dismiss();
    onCreated(invite);
  }

  const submitInvite = handleSubmit((newInvite) => creation.mutate(newInvite, { onSuccess: handleCreated }));
  const seatsAction = { label: 'Get more seats', onPress: () => router.push('/seats') };

  return (
    <View style={styles.form}>
      <FormTextField
        control={control}
        name="label"
        label="Client’s name (optional)"
        placeholder="Who it’s for"
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        invalidMessage="This name has a character that can’t be saved."
        autoCapitalize="words"
        autoComplete="off"
        returnKeyType="done"
      />
      <ListSection>
        <Controller
          control={control}
          name="coversBilling"
          render={({ field }) => (
            <SwitchRow
              icon={Gift}
              tone="mood"
              title="Cover their plan"
              subtitle={field.value ? `Uses a seat · ${freeSeatCount} left` : 'They pay for their own'}
              isOn={field.value ?? true}
              onChange={field.onChange}
            />
          )}
        />
        <PlanRow />
      </ListSection>
      {creation.isError && (
        <Notice
          role="alert"
          message={getErrorText(creation.error)}
          actions={hasErrorCode(creation.error, 'no_seat_available') ? [seatsAction] : []}
        />
      )}
      <Button label="Create code" isLoading={creation.isPending} onPress={() => void submitInvite()} />
    </View>
  );
}

const styles = StyleSheet.create({ form: { gap: spacing.md } });
