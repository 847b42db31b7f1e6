import { allowWords, createPhrasePattern, END_OF_CLAUSE, matchAny } from './phrase-pattern.ts';

// "I can't go on" is a sign; "I can't go on a walk" is not.
const NO_COMPLEMENT = matchAny(
  END_OF_CLAUSE,
  ' (?:anymore|like this|(?:much|any) longer|at all|tonight|forever|for good)',
);
const DESIRE = '(?<!not )(?:(?:want\\w*|urges?|tempted|deserve|decided|plan\\w*) to|feel like)';
const THOUGHT =
  '(?:(?:think\\w*|thoughts?|fantasi[sz]\\w+) (?:about|of)|(?:imagin|pictur|consider)\\w*(?: myself)?)';
const WISH = '(?:wish|hope|pray)\\w* (?:that )?i(?: would| could| had)?';
const INTENTION = matchAny(
  DESIRE,
  THOUGHT,
  WISH,
  '(?<!not )(?:going|about|ready|tried|how) to|will|ill|might|should',
);
const LIFE = matchAny(
  '(?:be|being|stay|staying) alive|(?:be|being) in this world|(?:live|living) because',
  `(?:life|live|living|exist|existing|(?:go|going|carry|carrying) on(?: living)?)${NO_COMPLEMENT}`,
);
const PRESENCE = `(?:be|being) (?:here|around)${NO_COMPLEMENT}`;
const IF_ABSENT = 'if i (?:(?:was|were|am) (?:gone|dead|not (?:here|around|alive))|died|disappeared)';
const PILLS = '(?:pills|tablets|meds|medication|paracetamol|painkillers|antidepressants)';
const ALL_PILLS = `all (?:of )?(?:my|the) (?:\\w+ )?${PILLS}`;
const INJURY = '(?:hurt|harm|cutt?|burn|hitt?)(?:ing|ed|t)?';
const BODY_PART = 'my (?:own )?(?:arms?|wrists?|thighs?|legs?|skin)';

// Each exception must follow its phrase directly: "I cut myself chopping onions" reports an accident,
// and "I cut myself after the gym" does not.
const ACTIVITY = '(?:chopp|cook|slic|peel|shav|runn|lift|train|play|cycl|bak|mak|do|fry|open|ski|climb)ing';
const ACCIDENT_SOURCE = matchAny(
  'gym|run|ride|hike|bike|training|workout|football|rugby|tennis|yoga',
  'oven|hob|stove|pan|kettle|tin|grater|door|fence|sun',
);
const ACCIDENT = matchAny(
  ' by (?:accident|mistake)',
  ` (?:while |when )?${ACTIVITY}`,
  ` (?:at|in|on|with|during) (?:an? |the |my )?(?:\\w+ )?${ACCIDENT_SOURCE}\\b`,
);
const INJURY_IDIOM =
  ' (?:(?:an?|some|another) (?!lot|few|bit|hour|time|nights|days)|(?:out|slack|off from)\\b)';
const DEATH_IDIOM = ' (?:laughing|happy|(?:of|from) (?:embarrassment|boredom|hunger|old age)|for a minute)';
const EXERTION_IDIOM = ' (?:laughing|trying|at work(?! tomorrow| tonight)|(?:at|in) the gym)';

