import { accountEndpoints } from '../account/endpoints.ts';
import { aiCoachEndpoints } from '../ai-coach/endpoints.ts';
import { authEndpoints } from '../auth/endpoints.ts';
import { billingEndpoints } from '../billing/endpoints.ts';
import { flagEndpoints } from '../flags/endpoints.ts';
import { challengeEndpoints } from '../challenges/endpoints.ts';
import { glucoseEndpoints } from '../glucose/endpoints.ts';
import { humanCoachingEndpoints } from '../human-coaching/endpoints.ts';
import { insightsEndpoints } from '../insights/endpoints.ts';
import { journalEndpoints } from '../journal/endpoints.ts';
import { recognitionEndpoints } from '../recognition/endpoints.ts';
import { strapEndpoints } from '../strap/endpoints.ts';
import type { InputOf, OutputOf } from './endpoint.ts';

/** Every JSON endpoint. This table types the server's handlers and the phone's client. */
export const endpoints = {
  ...accountEndpoints,
  ...aiCoachEndpoints,
  ...authEndpoints,
  ...billingEndpoints,
  ...flagEndpoints,
  ...humanCoachingEndpoints,
  ...glucoseEndpoints,
  ...challengeEndpoints,
  ...insightsEndpoints,
  ...journalEndpoints,
  ...recognitionEndpoints,
  ...strapEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
export type EndpointInput<Name extends EndpointName> = InputOf<Endpoints[Name]>;
export type EndpointOutput<Name extends EndpointName> = OutputOf<Endpoints[Name]>;
