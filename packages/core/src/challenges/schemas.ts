import { array, object, string, type InferType } from 'yup';
import { createIntegerSchema, createNonBlankTextSchema, idSchema, localDateSchema } from '../api/schemas.ts';
import { CHALLENGE_MARKS, CHALLENGE_TEMPLATES, type Challenge } from './challenge.ts';

export const MAX_CHALLENGE_TITLE_LENGTH = 80;
export const WATER_GOAL_RANGE_ML = { min: 250, max: 5000 };
const MAX_MEAL_MARK_COUNT = 20;

export const newChallengeSchema = object({
  id: idSchema.required(),
  template: string().oneOf(CHALLENGE_TEMPLATES).required(),
  title: createNonBlankTextSchema(MAX_CHALLENGE_TITLE_LENGTH).required(),
  waterGoalMl: createIntegerSchema(WATER_GOAL_RANGE_ML)
    .nullable()
    .when('template', {
      is: 'water_goal',
      then: (schema) => schema.required(),
      otherwise: (schema) => schema.oneOf([null], '${path} requires the template water_goal'),
    }),
  startedOn: localDateSchema.required(),
});

export type NewChallenge = InferType<typeof newChallengeSchema>;

export function buildChallenge(newChallenge: NewChallenge): Challenge {
  return { ...newChallenge, waterGoalMl: newChallenge.waterGoalMl ?? null, endedOn: null };
}

export const challengeMarksSchema = array(
  object({
    challengeId: idSchema.required(),
    mark: string().oneOf(CHALLENGE_MARKS).required(),
  }).required(),
).max(MAX_MEAL_MARK_COUNT);
