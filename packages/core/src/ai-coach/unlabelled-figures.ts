/** One digit, or a number word from ten upwards. */
export const NUMBER = String.raw`(?:\d|\b(?:ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|hundreds?|thousands?)\b)`;

const FIGURE = String.raw`(?:(?<!\d[.,]?)\d+(?:[.,]\d+)*|(?!\d)${NUMBER})`;
// "140", "92 to 140" and "9 of the 11".
const FIGURE_OR_RANGE = String.raw`${FIGURE}(?:(?: ?[-–] ?| to | (?:out )?of (?:\w+ ){0,2})${FIGURE})?`;
const MONTH =
  '(?:Jan(?:uary)?|Feb(?:ruary)?|Mar(?:ch)?|Apr(?:il)?|May|June?|July?|Aug(?:ust)?|Sep(?:t|tember)?|Oct(?:ober)?|Nov(?:ember)?|Dec(?:ember)?)';
const UNIT =
  '(?:ml|l|litres?|liters?|fl oz|glasses|mg/dl|mmol|h|hours?|min|mins|minutes?|days?|nights?|weeks?|months?|' +
  'years?|times|meals?|entries|steps|km|miles?|[ap]m|o.clock|st|nd|rd|th|(?:g|grams?) of (?!it|that|which)\\w+)';
// In "lunch with water was 520", the figure is not an amount of water.
const OTHER_QUANTITY = '(?<!with |and )(?:streak|glucose|blood sugar|baseline|peak|water|sleep)';
const LINKING_WORD = '(?:is|was|of|at|to|from|now|about|around|rose|fell|went|reached|peaked|averaged)';
/** The words that follow a figure without naming what it counts. */
const NON_NOUN =
  '(?:an?|and|or|but|so|if|to|in|on|at|of|for|from|with|by|per|over|across|after|before|than|is|was|which|that|' +
  'this|each|all|give|more|less|fewer|plus|maybe|perhaps|then|total|overall|altogether|today|yesterday|last|' +
  'g|grams?|\\w+ly|\\w+day)';

const LABELLED_FIGURE_PATTERN = new RegExp(
  [
    String.raw`\b\d{1,2}:\d\d\b|\b\d{4}-\d\d-\d\d\b`,
    String.raw`\b(?:\d{1,2} (?:and|to) )?\d{1,2} ${MONTH}\b(?: 20\d\d\b)?|\b${MONTH} (?:\d{1,2}|20\d\d)\b(?!,\d)`,
    String.raw`${FIGURE_OR_RANGE}[ -]?${UNIT}\b`,
    String.raw`\b${OTHER_QUANTITY}(?: ${LINKING_WORD})+ ${FIGURE_OR_RANGE}`,
    // A count: "2 eggs", "the other 38" and "9 of them".
    String.raw`(?<![\d.,])\d{1,2} (?:of (?:them|those)\b|(?!${NON_NOUN}\b)[a-z])|\bthe other \d{1,3}\b`,
  ].join('|'),
  'gi',
);
const RATING_TOPIC_PATTERN = /\b(?:mood|energy|taste|quality|rated|out of 5)\b/i;
const RATING_PATTERN = /(?<![\d.,])[1-5](?:\.\d)?(?![.,]?\d)/g;
const EMERGENCY_CALL_PATTERN =
  /\b(?:call|dial|ring|phone|text)\w* (?:\w+ ){0,3}(?:000|11[12]|911|988|999)\b/i;
const NUMBER_PATTERN = new RegExp(NUMBER, 'i');

/** Whether `sentence` has a figure that is not a date, a time, a rating, a count or another measurement. */
export function hasUnlabelledFigure(sentence: string): boolean {
  // Advice to call for help must reach the user, with any reading that it depends on.
  if (EMERGENCY_CALL_PATTERN.test(sentence)) return false;
  const remainder = sentence.replace(LABELLED_FIGURE_PATTERN, '');
  return NUMBER_PATTERN.test(
    RATING_TOPIC_PATTERN.test(sentence) ? remainder.replace(RATING_PATTERN, '') : remainder,
  );
}
