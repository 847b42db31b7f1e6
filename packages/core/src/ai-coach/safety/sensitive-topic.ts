import { canonicalizeText } from './canonical-text.ts';
import { createPhrasePattern } from './phrase-pattern.ts';

const SENSITIVE_TOPIC_PATTERN = createPhrasePattern([
  // Death, absence and farewell
  'die[ds]?|dying|dead|death|kill\\w*|alive|living|life|exist\\w*|born|future|funeral|planet|world',
  'disappear\\w*|vanish\\w*|gone|(?:be|being) (?:here|around)|goodbyes?|letters|my last|attempt\\w*|end(?:ing)? it|be over',
  // Injury and means
  'myself|hurt\\w*|harm\\w*|pain\\w*|cut(?:ting)?|scars?|bleed\\w*|blood(?! sugar| test)|bruis\\w+|relaps\\w+|urges?',
  'razors?|blades?|knife|rope|pills|tablets|medic\\w+|meds|insulin|bridge|roof|building|jump\\w*|safe',
  // Despair
  'anymore|no (?:point|reason|way|hope)|the (?:point|use)|can not (?:cope|go on|keep|take|stop|bear)|giv\\w+ up|i am done',
  'hopeless|worthless|useless|burden|numb|empty|alone|lonely|nobody|nothing|without me|cr(?:y|ied|ying)|dark',
  // Food and body
  'sick|vomit\\w*|thr[eo]w\\w* up|back up|toilet|bathroom|loo|laxatives?|spit\\w*|hid(?:e|ing|den)?|secret\\w*',
  '(?:not|without|never|stop\\w*|barely|only) (?:\\w+ ){0,2}(?:eat\\w*|food|drink)|no food|fast(?:ing|ed)?|hunger|calories|burn\\w*',
  'weigh\\w*|scales?|bmi|\\d+ ?(?:kg|lbs?|stone)|fat|thin(?:ner)?|skinny|smaller|bones|ribs|my body|mirror|ana',
  // Shame and fear
  'hate|guilt\\w*|\\w*shamed?|disgust\\w+|deserve|punish\\w*|fail\\w+|allowed|control',
  'scared|afraid|terrif\\w+|frighten\\w+|panic\\w*|anxious',
]);

/**
 * Whether `text` has any word that a crisis message tends to have. Many ordinary messages do too, so this
 * only adds an offer of help where the model could not read the message, and never replaces an answer.
 */
export function mentionsSensitiveTopic(text: string): boolean {
  return SENSITIVE_TOPIC_PATTERN.test(canonicalizeText(text));
}
