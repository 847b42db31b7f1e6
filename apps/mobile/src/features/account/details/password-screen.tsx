import { passwordChangeSchema, passwordSchema } from '@food-journal/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useRouter } from 'expo-router';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { getErrorText } from '../../../api/error-text.ts';
import { getLoadStatus } from '../../../api/query-client.ts';
import { Button } from '../../../ui/button.tsx';
import { ErrorState, OfflineState } from '../../../ui/error-state.tsx';
import { BackHeader } from '../../../ui/header.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Skeleton, SkeletonGroup } from '../../../ui/skeleton.tsx';
import { Text } from '../../../ui/text.tsx';
import { radius, sizes, spacing } from '../../../ui/theme.ts';
import { useShowToast } from '../../../ui/toast.tsx';
import { useGoBack } from '../../../ui/use-go-back.ts';
import { PasswordField } from '../../auth/fields/password-field.tsx';
import { getRefusalMessage, RequestFailure } from '../../auth/fields/request-failure.tsx';
import { useCredentialChange, usePasswordStatus, useRequestConfirmationMail } from './queries.ts';

const schemaWithCurrentPassword = passwordChangeSchema.shape({ currentPassword: passwordSchema.required() });

export function PasswordScreen() {
  const query = usePasswordStatus();
  const status = getLoadStatus(query);
  return (
    <Screen header={<BackHeader title="Password" />}>
      {query.data && <PasswordForm {...query.data} />}
      {status === 'loading' && (
        <SkeletonGroup style={styles.skeletons}>
          <Skeleton height={sizes.control} borderRadius={radius.input} />
          <Skeleton height={sizes.control} borderRadius={radius.input} />
        </SkeletonGroup>
      )}
      {status === 'offline' && (
        <OfflineState
          message="Changing your password needs a connection."
          onRetry={() => void query.refetch()}
        />
      )}
      {status === 'error' && (
        <ErrorState message={getErrorText(query.error)} onRetry={() => void query.refetch()} />
      )}
    </Screen>
  );
}

function PasswordForm({ isCurrentPasswordRequired }: { isCurrentPasswordRequired: boolean }) {
  const router = useRouter();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const change = useCredentialChange('changePassword');
  const mailRequest = useRequestConfirmationMail();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: yupResolver(isCurrentPasswordRequired ? schemaWithCurrentPassword : passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const handleSave = handleSubmit((input) =>
    change.mutate(input, {
      onSuccess() {
        showToast({ message: 'Your new password is saved.' });
        goBack();
      },
    }),
  );

  function handleForgottenPassword() {
    change.reset();
    mailRequest.mutate(undefined, { onSuccess: () => router.push('/confirm-email') });
  }

  return (
    <>
      {isCurrentPasswordRequired && (
        <PasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          purpose="current"
          refusalMessage={getRefusalMessage(change.error, 'incorrect_password')}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('newPassword')}
        />
      )}
      <PasswordField
        control={control}
        name="newPassword"
        label="New password"
        purpose="new"
        onSubmitEditing={() => void handleSave()}
      />
      <RequestFailure
        error={change.error ?? mailRequest.error}
        fieldErrorCodes={isCurrentPasswordRequired ? ['incorrect_password'] : []}
      />
      <Button label="Save password" isLoading={change.isPending} onPress={() => void handleSave()} />
      <Text variant="caption" color="textSecondary" align="center">
        Saving signs you out on your other devices.
      </Text>
      {isCurrentPasswordRequired && (
        <Button
          label="Forgotten it? Send me a code"
          variant="plain"
          isLoading={mailRequest.isPending}
          onPress={handleForgottenPassword}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.xxxl, paddingTop: spacing.xxl },
});
