import type { Goal } from '@food-journal/core';
import type { LucideIcon } from 'lucide-react-native';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import Smile from 'lucide-react-native/icons/smile';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Utensils from 'lucide-react-native/icons/utensils';
import Zap from 'lucide-react-native/icons/zap';
import { StyleSheet, View } from 'react-native';
import { TouchableCard } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { IconCircle } from '../../ui/icon-circle.tsx';
import { Text } from '../../ui/text.tsx';
import { spacing, type Tone } from '../../ui/theme.ts';
import { useProfile } from '../account/use-profile.ts';

const PROMPT_COUNT = 3;
const DEFAULT_GOALS: Goal[] = ['energy', 'sleep', 'mood'];

const PROMPTS: Record<Goal, { question: string; icon: LucideIcon; tone: Tone }> = {
  energy: { question: 'Why do I run out of energy in the afternoon?', icon: Zap, tone: 'movement' },
  mindful_eating: { question: 'When do I eat without being hungry?', icon: Utensils, tone: 'accent' },
  sleep: { question: 'What goes with my best nights of sleep?', icon: Moon, tone: 'sleep' },
  mood: { question: 'What do my good days have in common?', icon: Smile, tone: 'mood' },
  home_cooking: { question: 'How do I feel after cooking at home?', icon: CookingPot, tone: 'glucose' },
  recovery: { question: 'How am I recovering after workouts?', icon: Footprints, tone: 'water' },
};

interface SuggestedPromptsProps {
  isDisabled: boolean;
  onSelect: (question: string) => void;
}

export function SuggestedPrompts({ isDisabled, onSelect }: SuggestedPromptsProps) {
  const { goals } = useProfile();
  const prompts = [...new Set([...goals, ...DEFAULT_GOALS])]
    .slice(0, PROMPT_COUNT)
    .map((goal) => PROMPTS[goal]);

  return (
    <EmptyState
      icon={Sparkles}
      title="What would you like to understand?"
      message="The AI coach reads up to six months of your journal to answer."
    >
      <View style={styles.prompts}>
        {prompts.map(({ question, icon, tone }) => (
          <TouchableCard
            key={question}
            isDisabled={isDisabled}
            onPress={() => onSelect(question)}
            style={styles.prompt}
          >
            <IconCircle icon={icon} tone={tone} size="sm" />
            <Text variant="labelStrong" style={styles.question}>
              {question}
            </Text>
          </TouchableCard>
        ))}
      </View>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  prompts: { alignSelf: 'stretch', gap: spacing.sm },
  prompt: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.md },
  question: { flex: 1 },
});
