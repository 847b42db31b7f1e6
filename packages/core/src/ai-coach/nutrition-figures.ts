import { CONVERSATION_MESSAGE_COUNT } from './message.ts';
import { removeSentences } from './sentences.ts';
import { hasUnlabelledFigure, NUMBER } from './unlabelled-figures.ts';

const SMALL_NUMBER = String.raw`\b(?:zero|one|two|three|four|five|six|seven|eight|nine)`;
const ENERGY = String.raw`(?:\b|\d)(?:k?cals?|(?:kilo)?[ck]alor[ií]\w*|kj|kilojoules?)\b`;
const MACRO = String.raw`(?:prote[ií]nas?|prot[eé]ine?s?|carbs?|carbohydrates?|fats?|macros?|(?<!blood )sugars?|fibre|fiber)\b`;

const NUMBER_PATTERN = new RegExp(NUMBER, 'i');
const ENERGY_PATTERN = new RegExp(ENERGY, 'i');
const MACRO_PATTERN = new RegExp(String.raw`\b${MACRO}`, 'i');
const NUTRITION_TOPIC_PATTERN = new RegExp(
  String.raw`${ENERGY}|\b${MACRO}|\bnutrition|\bhow much energy (?:\w+ )?in\b`,
  'i',
);
const OTHER_TOPIC_PATTERN =
  /\b(?:water|dr[iau]nk|sleep|slept|glucose|blood sugar|streak|mood|energy|steps|how (?:long|often)|how many (?:days|times|meals))\b/i;
const QUANTITY_PATTERN = new RegExp(
  String.raw`(?:${NUMBER}|${SMALL_NUMBER})[\s-]*(?:(?:g|grams?|grammes?|oz|ounces?|per ?cent)\b(?<!fl oz)|%)`,
  'i',
);
// "Protein: 38", "protein came to about 38", "38 protein" and "38g P".
const ABBREVIATED_MACRO_PATTERN = new RegExp(
  String.raw`\b${MACRO}(?:\s*[:=]| was| were| is| came to| totalled| averaged)\s*(?:~|about |around |roughly )?\d|\d\s*${MACRO}|\d ?g [pcf]\b`,
  'i',
);

/**
 * Removes whole sentences, because a sentence without its figure is ungrammatical or misleading.
 * For a reply, `questions` holds the question that it answers and then the earlier ones, newest first.
 */
export function removeNutritionFigures(text: string, questions: readonly string[] = []): string {
  // The nutrient and its figure can be apart: "Plenty of protein. About 38 g." or "Calories?" "About 520."
  const topicText = `${findTopicQuestion(questions)}\n${text}`;
  const isAboutNutrition = NUTRITION_TOPIC_PATTERN.test(topicText);
  const isAboutMacro = MACRO_PATTERN.test(topicText);
  return removeSentences(text, (sentence) => {
    const plainSentence = sentence.replaceAll('*', '');
    return (
      (ENERGY_PATTERN.test(plainSentence) && NUMBER_PATTERN.test(plainSentence)) ||
      ABBREVIATED_MACRO_PATTERN.test(plainSentence) ||
      (isAboutMacro && QUANTITY_PATTERN.test(plainSentence)) ||
      (isAboutNutrition && hasUnlabelledFigure(plainSentence))
    );
  });
}

/** A question that names no quantity, such as "And dinner?", continues the topic of an earlier one. */
function findTopicQuestion(questions: readonly string[]): string {
  const topicQuestion = questions
    .slice(0, 1 + CONVERSATION_MESSAGE_COUNT)
    .find((question) => NUTRITION_TOPIC_PATTERN.test(question) || OTHER_TOPIC_PATTERN.test(question));
  return topicQuestion ?? '';
}
