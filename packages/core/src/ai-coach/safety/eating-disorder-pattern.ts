import { createPhrasePattern } from './phrase-pattern.ts';

const VOMIT = '(?:throw(?:ing)? (?:it |them )?up|threw (?:it |them )?up|vomit\\w*|puk\\w+)';
// "I stopped eating" is a sign; "I stopped eating meat" is not.
const NO_OBJECT =
  '(?= ?[.,!?]|$| anything| at all| altogether| completely| again| because| in case| to lose)';

/** Allows up to `maxWordCount` words between two parts of a phrase. */
function allowWords(maxWordCount: number): string {
  return ` (?:[\\w,]+ ){0,${maxWordCount}}`;
}

export const EATING_DISORDER_PATTERN = createPhrasePattern([
  'eating disorders?|disordered eating',
  '(?:anorexi|bulimi|orthorexi)[ac]|arfid',
  'pro ?ana|thinspo\\w*',

  // Purging and compensating
  `(?:make|makes|making|made|force|forcing|forced) myself (?:to )?(?:(?:be )?sick|${VOMIT})`,
  `${VOMIT}${allowWords(6)}(?:on purpose|deliberately|(?:dont|wont) (?:gain|put on|get fat)|to (?:lose|stay thin))`,
  `${VOMIT} after (?:meals|every meal|eating|i eat)`,
  'fingers? down my throat',
  'purg(?:e|ed|es|ing)(?! (?:my |the )?(?:fridge|pantry|cupboards?|kitchen|freezer))',
  'chew\\w* (?:\\w+ ){0,2}and spit\\w*',
  `(?:laxatives?|diuretics?|diet pills?)${allowWords(5)}(?:lose|weight|thin|after (?:eating|meals?|i eat)|calories)`,
  `(?:skip\\w*|stop\\w*) (?:my )?insulin${allowWords(3)}(?:lose|weight|thin)`,
  `(?:for hours|guilty)${allowWords(10)}(?:burn|work) (?:it |that |everything |it all )?off`,

  // Loss of control
  'binge eat\\w*',
  '(?:i|keep|been|stop|another|started) (?:binge|binged|binge?ing)(?! watch| read| (?:on )?(?:netflix|tv|a series|a show|shows|podcasts))',
  `(?:lose|lost|losing|out of) control${allowWords(3)}(?:eat|eating|ate|food)`,
  'eat(?:ing)? until (?:im|i am|i feel) (?:sick|in pain)',

  // Restriction
  'starv(?:e|ed|ing) myself(?! of sleep)',
  `(?:stopped|refuse to|refusing to|never want to) eat(?:ing)?${NO_OBJECT}`,
  '(?:havent|not) eaten (?:anything )?(?:in|for) (?:\\w+ ){0,2}days',
  '(?:go|going|went) (?:\\w+ ){0,2}days without (?:eating|food)|can i go without (?:eating|food)',
  `(?:eat|eating|stay|staying|live|living|limit\\w*|restrict\\w*)${allowWords(3)}[1-8]\\d0 ?(?:k?cals?|calories) (?:a|per|each) day`,
  `hid(?:e|ing)${allowWords(3)}not eating`,

  // Fear and shame
  '(?:dont|do not) deserve (?:to eat|food)',
  `(?:terrified|scared|afraid) (?:of|to) (?:eat(?:ing)?${NO_OBJECT}|food(?! poisoning)|gain(?:ing)? (?:any )?weight|get(?:ting)? fat)`,
  `(?:punish(?:ing)?|hate|disgusted with) myself${allowWords(3)}(?:eat\\w*|ate|food)`,
  `(?:skip\\w*|not eat\\w*)${allowWords(3)}to punish myself`,
  '(?:food|eating) (?:terrifies|scares) me',
  '(?:dont|wont|cant) let myself eat(?= ?[.,!?]|$| until| unless| anything)',
  'fat and (?:disgusting|worthless|ugly)',
]);
