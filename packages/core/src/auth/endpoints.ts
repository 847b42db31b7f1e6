import { declareOutput, emptyInputSchema, type Endpoint } from '../api/endpoint.ts';
import { signInSchema, signUpSchema } from './schemas.ts';

export interface Session {
  token: string;
  userId: string;
}

export const authEndpoints = {
  createAccount: {
    method: 'POST',
    path: '/v1/accounts',
    input: signUpSchema,
    output: declareOutput<Session>(),
    isPublic: true,
  },
  createSession: {
    method: 'POST',
    path: '/v1/sessions',
    input: signInSchema,
    output: declareOutput<Session>(),
    isPublic: true,
  },
  deleteSession: {
    method: 'DELETE',
    path: '/v1/sessions/current',
    input: emptyInputSchema,
    output: declareOutput(),
  },
} satisfies Record<string, Endpoint>;
