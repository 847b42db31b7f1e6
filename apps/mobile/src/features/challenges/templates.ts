import type { ChallengeMark, ChallengeTemplate } from '@food-journal/core';
import type { LucideIcon } from 'lucide-react-native';
import Carrot from 'lucide-react-native/icons/carrot';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Droplet from 'lucide-react-native/icons/droplet';
import Pencil from 'lucide-react-native/icons/pencil';
import type { Tone } from '../../ui/theme.ts';

interface TemplateAppearance {
  name: string;
  summary: string;
  /** Explains what makes a day on track. */
  instructions: string;
  icon: LucideIcon;
  tone: Tone;
}

export const TEMPLATE_APPEARANCES: Record<ChallengeTemplate, TemplateAppearance> = {
  home_cooking: {
    name: 'Home cooking',
    summary: 'Meals you make yourself',
    instructions: 'When you log a meal that you cooked, mark it as on track. Any meal can stay unmarked.',
    icon: CookingPot,
    tone: 'accent',
  },
  more_veg: {
    name: 'More veg',
    summary: 'Something from the garden',
    instructions: 'When you log a meal with some veg in it, mark it as on track. Any meal can stay unmarked.',
    icon: Carrot,
    tone: 'mood',
  },
  water_goal: {
    name: 'Water goal',
    summary: 'An amount you choose',
    instructions: 'A day is on track once the water you log adds up to your amount.',
    icon: Droplet,
    tone: 'water',
  },
  custom: {
    name: 'Your own',
    summary: 'Name a small habit',
    instructions:
      'When you log a meal that fits your habit, mark it as on track. Any meal can stay unmarked.',
    icon: Pencil,
    tone: 'sleep',
  },
};

export const MARK_LABELS: Record<ChallengeMark, string> = { on: 'On track', off: 'Off track' };
