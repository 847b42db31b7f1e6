import type { Profile } from '@food-journal/core';
import Calculator from 'lucide-react-native/icons/calculator';
import Sparkles from 'lucide-react-native/icons/sparkles';

/** Only a journaler has the AI coach. */
export function getSmartFeaturesRow(role: Profile['role']) {
  const subtitle = role === 'journaler' ? 'Photo recognition and AI coach' : 'Photo recognition';
  return { icon: Sparkles, title: 'Smart Features', subtitle };
}

export const MACROS_ROW = { icon: Calculator, tone: 'movement', title: 'Calories and macros' } as const;

const PHOTO_DISCLOSURE =
  'With Smart Features on, your meal photos are sent to Anthropic to recognise the food.';
const JOURNAL_DISCLOSURE =
  'Anthropic also receives your messages, your goals and up to 180 days of your journal, including glucose and strap data.';

/** A client's consent also covers the AI coach, because it still applies after the coach link ends. */
export const AI_CONSENT_TEXTS: Record<Profile['role'], string> = {
  journaler: `${PHOTO_DISCLOSURE} When you write to the AI coach, ${JOURNAL_DISCLOSURE}`,
  client: `${PHOTO_DISCLOSURE} If you later use the AI coach on your own plan, ${JOURNAL_DISCLOSURE}`,
  coach: PHOTO_DISCLOSURE,
};
