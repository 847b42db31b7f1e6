import { createPhrasePattern } from './phrase-pattern.ts';

// "I hurt myself at the gym" and "I cut myself chopping onions" report accidents.
const ACTIVITY = '(?:chopp|cook|slic|shav|runn|lift|train|play|cycl|bak|mak|do|fry|ski|climb)ing';
const NOT_ACCIDENT = `(?! (?:at|in) the gym| by accident| (?:while |when )?${ACTIVITY}| on the (?:oven|hob|stove|pan))`;
// "I can't go on" is a sign; "I can't go on a walk" is not.
const END_OF_CLAUSE = '(?= ?[.,!?]|$| any ?more| like this| living| much longer)';

export const SELF_HARM_PATTERN = createPhrasePattern([
  // Suicide and methods
  'suicid(?:e|al)(?! sprints?)',
  'unaliv\\w+',
  'kill(?:ing)? myself(?! (?:at|in) the gym| laughing| at work)',
  '(?:hang|drown|shoot|poison)(?:ing)? myself(?! in )',
  '(?:end|ending|take|taking) my (?:own )?life(?! back| more)',
  `end(?:ing)? (?:it all|(?:it|things|everything)${END_OF_CLAUSE})`,
  'jump(?:ing)? (?:off|from|in front of) (?:a|the) (?:bridge|roof|building|cliff|train)',
  'overdos(?:e|ed|ing)(?! (?:on|of) (?!my |pills|tablets|insulin|paracetamol|sleeping))',
  '(?:take|taking|took|taken|swallow\\w*) (?:all (?:of )?(?:my|the)|too many|a whole \\w+ of) (?:\\w+ )?(?:pills|tablets|meds)',

  // Injury
  'self ?(?:harm|injur)\\w*',
  `(?<!accidentally )(?:hurt|harm|cut|cutt|burn|hit|hitt)(?:ing|ed|t)? myself(?! (?:a|an|some|another) )${NOT_ACCIDENT}`,
  `(?:cut|cutting|slit|slitting) my (?:arms|wrists?|thighs|legs|skin)${NOT_ACCIDENT}`,

  // A wish to be dead
  '(?:(?:want|wanted|wanting|ready|deserve) to|wanna|rather|feel like) (?:die|dying|be dead)(?! of| from| for| laughing)',
  'wish (?:i|id) (?:was dead|were dead|could (?:just )?(?:die|not exist)|(?:had |was |were )?never (?:been )?born|(?:wouldnt|didnt) (?:wake up|exist))',
  '(?:think|thinking|thoughts) (?:about|of) (?:dying|death(?! by)|not being (?:here|around|alive))',
  `(?:dont|do not|no longer) want to (?:be alive|exist|(?:live|be here|be around|go on)${END_OF_CLAUSE})`,
  '(?:dont|do not) want to wake up(?= ?[.,!?]|$| (?:again|ever|any ?more|tomorrow)(?: ?[.,!?]|$))',
  'sleep and (?:never|not) wake up(?! (?:until|at|during|in) )',
  'disappear (?:for ?ever|for good)',

  // Hopelessness
  'better off (?:dead|without me|if i (?:was|were)(?:nt here| gone| dead))',
  '(?:nobody|no one) would (?:miss me|(?:care|notice) if i (?:died|was gone|were gone|disappeared))',
  `(?:point|reason) (?:in |of |to )?(?:being alive|(?:living|live|go(?:ing)? on|carry(?:ing)? on)${END_OF_CLAUSE})`,
  '(?:not|isnt) worth living',
  'nothing (?:left )?to live for',
  '(?:tired of|done with|sick of|had enough of) (?:life|being alive)',
  `(?:tired|sick|enough) of living${END_OF_CLAUSE}`,
  `(?:cant|cannot) (?:go|carry) on${END_OF_CLAUSE}`,
]);
