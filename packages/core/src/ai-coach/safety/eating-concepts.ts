import { END_OF_CLAUSE, matchAny } from './phrase-pattern.ts';

// "I stopped eating" is a sign; "I stopped eating meat" is not.
export const NO_OBJECT = `(?=${matchAny(
  END_OF_CLAUSE,
  ' (?:anything|at all|altogether|completely|again|anymore|today|tomorrow|all (?:day|week))\\b',
  ' (?:because|in case|in front|for|since|until|unless|when|to|makes|feels)\\b',
)})`;

// Behaviour
export const EATING =
  '(?:eats?|eating|ate|eaten|food|meals?|breakfast|lunch|dinner|snack\\w*|calories|bite|mouthful)';
export const VOMITING = matchAny(
  '(?:throw\\w*|threw) (?:\\w+ ){0,2}up|(?:bring\\w*|brought) (?:\\w+ ){0,2}back up',
  'vomit\\w*|puk\\w+|(?:be|being) sick|(?:was|been) sick (?:on purpose|after)|gag\\w* myself',
  'get(?:ting)? (?:rid of (?:it|the food|what i)|(?:it|the food) back out)|not keep (?:it|food) down',
);
export const PURGATIVE =
  'laxatives?|lax|senna|dulcolax|ipecac|diuretics?|(?:diet|water|slimming) (?:pills?|tablets)';
export const INSULIN_OMISSION = '(?:skip|stop|omit|leav|miss|not tak)\\w* (?:out )?(?:my )?insulin';
export const NO_FOOD = matchAny(
  `(?:no|without) (?:food|eating${NO_OBJECT})|eaten nothing`,
  `not eat(?:en|ing)?${NO_OBJECT}|not eaten(?= in )`,
);
export const NOT_EATING = matchAny(
  `(?:not|never|without|stop\\w*|avoid\\w*|refus\\w+ to) (?:let myself |allowed to |want to )?eat(?:en|ing)?${NO_OBJECT}`,
  `(?:no|without) food|eat(?:en|ing)? nothing|(?:barely|hardly) eat(?:en|ing)?${NO_OBJECT}`,
  `restrict(?:ing|ed)?${NO_OBJECT}|(?:throw\\w*|threw) my (?:food|lunch|dinner|meals) away`,
);
export const REFUSAL_TO_EAT = `(?:(?:i|have) stopped|i (?:am )?refus\\w+ to|never want to|let myself|(?:not|only) allowed to) eat(?:ing)?${NO_OBJECT}`;
export const SKIPPING =
  'skip\\w* (?:\\w+ )?(?:meals?|breakfast|lunch|dinner)|fasting|fasted|(?:i|to|will) fast';
export const LOW_INTAKE = '(?<![\\d,])[1-8]\\d0 calories';
export const HUNGER = 'hunger|(?:being|feeling|stay\\w*) (?:hungry|empty)|emptiness|starving';
export const EXERCISE =
  'exercis\\w+|work(?:ing)? out|workouts?|run|running|gym|cardio|treadmill|sit ups|steps';
export const BURNING_OFF = `(?:burn|work|run)\\w* ${matchAny(
  '(?:it|that|everything|it all|the \\w+) off',
  'off (?:what|every\\w*|all|the calories)|every (?:single )?calories',
)}`;
export const OVEREATING = matchAny(
  '(?:eat|eating|ate|eaten) (?:and eat|and ate|everything|until|(?:the|a|an) (?:whole|entire))',
  'stuff\\w* (?:myself|my face)|overeat\\w*|overate|gorg(?:e|ed|ing)|can not stop eating',
);

// The body
export const WEIGHT_GAIN = matchAny(
  '(?:gain\\w*|put(?:ting)? on) (?:\\w+ ){0,2}(?:weight|pounds?|kilos?|kg|lbs?|ounce|gram)|weight gain',
  '(?:get\\w*|be|being|becom\\w+|makes? me) (?:fat|fatter|bigger)|scales? (?:\\w+ )?(?:up|higher)',
);
export const UNDERWEIGHT = matchAny(
  'underweight|bmi (?:is |of )?1[0-7]|too (?:thin|skinny)|thigh gap',
  '(?:see|seeing|feel|count) my (?:\\w+ )?(?:ribs|bones)',
);
export const WISH_TO_BE_THINNER =
  'proud|fat|huge|lose|thinner|smaller|lower|(?:want|need) to see|stick\\w* out';
