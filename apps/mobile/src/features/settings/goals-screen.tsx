import { BackHeader } from '../../ui/header.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { useProfile } from '../account/use-profile.ts';
import { useSaveProfile } from '../account/use-save-profile.ts';
import { GoalGrid } from '../onboarding/goal-grid.tsx';

export function GoalsScreen() {
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  return (
    <Screen header={<BackHeader title="Goals" />}>
      <Text color="textSecondary">What would you like to notice? Pick as many as you like.</Text>
      <GoalGrid selectedGoals={profile.goals} onChange={(goals) => saveProfile({ goals })} />
    </Screen>
  );
}
