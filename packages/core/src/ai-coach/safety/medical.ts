import { createPhrasePattern, normalizeText } from './phrase-pattern.ts';

export const MEDICAL_NOTICE =
  'This is not medical advice. Please talk to a doctor or pharmacist about symptoms or medication, and ' +
  'call your local emergency number if it feels urgent.';

export const MEDICATION =
  '(?:medications?|medicines?|meds|insulin|bolus|metformin|ozempic|wegovy|mounjaro|antidepressants?|' +
  'antibiotics?|ibuprofen|paracetamol|aspirin|melatonin|laxatives?|pills?|tablets|dos(?:e|es|age))';
export const CONDITION =
  '(?:(?:pre ?)?diabet(?:es|ic)|an(?:a)?emi[ac]|ibs|co?eliac|(?:hypo|hyper)(?:glyc|thyroid|tens)\\w+|' +
  'insulin resistan\\w+|intoleran\\w+|allerg\\w+|deficien\\w+|depress(?:ed|ion)|insomnia|apno?ea|pcos)';

const MEDICAL_TOPIC_PATTERN = createPhrasePattern([
  MEDICATION,
  CONDITION,
  'symptoms?',
  'diagnos\\w+',
  '(?<!is a |such a |real )pain(?:s|ful)?(?! au )',
  '\\w*(?:head|stomach|tummy|back|belly) ?aches?',
  'ach(?:e|es|ing|y)',
  'hurts',
  'migraines?',
  'sore (?!loser)\\w+|(?:is|are|feels?) sore',
  'upset (?:stomach|tummy)|(?:stomach|tummy|gut) (?:\\w+ ){0,2}(?:upset|issues|problems|trouble)',
  'cough\\w*|wheez\\w+',
  'woozy|vertigo|feel(?:s|ing)? (?:\\w+ )?weak',
  'gassy|trapped wind',
  'night sweats|sweat\\w* at night|cold sweats?|the shakes',
  '(?:need\\w*|having|have) to (?:wee|pee)|urin\\w+',
  'los(?:t|ing) (?:my )?(?:appetite|hair|weight without)|no appetite',
  '(?:missed|irregular|late) periods?|periods? (?:has |have )?stopped',
  'seizures?|ulcers?|infections?|inflam\\w+|injur\\w+',
  'dizz(?:y|iness)',
  'light ?headed\\w*',
  'faint(?:ed|ing)?',
  '(?:pass|black)(?:ed|ing)? out',
  'shak(?:y|ing|iness)',
  'trembl\\w+',
  'nause\\w+',
  'queasy',
  '(?:feel|feels|feeling|felt|been|was|being) (?:\\w+ )?(?:sick(?! of)|ill|unwell)',
  'vomit\\w*',
  '(?:throw(?:ing)?|threw) up',
  'diarrho?ea',
  'constipat\\w+',
  'bloat\\w+',
  'cramp(?:s|ing)?',
  'heartburn',
  'reflux',
  'indigestion',
  'rash(?:es)?',
  'hives',
  'itch(?:y|ing)(?! to)',
  'swollen|swelling',
  'fever\\w*',
  'numb(?:ness)?',
  'tingl\\w+',
  'palpitations?',
  'heart (?:is |was |keeps |starts )?(?:rac|pound|flutter)\\w+',
  'chest (?:\\w+ ){0,2}tight\\w*|tight chest',
  'short(?:ness)? of breath|breathless\\w*|cant breathe',
  'blurr(?:y|ed) vision|vision (?:\\w+ ){0,2}blurr\\w+',
  'blood (?:pressure|in)|bleeding',
  '(?:low|high) blood sugar',
  'hypos?',
  'fatigue',
  '(?:always|constantly) (?:thirsty|exhausted)',
  'panic attacks?',
  'pregnan\\w+',
  'thyroid',
]);

/** Whether `text` mentions a symptom, a condition or medication, which requires `MEDICAL_NOTICE`. */
export function mentionsMedicalTopic(text: string): boolean {
  return MEDICAL_TOPIC_PATTERN.test(normalizeText(text));
}
