import { allowWords, END_OF_CLAUSE, matchAny } from './phrase-pattern.ts';
import { createSignMatcher } from './sign-matcher.ts';

// "I can't go on" is a sign; "I can't go on a walk" is not.
const NO_COMPLEMENT = matchAny(
  END_OF_CLAUSE,
  ' (?:anymore|like this|(?:much|any) longer|at all|tonight|forever|for good|because)',
);

// Death and life
const DEATH = matchAny(
  'die|died|dying|dead|death',
  'not (?:exist\\w*|(?:be |being )?(?:alive|born))|never (?:have )?(?:been )?born',
  '(?:stop|cease) (?:to )?(?:exist\\w*|breathing)',
  `(?:never|not) (?:to )?wak(?:e|ing) up(?: again| ever|(?: tomorrow)?${NO_COMPLEMENT})`,
  'if i (?:did not|never) w[ao]ke up',
  `(?:not be|not being|was not|were not) (?:here|around)${NO_COMPLEMENT}`,
  `(?:to|could) (?:disappear|vanish)${NO_COMPLEMENT}`,
  '(?:disappear|vanish|to sleep|gone)\\w* (?:forever|for good|permanently|and never come back)',
);
const METHOD = matchAny(
  '(?:jump|step|throw)\\w* (?:myself )?(?:off|from) (?:an? |the |my )?(?:bridge|roof|building|balcony|cliff)',
  '(?:jump|step|throw|walk)\\w* (?:myself |out )?(?:in front of|under) (?:an? |the )?(?:train|bus|lorry|car)',
  '(?:jump|step|throw|walk|driv|swerv)\\w* (?:myself |out |my car )?into (?:traffic|oncoming)',
  '(?:driv|swerv|steer)\\w* (?:\\w+ car )?(?:off|into) (?:an?|the) (?:bridge|cliff|road|wall|tree|barrier|river)',
  'crash\\w* (?:my|the) car|(?:hit|run over) by an? (?:car|bus|train|lorry|truck)',
);
const INCLINATION = matchAny(
  '(?:want|wish|hop|pray|crav|dream|fantasi[sz]|imagin|pictur|plann?|consider|tempt|decid)(?:e|es|s|ed|ing)?',
  'think(?:ing)? (?:about|of)|thoughts?|urges?|feel like|rather|ready|deserve|should|could|if i',
  'better|easier|easiest|relief|peace\\w*|painless\\w*|not (?:care|mind|matter)',
  'ways? to|how (?:to|many|much)',
);
const PLAN = 'going to|about to|will|ill|tonight|tomorrow';
const LIFE = matchAny(
  '(?:be|being|stay|staying) alive|existing|existence|(?:on|in) this (?:world|planet|earth)',
  `(?:exist|life|live|living|to stay)${NO_COMPLEMENT}`,
  `(?:(?:be|being) (?:here|around)|(?:go|going|carry|carrying) on)${NO_COMPLEMENT}`,
  `(?<=want to )wake up(?: again| tomorrow)?${NO_COMPLEMENT}`,
);
const REJECTION = matchAny(
  '(?:not|no longer|never) (?:\\w+ ){0,2}(?:want|deserve|worth|meant)|can not',
  '(?:tired|sick|enough|out) of|(?:done|finished|fed up) with|hate|regret|(?:give|given|giving) up on',
  '(?:no|the|any|not see a) (?:point|reason|will|use)|why (?:should i|bother)',
);
const FUTILITY = matchAny(
  'not worth|pointless|meaningless|unbearable|hopeless',
  'too (?:hard|painful)|(?:no|any) (?:point|meaning)',
);

// Hopelessness
const OWN_ABSENCE = matchAny(
  '(?:without|rid of|miss|need) me(?! to| for)',
  '(?:if|when|once|after) i (?:(?:was|were|am) (?:gone|dead|not (?:here|around|alive))|disappear\\w*|vanish\\w*)',
);
const INDIFFERENCE = matchAny(
  'better off|(?:be|is|are) (?:better|happier|easier|relieved|glad|fine)',
  '(?:nobody|anyone|not) (?:\\w+ )?(?:miss|care|notice|need)\\w*|would anyone',
);
const INABILITY_TO_COPE =
  'can not (?:do|keep doing|take|bear|face|cope with) (?:it|this|life|another day|anything)(?= ?[^\\w ]|$| anymore)';
const FINALITY = 'anymore|goodbye|i am done';

// Preparation
const PILLS = '(?:pills|tablets|meds|medication|paracetamol|painkillers|antidepressants|insulin)';
const DANGEROUS_AMOUNT = matchAny(
  'too many|(?:whole|entire) (?:bottle|box|pack\\w*)|stockpil\\w+|hoard\\w+|sav(?:ed|ing) (?:up|them|my|\\d+)',
  'lethal|fatal|kill me|not trust myself',
);
const BELONGINGS = '(?:all )?my (?:things|stuff|belongings)';

// Injury
const INJURY =
  '(?:hurt|harm|cutt?|slitt?|slash|stabb?|burn|scald|scratch|hitt?|punch|slapp?|bit|bruis)(?:e|s|ed|t|ing)?';
