import { ONBOARDING_STEPS, type OnboardingStep } from '@food-journal/core';
import { Redirect, useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button.tsx';
import { BackHeader } from '../../ui/header.tsx';
import { Introduction } from '../../ui/introduction.tsx';
import { Screen } from '../../ui/screen.tsx';
import { radius, sizes, spacing, useColors } from '../../ui/theme.ts';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { useProfile } from '../account/use-profile.ts';

const VISIBLE_STEPS = ONBOARDING_STEPS.filter((step) => step !== 'complete');

/** Opens the step that the user reached last, on this device or another. */
export function OnboardingRedirect() {
  return <Redirect href={`/onboarding/${useProfile().onboardingStep}`} />;
}

interface OnboardingStepScreenProps {
  step: Exclude<OnboardingStep, 'complete'>;
  title: string;
  message: string;
  /** Whether continuing agrees to text in `children`. */
  recordsConsent?: boolean;
  onContinue: () => void;
  children: ReactNode;
}

export function OnboardingStepScreen({
  step,
  title,
  message,
  recordsConsent = false,
  onContinue,
  children,
}: OnboardingStepScreenProps) {
  const router = useRouter();
  const hasLargeText = useHasLargeText();
  const stepIndex = VISIBLE_STEPS.indexOf(step);
  const previousStep = VISIBLE_STEPS[stepIndex - 1];
  const progress = <StepProgress stepIndex={stepIndex} />;

  // A resumed onboarding has no history, and dismissTo then replaces the screen.
  const header = previousStep ? (
    <BackHeader onBack={() => router.dismissTo(`/onboarding/${previousStep}`)}>{progress}</BackHeader>
  ) : (
    <View style={styles.firstHeader}>{progress}</View>
  );

  // With large text the button follows the content, so that nobody consents to text that is still off screen.
  const isButtonInline = recordsConsent && hasLargeText;
  const continueButton = <Button label="Continue" onPress={onContinue} />;

  return (
    <Screen header={header} footer={isButtonInline ? undefined : continueButton}>
      <Introduction title={title} message={message} />
      {children}
      {isButtonInline && continueButton}
    </Screen>
  );
}

function StepProgress({ stepIndex }: { stepIndex: number }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={`Step ${stepIndex + 1} of ${VISIBLE_STEPS.length}`}
      style={styles.progress}
    >
      {VISIBLE_STEPS.map((step, index) => (
        <View
          key={step}
          style={[styles.segment, { backgroundColor: index <= stepIndex ? colors.accent : colors.border }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  firstHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.screenMargin,
  },
  progress: { flex: 1, flexDirection: 'row', gap: spacing.sm },
  segment: { flex: 1, height: spacing.xs, borderRadius: radius.full },
});
