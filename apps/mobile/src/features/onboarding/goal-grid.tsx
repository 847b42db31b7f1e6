import { GOALS, type Goal } from '@food-journal/core';
import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import Check from 'lucide-react-native/icons/check';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Leaf from 'lucide-react-native/icons/leaf';
import Moon from 'lucide-react-native/icons/moon';
import Smile from 'lucide-react-native/icons/smile';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';
import { TouchableCard } from '../../ui/card.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { Icon } from '../../ui/icon.tsx';
import { Text } from '../../ui/text.tsx';
import { radius, spacing, useColors, type Tone } from '../../ui/theme.ts';
import { useHasLargeText } from '../../ui/use-has-large-text.ts';

const GOAL_OPTIONS: Record<Goal, { label: string; icon: LucideIcon; tone: Tone }> = {
  energy: { label: 'Steadier energy', icon: Zap, tone: 'movement' },
  mindful_eating: { label: 'Eating more mindfully', icon: Leaf, tone: 'glucose' },
  sleep: { label: 'Better sleep', icon: Moon, tone: 'sleep' },
  mood: { label: 'Food and my mood', icon: Smile, tone: 'mood' },
  home_cooking: { label: 'Cooking at home', icon: CookingPot, tone: 'accent' },
  recovery: { label: 'Recovery after workouts', icon: Activity, tone: 'water' },
};

interface GoalGridProps {
  selectedGoals: readonly Goal[];
  onChange: (goals: Goal[]) => void;
}

export function GoalGrid({ selectedGoals, onChange }: GoalGridProps) {
  function toggleGoal(toggledGoal: Goal) {
    const otherGoals = selectedGoals.filter((goal) => goal !== toggledGoal);
    onChange(selectedGoals.includes(toggledGoal) ? otherGoals : [...otherGoals, toggledGoal]);
  }

  return (
    <View role="group" aria-label="Goals" style={styles.grid}>
      {GOALS.map((goal) => (
        <GoalCard
          key={goal}
          goal={goal}
          isSelected={selectedGoals.includes(goal)}
          onPress={() => toggleGoal(goal)}
        />
      ))}
    </View>
  );
}

function GoalCard({ goal, isSelected, onPress }: { goal: Goal; isSelected: boolean; onPress: () => void }) {
  const colors = useColors();
  const flexBasis = useHasLargeText() ? '100%' : '40%';
  const { label, icon, tone } = GOAL_OPTIONS[goal];
  return (
    <TouchableCard
      role="checkbox"
      aria-checked={isSelected}
      hasSelectionHaptic
      onPress={onPress}
      style={[styles.card, { flexBasis, borderColor: isSelected ? colors.accent : colors.surface }]}
    >
      <IconCircle icon={icon} tone={tone} />
      <Text variant="bodyStrong">{label}</Text>
      {isSelected && (
        <View style={[styles.check, { backgroundColor: colors.accent }]}>
          <Icon icon={Check} size="sm" color="onAccent" />
        </View>
      )}
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  card: { flexGrow: 1, gap: spacing.lg, minHeight: 136, borderWidth: 2 },
  check: {
    position: 'absolute',
    top: spacing.lg,
    right: spacing.lg,
    padding: spacing.xs,
    borderRadius: radius.full,
  },
});
