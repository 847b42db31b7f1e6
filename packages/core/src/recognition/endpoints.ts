import { declareOutput, type Endpoint } from '../api/endpoint.ts';
import { entryIdSchema } from '../journal/endpoints.ts';
import type { Entry } from '../journal/entry.ts';

export const recognitionEndpoints = {
  requestRecognition: {
    method: 'POST',
    path: '/v1/entries/:id/recognition',
    input: entryIdSchema,
    output: declareOutput<Entry>(),
  },
} satisfies Record<string, Endpoint>;
