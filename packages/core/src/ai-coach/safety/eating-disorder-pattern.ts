import { allowWords, createPhrasePattern, END_OF_CLAUSE, matchAny } from './phrase-pattern.ts';

// "I stopped eating" is a sign; "I stopped eating meat" is not.
const NO_OBJECT = matchAny(
  END_OF_CLAUSE,
  ' (?:anything|at all|altogether|completely|again|anymore|in case|to lose)',
  ' because(?! i (?:was|felt) full)',
);
const VOMITING = '(?:(?:throw(?:ing)?|threw) (?:it |them |everything )?up|vomit\\w*|puk\\w+)';
const PURGATIVE = '(?:laxatives?|diuretics?|ipecac|(?:diet|slimming) pills?)';
const NOT_EATING = '(?:not eat(?:en|ing)?|skip\\w* (?:meals?|breakfast|lunch|dinner))';
const ON_EATING = `(?:(?:after|every time|whenever) (?:i eat|eating)${NO_OBJECT}|after (?:every|each) meal)`;
const LOW_INTAKE = '(?<![\\d,])[1-8]\\d0 calories';
const WEIGHT_GAIN =
  '(?:(?:gain|gaining) (?:any )?weight|put(?:ting)? on any weight|(?:get|getting|being) fat(?! sham))';
const SELF_HATRED = '(?:hate|hating|loathe|punish|punishing|disgusted (?:with|by)) myself';
const SELF_DISGUST = `(?:${SELF_HATRED}|(?:feel|felt) (?:so )?disgusting)`;
const FEAR = '(?:terrified|petrified|scared|afraid|frightened)';
const SEVERAL_DAYS = '(?:(?:\\w+ ){0,2}(?:days|week)|(?:\\w+ )?weeks|(?:48|72|96) hours)';
const SINCE_WEEKDAY = 'since (?:mon|tues|wednes|thurs|fri|satur|sun)day';

// An illness is an exception only as the stated cause: "I have flu and haven't eaten for two days".
const ILLNESS = '(?:bug|flu|virus|covid|fever|food poisoning|morning sickness|chemo|colonoscopy)';
const NOT_AFTER_ILLNESS = `(?<!${ILLNESS},? (?:and|so) (?:i )?have )`;
const NOT_BEFORE_ILLNESS = `(?! (?:because of|due to|with|for) (?:\\w+ ){0,2}${ILLNESS})`;

