import type { ChallengeHistory, LocalDate } from '@food-journal/core';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import { ActionMenu } from '../../ui/action-menu.tsx';
import { Text } from '../../ui/text.tsx';
import { ChallengeCard } from './challenge-card.tsx';
import { useChallengeActions } from './data/use-challenge-actions.ts';
import type { ChallengeHistoryProps } from './history-grid.tsx';
import { TEMPLATE_APPEARANCES } from './templates.ts';
import { WaterGoalProgress } from './water-goal-progress.tsx';

/** An active challenge of the user, with its menu and, until it has a day, its instructions. */
export function OwnChallengeCard({ challenge, today, onOpenDay }: ChallengeHistoryProps) {
  const { stopChallenge } = useChallengeActions();
  const { title, waterGoalMl, days } = challenge;
  return (
    <ChallengeCard
      challenge={challenge}
      today={today}
      onOpenDay={onOpenDay}
      menu={
        <ActionMenu
          label={`Options for ${title}`}
          variant="plain"
          actions={[
            { label: 'Stop challenge', icon: CircleStop, onPress: () => void stopChallenge(challenge) },
          ]}
        />
      }
      footer={
        <>
          {waterGoalMl !== null && <WaterGoalProgress waterGoalMl={waterGoalMl} today={today} />}
          {Object.keys(days).length === 0 && (
            <Text variant="label" color="textSecondary">
              {getInstructions(challenge, today)}
            </Text>
          )}
        </>
      }
    />
  );
}

function getInstructions({ template, startedOn }: ChallengeHistory, today: LocalDate): string {
  const { instructions } = TEMPLATE_APPEARANCES[template];
  return startedOn < today ? `${instructions} Tap an earlier day to fill it in.` : instructions;
}
