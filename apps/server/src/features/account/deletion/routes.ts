import {
  emailSchema,
  ERROR_STATUS_CODES,
  mailCodeSchema,
  parseInput,
  passwordSchema,
  type ErrorCode,
} from '@food-journal/core';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { object, ValidationError } from 'yup';
import { runInTransaction } from '../../../database/database.ts';
import type { ServerDependencies } from '../../../dependencies.ts';
import { ApiError, createNotFoundError } from '../../../http/api-error.ts';
import { createPublicContext } from '../../../http/authentication.ts';
import { sendPage, type Page } from '../../../http/html.ts';
import type { PublicRequestContext } from '../../../http/request-context.ts';
import { enqueueSignInMail } from '../../auth/jobs.ts';
import { consumeSignInRequest, verifyMailCredential } from '../../auth/mail/sign-in-requests.ts';
import { requirePassword } from '../../auth/passwords.ts';
import { enforceClientIpLimit, enforceMailLimits } from '../../auth/rate-limits.ts';
import { findUserByEmail } from '../../auth/users.ts';
import { closeAccount } from './close-account.ts';
import { buildAddressPage, buildCodePage, buildDeletedPage } from './pages.ts';

const addressFormSchema = object({ email: emailSchema.required() }).required();
const codeFormSchema = addressFormSchema.shape({ code: mailCodeSchema.required(), password: passwordSchema });

const ERROR_TEXTS: Partial<Record<ErrorCode, string>> = {
  invalid_mail_credential: 'That code isn’t right, or it has expired.',
  mail_code_locked: 'That code has had too many tries. Start again to get a new one.',
  incorrect_password: 'This address was never confirmed, so we need the account’s password too.',
  not_found: 'There is no account for this address.',
  rate_limited: 'Too many tries. Please come back later.',
};

/** The form that deletes an account without the app, which Google Play requires. */
export function registerDeletionRoutes(server: FastifyInstance, dependencies: ServerDependencies): void {
  server.register(async (scope) => {
    scope.addContentTypeParser(
      'application/x-www-form-urlencoded',
      { parseAs: 'string' },
      (_request, body, done) => done(null, Object.fromEntries(new URLSearchParams(String(body)))),
    );

    scope.get('/delete-account', (_request, reply) => sendPage(reply, buildAddressPage()));

    scope.post('/delete-account', async (request, reply) => {
      try {
        const { email } = parseInput(addressFormSchema, request.body);
        await enforceMailLimits(createPublicContext(dependencies, request), email);
        await enqueueSignInMail(dependencies, { email, purpose: 'delete_account' });
        return await sendPage(reply, buildCodePage(email));
      } catch (error) {
        return sendFormError(reply, error, buildAddressPage);
      }
    });

    scope.post('/delete-account/confirmation', async (request, reply) => {
      const { email } = parseInput(addressFormSchema, request.body);
      try {
        await closeAccountByCode(createPublicContext(dependencies, request), request.body);
        return await sendPage(reply, buildDeletedPage());
      } catch (error) {
        return sendFormError(reply, error, (message) => buildCodePage(email, message));
      }
    });
  });
}

async function closeAccountByCode(context: PublicRequestContext, formFields: unknown): Promise<void> {
  const { email, code, password } = parseInput(codeFormSchema, formFields);
  await enforceClientIpLimit(context);
  const request = await verifyMailCredential(context, { email, code });
  const user = await findUserByEmail(context.database, email);
  if (user === undefined) throw createNotFoundError('Account');
  if (user.emailConfirmedAt === null) await requirePassword(context, user, password);

  await runInTransaction(context, async (transaction) => {
    await consumeSignInRequest(transaction, request.id);
    await closeAccount(transaction, user.id);
  });
}

function sendFormError(
  reply: FastifyReply,
  error: unknown,
  buildPage: (message: string) => Page,
): FastifyReply {
  if (!(error instanceof ApiError || ValidationError.isError(error))) throw error;
  const code = error instanceof ApiError ? error.code : 'invalid_input';
  const message = ERROR_TEXTS[code] ?? 'Please check what you typed.';
  return sendPage(reply.status(ERROR_STATUS_CODES[code]), buildPage(message));
}
