import type { Profile } from '@food-journal/core';
import Calculator from 'lucide-react-native/icons/calculator';
import Sparkles from 'lucide-react-native/icons/sparkles';

/** Only a journaler has the AI coach. */
export function getSmartFeaturesRow(role: Profile['role']) {
  const subtitle = role === 'journaler' ? 'Photo recognition and AI coach' : 'Photo recognition';
  return { icon: Sparkles, title: 'Smart Features', subtitle };
}

export const MACROS_ROW = { icon: Calculator, tone: 'movement', title: 'Calories and macros' } as const;

export const AI_CONSENT_TEXT =
  'With Smart Features on, your meal photos are sent to Anthropic to recognise the food. When you write to the AI coach, Anthropic also receives your messages, your goals and up to 180 days of your journal, including glucose and strap data.';
