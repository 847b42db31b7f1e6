import { declareOutput, emptyInputSchema, type Endpoint } from '../api/endpoint.ts';
import { profileChangesSchema, type Profile } from './profile.ts';

export const accountEndpoints = {
  getProfile: {
    method: 'GET',
    path: '/v1/profile',
    input: emptyInputSchema,
    output: declareOutput<Profile>(),
  },
  updateProfile: {
    method: 'PATCH',
    path: '/v1/profile',
    input: profileChangesSchema,
    output: declareOutput<Profile>(),
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/v1/account',
    input: emptyInputSchema,
    output: declareOutput(),
  },
} satisfies Record<string, Endpoint>;

/** The streamed downloads, which are not JSON endpoints. */
export const EXPORT_PATHS = { json: '/v1/export', zip: '/v1/export.zip' } as const;

export type ExportFormat = keyof typeof EXPORT_PATHS;