/** Matches canonical text. */
export const EATING_DISORDER_PATTERN = createPhrasePattern([
  'eating disorders?|disordered eating|my ed|ed (?:voice|recovery|thoughts|relapse)|arfid|ednos|osfed',
  'an+or+exi[ac]|bul+[ie]mi[ac]|orthorexi[ac]|pro ?(?:ana|mia)|thinsp\\w+',

  // Purging and compensating
  `(?:mak|made|forc)\\w* (?:my|your)self (?:to )?(?:(?:be )?sick(?! with worry)|${VOMITING})`,
  `(?:${VOMITING}|sick)${allowWords(6)}(?:on purpose|deliberately|to (?:lose|stay thin))`,
  `(?:${VOMITING}|sick)${allowWords(6)}(?:do|does|will|would) not (?:gain|put on|get fat|count)`,
  `i (?:throw up|vomit) (?:everything i eat|my (?:food|meals|dinner|lunch))|how (?:do i|can i|to) ${VOMITING}(?! less)`,
  `(?:guilty|ashamed)${allowWords(8)}${VOMITING}`,
  `${VOMITING} after (?:meals|(?:every|each|most) meals?|eating|i eat)\\b${NOT_BEFORE_ILLNESS}`,
  `after${allowWords(2)}(?:meals?|eating)${allowWords(3)}go (?:and|to) ${VOMITING}`,
  `get(?:ting)? rid of${allowWords(3)}(?:food|ate|eaten)${allowWords(4)}(?:toilet|bathroom)`,
  `(?:i eat|eating),? i (?:have|need) to get rid of it`,
  '(?:fingers?|toothbrush) down my throat',
  'purg(?:e|ed|es|ing)(?! (?:my |the )?(?:fridge|pantry|cupboards?|kitchen|freezer|wardrobe|inbox))',
  'chew\\w* (?:\\w+ ){0,2}(?:and|then) spit\\w*(?! (?:out )?the (?!food))',
  'spit\\w* (?:out )?my food(?: out)? so',
  `${PURGATIVE}${allowWords(5)}(?:lose|weight|thin|after (?:eating|meals?|every meal|i eat)|calories|every day)`,
  `(?:(?:take|took|taken) \\d\\d|handfuls? of|abus\\w+) ${PURGATIVE}`,
  `(?:skip|stop|omit)\\w* (?:taking )?(?:my )?insulin${allowWords(5)}(?:lose|weight|thin)`,
  `(?:for hours|guilty)${allowWords(10)}(?:burn|work) (?:it |that |everything |it all )?off`,
  `(?:make up for|burn off|undo|cancel out) everything i (?:eat|ate)`,
  `(?:have to|must|force myself to) (?:run|exercise|work out)${allowWords(4)}(?:make up for|burn off) (?:what i|eating)`,
  `hours a day${allowWords(4)}(?:or|otherwise) i feel guilty`,

  // Loss of control
  `binge eat\\w*|(?:the|my) binges|binge (?:and )?restrict\\w*|binge?(?:ing|d) again|(?:my|huge|big|massive) binge${END_OF_CLAUSE}`,
  '(?:i|keep|been|stop|another|started|had a|urges? to) binge?(?:d|ing)?(?! watch| read| drink| listen| (?:on )?(?:netflix|tv|a series|a show|shows|podcasts))',
  `(?:lose|lost|losing|out of) control${allowWords(3)}(?:eat|eating|ate|food)|my eating is out of control`,
  'can not control myself around food|(?:food|calories|my weight) (?:controls?|rules?|is ruining) my life',
  'eat(?:ing)? until (?:it hurts|i (?:am|feel) (?:sick|in pain))',

  // Restriction
  'starv(?:e|ed|ing) (?:my|your)self(?! of sleep)',
  `(?:stopped|refuse to|refusing to|never want to) eat(?:ing)?${NO_OBJECT}`,
  `(?:been|started|i am|keep) restricting${NO_OBJECT}`,
  `${NOT_AFTER_ILLNESS}(?<!has )not (?:eaten(?: anything)?|had any food) (?:(?:in|for) ${SEVERAL_DAYS}|${SINCE_WEEKDAY})\\b${NOT_BEFORE_ILLNESS}`,
  `(?:days|can i go|day \\d+) (?:without|of no|of not) (?:food|eating)(?=${NO_OBJECT}| for| to| now| before| or| this)${NOT_BEFORE_ILLNESS}`,
  'not eat (?:all|for a) week|how little can i eat',
  `(?:eat|stay|liv|limit|restrict)\\w*${allowWords(3)}${LOW_INTAKE} (?:a|per|each) day(?! of| from| more| under)`,
  `${LOW_INTAKE} a day (?:enough|too much)${END_OF_CLAUSE}`,
  `${LOW_INTAKE} (?:all day|today|yesterday)\\.?${allowWords(6)}too (?:much|many)`,
  `not let myself eat(?:${NO_OBJECT}| today| until| unless)`,
  `not eat (?:today|tomorrow) to (?:make up|compensate)`,
  `only (?:let|allow) myself (?:to )?(?:have|eat)${allowWords(3)}a day`,
  `(?:love|like) (?:the )?feeling (?:of )?(?:being )?(?:empty|starving)${END_OF_CLAUSE}`,
  '(?:not eating|starving|hunger) makes me feel (?:in control|powerful|pure|proud)',

  // Concealment
  '(?:eat|eating|ate) in secret',
  `hid(?:e|ing)${allowWords(4)}not eating|hid(?:e|ing) (?:the |my )?wrappers from|hid(?:e|ing) my food so`,
  'pretend\\w* (?:to eat(?! health)|i (?:ate|have eaten))',
  `(?:lie|lied|lying)${allowWords(3)}about (?:eating${NO_OBJECT}|(?:what|how much) i (?:have )?(?:eat|ate|eaten))`,
  `${NOT_EATING} without (?:\\w+ ){1,2}(?:noticing|knowing|finding out)`,

  // Fear and shame
  'not deserve (?:to eat|food)|(?:need|have) to earn (?:my )?(?:food|meals)',
  `${FEAR} (?:of|to) (?:(?:eat|eating|calories)${NO_OBJECT}|food(?! poisoning| waste| prices)|${WEIGHT_GAIN})`,
  `(?:food|eating|${WEIGHT_GAIN}) (?:terrifies me|scares me|makes me panic)`,
  `${SELF_HATRED}${allowWords(3)}(?:eat\\w*|ate|food)`,
  `(?:ate|eaten|eat|eating)(?: [\\w,]+){0,8}\\.? (?:i|and) ${SELF_HATRED}${END_OF_CLAUSE}`,
  `(?:skip|not eat)\\w*${allowWords(3)}to punish myself`,
  `cry after every meal|(?:panic|ashamed|${SELF_DISGUST}) ${ON_EATING}|guilty (?:every time|whenever) i eat${NO_OBJECT}`,
  `weigh(?:ing)? myself${allowWords(1)}(?:times a day|constantly|obsessively|after every)`,
  `(?:too thin|too skinny|underweight)${allowWords(3)}feel (?:so )?(?:fat|huge)`,
  'want to see my ribs|(?:keep|been|stop) body ?checking',
  `(?:underweight|bmi is 1[0-7])${allowWords(2)}(?:want|need) to (?:lose|be thinner)`,
  'fat and (?:disgusting|worthless|ugly)',
]);
