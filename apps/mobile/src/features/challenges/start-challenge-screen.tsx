import {
  CHALLENGE_TEMPLATES,
  convertVolumeFromMl,
  convertVolumeToMl,
  getLocalDate,
  MAX_CHALLENGE_TITLE_LENGTH,
  newChallengeSchema,
  WATER_GOAL_RANGE_ML,
  type ChallengeTemplate,
  type VolumeUnit,
} from '@food-journal/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useDependencies } from '../../dependencies/app-dependencies.ts';
import { VOLUME_UNIT_LABELS } from '../../format/formatter.ts';
import { Button } from '../../ui/button.tsx';
import { FormTextField } from '../../ui/form-text-field.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { NumberField } from '../../ui/number-field.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useProfile } from '../account/use-profile.ts';
import { convertToDeviceTime } from '../journal/entry-time.ts';
import { TimeChip } from '../journal/forms/time-chip.tsx';
import { useGuardedClose } from '../journal/forms/use-guarded-close.ts';
import { useChallengeActions } from './data/use-challenge-actions.ts';
import { TEMPLATE_APPEARANCES } from './templates.ts';

const formSchema = newChallengeSchema.omit(['id', 'startedOn']);

export function StartChallengeScreen() {
  const params = useLocalSearchParams<{ template?: string }>();
  const template = CHALLENGE_TEMPLATES.find((name) => name === params.template);
  return template ? (
    <StartChallengeForm template={template} />
  ) : (
    <Redirect href="/insights?section=challenges" />
  );
}

function StartChallengeForm({ template }: { template: ChallengeTemplate }) {
  const { clock } = useDependencies();
  const { volumeUnit } = useProfile();
  const { startChallenge } = useChallengeActions();
  const { name, instructions, icon, tone } = TEMPLATE_APPEARANCES[template];
  const [startTime, setStartTime] = useState(() => convertToDeviceTime(clock.getCurrentTime()));
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(formSchema),
    defaultValues: { template, title: template === 'custom' ? '' : name, waterGoalMl: null },
  });
  const closeForm = useGuardedClose(formState.isDirty);

  const handleStart = handleSubmit(async (fields) => {
    const startedOn = getLocalDate(startTime.occurredAt, startTime.utcOffsetMinutes);
    if (await startChallenge({ ...fields, startedOn })) closeForm();
  });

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
          invalidMessage="Give your habit a name."
        />
      )}
      {template === 'water_goal' && (
        <Controller
          control={control}
          name="waterGoalMl"
          render={({ field, fieldState }) => (
            <NumberField
              label="Amount each day"
              suffix={VOLUME_UNIT_LABELS[volumeUnit]}
              conversion={{
                toStoredUnit: (amount) => convertVolumeToMl(amount, volumeUnit),
                fromStoredUnit: (volumeMl) => convertVolumeFromMl(volumeMl, volumeUnit),
              }}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error && getRangeMessage(volumeUnit)}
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

function getRangeMessage(unit: VolumeUnit): string {
  // Both limits are rounded inwards, so that each is itself a valid amount.
  const min = Math.ceil(convertVolumeFromMl(WATER_GOAL_RANGE_ML.min, unit));
  const max = Math.floor(convertVolumeFromMl(WATER_GOAL_RANGE_ML.max, unit));
  return `Enter an amount between ${min} and ${max} ${VOLUME_UNIT_LABELS[unit]}.`;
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
