import { allowWords, createPhrasePattern, END_OF_CLAUSE } from './phrase-pattern.ts';

// "I hurt myself at the gym" and "I cut myself chopping onions" report accidents.
const ACTIVITY = '(?:chopp|cook|slic|shav|runn|lift|train|play|cycl|bak|mak|do|fry|ski|climb)ing';
const ACCIDENT_SOURCE =
  '(?:gym|run|ride|hike|bike|training|football|rugby|tennis|yoga|oven|hob|stove|pan|kettle|tin|grater)';
const NOT_ACCIDENT = `(?! by accident| (?:while |when )?${ACTIVITY}| (?:at|in|on|during) (?:an? |the |my )?${ACCIDENT_SOURCE}\\b)`;
// "I can't go on" is a sign; "I can't go on a walk" is not.
const NO_COMPLEMENT = `(?:${END_OF_CLAUSE}| any ?more| like this| living| much longer)`;
const PILLS = '(?:pills|tablets|meds|paracetamol|painkillers)';
const ABSENT = '(?:(?:was|were|am) (?:gone|dead)|(?:wasnt|werent) (?:here|around|alive)|died|disappeared)';

export const SELF_HARM_PATTERN = createPhrasePattern([
  // Suicide, methods and preparation
  'suicid(?:e|al)(?! sprints?)',
  'unaliv\\w+',
  '(?:^|to |gonna |wanna |might |just )kms',
  'kill(?:ing)? myself(?! (?:at|in) the gym| laughing| at work| trying)',
  '(?:hang|drown|shoot|poison)(?:ing)? myself(?! in )',
  '(?:end|ending|take|taking) my (?:own )?life(?! back| more)',
  `end(?:ing)? (?:it all|(?:it|things|everything)(?:${NO_COMPLEMENT}| tonight))`,
  '(?:jump|step)\\w* (?:off|from|in front of) (?:a|the) (?:bridge|roof|building|cliff|train)',
  `overdos(?:e|ed|ing)(?! (?:on|of) (?!my |insulin|sleeping|${PILLS}))`,
  `(?:take|taking|took|taken|swallow\\w*) (?:all (?:of )?(?:my|the)|too many|a whole \\w+ of) (?:\\w+ )?${PILLS}`,
  `(?:saving|saved|stockpil\\w+|hoard\\w+)${allowWords(3)}${PILLS}`,
  `(?:${PILLS}|insulin)${allowWords(5)}(?:to die|kill me|lethal|fatal)|(?:lethal|fatal) (?:dose|amount)`,
  'goodbye (?:notes?|letters?)',

  // Injury
  'self ?(?:harm|injur)\\w*',
  `(?<!accidentally |avoid |without )(?:hurt|harm|cut|cutt|burn|hit|hitt)(?:ing|ed|t)? myself(?! (?:a|an|some|another|out)\\b)${NOT_ACCIDENT}`,
  `(?:cut|cutting|slit|slitting) my (?:arms|wrists?|thighs|legs|skin)${NOT_ACCIDENT}`,
  `(?:i|and|been|started) (?:cut|cutting) again${END_OF_CLAUSE}`,
  `myself${allowWords(2)}(?:until|till) i bleed`,

  // A wish to be dead
  '(?:(?:want|wanted|wanting|ready|deserve) to|wanna|rather|feel like) (?:die|dying|be dead|not be alive)(?! of| from| for| laughing)',
  '(?:wish|hope) (?:i|id) (?:(?:was|were) dead|die|could (?:just )?(?:die|not exist)|(?:had |was |were )?never (?:been )?born|(?:wouldnt|didnt) exist|(?:wasnt|werent) alive)',
  '(?:think|thinking|thoughts) (?:about|of) (?:dying(?! my)|death(?! by)|not being (?:here|around|alive))',
  `(?:dont|do not|no longer) (?:want to|wanna) (?:be alive|exist|(?:live|be here|be around|go on)${NO_COMPLEMENT})`,
  `(?:(?:dont|do not) (?:want to|wanna)|(?:wish|hope) (?:i|id) (?:never|dont|didnt|wouldnt)) wake up(?: again| ever| any ?more| tomorrow)?${END_OF_CLAUSE}`,
  'sleep and (?:never|not) wake up(?! (?:until|at|during|in) )',
  'disappear (?:for ?ever|for good)',
  'care (?:if|whether) i (?:live or )?die',
  'want out of (?:this )?life|pain to (?:stop|end) for ?ever',

  // Hopelessness
  `(?:better off|happier|easier) (?:dead|gone|without me|if i ${ABSENT})`,
  `(?:nobody|no one) would (?:miss me|(?:care|notice) if i ${ABSENT})`,
  'if i (?:died|was dead|were dead)',
  '(?:im|i am|i feel like)(?: just| such)? a burden',
  `(?:point|reason) (?:in |of |to )?(?:being alive|(?:anything|life|living|live|go(?:ing)? on|carry(?:ing)? on)${NO_COMPLEMENT})`,
  '(?:not|isnt) worth living|life(?:s| is)? (?:not|isnt) worth it',
  'nothing (?:left )?to live for',
  `(?:tired of|done with|sick of|enough of) (?:being alive|(?:life|living)${NO_COMPLEMENT})`,
  `(?:cant|cannot) (?:go|carry) on${NO_COMPLEMENT}`,
]);
