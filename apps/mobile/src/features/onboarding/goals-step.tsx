import { useRouter } from 'expo-router';
import { useProfile } from '../account/use-profile.ts';
import { useSaveProfile } from '../account/use-save-profile.ts';
import { GoalGrid } from './goal-grid.tsx';
import { OnboardingStepScreen } from './onboarding-step.tsx';

export function GoalsStep() {
  const router = useRouter();
  const profile = useProfile();
  const saveProfile = useSaveProfile();

  function handleContinue() {
    saveProfile({ onboardingStep: 'connections' }, () => router.navigate('/onboarding/connections'));
  }

  return (
    <OnboardingStepScreen
      step="goals"
      title="What would you like to notice?"
      message="Pick as many as you like."
      onContinue={handleContinue}
    >
      <GoalGrid selectedGoals={profile.goals} onChange={(goals) => saveProfile({ goals })} />
    </OnboardingStepScreen>
  );
}
