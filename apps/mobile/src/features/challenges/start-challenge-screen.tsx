import {
  getLocalDate,
  MAX_CHALLENGE_TITLE_LENGTH,
  newChallengeSchema,
  WATER_GOAL_RANGE_ML,
  type ChallengeTemplate,
} from '@food-journal/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { Button } from '../../ui/button.tsx';
import { FormTextField } from '../../ui/form-text-field.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/theme.ts';
import { convertToDeviceTime } from '../journal/entry-time.ts';
import { TimeChip } from '../journal/forms/time-chip.tsx';
import { useGuardedClose } from '../journal/forms/use-guarded-close.ts';
import { VolumeField } from '../journal/forms/volume-field.tsx';
import { useChallengeActions } from './data/use-challenge-actions.ts';
import { useOfferedTemplates } from './data/use-offered-templates.ts';
import { TEMPLATE_APPEARANCES } from './templates.ts';

const formSchema = newChallengeSchema.omit(['id', 'startedOn']);

export function StartChallengeScreen() {
  const params = useLocalSearchParams<{ template?: string }>();
  const template = useOfferedTemplates().find((name) => name === params.template);
  return template ? (
    <StartChallengeForm template={template} />
  ) : (
    <Redirect href="/insights?section=challenges" />
  );
}

function StartChallengeForm({ template }: { template: ChallengeTemplate }) {
  const { clock } = useDependencies();
  const { startChallenge } = useChallengeActions();
  const { name, instructions, icon, tone } = TEMPLATE_APPEARANCES[template];
  const [startTime, setStartTime] = useState(() => convertToDeviceTime(clock.getCurrentTime()));
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { template, title: template === 'custom' ? '' : name, waterGoalMl: null },
  });
  const closeForm = useGuardedClose(formState.isDirty);

  const submitForm = handleSubmit(async (fields) => {
    const startedOn = getLocalDate(startTime.occurredAt, startTime.utcOffsetMinutes);
    if (await startChallenge({ ...fields, startedOn })) closeForm();
  });

  function handleStart() {
    void submitForm();
  }

  return (
    <Sheet
      title={name}
      accessory={<IconCircle icon={icon} tone={tone} />}
      footer={<Button label="Start challenge" isLoading={formState.isSubmitting} onPress={handleStart} />}
    >
      <Text color="textSecondary">{instructions}</Text>
      {template === 'custom' && (
        <FormTextField
          control={control}
          name="title"
          label="Your habit"
          placeholder="Lunch away from my desk"
          maxLength={MAX_CHALLENGE_TITLE_LENGTH}
          returnKeyType="done"
          onSubmitEditing={handleStart}
          invalidMessage="Give your habit a name."
        />
      )}
      {template === 'water_goal' && (
        <Controller
          control={control}
          name="waterGoalMl"
          render={({ field, fieldState }) => (
            <VolumeField
              label="Amount each day"
              rangeMl={WATER_GOAL_RANGE_ML}
              value={field.value}
              isInvalid={fieldState.invalid}
              onChange={field.onChange}
              onSubmitEditing={handleStart}
            />
          )}
        />
      )}
      <View style={styles.startDate}>
        <Text variant="labelStrong">Starting from</Text>
        <TimeChip title="Start date" mode="date" value={startTime} onChange={setStartTime} />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  startDate: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
