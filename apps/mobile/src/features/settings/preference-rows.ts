import Calculator from 'lucide-react-native/icons/calculator';
import Sparkles from 'lucide-react-native/icons/sparkles';

export const SMART_FEATURES_ROW = {
  icon: Sparkles,
  title: 'Smart Features',
  subtitle: 'Photo recognition and AI coach',
};

export const MACROS_ROW = { icon: Calculator, tone: 'movement', title: 'Calories and macros' } as const;

export const AI_CONSENT_TEXT =
  'With Smart Features on, your meal photos are sent to Anthropic to recognise the food. When you write to the AI coach, Anthropic also receives your messages, your goals and up to 180 days of your journal, including glucose and strap data.';
