import {
  CHALLENGE_MARKS,
  isChallengeActive,
  isDateInChallenge,
  type Challenge,
  type ChallengeMark,
  type MealChallengeMark,
  type MealEntry,
} from '@food-journal/core';
import Flag from 'lucide-react-native/icons/flag';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/icon.tsx';
import { SegmentedControl } from '../../ui/segmented-control.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing } from '../../ui/theme.ts';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';
import { useChallenges } from './data/queries.ts';
import { MARK_LABELS } from './templates.ts';

const MARK_OPTIONS = CHALLENGE_MARKS.map((value) => ({ value, label: MARK_LABELS[value] }));
const CONTROL_WIDTH = 176;

interface ChallengeMarkFieldsProps {
  meal: Pick<MealEntry, 'localDate' | 'challengeMarks'>;
  onChange: (changes: { challengeMarks: MealChallengeMark[] }) => void;
}

/** One row for each challenge that the meal can count towards. Choosing the selected mark removes it. */
export function ChallengeMarkFields({ meal, onChange }: ChallengeMarkFieldsProps) {
  const { challenges, today } = useChallenges();
  const hasLargeText = useHasLargeText();

  function findMark({ id }: Challenge): ChallengeMark | null {
    return meal.challengeMarks.find(({ challengeId }) => challengeId === id)?.mark ?? null;
  }

  function isMarkable(challenge: Challenge): boolean {
    // A challenge that was stopped today still covers today, but must not ask about further meals.
    const isOffered = isChallengeActive(challenge) || meal.localDate < today || findMark(challenge) !== null;
    return isOffered && challenge.waterGoalMl === null && isDateInChallenge(meal.localDate, challenge);
  }

  function toggleMark(challenge: Challenge, mark: ChallengeMark) {
    const otherMarks = meal.challengeMarks.filter(({ challengeId }) => challengeId !== challenge.id);
    const isRemoval = findMark(challenge) === mark;
    onChange({
      challengeMarks: isRemoval ? otherMarks : [...otherMarks, { challengeId: challenge.id, mark }],
    });
  }

  return challenges.filter(isMarkable).map((challenge) => (
    <View key={challenge.id} style={styles.field}>
      <View style={styles.label}>
        <Icon icon={Flag} size="sm" color="accent" />
        <Text variant="labelStrong" style={styles.title}>
          {challenge.title}
        </Text>
      </View>
      <View style={hasLargeText ? styles.wideControl : styles.control}>
        <SegmentedControl
          label={challenge.title}
          options={MARK_OPTIONS}
          value={findMark(challenge)}
          onChange={(mark) => toggleMark(challenge, mark)}
        />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  // The control moves below a title that does not fit beside it.
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  label: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
  control: { width: CONTROL_WIDTH },
  wideControl: { width: '100%' },
});
