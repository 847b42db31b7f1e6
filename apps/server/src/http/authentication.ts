import type { FastifyRequest } from 'fastify';
import type { ServerDependencies } from '../dependencies.ts';
import { findSessionUserId } from '../features/auth/sessions.ts';
import { ApiError } from './api-error.ts';
import { getClientNetwork } from './client-network.ts';
import type { PublicRequestContext, RequestContext } from './request-context.ts';

export function createPublicContext(
  dependencies: ServerDependencies,
  request: FastifyRequest,
): PublicRequestContext {
  return {
    ...dependencies,
    clientIp: getClientNetwork(request.ip),
    sessionToken: /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1],
    idempotencyKey: request.headers['idempotency-key']?.toString(),
  };
}

/** Returns the context of a request with a valid session, or throws `unauthenticated`. */
export async function authenticateRequest(
  dependencies: ServerDependencies,
  request: FastifyRequest,
): Promise<RequestContext> {
  const context = createPublicContext(dependencies, request);
  const { sessionToken } = context;
  if (sessionToken === undefined)
    throw new ApiError('unauthenticated', 'Authorization must be "Bearer <token>"');

  const userId = await findSessionUserId(dependencies, sessionToken);
  if (userId === null) throw new ApiError('unauthenticated', 'The session token is unknown or expired');
  return { ...context, sessionToken, userId };
}
