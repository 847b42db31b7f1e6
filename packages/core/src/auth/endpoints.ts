import { declareOutput, emptyInputSchema, type Endpoint } from '../api/endpoint.ts';
import {
  emailChangeSchema,
  mailCredentialSchema,
  mailSignInSchema,
  passwordChangeSchema,
  signInRequestSchema,
  signInSchema,
  signUpSchema,
} from './schemas.ts';

export const APP_LINK_PREFIX = 'foodjournal://';

export interface Session {
  token: string;
  userId: string;
}

export interface MailSession extends Session {
  /** The invite code that was sent with the sign-in request. */
  inviteCode: string | null;
  hasPassword: boolean;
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
  requestSignInMail: {
    method: 'POST',
    path: '/v1/sign-in-requests',
    input: signInRequestSchema,
    output: declareOutput(),
    isPublic: true,
  },
  createMailSession: {
    method: 'POST',
    path: '/v1/mail-sessions',
    input: mailSignInSchema,
    output: declareOutput<MailSession>(),
    isPublic: true,
  },
  requestConfirmationMail: {
    method: 'POST',
    path: '/v1/email/confirmation-requests',
    input: emptyInputSchema,
    output: declareOutput(),
  },
  confirmEmail: {
    method: 'POST',
    path: '/v1/email/confirmations',
    input: mailCredentialSchema,
    output: declareOutput(),
  },
  changeEmail: {
    method: 'PUT',
    path: '/v1/email',
    input: emailChangeSchema,
    output: declareOutput(),
  },
  getPasswordStatus: {
    method: 'GET',
    path: '/v1/password',
    input: emptyInputSchema,
    output: declareOutput<{ isCurrentPasswordRequired: boolean }>(),
  },
  changePassword: {
    method: 'PUT',
    path: '/v1/password',
    input: passwordChangeSchema,
    output: declareOutput(),
  },
} satisfies Record<string, Endpoint>;
