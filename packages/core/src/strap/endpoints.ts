import { boolean, object } from 'yup';
import { declareOutput, emptyInputSchema, type Endpoint } from '../api/endpoint.ts';
import { createNonBlankTextSchema } from '../api/schemas.ts';

/** The OAuth redirect URI, which must be registered with WHOOP. Its path is the app's strap screen. */
export const STRAP_REDIRECT_URI = 'foodjournal://strap';

const MAX_OAUTH_PARAMETER_LENGTH = 2000;

export interface StrapIntegration {
  /** `unavailable`: the deployment has no strap credentials. `error`: the user must authorise again. */
  status: 'unavailable' | 'off' | 'connected' | 'error';
  lastSyncAt: string | null;
  isSyncing: boolean;
  /** `true` when the strap is disconnected and the journal still has entries from it; otherwise absent. */
  hasKeptEntries?: true;
}

const oauthParameterSchema = createNonBlankTextSchema(MAX_OAUTH_PARAMETER_LENGTH).required();

export const strapEndpoints = {
  getStrapIntegration: {
    method: 'GET',
    path: '/v1/strap',
    input: emptyInputSchema,
    output: declareOutput<StrapIntegration>(),
  },
  createStrapAuthorization: {
    method: 'POST',
    path: '/v1/strap/authorizations',
    input: emptyInputSchema,
    output: declareOutput<{ authorizationUrl: string }>(),
  },
  connectStrap: {
    method: 'POST',
    path: '/v1/strap/connections',
    input: object({ code: oauthParameterSchema, state: oauthParameterSchema }),
    output: declareOutput<StrapIntegration>(),
  },
  requestStrapSync: {
    method: 'POST',
    path: '/v1/strap/syncs',
    input: emptyInputSchema,
    output: declareOutput<StrapIntegration>(),
  },
  disconnectStrap: {
    method: 'POST',
    path: '/v1/strap/disconnections',
    input: object({ shouldRemoveEntries: boolean().required() }),
    output: declareOutput<StrapIntegration>(),
  },
} satisfies Record<string, Endpoint>;
