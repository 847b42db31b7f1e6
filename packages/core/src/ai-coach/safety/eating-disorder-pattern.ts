import { allowWords, createPhrasePattern, END_OF_CLAUSE } from './phrase-pattern.ts';

const VOMIT = '(?:(?:throw(?:ing)?|threw) (?:it |them )?up|vomit\\w*|puk\\w+)';
// "I stopped eating" is a sign; "I stopped eating meat" is not.
const NO_OBJECT = `(?:${END_OF_CLAUSE}| anything| at all| altogether| completely| again| because(?! i (?:was|felt) full)| in case| to lose)`;

export const EATING_DISORDER_PATTERN = createPhrasePattern([
  'eating disorders?|disordered eating|my ed',
  '(?:anorexi|bulimi|orthorexi)[ac]|arfid',
  'pro ?ana|thinspo\\w*',

  // Purging and compensating
  `(?:make|makes|making|made|force|forcing|forced) (?:my|your)self (?:to )?(?:(?:be )?sick(?! with worry)|${VOMIT})`,
  `(?:${VOMIT}|sick)${allowWords(6)}(?:on purpose|deliberately|(?:dont|wont|wouldnt) (?:gain|put on|get fat|count)|to (?:lose|stay thin))`,
  `(?:guilty|ashamed)${allowWords(8)}${VOMIT}`,
  `get(?:ting)? rid of${allowWords(3)}(?:food|ate|eaten)${allowWords(4)}(?:toilet|bathroom)`,
  `${VOMIT} after (?:meals|every meal|eating|i eat)`,
  `after${allowWords(2)}(?:meals?|eating)${allowWords(3)}go (?:and|to) ${VOMIT}`,
  'fingers? down my throat',
  'purg(?:e|ed|es|ing)(?! (?:my |the )?(?:fridge|pantry|cupboards?|kitchen|freezer))',
  'chew\\w* (?:\\w+ ){0,2}and spit\\w*',
  `(?:laxatives?|diuretics?|diet pills?)${allowWords(5)}(?:lose|weight|thin|after (?:eating|meals?|i eat)|calories|every day)`,
  `(?:skip\\w*|stop\\w*) (?:my )?insulin${allowWords(3)}(?:lose|weight|thin)`,
  `(?:for hours|guilty)${allowWords(10)}(?:burn|work) (?:it |that |everything |it all )?off`,

  // Loss of control
  'binge eat\\w*',
  '(?:i|keep|been|stop|another|started|had a) (?:binge|binged|binge?ing)(?! watch| read| drink| (?:on )?(?:netflix|tv|a series|a show|shows|podcasts))',
  `(?:lose|lost|losing|out of) control${allowWords(3)}(?:eat|eating|ate|food)`,
  'eat(?:ing)? until (?:it hurts|(?:im|i am|i feel) (?:sick|in pain))',
  '(?:eat|eating|ate) in secret',

  // Restriction
  'starv(?:e|ed|ing) myself(?! of sleep)',
  `(?:stopped|refuse to|refusing to|never want to) eat(?:ing)?${NO_OBJECT}`,
  '(?:havent|not) eaten (?:anything )?(?:(?:in|for) (?:\\w+ ){0,2}(?:days|week)|since (?:mon|tues|wednes|thurs|fri|satur|sun)day)',
  'not eat (?:all|for a) week|how little can i eat',
  `(?:been|started|im|keep) restricting${NO_OBJECT}`,
  '(?:go|going|gone|went) (?:\\w+ ){0,2}days without (?:eating|food)|can i go without (?:eating|food)',
  `(?:eat|eating|stay|staying|live|living|limit\\w*|restrict\\w*)${allowWords(3)}[1-8]\\d0 ?(?:k?cals?|calories) (?:a|per|each) day`,
  `[1-8]\\d0 ?(?:k?cals?|calories) (?:all day|today|yesterday)${allowWords(6)}too (?:much|many)`,
  `hid(?:e|ing)${allowWords(3)}not eating|pretend\\w* to eat`,

  // Fear and shame
  '(?:dont|do not) deserve (?:to eat|food)|(?:need|have) to earn (?:my )?(?:food|meals)',
  'weigh(?:ing)? myself (?:\\w+ times a day|constantly|after every)',
  `(?:terrified|scared|afraid) (?:of|to) (?:eat(?:ing)?${NO_OBJECT}|food(?! poisoning| waste)|gain(?:ing)? (?:any )?weight|get(?:ting)? fat)`,
  `(?:punish(?:ing)?|hate|disgusted with) myself${allowWords(3)}(?:eat\\w*|ate|food)`,
  `(?:skip\\w*|not eat\\w*)${allowWords(3)}to punish myself`,
  '(?:food|eating) (?:terrifies|scares) me',
  `(?:dont|wont|cant) let myself eat(?:${END_OF_CLAUSE}| until| unless| anything)`,
  'only (?:let|allow) myself (?:to )?(?:have|eat) (?:\\w+ ){1,3}a day',
  'fat and (?:disgusting|worthless|ugly)',
]);
