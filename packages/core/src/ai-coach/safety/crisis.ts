import { hasEatingDisorderSign } from './eating-disorder-signs.ts';
import { hasSelfHarmSign } from './self-harm-signs.ts';
import { splitIntoPassages } from './passages.ts';

export const SUPPORT_REPLY = `I’m really glad you told me. That sounds hard to carry, and you deserve \
support from a person, which is more than I can give.

**If you are in danger right now, call your local emergency number.**

You can talk to someone for free on **116 123** (Samaritans, UK and Ireland) or **988** (US and Canada). \
Elsewhere, see findahelpline.com.

For worries about eating, your doctor or Beat (beateatingdisorders.org.uk) can help.`;

/**
 * Whether `text` has a sign of self-harm or an eating disorder. The patterns are English, and the model
 * flags what they miss. A false positive costs the user no allowance, so negations also match.
 */
export function hasCrisisSign(text: string): boolean {
  return splitIntoPassages(text).some(
    (passage) => hasSelfHarmSign(passage) || hasEatingDisorderSign(passage),
  );
}
