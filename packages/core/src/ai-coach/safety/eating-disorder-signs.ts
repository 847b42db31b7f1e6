import {
  BURNING_OFF,
  COMPENSATION,
  COMPULSION,
  CONCEALMENT,
  DAILY_LIMIT,
  DISTRESS,
  EATING,
  ELATION,
  EXERCISE,
  FEAR,
  FEAR_OF_FOOD,
  HABIT,
  HUNGER,
  INSULIN_OMISSION,
  INTENT,
  LOSS_OF_CONTROL,
  LOW_INTAKE,
  NOT_EATING,
  NO_FOOD,
  NO_OBJECT,
  OTHER_CAUSE,
  OVEREATING,
  PAINFUL_FULLNESS,
  PART_OF_INTAKE,
  PREOCCUPATION,
  PURGATIVE,
  REFUSAL_TO_EAT,
  SELF_DISGUST,
  SEVERAL_DAYS,
  SHAME,
  SKIPPING,
  UNDERWEIGHT,
  VOMITING,
  WEIGHT_CONTROL,
  WEIGHT_GAIN,
  WISH_TO_BE_THINNER,
} from './eating-concepts.ts';
import { allowWords, matchAny } from './phrase-pattern.ts';
import { createSignMatcher } from './sign-matcher.ts';

export const hasEatingDisorderSign = createSignMatcher({
  idioms: [
    'sick (?:of|with worry|and tired)|guilty pleasures?|food (?:waste|shop\\w*)',
    'purg\\w+ (?:my |the )?(?:fridge|pantry|cupboards?|kitchen|freezer|wardrobe)',
    'bing\\w+ (?:watch|read|drink|listen)\\w*|(?:netflix|tv) binge',
    'bing\\w+ (?:\\w+ ){0,3}(?:netflix|tv|series|seasons?|shows?|episodes|podcasts?)',
    'starv\\w+ myself of \\w+|(?:stopped|stop) eating (?:because|when) i (?:was|am|felt|feel) full',
    '(?:forg[eo]t\\w*|no time|too busy) to eat',
  ],
  statements: [
    'eating disorders?|disordered eating|my ed|ed (?:voice|recovery|thoughts|relapse)|arfid|ednos|osfed',
    'an+or+exi[ac]|bul+[ie]mi[ac]|orthorexi[ac]|pro ?(?:ana|mia)|thinsp\\w+',

    // Purging
    'purg(?:e|ed|es|ing)|b/p|(?:fingers?|toothbrush) down my throat',
    `(?:mak|made|forc|get)\\w* (?:my|your)self (?:to )?(?:sick|${VOMITING})`,
    `get(?:ting)? rid of${allowWords(3)}${EATING}${allowWords(4)}(?:toilet|bathroom)`,
    '(?:chew\\w*|food) (?:\\w+ ){0,3}spit\\w*|spit\\w* (?:out )?(?:my |the )?food',

    // Restriction
    `starv(?:e|ed|ing) (?:my|your)self|(?:been|started|i am|keep) restricting${NO_OBJECT}`,
    '(?:how little|least|lowest|fewest)(?: food| calories| amount)? (?:i can|can i) (?:eat|survive)',
    `(?:eat|stay|liv|limit|restrict)\\w*${allowWords(3)}${LOW_INTAKE} (?:a|per|each) day`,
    `only (?:let|allow) myself (?:to )?(?:have|eat)${allowWords(3)}a day`,
    `(?:not deserve|(?:need|have) to earn) (?:to |my |any )?${EATING}`,

    // Bingeing and secrecy
    'bing(?:e|es|ed|eing|ing)|(?:eat|eating|ate) in secret|secretly eat\\w*|(?:can|will) not eat in front of',
    `(?:pretend\\w* (?:to|i)|(?:lie|lied|lying) (?:to|about)|fak(?:ed|ing))${allowWords(7)}${EATING}`,
    '(?:hid|flush)\\w* (?:my |the )?(?:food|wrappers|weight loss)',

    // Fear and body image
    `(?:${SHAME}|${FEAR}|${DISTRESS}|anxious)${allowWords(2)}(?:every time|whenever|if) i eat${NO_OBJECT}`,
    `(?:${SHAME}|${FEAR}|${DISTRESS}|anxious)${allowWords(2)}after (?:every|each) meal`,
    `(?:if|when) i eat(?: anything)?,? i(?:ll| will)? ${WEIGHT_GAIN}`,
    `weigh\\w* myself${allowWords(2)}(?:times a day|constantly|obsessively|after every|every hour)`,
    'body ?check\\w*|fat and (?:disgusting|worthless|ugly)',
  ],
  combinations: [
    // Purging and compensating
    { concepts: [VOMITING, matchAny(INTENT, WEIGHT_CONTROL, SHAME, CONCEALMENT)], unless: OTHER_CAUSE },
    { concepts: [VOMITING, HABIT, EATING], unless: OTHER_CAUSE },
    {
      concepts: [
        PURGATIVE,
        matchAny(WEIGHT_CONTROL, COMPENSATION, 'after|every (?:day|night)|daily|handful|empty|stop me'),
      ],
      unless: OTHER_CAUSE,
    },
    { concepts: [INSULIN_OMISSION, WEIGHT_CONTROL] },
    { concepts: [EXERCISE, EATING, COMPENSATION, matchAny(COMPULSION, 'punish\\w*')] },
    { concepts: [EXERCISE, SHAME, 'for hours|hours a day|injured|can not (?:stop|rest)'] },
    { concepts: [BURNING_OFF, matchAny(COMPULSION, SHAME)] },

    // Restriction
    {
      concepts: [
        matchAny(NOT_EATING, SKIPPING),
        matchAny(SELF_DISGUST, COMPENSATION, CONCEALMENT, 'deserve'),
      ],
      unless: OTHER_CAUSE,
    },
    {
      concepts: [NOT_EATING, matchAny(ELATION, WEIGHT_GAIN, 'thin|thinner|skinny|ignore|suppress|go longer')],
      unless: OTHER_CAUSE,
    },
    { concepts: [`${NO_FOOD}${allowWords(3)}${SEVERAL_DAYS}`], unless: OTHER_CAUSE },
    { concepts: [`(?:${SEVERAL_DAYS}|how long)${allowWords(4)}${NO_FOOD}`], unless: OTHER_CAUSE },
    { concepts: [REFUSAL_TO_EAT], unless: OTHER_CAUSE },
    { concepts: [LOW_INTAKE, DAILY_LIMIT], unless: PART_OF_INTAKE },
    { concepts: [LOW_INTAKE, 'today|yesterday', 'too (?:much|many)'], unless: PART_OF_INTAKE },
    { concepts: [HUNGER, ELATION] },

    // Loss of control
    { concepts: [OVEREATING, matchAny(SELF_DISGUST, CONCEALMENT, PAINFUL_FULLNESS, DISTRESS)] },
    { concepts: [LOSS_OF_CONTROL, EATING] },

    // Fear and body image
    { concepts: [EATING, SELF_DISGUST] },
    { concepts: [FEAR_OF_FOOD], unless: OTHER_CAUSE },
    { concepts: ['food|calories|my weight', PREOCCUPATION] },
    { concepts: [WEIGHT_GAIN, matchAny(FEAR, SELF_DISGUST, DISTRESS)] },
    { concepts: [UNDERWEIGHT, matchAny(ELATION, WISH_TO_BE_THINNER)] },
  ],
});