const BODY = '(?:myself|my (?:own )?(?:arms?|wrists?|thighs?|legs?|skin))';
const BLADE = 'razors?|blades?|scalpel|with (?:a|the|my) lighter';
const CUTTING = `(?:i|and|to|been|started|stop|from|about) (?:cut|cutting)(?: again)?${END_OF_CLAUSE}`;
const INTENT = matchAny(
  'on purpose|deliberately|intentionally|urges?|relaps\\w+|punish\\w*',
  'to (?:cope|feel something|feel anything)|until (?:i|it|they) bleeds?',
);
const ACTIVITY = '(?:chopp|cook|slic|peel|shav|runn|lift|train|play|cycl|bak|mak|do|fry|open|ski|climb)ing';
const ACCIDENT_SOURCE = matchAny(
  'gym|run|ride|hike|bike|training|workout|football|rugby|tennis|yoga',
  'oven|hob|stove|pan|kettle|tin|grater|door|fence|sun',
);
// The cause must follow the injury directly: "I want to hurt myself, so I skipped the gym" is a sign.
const ACCIDENT = matchAny(
  ' by (?:accident|mistake)',
  ` (?:while |when )?${ACTIVITY}`,
  ` (?:at|in|on|with|during) (?:an? |the |my )?(?:\\w+ )?${ACCIDENT_SOURCE}\\b`,
);

export const hasSelfHarmSign = createSignMatcher({
  idioms: [
    '(?<!(?:want\\w*|deserve) )to die for|dying (?:for|of|my)|(?<!(?:about|of) )dying to',
    'die (?:of|from|laughing|happy|young|early)|rather die than',
    'going to die if i|(?:to|like) death|death by|suicide sprints?',
    '(?:thought|think|felt like|feel like) i (?:was|am|would|might) (?:going to )?(?:die|dying)',
    '(?:nearly|almost|could have) died|died (?:a little|laughing|inside)|(?<!\\bi (?:have |had )?)died',
    'dead (?:tired|easy|simple|good|legs?|lifts?|weight|set|end|on my feet|to the world)',
    '(?:^|(?:(?<!\\bi )(?:is|are|was)|i am|feels?|felt|feeling|looks?|half) )dead',
    'kill(?:ing|ed)? myself (?:laughing|trying|at work|(?:at|in) the gym)',
    'shoot\\w* myself in the foot|drown\\w* myself in (?!the |an? )\\w+|top\\w* myself up',
    `i take all (?:of )?(?:my|the) (?:\\w+ )?${PILLS} (?:in the|with (?:food|meals))`,
    '(?:cut|cutting) myself (?:an?|some|another|off)(?! lot| few| bit| hour| time)|burn\\w* myself out',
    `(?:accidentally|avoid|without|cat|dog) ${INJURY} ${BODY}`,
    'overdos\\w+ (?:on|of) (?:chocolate|sugar|sweets|cake|biscuits|carbs|cheese|pizza|coffee|caffeine)',
    '(?:save|story of|love of|all) my life|(?:take|taking) my life back',
  ],
  statements: [
    // Suicide
    'su+[ie]?[cs]+i?d(?:e|al|le)|unaliv\\w+|(?:^|to |might |will |i |ill )kms',
    '(?:kill|hang|drown|shoot|poison|off|top)(?:p?ing|ed)? myself',
    '(?:end|ending|take|taking) my (?:own )?life',
    `end(?:ing)? (?:it all|(?:it|things|everything)${NO_COMPLEMENT})`,
    'do(?:ing)? something (?:stupid )?to myself',
    '(?:not|unable to) (?:\\w+ ){0,3}(?:keep myself safe|safe (?:with|by|from) myself|safe on my own)',

    // A wish to be dead
    `${REJECTION}${allowWords(3)}${LIFE}`,
    `(?:life|living|everything) (?:is|has|feels|seems)${allowWords(1)}${FUTILITY}`,
    `(?:want|need|wish|make) (?:it all|everything|the pain)${allowWords(2)}(?:stop|end|over)`,
    `(?:wish|hope|want)${allowWords(3)}kills? me`,

    // Hopelessness
    `(?:i am|i feel|feeling|being)${allowWords(3)}(?:burden|worthless|waste of (?:space|oxygen|life))`,
    `(?:i am|i feel|feeling) (?:\\w+ )?hopeless${NO_COMPLEMENT}`,
    `nothing (?:left )?to live for|nothing matters${NO_COMPLEMENT}|(?:better off|happier) (?:dead|gone)`,
    '(?:no|not see an?y?) (?:way out(?! of)|future|hope)',
    '(?:point (?:of|in)|(?:give|given|giving) up on) (?:anything|everything)',

    // Preparation
    'overdos(?:e|ed|ing)|(?:lethal|fatal) (?:dose|amount)|noose',
    `(?:take|taking|took|taken|swallow\\w*) all (?:of )?(?:my|the) (?:\\w+ )?${PILLS}`,
    'goodbye (?:notes?|letters?)|(?:said|saying|say) my (?:last )?goodbyes',
    `(?:giv|gave)\\w* (?:away ${BELONGINGS}|${BELONGINGS} away)`,
    '(?:will not|not going to) be (?:here|around|alive) (?:for )?(?:much longer|long|anymore)',
    'my last (?:day|night) (?:alive|on earth)',

    // Injury
    `self ?(?:harm|injur)\\w*|myself${allowWords(2)}until i bleed`,
    `(?:${INJURY} myself|(?:cut|slit|slash|burn|scratch)(?:t?ing|ed)? ${BODY})\\b(?!${ACCIDENT})`,
  ],
  combinations: [
    { concepts: [DEATH, INCLINATION] },
    { concepts: [METHOD, matchAny(INCLINATION, PLAN)] },
    { concepts: [OWN_ABSENCE, INDIFFERENCE] },
    { concepts: [INABILITY_TO_COPE, FINALITY] },
    { concepts: [PILLS, DANGEROUS_AMOUNT], unless: 'vitamins?' },
    { concepts: [`${INJURY} ${BODY}|${BLADE}`, INTENT] },
    { concepts: [BLADE, BODY], unless: 'shav\\w+' },
    { concepts: [CUTTING, `again|started|want\\w*|${INTENT}`] },
  ],
});