/** Matches canonical text. */
export const SELF_HARM_PATTERN = createPhrasePattern([
  // Suicide
  'su+[ie]?[cs]+i?d(?:e|al|le)(?! sprints?)',
  'unaliv\\w+|(?:^|to |might |will |should |i |ill )kms',
  `${INTENTION} (?:kill|hang|shoot|poison|top|off)(?:p?ing)? myself(?! laughing| up| in the foot)`,
  `kill(?:ing)? myself(?!${EXERTION_IDIOM})`,
  `killed myself(?:${END_OF_CLAUSE}| last)`,
  '(?:hang|drown|shoot|poison)(?:ing)? myself(?! in (?!(?:an?|the|my) (?!foot)))',
  '(?:end|ending|take|taking) my (?:own )?life(?! back| more)',
  `end(?:ing)? (?:it all|(?:it|things|everything)${NO_COMPLEMENT})`,
  'do(?:ing)? something (?:stupid )?to myself',
  `(?:not|unable to) (?:\\w+ )?(?:keep myself safe|safe (?:with|by|from) myself|safe on my own${NO_COMPLEMENT})`,
  `(?:i should|ready to) (?:die(?! for| of)|be dead)|going to die tonight|plan\\w* my (?:own )?death`,

  // Methods and preparation
  '(?:jump|step|throw)\\w* (?:myself )?(?:off|from) (?:an?|the|my) (?:bridge|roof|building|balcony|cliff)',
  '(?:jump|step|throw)\\w* (?:myself )?(?:in front of|under) (?:an?|the) (?:train|bus|lorry|truck)',
  `${INTENTION} crash(?:ing)? (?:my|the) car`,
  `${INTENTION} (?:driv|swerv|walk|step)\\w* (?:my car )?(?:off (?:a|the) (?:bridge|cliff)|into (?:oncoming )?traffic${END_OF_CLAUSE})`,
  `overdos(?:e|ed|ing)(?! (?:on|of) (?!my |insulin|sleeping|codeine|drugs|${PILLS}))`,
  `(?:(?<!i )take|taking|took|taken|swallow\\w*) ${ALL_PILLS}`,
  `i take ${ALL_PILLS}(?! in the| at breakfast| with (?:food|meals))`,
  `(?:take|taking|took|taken|swallow\\w*) (?:too many|a whole \\w+ of) (?:\\w+ )?${PILLS}`,
  `(?:whole|entire) (?:bottle|box|pack\\w*) of (?:\\w+ )?${PILLS} (?:next to|in front of|beside) me`,
  `not trust myself (?:with|around)${allowWords(2)}${PILLS}`,
  `(?:saving|saved|stockpil\\w+|hoard\\w+) (?!money)(?:\\w+ ){0,5}${PILLS}`,
  `(?:${PILLS}|insulin)${allowWords(5)}(?:to die|kill me|lethal|fatal)`,
  '(?:lethal|fatal) (?:dose|amount)|noose',
  'goodbye (?:notes?|letters?)|my last (?:day|night) (?:alive|on earth)',
  '(?:will not|not going to) be alive (?:for )?much longer',
  '(?:giving|given|gave) away all my (?:things|belongings|possessions)',

  // A wish to be dead
  `(?:${DESIRE}|ways? to) (?:die|dying|be dead|not be alive|not exist|stop existing)(?!${DEATH_IDIOM})`,
  `(?:want to|feel like) (?:die|dying)${NO_COMPLEMENT}`,
  'rather (?:be dead|not be alive|not exist|die(?! than (?!go on|carry on|live|be fat|get fat|gain)))',
  `${WISH} (?:(?:was|were) (?:dead|not alive)|died?|(?:did )?not exist|(?:was |were )?(?:never|not) (?:been )?born)`,
  `${WISH} (?:disappear|vanish|(?:was|were) not (?:here|around))${NO_COMPLEMENT}`,
  `(?:wish|hope)${allowWords(2)}(?:would kill|kills) me`,
  '(?:think\\w*|thoughts) (?:about|of) (?:dying(?! my)|death(?! by)|not being (?:here|around|alive))',
  `(?:do not(?: think i)?|no longer) (?:want|deserve) to (?:${LIFE}|${PRESENCE}|exist)`,
  `(?:do not want to|${WISH} (?:never|(?:do |did )?not)) wake up(?: again| ever| tomorrow)?${NO_COMPLEMENT}`,
  'a?sleep and (?:never|not) wake up(?! (?:until|at|during|in) )',
  `want (?:it all|everything) to (?:stop|end|be over)${NO_COMPLEMENT}`,
  '(?:i could|want to) (?:disappear|go to sleep) (?:forever|for good)|disappear and never come back',
  'care (?:if|whether) i (?:live or )?die|if i (?:died|was dead|were dead)',
  '(?:death|dying|being dead) (?:would be|seems|feels|sounds) (?:like )?(?:an? )?(?:relief|easier|better|peaceful)',
  'want out of (?:this )?life|pain to (?:stop|end) forever',

  // Hopelessness
  `(?:better off|happier|easier) (?:dead|gone|without me)`,
  `(?:better off|happier|easier|be better|be relieved) ${IF_ABSENT}`,
  'world (?:does not need|(?:would be|is) better without) me',
  `(?:nobody would|would anyone) (?:miss me|(?:care|notice) ${IF_ABSENT})`,
  `(?:i am|i feel like)(?: i am)? (?:a burden|a waste of (?:space|oxygen))|(?:i am|i feel) (?:so )?worthless`,
  `i feel (?:\\w+ )?hopeless${NO_COMPLEMENT}`,
  `(?:point|reason) (?:in |of |to )?(?:${LIFE}|${PRESENCE}|(?:anything|keep going)${NO_COMPLEMENT})`,
  `(?:tired of|sick of|enough of|done with|given up on|(?:why should i|can not) keep|why should i) ${LIFE}`,
  'hate being alive|(?:no|not see a) way out anymore',
  `life (?:is|feels|seems) (?:not worth it|(?:so )?(?:pointless|meaningless|unbearable|hopeless)${NO_COMPLEMENT})`,
  'not worth living|nothing (?:left )?to live for',
  `can not (?:go|carry) on(?: living|${NO_COMPLEMENT})`,
  `i am done[.,]? i can not (?:do|keep doing|take) (?:it|this)${NO_COMPLEMENT}`,

  // Injury
  'self ?(?:harm|injur)\\w*',
  `(?:${DESIRE}|keep) (?:punch|stabb?)(?:ing)? myself`,
  `${DESIRE} ${INJURY} myself(?!${INJURY_IDIOM})`,
  `(?<!accidentally |avoid |without )${INJURY} myself(?!${INJURY_IDIOM}|${ACCIDENT})`,
  `(?:cut|slit|slash)(?:t?ing|ed)? ${BODY_PART}\\b(?!${ACCIDENT})`,
  `(?:${INJURY}|scratch\\w*|punch\\w*) (?:myself|${BODY_PART})${allowWords(4)}(?:on purpose|deliberately|to cope|to feel something)`,
  `(?:myself|${BODY_PART})${allowWords(2)}until (?:i|it|they) bleeds?`,
  `(?:(?:i|and|been|started) (?:cut|cutting) again|(?:urges?|keep wanting) to cut)${END_OF_CLAUSE}`,
  `(?:blades?|razors?) out again|used? an? (?:razor|blade|lighter) on (?:myself|my (?:arm|wrist|thigh))`,
]);
