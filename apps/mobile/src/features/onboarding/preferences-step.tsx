import { profileChangesSchema } from '@food-journal/core';
import { yupResolver } from '@hookform/resolvers/yup';
import { useRouter } from 'expo-router';
import { Controller, useForm } from 'react-hook-form';
import { Button } from '../../ui/button.tsx';
import { ListSection, SwitchRow } from '../../ui/list.tsx';
import { EmailNotice } from '../account/details/email-notice.tsx';
import { NameField } from '../account/details/name-field.tsx';
import { useProfile } from '../account/use-profile.ts';
import { useSaveProfile } from '../account/use-save-profile.ts';
import { useSignOut } from '../auth/use-sign-out.ts';
import { AI_CONSENT_TEXTS, getSmartFeaturesRow, MACROS_ROW } from '../settings/preference-rows.ts';
import { OnboardingStepScreen } from './onboarding-step.tsx';

const preferencesSchema = profileChangesSchema.pick(['displayName', 'showMacros', 'smartFeaturesEnabled']);
const NAME_PLACEHOLDERS = {
  journaler: 'Optional',
  client: 'As your coach knows you',
  coach: 'As your clients know you',
};

export function PreferencesStep() {
  const router = useRouter();
  const { displayName, role, showMacros, smartFeaturesEnabled } = useProfile();
  const saveProfile = useSaveProfile();
  const signOut = useSignOut();
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(preferencesSchema),
    defaultValues: { displayName, showMacros, smartFeaturesEnabled },
  });

  const handleContinue = handleSubmit((preferences) =>
    saveProfile(
      { ...preferences, hasAiConsent: preferences.smartFeaturesEnabled, onboardingStep: 'goals' },
      () => router.navigate('/onboarding/goals'),
    ),
  );

  return (
    <OnboardingStepScreen
      step="preferences"
      title="Make it yours"
      message="You can change any of this later in Settings."
      recordsConsent
      onContinue={() => void handleContinue()}
    >
      <NameField
        control={control}
        name="displayName"
        label="Your name"
        placeholder={NAME_PLACEHOLDERS[role]}
      />
      <ListSection
        footer={`${AI_CONSENT_TEXTS[role]} By continuing with Smart Features on, you agree to this.`}
      >
        <Controller
          control={control}
          name="smartFeaturesEnabled"
          render={({ field }) => (
            <SwitchRow {...getSmartFeaturesRow(role)} isOn={field.value === true} onChange={field.onChange} />
          )}
        />
      </ListSection>
      <ListSection>
        <Controller
          control={control}
          name="showMacros"
          render={({ field }) => (
            <SwitchRow
              {...MACROS_ROW}
              subtitle="Estimates, never targets"
              isOn={field.value === true}
              onChange={field.onChange}
            />
          )}
        />
      </ListSection>
      <EmailNotice />
      <Button label="Sign out" variant="plain" size="small" onPress={() => void signOut()} />
    </OnboardingStepScreen>
  );
}
