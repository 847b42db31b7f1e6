import { object } from 'yup';
import { declareOutput, type Endpoint } from '../api/endpoint.ts';
import { idSchema, localDateSchema } from '../api/schemas.ts';
import type { LocalDate } from '../time/local-date.ts';
import type { Challenge, ChallengeHistory } from './challenge.ts';
import { newChallengeSchema } from './schemas.ts';

export interface ChallengeList {
  /** The active challenges, then the most recently ended ones. */
  challenges: ChallengeHistory[];
  /** The owner's current date, which a coach in another time zone needs to compute a streak. */
  currentDate: LocalDate;
}

export const challengeEndpoints = {
  listChallenges: {
    method: 'GET',
    path: '/v1/users/:userId/challenges',
    input: object({ userId: idSchema.required() }),
    output: declareOutput<ChallengeList>(),
  },
  startChallenge: {
    method: 'POST',
    path: '/v1/challenges',
    input: newChallengeSchema,
    output: declareOutput<Challenge>(),
  },
  stopChallenge: {
    method: 'POST',
    path: '/v1/challenges/:id/stop',
    input: object({ id: idSchema.required(), endedOn: localDateSchema.required() }),
    output: declareOutput<Challenge>(),
  },
} satisfies Record<string, Endpoint>;
