import { ListSection } from '../../ui/list.tsx';
import { useIsCompactWindow } from '../../ui/use-is-compact-window.ts';
import { useSaveProfile } from '../account/use-save-profile.ts';
import { HealthStoreRow } from '../glucose/settings/health-store-row.tsx';
import { StrapRow } from '../strap/strap-row.tsx';
import { DayIllustration } from './day-illustration.tsx';
import { OnboardingStepScreen } from './onboarding-step.tsx';

export function ConnectionsStep() {
  const saveProfile = useSaveProfile();
  const isCompactWindow = useIsCompactWindow();
  return (
    <OnboardingStepScreen
      step="connections"
      title="See the whole picture"
      message="Wear a glucose monitor or a strap? See your readings, workouts and sleep beside your meals."
      onContinue={() => saveProfile({ onboardingStep: 'complete' })}
    >
      {!isCompactWindow && <DayIllustration />}
      <ListSection footer="Both are optional. You can connect them later in Settings.">
        <HealthStoreRow />
        <StrapRow />
      </ListSection>
    </OnboardingStepScreen>
  );
}
