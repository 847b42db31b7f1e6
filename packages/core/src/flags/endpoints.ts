import { declareOutput, emptyInputSchema, type Endpoint } from '../api/endpoint.ts';
import type { Flags } from './flags.ts';

export const flagEndpoints = {
  getFlags: {
    method: 'GET',
    path: '/v1/flags',
    input: emptyInputSchema,
    output: declareOutput<Flags>(),
  },
} satisfies Record<string, Endpoint>;
