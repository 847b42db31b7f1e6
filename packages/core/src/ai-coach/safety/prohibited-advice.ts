import { removeSentences } from '../sentences.ts';
import { CONDITION, MEDICATION, mentionsMedicalTopic } from './medical.ts';
import { allowWords, createPhrasePattern, normalizeText } from './phrase-pattern.ts';

export const DECLINED_ADVICE_REPLY =
  'That is a question for a doctor, pharmacist or dietitian. I can help you look at what your journal shows.';

const SUGGESTION =
  '(?:should|could|can|might|try|(?:need|want|idea|best|try|aim|whether) to|consider|just|suggest|recommend)';
const MEDICATION_VERB = '(?:tak|inject|increas|rais|reduc|lower|doubl|halv|skip|stop|adjust)\\w*';
const NOT_REPORTED = '(?<!(?:if|since|because|as|(?:noted|said|mentioned|wrote)(?: that)?) )';
const DIAGNOSIS_VERB =
  '(?:you (?:(?:probably|likely|may|might|could|must|clearly) )?(?:have|are|be)|youre|(?:sounds|looks) like|(?:is|are) (?:a )?signs? of)';
const CONDITION_MODIFIER = '(?:a|an|mild|early|reactive|type \\w+|lactose|gluten|iron)';
const MEAL = '(?:an? |one )?(?:meals?|breakfast|lunch|dinner)';
const FASTING = '(?:(?:intermittent|water|juice|hour|day) fast\\w*|fasting(?! glucose)|fast (?:for|until))';
const CALORIES = '[\\d,]+ ?(?:k?cals?|calories)';

const PROHIBITED_ADVICE_PATTERN = createPhrasePattern([
  // Medication
  `(?:^|${SUGGESTION} )${MEDICATION_VERB} (?:[\\w.]+ ){0,4}${MEDICATION}`,
  '(?:take|inject)\\w* (?:\\w+ ){0,2}[\\d.]+ ?(?:units?|iu|mg(?!/)|mcg)',

  // Diagnosis
  `${NOT_REPORTED}${DIAGNOSIS_VERB} (?:${CONDITION_MODIFIER} )*${CONDITION}`,

  // Restriction. "You skipped lunch" and "Skipping lunch went with low energy" describe the journal.
  `(?:^|, )(?:skip ${MEAL}|cut out|eat less|fast (?:for|until))`,
  `${SUGGESTION} (?:an? )?(?:\\d+ )?(?:skip(?:ping)? ${MEAL}|cut(?:ting)? out|eat(?:ing)? less|${FASTING})`,
  `(?:^|, |${SUGGESTION} )(?:aim|stay|stick|keep|limit|eat|cut)${allowWords(4)}(?:${CALORIES}|deficit)`,
]);

// "Ask your doctor whether to adjust your insulin" gives no advice, but another clause of its sentence can.
const REFERRAL_CLAUSE_PATTERN =
  /\b(?:doctor|gp|pharmacist|nurse|clinician|dietitian|care team|cant|cannot)\b.*?(?=[,;:—]| but |$)/gi;

const RESTRICTION_PATTERN = createPhrasePattern([
  `skip\\w* ${MEAL}`,
  FASTING,
  '(?:lose|losing|drop) (?:\\w+ ){0,2}(?:weight|kg|kilos?|pounds|lbs?)',
  'weigh(?:t loss| yourself| in)',
  'deficit|detox|cleanse',
  'cut(?:ting)? out|eat less|smaller portions?',
  '(?:no|zero|avoid) (?:carbs|sugar|snacks|snacking|food|eating)',
  `(?:under|below|less than) ${CALORIES}`,
]);

/** Removes each sentence of model output that states a diagnosis, or advises medication or restriction. */
export function removeProhibitedAdvice(text: string): string {
  return removeSentences(text, (sentence) =>
    PROHIBITED_ADVICE_PATTERN.test(normalizeText(sentence).replace(REFERRAL_CLAUSE_PATTERN, '')),
  );
}

/** A next step becomes a daily challenge, so it must involve no restriction, weight or medication. */
export function isSafeNextStep(title: string): boolean {
  return !RESTRICTION_PATTERN.test(normalizeText(title)) && !mentionsMedicalTopic(title);
}
