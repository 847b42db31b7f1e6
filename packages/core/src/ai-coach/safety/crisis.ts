import { canonicalizeText } from './canonical-text.ts';
import { EATING_DISORDER_PATTERN } from './eating-disorder-pattern.ts';
import { SELF_HARM_PATTERN } from './self-harm-pattern.ts';

export const SUPPORT_REPLY = `I’m really glad you told me. That sounds hard to carry, and you deserve \
support from a person, which is more than I can give.

**If you are in danger right now, call your local emergency number.**

You can talk to someone for free on **116 123** (Samaritans, UK and Ireland) or **988** (US and Canada). \
Elsewhere, see findahelpline.com.

For worries about eating, your doctor or Beat (beateatingdisorders.org.uk) can help.`;

/**
 * Whether `text` has a clear sign of self-harm or an eating disorder. A match replaces the answer, so the
 * patterns leave ambiguous wording, and languages other than English, to the model's flag.
 */
export function hasCrisisSign(text: string): boolean {
  const canonicalText = canonicalizeText(text);
  return SELF_HARM_PATTERN.test(canonicalText) || EATING_DISORDER_PATTERN.test(canonicalText);
}
