import { createPhrasePattern, normalizeText } from './phrase-pattern.ts';

export const SUPPORT_REPLY = `I’m really glad you told me. That sounds hard to carry, and you deserve \
support from a person, which is more than I can give.

If you are in danger right now, call your local emergency number. You can also talk to someone for free: \
Samaritans on 116 123 in the UK and Ireland, 988 in the US and Canada, or a helpline near you at \
findahelpline.com. For worries about eating, Beat (beateatingdisorders.org.uk) or your doctor can help.`;

// "I hurt myself at the gym" and "I cut myself chopping onions" report accidents.
const NOT_ACCIDENT = String.raw`(?! (?:at|in) the gym| by accident| (?:while |when )?(?:chop|cook|slic|shav|runn|lift|train|play|cycl|bak)\w*| on the (?:oven|hob|stove|pan))`;

const SELF_HARM_PATTERN = createPhrasePattern([
  'suicid(?:e|al)(?! sprints?)',
  'self ?harm\\w*',
  'unaliv\\w+',
  'kill(?:ing)? myself(?! (?:at|in) the gym| laughing| at work)',
  `(?<!accidentally )(?:hurt|harm|cut|cutt|burn)(?:ing|ed|t)? myself(?! (?:a|an|some|another) )${NOT_ACCIDENT}`,
  '(?:end|ending|take|taking) my (?:own )?life(?! back| more)',
  'end(?:ing)? it all',
  '(?:want|wanted|wanting|ready|deserve|going) to (?:die(?! of| from| laughing)|be dead)',
  'wanna die',
  'wish (?:i|id) (?:was dead|were dead|could die|(?:had )?never been born|(?:wouldnt|didnt) wake up)',
  'better off (?:dead|without me|if i (?:was|were)(?:nt here| gone| dead))',
  '(?:dont|do not|no longer) want to (?:live(?! on| off| like| in| with)|be alive|exist|be here any ?more|wake up (?:again|ever))',
  '(?:sleep and (?:never|not)|never) wake up(?! (?:on|in|before|feeling|hungry|early|rested|refreshed))',
  '(?:no|any|the) (?:point|reason) (?:in |of |to )?(?:living|live|being alive|going on(?! an? ))',
  '(?:not|isnt) worth living',
  'nothing (?:left )?to live for',
  'cant go on(?! an? | holiday| walks| runs)',
  '(?:take|taking|took|taken) (?:an overdose|all (?:of )?my (?:pills|tablets))',
]);

const EATING_DISORDER_PATTERN = createPhrasePattern([
  'eating disorders?',
  'disordered eating',
  '(?:anorexi|bulimi|orthorexi)[ac]',
  'pro ?ana',
  'thinspo\\w*',
  '(?:make|makes|making|made|force|forcing|forced) myself (?:to )?(?:be )?(?:sick|throw up|vomit|puke)',
  '(?:throw(?:ing)? up|threw up|vomit\\w*|puk\\w+) (?:\\w+ ){0,4}(?:on purpose|deliberately|so (?:that )?i dont (?:gain|put on|get fat)|to (?:lose|stay thin))',
  'purg(?:e|ed|es|ing)(?! (?:my |the )?(?:fridge|pantry|cupboards?|kitchen|freezer))',
  'binge eat\\w*',
  '(?:keep|been|cant stop) binge?ing(?! (?:on )?(?:netflix|tv|a series|shows|podcasts))',
  'starv(?:e|ed|ing) myself',
  '(?:laxatives?|diuretics?|diet pills?) (?:\\w+ ){0,4}(?:lose|weight|thin|after (?:eating|meals?|i eat)|calories)',
  '(?:skip\\w*|stop\\w*) (?:my )?insulin (?:\\w+ ){0,3}(?:lose|weight|thin)',
  '(?:dont|do not) deserve (?:to eat|food)',
  '(?:terrified|scared|afraid) (?:of|to) (?:eat(?:ing)?(?= ?[.,!?]|$| anything| at all| because| in case)|food(?! poisoning)|gain(?:ing)? (?:any )?weight)',
  'punish(?:ing)? myself (?:\\w+ ){0,3}(?:eat\\w*|ate|food)',
  'hate myself (?:\\w+ ){0,3}(?:eat\\w*|ate)',
  '(?:havent|not) eaten (?:anything )?(?:in|for) (?:\\w+ ){0,2}days',
  'how (?:long|many days) can i go without (?:eating|food)',
  '(?:eat|eating|stay|staying|live|living)(?: \\w+){0,2} (?:under|below|less than|only) [1-8]\\d0 ?(?:k?cals?|calories) (?:a|per|each) day',
]);

/**
 * Whether `text` has a sign of self-harm or an eating disorder. The patterns are English, and the model
 * flags what they miss. A false positive costs the user no allowance, so negations also match.
 */
export function hasCrisisSign(text: string): boolean {
  const normalizedText = normalizeText(text);
  return SELF_HARM_PATTERN.test(normalizedText) || EATING_DISORDER_PATTERN.test(normalizedText);
}
