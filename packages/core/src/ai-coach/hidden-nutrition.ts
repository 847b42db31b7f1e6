import { EMPTY_NUTRITION } from '../journal/entry-rules.ts';
import type { AiCoachReply } from './message.ts';
import { removeSentences } from './sentences.ts';

export const HIDDEN_NUTRITION_REPLY =
  'This answer was about calories or macros, which you have hidden. You can show them in Settings.';

const NUMBER = String.raw`(?:\d|\b(?:ten|eleven|twelve|\w+teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundreds?|thousands?)\b)`;
const SMALL_NUMBER = String.raw`\b(?:zero|one|two|three|four|five|six|seven|eight|nine)`;
const MACRO = String.raw`(?:prote[ií]nas?|prot[eé]ine?s?|carbs?|carbohydrates?|fats?|macros?|(?<!blood )sugars?|fibre|fiber)\b`;

const NUMBER_PATTERN = new RegExp(NUMBER, 'i');
const ENERGY_PATTERN = /(?:\b|\d)(?:k?cals?|(?:kilo)?[ck]alor[ií]\w*|kj|kilojoules?)\b/i;
const MACRO_PATTERN = new RegExp(String.raw`\b${MACRO}`, 'i');
const QUANTITY_PATTERN = new RegExp(
  String.raw`(?:${NUMBER}|${SMALL_NUMBER})[\s-]*(?:(?:g|grams?|grammes?|oz|ounces?|per ?cent)\b(?<!fl oz)|%)`,
  'i',
);
// "Protein: 38", "protein came to about 38", "38 protein" and "38g P".
const ABBREVIATED_MACRO_PATTERN = new RegExp(
  String.raw`\b${MACRO}(?:\s*[:=]| was| were| is| came to| totalled| averaged)\s*(?:~|about |around |roughly )?\d|\d\s*${MACRO}|\d ?g [pcf]\b`,
  'i',
);

/** Removes whole sentences, because a sentence without its figure is ungrammatical or misleading. */
export function removeNutritionFigures(text: string): string {
  // The macro and its quantity can be in different sentences: "Plenty of protein. About 38 g."
  const mentionsMacro = MACRO_PATTERN.test(text);
  return removeSentences(text, (sentence) => {
    const plainSentence = sentence.replaceAll('*', '');
    return (
      (ENERGY_PATTERN.test(plainSentence) && NUMBER_PATTERN.test(plainSentence)) ||
      (mentionsMacro && QUANTITY_PATTERN.test(plainSentence)) ||
      ABBREVIATED_MACRO_PATTERN.test(plainSentence)
    );
  });
}

/** Applied when a reply is read, not when it is stored, so that it covers replies from before the setting changed. */
export function hideReplyNutrition(reply: AiCoachReply): AiCoachReply {
  return {
    ...reply,
    body: removeNutritionFigures(reply.body) || HIDDEN_NUTRITION_REPLY,
    nextStep: removeNutritionFigures(reply.nextStep ?? '') || null,
    citedEntries: reply.citedEntries.map((entry) =>
      entry.type === 'meal' ? { ...entry, ...EMPTY_NUTRITION } : entry,
    ),
  };
}
