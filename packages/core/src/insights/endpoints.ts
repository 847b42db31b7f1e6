import { object } from 'yup';
import { declareOutput, type Endpoint } from '../api/endpoint.ts';
import { idSchema } from '../api/schemas.ts';
import type { EntryType } from '../journal/entry.ts';
import type { DescriptiveCard } from './descriptive-card.ts';
import type { Pattern } from './pattern.ts';

export interface PatternReport {
  /** The strongest evidence first. */
  patterns: Pattern[];
  descriptiveCards: DescriptiveCard[];
  /** For each entry type, the number of days with both that type and a mood. */
  comparableDayCounts: Record<EntryType, number>;
}

export const insightsEndpoints = {
  getPatterns: {
    method: 'GET',
    path: '/v1/users/:userId/patterns',
    input: object({ userId: idSchema.required() }),
    output: declareOutput<PatternReport>(),
  },
} satisfies Record<string, Endpoint>;
