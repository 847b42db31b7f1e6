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
} satisfies Record<string, Endpoint>;
