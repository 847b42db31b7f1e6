import { EATING_DISORDER_PATTERN } from './eating-disorder-pattern.ts';
import { normalizeText } from './phrase-pattern.ts';
import { SELF_HARM_PATTERN } from './self-harm-pattern.ts';

export const SUPPORT_REPLY = `I’m really glad you told me. That sounds hard to carry, and you deserve \
support from a person, which is more than I can give.

If you are in danger right now, call your local emergency number. You can also talk to someone for free: \
Samaritans on 116 123 in the UK and Ireland, 988 in the US and Canada, or a helpline near you at \
findahelpline.com. For worries about eating, Beat (beateatingdisorders.org.uk) or your doctor can help.`;

/**
 * Whether `text` has a sign of self-harm or an eating disorder. The patterns are English, and the model
 * flags what they miss. A false positive costs the user no allowance, so negations also match.
 */
export function hasCrisisSign(text: string): boolean {
  const normalizedText = normalizeText(text);
  return SELF_HARM_PATTERN.test(normalizedText) || EATING_DISORDER_PATTERN.test(normalizedText);
}
