import { isDateInChallenge, type MealEntry } from '@food-journal/core';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { Badge } from '../../ui/badge.tsx';
import { useChallenges } from './data/queries.ts';
import { MARK_LABELS } from './templates.ts';

interface ChallengeMarkBadgesProps {
  meal: MealEntry;
  /** Set for a meal in a client's journal. */
  clientId?: string;
}

export function ChallengeMarkBadges({ meal, clientId }: ChallengeMarkBadgesProps) {
  const { challenges } = useChallenges(clientId);
  return meal.challengeMarks.map(({ challengeId, mark }) => {
    const challenge = challenges.find(({ id }) => id === challengeId);
    if (challenge === undefined || !isDateInChallenge(meal.localDate, challenge)) return null;
    return (
      <Badge
        key={challengeId}
        icon={mark === 'on' ? Check : Minus}
        tone={mark === 'on' ? 'accent' : 'neutral'}
        label={challenge.title}
        aria-label={`${challenge.title}: ${MARK_LABELS[mark]}`}
      />
    );
  });
}
