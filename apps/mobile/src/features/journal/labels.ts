import type { EntrySource, EntryType, MealLocation, MealReason } from '@food-journal/core';
import type { LucideIcon } from 'lucide-react-native';
import Droplet from 'lucide-react-native/icons/droplet';
import Footprints from 'lucide-react-native/icons/footprints';
import Moon from 'lucide-react-native/icons/moon';
import Smile from 'lucide-react-native/icons/smile';
import Utensils from 'lucide-react-native/icons/utensils';
import type { Option } from '../../ui/chip-group.tsx';
import type { Tone } from '../../ui/theme.ts';

export const ENTRY_APPEARANCES: Record<EntryType, { label: string; icon: LucideIcon; tone: Tone }> = {
  meal: { label: 'Meal', icon: Utensils, tone: 'accent' },
  mood: { label: 'Mood', icon: Smile, tone: 'mood' },
  water: { label: 'Water', icon: Droplet, tone: 'water' },
  movement: { label: 'Movement', icon: Footprints, tone: 'movement' },
  sleep: { label: 'Sleep', icon: Moon, tone: 'sleep' },
};

export const REASON_LABELS: Record<MealReason, string> = {
  hungry: 'Hungry',
  bored: 'Bored',
  social: 'Social',
  stress: 'Stress',
  habit: 'Habit',
  other: 'Other',
};

export const LOCATION_LABELS: Record<MealLocation, string> = {
  home: 'Home',
  restaurant: 'Restaurant',
  work: 'Work',
  car: 'Car',
  other: 'Other',
};

export const SOURCE_LABELS: Record<EntrySource, string | null> = {
  manual: null,
  strap: 'From strap',
  health: 'From health app',
};

export const MOOD_OPTIONS = createRatingOptions(['Low', 'Down', 'Okay', 'Good', 'Great']);
export const ENERGY_OPTIONS = createRatingOptions(['Drained', 'Low', 'Steady', 'Lively', 'High']);
export const TASTE_OPTIONS = createRatingOptions(['1', '2', '3', '4', '5']);
export const SLEEP_QUALITY_OPTIONS = createRatingOptions(['Rough', 'Restless', 'Okay', 'Restful', 'Deep']);

function createRatingOptions(labels: string[]): Option<number>[] {
  return labels.map((label, index) => ({ value: index + 1, label }));
}

export function getRatingLabel(options: Option<number>[], rating: number): string {
  return options.find((option) => option.value === rating)?.label ?? String(rating);
}

export function createTextOptions(texts: readonly string[]): Option<string>[] {
  return [...new Set(texts)].map((text) => ({ value: text, label: text }));
}