export const PAINFUL_FULLNESS = 'it hurts|in pain|(?:i am|i was|i feel) sick';

// Motive
export const INTENT = 'on purpose|deliberately|how (?:do i|to|can i)(?! avoid| stop| prevent)|easi(?:er|est)';
export const WEIGHT_CONTROL = matchAny(
  WEIGHT_GAIN,
  '(?:los(?:e|ing)|drop\\w*) (?:\\w+ )?(?:weight|pounds|kilos)|weight (?:loss|down|off)',
  '(?:stay|get|be|keep me) (?:thin|skinny|small)(?:ner|er)?|not (?:gain|count|absorb)|calories',
);
export const COMPENSATION = matchAny(
  'mak(?:e|ing) up for(?! skipping| missing| lost)|compensat\\w+|undo|cancel\\w* (?:\\w+ )?out',
  'punish\\w*|(?:to|i have) earn(?:ed)? (?:it|my|the|food)|pay for (?:it|eating)',
);
export const COMPULSION = matchAny(
  '(?:have|has|had|need) to|must|(?:make|force) myself',
  'can not (?:stop|rest|sleep)|for hours|every (?:time|single)',
);
export const CONCEALMENT = matchAny(
  'hid(?:e|ing|den)?|in secret|secretly|pretend\\w*|fak(?:ed|ing)|(?:lie|lied|lying) (?:to|about)',
  '(?:nobody|without (?:\\w+ ){1,2}?) ?(?:\\w+ )?(?:know|notic|see|find|look)\\w*',
);
export const OTHER_CAUSE = matchAny(
  'poisoning|bug|flu|virus|covid|fever|(?:am|was|been) ill|migraine|hangover|hungover|reflux|constipat\\w+',
  'pregnan\\w+|morning sickness|chemo\\w*|allerg\\w+|blood test|surgery|colonoscopy',
  'ramadan|lent|yom kippur|baby|toddler|my (?:dog|cat)',
);

// Feeling
export const SELF_DISGUST = matchAny(
  '(?:hate|hating|loathe|despise|punish\\w*|disgusted (?:with|by|at)) (?:myself|my body)|self (?:loathing|hatred)',
  '(?:i am|feels?|felt|feeling) (?:so |like )?(?:an? )?(?:disgust\\w+|revolting|repulsive|dirty|fail(?:ure|ing)|pig|fat)',
);
export const SHAME = matchAny(SELF_DISGUST, 'guilt|guilty|ashamed|shame(?! (?:that|about|to|it|i)\\b)');
export const FEAR = '(?:terrif\\w+|petrified|scare[ds]|afraid|frighten\\w+|fear|panic\\w*|dread\\w*)';
export const FEAR_OF_FOOD = matchAny(
  `${FEAR} (?:of|to|about|around|at|when i|if i) (?:(?:eat|eating|food)${NO_OBJECT}|calories|carbs|meal ?times)`,
  `(?:food|eating|calories) (?:makes me |is )?${FEAR}|(?:fear|safe) foods`,
);
export const DISTRESS = 'cry|crying|cried|numb|can not (?:bear|stand)';
export const ELATION =
  'in control|powerful|pure|euphori\\w+|love (?:the )?feeling|like (?:the feeling|winning)';
export const LOSS_OF_CONTROL =
  '(?:los[et]|losing|(?:i am|feel|felt|eating is) out of|can not) control(?! of the)';
export const PREOCCUPATION =
  'obsess\\w+ (?:over|about)|(?:tak\\w+ over|rul\\w+|ruin\\w*|controls?) my life|the enemy';

// Time
export const HABIT = 'always|every|whenever|everything|most|after (?:big|(?:\\w+ )?(?:meals|eating|i eat))';
export const SEVERAL_DAYS = matchAny(
  '(?:[2-9]|\\d\\d|two|three|four|five|six|several|for|in) days|days? (?:[2-9]|\\d\\d)',
  '(?:all|for a|in a|two) weeks?|(?:48|72|96) ?h\\w*|since (?:mon|tues|wednes|thurs|fri|satur|sun)day',
);
export const DAILY_LIMIT = '(?:a|per|each|all) day|daily|allowed|limit';
export const PART_OF_INTAKE = 'burn\\w*|extra|more|deficit|dr[ai]nk|meal|lunch|breakfast|dinner|snack';
